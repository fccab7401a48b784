import type { DeviceDescriptor } from '../deviceList.js';
import { findEnumFlags, findSensorFlags, readAnyFlag, readFlag, type Flag } from '../features.js';
import { findSmokeSiren } from '../sirenProtocols.js';
import type { MapDevice } from './mapping.js';

function findSmokeFlags({ features, description }: DeviceDescriptor): Flag[] {
  // Some sirens expose a `smoke` flag although they have no sensor.
  if (/siren/i.test(description) && !/smoke|fire/i.test(description)) return [];
  const flags = [
    ...findSensorFlags(features, /^smoke(_alarm_\d)?$/),
    ...findEnumFlags(features, /^smoke(_sensor)?_state$/, {
      onValues: ['alarm'],
      offValues: ['normal', 'none'],
    }),
  ];
  if (flags.length > 0 || !/smoke/i.test(description)) return flags;
  // Only the description says what a generic alarm property detects.
  return findSensorFlags(features, /^alarm(_1)?$/);
}

export const mapSmokeDetector: MapDevice<'smoke'> = (descriptor) => {
  const smokeFlags = findSmokeFlags(descriptor);
  if (smokeFlags.length === 0) return undefined;
  const [testFlag] = findSensorFlags(descriptor.features, /^test(_in_progress)?$/);
  const siren = findSmokeSiren(descriptor.features);
  return {
    likelihood: 'high',
    stateFeatures: [...smokeFlags, testFlag, siren?.soundingFlag],
    siren,
    readState: (payload, lastValues) => ({
      smoke: readAnyFlag(smokeFlags, payload, lastValues),
      test: readFlag(testFlag, payload),
      sounding: readFlag(siren?.soundingFlag, payload),
    }),
  };
};
