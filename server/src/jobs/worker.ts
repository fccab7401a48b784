import pLimit from 'p-limit';
import type { Context } from '../context.js';
import { defineJob, type JobDefinition } from './defineJob.js';
import { executeJob, scheduleRecurringJobs } from './execution.js';
import { claimDueJobs, renewLeases, type ClaimedJob } from './leases.js';

const POLL_INTERVAL_MS = 1000;

export class JobWorker {
  private readonly definitions: JobDefinition[];
  private readonly runningJobs = new Map<string, JobDefinition>();
  private readonly claimQueue = pLimit(1);
  private pollTimer: NodeJS.Timeout | undefined;

  constructor(private readonly context: Context) {
    this.definitions = context.modules.flatMap(({ jobs = [], recurringJobs = [] }) => [
      ...jobs,
      ...recurringJobs.map((job) => defineJob(job)),
    ]);
  }

  async startPolling(): Promise<void> {
    await scheduleRecurringJobs(this.context);
    this.pollTimer = setInterval(() => {
      this.requestClaim();
      this.context.backgroundTasks.startTask(() => this.renewRunningLeases());
    }, POLL_INTERVAL_MS);
    this.requestClaim();
  }

  /** Running jobs continue as background tasks. */
  stopPolling(): void {
    clearInterval(this.pollTimer);
    this.pollTimer = undefined;
  }

  /** Requests that arrive during a claim are coalesced into one further claim. */
  requestClaim(): void {
    if (this.claimQueue.pendingCount > 0) return;
    this.context.backgroundTasks.startTask(() => this.startDueJobs());
  }

  /** Resolves when every due job has started or waits for the concurrency limit of its type. */
  startDueJobs(): Promise<void> {
    return this.claimQueue(async () => {
      while (this.pollTimer) {
        const runningJobIds = [...this.runningJobs.keys()];
        const claimedJobs = await claimDueJobs(this.context, this.getFreeCapacity(), runningJobIds);
        if (claimedJobs.length === 0) return;
        for (const definition of this.definitions) {
          const jobsOfType = claimedJobs.filter((job) => job.type === definition.type);
          for (const job of jobsOfType) this.startJob(definition, job);
        }
      }
    });
  }

  private getFreeCapacity(): Map<string, number> {
    const runningDefinitions = [...this.runningJobs.values()];
    const capacities = this.definitions.map(({ type, concurrency }) => {
      const runningCount = runningDefinitions.filter((running) => running.type === type).length;
      return [type, concurrency - runningCount] as const;
    });
    return new Map(capacities.filter(([, capacity]) => capacity > 0));
  }

  private startJob(definition: JobDefinition, job: ClaimedJob): void {
    this.runningJobs.set(job.id, definition);
    this.context.backgroundTasks.startTask(async () => {
      try {
        await executeJob(this.context, definition, job);
      } finally {
        this.runningJobs.delete(job.id);
        this.requestClaim();
      }
    });
  }

  /** A transactional job needs no renewal: its row stays locked while it runs. */
  private renewRunningLeases(): Promise<void> {
    const jobIds = [...this.runningJobs]
      .filter(([, definition]) => !definition.isTransactional)
      .map(([jobId]) => jobId);
    return renewLeases(this.context, jobIds);
  }
}
