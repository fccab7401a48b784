import { describe, expect, it } from 'vitest';
import { DAY_MS, getTimeFromNow, HOUR_MS } from '../../src/clock.js';
import { runInTransaction } from '../../src/db/transaction.js';
import { createJob, enqueueJobs } from '../../src/jobs/queue.js';
import { jobs } from '../../src/jobs/tables.js';
import { hubEventReceipts } from '../../src/modules/hubs/tables.js';
import { SEND_JOBS } from '../../src/modules/notifications/sendJobs.js';
import { startHome } from '../support/builders.js';
import { startInstance, startTestServer } from '../support/testServer.js';

function createSmsJob(text = 'Hello') {
  return createJob(SEND_JOBS.sms, { message: { to: '+4791234567', text } });
}

/** Resolves, while the job waits for its webhook, to a function that answers the webhook. */
async function startHangingJob(server) {
  let answerWebhook;
  server.sms.status = new Promise((resolve) => (answerWebhook = () => resolve(204)));
  await enqueueJobs(server.context, [createSmsJob()]);
  await expect.poll(() => server.sms.attemptIds).toHaveLength(1);
  return answerWebhook;
}

describe('job worker', () => {
  it('runs each job once across two instances', async () => {
    const server = await startTestServer();
    const otherServer = await startInstance(server);
    const texts = Array.from({ length: 150 }, (_, index) => `Message ${index}`);

    await enqueueJobs(server.context, texts.map(createSmsJob));
    await Promise.all([server.waitUntilIdle(), otherServer.waitUntilIdle()]);

    expect(server.sms.messages.map(({ text }) => text).sort()).toEqual(texts.sort());
  });

  it('runs no job of a transaction that rolled back', async () => {
    const server = await startTestServer();

    const result = runInTransaction(server.context, async (transaction) => {
      await enqueueJobs(transaction, [createSmsJob()]);
      throw new Error('Rolled back');
    });

    await expect(result).rejects.toThrow('Rolled back');
    await server.waitUntilIdle();
    expect(server.sms.attemptIds).toEqual([]);
  });

  it("takes over a dead instance's job when its lease expires", async () => {
    const server = await startTestServer();
    const lease = {
      runAt: server.clock.now(),
      leaseExpiresAt: getTimeFromNow(server.clock, 15_000),
    };
    await server.context.db.insert(jobs).values({ ...createSmsJob(), ...lease });

    await server.advanceClock(14_000);
    expect(server.sms.messages).toHaveLength(0);
    await server.advanceClock(1000);
    expect(server.sms.messages).toHaveLength(1);
  });

  it('does not restart a running job when the clock jumps past its lease', async () => {
    const server = await startTestServer();
    const answerWebhook = await startHangingJob(server);

    server.clock.advanceTime(HOUR_MS);
    await server.startDueJobs();
    answerWebhook();
    await server.waitUntilIdle();

    expect(server.sms.attemptIds).toHaveLength(1);
  });

  it('finishes a running job at shutdown', async () => {
    const server = await startTestServer();
    const answerWebhook = await startHangingJob(server);

    const shutdown = server.stopServer();
    answerWebhook();
    await shutdown;
    await (await startInstance(server)).advanceClock(HOUR_MS);

    expect(server.sms.attemptIds).toHaveLength(1);
  });

  it('deletes event receipts after 90 days', async () => {
    const { server, hub } = await startHome();
    await hub.sendEvent({ type: 'goodNightStarted', userId: null });

    await server.advanceClock(89 * DAY_MS);
    expect(await server.context.db.$count(hubEventReceipts)).toBe(1);
    await server.advanceClock(2 * DAY_MS);
    expect(await server.context.db.$count(hubEventReceipts)).toBe(0);
  });
});
