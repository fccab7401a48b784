import { millisecondsInSecond } from 'date-fns/constants';

import { getCurrentTime, useCurrentTime } from '@/utils/serverClock';

/** The app's estimate of the server's time lags by the latency of a response. */
const CLOCK_TOLERANCE_MS = 5 * millisecondsInSecond;

/** Read at each render, so that a run which the server has just started counts as in progress. */
export function usePlanTime(): number {
  useCurrentTime();
  return getCurrentTime().getTime() + CLOCK_TOLERANCE_MS;
}
