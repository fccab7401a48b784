import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { AppText } from '../AppText';

interface Props {
  color: ColorName;
  label: string;
}

export function ChartLegend({ color, label }: Props) {
  const colors = useColors();
  return (
    <View className="flex-row gap-1.5">
      <View className="mt-1 h-2.5 w-2.5 rounded-[3px]" style={{ backgroundColor: colors[color] }} />
      <AppText variant="secondary" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
