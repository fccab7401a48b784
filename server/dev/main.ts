/** Migrates and starts the server. The parent process sets its clock and creates hubs over IPC. */
import { z } from 'zod';
import { createServer } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';
import { generateHubCredentials, registerHub } from '../src/modules/hubs/credentials.js';
import { runProcess, stopOnSignal } from '../src/process.js';

const MessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setClockOffset'), offsetMs: z.number() }),
  z.object({ type: z.literal('createHub'), replyType: z.string() }),
]);

await runProcess(async () => {
  let offsetMs = Number(process.env.CLOCK_OFFSET_MS ?? 0);
  const clock = { now: () => new Date(Date.now() + offsetMs) };
  const config = loadConfig(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const server = createServer({ config, clock, logger: createLogger('warn') });
  const port = await server.startServer();

  async function setClockOffset(nextOffsetMs: number): Promise<void> {
    offsetMs = nextOffsetMs;
    await server.startDueJobs().finally(() => process.send?.({ type: 'clockOffsetSet' }));
  }

  async function createHub(replyType: string): Promise<void> {
    const credentials = generateHubCredentials();
    await registerHub(server.context, credentials);
    process.send?.({ type: replyType, credentials });
  }

  process.on('message', (input) => {
    const message = MessageSchema.parse(input);
    server.context.backgroundTasks.startTask(() =>
      message.type === 'createHub'
        ? createHub(message.replyType)
        : setClockOffset(message.offsetMs),
    );
  });
  process.send?.({ type: 'ready', port });
  await stopOnSignal(server, ['disconnect']);
});
