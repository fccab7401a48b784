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

/** Every output that is labelled as a valve, such as hot and cold; otherwise the first switch. */
function findValveControls({ features, description }: DeviceDescriptor): Flag[] {
  // The switch of a thermostat or a radiator valve does not cut the water supply.
  if (findGroup(features, 'climate').length > 0 || /radiator/i.test(description)) return [];
  const switches = findSwitches(features);
  const labelledControls = [
    ...findControlFlags(features, /^(gas_)?valve(_state|_\d)?$/),
    ...switches.filter((flag) => /valve/i.test(`${flag.property} ${flag.description}`)),
  ];
  if (labelledControls.length > 0) return labelledControls;
  const openCloseControls = findEnumFlags(features, /^state$/, {
    onValues: ['OPEN'],
    offValues: ['CLOSE'],
  }).filter(
    (flag) => hasAccess(flag, 'settable') && (!flag.group || VALVE_DESCRIPTION.test(description)),
  );
  return [...switches, ...openCloseControls].slice(0, 1);
}

export const mapValve: MapDevice<'valve'> = (descriptor, polarity) => {
  const openFlags = findValveControls(descriptor).map((flag) =>
    polarity === 'inverted'
      ? { ...flag, onValues: flag.offValues, offValues: flag.onValues }
      : flag,
  );
  if (openFlags.length === 0) return undefined;
  return {
    likelihood: VALVE_DESCRIPTION.test(descriptor.description) ? 'high' : 'low',
    stateFeatures: openFlags,
    siren: findWaterSiren(descriptor.features),
    readState(payload, lastValues) {
      if (!openFlags.some((flag) => flag.property in payload)) return {};
      const readings = openFlags.map((flag) => readFlag(flag, lastValues));
      if (readings.includes(true)) return { position: 'open' };
      return { position: readings.every((isOpen) => isOpen === false) ? 'closed' : null };
    },
    encodeCommand({ command }) {
      if (command !== 'openValve' && command !== 'closeValve') return undefined;
      const payloads = openFlags.map((flag) => encodeFlag(flag, command === 'openValve'));
      return payloads.reduce((merged, payload) => ({ ...merged, ...payload }));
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
