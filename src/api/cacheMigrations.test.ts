import { dehydrate, QueryClient } from '@tanstack/react-query';
import { migrateCache, type CacheMigration } from './cacheMigrations';

function createKeyMigration(suffix: string): CacheMigration {
  return (state) => ({
    ...state,
    queries: state.queries.map((query) => ({ ...query, queryKey: [...query.queryKey, suffix] })),
  });
}

function buildCache(buster: string) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['home'], { name: 'Cabin' });
  return { buster, timestamp: 0, clientState: dehydrate(queryClient) };
}

const MIGRATIONS = ['v2', 'v3'].map(createKeyMigration);

describe('migrateCache', () => {
  it.each([
    ['1', ['home', 'v2', 'v3']],
    ['2', ['home', 'v3']],
    ['3', ['home']],
  ])('applies the migrations after version %s in order', (version, expectedKey) => {
    expect(migrateCache(buildCache(version), MIGRATIONS)).toMatchObject({
      buster: '3',
      clientState: { queries: [{ queryKey: expectedKey, state: { data: { name: 'Cabin' } } }] },
    });
  });

  it('keeps the version of a cache from a later release', () => {
    expect(migrateCache(buildCache('4'), MIGRATIONS).buster).toBe('4');
  });
});
