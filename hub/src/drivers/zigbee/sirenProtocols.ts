import type { Feature } from './deviceList.js';
import {
  clampToRange,
  encodeFlag,
  findControlFlags,
  findEnumFlags,
  findNumeric,
  findSensorFlags,
  hasAccess,
  readNumber,
  type Flag,
  type Payload,
} from './features.js';

export interface SirenProtocol {
  encodeStart(durationSeconds: number): Payload;
  stopPayload: Payload;
  /** Absent when the model does not report whether it sounds. */
  soundingFlag?: Flag;
  maxDuration?: Feature;
}

/** The maximum bounds how long a timed siren continues if its stop is lost. */
const DURATION_SECONDS = { min: 2, max: 60 };

const ENUM_PROTOCOLS = [
  { name: 'alarm_control', startValue: 'smoke', stopValue: 'off' },
  { name: 'siren_for_automation_only', startValue: 'smoke_siren', stopValue: 'stop' },
  { name: 'buzzer', startValue: 'alarm', stopValue: 'mute' },
];

function findEnumProtocol(features: Feature[]): SirenProtocol | undefined {
  for (const { name, startValue, stopValue } of ENUM_PROTOCOLS) {
    const control = features.find((feature) => feature.name === name);
    if (!control?.values?.includes(startValue) || !hasAccess(control, 'settable')) continue;
    const [soundingFlag] = [
      ...findEnumFlags([control], /./, { onValues: [startValue], offValues: [stopValue] }),
      ...findSensorFlags(features, /^buzzer_manual_alarm$/),
    ];
    return {
      encodeStart: () => ({ [control.property]: startValue }),
      stopPayload: { [control.property]: stopValue },
      soundingFlag,
    };
  }
  return undefined;
}

function findWarningProtocol(features: Feature[], mode: string): SirenProtocol | undefined {
  const warning = features.find(({ type, name }) => type === 'composite' && name === 'warning');
  if (!warning) return undefined;
  return {
    encodeStart: (duration) => ({
      [warning.property]: { mode, level: 'very_high', strobe: true, duration },
    }),
    // frient detectors stop only when every field is zero, and Zigbee2MQTT's defaults are not.
    stopPayload: { [warning.property]: { mode: 'stop', level: 'low', strobe: false, duration: 0 } },
    maxDuration: findNumeric(features, 'max_duration'),
  };
}

/** Excludes the binary `alarm`: on some detectors, turning it off may disable their own siren. */
export function findSmokeSiren(features: Feature[]): SirenProtocol | undefined {
  return findEnumProtocol(features) ?? findWarningProtocol(features, 'fire');
}

export function findWaterSiren(features: Feature[]): SirenProtocol | undefined {
  const [alarm] = findControlFlags(features, /^alarm$/);
  if (!alarm) return findWarningProtocol(features, 'emergency');
  return {
    encodeStart: () => encodeFlag(alarm, true),
    stopPayload: encodeFlag(alarm, false),
    soundingFlag: alarm,
  };
}

export function getSirenDurationSeconds(protocol: SirenProtocol, lastValues: Payload): number {
  const maxSeconds = readNumber(protocol.maxDuration, lastValues);
  return clampToRange(maxSeconds || DURATION_SECONDS.max, DURATION_SECONDS);
}
