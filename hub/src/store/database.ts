import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'libsql';
import type { Logger } from '../logger.js';
import { migrateDatabase, MIGRATIONS } from './migrations.js';

export const DATABASE_FILE_NAME = 'hub.db';
const CORRUPT_FILE_NAME = 'hub.db.corrupt';

/** Replaces a corrupt database with an empty one: a hub that cannot start protects nothing. */
export function openDatabase(dataDirectory: string, logger: Logger): Database.Database {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const path = join(dataDirectory, DATABASE_FILE_NAME);
  try {
    return openDatabaseFile(path);
  } catch (error) {
    if (!hasErrorCode(error, /^SQLITE_(CORRUPT|NOTADB)/)) throw error;
    logger.error({ err: error }, `Database is corrupt; renaming it to ${CORRUPT_FILE_NAME}`);
    renameSync(path, join(dataDirectory, CORRUPT_FILE_NAME));
    for (const suffix of ['-wal', '-shm']) rmSync(path + suffix, { force: true });
    return openDatabaseFile(path);
  }
}

export function deleteCorruptDatabase(dataDirectory: string): void {
  rmSync(join(dataDirectory, CORRUPT_FILE_NAME), { force: true });
}

/** The fsync of `synchronous = FULL`, but on the thread pool, where it delays no report. */
export async function syncWriteAheadLog(dataDirectory: string): Promise<void> {
  const file = await open(join(dataDirectory, `${DATABASE_FILE_NAME}-wal`), 'r+');
  await file.datasync().finally(() => file.close());
}

function openDatabaseFile(path: string): Database.Database {
  const database = connectDatabase(path);
  database.exec('PRAGMA synchronous = NORMAL');
  database.exec('PRAGMA secure_delete = ON');
  const [checkResult] = database.prepare('PRAGMA quick_check(1)').raw().get() as [string];
  if (checkResult !== 'ok') throw new Database.SqliteError(checkResult, 'SQLITE_CORRUPT');
  migrateDatabase(database, MIGRATIONS);
  return database;
}

function connectDatabase(path: string, lockingMode = 'NORMAL'): Database.Database {
  const database = new Database(path);
  try {
    database.exec(`PRAGMA locking_mode = ${lockingMode}`);
    database.exec('PRAGMA journal_mode = WAL');
    return database;
  } catch (error) {
    database.close();
    if (!hasErrorCode(error, /^SQLITE_IOERR_SHM/)) throw error;
    // A full disk has no room for the log's index file; exclusive mode keeps the index in memory.
    return connectDatabase(path, 'EXCLUSIVE');
  }
}

function hasErrorCode(error: unknown, pattern: RegExp): boolean {
  return error instanceof Database.SqliteError && pattern.test(error.code);
}
