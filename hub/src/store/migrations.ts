import type Database from 'libsql';

/**
 * Append only: a database at `user_version` N has run the first N entries. A change to the shape
 * of a stored JSON value needs an entry too.
 */
export const MIGRATIONS = [
  `CREATE TABLE stored_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE outbox (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, event TEXT NOT NULL);`,
];

export function migrateDatabase(database: Database.Database, migrations: string[]): void {
  const [version] = database.prepare('PRAGMA user_version').raw().get() as [number];
  if (version > migrations.length) {
    throw new Error(
      `Database version must be at most ${migrations.length}, received ${version}: a newer hub release wrote DATA_DIRECTORY`,
    );
  }
  if (version === migrations.length) return;
  database.transaction(() => {
    for (const migration of migrations.slice(version)) database.exec(migration);
    database.exec(`PRAGMA user_version = ${migrations.length}`);
  })();
}
