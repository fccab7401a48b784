import { getTotalDurationMs } from '../../calendar.js';
import { roundNumber, sumBy } from '../../numbers.js';
import { computeRunCost } from './planCosts.js';
import { planLoads, type Load, type LoadPlan, type PlannerInput } from './planner.js';

const MIN_SAVING_NOK = 0.1;
/** Bounds the number of orders times the work of planning one, which is the load count squared. */
const MAX_SEARCH_WORK = 3000;

interface OrderSuggestion {
  loads: Load[];
  saving: number;
}

function listPermutations<Item>(items: Item[]): Item[][] {
  if (items.length <= 1) return [items];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

/** Selects as many of the loads that use the most energy as the search bound allows. */
function selectMovableLoads(loads: Load[]): Load[] {
  const largestFirst = loads.toSorted(
    (first, second) => second.loadKw * second.neededMs - first.loadKw * first.neededMs,
  );
  const movableLoads = new Set<Load>();
  let orderCount = 1;
  for (const load of largestFirst) {
    orderCount *= movableLoads.size + 1;
    if (orderCount * loads.length ** 2 > MAX_SEARCH_WORK) break;
    movableLoads.add(load);
  }
  return loads.filter((load) => movableLoads.has(load));
}

/** The movable loads exchange indexes; the others keep theirs. */
export function listCandidateOrders(loads: Load[]): Load[][] {
  const movableLoads = selectMovableLoads(loads);
  return listPermutations(movableLoads)
    .slice(1)
    .map((permutation) => loads.map((load) => permutation[movableLoads.indexOf(load)] ?? load));
}

/** A load's next period counts when it competes with the current period of another load. */
function evaluatePlans({ loads, priceByHour }: PlannerInput, plans: LoadPlan[]) {
  const lastDeadlineMs = Math.max(...loads.map((load) => load.deadlineMs));
  const totals = plans.map(({ load, runs, nextRuns, shortfallMs }) => {
    const countedRuns = load.deadlineMs < lastDeadlineMs ? [...runs, ...nextRuns] : runs;
    const { cost, unpricedMs } = computeRunCost(countedRuns, load.loadKw, priceByHour);
    const runMs = getTotalDurationMs(countedRuns);
    return { load, cost, shortfallMs, runMs, pricedMs: runMs - unpricedMs };
  });
  return {
    cost: sumBy(totals, (total) => total.cost),
    totalByLoad: new Map(totals.map((total) => [total.load, total])),
  };
}

type Evaluation = ReturnType<typeof evaluatePlans>;

/** An order must not look cheaper because a load runs less, or runs in hours with no price. */
function preservesRunTime(current: Evaluation, candidate: Evaluation): boolean {
  return [...current.totalByLoad].every(([load, { shortfallMs, runMs, pricedMs }]) => {
    const total = candidate.totalByLoad.get(load);
    if (!total || total.shortfallMs > shortfallMs) return false;
    return total.runMs >= runMs && total.pricedMs >= pricedMs;
  });
}

/** Returns the cheapest priority order found, or null if it saves less than `MIN_SAVING_NOK`. */
export function suggestOrder(input: PlannerInput): OrderSuggestion | null {
  const plans = planLoads(input);
  if (plans.some((plan) => plan.status === 'pricesMissing')) return null;
  const current = evaluatePlans(input, plans);
  let best: OrderSuggestion = { loads: input.loads, saving: 0 };
  for (const loads of listCandidateOrders(input.loads)) {
    const candidate = evaluatePlans(input, planLoads({ ...input, loads }));
    const saving = roundNumber(current.cost - candidate.cost, 2);
    if (saving > best.saving && preservesRunTime(current, candidate)) best = { loads, saving };
  }
  return best.saving >= MIN_SAVING_NOK ? best : null;
}
