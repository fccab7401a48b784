import { View } from 'react-native';
import { AppText } from '../AppText';

interface Props {
  /** Initials or a number. */
  text: string;
  isFilled?: boolean;
}

export function Avatar({ text, isFilled }: Props) {
  return (
    <View
      aria-hidden
      className={`h-12 w-12 items-center justify-center rounded-full ${isFilled ? 'bg-primary' : 'bg-tint'}`}
    >
      <AppText
        variant="section"
        color={isFilled ? 'onPrimary' : 'link'}
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </AppText>
    </View>
  );
}
