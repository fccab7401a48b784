/** The database and the data directory of `npm run dev`. A shared seed id shows that they match. */
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createDatabase, dropDatabase, getDatabaseName, queryDatabaseServer } from './database';
import { SetupError } from './setupError';

const SEED_ID_FILE = 'seedId';
/** Marks a database as created by `npm run dev`, which drops no other. */
const MARKER_TABLE = 'dev_seed';

interface DevData {
  databaseUrl: string;
  dataDirectory: string;
}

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

export async function isSeedComplete({ databaseUrl, dataDirectory }: DevData): Promise<boolean> {
  const tableNames = await listTableNames(databaseUrl);
  const seedIdPath = path.join(dataDirectory, SEED_ID_FILE);
  if (!tableNames.includes(MARKER_TABLE) || !existsSync(seedIdPath)) return false;
  const [row] = await queryMarkerTable(databaseUrl, 'SELECT id FROM ??');
  return row?.id === readFileSync(seedIdPath, 'utf8');
}

export async function markSeedComplete({ databaseUrl, dataDirectory }: DevData): Promise<void> {
  const seedId = randomUUID();
  await queryMarkerTable(databaseUrl, 'INSERT INTO ?? VALUES (?)', seedId);
  writeFileSync(path.join(dataDirectory, SEED_ID_FILE), seedId);
}

export async function resetDevData({ databaseUrl, dataDirectory }: DevData): Promise<void> {
  const tableNames = await listTableNames(databaseUrl);
  if (tableNames.length > 0 && !tableNames.includes(MARKER_TABLE)) {
    throw new SetupError(
      `Database ${getDatabaseName(databaseUrl)} has tables that \`npm run dev\` did not create, ` +
        'so it was left unchanged. Set DATABASE_URL to a new or empty database.',
    );
  }
  rmSync(dataDirectory, { recursive: true, force: true });
  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl);
  await queryMarkerTable(databaseUrl, 'CREATE TABLE ?? (id CHAR(36) PRIMARY KEY)');
}
