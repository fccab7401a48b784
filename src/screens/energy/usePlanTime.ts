import { useCurrentTime } from '@/utils/serverClock';

const TICK_INTERVAL_MS = 5_000;
/** Covers one tick and the latency in the app's estimate of the server's time. */
const LOOKAHEAD_MS = 10_000;

/** Slightly ahead of now, so that a run which the server has just started counts as in progress. */
export function usePlanTime(): number {
  return useCurrentTime(TICK_INTERVAL_MS).getTime() + LOOKAHEAD_MS;
}
