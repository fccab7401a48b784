import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'libsql';
import type { Logger } from '../logger.js';
import { migrateDatabase, MIGRATIONS } from './migrations.js';

export const DATABASE_FILE_NAME = 'hub.db';
const CORRUPT_FILE_NAME = 'hub.db.corrupt';
const CORRUPTION_CODE_PATTERN = /^SQLITE_(CORRUPT|NOTADB)/;

/** Replaces a corrupt database with an empty one: a hub that cannot start protects nothing. */
export function openDatabase(dataDirectory: string, logger: Logger): Database.Database {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const path = join(dataDirectory, DATABASE_FILE_NAME);
  try {
    return openDatabaseFile(path);
  } catch (error) {
    const isCorrupt =
      error instanceof Database.SqliteError && CORRUPTION_CODE_PATTERN.test(error.code);
    if (!isCorrupt) throw error;
    logger.error({ err: error }, `Database is corrupt; renaming it to ${CORRUPT_FILE_NAME}`);
    renameSync(path, join(dataDirectory, CORRUPT_FILE_NAME));
    return openDatabaseFile(path);
  }
}

export function deleteCorruptDatabase(dataDirectory: string): void {
  rmSync(join(dataDirectory, CORRUPT_FILE_NAME), { force: true });
}

function openDatabaseFile(path: string): Database.Database {
  const database = new Database(path);
  // Unlike WAL, a rollback journal needs no free space for reading and keeps no deleted rows.
  database.exec('PRAGMA journal_mode = TRUNCATE');
  database.exec('PRAGMA synchronous = FULL');
  database.exec('PRAGMA secure_delete = ON');
  const [checkResult] = database.prepare('PRAGMA quick_check(1)').raw().get() as [string];
  if (checkResult !== 'ok') throw new Database.SqliteError(checkResult, 'SQLITE_CORRUPT');
  migrateDatabase(database, MIGRATIONS);
  return database;
}
