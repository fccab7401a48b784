import {
  findNumeric,
  findPower,
  findSensorFlags,
  readAnyFlag,
  readNumber,
  readPowerW,
} from '../features.js';
import { readRoomTemperature } from '../health.js';
import type { MapDevice } from './mapping.js';

export const mapMotionSensor: MapDevice<'motion'> = ({ features }) => {
  const flags = findSensorFlags(features, /^(occupancy|presence)$/);
  if (flags.length === 0) return undefined;
  return {
    likelihood: 'high',
    stateFeatures: flags,
    readState: (payload, lastValues) => ({ motion: readAnyFlag(flags, payload, lastValues) }),
  };
};

export const mapMeterReader: MapDevice<'meterReader'> = ({ features }) => {
  const power = findPower(features);
  const energy = findNumeric(features, 'total_active_energy', 'total_energy', 'energy');
  if (!power || !energy) return undefined;
  return {
    // A device that also controls a load measures that load, not the home.
    likelihood: features.some((feature) => feature.group) ? 'low' : 'high',
    stateFeatures: [power, energy],
    readState(payload) {
      const total = readNumber(energy, payload);
      return {
        powerW: readPowerW(power, payload),
        totalKwh: total && energy.unit === 'Wh' ? total / 1000 : total,
      };
    },
  };
};

export const mapAirSensor: MapDevice<'airSensor'> = ({ features, description }) => {
  const co2 = findNumeric(features, 'co2');
  const humidity = findNumeric(features, 'humidity');
  const temperature = findNumeric(features, 'temperature');
  // Many sensors report a temperature as a secondary value; that alone makes no air sensor.
  const isThermometer = temperature && /temperature|thermometer/i.test(description);
  if (!co2 && !humidity && !isThermometer) return undefined;
  return {
    likelihood: features.some((feature) => feature.group) ? 'low' : 'high',
    stateFeatures: [co2, humidity, temperature],
    readState: (payload) => ({
      co2: readNumber(co2, payload),
      humidity: readNumber(humidity, payload),
      tempC: readRoomTemperature(temperature, payload),
    }),
  };
};
