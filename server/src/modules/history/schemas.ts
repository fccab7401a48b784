import { z } from 'zod';
import { allowNull, IdSchema, InstantSchema, PageQuerySchema } from '../../contract/primitives.js';
import { AlarmSchema, AlarmStateSchema } from '../alarms/schemas.js';
import { AutomationOutcomeSchema } from '../automations/schemas.js';
import { CommandRecordSchema } from '../commands/schemas.js';
import { DeviceTestOutcomeSchema, DeviceTypeSchema } from '../devices/schemas.js';
import { LimitActionSchema } from '../energy/schemas.js';

const HistoryCategorySchema = z
  .enum(['water', 'smoke', 'door', 'motion', 'climate', 'energy', 'devices', 'home'])
  .meta({ id: 'HistoryCategory' });
export type HistoryCategory = z.infer<typeof HistoryCategorySchema>;

export const EventDetailsSchema = z
  .discriminatedUnion('code', [
    z.object({
      code: z.literal('command'),
      ...CommandRecordSchema.shape,
      automationName: z.string().nullable(),
    }),
    z.object({ code: z.literal('doorOperated'), isLocked: z.boolean() }),
    z.object({ code: z.literal('valveOperated'), position: z.enum(['open', 'closed']) }),
    z.object({ code: z.literal('motionArmChanged'), isArmed: z.boolean() }),
    z.object({ code: z.literal('awayChanged'), isAway: z.boolean() }),
    z.object({
      code: z.literal('valveTestFinished'),
      outcome: DeviceTestOutcomeSchema,
      travelTimeMs: z.int().nullable(),
    }),
    z.object({
      code: z.literal('automationRan'),
      automationName: z.string(),
      outcome: AutomationOutcomeSchema,
    }),
    z.object({
      code: z.literal('loadLimited'),
      action: LimitActionSchema,
      currentA: z.number().nullable(),
      projectedKwh: z.number(),
      maxKw: z.number().nullable(),
    }),
    z.object({
      code: z.literal('deviceProblemChanged'),
      problem: z.enum(['tamper', 'fault']),
      isPresent: z.boolean(),
    }),
    z.object({
      code: z.enum(['memberJoined', 'memberLeft', 'memberRemoved', 'adminChanged']),
      memberName: z.string(),
    }),
    z.object({
      code: z.enum(['associationJoined', 'associationLeft']),
      associationName: z.string(),
    }),
    z.object({
      code: z.enum([
        'lockJammed',
        'relockFailed',
        'detectorTested',
        'goodNightStarted',
        'deviceAdded',
        'deviceRemoved',
        'hubReplaced',
        'hubRemoved',
        'buildingSmoke',
        'waterCheckRequested',
      ]),
    }),
  ])
  .meta({ id: 'EventDetails' });
export type EventDetails = z.infer<typeof EventDetailsSchema>;

const historyItemShape = { id: IdSchema, at: InstantSchema, category: HistoryCategorySchema };

export const HistoryItemSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('alarm'), ...historyItemShape, alarm: AlarmSchema }),
    z.object({
      kind: z.literal('event'),
      ...historyItemShape,
      deviceId: IdSchema.nullable(),
      deviceType: allowNull(DeviceTypeSchema),
      deviceName: z.string().nullable(),
      roomName: z.string().nullable(),
      actorName: z.string().nullable(),
      details: EventDetailsSchema,
    }),
  ])
  .meta({ id: 'HistoryItem' });
export type HistoryItem = z.infer<typeof HistoryItemSchema>;

export const HistoryQuerySchema = PageQuerySchema.extend({
  kind: z.enum(['alarm', 'event']).optional(),
  category: HistoryCategorySchema.optional(),
  state: AlarmStateSchema.optional(),
  deviceId: IdSchema.optional(),
});
