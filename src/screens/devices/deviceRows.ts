import { DEVICE_TYPES } from '@/api/constants';
import type { Device, HomeSnapshot } from '@/api/schema';

export const COLUMN_COUNT = 2;

export type DeviceListRow =
  { key: string; roomName: string | null } | { key: string; deviceIds: string[] };

function compareByType(first: Device, second: Device): number {
  return DEVICE_TYPES.indexOf(first.type) - DEVICE_TYPES.indexOf(second.type);
}

function createTileRows(devices: Device[]): DeviceListRow[] {
  return Array.from({ length: Math.ceil(devices.length / COLUMN_COUNT) }, (_, rowIndex) => {
    const startIndex = rowIndex * COLUMN_COUNT;
    const deviceIds = devices.slice(startIndex, startIndex + COLUMN_COUNT).map(({ id }) => id);
    return { key: deviceIds.join(), deviceIds };
  });
}

/** Holds only ids and room names, so a state report leaves the result unchanged. */
export function listDeviceRows({ rooms, devices }: HomeSnapshot): DeviceListRow[] {
  return [...rooms, { id: null, name: null }].flatMap((room) => {
    const roomDevices = devices.filter(({ roomId }) => roomId === room.id).sort(compareByType);
    if (roomDevices.length === 0) return [];
    return [{ key: room.id ?? 'noRoom', roomName: room.name }, ...createTileRows(roomDevices)];
  });
}
