import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineBatchedQuery } from '../../db/batchedQuery.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { requireFound } from '../../http/problemError.js';
import { rooms } from '../rooms/tables.js';
import {
  TypedDeviceStateSchema,
  type Device,
  type DeviceCondition,
  type DeviceType,
} from './schemas.js';
import { STATE_SCHEMAS } from './stateSchemas.js';
import { devices } from './tables.js';

function createUnknownCondition(type: DeviceType): DeviceCondition {
  const stateEntries = Object.keys(STATE_SCHEMAS[type].shape).map((key) => [key, null] as const);
  return {
    ...TypedDeviceStateSchema.parse({ type, state: Object.fromEntries(stateEntries) }),
    online: false,
    lastSeen: null,
    battery: null,
    isBatteryLow: null,
    isTampered: null,
    hasFault: null,
    roomTempC: null,
  };
}

function serializeDevice(row: typeof devices.$inferSelect): Device {
  const { id, homeId, roomId, externalId, name, polarity, lastTest, hardware } = row;
  const condition = row.lastReport ?? createUnknownCondition(row.type);
  return { id, homeId, roomId, externalId, name, polarity, lastTest, ...hardware, ...condition };
}

export async function listDevices({ db }: Context, homeId: string): Promise<Device[]> {
  const rows = await db
    .select()
    .from(devices)
    .where(eq(devices.homeId, homeId))
    .orderBy(devices.id);
  return rows.map(serializeDevice);
}

export const listDeviceConfigs = defineBatchedQuery((db, homeIds) => {
  const { homeId, id, externalId, type, roomId, polarity } = devices;
  return db
    .select({ key: homeId, row: { id, externalId, type, roomId, polarity } })
    .from(devices)
    .where(inArray(homeId, homeIds))
    .orderBy(homeId, id);
});

/** Searches all homes, so the caller must check access to the result's `homeId`. */
export async function findDevice({ db }: Context, deviceId: string): Promise<Device | undefined> {
  const [row] = await db.select().from(devices).where(eq(devices.id, deviceId));
  return row && serializeDevice(row);
}

export async function getDevice(
  context: Context,
  homeId: string,
  deviceId: string,
): Promise<Device> {
  const device = await findDevice(context, deviceId);
  return requireFound(device?.homeId === homeId ? device : undefined, 'device', deviceId);
}

const selectLabel = definePreparedQuery(['homeId', 'deviceId'], (db, { homeId, deviceId }) =>
  db
    .select({ deviceType: devices.type, deviceName: devices.name, roomName: rooms.name })
    .from(devices)
    .leftJoin(rooms, eq(rooms.id, devices.roomId))
    .where(and(eq(devices.id, deviceId), eq(devices.homeId, homeId))),
);

/** The names that alarms and history keep after the device or its room is renamed or removed. */
export async function findDeviceLabel(context: Context, homeId: string, deviceId: string) {
  const [label] = await selectLabel(context, { homeId, deviceId });
  return label;
}
