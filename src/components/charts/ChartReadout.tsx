import { View } from 'react-native';

import { AppText } from '../AppText';

interface Props {
  value: string;
  label: string;
}

/** Shows the selected value above a chart, where the finger does not cover it. */
export function ChartReadout({ value, label }: Props) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
      <AppText variant="title">{value}</AppText>
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}
