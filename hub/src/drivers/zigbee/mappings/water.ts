import type { DeviceDescriptor } from '../deviceList.js';
import {
  encodeFlag,
  findControlFlags,
  findEnumFlags,
  findGroup,
  findSensorFlags,
  findSwitches,
  hasAccess,
  readAnyFlag,
  readFlag,
  type Flag,
} from '../features.js';
import { findWaterSiren } from '../sirenProtocols.js';
import type { MapDevice } from './mapping.js';

const VALVE_DESCRIPTION = /valve|shut.?off|irrigation|watering|leak protect/i;
const LEAK_DESCRIPTION = /water.?leak/i;
const LEAK_NAME = /^(active_)?water_leak(_alarm_\d)?$|^water(_sensor)?$|_leak_detect$/;

function findValveControl({ features, description }: DeviceDescriptor): Flag | undefined {
  // The switch of a thermostat or a radiator valve does not cut the water supply.
  if (findGroup(features, 'climate').length > 0) return undefined;
  const openCloseControls = findEnumFlags(features, /^state$/, {
    onValues: ['OPEN'],
    offValues: ['CLOSE'],
  }).filter(
    (flag) => hasAccess(flag, 'settable') && (!flag.group || VALVE_DESCRIPTION.test(description)),
  );
  return [
    ...findControlFlags(features, /^(\w+_)?valve(_state|_\d)?$/),
    ...openCloseControls,
    ...findSwitches(features),
  ][0];
}

export const mapValve: MapDevice<'valve'> = (descriptor, polarity) => {
  const control = findValveControl(descriptor);
  if (!control) return undefined;
  const isOnWhenOpen = polarity !== 'inverted';
  return {
    likelihood: VALVE_DESCRIPTION.test(descriptor.description) ? 'high' : 'low',
    stateFeatures: [control],
    siren: findWaterSiren(descriptor.features),
    readState(payload) {
      const isOn = readFlag(control, payload);
      if (typeof isOn !== 'boolean') return { position: isOn };
      return { position: isOn === isOnWhenOpen ? 'open' : 'closed' };
    },
    encodeCommand({ command }) {
      if (command === 'closeValve') return encodeFlag(control, !isOnWhenOpen);
      return command === 'openValve' ? encodeFlag(control, isOnWhenOpen) : undefined;
    },
  };
};

function findLeakFlags({ features, description }: DeviceDescriptor): Flag[] {
  const flags = [
    ...findSensorFlags(features, LEAK_NAME),
    ...findEnumFlags(features, /^water_leakage_state$/, {
      onValues: ['water_leakage_yes'],
      offValues: ['water_leakage_no'],
    }),
  ];
  if (flags.length > 0 || !LEAK_DESCRIPTION.test(description)) return flags;
  // Only the description says what a generic alarm property detects.
  return [
    ...findSensorFlags(features, /^alarm_1$/),
    ...findEnumFlags(features, /^alarm_status$/, { onValues: ['alarm'], offValues: ['normal'] }),
  ];
}

export const mapLeakSensor: MapDevice<'leakSensor'> = (descriptor) => {
  const flags = findLeakFlags(descriptor);
  if (flags.length === 0) return undefined;
  return {
    likelihood: 'high',
    stateFeatures: flags,
    siren: findWaterSiren(descriptor.features),
    readState: (payload, lastValues) => ({ wet: readAnyFlag(flags, payload, lastValues) }),
  };
};
