/** The server with a clock that the parent process advances over IPC. It migrates on start. */
import { z } from 'zod';
import { createServer } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';
import { runProcess, stopOnSignal } from '../src/process.js';

const ClockMessageSchema = z.object({ type: z.literal('setClockOffset'), offsetMs: z.number() });

await runProcess(async () => {
  let offsetMs = Number(process.env.CLOCK_OFFSET_MS ?? 0);
  const clock = { now: () => new Date(Date.now() + offsetMs) };
  const config = loadConfig(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const server = createServer({ config, clock, logger: createLogger('warn') });
  const port = await server.startServer();

  process.on('message', (message) => {
    offsetMs = ClockMessageSchema.parse(message).offsetMs;
    server.context.backgroundTasks.startTask(() =>
      server.startDueJobs().finally(() => process.send?.({ type: 'clockOffsetSet' })),
    );
  });
  process.send?.({ type: 'ready', port });
  await stopOnSignal(server, ['disconnect']);
});
