import { AIR_QUALITY_THRESHOLDS, FROST_THRESHOLD_C } from '@/api/constants';
import type { ClimateSample, Device, DeviceType, HomeSnapshot } from '@/api/schema';
import type { Tone } from '@/theme/colors';

/** Best first. Other devices measure at the floor or the ceiling, several degrees off. */
const PREFERRED_THERMOMETER_TYPES: DeviceType[] = ['airSensor', 'thermostat', 'floorHeat'];
const DRY_HUMIDITY_PERCENT = 20;
const COMFORT_RANGE_C = { min: 16, max: 26 };

export const CONDITION_TONES = {
  frostRisk: 'danger',
  poorAir: 'danger',
  veryHumid: 'danger',
  stuffy: 'warning',
  humid: 'warning',
  dry: 'warning',
  offline: 'neutral',
  warm: 'primary',
  cool: 'primary',
  fresh: 'success',
  comfortable: 'success',
} as const satisfies Record<string, Tone>;

type ClimateCondition = keyof typeof CONDITION_TONES;
export type Measurements = Omit<ClimateSample, 'at'>;

export interface RoomClimate extends Measurements {
  /** A room id, or the device id of an air sensor that has no room. */
  id: string;
  isRoom: boolean;
  name: string;
  /** False for a room with frost warnings off, such as a garage. */
  isHeated: boolean;
  condition: ClimateCondition;
}

export function getMean(values: number[]): number | null {
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
}

function getMaximum(values: number[]): number | null {
  return values.length > 0 ? Math.max(...values) : null;
}

function readMeasurements(device: Device): Measurements {
  if (device.type === 'airSensor') return device.state;
  const thermostatTempC = device.type === 'thermostat' ? device.state.current : null;
  return { tempC: device.roomTempC ?? thermostatTempC, co2: null, humidity: null };
}

function hasMeasurements(device: Device): boolean {
  return Object.values(readMeasurements(device)).some((value) => value !== null);
}

/** Combines devices as the server does for the room's chart, so that the two agree. */
function combineMeasurements(devices: Device[]): Measurements {
  const readings = devices.map((device) => ({ type: device.type, ...readMeasurements(device) }));
  const thermometerType = PREFERRED_THERMOMETER_TYPES.find((preferredType) =>
    readings.some(({ type, tempC }) => type === preferredType && tempC !== null),
  );
  const thermometers = readings.filter(({ type }) => !thermometerType || type === thermometerType);
  return {
    tempC: getMean(thermometers.flatMap(({ tempC }) => tempC ?? [])),
    co2: getMaximum(readings.flatMap(({ co2 }) => co2 ?? [])),
    humidity: getMaximum(readings.flatMap(({ humidity }) => humidity ?? [])),
  };
}

function classifyAir({ co2, humidity }: Measurements): ClimateCondition | null {
  if (co2 !== null && co2 >= AIR_QUALITY_THRESHOLDS.co2.poor) return 'poorAir';
  if (humidity !== null && humidity >= AIR_QUALITY_THRESHOLDS.humidity.poor) return 'veryHumid';
  if (co2 !== null && co2 >= AIR_QUALITY_THRESHOLDS.co2.moderate) return 'stuffy';
  if (humidity !== null && humidity >= AIR_QUALITY_THRESHOLDS.humidity.moderate) return 'humid';
  if (humidity !== null && humidity < DRY_HUMIDITY_PERCENT) return 'dry';
  return co2 === null ? null : 'fresh';
}

function classifyTemperature(tempC: number | null): ClimateCondition {
  if (tempC !== null && tempC < COMFORT_RANGE_C.min) return 'cool';
  return tempC !== null && tempC > COMFORT_RANGE_C.max ? 'warm' : 'comfortable';
}

/** The values of offline sensors are used only when no sensor is online. */
function assessSensors(
  sensors: Device[],
  isHeated: boolean,
): Measurements & { condition: ClimateCondition } {
  const onlineSensors = sensors.filter(({ online }) => online);
  if (onlineSensors.length === 0) return { ...combineMeasurements(sensors), condition: 'offline' };

  const measurements = combineMeasurements(onlineSensors);
  const { tempC } = measurements;
  if (isHeated && tempC !== null && tempC < FROST_THRESHOLD_C)
    return { ...measurements, condition: 'frostRisk' };
  return { ...measurements, condition: classifyAir(measurements) ?? classifyTemperature(tempC) };
}

/** Rooms that have a measurement, those with CO₂ or humidity first. */
export function listRoomClimates({
  rooms,
  devices,
}: Pick<HomeSnapshot, 'rooms' | 'devices'>): RoomClimate[] {
  const allSensors = devices.filter(hasMeasurements);
  const roomGroups = rooms.map(({ id, name, isFrostWarningEnabled }) => ({
    id,
    name,
    isRoom: true,
    isHeated: isFrostWarningEnabled,
    sensors: allSensors.filter(({ roomId }) => roomId === id),
  }));
  const unassignedGroups = allSensors
    .filter(({ type, roomId }) => type === 'airSensor' && roomId === null)
    .map((sensor) => ({
      id: sensor.id,
      name: sensor.name,
      isRoom: false,
      isHeated: true,
      sensors: [sensor],
    }));
  const getRank = ({ co2, humidity }: Measurements) => (co2 === null && humidity === null ? 1 : 0);
  return [...roomGroups, ...unassignedGroups]
    .filter(({ sensors }) => sensors.length > 0)
    .map(({ sensors, ...group }) => ({ ...group, ...assessSensors(sensors, group.isHeated) }))
    .sort((first, second) => getRank(first) - getRank(second));
}
