import { isDeepStrictEqual } from 'node:util';
import { floorTime, QUARTER_HOUR_MS } from '../../calendar.js';
import { HOUR_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { defineJob } from '../../jobs/defineJob.js';
import { enqueueJob } from '../../jobs/queue.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import type { Home } from '../homes/schemas.js';
import { sendToHomeHub } from '../hubs/service.js';
import { planLoads, type LoadPlan } from './planner.js';
import { loadPlannerInput } from './plannerInput.js';
import { createStoredPlan, createScheduleContent } from './planOutput.js';
import { findSchedule } from './queries.js';
import { energyPlans, type StoredPlan } from './tables.js';

/** How long after a quarter hour the hub's run time report can take to arrive. */
export const RUN_REPORT_TIMEOUT_MS = 30_000;

export const deliverScheduleJob = defineJob({
  type: 'deliverEnergySchedule',
  concurrency: 16,
  async runJob(context, { homeId }: { homeId: string }) {
    const schedule = await findSchedule(context, homeId);
    if (schedule) await sendToHomeHub(context, homeId, 'applyEnergySchedule', schedule);
  },
});

/**
 * A plan is renewed at each deadline, each hour, and when a run time report is overdue: an
 * unplugged or paused load sends none.
 */
function getReplanTime(nowMs: number, plans: LoadPlan[]): Date | null {
  if (plans.length === 0) return null;
  const reportTimes = plans
    .flatMap((plan) => plan.runs.slice(0, 1))
    .map((run) => floorTime(run.startMs, QUARTER_HOUR_MS) + QUARTER_HOUR_MS);
  const nextHourMs = floorTime(nowMs, HOUR_MS) + HOUR_MS;
  const deadlines = plans.map((plan) => plan.load.deadlineMs);
  return new Date(Math.min(nextHourMs, ...reportTimes, ...deadlines) + RUN_REPORT_TIMEOUT_MS);
}

/** Stores a new plan, and sends the hub its schedule if that changed. The home must be locked. */
export async function replanHome(transaction: Context, home: Home): Promise<StoredPlan> {
  const homeId = home.id;
  const input = await loadPlannerInput(transaction, home);
  const loadPlans = planLoads(input);
  const previousSchedule = await findSchedule(transaction, homeId);
  const version = previousSchedule?.version ?? 0;
  const schedule = { homeId, version, ...createScheduleContent(input, loadPlans) };
  if (!isDeepStrictEqual(schedule, previousSchedule)) {
    schedule.version += 1;
    await enqueueJob(transaction, deliverScheduleJob, { homeId });
  }
  const plan = createStoredPlan(input, loadPlans);
  const fields = { plan, schedule, replanAt: getReplanTime(input.nowMs, loadPlans) };
  await transaction.db
    .insert(energyPlans)
    .values({ homeId, ...fields })
    .onDuplicateKeyUpdate({ set: fields });
  emitHomeChanged(transaction, homeId, ['energy']);
  return plan;
}
