import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Home } from '../homes/schemas.js';
import { changeHome } from '../homes/service.js';
import { findHub } from '../hubs/service.js';
import { suggestOrder } from './orderSuggestion.js';
import { loadPlannerInput } from './plannerInput.js';
import { replanHome, RUN_REPORT_TIMEOUT_MS } from './replanning.js';
import type { EnergyPlan } from './schemas.js';
import { energyPlans, type StoredPlan } from './tables.js';

/** Replans first if a deadline has passed, since no timer does so while the hub is offline. */
async function getStoredPlan(context: Context, homeId: string): Promise<StoredPlan> {
  const [row] = await context.db
    .select({ plan: energyPlans.plan })
    .from(energyPlans)
    .where(eq(energyPlans.homeId, homeId));
  const cutoffMs = context.clock.now().getTime() - RUN_REPORT_TIMEOUT_MS;
  const isCurrent = row?.plan.loads.every((load) => Date.parse(load.deadlineAt) > cutoffMs);
  return row && isCurrent ? row.plan : changeHome(context, homeId, replanHome);
}

/** An offline hub has not reported its run time, so whether a deadline was missed is unknown. */
async function omitUnconfirmedMisses(
  context: Context,
  homeId: string,
  plan: StoredPlan,
): Promise<StoredPlan> {
  const hasMiss = plan.loads.some((load) => load.missedHours);
  if (!hasMiss || (await findHub(context, homeId))?.online) return plan;
  return { ...plan, loads: plan.loads.map((load) => ({ ...load, missedHours: undefined })) };
}

/** The order is searched on request, because replanning holds the lock that alarms also need. */
export async function getEnergyPlan(context: Context, home: Home): Promise<EnergyPlan> {
  const plan = await omitUnconfirmedMisses(context, home.id, await getStoredPlan(context, home.id));
  const hasConflict = plan.loads.some((load) => load.displacedByRuleIds.length > 0);
  const suggestion = hasConflict && suggestOrder(await loadPlannerInput(context, home));
  if (!suggestion) return { ...plan, suggestedOrder: null };
  const ruleIds = suggestion.loads.map((load) => load.ruleId);
  return { ...plan, suggestedOrder: { ruleIds, saving: suggestion.saving } };
}
