import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'libsql';
import { onTestFinished } from 'vitest';
import { DATABASE_FILE_NAME } from '../../src/store/database.js';

export function createDataDirectory() {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'varde-hub-'));
  onTestFinished(() => rmSync(dataDirectory, { recursive: true, force: true }));
  return dataDirectory;
}

/** The bytes of all files, as one string. */
export function readDataDirectory(dataDirectory: string) {
  return readdirSync(dataDirectory)
    .map((fileName) => readFileSync(join(dataDirectory, fileName), 'latin1'))
    .join('');
}

/** Overwrites every page but the first. The hub must be stopped. */
export function corruptDatabase(dataDirectory: string) {
  const path = join(dataDirectory, DATABASE_FILE_NAME);
  writeFileSync(path, readFileSync(path).fill(0xff, 4096));
}

/** Makes every commit fail while reads go on, as on a full disk. Returns the undo function. */
export function blockDatabaseWrites(dataDirectory: string) {
  const database = new Database(join(dataDirectory, DATABASE_FILE_NAME));
  database.exec('BEGIN IMMEDIATE');
  onTestFinished(() => void database.close());
  return () => database.exec('ROLLBACK');
}
