import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { ClimateSample } from '@/api/schema';

import type { Metric } from './metrics';

const SAMPLE_INTERVAL_MS = 15 * millisecondsInMinute;
const SAMPLE_COUNT = millisecondsInDay / SAMPLE_INTERVAL_MS;
/** A battery sensor whose value is unchanged reports only hourly. */
const MAX_SAMPLE_AGE_MS = millisecondsInHour;

/** The start of each sample interval in the 24 hours up to `now`. */
export function listSampleTimes(now: Date): number[] {
  const firstIndex = Math.floor(now.getTime() / SAMPLE_INTERVAL_MS) - SAMPLE_COUNT + 1;
  return Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => (firstIndex + index) * SAMPLE_INTERVAL_MS,
  );
}

/** The latest value at each of `times`, or null when it is too old. `samples` are oldest first. */
export function createSeries(
  samples: ClimateSample[],
  metric: Metric,
  times: number[],
): (number | null)[] {
  const newestFirst = samples
    .filter((sample) => sample[metric] !== null)
    .map((sample) => ({ atMs: Date.parse(sample.at), value: sample[metric] }))
    .reverse();
  return times.map((timeMs) => {
    const latest = newestFirst.find(({ atMs }) => atMs <= timeMs);
    return latest && timeMs - latest.atMs <= MAX_SAMPLE_AGE_MS ? latest.value : null;
  });
}
