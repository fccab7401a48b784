import { loadConfig } from './config.js';
import { createHub } from './createHub.js';
import { createLogger } from './logger.js';
import { systemClock } from './systemClock.js';

const logger = createLogger();

// Neither a log file on a full disk nor a stray rejection may end the process that guards the home.
process.stdout.on('error', () => {});
process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

try {
  const hub = createHub({ config: loadConfig(process.env), clock: systemClock, logger });
  await hub.start();
  logger.info('Hub started');
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void hub.stop().finally(() => process.exit()));
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
