import { createConnection } from 'mysql2/promise';
import { inject } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.js';

let migration;

export function getDatabaseUrl(suffix) {
  const url = new URL(inject('databaseServerUrl'));
  url.pathname = inject('databasePrefix') + suffix;
  return url.href;
}

/** Returns the URL of this worker's database, migrated and empty. */
export async function prepareDatabase() {
  const uri = getDatabaseUrl(process.env.VITEST_POOL_ID);
  await (migration ??= migrateDatabase(uri));
  const connection = await createConnection({ uri, rowsAsArray: true, multipleStatements: true });
  const [rows] = await connection.query('SHOW TABLES');
  const tableNames = rows.flat().filter((name) => name !== '__drizzle_migrations');
  const deletions = tableNames.map(() => 'DELETE FROM ??;').join('');
  await connection.query(`SET foreign_key_checks = 0; BEGIN; ${deletions} COMMIT`, tableNames);
  await connection.end();
  return uri;
}
