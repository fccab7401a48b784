import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { AppText } from './AppText';

interface Props {
  stats: { value: string; label: string; color?: ColorName }[];
}

export function StatRow({ stats }: Props) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {stats.map(({ value, label, color }) => (
        <View key={label} accessible className="min-w-[27%] max-w-full grow">
          <AppText variant="title" color={color} numberOfLines={1}>
            {value}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
