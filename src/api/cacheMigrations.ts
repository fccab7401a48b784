import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export type CacheMigration = (state: DehydratedState) => DehydratedState;

/**
 * Append one when a query key or the shape of a cached response changes, and never edit an
 * earlier one. The migration at index 0 takes a cache from version 1 to version 2.
 */
const CACHE_MIGRATIONS: CacheMigration[] = [];

export const CACHE_VERSION = String(CACHE_MIGRATIONS.length + 1);

/** A cache of an unknown version is returned unchanged, and is then discarded by its `buster`. */
export function migrateCache(
  cache: PersistedClient,
  migrations = CACHE_MIGRATIONS,
): PersistedClient {
  const version = Number(cache.buster);
  const applyMigration = migrations[version - 1];
  if (!applyMigration) return cache;
  return migrateCache(
    { ...cache, buster: String(version + 1), clientState: applyMigration(cache.clientState) },
    migrations,
  );
}
