import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useRef, useSyncExternalStore } from 'react';
import { useConnection } from '@/api/connection';
import { useSignedInUser } from '@/api/resources/account';
import { useHomes } from '@/api/resources/homes';
import { createSnapshotRetry, useSnapshotOptionsFactory } from '@/api/snapshot';
import { useHomeNavigation } from '@/navigation/useHomeNavigation';
import { useServices } from '@/services/useServices';
import { listUrgentTriggers, selectNextTrigger, type UrgentTrigger } from './presentationQueue';

/** Of all the user's homes. A cached snapshot is ignored, because its alarms may be long over. */
function useUrgentTriggers(): UrgentTrigger[] {
  const homes = useHomes().data?.items ?? [];
  const isMotionEnabled = useSignedInUser().preferences.motion;
  const connectionId = useConnection(({ id }) => id);
  const createSnapshotOptions = useSnapshotOptionsFactory();
  const isOnline = connectionId !== null;
  return useQueries({
    queries: homes.map(({ id }): ReturnType<typeof createSnapshotOptions> => ({
      ...createSnapshotOptions(id),
      refetchInterval: createSnapshotRetry(isOnline),
    })),
    combine: (results) =>
      results.flatMap(({ data }) =>
        isOnline && data?.connectionId === connectionId
          ? listUrgentTriggers(data, isMotionEnabled)
          : [],
      ),
  });
}

function getScreenKey(route: Route<string> | undefined): string | undefined {
  return route?.params && 'alarmId' in route.params ? String(route.params.alarmId) : route?.name;
}

function useFocusedScreenKey(): string | undefined {
  const container = useContext(NavigationContainerRefContext);
  if (!container) throw new Error('AlarmPresenter requires a NavigationContainer');
  const subscribeToState = useCallback(
    (onChange: () => void) => container.addListener('state', onChange),
    [container],
  );
  return useSyncExternalStore(subscribeToState, () => getScreenKey(container.getCurrentRoute()));
}

/** Opens the screen of each unacknowledged urgent alarm, once per trigger and app launch. */
export function AlarmPresenter() {
  const { openTarget } = useHomeNavigation();
  const { playHaptic } = useServices();
  const triggers = useUrgentTriggers();
  const focusedScreenKey = useFocusedScreenKey();
  const presentedIds = useRef(new Set<string>());

  useEffect(() => {
    const nextTrigger = selectNextTrigger(triggers, presentedIds.current, focusedScreenKey);
    if (!nextTrigger) return;
    for (const { id, incidentKey } of triggers) {
      if (incidentKey === nextTrigger.incidentKey) presentedIds.current.add(id);
    }
    playHaptic('warning');
    if (nextTrigger.screenKey !== focusedScreenKey) openTarget(nextTrigger.target);
  }, [triggers, focusedScreenKey, openTarget, playHaptic]);

  return null;
}
