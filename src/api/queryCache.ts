import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '@/services/types';
import { CACHE_VERSION, migrateCache } from './cacheMigrations';
import { getOwnerId, isSnapshotKey, queryKeys } from './queryKeys';
import { STORAGE_KEYS, type Session } from './session';

const MAX_SECONDARY_AGE_MS = 48 * 60 * 60_000;

export function createQueryClient(): QueryClient {
  // networkMode `always` fails a call while offline instead of queueing it.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Drops the cached data of every home and association that is not in `accessibleIds`. */
export function removeInaccessibleQueries(queryClient: QueryClient, accessibleIds: string[]): void {
  queryClient.removeQueries({
    type: 'inactive',
    predicate({ queryKey }) {
      const ownerId = getOwnerId(queryKey);
      return ownerId !== undefined && !accessibleIds.includes(ownerId);
    },
  });
}

function hasSeveralPages(data: unknown): boolean {
  return (
    data instanceof Object && 'pages' in data && Array.isArray(data.pages) && data.pages.length > 1
  );
}

/** Keeps data whose refetch failed, and bounds the size: Android reads at most 2 MB per key. */
function shouldPersistQuery({ queryKey, state }: Query): boolean {
  if (state.data === undefined || hasSeveralPages(state.data)) return false;
  const isNeededAtLaunch = queryKey[0] === queryKeys.account[0] || isSnapshotKey(queryKey);
  return isNeededAtLaunch || Date.now() - state.dataUpdatedAt < MAX_SECONDARY_AGE_MS;
}

export function createPersistOptions(
  storage: KeyValueStorage,
  session: Session,
): PersistQueryClientProviderProps['persistOptions'] {
  let hasSessionEnded = false;
  const unsubscribe = session.status.subscribe((status) => {
    if (status === 'signedIn') return;
    hasSessionEnded = true;
    unsubscribe();
  });

  const persister = createAsyncStoragePersister({
    key: STORAGE_KEYS.queryCache,
    deserialize: (text) => migrateCache(JSON.parse(text)),
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so one can be due after sign-out has wiped the cache.
      setItem: (key, value) => (hasSessionEnded ? undefined : storage.setItem(key, value)),
    },
  });
  return {
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
