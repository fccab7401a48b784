import { useHomeSnapshot } from '@/api/snapshot';
import { isLoadType } from '@/devices/typeGuards';

const MAX_TITLE_NAME_LENGTH = 28;

export type LoadDevice = ReturnType<typeof useLoadDevices>[number];

/** Omits the devices' measurements, so that a power report causes no render. */
export function useLoadDevices() {
  return useHomeSnapshot(({ devices, rooms }) =>
    devices.flatMap(({ id, name, type, roomId, online, state }) => {
      if (!isLoadType(type)) return [];
      const roomName = rooms.find((room) => room.id === roomId)?.name;
      const isUnplugged = 'pluggedIn' in state && state.pluggedIn === false;
      return { id, name, type, roomName, online, isUnplugged };
    }),
  );
}

/** Adds each item's device, and omits an item whose device has been removed. */
export function useItemsWithDevice<Item extends { deviceId: string }>(
  items: Item[],
): (Item & { device: LoadDevice })[] {
  const devices = useLoadDevices();
  return items.flatMap((item) => {
    const device = devices.find(({ id }) => id === item.deviceId);
    return device ? [{ ...item, device }] : [];
  });
}

/** For a title that continues after the name, where a line limit would cut off the rest. */
export function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_TITLE_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_TITLE_NAME_LENGTH).join('').trimEnd()}…`;
}
