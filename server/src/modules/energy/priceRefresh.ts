import { MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import type { PriceArea } from '../../contract/primitives.js';
import { runInTransaction } from '../../db/transaction.js';
import { defineJob, type RecurringJob } from '../../jobs/defineJob.js';
import { enqueueJob, enqueueJobs } from '../../jobs/queue.js';
import { homes } from '../homes/tables.js';
import { fetchAbsentPrices, storeFetchResult } from '../prices/service.js';
import { createAreaReplanJobs } from './replanTriggers.js';

export const refreshPricesJob = defineJob({
  type: 'refreshPrices',
  concurrency: 5,
  async runJob(context, { area }: { area: PriceArea }) {
    const result = await fetchAbsentPrices(context, area);
    await runInTransaction(context, async (transaction) => {
      const hasChanged = await storeFetchResult(transaction, result);
      if (!hasChanged) return;
      await enqueueJobs(transaction, await createAreaReplanJobs(transaction, [area]));
    });
  },
});

export function requestPriceRefresh(context: Context, area: PriceArea): Promise<void> {
  return enqueueJob(context, refreshPricesJob, { area });
}

/** 13:15 is a multiple of the interval, so the first attempt is made on time. */
export const priceTimerJob: RecurringJob = {
  type: 'enqueuePriceRefreshes',
  intervalMs: 5 * MINUTE_MS,
  async runJob(context) {
    const rows = await context.db.selectDistinct({ area: homes.priceArea }).from(homes);
    for (const { area } of rows) await requestPriceRefresh(context, area);
  },
};
