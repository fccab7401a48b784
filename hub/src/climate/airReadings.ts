import type { HubContext } from '../hubContext.js';
import { HOUR_MS } from '../time.js';

/** Battery sensors report at least hourly. An older value must not hold the fan at full speed. */
const MAX_READING_AGE_MS = 2 * HOUR_MS;

/** A value is undefined when no sensor has a recent one. */
export interface AirReadings {
  co2: number | undefined;
  humidity: number | undefined;
}

/** The highest recent values in the room, or in the whole home without `roomId`. */
export function getMaxAirReadings(
  { clock, devices, home }: Pick<HubContext, 'clock' | 'devices' | 'home'>,
  roomId?: string,
): AirReadings {
  const oldestTime = clock.getTime() - MAX_READING_AGE_MS;
  const states = home
    .listDevices('airSensor')
    .filter((sensor) => roomId === undefined || sensor.roomId === roomId)
    .filter(({ id }) => (devices.getLastSeenAt(id) ?? -Infinity) >= oldestTime)
    .map(({ id }) => devices.getState(id, 'airSensor'));
  const findMaximum = (name: keyof AirReadings) => {
    const values = states.flatMap((state) => state[name] ?? []);
    return values.length > 0 ? Math.max(...values) : undefined;
  };
  return { co2: findMaximum('co2'), humidity: findMaximum('humidity') };
}
