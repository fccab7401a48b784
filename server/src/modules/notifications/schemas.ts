import { z } from 'zod';
import { IdSchema, InstantSchema } from '../../contract/primitives.js';

export const DeliverySchema = z
  .object({
    audience: z.enum(['member', 'manager', 'neighbour', 'contact', 'alarmCentre']),
    recipientName: z.string().nullable().describe('Members and contacts only.'),
    channel: z.enum(['push', 'email', 'sms', 'alarmCentre']),
    status: z.enum(['pending', 'accepted', 'failed', 'unavailable']),
    at: InstantSchema,
  })
  .meta({ id: 'Delivery' });
export type Delivery = z.infer<typeof DeliverySchema>;

export const NotificationChannelsSchema = z
  .object({
    push: z
      .boolean()
      .describe('Push to a closed app. An open app always receives over its socket.'),
    sms: z.boolean(),
    alarmCentre: z.boolean(),
  })
  .meta({
    id: 'NotificationChannels',
    description: 'The optional channels that this server is configured for.',
  });

const PushTargetSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('alarm'), homeId: IdSchema, alarmId: IdSchema }),
    z.object({ kind: z.literal('buildingAlarm'), homeId: IdSchema }),
    z.object({ kind: z.literal('home'), homeId: IdSchema }),
    z.object({ kind: z.literal('device'), homeId: IdSchema, deviceId: IdSchema }),
    z.object({ kind: z.literal('association'), associationId: IdSchema }),
    z.object({ kind: z.literal('homeList') }),
  ])
  .meta({ id: 'PushTarget', description: 'What a tap on the notification opens.' });

export const PushMessageSchema = z
  .object({
    id: IdSchema.describe('Stable across redeliveries.'),
    title: z.string(),
    body: z.string(),
    isCritical: z.boolean(),
    target: PushTargetSchema,
  })
  .meta({ id: 'PushMessage' });
export type PushMessage = z.infer<typeof PushMessageSchema>;
