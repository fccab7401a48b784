import { RANGES } from '../../../contract/constants.js';
import type { DeviceDescriptor } from '../deviceList.js';
import {
  encodeFlag,
  findEnumFlags,
  findGroup,
  findNumeric,
  findPower,
  findSensorFlags,
  findSwitches,
  hasAccess,
  intersectRange,
  readFlag,
  readNumber,
  readPowerW,
} from '../features.js';
import { readRoomTemperature } from '../health.js';
import type { MapDevice, Mapping } from './mapping.js';

const DEFAULT_SETPOINT_STEP = 0.5;

function mapHeating(
  { features }: DeviceDescriptor,
  isLikely: boolean,
): Mapping<'thermostat' | 'floorHeat'> | undefined {
  const group = findGroup(features, 'climate');
  const setpoint = findNumeric(
    group.filter((feature) => hasAccess(feature, 'settable')),
    'occupied_heating_setpoint',
    'current_heating_setpoint',
  );
  if (!setpoint) return undefined;
  const temperature = findNumeric(group, 'local_temperature');
  const [running] = findEnumFlags(group, /^running_state$/, {
    onValues: ['heat'],
    offValues: ['idle', 'cool', 'fan_only'],
  });
  const power = findPower(features);
  const step = setpoint.value_step || DEFAULT_SETPOINT_STEP;
  const roundSetpoint = (value: number) => Number((Math.round(value / step) * step).toFixed(2));
  return {
    likelihood: isLikely ? 'high' : 'medium',
    stateFeatures: [setpoint, temperature, running, power],
    capabilities: { setpointRange: intersectRange(setpoint, RANGES.setpoint) },
    readState: (payload) => ({
      setpoint: readNumber(setpoint, payload),
      current: readRoomTemperature(temperature, payload),
      heating: readFlag(running, payload),
      powerW: readPowerW(power, payload),
    }),
    encodeCommand: ({ command, value }) =>
      command === 'setSetpoint' ? { [setpoint.property]: roundSetpoint(value) } : undefined,
    roundSetpoint,
  };
}

function mentionsFloor({ features, description }: DeviceDescriptor): boolean {
  return /floor/i.test(description) || features.some((feature) => feature.name.includes('floor'));
}

export const mapThermostat: MapDevice<'thermostat'> = (descriptor) =>
  mapHeating(descriptor, !mentionsFloor(descriptor));

export const mapFloorHeat: MapDevice<'floorHeat'> = (descriptor) =>
  mapHeating(descriptor, mentionsFloor(descriptor));

export const mapWaterHeater: MapDevice<'waterHeater'> = ({ features, description }) => {
  const [control] = findSwitches(features);
  if (!control) return undefined;
  const power = findPower(features);
  return {
    likelihood: /water heater|boiler/i.test(description) ? 'high' : 'medium',
    stateFeatures: [control, power],
    readState: (payload) => ({
      on: readFlag(control, payload),
      powerW: readPowerW(power, payload),
    }),
    encodeCommand: ({ command, value }) =>
      command === 'setPowerState' ? encodeFlag(control, value) : undefined,
  };
};

export const mapEvCharger: MapDevice<'evCharger'> = ({ features }) => {
  const [control] = findSwitches(features);
  const limit = findNumeric(features, 'charge_limit');
  if (!control || !limit) return undefined;
  const [pluggedIn] = findSensorFlags(features, /^ev_connected$/);
  const [charging] = findSensorFlags(features, /^charging$/);
  const power = findPower(features);
  return {
    likelihood: 'high',
    stateFeatures: [control, limit, pluggedIn, charging, power],
    capabilities: { chargeCurrentRange: intersectRange(limit, RANGES.chargeCurrent) },
    readState: (payload) => ({
      on: readFlag(control, payload),
      pluggedIn: readFlag(pluggedIn, payload),
      charging: readFlag(charging, payload),
      currentA: readNumber(limit, payload),
      powerW: readPowerW(power, payload),
    }),
    encodeCommand({ command, value }) {
      if (command === 'setPowerState') return encodeFlag(control, value);
      return command === 'setChargeCurrent' ? { [limit.property]: value } : undefined;
    },
  };
};
