import { createConnection } from 'mysql2/promise';
import { inject } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.js';

let migration;

export function getDatabaseUrl(suffix) {
  const url = new URL(inject('databaseServerUrl'));
  url.pathname = inject('databasePrefix') + suffix;
  return url.href;
}

/** Calls `operation` with a connection and the names of the application's tables. */
async function runOnTables(uri, operation) {
  const connection = await createConnection({
    uri,
    rowsAsArray: true,
    dateStrings: true,
    multipleStatements: true,
  });
  const [rows] = await connection.query('SHOW TABLES');
  const tableNames = rows.flat().filter((name) => name !== '__drizzle_migrations');
  await operation(connection, tableNames);
  await connection.end();
}

/** Uses one round trip and one commit, because it runs before every test. */
function replaceContents(uri, insertStatements = []) {
  return runOnTables(uri, (connection, tableNames) => {
    const deleteStatements = tableNames.map((name) => connection.format('DELETE FROM ??', [name]));
    const statements = [...deleteStatements, ...insertStatements].join('; ');
    return connection.query(`SET foreign_key_checks = 0; BEGIN; ${statements}; COMMIT`);
  });
}

/** Returns the URL of this worker's database, migrated and empty. */
export async function prepareDatabase() {
  const uri = getDatabaseUrl(process.env.VITEST_POOL_ID);
  await (migration ??= migrateDatabase(uri));
  await replaceContents(uri);
  return uri;
}

/** Returns a function that restores the current contents. */
export async function snapshotDatabase(uri) {
  const insertStatements = [];
  await runOnTables(uri, async (connection, tableNames) => {
    for (const tableName of tableNames) {
      const [columns] = await connection.query(
        "SHOW COLUMNS FROM ?? WHERE Extra != 'STORED GENERATED'",
        [tableName],
      );
      const columnNames = columns.map(([name]) => name);
      const [rows] = await connection.query('SELECT ?? FROM ??', [columnNames, tableName]);
      if (rows.length === 0) continue;
      insertStatements.push(
        connection.format('INSERT INTO ?? (??) VALUES ?', [tableName, columnNames, rows]),
      );
    }
  });
  return () => replaceContents(uri, insertStatements);
}
