import { useQueryClient } from '@tanstack/react-query';
import { hasProblemCode } from '@/api/errors';
import { getHomeKey } from '@/api/queryKeys';
import { useHomeId } from '@/api/snapshot';
import { useServices } from '@/services/useServices';

/**
 * Returns a function that awaits a Silence, Acknowledge or Resolve request and confirms it with a
 * haptic. A refusal that shows the displayed alarm to be outdated refetches the home, and rethrows.
 */
export function useAlarmRequest() {
  const { playHaptic } = useServices();
  const queryClient = useQueryClient();
  const homeId = useHomeId();

  return async function awaitRequest<Result>(request: Promise<Result>): Promise<Result> {
    try {
      const result = await request;
      playHaptic('success');
      return result;
    } catch (error) {
      if (
        hasProblemCode(error, 'triggerOutdated') ||
        hasProblemCode(error, 'alarmAlreadyResolved')
      ) {
        void queryClient.invalidateQueries({ queryKey: getHomeKey(homeId) });
      }
      throw error;
    }
  };
}
