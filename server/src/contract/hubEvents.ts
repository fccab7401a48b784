/** The durable events of the hub's outbox. */
import { z } from 'zod';
import {
  AlarmTypeSchema,
  OfflineCauseSchema,
  ShutoffStatusSchema,
} from '../modules/alarms/schemas.js';
import { AutomationOutcomeSchema } from '../modules/automations/schemas.js';
import { CommandRecordSchema } from '../modules/commands/schemas.js';
import { DeviceTestOutcomeSchema } from '../modules/devices/schemas.js';
import { LimitActionSchema } from '../modules/energy/schemas.js';
import { MeterReadingSchema } from '../modules/metering/schemas.js';
import { IdSchema, InstantSchema } from './primitives.js';

function defineHubEvent<const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({ id: IdSchema, occurredAt: InstantSchema, type: z.literal(type), ...shape });
}

const deviceId = IdSchema;
const userId = IdSchema.nullable();
const alarmKey = { alarmType: AlarmTypeSchema, deviceId: IdSchema.nullable() };

export const HubEventSchema = z
  .discriminatedUnion('type', [
    defineHubEvent('alarmTriggered', {
      ...alarmKey,
      offlineCause: OfflineCauseSchema.optional(),
      shutoffStatus: ShutoffStatusSchema.optional(),
      clearedForMs: z
        .number()
        .optional()
        .describe('Set at send time when the cause has cleared since.'),
    }).describe('The event id is the trigger id.'),
    defineHubEvent('alarmCleared', alarmKey),
    defineHubEvent('alarmSilenced', { triggerId: IdSchema }),
    defineHubEvent('silenceExpired', { triggerId: IdSchema }),
    defineHubEvent('shutoffChanged', { status: ShutoffStatusSchema }).describe(
      'Applies to every open leak alarm.',
    ),
    defineHubEvent('commandFinished', {
      commandId: IdSchema,
      deviceId,
      userId,
      automationId: IdSchema.nullable(),
      ...CommandRecordSchema.shape,
    }),
    defineHubEvent('doorOperated', { deviceId, isLocked: z.boolean() }).describe(
      'At the door, with no command.',
    ),
    defineHubEvent('valveOperated', { deviceId, position: z.enum(['open', 'closed']) }).describe(
      'At the valve, with no command.',
    ),
    defineHubEvent('lockJammed', { deviceId }),
    defineHubEvent('relockFailed', { deviceId }),
    defineHubEvent('detectorTested', { deviceId }),
    defineHubEvent('deviceProblemChanged', {
      deviceId,
      problem: z.enum(['tamper', 'fault']),
      isPresent: z.boolean(),
    }),
    defineHubEvent('valveTestFinished', {
      deviceId,
      outcome: DeviceTestOutcomeSchema,
      travelTimeMs: z.int().nullable(),
    }),
    defineHubEvent('motionArmChanged', { isArmed: z.boolean(), userId }),
    defineHubEvent('awayChanged', { isAway: z.boolean(), userId }),
    defineHubEvent('goodNightStarted', { userId }),
    defineHubEvent('automationRan', { automationId: IdSchema, outcome: AutomationOutcomeSchema }),
    defineHubEvent('readingsRecorded', { readings: z.array(MeterReadingSchema).max(48) }).describe(
      'A reading replaces an earlier one for the same hour.',
    ),
    defineHubEvent('loadRan', { deviceId, start: InstantSchema, end: InstantSchema }).describe(
      'Non-overlapping intervals, reported when a run ends and at each quarter hour during it.',
    ),
    defineHubEvent('loadLimited', {
      deviceId,
      action: LimitActionSchema,
      currentA: z.number().nullable(),
      projectedKwh: z.number(),
      maxKw: z.number().nullable(),
    }),
  ])
  .meta({ id: 'HubEvent' });
export type HubEvent = z.infer<typeof HubEventSchema>;
