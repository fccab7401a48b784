import { RANGES } from '../../../contract/constants.js';
import {
  clampToRange,
  encodeFlag,
  findControlFlags,
  findGroup,
  findNumeric,
  findSwitches,
  readFlag,
  readNumber,
} from '../features.js';
import type { MapDevice } from './mapping.js';

const DEFAULT_MAX_BRIGHTNESS = 254;
const LIT_LEVELS = { min: 1, max: RANGES.lightLevel.max };

export const mapLight: MapDevice<'light'> = ({ features }) => {
  const group = findGroup(features, 'light');
  const [control] = [...findControlFlags(group, /^state(_|$)/), ...findSwitches(features)];
  if (!control) return undefined;
  const brightness = findNumeric(group, 'brightness');
  const brightnessPerLevel = (brightness?.value_max || DEFAULT_MAX_BRIGHTNESS) / LIT_LEVELS.max;
  return {
    likelihood: control.group === 'light' ? 'high' : 'medium',
    stateFeatures: [control, brightness],
    capabilities: brightness && { hasLevels: true },
    readState(payload) {
      const value = readNumber(brightness, payload);
      return {
        on: readFlag(control, payload),
        level: value && clampToRange(Math.round(value / brightnessPerLevel), LIT_LEVELS),
      };
    },
    encodeCommand({ command, value }) {
      if (command === 'setPowerState') return encodeFlag(control, value);
      if (command !== 'setLevel' || !brightness) return undefined;
      if (value === 0) return encodeFlag(control, false);
      return {
        ...encodeFlag(control, true),
        [brightness.property]: Math.round(value * brightnessPerLevel),
      };
    },
  };
};
