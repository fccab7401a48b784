/** Converts the planner's result to the app's plan and the hub's schedule. */
import { floorTime, formatTimestamp, type Interval } from '../../calendar.js';
import { HOUR_MS } from '../../clock.js';
import { roundNumber } from '../../numbers.js';
import type { PriceBasis } from '../prices/schemas.js';
import { getPublicationTime, type PriceByHour } from '../prices/service.js';
import { getPlanCost, getSaving } from './planCosts.js';
import type { LoadPlan, PlannerInput } from './planner.js';
import type { EnergySchedule, PlannedLoad } from './schemas.js';
import type { StoredPlan } from './tables.js';

function roundCost(cost: number | null): number | null {
  return cost === null ? null : roundNumber(cost, 2);
}

function convertToHours(durationMs: number): number {
  return roundNumber(durationMs / HOUR_MS, 2);
}

function formatRunNowUntil({ runNowUntilMs }: LoadPlan): string | null {
  return runNowUntilMs === null ? null : formatTimestamp(runNowUntilMs);
}

function mergeAdjacentRuns(runs: Interval[]): Interval[] {
  const mergedRuns: Interval[] = [];
  for (const run of runs) {
    const previousRun = mergedRuns.at(-1);
    if (previousRun?.endMs === run.startMs) previousRun.endMs = run.endMs;
    else mergedRuns.push({ ...run });
  }
  return mergedRuns;
}

function serializeRuns(runs: Interval[]): PlannedLoad['runIntervals'] {
  return mergeAdjacentRuns(runs).map((run) => ({
    start: formatTimestamp(run.startMs),
    end: formatTimestamp(run.endMs),
  }));
}

function serializeLoadPlan(plan: LoadPlan, priceByHour: PriceByHour): PlannedLoad {
  const { load, runs, status, shortfallMs, displacedByRuleIds } = plan;
  const hourStarts = new Set(runs.map((run) => floorTime(run.startMs, HOUR_MS)));
  return {
    ruleId: load.ruleId,
    deviceId: load.deviceId,
    hourStarts: [...hourStarts].map(formatTimestamp),
    runIntervals: serializeRuns(runs),
    status,
    deadlineAt: formatTimestamp(load.deadlineMs),
    hoursRun: convertToHours(load.completedMs),
    shortfallHours: convertToHours(shortfallMs),
    missedHours: load.missedMs && convertToHours(load.missedMs),
    displacedByRuleIds,
    runNowUntil: formatRunNowUntil(plan),
    cost: roundCost(getPlanCost([plan], priceByHour)),
  };
}

export function createStoredPlan(
  input: PlannerInput & { basis: PriceBasis },
  plans: LoadPlan[],
): StoredPlan {
  const isProvisional = plans.some((plan) => plan.status === 'provisional');
  return {
    loads: plans.map((plan) => serializeLoadPlan(plan, input.priceByHour)),
    saving: roundCost(getSaving(input, plans)),
    updatesAt: isProvisional ? formatTimestamp(getPublicationTime(input.nowMs)) : null,
    basis: input.basis,
  };
}

export function createScheduleContent(
  { maxKw, priceByHour }: PlannerInput,
  plans: LoadPlan[],
): Omit<EnergySchedule, 'homeId' | 'version'> {
  return {
    maxKw,
    prices: [...priceByHour].map(([startMs, pricePerKwh]) => ({
      hourStart: formatTimestamp(startMs),
      pricePerKwh,
    })),
    loads: plans.map((plan) => ({
      deviceId: plan.load.deviceId,
      loadKw: plan.load.loadKw,
      runIntervals: serializeRuns([...plan.runs, ...plan.nextRuns]),
      runNowUntil: formatRunNowUntil(plan),
      validUntil: formatTimestamp(plan.load.nextDeadlineMs),
    })),
  };
}
