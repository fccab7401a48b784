/** Plans all loads of a home together. It reads no clock and no database. */
import {
  floorTime,
  getOverlapMs,
  getTotalDurationMs,
  listHourStarts,
  type Interval,
} from '../../calendar.js';
import { HOUR_MS } from '../../clock.js';
import { getPriceStatus, type KnownPrices } from '../prices/service.js';
import type { PlannedLoad } from './schemas.js';
import { Timeline, type Allocation, type Demand } from './timeline.js';

const PLAN_STATUS_BY_PRICE_STATUS = {
  available: 'planned',
  notPublished: 'provisional',
  missing: 'pricesMissing',
} as const;

export interface Load {
  ruleId: string;
  deviceId: string;
  loadKw: number;
  /** The run time that each period needs. */
  neededMs: number;
  /** The run time since the previous deadline. */
  completedMs: number;
  /** The run time that the previous period lacked. */
  missedMs?: number;
  deadlineMs: number;
  nextDeadlineMs: number;
  runNowUntilMs: number | null;
  /** Infinity for a load that may stay off indefinitely. */
  maxOffMs: number;
  /** The end of the last reported run that started before this period. */
  previousRunEndMs?: number;
  lastRunEndMs?: number;
}

export interface PlannerInput extends KnownPrices {
  nowMs: number;
  maxKw: number | null;
  /** In priority order. */
  loads: Load[];
}

export interface LoadPlan extends Allocation {
  load: Load;
  status: PlannedLoad['status'];
  /** Null also when the requested run does not fit under `maxKw`. */
  runNowUntilMs: number | null;
  /** The runs of the following period, with which the hub continues across the deadline. */
  nextRuns: Interval[];
}

interface PlannerState {
  input: PlannerInput;
  timeline: Timeline;
  strategy: Demand['strategy'];
}

interface Period extends Interval {
  completedMs: number;
  previousRunEndMs: number | undefined;
}

function planPeriod(
  { input, timeline, strategy }: PlannerState,
  load: Load,
  period: Period,
  runNow: Interval,
) {
  const hourStarts = listHourStarts({ ...period, startMs: floorTime(period.startMs, HOUR_MS) });
  const status = PLAN_STATUS_BY_PRICE_STATUS[getPriceStatus(input, hourStarts)];
  const coveredMs = period.completedMs + getOverlapMs(period, runNow);
  const allocateTime = (durationMs: number, endMs: number) =>
    timeline.allocateDemand({
      ruleId: load.ruleId,
      loadKw: load.loadKw,
      startMs: Math.max(period.startMs, runNow.endMs),
      endMs,
      durationMs,
      strategy: status === 'pricesMissing' ? 'earliest' : strategy,
    });

  // One hour runs before `maxOffMs` elapses, when the hub would start the load at any price.
  const offLimitMs = (period.previousRunEndMs ?? Infinity) + load.maxOffMs;
  const earlyRuns =
    offLimitMs < period.endMs ? allocateTime(HOUR_MS - coveredMs, offLimitMs).runs : [];
  const remainingMs = load.neededMs - coveredMs - getTotalDurationMs(earlyRuns);
  const allocation = allocateTime(remainingMs, period.endMs);
  const runs = [...earlyRuns, ...allocation.runs].sort(
    (first, second) => first.startMs - second.startMs,
  );
  return { ...allocation, runs, status };
}

function planLoad(state: PlannerState, load: Load, immediateRuns: Interval[]): LoadPlan {
  const { nowMs } = state.input;
  const { completedMs, previousRunEndMs, deadlineMs, nextDeadlineMs } = load;
  const runNowUntilMs = immediateRuns.at(-1)?.endMs ?? null;
  const runNow = { startMs: nowMs, endMs: runNowUntilMs ?? nowMs };
  const period = { startMs: nowMs, endMs: deadlineMs, completedMs, previousRunEndMs };
  const periodPlan = planPeriod(state, load, period, runNow);
  const runs = [...immediateRuns, ...periodPlan.runs];
  const nextPeriod = {
    startMs: deadlineMs,
    endMs: nextDeadlineMs,
    completedMs: 0,
    previousRunEndMs: runs.at(-1)?.endMs ?? load.lastRunEndMs,
  };
  const nextRuns = planPeriod(state, load, nextPeriod, runNow).runs;
  return { ...periodPlan, load, runNowUntilMs, runs, nextRuns };
}

/** Immediate runs are reserved first; then each load chooses in priority order. */
export function planLoads(
  input: PlannerInput,
  strategy: Demand['strategy'] = 'cheapest',
): LoadPlan[] {
  const { nowMs, maxKw, priceByHour, loads } = input;
  const endMs = Math.max(
    nowMs,
    ...loads.map((load) => Math.max(load.nextDeadlineMs, load.runNowUntilMs ?? 0)),
  );
  const timeline = new Timeline({ startMs: nowMs, endMs }, priceByHour, maxKw ?? Infinity);
  const reservations = loads.map((load) => ({
    load,
    runs: timeline.reserveInterval({ startMs: nowMs, endMs: load.runNowUntilMs ?? nowMs }, load),
  }));
  return reservations.map(({ load, runs }) => planLoad({ input, timeline, strategy }, load, runs));
}
