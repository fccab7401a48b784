import { onTestFinished } from 'vitest';
import { createServer } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { prepareDatabase } from './database.js';
import { startSmtpReceiver, startWebhookReceiver, WEBHOOK_SECRET } from './receivers.js';

/** A Monday, 11:00 in Oslo. */
const DEFAULT_START_TIME = '2027-01-11T10:00:00Z';

/** Time stands still until a test moves it. */
function createTestClock(startTime) {
  let timeMs = new Date(startTime).getTime();
  return {
    now: () => new Date(timeMs),
    setTime: (instant) => (timeMs = new Date(instant).getTime()),
    advanceTime: (durationMs) => (timeMs += durationMs),
  };
}

async function startReceivers() {
  const receivers = {
    smtp: await startSmtpReceiver(),
    push: await startWebhookReceiver(),
    sms: await startWebhookReceiver(),
    alarmCentre: await startWebhookReceiver(),
  };
  onTestFinished(() =>
    Promise.all(Object.values(receivers).map((receiver) => receiver.closeReceiver())),
  );
  return receivers;
}

/** Starts another instance with the database, clock and receivers of `server`. */
export async function startInstance(server) {
  const { clock, environment } = server;
  const logs = [];
  const logger = createLogger('warn', { write: (line) => logs.push(JSON.parse(line)) });
  const instance = createServer({ config: loadConfig(environment), clock, logger });
  const { backgroundTasks } = instance.context;
  const port = await instance.startServer();

  let shutdown;
  const stopServer = () => (shutdown ??= instance.stopServer());
  onTestFinished(async ({ task }) => {
    if (task.result.state === 'fail' && logs.length > 0) console.error('Server log:', logs);
    await stopServer();
  });

  /** Resolves when no job is due and no background task is running. */
  async function waitUntilIdle() {
    do {
      await backgroundTasks.waitUntilIdle();
      await instance.startDueJobs();
    } while (!backgroundTasks.isIdle());
  }

  async function advanceClock(durationMs) {
    await waitUntilIdle();
    clock.advanceTime(durationMs);
    await waitUntilIdle();
  }

  const url = `http://127.0.0.1:${port}`;
  return {
    ...server,
    url,
    logs,
    ...instance,
    stopServer,
    waitUntilIdle,
    advanceClock,
  };
}

/** Starts a server on an empty database. It stops when the test finishes. */
export async function startTestServer({ now = DEFAULT_START_TIME, environment = {} } = {}) {
  const receivers = await startReceivers();
  return startInstance({
    ...receivers,
    clock: createTestClock(now),
    environment: {
      DATABASE_URL: await prepareDatabase(),
      JWT_SECRET: 'the JWT secret of the server test suite',
      MAIL_FROM: 'Varde <varde@example.com>',
      PORT: '0',
      SMTP_URL: receivers.smtp.url,
      PUSH_WEBHOOK_URL: receivers.push.url,
      SMS_WEBHOOK_URL: receivers.sms.url,
      ALARM_CENTRE_WEBHOOK_URL: receivers.alarmCentre.url,
      WEBHOOK_SECRET,
      ...environment,
    },
  });
}
