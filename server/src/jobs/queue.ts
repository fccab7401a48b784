import { eq } from 'drizzle-orm';
import type { Context, DatabaseContext } from '../context.js';
import { defineBulkInsert } from '../db/bulk.js';
import { createId } from '../db/ids.js';
import { runAfterCommit } from '../db/transaction.js';
import type { JobDefinition } from './defineJob.js';
import { jobs } from './tables.js';

const insertJobRows = defineBulkInsert(jobs);

export interface NewJob {
  id: string;
  type: string;
  payload: unknown;
  /** Due at once when absent. */
  runAt?: Date;
}

export function createJob<Payload>(
  definition: JobDefinition<Payload>,
  payload: NoInfer<Payload>,
  runAt?: Date,
): NewJob {
  return { id: createId(), type: definition.type, payload, runAt };
}

/** For command-line scripts: a running server finds the jobs at its next poll. */
export async function insertJobs(context: DatabaseContext, newJobs: NewJob[]): Promise<void> {
  const now = context.clock.now();
  const rows = newJobs.map((job) => ({ ...job, runAt: job.runAt ?? now }));
  await insertJobRows(context, rows);
}

export async function enqueueJobs(context: Context, newJobs: NewJob[]): Promise<void> {
  await insertJobs(context, newJobs);
  const now = context.clock.now();
  if (newJobs.some(({ runAt = now }) => runAt <= now)) {
    runAfterCommit(context, context.wakeJobWorker);
  }
}

export function enqueueJob<Payload>(
  context: Context,
  definition: JobDefinition<Payload>,
  payload: NoInfer<Payload>,
  runAt?: Date,
): Promise<void> {
  return enqueueJobs(context, [createJob(definition, payload, runAt)]);
}

/** Returns whether the job was still pending. */
export async function deleteJob({ db }: DatabaseContext, jobId: string): Promise<boolean> {
  const [result] = await db.delete(jobs).where(eq(jobs.id, jobId));
  return result.affectedRows > 0;
}

export async function isJobPending({ db }: DatabaseContext, jobId: string): Promise<boolean> {
  return (await db.$count(jobs, eq(jobs.id, jobId))) > 0;
}
