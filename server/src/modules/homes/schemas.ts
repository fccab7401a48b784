import { z } from 'zod';
import { RANGES } from '../../contract/constants.js';
import {
  acceptNumericText,
  AddressInputSchema,
  createNumberSchema,
  NameInputSchema,
} from '../../contract/inputs.js';
import { allowNull, IdSchema, InstantSchema, PriceAreaSchema } from '../../contract/primitives.js';
import { AlarmSchema, AlarmTypeSchema } from '../alarms/schemas.js';
import { BuildingAlarmSchema } from '../associations/schemas.js';
import { DeviceSchema } from '../devices/schemas.js';
import { HomeStatusSchema, HubSchema, SerialInputSchema } from '../hubs/schemas.js';
import { RoleSchema } from '../members/schemas.js';
import { RoomSchema } from '../rooms/schemas.js';

export const HomeSchema = z
  .object({
    id: IdSchema,
    name: z.string(),
    address: z.string(),
    timezone: z.string(),
    priceArea: PriceAreaSchema,
    coordinates: z
      .object({ latitude: z.number(), longitude: z.number() })
      .nullable()
      .describe('Null selects the main city of the price area.'),
    associationId: IdSchema.nullable(),
    ownerId: IdSchema,
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof HomeSchema>;

export const HomeSummarySchema = z
  .object({
    ...HomeSchema.shape,
    role: RoleSchema,
    hub: allowNull(HubSchema),
    openAlarmTypes: z.array(AlarmTypeSchema),
  })
  .meta({ id: 'HomeSummary' });

export const HomeSnapshotSchema = z
  .object({
    home: HomeSchema,
    role: RoleSchema,
    hub: allowNull(HubSchema),
    status: HomeStatusSchema,
    rooms: z.array(RoomSchema),
    devices: z.array(DeviceSchema),
    openAlarms: z.array(AlarmSchema),
    buildingAlarm: allowNull(BuildingAlarmSchema),
    waterCheckRequestedAt: InstantSchema.nullable(),
    serverTime: InstantSchema,
  })
  .meta({ id: 'HomeSnapshot' });
export type HomeSnapshot = z.infer<typeof HomeSnapshotSchema>;

export const HomeCreationSchema = z.object({
  serial: SerialInputSchema,
  name: NameInputSchema,
  address: AddressInputSchema,
  priceArea: PriceAreaSchema,
});

const TIMEZONES = new Set([...Intl.supportedValuesOf('timeZone'), 'UTC']);

export const HomeUpdateSchema = z
  .object({
    name: NameInputSchema,
    address: AddressInputSchema,
    timezone: z
      .string()
      .trim()
      .refine((timezone) => TIMEZONES.has(timezone), {
        error: 'must be an IANA timezone such as Europe/Oslo',
        params: { code: 'invalidTimezone' },
      }),
    priceArea: PriceAreaSchema,
    coordinates: z
      .object({
        latitude: acceptNumericText(createNumberSchema(RANGES.latitude)),
        longitude: acceptNumericText(createNumberSchema(RANGES.longitude)),
      })
      .nullable(),
  })
  .partial();
