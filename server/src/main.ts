import { createServer } from './app.js';
import { systemClock } from './clock.js';
import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { runProcess, stopOnSignal } from './process.js';

await runProcess(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger('info');
  const server = createServer({ config, logger, clock: systemClock });
  const port = await server.startServer();
  logger.info({ host: config.HOST, port }, 'Server listening');
  await stopOnSignal(server);
});
