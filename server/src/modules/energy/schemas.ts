import { z } from 'zod';
import { LIMITS, RANGES } from '../../contract/constants.js';
import {
  acceptNumericText,
  createIntegerSchema,
  createNumberSchema,
  TimeOfDayInputSchema,
} from '../../contract/inputs.js';
import { IdSchema, InstantSchema } from '../../contract/primitives.js';
import { PriceBasisSchema } from '../prices/schemas.js';

export const EnergyRuleSchema = z
  .object({
    id: IdSchema,
    deviceId: IdSchema,
    hoursNeeded: z.int(),
    deadline: z.string().describe("`HH:mm` in the home's timezone."),
    enabled: z.boolean(),
    loadKw: z.number(),
    priority: z.int().describe('Priority 1 chooses its hours first and is paused last.'),
  })
  .meta({ id: 'EnergyRule' });
export type EnergyRule = z.infer<typeof EnergyRuleSchema>;

export const EnergyRuleInputSchema = z.object({
  deviceId: IdSchema,
  hoursNeeded: acceptNumericText(createIntegerSchema(RANGES.hoursNeeded)),
  deadline: TimeOfDayInputSchema,
  enabled: z.boolean(),
  loadKw: acceptNumericText(createNumberSchema(RANGES.loadKw)).optional(),
});
export type EnergyRuleInput = z.infer<typeof EnergyRuleInputSchema>;

const RunIntervalsSchema = z.array(z.object({ start: InstantSchema, end: InstantSchema }));

const PlannedLoadSchema = z
  .object({
    ruleId: IdSchema,
    deviceId: IdSchema,
    hourStarts: z.array(InstantSchema).describe('Every clock hour that a run touches.'),
    runIntervals: RunIntervalsSchema,
    status: z.enum(['planned', 'provisional', 'pricesMissing']),
    deadlineAt: InstantSchema,
    hoursRun: z.number().describe('Run time since the previous deadline.'),
    shortfallHours: z.number(),
    missedHours: z
      .number()
      .optional()
      .describe(
        'Run time that the load lacked at its previous deadline. Absent if none or unknown.',
      ),
    displacedByRuleIds: z
      .array(IdSchema)
      .describe(
        'Higher-priority rules that occupy cheaper hours in which this load would exceed `maxKw`.',
      ),
    runNowUntil: InstantSchema.nullable(),
    cost: z.number().nullable(),
  })
  .meta({ id: 'PlannedLoad' });
export type PlannedLoad = z.infer<typeof PlannedLoadSchema>;

export const EnergyPlanSchema = z
  .object({
    loads: z.array(PlannedLoadSchema).describe('Enabled rules in priority order.'),
    saving: z.number().nullable().describe('NOK saved against starting every load now.'),
    updatesAt: InstantSchema.nullable().describe(
      'When a provisional plan gets its remaining prices.',
    ),
    suggestedOrder: z.object({ ruleIds: z.array(IdSchema), saving: z.number() }).nullable(),
    basis: PriceBasisSchema,
  })
  .meta({ id: 'EnergyPlan' });
export type EnergyPlan = z.infer<typeof EnergyPlanSchema>;

export const LimitActionSchema = z
  .enum(['reduced', 'paused', 'restored'])
  .meta({ id: 'LimitAction' });

export const PowerLimitInputSchema = z.object({
  maxKw: z.union([acceptNumericText(createNumberSchema(RANGES.maxKw)), z.null()]),
});

export const PowerLimitSchema = z
  .object({
    maxKw: z.number().nullable(),
    monthPeaks: z
      .array(z.object({ hourStart: InstantSchema, kWh: z.number() }))
      .describe("The month's three highest daily peak hours."),
    meanPeakKwh: z.number().nullable(),
    recentActions: z
      .array(
        z.object({
          at: InstantSchema,
          deviceName: z.string(),
          action: LimitActionSchema,
          currentA: z.number().nullable(),
          projectedKwh: z.number(),
        }),
      )
      .describe('What the live limit did in the last 24 hours, newest first.'),
  })
  .meta({ id: 'PowerLimit' });
export type PowerLimit = z.infer<typeof PowerLimitSchema>;

export const LivePowerSchema = z
  .object({
    at: InstantSchema,
    currentKw: z.number().nullable().describe('Null with no meter or an unresponsive one.'),
    hourKwh: z.number().nullable().describe('Consumption so far in the clock hour of `at`.'),
    projectedHourKwh: z.number().nullable(),
    limitedLoads: z
      .array(
        z.object({
          deviceId: IdSchema,
          action: z.enum(['reduced', 'paused']),
          currentA: z.number().nullable(),
          since: InstantSchema,
        }),
      )
      .max(LIMITS.devicesPerHome),
  })
  .meta({ id: 'LivePower' });
export type LivePower = z.infer<typeof LivePowerSchema>;

export const EnergyScheduleSchema = z
  .object({
    homeId: IdSchema,
    version: z.int().describe('Increases within one home.'),
    maxKw: z.number().nullable(),
    prices: z
      .array(z.object({ hourStart: InstantSchema, pricePerKwh: z.number() }))
      .describe('Effective prices.'),
    loads: z
      .array(
        z.object({
          deviceId: IdSchema,
          loadKw: z.number(),
          runIntervals: RunIntervalsSchema,
          runNowUntil: InstantSchema.nullable().describe('A new value ends a manual hold.'),
          validUntil: InstantSchema.describe('After this the load returns to normal operation.'),
        }),
      )
      .describe('Enabled rules in priority order.'),
  })
  .meta({ id: 'EnergySchedule', description: 'The plan as the hub executes it.' });
export type EnergySchedule = z.infer<typeof EnergyScheduleSchema>;
