import { z } from 'zod';
import { LIMITS } from '../../contract/constants.js';
import { allowNull, IdSchema, InstantSchema } from '../../contract/primitives.js';
import { DeliverySchema } from '../notifications/schemas.js';

export const AlarmTypeSchema = z
  .enum(['leak', 'smoke', 'motion', 'offline', 'lowBattery', 'frost'])
  .meta({ id: 'AlarmType' });
export type AlarmType = z.infer<typeof AlarmTypeSchema>;

export const AlarmStateSchema = z.enum(['active', 'silenced', 'acknowledged', 'resolved']).meta({
  id: 'AlarmState',
  description:
    'The last of these values that applies. An acknowledged alarm sounds until `silencedAt` is set.',
});

export const OfflineCauseSchema = z
  .enum(['hub', 'deviceNetwork', 'unavailable', 'leftNetwork', 'unresponsive'])
  .meta({ id: 'OfflineCause' });

export const ShutoffStatusSchema = z
  .enum(['closing', 'closed', 'failed', 'overridden', 'noValve'])
  .meta({
    id: 'ShutoffStatus',
    description: '`closed` requires every valve of the home to report closed.',
  });

export const AlarmSchema = z
  .object({
    id: IdSchema,
    homeId: IdSchema,
    deviceId: IdSchema.nullable().describe('Null when the hub or its device network is offline.'),
    deviceName: z.string().nullable(),
    roomName: z.string().nullable(),
    type: AlarmTypeSchema,
    state: AlarmStateSchema,
    raisedAt: InstantSchema,
    triggerId: IdSchema.describe('The latest trigger.'),
    triggeredAt: InstantSchema,
    clearedAt: InstantSchema.nullable().describe('When the cause cleared.'),
    silencedAt: InstantSchema.nullable(),
    ackBy: IdSchema.nullable(),
    ackByName: z.string().nullable(),
    acknowledgedAt: InstantSchema.nullable(),
    resolvedAt: InstantSchema.nullable(),
    resolvedByName: z.string().nullable(),
    note: z.string().nullable(),
    forwarded: z.boolean(),
    offlineCause: allowNull(OfflineCauseSchema),
    shutoff: z
      .object({ status: ShutoffStatusSchema, at: InstantSchema })
      .nullable()
      .describe('Leak alarms only.'),
    escalatesAt: InstantSchema.nullable().describe(
      'When the next emergency contact or the alarm centre is due.',
    ),
  })
  .meta({ id: 'Alarm' });
export type Alarm = z.infer<typeof AlarmSchema>;

export const AlarmDetailSchema = z
  .object({ ...AlarmSchema.shape, deliveries: z.array(DeliverySchema) })
  .meta({ id: 'AlarmDetail' });

export const AlarmActionSchema = z.object({
  triggerId: IdSchema.optional().describe(
    'A newer trigger makes the request fail with `triggerOutdated`.',
  ),
  note: z.string().trim().max(LIMITS.noteLength).optional(),
});
