import type { Device, HomeSnapshot } from '@/api/schema';
import { useHomeSnapshot } from '@/api/snapshot';
import { i18n } from '@/i18n';

export type InventoryDevice = Pick<Device, 'id' | 'type' | 'name' | 'roomId' | 'capabilities'> & {
  roomName: string | undefined;
};

/** Omits device state, so a state report re-renders no automation screen. */
export function selectInventory({ rooms, devices }: HomeSnapshot) {
  const roomNames = new Map(rooms.map(({ id, name }) => [id, name]));
  return {
    rooms,
    devices: devices.map(({ id, type, name, roomId, capabilities }): InventoryDevice => ({
      id,
      type,
      name,
      roomId,
      capabilities,
      roomName: roomId ? roomNames.get(roomId) : undefined,
    })),
  };
}

export type HomeInventory = ReturnType<typeof selectInventory>;

export function useHomeInventory(): HomeInventory {
  return useHomeSnapshot(selectInventory);
}

export function findDevice({ devices }: HomeInventory, deviceId: string | undefined) {
  return devices.find(({ id }) => id === deviceId);
}

export function getDeviceName(inventory: HomeInventory, deviceId: string): string {
  return findDevice(inventory, deviceId)?.name ?? i18n.t('automations.removedDevice');
}

/** The rooms that contain one of `devices`. */
export function listRoomOptions({ rooms }: HomeInventory, devices: InventoryDevice[]) {
  return rooms
    .filter(({ id }) => devices.some(({ roomId }) => roomId === id))
    .map(({ id, name }) => ({ value: id, label: name }));
}
