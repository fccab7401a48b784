import { systemClock } from '../clock.js';
import { loadDatabaseUrl } from '../config.js';
import type { DatabaseContext } from '../context.js';
import { openDatabase } from '../db/database.js';
import { assertDatabaseMigrated } from '../db/migrate.js';
import { runProcess } from '../process.js';

/** Runs an operator's script, for which DATABASE_URL is the only required setting. */
export function runScript(script: (context: DatabaseContext) => Promise<void>): Promise<void> {
  return runProcess(async () => {
    const { db, closeDatabase } = openDatabase(loadDatabaseUrl(process.env));
    await assertDatabaseMigrated(db);
    await script({ db, clock: systemClock });
    await closeDatabase();
  });
}
