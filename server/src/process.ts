import { once } from 'node:events';
import type { VardeServer } from './app.js';
import { getErrorCode, unwrapQueryError } from './db/errors.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Runs an entry point. A failure prints its message, without a stack, and exits with code 1. */
export async function runProcess(entryPoint: () => Promise<void>): Promise<void> {
  try {
    await entryPoint();
  } catch (thrown) {
    const error = unwrapQueryError(thrown);
    console.error(error instanceof Error ? error.message || getErrorCode(error) : error);
    process.exit(1);
  }
}

/** Waits for SIGINT, SIGTERM or one of `extraEvents` of the process, then stops and exits. */
export async function stopOnSignal(server: VardeServer, extraEvents: string[] = []): Promise<void> {
  const { logger } = server.context;
  await Promise.race(['SIGINT', 'SIGTERM', ...extraEvents].map((name) => once(process, name)));
  logger.info('Server stopping');
  setTimeout(() => {
    logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.stopServer();
  process.exit(0);
}
