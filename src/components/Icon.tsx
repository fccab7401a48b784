import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'primary' }: Props) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
