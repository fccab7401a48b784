import { COMMANDS_BY_DEVICE_TYPE, RANGES } from '../contract/constants.js';
import type {
  CommandOutcome,
  DeviceAction,
  DeviceCapabilities,
  DeviceType,
} from '../contract/schema.js';
import { createFailure } from './command.js';

type Range = NonNullable<CommandOutcome['range']>;

/**
 * Returns the failure if the device cannot take the command or its value. Deriving capabilities is
 * slow, so `findCapabilities` is called only when needed, and never for `closeValve`.
 */
export function validateAction(
  action: DeviceAction,
  type: DeviceType,
  findCapabilities: () => DeviceCapabilities | undefined,
): CommandOutcome | undefined {
  const supportedCommands: readonly string[] = COMMANDS_BY_DEVICE_TYPE[type];
  if (!supportedCommands.includes(action.command)) return createFailure('commandUnsupported');
  switch (action.command) {
    case 'setLevel':
      if (type === 'ventilation') return validateInteger(action.value, RANGES.ventilationLevel);
      if (findCapabilities()?.hasLevels === false) return createFailure('commandUnsupported');
      return validateInteger(action.value, RANGES.lightLevel);
    case 'setSetpoint':
      return validateNumber(
        action.value,
        intersectRanges(RANGES.setpoint, findCapabilities()?.setpointRange),
      );
    case 'setChargeCurrent':
      return validateInteger(
        action.value,
        intersectRanges(RANGES.chargeCurrent, findCapabilities()?.chargeCurrentRange),
      );
    case 'unlockDoor':
      return validateInteger(getRelockMinutes(action), RANGES.relockMinutes);
    default:
      return undefined;
  }
}

export function getRelockMinutes(action: Extract<DeviceAction, { command: 'unlockDoor' }>): number {
  return action.value?.relockMinutes ?? RANGES.relockMinutes.min;
}

function validateInteger(value: number, range: Range): CommandOutcome | undefined {
  return Number.isInteger(value) ? validateNumber(value, range) : createFailure('invalidValue');
}

function validateNumber(value: number, range: Range): CommandOutcome | undefined {
  if (value >= range.min && value <= range.max) return undefined;
  return { ...createFailure('outOfRange'), range };
}

function intersectRanges(range: Range, deviceRange: Range | null | undefined): Range {
  if (!deviceRange) return range;
  return { min: Math.max(range.min, deviceRange.min), max: Math.min(range.max, deviceRange.max) };
}
