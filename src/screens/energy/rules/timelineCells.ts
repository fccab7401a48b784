import { millisecondsInHour } from 'date-fns/constants';

import type { PlannedLoad } from '@/api/schema';
import type { AxisTick } from '@/components/charts';
import type { Formatters } from '@/utils/useFormatters';

const MAX_TICK_INTERVAL_COUNT = 5;

/** The start of each clock hour from the current one to the last deadline. */
export function listTimelineHours(loads: PlannedLoad[], nowMs: number): number[] {
  const firstIndex = Math.floor(nowMs / millisecondsInHour);
  const endMs = Math.max(nowMs, ...loads.map(({ deadlineAt }) => Date.parse(deadlineAt)));
  const hourCount = Math.max(1, Math.ceil(endMs / millisecondsInHour) - firstIndex);
  return Array.from({ length: hourCount }, (_, index) => (firstIndex + index) * millisecondsInHour);
}

/** The parts of the hour in which the load runs, as shares of the hour. */
export function listRunSegments({ runIntervals }: PlannedLoad, hourStartMs: number) {
  const getShare = (instant: string) =>
    Math.min(1, Math.max(0, (Date.parse(instant) - hourStartMs) / millisecondsInHour));
  return runIntervals
    .map(({ start, end }) => ({ offset: getShare(start), length: getShare(end) - getShare(start) }))
    .filter(({ length }) => length > 0);
}

/** Labels both ends, and between them every hour that leaves room for the last label. */
export function createTimelineTicks(
  hourStarts: number[],
  { formatPattern }: Formatters,
): AxisTick[] {
  const hourCount = hourStarts.length;
  const step = Math.ceil(hourCount / MAX_TICK_INTERVAL_COUNT);
  const boundaries = [...hourStarts, Math.max(...hourStarts) + millisecondsInHour];
  return boundaries.flatMap((timeMs, index) => {
    const isLabelled = index === hourCount || (index % step === 0 && hourCount - index > step / 2);
    return isLabelled ? { position: index / hourCount, label: formatPattern(timeMs, 'HH') } : [];
  });
}
