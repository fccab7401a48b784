import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { DEFAULT_LOAD_KW, LOAD_DEVICE_TYPES } from '../../contract/constants.js';
import { createId } from '../../db/ids.js';
import {
  createFieldError,
  createValidationError,
  ProblemError,
  requireFound,
} from '../../http/problemError.js';
import { findDeviceLabel } from '../devices/service.js';
import type { Home } from '../homes/schemas.js';
import { changeHome } from '../homes/service.js';
import { assertLoadsWithinLimit } from './powerLimit.js';
import { requestPriceRefresh } from './priceRefresh.js';
import { getMaxKw, getRule, listRules, type RuleRow } from './queries.js';
import { replanHome } from './replanning.js';
import type { EnergyRuleInput } from './schemas.js';
import { energyRules } from './tables.js';

async function getLoadDevice(context: Context, homeId: string, deviceId: string) {
  const label = await findDeviceLabel(context, homeId, deviceId);
  const deviceType = LOAD_DEVICE_TYPES.find((type) => type === label?.deviceType);
  if (label && deviceType) return { deviceName: label.deviceName, deviceType };
  const code = label ? 'commandUnsupported' : 'unknownDevice';
  const types = LOAD_DEVICE_TYPES.join(', ');
  const violation = `must be a device of this home with type ${types}, received ${deviceId}`;
  throw createValidationError([createFieldError('deviceId', code, violation)]);
}

/** Numbers the rules from 1 in the given order. */
async function storePriorities({ db }: Context, rules: RuleRow[]): Promise<void> {
  for (const [index, { id, priority }] of rules.entries()) {
    if (priority === index + 1) continue;
    await db
      .update(energyRules)
      .set({ priority: index + 1 })
      .where(eq(energyRules.id, id));
  }
}

async function replanAfterSave(transaction: Context, home: Home): Promise<void> {
  const { loads } = await replanHome(transaction, home);
  if (loads.some((load) => load.status === 'pricesMissing')) {
    await requestPriceRefresh(transaction, home.priceArea);
  }
}

export function createRule(
  context: Context,
  homeId: string,
  input: EnergyRuleInput,
): Promise<RuleRow> {
  return changeHome(context, homeId, async (transaction, home) => {
    const device = await getLoadDevice(transaction, homeId, input.deviceId);
    const rules = await listRules(transaction, homeId);
    if (rules.some((rule) => rule.deviceId === input.deviceId)) {
      throw new ProblemError('energyRuleExists', `device ${input.deviceId} already has a rule`);
    }
    // A car that has the lowest priority keeps it.
    const index =
      device.deviceType === 'evCharger'
        ? rules.length
        : rules.findLastIndex((rule) => rule.deviceType !== 'evCharger') + 1;
    const rule: RuleRow = {
      ...input,
      ...device,
      id: createId(),
      homeId,
      loadKw: input.loadKw ?? DEFAULT_LOAD_KW[device.deviceType],
      priority: index + 1,
      runNowUntil: null,
      savedAt: transaction.clock.now(),
    };
    assertLoadsWithinLimit([rule], await getMaxKw(transaction, homeId));
    await transaction.db.insert(energyRules).values(rule);
    await storePriorities(transaction, rules.toSpliced(index, 0, rule));
    await replanAfterSave(transaction, home);
    return rule;
  });
}

export function updateRule(
  context: Context,
  homeId: string,
  ruleId: string,
  changes: Partial<Omit<EnergyRuleInput, 'deviceId'>>,
): Promise<RuleRow> {
  return changeHome(context, homeId, async (transaction, home) => {
    const previousRule = await getRule(transaction, homeId, ruleId);
    const rule = { ...previousRule, ...changes, savedAt: transaction.clock.now() };
    if (!rule.enabled) rule.runNowUntil = null;
    if (rule.enabled || rule.loadKw !== previousRule.loadKw) {
      assertLoadsWithinLimit([rule], await getMaxKw(transaction, homeId));
    }
    await transaction.db.update(energyRules).set(rule).where(eq(energyRules.id, ruleId));
    await replanAfterSave(transaction, home);
    return rule;
  });
}

export function deleteRule(context: Context, homeId: string, ruleId: string): Promise<void> {
  return changeHome(context, homeId, async (transaction, home) => {
    const { id } = await getRule(transaction, homeId, ruleId);
    await transaction.db.delete(energyRules).where(eq(energyRules.id, id));
    await storePriorities(transaction, await listRules(transaction, homeId));
    await replanHome(transaction, home);
  });
}

export function reorderRules(
  context: Context,
  homeId: string,
  ruleIds: string[],
): Promise<RuleRow[]> {
  return changeHome(context, homeId, async (transaction, home) => {
    const rules = await listRules(transaction, homeId);
    const ruleById = new Map(rules.map((rule) => [rule.id, rule]));
    const listedRules = ruleIds.map((id) => requireFound(ruleById.get(id), 'energy rule', id));
    await storePriorities(transaction, [...new Set([...listedRules, ...rules])]);
    await replanHome(transaction, home);
    return listRules(transaction, homeId);
  });
}
