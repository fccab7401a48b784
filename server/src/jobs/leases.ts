import { and, inArray, isNotNull, isNull, lte, notInArray, or, sql } from 'drizzle-orm';
import { getTimeFromNow } from '../clock.js';
import type { Context } from '../context.js';
import { runInTransaction } from '../db/transaction.js';
import { jobs } from './tables.js';

const LEASE_DURATION_MS = 15_000;
const CLAIM_BATCH_SIZE = 64;

export type ClaimedJob = typeof jobs.$inferSelect;

function selectJobsWithinCapacity(dueJobs: ClaimedJob[], capacityByType: Map<string, number>) {
  return [...capacityByType].flatMap(([type, capacity]) =>
    dueJobs.filter((job) => job.type === type).slice(0, capacity),
  );
}

/** `runningJobIds` are excluded because a clock jump can expire the lease of a running job. */
export function claimDueJobs(
  context: Context,
  capacityByType: Map<string, number>,
  runningJobIds: string[],
): Promise<ClaimedJob[]> {
  return runInTransaction(context, async ({ db, clock }) => {
    const dueJobs = await db
      .select()
      .from(jobs, { forceIndex: 'jobs_due' })
      .where(
        and(
          lte(jobs.runAt, clock.now()),
          inArray(jobs.type, [...capacityByType.keys()]),
          or(isNull(jobs.leaseExpiresAt), lte(jobs.leaseExpiresAt, clock.now())),
          notInArray(jobs.id, runningJobIds),
        ),
      )
      .orderBy(jobs.runAt)
      .limit(CLAIM_BATCH_SIZE)
      .for('update', { skipLocked: true });
    const claimedJobs = selectJobsWithinCapacity(dueJobs, capacityByType);
    if (claimedJobs.length === 0) return [];
    const jobIds = claimedJobs.map((job) => job.id);
    await db
      .update(jobs)
      .set({
        leaseExpiresAt: getTimeFromNow(clock, LEASE_DURATION_MS),
        attemptCount: sql`${jobs.attemptCount} + 1`,
      })
      .where(inArray(jobs.id, jobIds));
    return claimedJobs.map((job) => ({ ...job, attemptCount: job.attemptCount + 1 }));
  });
}

export async function renewLeases({ db, clock }: Context, jobIds: string[]): Promise<void> {
  if (jobIds.length === 0) return;
  await db
    .update(jobs)
    .set({ leaseExpiresAt: getTimeFromNow(clock, LEASE_DURATION_MS) })
    .where(and(inArray(jobs.id, jobIds), isNotNull(jobs.leaseExpiresAt)));
}
