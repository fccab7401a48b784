/** The database and the data directory of `npm run dev`. A shared seed id shows that they match. */
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createDatabase, dropDatabase, getDatabaseName, queryDatabaseServer } from './database';
import { REPOSITORY_DIRECTORY } from './paths';
import { SetupError } from './setupError';

export const DEV_DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.dev-data');
const SEED_ID_PATH = path.join(DEV_DATA_DIRECTORY, 'seedId');
/** Marks a database as created by `npm run dev`, which drops no other. */
const MARKER_TABLE = 'dev_seed';

function queryMarkerTable(databaseUrl: string, sql: string, ...values: string[]) {
  const tableName = `${getDatabaseName(databaseUrl)}.${MARKER_TABLE}`;
  return queryDatabaseServer(databaseUrl, sql, [tableName, ...values]);
}

async function listTableNames(databaseUrl: string): Promise<string[]> {
  const rows = await queryDatabaseServer(
    databaseUrl,
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = ?',
    [getDatabaseName(databaseUrl)],
  );
  return rows.map((row) => row.name);
}

export async function isSeedComplete(databaseUrl: string): Promise<boolean> {
  const tableNames = await listTableNames(databaseUrl);
  if (!tableNames.includes(MARKER_TABLE) || !existsSync(SEED_ID_PATH)) return false;
  const [row] = await queryMarkerTable(databaseUrl, 'SELECT id FROM ??');
  return row?.id === readFileSync(SEED_ID_PATH, 'utf8');
}

export async function markSeedComplete(databaseUrl: string): Promise<void> {
  const seedId = randomUUID();
  await queryMarkerTable(databaseUrl, 'INSERT INTO ?? VALUES (?)', seedId);
  writeFileSync(SEED_ID_PATH, seedId);
}

export async function resetDevData(databaseUrl: string): Promise<void> {
  const tableNames = await listTableNames(databaseUrl);
  if (tableNames.length > 0 && !tableNames.includes(MARKER_TABLE)) {
    throw new SetupError(
      `Database ${getDatabaseName(databaseUrl)} has tables that \`npm run dev\` did not create, ` +
        'so it was left unchanged. Set DATABASE_URL to a new or empty database.',
    );
  }
  rmSync(DEV_DATA_DIRECTORY, { recursive: true, force: true });
  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl);
  await queryMarkerTable(databaseUrl, 'CREATE TABLE ?? (id CHAR(36) PRIMARY KEY)');
}
