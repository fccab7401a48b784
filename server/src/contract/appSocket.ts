/** Payloads of the default Socket.IO namespace, keyed by event name. */
import { z } from 'zod';
import { AlarmSchema } from '../modules/alarms/schemas.js';
import { BuildingAlarmSchema, ForwardedAlarmSchema } from '../modules/associations/schemas.js';
import { CommandRequestSchema, CommandResultSchema } from '../modules/commands/schemas.js';
import { DeviceReportSchema } from '../modules/devices/schemas.js';
import { LivePowerSchema } from '../modules/energy/schemas.js';
import { HomeStatusSchema, HubSchema } from '../modules/hubs/schemas.js';
import { PushMessageSchema } from '../modules/notifications/schemas.js';
import { allowNull, IdSchema } from './primitives.js';

const HomeResourceSchema = z
  .enum([
    'snapshot',
    'candidates',
    'history',
    'deliveries',
    'members',
    'contacts',
    'association',
    'protection',
    'buildingLink',
    'automations',
    'energy',
  ])
  .meta({
    id: 'HomeResource',
    description: '`energy` covers prices, tariff, consumption, rules, plan and limit.',
  });
export type HomeResource = z.infer<typeof HomeResourceSchema>;

export const ServerToAppEventsSchema = z
  .object({
    'device:state': z.object({ homeId: IdSchema }).and(DeviceReportSchema),
    'alarm:raised': AlarmSchema,
    'alarm:updated': AlarmSchema,
    'hub:presence': HubSchema,
    'command:result': CommandResultSchema,
    'home:status': z.object({ homeId: IdSchema, status: HomeStatusSchema }),
    'home:power': z.object({ homeId: IdSchema, power: LivePowerSchema }),
    'home:changed': z
      .object({ homeId: IdSchema, resources: z.array(HomeResourceSchema) })
      .describe('The named resources are stale.'),
    'user:changed': z
      .object({ userId: IdSchema })
      .describe("The user's profile, homes, invitations or associations are stale."),
    'building:alarm': z.object({ homeId: IdSchema, buildingAlarm: allowNull(BuildingAlarmSchema) }),
    'association:alarm': z.object({ associationId: IdSchema, alarm: ForwardedAlarmSchema }),
    'association:changed': z.object({ associationId: IdSchema }),
    'push:message': PushMessageSchema,
  })
  .meta({ id: 'ServerToAppEvents', description: 'The app acknowledges `push:message`.' });
export type ServerToAppEvents = z.infer<typeof ServerToAppEventsSchema>;

export const AppToServerEventsSchema = z
  .object({ command: CommandRequestSchema })
  .meta({ id: 'AppToServerEvents' });
