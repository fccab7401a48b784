import type { Formatters } from '@/utils/useFormatters';

import type { AxisTick } from './TimeAxis';

const LABELLED_TIMES = ['00:00', '06:00', '12:00', '18:00'];

/** Ticks follow the home's clock, so they also fit a day of 23 or 25 hours. */
export function createClockTicks(
  columnStarts: (string | number)[],
  { formatTime }: Formatters,
): AxisTick[] {
  return columnStarts.flatMap((start, index) => {
    const time = formatTime(start);
    if (!LABELLED_TIMES.includes(time)) return [];
    return { position: index / columnStarts.length, label: time.slice(0, 2) };
  });
}
