import type { QueryClient } from '@tanstack/react-query';
import { getCurrentTime } from '@/utils/serverClock';
import { getHomeKey, isSnapshotKey } from './queryKeys';
import type { HomeSnapshot } from './schema';

export interface CachedSnapshot extends HomeSnapshot {
  /** The connection during which it was fetched. While that lasts, no event has been missed. */
  connectionId: string | null;
}

export function patchSnapshot(
  queryClient: QueryClient,
  homeId: string,
  getChanges: (snapshot: HomeSnapshot) => Partial<HomeSnapshot>,
): void {
  const queryKey = getHomeKey(homeId, 'snapshot');

  function applyChanges() {
    queryClient.setQueryData<CachedSnapshot>(
      queryKey,
      (snapshot) => snapshot && { ...snapshot, ...getChanges(snapshot) },
    );
  }

  applyChanges();
  // A response in flight can predate the change and would overwrite it.
  const query = queryClient.getQueryCache().find({ queryKey, fetchStatus: 'fetching' });
  query?.promise?.then(applyChanges, () => undefined);
}

/** Records that the snapshots of connection `connectionId` are still current. */
export function advanceSnapshotTimes(queryClient: QueryClient, connectionId: string | null): void {
  const serverTime = getCurrentTime().toISOString();
  queryClient.setQueriesData<CachedSnapshot>(
    { predicate: ({ queryKey, state }) => isSnapshotKey(queryKey) && !state.isInvalidated },
    (snapshot) =>
      connectionId && snapshot?.connectionId === connectionId
        ? { ...snapshot, serverTime }
        : undefined,
  );
}
