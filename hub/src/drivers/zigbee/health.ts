import { RANGES } from '../../contract/constants.js';
import type { DeviceHealth } from '../deviceDriver.js';
import type { Feature } from './deviceList.js';
import {
  clampToRange,
  findEnumFlags,
  findNumeric,
  findPower,
  findSensorFlags,
  findSwitches,
  readFlag,
  readNumber,
  type Payload,
} from './features.js';

/** A disconnected probe reports a sentinel such as -327.68, which must not cause a frost warning. */
const PLAUSIBLE_ROOM_TEMP_C = { min: -50, max: 100 };

/** On a relay or a meter, `temperature` is that of a tank, a probe or the enclosure. */
function findRoomTemperature(features: Feature[]): Feature | undefined {
  const isAppliance = findSwitches(features).length > 0 || findPower(features) !== undefined;
  return isAppliance
    ? findNumeric(features, 'local_temperature')
    : findNumeric(features, 'local_temperature', 'temperature');
}

export function readRoomTemperature(feature: Feature | undefined, payload: Payload) {
  const tempC = readNumber(feature, payload);
  return tempC && clampToRange(tempC, PLAUSIBLE_ROOM_TEMP_C) !== tempC ? null : tempC;
}

export function createHealthReader(
  features: Feature[],
): (payload: Payload) => Partial<DeviceHealth> {
  const battery = findNumeric(features, 'battery');
  const [lowBattery] = [
    ...findSensorFlags(features, /^battery_low$/),
    ...findEnumFlags(features, /^battery_(state|level)$/, {
      onValues: ['low'],
      offValues: ['medium', 'middle', 'high'],
    }),
  ];
  const [tamper] = findSensorFlags(features, /^tamper$/);
  const [fault] = findSensorFlags(features, /^(fault|fault_alarm|device_fault|trouble)$/);
  const roomTemperature = findRoomTemperature(features);

  return (payload) => {
    const batteryPercent = readNumber(battery, payload);
    return {
      battery: batteryPercent && clampToRange(Math.round(batteryPercent), RANGES.percent),
      isBatteryLow: readFlag(lowBattery, payload),
      isTampered: readFlag(tamper, payload),
      hasFault: readFlag(fault, payload),
      roomTempC: readRoomTemperature(roomTemperature, payload),
    };
  };
}
