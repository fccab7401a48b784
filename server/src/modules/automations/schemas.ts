import { z } from 'zod';
import { LIMITS, RANGES } from '../../contract/constants.js';
import {
  acceptNumericText,
  createIntegerSchema,
  createNumberSchema,
  NameInputSchema,
  TimeOfDayInputSchema,
} from '../../contract/inputs.js';
import {
  allowNull,
  IdempotencyKeySchema,
  IdSchema,
  InstantSchema,
} from '../../contract/primitives.js';
import { DeviceActionSchema } from '../commands/schemas.js';

function createTriggerSchema<Threshold extends z.ZodType>(pricePerKwh: Threshold, ppm: Threshold) {
  return z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('time'),
      params: z.object({
        time: TimeOfDayInputSchema,
        weekdays: z
          .array(createIntegerSchema(RANGES.isoWeekday))
          .min(1)
          .max(7)
          .describe('1 is Monday.'),
      }),
    }),
    z.object({
      kind: z.literal('sunset'),
      params: z.object({ offsetMinutes: createIntegerSchema(RANGES.sunsetOffsetMinutes) }),
    }),
    z.object({ kind: z.literal('motion'), params: z.object({ roomId: IdSchema }) }),
    z.object({
      kind: z.literal('doorUnlocked'),
      params: z.object({ deviceId: IdSchema.optional().describe('Any lock when absent.') }),
    }),
    z.object({ kind: z.literal('priceBelow'), params: z.object({ pricePerKwh }) }),
    z.object({
      kind: z.literal('co2Above'),
      params: z.object({ ppm, roomId: IdSchema.optional().describe('Any room when absent.') }),
    }),
    z.object({ kind: z.literal('goodNight'), params: z.object({}) }),
  ]);
}

const TriggerSchema = createTriggerSchema(z.number(), z.number()).meta({ id: 'Trigger' });
export type Trigger = z.infer<typeof TriggerSchema>;

const TriggerInputSchema = createTriggerSchema(
  acceptNumericText(createNumberSchema(RANGES.priceThreshold)),
  acceptNumericText(createIntegerSchema(RANGES.co2Threshold)),
).meta({ id: 'TriggerInput' });

export const AutomationOutcomeSchema = z
  .enum(['done', 'partial', 'failed'])
  .meta({ id: 'AutomationOutcome' });

export const HubAutomationSchema = z
  .object({ id: IdSchema, trigger: TriggerSchema, actions: z.array(DeviceActionSchema) })
  .meta({ id: 'HubAutomation' });

export const AutomationSchema = z
  .object({
    ...HubAutomationSchema.shape,
    homeId: IdSchema,
    name: z.string(),
    enabled: z.boolean(),
    disabledReason: z.enum(['actionsRemoved', 'triggerRemoved']).nullable(),
    lastRun: InstantSchema.nullable(),
    lastOutcome: allowNull(AutomationOutcomeSchema),
  })
  .meta({ id: 'Automation' });
export type Automation = z.infer<typeof AutomationSchema>;

export const ActionListSchema = z.array(DeviceActionSchema).min(1).max(LIMITS.actionsPerAutomation);

export const AutomationFieldsSchema = z.object({
  name: NameInputSchema,
  enabled: z.boolean(),
  trigger: TriggerInputSchema,
  actions: ActionListSchema,
});
export type AutomationFields = z.infer<typeof AutomationFieldsSchema>;

export const AutomationInputSchema = AutomationFieldsSchema.extend({
  idempotencyKey: IdempotencyKeySchema,
}).meta({ id: 'AutomationInput' });
