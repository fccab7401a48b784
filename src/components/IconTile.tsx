import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';
import { Icon, type IconName } from './Icon';

const SIZES = {
  small: { sizeClass: 'h-11 w-11', iconSize: 22 },
  medium: { sizeClass: 'h-12 w-12', iconSize: 23 },
  large: { sizeClass: 'h-16 w-16', iconSize: 31 },
  huge: { sizeClass: 'h-24 w-24', iconSize: 44 },
};

interface Props {
  icon: IconName;
  tone?: Tone;
  /** A filled tile means on or selected. */
  isFilled?: boolean;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'primary', isFilled, size = 'medium' }: Props) {
  const colors = useColors();
  const { sizeClass, iconSize } = SIZES[size];
  const accent = tone === 'primary' ? 'primary' : TONES[tone].foreground;
  return (
    <View
      className={`items-center justify-center rounded-full ${sizeClass}`}
      style={{ backgroundColor: colors[isFilled ? accent : TONES[tone].background] }}
    >
      <Icon name={icon} size={iconSize} color={isFilled ? 'onPrimary' : accent} />
    </View>
  );
}
