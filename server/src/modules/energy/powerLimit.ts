import { and, desc, eq, gte } from 'drizzle-orm';
import { DAY_MS, getTimeFromNow } from '../../clock.js';
import type { Context } from '../../context.js';
import { ProblemError } from '../../http/problemError.js';
import { getMean } from '../../numbers.js';
import { historyEvents } from '../history/tables.js';
import type { Home } from '../homes/schemas.js';
import { changeHome } from '../homes/service.js';
import { listMonthPeaks } from '../metering/service.js';
import { getMaxKw, listRules, type RuleRow } from './queries.js';
import { replanHome } from './replanning.js';
import type { PowerLimit } from './schemas.js';
import { powerLimits } from './tables.js';

const MAX_RECENT_EVENT_COUNT = 1000;

export function assertLoadsWithinLimit(rules: RuleRow[], maxKw: number | null): void {
  if (maxKw === null) return;
  const oversizedRules = rules.filter((rule) => rule.loadKw > maxKw);
  if (oversizedRules.length === 0) return;
  const loadsKw = oversizedRules.map((rule) => rule.loadKw).join(', ');
  throw new ProblemError(
    'loadExceedsPowerLimit',
    `loadKw must be at most maxKw ${maxKw}, received ${loadsKw}`,
    { limit: maxKw, names: oversizedRules.map((rule) => rule.deviceName) },
  );
}

export function setMaxKw(context: Context, homeId: string, maxKw: number | null): Promise<void> {
  return changeHome(context, homeId, async (transaction, home) => {
    const enabledRules = (await listRules(transaction, homeId)).filter((rule) => rule.enabled);
    assertLoadsWithinLimit(enabledRules, maxKw);
    await transaction.db
      .insert(powerLimits)
      .values({ homeId, maxKw })
      .onDuplicateKeyUpdate({ set: { maxKw } });
    await replanHome(transaction, home);
  });
}

async function listRecentActions(
  { db, clock }: Context,
  homeId: string,
): Promise<PowerLimit['recentActions']> {
  const events = await db
    .select()
    .from(historyEvents)
    .where(
      and(
        eq(historyEvents.homeId, homeId),
        eq(historyEvents.category, 'energy'),
        gte(historyEvents.at, getTimeFromNow(clock, -DAY_MS)),
      ),
    )
    .orderBy(desc(historyEvents.at), desc(historyEvents.id))
    .limit(MAX_RECENT_EVENT_COUNT);
  return events.flatMap(({ at, deviceName, details }) => {
    if (details.code !== 'loadLimited' || deviceName === null) return [];
    const { action, currentA, projectedKwh } = details;
    return { at: at.toISOString(), deviceName, action, currentA, projectedKwh };
  });
}

export async function getPowerLimit(context: Context, home: Home): Promise<PowerLimit> {
  const [maxKw, monthPeaks, recentActions] = await Promise.all([
    getMaxKw(context, home.id),
    listMonthPeaks(context, home),
    listRecentActions(context, home.id),
  ]);
  const meanPeakKwh = getMean(monthPeaks.map((peak) => peak.kWh));
  return { maxKw, monthPeaks, meanPeakKwh, recentActions };
}
