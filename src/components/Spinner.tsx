import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

interface Props {
  color?: ColorName;
}

/** Decorative: the surrounding control sets `aria-busy`. */
export function Spinner({ color = 'primary' }: Props) {
  const colors = useColors();
  return <ActivityIndicator color={colors[color]} aria-hidden />;
}
