import { z } from 'zod';
import { LIMITS } from '../../contract/constants.js';
import { allowNull, createListSchema, IdSchema } from '../../contract/primitives.js';
import { defineRoute } from '../../http/defineRoute.js';
import {
  EnergyPlanSchema,
  EnergyRuleInputSchema,
  EnergyRuleSchema,
  LivePowerSchema,
  PowerLimitInputSchema,
  PowerLimitSchema,
} from './schemas.js';

export const energyRoutes = {
  listEnergyRules: defineRoute({
    method: 'get',
    path: '/homes/{id}/energy-rules',
    summary: 'List energy rules in priority order',
    access: 'member',
    response: createListSchema(EnergyRuleSchema),
  }),
  createEnergyRule: defineRoute({
    method: 'post',
    path: '/homes/{id}/energy-rules',
    summary: 'Add an energy rule for a load',
    access: 'admin',
    body: EnergyRuleInputSchema,
    response: EnergyRuleSchema,
    status: 201,
  }),
  updateEnergyRule: defineRoute({
    method: 'patch',
    path: '/homes/{id}/energy-rules/{ruleId}',
    summary: 'Update an energy rule',
    access: 'admin',
    body: EnergyRuleInputSchema.omit({ deviceId: true }).partial(),
    response: EnergyRuleSchema,
  }),
  deleteEnergyRule: defineRoute({
    method: 'delete',
    path: '/homes/{id}/energy-rules/{ruleId}',
    summary: 'Delete an energy rule',
    access: 'admin',
  }),
  reorderEnergyRules: defineRoute({
    method: 'put',
    path: '/homes/{id}/energy-rule-order',
    summary: 'Set the priority order; rules not listed follow in their current order',
    access: 'admin',
    body: z.object({ ruleIds: z.array(IdSchema).max(LIMITS.devicesPerHome) }),
    response: createListSchema(EnergyRuleSchema),
  }),
  startImmediateRun: defineRoute({
    method: 'post',
    path: '/homes/{id}/energy-rules/{ruleId}/run-now',
    summary: 'Run a load now for the hours that it still needs',
    access: 'member',
    response: EnergyPlanSchema,
  }),
  cancelImmediateRun: defineRoute({
    method: 'delete',
    path: '/homes/{id}/energy-rules/{ruleId}/run-now',
    summary: 'Return a load to the cheapest hours',
    access: 'member',
    response: EnergyPlanSchema,
  }),
  getEnergyPlan: defineRoute({
    method: 'get',
    path: '/homes/{id}/energy-plan',
    summary: 'Get the current plan',
    access: 'member',
    response: EnergyPlanSchema,
  }),
  getPowerLimit: defineRoute({
    method: 'get',
    path: '/homes/{id}/power-limit',
    summary: "Get the power limit and the month's peaks",
    access: 'member',
    response: PowerLimitSchema,
  }),
  setPowerLimit: defineRoute({
    method: 'put',
    path: '/homes/{id}/power-limit',
    summary: 'Set or remove the power limit',
    access: 'admin',
    body: PowerLimitInputSchema,
    response: PowerLimitSchema,
  }),
  getLivePower: defineRoute({
    method: 'get',
    path: '/homes/{id}/live-power',
    summary: "Get the hub's latest power report",
    access: 'member',
    response: z.object({ power: allowNull(LivePowerSchema) }),
  }),
};
