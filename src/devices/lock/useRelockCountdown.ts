import type { DeviceOfType } from '@/api/snapshot';
import { formatCountdown } from '@/utils/text';
import { useRemainingMs } from '@/utils/useRemainingMs';

/** `1:45` until the hub relocks the door, or null when no relock is ahead. */
export function useRelockCountdown({ state }: DeviceOfType<'lock'>): string | null {
  const isAwaitingRelock = state.relockAt !== null && !state.locked && !state.jammed;
  const remainingMs = useRemainingMs(isAwaitingRelock ? state.relockAt : null);
  return remainingMs > 0 ? formatCountdown(remainingMs) : null;
}
