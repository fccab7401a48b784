import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { MySqlColumn, MySqlTable } from 'drizzle-orm/mysql-core';
import type { DatabaseContext } from '../context.js';
import { definePreparedQuery } from './preparedQuery.js';

const INSERT_CHUNK_SIZE = 100;
const DELETE_CHUNK_SIZE = 2000;

function encodeValue(column: MySqlColumn, value: unknown = column.default ?? null): unknown {
  return value === null ? null : column.mapToDriverValue(value);
}

/**
 * Defines an INSERT of any number of rows, in chunks that do not block the event loop for long.
 * With `updatedColumns`, a row whose key exists replaces those columns of the stored row.
 */
export function defineBulkInsert<Table extends MySqlTable>(
  table: Table,
  updatedColumns: MySqlColumn[] = [],
) {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.generated);
  const updates = columns
    .filter(([, column]) => updatedColumns.includes(column))
    .map(([key, column]) => [key, sql`values(${column})`] as const);
  const insertValues = definePreparedQuery(['values'], (db, { values }) => {
    // Unlike `values`, `select` takes SQL, in which one placeholder can stand for all rows.
    const query = db.insert<MySqlTable>(table).select(sql`values ${values}`);
    return updates.length > 0
      ? query.onDuplicateKeyUpdate({ set: Object.fromEntries(updates) })
      : query;
  });
  const encodeRow = (row: Record<string, unknown>) =>
    columns.map(([key, column]) => encodeValue(column, row[key]));
  return async (context: DatabaseContext, rows: Table['$inferInsert'][]): Promise<void> => {
    for (let offset = 0; offset < rows.length; offset += INSERT_CHUNK_SIZE) {
      const values = rows.slice(offset, offset + INSERT_CHUNK_SIZE).map(encodeRow);
      await insertValues(context, { values });
    }
  };
}

/** One large statement would hold its row locks for too long. */
export async function deleteInChunks(
  { db }: DatabaseContext,
  table: MySqlTable,
  condition: SQL | undefined,
): Promise<void> {
  for (;;) {
    const [result] = await db.delete(table).where(condition).limit(DELETE_CHUNK_SIZE);
    if (result.affectedRows < DELETE_CHUNK_SIZE) return;
  }
}

/** An expression with which one UPDATE gives each row its own JSON value. */
export function selectJsonByKey(keyColumn: MySqlColumn, valueByKey: Map<string, unknown>): SQL {
  const keys = sql.param([...valueByKey.keys()]);
  const values = sql.param([...valueByKey.values()].map((value) => JSON.stringify(value)));
  return sql`elt(field(${keyColumn}, ${keys}), ${values})`;
}
