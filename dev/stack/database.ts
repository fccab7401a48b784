import { randomBytes } from 'node:crypto';
import { createConnection, type Connection, type RowDataPacket } from 'mysql2/promise';
import { SetupError } from './setupError';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/varde_dev';

const SETUP_INSTRUCTIONS = `Start MySQL 8.4 or MariaDB 10.11, and create a user for development (sudo mysql):

  CREATE USER 'varde'@'127.0.0.1' IDENTIFIED BY 'varde';
  GRANT ALL ON \`varde\\_%\`.* TO 'varde'@'127.0.0.1';

Then set this environment variable and try again:

  DATABASE_URL=mysql://varde:varde@127.0.0.1:3306/varde_dev`;

/** A MySQL 8 login without TLS needs the server's RSA key, which is safe to fetch over loopback. */
function allowLoopbackKeyRetrieval(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  const isLoopback = ['127.0.0.1', 'localhost', '[::1]'].includes(url.hostname);
  if (isLoopback && url.password && !url.search) url.search = 'allowPublicKeyRetrieval=true';
  return url.href;
}

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  const isMysqlUrl = databaseUrl.startsWith('mysql://') && URL.canParse(databaseUrl);
  if (isMysqlUrl && getDatabaseName(databaseUrl)) return allowLoopbackKeyRetrieval(databaseUrl);
  throw new SetupError(
    'DATABASE_URL must have the form mysql://user:password@host:3306/database, ' +
      'with special characters in the password percent-encoded.',
  );
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on the MySQL server of `databaseUrl`, with no database selected. */
export async function queryDatabaseServer(databaseUrl: string, sql: string, values: string[] = []) {
  let connection: Connection | undefined;
  try {
    connection = await createConnection(replaceDatabaseName(databaseUrl, ''));
    const [rows] = await connection.query<RowDataPacket[]>(sql, values);
    return rows;
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use MySQL at ${host} as "${username}": ${message || code}\n\n${SETUP_INSTRUCTIONS}`,
    );
  } finally {
    await connection?.end();
  }
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  await queryDatabaseServer(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4', [
    getDatabaseName(databaseUrl),
  ]);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryDatabaseServer(databaseUrl, 'DROP DATABASE IF EXISTS ??', [
    getDatabaseName(databaseUrl),
  ]);
}

/** Creates an empty database on the server of DATABASE_URL, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseName = `varde_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl);
  return databaseUrl;
}
