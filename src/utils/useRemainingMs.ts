import { useCallback, useSyncExternalStore } from 'react';
import { getCurrentTime } from './serverClock';

const POLL_INTERVAL_MS = 250;

/** Counts down to `deadline`, in server time, by whole seconds. No timer runs while it is null. */
export function useRemainingMs(deadline: string | number | null): number {
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const timer = deadline === null ? undefined : setInterval(onTick, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [deadline],
  );

  return useSyncExternalStore(subscribeToTicks, () => {
    if (deadline === null) return 0;
    const remainingMs = new Date(deadline).getTime() - getCurrentTime().getTime();
    return Math.max(0, Math.ceil(remainingMs / 1000) * 1000);
  });
}
