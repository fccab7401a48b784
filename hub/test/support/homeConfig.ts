import { randomUUID } from 'node:crypto';
import type { HomeConfig } from '../../src/contract/schema.js';

export function buildHomeConfig(overrides: Partial<HomeConfig> = {}): HomeConfig {
  return {
    id: randomUUID(),
    timezone: 'Europe/Oslo',
    latitude: 59.9139,
    longitude: 10.7522,
    rooms: [],
    devices: [],
    alarmTriggers: [],
    buildingPermissions: { valveCmd: false, silenceCmd: false, statusRead: false },
    protection: {
      valveTest: { enabled: false, weekday: 1, hour: 3 },
      away: { closeValve: true, lowerHeating: true },
    },
    automations: [],
    ...overrides,
  };
}
