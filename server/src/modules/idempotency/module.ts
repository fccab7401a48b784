import { DAY_MS } from '../../clock.js';
import { defineRetentionJob } from '../../jobs/retention.js';
import type { ServerModule } from '../../serverModule.js';
import { idempotentRequests } from './tables.js';

export const idempotencyModule: ServerModule = {
  recurringJobs: [defineRetentionJob(idempotentRequests.createdAt, DAY_MS)],
};
