import { View } from 'react-native';
import type { GradientTone } from '@/theme/colors';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  tone?: GradientTone;
  icon: IconName;
  title: string;
  /** Empty entries are omitted. */
  lines: (string | null | undefined | false)[];
  onPress?: () => void;
}

export function StatusBanner({ tone = 'primary', icon, title, lines, onPress }: Props) {
  const banner = (
    <Gradient tone={tone} className="min-h-[116px] justify-center gap-0.5 rounded-banner px-5 py-4">
      <View className="absolute -bottom-4 -right-3 opacity-20">
        <Icon name={icon} size={120} color="onGradient" />
      </View>
      <AppText variant="banner" color="onGradient" role="heading" className="mb-0.5">
        {title}
      </AppText>
      {lines.filter(Boolean).map((line, index) => (
        <AppText key={index} variant="secondary" color="onGradient" className="max-w-[82%]">
          {line}
        </AppText>
      ))}
    </Gradient>
  );
  return onPress ? <Touchable onPress={onPress}>{banner}</Touchable> : banner;
}
