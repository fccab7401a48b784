import type { Device, HomeSnapshot } from '@/api/schema';
import { CHARGER, WATER_HEATER } from '@test/energyFixtures';
import { buildDevice, buildHome, buildHub, buildRoom, NOW } from '@test/fixtures';

export const LONG_NAME = 'Oppvaskmaskinen på hybelkjøkkenet i underetasjen';

export function getRelativeTime(offsetMinutes: number): string {
  return new Date(Date.parse(NOW) + offsetMinutes * 60_000).toISOString();
}

/** A room's id is its name. */
export const ROOMS = ['Kitchen', 'Hallway', 'Living room', 'Bathroom', 'Utility room'].map((name) =>
  buildRoom({ id: name, name }),
);

const lastTest = { at: getRelativeTime(-2000), outcome: 'passed', travelTimeMs: 8200 } as const;

/** One device of each type. */
export const DEVICES = {
  valve: buildDevice('valve', { roomId: 'Kitchen', lastTest }),
  leakSensor: buildDevice('leakSensor', { roomId: 'Kitchen', battery: 86, roomTempC: 19.5 }),
  smoke: buildDevice('smoke', { roomId: 'Hallway', battery: 64 }),
  lock: buildDevice('lock', { roomId: 'Hallway', battery: 71 }),
  motion: buildDevice('motion', { roomId: 'Hallway', battery: 93 }),
  light: buildDevice('light', { roomId: 'Hallway' }),
  thermostat: buildDevice('thermostat', { roomId: 'Living room' }),
  airSensor: buildDevice('airSensor', { roomId: 'Living room', battery: 58, state: { co2: 1180 } }),
  floorHeat: buildDevice('floorHeat', { roomId: 'Bathroom', roomTempC: 22.4 }),
  waterHeater: { ...WATER_HEATER, roomId: 'Bathroom' },
  ventilation: buildDevice('ventilation', { roomId: 'Utility room' }),
  meterReader: buildDevice('meterReader', { roomId: 'Utility room' }),
  ioModule: buildDevice('ioModule', {
    roomId: 'Utility room',
    state: { silenceCmd: true, statusRead: true },
  }),
  evCharger: CHARGER,
} satisfies Record<Device['type'], Device>;

/** The sample devices, with the one of `type` changed. */
export const overrideDevice = <Type extends Device['type']>(
  ...[type, overrides]: Parameters<typeof buildDevice<Type>>
): Device[] =>
  Object.values(DEVICES).map((device) =>
    device.type === type
      ? buildDevice(type, { id: device.id, roomId: device.roomId, ...overrides })
      : device,
  );

export const HUB_OFFLINE_HOME = {
  hub: buildHub({ online: false, lastSeen: getRelativeTime(-25) }),
};

export const EMPTY_HOME = { rooms: [], devices: [] };

export const LONG_NAMES_HOME: Partial<HomeSnapshot> = {
  home: buildHome({ name: 'Sommerhuset til familien Bjørnstad-Kristoffersen' }),
  rooms: ROOMS.map((room) => ({ ...room, name: 'Gjesteværelset innerst i underetasjen' })),
  devices: Object.values(DEVICES).map((device) => ({
    ...device,
    name: `${device.name} ved kjellertrappeoppgangen mot nord`,
  })),
};

const largeHomeRooms = Array.from({ length: 25 }, (_, index) =>
  buildRoom({ name: `Room ${index + 1}` }),
);

export const LARGE_HOME: Partial<HomeSnapshot> = {
  rooms: largeHomeRooms,
  devices: largeHomeRooms.flatMap(({ id: roomId }) =>
    (
      [
        'leakSensor',
        'smoke',
        'motion',
        'light',
        'light',
        'thermostat',
        'floorHeat',
        'airSensor',
      ] as const
    ).map((type) => buildDevice(type, { roomId })),
  ),
};
