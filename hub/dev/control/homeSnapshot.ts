import { HOUR_MS } from '../../src/time.js';
import type { ModelName } from '../simulator/catalogue/index.js';
import type { SimulatedHome } from '../simulator/simulatedHome.js';

/** These end by a timer, which a restart discards. */
const TIMED_STATE_KEYS = ['isTesting', 'isSounding', 'hasMotion'] as const;

export function createSnapshot(home: SimulatedHome) {
  return {
    time: home.clock.getTime(),
    totalKwh: home.building.totalKwh,
    chargers: home.chargers.map((charger) => charger.options),
    devices: home.devices.map((device) => ({
      modelName: device.modelName as ModelName,
      placement: {
        externalId: device.externalId,
        friendlyName: device.friendlyName,
        room: device.room.name,
      },
      networkStatus: device.networkStatus,
      options: device.options,
      state: device.state,
    })),
  };
}

export type HomeSnapshot = ReturnType<typeof createSnapshot>;

export async function restoreSnapshot(home: SimulatedHome, snapshot: HomeSnapshot): Promise<void> {
  // The base load keeps running while the simulator is stopped.
  const downtimeHours = Math.max(0, home.clock.getTime() - snapshot.time) / HOUR_MS;
  home.building.totalKwh = snapshot.totalKwh + (home.building.getPowerW() / 1000) * downtimeHours;
  for (const { modelName, placement, networkStatus, options, state } of snapshot.devices) {
    const device = Object.assign(home.createDevice(modelName, placement), {
      networkStatus,
      options,
    });
    Object.assign(device.state, state);
    for (const key of TIMED_STATE_KEYS) device.state[key] &&= false;
  }
  home.network.publishDeviceList();
  home.updateMeasurements();
  for (const options of snapshot.chargers) await home.connectCharger(options);
}
