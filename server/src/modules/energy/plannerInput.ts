import { eq } from 'drizzle-orm';
import {
  floorTime,
  getDayInterval,
  getLocalDay,
  getOverlapMs,
  type Interval,
} from '../../calendar.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { sumBy } from '../../numbers.js';
import type { Home } from '../homes/schemas.js';
import type { PriceBasis } from '../prices/schemas.js';
import { loadKnownPrices } from '../prices/service.js';
import { resolveDeadlines } from './deadlines.js';
import type { Load, PlannerInput } from './planner.js';
import { getMaxKw, listRules, type RuleRow } from './queries.js';
import { loadRuns } from './tables.js';
import { RUN_TIME_TOLERANCE_MS } from './timeline.js';

const MAX_WATER_HEATER_OFF_MS = DAY_MS;

async function listReportedRuns({ db }: Context, homeId: string) {
  const rows = await db
    .select()
    .from(loadRuns)
    .where(eq(loadRuns.homeId, homeId))
    .orderBy(loadRuns.startedAt);
  return rows.map(({ deviceId, startedAt, endedAt }) => ({
    deviceId,
    startMs: startedAt.getTime(),
    endMs: endedAt.getTime(),
  }));
}

function roundToMinute(timeMs: number): number {
  return Math.round(timeMs / MINUTE_MS) * MINUTE_MS;
}

function getRunEnd(run: Interval | undefined): number | undefined {
  return run && roundToMinute(run.endMs);
}

function sumRunTime(runs: Interval[], period: Interval): number {
  return roundToMinute(sumBy(runs, (run) => getOverlapMs(run, period)));
}

function findMissedTime(rule: RuleRow, runs: Interval[], deadlineMs: number, timezone: string) {
  if (rule.savedAt.getTime() >= deadlineMs) return undefined;
  const startMs = resolveDeadlines(rule.deadline, deadlineMs - 1, timezone).previousDeadlineMs;
  const missedMs = rule.hoursNeeded * HOUR_MS - sumRunTime(runs, { startMs, endMs: deadlineMs });
  return missedMs > RUN_TIME_TOLERANCE_MS ? missedMs : undefined;
}

function createLoad(rule: RuleRow, runs: Interval[], nowMs: number, timezone: string): Load {
  const { previousDeadlineMs, ...deadlines } = resolveDeadlines(rule.deadline, nowMs, timezone);
  const period = { startMs: previousDeadlineMs, endMs: deadlines.deadlineMs };
  return {
    ...deadlines,
    ruleId: rule.id,
    deviceId: rule.deviceId,
    loadKw: rule.loadKw,
    neededMs: rule.hoursNeeded * HOUR_MS,
    completedMs: sumRunTime(runs, period),
    missedMs: findMissedTime(rule, runs, previousDeadlineMs, timezone),
    runNowUntilMs: rule.runNowUntil?.getTime() ?? null,
    maxOffMs: rule.deviceType === 'waterHeater' ? MAX_WATER_HEATER_OFF_MS : Infinity,
    previousRunEndMs: getRunEnd(runs.findLast((run) => run.startMs < period.startMs)),
    lastRunEndMs: getRunEnd(runs.at(-1)),
  };
}

export async function loadPlannerInput(
  context: Context,
  home: Home,
): Promise<PlannerInput & { basis: PriceBasis }> {
  // Plans use whole minutes, so that transit delays do not move a run by seconds.
  const nowMs = floorTime(context.clock.now().getTime(), MINUTE_MS);
  const today = getDayInterval(getLocalDay(nowMs, home.timezone), home.timezone);
  // The next period of a rule ends on the day after tomorrow at the latest.
  const priceInterval = { startMs: today.startMs, endMs: today.endMs + 2 * DAY_MS };
  const prices = await loadKnownPrices(context, home, priceInterval);
  const maxKw = await getMaxKw(context, home.id);
  const enabledRules = (await listRules(context, home.id)).filter((rule) => rule.enabled);
  const reportedRuns = enabledRules.length > 0 ? await listReportedRuns(context, home.id) : [];
  const loads = enabledRules.map((rule) => {
    const runs = reportedRuns.filter((run) => run.deviceId === rule.deviceId);
    return createLoad(rule, runs, nowMs, home.timezone);
  });
  return { ...prices, nowMs, maxKw, loads };
}
