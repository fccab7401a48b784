import { and, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import { getTimeFromNow } from '../../clock.js';
import type { Context, DatabaseContext } from '../../context.js';
import type { PriceArea } from '../../contract/primitives.js';
import { runInTransaction } from '../../db/transaction.js';
import { defineJob, type RecurringJob } from '../../jobs/defineJob.js';
import { createJob, enqueueJobs, type NewJob } from '../../jobs/queue.js';
import type { HubEventOf } from '../../serverModule.js';
import type { Home } from '../homes/schemas.js';
import { lockHome } from '../homes/service.js';
import { homes } from '../homes/tables.js';
import { hubs } from '../hubs/tables.js';
import { replanHome } from './replanning.js';
import { energyPlans, loadRuns } from './tables.js';

/** Each load is reported separately. A plan made between two reports would restart a finished load. */
const RUN_REPORT_DEBOUNCE_MS = 2000;
const POLL_INTERVAL_MS = 5000;
const POLL_BATCH_SIZE = 1000;

export const replanHomeJob = defineJob({
  type: 'replanHome',
  concurrency: 2,
  isTransactional: true,
  async runJob(transaction, { homeId }: { homeId: string }) {
    const home = await lockHome(transaction, homeId);
    if (home) await replanHome(transaction, home);
  },
});

export async function createAreaReplanJobs(
  { db }: DatabaseContext,
  areas: PriceArea[],
): Promise<NewJob[]> {
  const rows = await db
    .select({ homeId: homes.id })
    .from(homes)
    .where(inArray(homes.priceArea, areas));
  return rows.map((row) => createJob(replanHomeJob, row));
}

/** An offline hub follows its last schedule, so the absence of its reports is not lost run time. */
async function enqueueDueReplans(context: Context): Promise<void> {
  const rows = await context.db
    .select({ homeId: energyPlans.homeId })
    .from(energyPlans)
    .innerJoin(hubs, eq(hubs.homeId, energyPlans.homeId))
    .where(and(lte(energyPlans.replanAt, context.clock.now()), isNotNull(hubs.instanceId)))
    .limit(POLL_BATCH_SIZE);
  if (rows.length === 0) return;
  const homeIds = rows.map((row) => row.homeId);
  const jobs = rows.map((row) => createJob(replanHomeJob, row));
  await runInTransaction(context, async (transaction) => {
    await enqueueJobs(transaction, jobs);
    await transaction.db
      .update(energyPlans)
      .set({ replanAt: null })
      .where(inArray(energyPlans.homeId, homeIds));
  });
}

export const replanTimerJob: RecurringJob = {
  type: 'enqueueDueReplans',
  intervalMs: POLL_INTERVAL_MS,
  runJob: enqueueDueReplans,
};

export async function recordLoadRun(
  { db, clock }: Context,
  home: Home,
  { deviceId, start, end }: HubEventOf<'loadRan'>,
): Promise<void> {
  const endedAt = new Date(end);
  await db
    .insert(loadRuns)
    .values({ homeId: home.id, deviceId, startedAt: new Date(start), endedAt })
    .onDuplicateKeyUpdate({ set: { endedAt } });
  await db
    .update(energyPlans)
    .set({ replanAt: getTimeFromNow(clock, RUN_REPORT_DEBOUNCE_MS) })
    .where(eq(energyPlans.homeId, home.id));
}
