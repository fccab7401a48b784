import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="caption" weight="semibold" color={foreground} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}
