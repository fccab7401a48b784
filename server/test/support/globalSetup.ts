import { randomBytes } from 'node:crypto';
import { createConnection } from 'mysql2/promise';
import { allowLoopbackKeyRetrieval } from '../../src/db/databaseUrl.js';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/varde_dev';

/** Gives this run's databases a unique prefix, and drops them at the end. */
export default function reserveDatabasePrefix(project) {
  const serverUrl = new URL(
    allowLoopbackKeyRetrieval(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL),
  );
  serverUrl.pathname = '';
  const databasePrefix = `varde_test_${randomBytes(4).toString('hex')}_`;
  project.provide('databaseServerUrl', serverUrl.href);
  project.provide('databasePrefix', databasePrefix);

  return async function dropDatabases() {
    const connection = await createConnection({ uri: serverUrl.href, rowsAsArray: true });
    const [rows] = await connection.query('SHOW DATABASES');
    for (const name of rows.flat().filter((name) => name.startsWith(databasePrefix))) {
      await connection.query('DROP DATABASE ??', [name]);
    }
    await connection.end();
  };
}
