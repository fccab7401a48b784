import DataLoader from 'dataloader';
import type { Placeholder } from 'drizzle-orm';
import type { DatabaseContext } from '../context.js';
import type { Database } from './database.js';
import { definePreparedQuery, type PreparableQuery } from './preparedQuery.js';

type KeyedRows<Row> = { key: string | null; row: Row }[];

function createLoader<Row>(
  selectRows: (keys: string[]) => Promise<KeyedRows<Row>>,
): DataLoader<string, Row[]> {
  return new DataLoader(
    async (keys) => {
      const rowsByKey = new Map<string | null, Row[]>(keys.map((key) => [key, []]));
      for (const { key, row } of await selectRows([...keys])) rowsByKey.get(key)?.push(row);
      return keys.map((key) => [...(rowsByKey.get(key) ?? [])]);
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );
}

/**
 * Defines a query for the rows of one key. Concurrent calls share one statement, which matters for
 * the queries of a hub connection, because every hub reconnects at once after a restart.
 */
export function defineBatchedQuery<Row>(
  buildQuery: (db: Database, keys: Placeholder) => PreparableQuery<KeyedRows<Row>>,
) {
  const selectRows = definePreparedQuery(['keys'], (db, { keys }) => buildQuery(db, keys));
  const loaderByDatabase = new WeakMap<Database, DataLoader<string, Row[]>>();
  return ({ db }: DatabaseContext, key: string): Promise<Row[]> => {
    const loader =
      loaderByDatabase.get(db) ?? createLoader((keys) => selectRows({ db }, { keys: [keys] }));
    loaderByDatabase.set(db, loader);
    return loader.load(key);
  };
}
