import DataLoader from 'dataloader';
import type { DatabaseContext } from '../context.js';
import type { Database } from './database.js';

type SelectRows<Row> = (
  db: Database,
  keys: string[],
) => Promise<{ key: string | null; row: Row }[]>;

function createLoader<Row>(db: Database, selectRows: SelectRows<Row>): DataLoader<string, Row[]> {
  return new DataLoader(
    async (keys) => {
      const rowsByKey = new Map<string | null, Row[]>(keys.map((key) => [key, []]));
      for (const { key, row } of await selectRows(db, [...keys])) rowsByKey.get(key)?.push(row);
      return keys.map((key) => [...(rowsByKey.get(key) ?? [])]);
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );
}

/**
 * Defines a query for the rows of one key. Concurrent calls share one statement, which matters for
 * the queries of a hub connection, because every hub reconnects at once after a restart.
 */
export function defineBatchedQuery<Row>(selectRows: SelectRows<Row>) {
  const loaderByDatabase = new WeakMap<Database, DataLoader<string, Row[]>>();
  return ({ db }: DatabaseContext, key: string): Promise<Row[]> => {
    const loader = loaderByDatabase.get(db) ?? createLoader(db, selectRows);
    loaderByDatabase.set(db, loader);
    return loader.load(key);
  };
}
