import { eq } from 'drizzle-orm';
import { floorTime, getDayInterval, getLocalDay, getOverlapMs } from '../../calendar.js';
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

async function createLoads(
  { db }: Context,
  home: Home,
  rules: RuleRow[],
  nowMs: number,
): Promise<Load[]> {
  if (rules.length === 0) return [];
  const runs = await db.select().from(loadRuns).where(eq(loadRuns.homeId, home.id));
  return rules.map(({ id, deviceId, loadKw, hoursNeeded, deadline, runNowUntil }) => {
    const { previousDeadlineMs, ...deadlines } = resolveDeadlines(deadline, nowMs, home.timezone);
    const period = { startMs: previousDeadlineMs, endMs: deadlines.deadlineMs };
    const completedMs = sumBy(
      runs.filter((run) => run.deviceId === deviceId),
      (run) =>
        getOverlapMs(period, { startMs: run.startedAt.getTime(), endMs: run.endedAt.getTime() }),
    );
    return {
      ...deadlines,
      ruleId: id,
      deviceId,
      loadKw,
      neededMs: hoursNeeded * HOUR_MS,
      completedMs: Math.round(completedMs / MINUTE_MS) * MINUTE_MS,
      runNowUntilMs: runNowUntil?.getTime() ?? null,
    };
  });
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
  const loads = await createLoads(context, home, enabledRules, nowMs);
  return { ...prices, nowMs, maxKw, loads };
}
