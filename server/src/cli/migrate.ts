import { loadDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { runProcess } from '../process.js';

await runProcess(async () => {
  await migrateDatabase(loadDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
