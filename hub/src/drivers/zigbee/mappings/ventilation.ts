import { RANGES } from '../../../contract/constants.js';
import type { Feature } from '../deviceList.js';
import {
  clampToRange,
  encodeFlag,
  findControlFlags,
  findGroup,
  findNumeric,
  findSwitches,
  readFlag,
  readNumber,
  type Flag,
  type Payload,
} from '../features.js';
import type { MapDevice } from './mapping.js';

const MAX_LEVEL = RANGES.ventilationLevel.max;
const SPEED_MODES = ['low', 'medium', 'high', ...'123456789'];

/** A fan whose speeds are numbered from 0 (off) to `speedCount`. */
interface Fan {
  features: Feature[];
  speedCount: number;
  readSpeed(values: Payload): number | null;
  encodeSpeed(speed: number): Payload;
}

function createModeFan(control: Flag, mode: Feature, speedModes: string[]): Fan {
  // Where `off` is a mode, the on/off state is an alias that would overwrite the speed.
  const hasOffMode = mode.values?.includes('off');
  return {
    features: [control, mode],
    speedCount: speedModes.length,
    readSpeed(values) {
      if (readFlag(control, values) === false && !hasOffMode) return 0;
      const speed = ['off', ...speedModes].findIndex((name) => name === values[mode.property]);
      return speed < 0 ? null : speed;
    },
    encodeSpeed(speed) {
      const modePayload = { [mode.property]: speedModes[speed - 1] ?? 'off' };
      if (hasOffMode) return modePayload;
      return { ...encodeFlag(control, speed > 0), ...(speed > 0 && modePayload) };
    },
  };
}

function createNumericFan(control: Flag, speedFeature: Feature, speedCount: number): Fan {
  return {
    features: [control, speedFeature],
    speedCount,
    readSpeed: (values) =>
      readFlag(control, values) === false ? 0 : (readNumber(speedFeature, values) ?? null),
    encodeSpeed: (speed) => ({
      ...encodeFlag(control, speed > 0),
      ...(speed > 0 && { [speedFeature.property]: speed }),
    }),
  };
}

function createSwitchedFan(control: Flag): Fan {
  return {
    features: [control],
    speedCount: 1,
    readSpeed(values) {
      const isOn = readFlag(control, values);
      return typeof isOn === 'boolean' ? Number(isOn) : null;
    },
    encodeSpeed: (speed) => encodeFlag(control, speed > 0),
  };
}

function findFan(features: Feature[]): Fan | undefined {
  const group = findGroup(features, 'fan');
  const [control] = [...findControlFlags(group, /state/), ...findSwitches(features)];
  if (!control) return undefined;
  const mode = group.find((feature) => feature.name === 'mode');
  const speedModes = SPEED_MODES.filter((name) => mode?.values?.includes(name));
  if (mode && speedModes.length > 0) return createModeFan(control, mode, speedModes);
  const speed = findNumeric(group, 'speed');
  return speed?.value_max
    ? createNumericFan(control, speed, speed.value_max)
    : createSwitchedFan(control);
}

/** Scales between two step counts; only 0 maps to 0. */
function scaleStep(step: number, fromCount: number, toCount: number): number {
  if (step === 0) return 0;
  return clampToRange(Math.round((step * toCount) / fromCount), { min: 1, max: toCount });
}

export const mapVentilation: MapDevice<'ventilation'> = ({ features, description }) => {
  const fan = findFan(features);
  if (!fan) return undefined;
  const isLikely = fan.features[0]?.group === 'fan' || /ventilation|\bfan\b/i.test(description);
  // With fewer speeds than levels, several levels share a speed; the commanded one is reported.
  let commandedLevel = 0;
  return {
    likelihood: isLikely ? 'high' : 'medium',
    stateFeatures: fan.features,
    capabilities: fan.speedCount > 1 ? { hasLevels: true } : undefined,
    readState(payload, lastValues) {
      if (!fan.features.some((feature) => feature.property in payload)) return {};
      const speed = fan.readSpeed(lastValues);
      if (speed === scaleStep(commandedLevel, MAX_LEVEL, fan.speedCount)) {
        return { level: commandedLevel };
      }
      return { level: speed && scaleStep(speed, fan.speedCount, MAX_LEVEL) };
    },
    encodeCommand({ command, value }) {
      if (command !== 'setLevel') return undefined;
      commandedLevel = value;
      return fan.encodeSpeed(scaleStep(value, MAX_LEVEL, fan.speedCount));
    },
  };
};
