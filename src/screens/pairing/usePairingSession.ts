import { useEffect, useEffectEvent } from 'react';
import { useDeviceCandidates, useStartPairing, useStopPairing } from '@/api/resources/devices';
import type { DeviceType } from '@/api/schema';
import { getCurrentTime } from '@/utils/serverClock';
import { useRemainingMs } from '@/utils/useRemainingMs';

/** Runs the hub's inclusion window: at once for `initialType`, and no longer than the screen. */
export function usePairingSession(initialType: DeviceType | undefined) {
  const startRequest = useStartPairing();
  const stopRequest = useStopPairing();
  const candidatesQuery = useDeviceCandidates();
  const { variables, data: session, error } = startRequest;
  const remainingMs = useRemainingMs(session ? variables.requestedAtMs + session.durationMs : null);

  function startPairing(type: DeviceType) {
    startRequest.mutate({ type, requestedAtMs: getCurrentTime().getTime() });
  }

  function stopPairing() {
    // A failure is not shown, because the window also closes by itself.
    if (startRequest.isPending || remainingMs > 0) stopRequest.mutate();
    startRequest.reset();
  }

  const startInitialPairing = useEffectEvent(() => initialType && startPairing(initialType));
  const stopOnUnmount = useEffectEvent(stopPairing);
  useEffect(() => {
    startInitialPairing();
    return () => stopOnUnmount();
  }, []);

  return {
    type: variables?.type,
    session,
    error,
    remainingMs,
    // Until the window is open, `isNewlyJoined` refers to the previous one.
    candidates: (session && candidatesQuery.data?.items) ?? [],
    startPairing,
    stopPairing,
  };
}
