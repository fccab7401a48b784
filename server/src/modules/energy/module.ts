import { DAY_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { bindRoutes } from '../../http/bindRoutes.js';
import { defineRetentionJob } from '../../jobs/retention.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import type { RemovalTarget, ServerModule } from '../../serverModule.js';
import type { Home } from '../homes/schemas.js';
import { changeHome } from '../homes/service.js';
import { sendToHomeHub } from '../hubs/service.js';
import { getEnergyPlan } from './currentPlan.js';
import { cancelImmediateRun, startImmediateRun } from './immediateRuns.js';
import { discardLivePower, findLivePower, storeLivePower } from './livePower.js';
import { getPowerLimit, setMaxKw } from './powerLimit.js';
import { priceTimerJob, refreshPricesJob, requestPriceRefresh } from './priceRefresh.js';
import { findSchedule, listRules, type RuleRow } from './queries.js';
import { deliverScheduleJob, replanHome } from './replanning.js';
import { recordLoadRun, replanHomeJob, replanTimerJob } from './replanTriggers.js';
import { energyRoutes } from './routes.js';
import { createRule, deleteRule, reorderRules, updateRule } from './rules.js';
import type { EnergyRule } from './schemas.js';
import { loadRuns } from './tables.js';

function serializeRule(rule: RuleRow): EnergyRule {
  const { id, deviceId, hoursNeeded, deadline, enabled, loadKw, priority } = rule;
  return { id, deviceId, hoursNeeded, deadline, enabled, loadKw, priority };
}

async function replanAndRefreshPrices(transaction: Context, home: Home): Promise<void> {
  await replanHome(transaction, home);
  await requestPriceRefresh(transaction, home.priceArea);
}

/** Removing a room keeps its devices, so it affects no rule. */
async function listAffectedRules(context: Context, target: RemovalTarget): Promise<RuleRow[]> {
  const rules = await listRules(context, target.homeId);
  return rules.filter((rule) => rule.deviceId === target.id);
}

export const energyModule: ServerModule = {
  routes: bindRoutes(energyRoutes, {
    listEnergyRules: async (context, { home }) => ({
      items: (await listRules(context, home.id)).map(serializeRule),
    }),
    createEnergyRule: async (context, { home, body }) =>
      serializeRule(await createRule(context, home.id, body)),
    updateEnergyRule: async (context, { home, params, body }) =>
      serializeRule(await updateRule(context, home.id, params.ruleId, body)),
    deleteEnergyRule: (context, { home, params }) => deleteRule(context, home.id, params.ruleId),
    reorderEnergyRules: async (context, { home, body }) => ({
      items: (await reorderRules(context, home.id, body.ruleIds)).map(serializeRule),
    }),
    async startImmediateRun(context, { home, params }) {
      await startImmediateRun(context, home.id, params.ruleId);
      return getEnergyPlan(context, home);
    },
    async cancelImmediateRun(context, { home, params }) {
      await cancelImmediateRun(context, home.id, params.ruleId);
      return getEnergyPlan(context, home);
    },
    getEnergyPlan: (context, { home }) => getEnergyPlan(context, home),
    getPowerLimit: (context, { home }) => getPowerLimit(context, home),
    async setPowerLimit(context, { home, body }) {
      await setMaxKw(context, home.id, body.maxKw);
      return getPowerLimit(context, home);
    },
    getLivePower: async (context, { home }) => ({ power: await findLivePower(context, home.id) }),
  }),
  jobs: [deliverScheduleJob, refreshPricesJob, replanHomeJob],
  recurringJobs: [priceTimerJob, replanTimerJob, defineRetentionJob(loadRuns.endedAt, 3 * DAY_MS)],
  hubEvents: {
    loadRan: recordLoadRun,
    loadLimited(transaction, home) {
      emitHomeChanged(transaction, home.id, ['energy']);
      return Promise.resolve();
    },
  },
  onLivePower: storeLivePower,
  onHubDetached: discardLivePower,
  onHomeDeletion: discardLivePower,
  async onHubConnected(context, home) {
    const schedule = await findSchedule(context, home.id);
    if (schedule) await sendToHomeHub(context, home.id, 'applyEnergySchedule', schedule);
    else await changeHome(context, home.id, replanAndRefreshPrices);
  },
  async onHomeUpdated(transaction, home, previousHome) {
    if (home.priceArea !== previousHome.priceArea) await replanAndRefreshPrices(transaction, home);
    else if (home.timezone !== previousHome.timezone) await replanHome(transaction, home);
  },
  async getRemovalImpact(context, target) {
    const rules = await listAffectedRules(context, target);
    return { energyRules: rules.map(({ id, deviceName }) => ({ id, deviceName })) };
  },
  async onRemoval(transaction, target) {
    const rules = await listAffectedRules(transaction, target);
    for (const rule of rules) await deleteRule(transaction, target.homeId, rule.id);
  },
};
