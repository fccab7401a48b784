import { createConnection } from 'mysql2/promise';
import { inject } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.js';

let migration;

export function getDatabaseUrl(suffix) {
  const url = new URL(inject('databaseServerUrl'));
  url.pathname = inject('databasePrefix') + suffix;
  return url.href;
}

/** Calls `operation` with each application table, without foreign key checks. */
async function visitTables(uri, operation) {
  const connection = await createConnection({ uri, rowsAsArray: true, dateStrings: true });
  await connection.query('SET foreign_key_checks = 0');
  const [rows] = await connection.query('SHOW TABLES');
  for (const tableName of rows.flat().filter((name) => name !== '__drizzle_migrations')) {
    await operation(connection, tableName);
  }
  await connection.end();
}

function replaceContents(uri, contentsByTable) {
  return visitTables(uri, async (connection, tableName) => {
    await connection.query('DELETE FROM ??', [tableName]);
    const { columnNames, rows = [] } = contentsByTable[tableName] ?? {};
    if (rows.length > 0)
      await connection.query('INSERT INTO ?? (??) VALUES ?', [tableName, columnNames, rows]);
  });
}

/** Returns the URL of this worker's database, migrated and empty. */
export async function prepareDatabase() {
  const uri = getDatabaseUrl(process.env.VITEST_POOL_ID);
  await (migration ??= migrateDatabase(uri));
  await replaceContents(uri, {});
  return uri;
}

/** Returns a function that restores the current contents. */
export async function snapshotDatabase(uri) {
  const contentsByTable = {};
  await visitTables(uri, async (connection, tableName) => {
    const [columns] = await connection.query(
      "SHOW COLUMNS FROM ?? WHERE Extra != 'STORED GENERATED'",
      [tableName],
    );
    const columnNames = columns.map(([name]) => name);
    const [rows] = await connection.query('SELECT ?? FROM ??', [columnNames, tableName]);
    contentsByTable[tableName] = { columnNames, rows };
  });
  return () => replaceContents(uri, contentsByTable);
}
