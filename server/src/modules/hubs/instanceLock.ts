/**
 * Each instance holds a MySQL named lock on its id. MySQL releases it when the process dies, so
 * liveness needs neither Redis nor a comparison of clocks.
 */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { createConnection, type Connection } from 'mysql2/promise';
import type { Context } from '../../context.js';

/** Releases the lock of a host that vanished without closing its connection. */
const IDLE_TIMEOUT_SECONDS = 30;

export function matchLiveInstance(instanceId: string | SQLWrapper): SQL {
  // MySQL rejects NULL as a lock name, and may evaluate this before any IS NOT NULL filter.
  return sql`(is_free_lock(coalesce(${instanceId}, 'none')) = 0)`;
}

/** The lock lasts while the returned connection is open and is pinged. */
export async function acquireInstanceLock({
  config,
  instanceId,
  logger,
}: Context): Promise<Connection> {
  const connection = await createConnection(config.DATABASE_URL);
  connection.on('error', (error) => logger.warn({ err: error }, 'Instance lock lost'));
  await connection.query('SET SESSION wait_timeout = ?', [IDLE_TIMEOUT_SECONDS]);
  // A broken earlier connection of this instance holds the lock until its idle timeout.
  await connection.query('SELECT GET_LOCK(?, ?)', [instanceId, 2 * IDLE_TIMEOUT_SECONDS]);
  return connection;
}
