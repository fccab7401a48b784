import { loadConfig } from './config.js';
import { createHub } from './createHub.js';
import { createLogger } from './logger.js';
import { systemClock } from './systemClock.js';

const logger = createLogger();

// Safety rules must keep running after a failed log write (full disk) or an unhandled rejection.
process.stdout.on('error', () => {});
process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

try {
  const hub = createHub({ config: loadConfig(process.env), clock: systemClock, logger });
  await hub.startHub();
  logger.info('Hub started');
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void hub.stopHub().finally(() => process.exit()));
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
