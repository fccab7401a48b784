import type { Context } from '../context.js';

interface JobAttempt {
  /** Stable across attempts, so it serves as the idempotency key. */
  jobId: string;
  isLastAttempt: boolean;
}

export interface JobDefinition<Payload = unknown> {
  /** Stored with each job, as is the JSON payload; changing either needs a migration. */
  type: string;
  /** Per instance. Each type has its own limit, so a slow type delays no other. */
  concurrency: number;
  maxAttemptCount: number;
  /** The handler runs in the transaction that deletes the job, so its writes apply exactly once. */
  isTransactional: boolean;
  /** Set for a recurring job. */
  intervalMs?: number;
  runJob(context: Context, payload: Payload, attempt: JobAttempt): Promise<void>;
}

/** Runs on one instance, at start-up and then at each multiple of `intervalMs` since the epoch. */
export interface RecurringJob {
  type: string;
  intervalMs: number;
  runJob: (context: Context) => Promise<void>;
}

type JobOptions<Payload> = Pick<JobDefinition<Payload>, 'type' | 'runJob'> &
  Partial<Omit<JobDefinition, 'runJob'>>;

export function defineJob<Payload>(options: JobOptions<Payload>): JobDefinition<Payload> {
  return { concurrency: 4, maxAttemptCount: 65, isTransactional: false, ...options };
}
