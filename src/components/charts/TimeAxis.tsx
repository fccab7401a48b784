import { View } from 'react-native';

import { AppText } from '../AppText';

export interface AxisTick {
  /** From 0 at the left edge to 1 at the right. */
  position: number;
  label: string;
}

/** A label is centred on its position, except at the edges, which it would overflow. */
function getAlignmentClass(position: number): string {
  if (position === 0) return 'text-left';
  return position === 1 ? '-ml-10 text-right' : '-ml-5 text-center';
}

export function TimeAxis({ ticks }: { ticks: AxisTick[] }) {
  return (
    <View aria-hidden className="h-5">
      {ticks.map(({ position, label }) => (
        <AppText
          key={position}
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className={`absolute w-10 ${getAlignmentClass(position)}`}
          style={{ left: `${position * 100}%` }}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}
