import { fileURLToPath } from 'node:url';
import { max } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { bigint, mysqlTable } from 'drizzle-orm/mysql-core';
import { drizzle } from 'drizzle-orm/mysql2';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import { createConnection } from 'mysql2/promise';
import type { Database } from './database.js';
import { getErrorCode } from './errors.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** The table in which drizzle's migrator records its progress. */
const appliedMigrations = mysqlTable('__drizzle_migrations', {
  createdAt: bigint({ mode: 'number' }),
});

/** Creates the database that `databaseUrl` names if it is absent, and applies pending migrations. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(serverUrl.pathname.slice(1));
  serverUrl.pathname = '';
  const client = await createConnection(serverUrl.href);
  try {
    await client.query('CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4', [databaseName]);
    await client.query('USE ??', [databaseName]);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

async function getAppliedVersion(db: Database): Promise<number> {
  try {
    const [row] = await db
      .select({ version: max(appliedMigrations.createdAt) })
      .from(appliedMigrations);
    return row?.version ?? 0;
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'ER_NO_SUCH_TABLE' || code === 'ER_BAD_DB_ERROR') return 0;
    throw new Error(`Cannot query the database at DATABASE_URL: ${code}`, { cause: error });
  }
}

export async function assertDatabaseMigrated(db: Database): Promise<void> {
  const appliedVersion = await getAppliedVersion(db);
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  if (migrations.some((migration) => migration.folderMillis > appliedVersion)) {
    throw new Error('The database at DATABASE_URL has pending migrations; run `npm run migrate`');
  }
}
