import { defineRetentionJob } from '../../jobs/retention.js';
import type { ServerModule } from '../../serverModule.js';
import { rateLimits } from './tables.js';

export const rateLimitsModule: ServerModule = {
  recurringJobs: [defineRetentionJob(rateLimits.expiresAt, 0)],
};
