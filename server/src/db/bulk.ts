import { sql, type SQL } from 'drizzle-orm';
import type { MySqlColumn, MySqlInsertValue, MySqlTable } from 'drizzle-orm/mysql-core';
import type { DatabaseContext } from '../context.js';

const INSERT_CHUNK_SIZE = 100;
const DELETE_CHUNK_SIZE = 2000;

/** Building one large statement would block the event loop. Accepts an empty list. */
export async function insertInChunks<Table extends MySqlTable>(
  { db }: DatabaseContext,
  table: Table,
  rows: MySqlInsertValue<Table>[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += INSERT_CHUNK_SIZE) {
    await db.insert(table).values(rows.slice(offset, offset + INSERT_CHUNK_SIZE));
  }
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

/** A CASE expression with which one UPDATE gives each row its own JSON value. */
export function selectJsonByKey(keyColumn: MySqlColumn, valueByKey: Map<string, unknown>): SQL {
  const branches = [...valueByKey].map(
    ([key, value]) => sql`when ${key} then ${JSON.stringify(value)}`,
  );
  return sql`case ${keyColumn} ${sql.join(branches, sql` `)} end`;
}
