import { eq } from 'drizzle-orm';
import { getTimeFromNow, MINUTE_MS } from '../clock.js';
import type { Context } from '../context.js';
import { runInTransaction } from '../db/transaction.js';
import type { JobDefinition } from './defineJob.js';
import type { ClaimedJob } from './leases.js';
import { deleteJob } from './queue.js';
import { jobs } from './tables.js';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

async function rescheduleJob({ db }: Context, jobId: string, runAt: Date, attemptCount: number) {
  await db
    .update(jobs)
    .set({ runAt, attemptCount, leaseExpiresAt: null })
    .where(eq(jobs.id, jobId));
}

async function scheduleRetry(context: Context, job: ClaimedJob): Promise<void> {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (job.attemptCount - 1), MAX_RETRY_DELAY_MS);
  await rescheduleJob(context, job.id, getTimeFromNow(context.clock, delayMs), job.attemptCount);
}

async function finishJob(context: Context, jobId: string, nextRunAt: Date | undefined) {
  if (nextRunAt) await rescheduleJob(context, jobId, nextRunAt, 0);
  else await deleteJob(context, jobId);
}

function getNextOccurrence(now: Date, { intervalMs }: JobDefinition): Date | undefined {
  if (!intervalMs) return undefined;
  return new Date((Math.floor(now.getTime() / intervalMs) + 1) * intervalMs);
}

export async function executeJob(
  context: Context,
  definition: JobDefinition,
  job: ClaimedJob,
): Promise<void> {
  const { id: jobId, type, payload, attemptCount } = job;
  const attempt = { jobId, isLastAttempt: attemptCount >= definition.maxAttemptCount };
  const nextRunAt = getNextOccurrence(context.clock.now(), definition);
  try {
    if (definition.isTransactional) {
      await runInTransaction(context, async (transaction) => {
        const isPending = await deleteJob(transaction, jobId);
        if (isPending) await definition.runJob(transaction, payload, attempt);
      });
    } else {
      await definition.runJob(context, payload, attempt);
      await finishJob(context, jobId, nextRunAt);
    }
  } catch (error) {
    const level = attempt.isLastAttempt ? 'error' : 'warn';
    context.logger[level]({ err: error, type, attemptCount, ...attempt }, 'Job failed');
    if (attempt.isLastAttempt) await finishJob(context, jobId, nextRunAt);
    else await scheduleRetry(context, job);
  }
}

/** The id of a recurring job is its type, so all instances share one row. */
export async function scheduleRecurringJobs({ db, clock, modules }: Context): Promise<void> {
  const runAt = clock.now();
  const rows = modules
    .flatMap((module) => module.recurringJobs ?? [])
    .map(({ type }) => ({ id: type, type, payload: {}, runAt }));
  await db.insert(jobs).values(rows).onDuplicateKeyUpdate({ set: { runAt } });
}
