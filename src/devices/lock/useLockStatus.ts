import { useTranslation } from 'react-i18next';
import type { DeviceOfType } from '@/api/snapshot';
import { formatCountdown, joinDetails } from '@/utils/text';
import { summarizeLock } from '../summaries';
import { useRemainingMs } from '../useRemainingMs';

/** `1:45` until the hub relocks the door, or null when no relock is ahead. */
export function useRelockCountdown({ state }: DeviceOfType<'lock'>): string | null {
  const isAwaitingRelock = state.relockAt !== null && !state.locked && !state.jammed;
  const remainingMs = useRemainingMs(isAwaitingRelock ? state.relockAt : null);
  return remainingMs > 0 ? formatCountdown(remainingMs) : null;
}

/** `Locked`, or `Unlocked · locks in 1:45` */
export function useLockStatus(lock: DeviceOfType<'lock'>): string {
  const { t } = useTranslation();
  const countdown = useRelockCountdown(lock);
  return joinDetails(
    summarizeLock(lock.state).text,
    countdown && t('devices.lock.relockDetail', { countdown }),
  );
}
