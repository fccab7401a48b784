import { SAFETY_DEVICE_TYPES } from '../contract/constants.js';
import type { DeviceType } from '../contract/schema.js';
import type { DeviceHealth, DeviceState } from '../drivers/deviceDriver.js';

export type DeviceStates = { [Type in DeviceType]: DeviceState<Type> };

const UNKNOWN_HEATING_STATE = { setpoint: null, current: null, heating: null, powerW: null };

export const UNKNOWN_STATES: DeviceStates = {
  valve: { position: null },
  leakSensor: { wet: null },
  smoke: { smoke: null, test: null, sounding: null },
  lock: { locked: null, jammed: null, relockAt: null },
  motion: { motion: null },
  light: { on: null, level: null },
  thermostat: UNKNOWN_HEATING_STATE,
  floorHeat: UNKNOWN_HEATING_STATE,
  waterHeater: { on: null, powerW: null },
  evCharger: { on: null, pluggedIn: null, charging: null, currentA: null, powerW: null },
  ventilation: { level: null, auto: null, levelChangedAt: null },
  meterReader: { powerW: null, totalKwh: null },
  airSensor: { co2: null, humidity: null, tempC: null },
  ioModule: {
    valveCmd: null,
    silenceCmd: null,
    statusRead: null,
    openInput: null,
    closeInput: null,
    silenceInput: null,
    leakOutput: null,
    valveClosedOutput: null,
  },
};

export const UNKNOWN_HEALTH: DeviceHealth = {
  battery: null,
  isBatteryLow: null,
  isTampered: null,
  hasFault: null,
  roomTempC: null,
};

export function isSafetyDevice(device: { type: DeviceType }): boolean {
  return SAFETY_DEVICE_TYPES.some((type) => type === device.type);
}
