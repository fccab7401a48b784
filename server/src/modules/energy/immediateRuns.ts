import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { ProblemError } from '../../http/problemError.js';
import { roundNumber, sumBy } from '../../numbers.js';
import type { Home } from '../homes/schemas.js';
import { changeHome } from '../homes/service.js';
import type { PlannerInput } from './planner.js';
import { loadPlannerInput } from './plannerInput.js';
import { getRule, listRules, type RuleRow } from './queries.js';
import { replanHome } from './replanning.js';
import { energyRules } from './tables.js';
import { RUN_TIME_TOLERANCE_MS } from './timeline.js';

/** An immediate run displaces planned runs, but not other immediate runs. */
function assertCapacityAvailable(
  rule: RuleRow,
  rules: RuleRow[],
  { nowMs, maxKw }: PlannerInput,
): void {
  const runningRules = rules.filter(
    ({ id, runNowUntil }) => id !== rule.id && runNowUntil && runNowUntil.getTime() > nowMs,
  );
  const totalKw = roundNumber(sumBy([rule, ...runningRules], ({ loadKw }) => loadKw));
  if (maxKw === null || totalKw <= maxKw) return;
  throw new ProblemError(
    'loadExceedsPowerLimit',
    `The total loadKw of immediate runs must be at most maxKw ${maxKw}, received ${totalKw}`,
    { limit: maxKw, names: [rule, ...runningRules].map(({ deviceName }) => deviceName) },
  );
}

async function storeRunNowUntil(
  transaction: Context,
  home: Home,
  rule: RuleRow,
  runNowUntil: Date | null,
) {
  await transaction.db.update(energyRules).set({ runNowUntil }).where(eq(energyRules.id, rule.id));
  await replanHome(transaction, home);
}

/** Runs a load for the time that it still needs; a load that needs none runs its hours again. */
export function startImmediateRun(context: Context, homeId: string, ruleId: string): Promise<void> {
  return changeHome(context, homeId, async (transaction, home) => {
    const rule = await getRule(transaction, homeId, ruleId);
    const input = await loadPlannerInput(transaction, home);
    const load = input.loads.find((candidate) => candidate.ruleId === ruleId);
    if (!load) throw new ProblemError('energyRuleDisabled', `energy rule ${ruleId} is disabled`);
    assertCapacityAvailable(rule, await listRules(transaction, homeId), input);
    // A repeated request must not extend the run by the time that the hub has yet to report.
    if ((load.runNowUntilMs ?? 0) > input.nowMs) return;
    const remainingMs = load.neededMs - load.completedMs;
    const durationMs = remainingMs > RUN_TIME_TOLERANCE_MS ? remainingMs : load.neededMs;
    await storeRunNowUntil(transaction, home, rule, new Date(input.nowMs + durationMs));
  });
}

export function cancelImmediateRun(
  context: Context,
  homeId: string,
  ruleId: string,
): Promise<void> {
  return changeHome(context, homeId, async (transaction, home) =>
    storeRunNowUntil(transaction, home, await getRule(transaction, homeId, ruleId), null),
  );
}
