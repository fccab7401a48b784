import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { AppText } from './AppText';
import { useIsNarrowScreen } from './layout/useIsNarrowScreen';

interface Props {
  stats: { value: string; label: string; color?: ColorName }[];
}

export function StatRow({ stats }: Props) {
  const isNarrow = useIsNarrowScreen();
  // Four values form a 2×2 grid, so that none is alone on its row.
  const widthClass = stats.length === 4 ? 'basis-[45%]' : 'min-w-[27%]';
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-2">
      {stats.map(({ value, label, color }) => (
        <View key={label} accessible className={`max-w-full grow ${widthClass}`}>
          <AppText variant={isNarrow ? 'label' : 'title'} color={color} numberOfLines={1}>
            {value}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
