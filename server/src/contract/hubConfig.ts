import { z } from 'zod';
import { AlarmTypeSchema } from '../modules/alarms/schemas.js';
import { HubAutomationSchema } from '../modules/automations/schemas.js';
import { BuildingPermissionsSchema } from '../modules/buildingLink/schemas.js';
import { DeviceTypeSchema, ValvePolaritySchema } from '../modules/devices/schemas.js';
import { ProtectionSettingsSchema } from '../modules/protection/schemas.js';
import { allowNull, IdSchema } from './primitives.js';

const DeviceConfigSchema = z
  .object({
    id: IdSchema,
    externalId: z.string(),
    type: DeviceTypeSchema,
    roomId: IdSchema.nullable(),
    polarity: allowNull(ValvePolaritySchema),
  })
  .meta({ id: 'DeviceConfig' });

const AlarmTriggerStateSchema = z
  .object({
    deviceId: IdSchema.nullable().describe('Null for the device network.'),
    alarmType: AlarmTypeSchema,
    triggerId: IdSchema,
    isResolved: z.boolean(),
  })
  .meta({ id: 'AlarmTriggerState' });

const HomeConfigSchema = z
  .object({
    id: IdSchema,
    timezone: z.string(),
    latitude: z.number(),
    longitude: z.number(),
    rooms: z.array(z.object({ id: IdSchema, isFrostWarningEnabled: z.boolean() })),
    devices: z.array(DeviceConfigSchema),
    alarmTriggers: z
      .array(AlarmTriggerStateSchema)
      .describe(
        'The latest leak, smoke and motion trigger of each device that the server has applied, and the trigger of every other open alarm that the hub raised.',
      ),
    buildingPermissions: BuildingPermissionsSchema,
    protection: ProtectionSettingsSchema,
    automations: z.array(HubAutomationSchema).describe('Enabled automations only.'),
  })
  .meta({ id: 'HomeConfig' });
export type HomeConfig = z.infer<typeof HomeConfigSchema>;

export const HubConfigSchema = z
  .object({
    version: z
      .int()
      .describe(
        'Orders snapshots within one connection. The first of a connection always applies.',
      ),
    home: allowNull(HomeConfigSchema).describe('Null while the hub is unclaimed.'),
  })
  .meta({ id: 'HubConfig' });
