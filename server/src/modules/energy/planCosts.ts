import { floorTime, type Interval } from '../../calendar.js';
import { HOUR_MS } from '../../clock.js';
import { sumBy } from '../../numbers.js';
import type { PriceByHour } from '../prices/service.js';
import { planLoads, type LoadPlan, type PlannerInput } from './planner.js';

/** Returns the cost in NOK of the priced runs, and the duration of the others. */
export function computeRunCost(runs: Interval[], loadKw: number, priceByHour: PriceByHour) {
  let cost = 0;
  let unpricedMs = 0;
  for (const { startMs, endMs } of runs) {
    const price = priceByHour.get(floorTime(startMs, HOUR_MS));
    if (price === undefined) unpricedMs += endMs - startMs;
    else cost += (loadKw * price * (endMs - startMs)) / HOUR_MS;
  }
  return { cost, unpricedMs };
}

/** Returns the cost in NOK until each load's deadline; null if any run has no price. */
export function getPlanCost(plans: LoadPlan[], priceByHour: PriceByHour): number | null {
  const totals = plans.map(({ runs, load }) => computeRunCost(runs, load.loadKw, priceByHour));
  return totals.some((total) => total.unpricedMs > 0) ? null : sumBy(totals, (total) => total.cost);
}

/**
 * Returns NOK saved against starting every load now, under the same limit. It is null when the
 * two are not comparable, because a price is unknown or they deliver different run times.
 */
export function getSaving(input: PlannerInput, plans: LoadPlan[]): number | null {
  const baselinePlans = planLoads(input, 'earliest');
  const baselineCost = getPlanCost(baselinePlans, input.priceByHour);
  const cost = getPlanCost(plans, input.priceByHour);
  const hasSameRunTime = plans.every(
    (plan, index) => plan.shortfallMs === baselinePlans[index]?.shortfallMs,
  );
  if (plans.length === 0 || cost === null || baselineCost === null || !hasSameRunTime) return null;
  return baselineCost - cost;
}
