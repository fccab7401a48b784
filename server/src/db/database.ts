import type { MySqlDatabase } from 'drizzle-orm/mysql-core';
import {
  drizzle,
  type MySql2PreparedQueryHKT,
  type MySql2QueryResultHKT,
} from 'drizzle-orm/mysql2';
import { createPool } from 'mysql2';
import type { Connection, Pool } from 'mysql2/promise';

export type Database = MySqlDatabase<MySql2QueryResultHKT, MySql2PreparedQueryHKT>;

const POOL_SIZE = 20;

const SESSION_STATEMENTS = [
  // Under REPEATABLE READ the gap locks of a job claim block enqueueing.
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  // A global NO_BACKSLASH_ESCAPES would defeat the driver's escaping of parameters.
  "SET SESSION sql_mode = 'TRADITIONAL'",
];

export type RunTransaction = <Result>(
  operation: (db: Database) => Promise<Result>,
) => Promise<Result>;

function createDatabase(client: Pool | Connection): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Each connection keeps one `Database`, so that its prepared queries outlive a transaction. */
function createTransactionRunner(pool: Pool): RunTransaction {
  const databaseByConnection = new WeakMap<object, Database>();
  return async (operation) => {
    const client = await pool.getConnection();
    const db = databaseByConnection.get(client.connection) ?? createDatabase(client);
    databaseByConnection.set(client.connection, db);
    return db.transaction(() => operation(db)).finally(() => client.release());
  };
}

export function openDatabase(databaseUrl: string) {
  // `trace` captures a stack for every query.
  const pool = createPool({
    uri: databaseUrl,
    timezone: 'Z',
    connectionLimit: POOL_SIZE,
    trace: false,
  });
  pool.on('connection', (connection) => {
    for (const statement of SESSION_STATEMENTS) {
      connection.query(statement, (error) => {
        if (error) connection.destroy();
      });
    }
  });
  const client = pool.promise();
  return {
    db: createDatabase(client),
    runTransaction: createTransactionRunner(client),
    closeDatabase: () => client.end(),
  };
}
