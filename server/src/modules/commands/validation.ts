import { z } from 'zod';
import { COMMANDS_BY_DEVICE_TYPE, RANGES } from '../../contract/constants.js';
import type { FieldError } from '../../contract/problems.js';
import { createFieldError } from '../../http/problemError.js';
import type { Device } from '../devices/schemas.js';
import type { DeviceCommand } from './schemas.js';

type CommandName = DeviceCommand['command'];

/** Extracts the number to which a command's range applies. */
const RangedValueSchema = z.union([
  z.number(),
  z.object({ relockMinutes: z.number() }).transform((value) => value.relockMinutes),
]);

function isCommandSupported({ type, capabilities }: Device, command: CommandName): boolean {
  if (type === 'light' && command === 'setLevel') return capabilities.hasLevels;
  const supportedCommands: readonly CommandName[] = COMMANDS_BY_DEVICE_TYPE[type];
  return supportedCommands.includes(command);
}

function intersectRanges(range: { min: number; max: number }, deviceRange: typeof range | null) {
  const { min, max } = deviceRange ?? range;
  return { min: Math.max(min, range.min), max: Math.min(max, range.max) };
}

function findValueRange({ type, capabilities }: Device, command: CommandName) {
  switch (command) {
    case 'setLevel':
      return type === 'light' ? RANGES.lightLevel : RANGES.ventilationLevel;
    case 'setSetpoint':
      return intersectRanges(RANGES.setpoint, capabilities.setpointRange);
    case 'setChargeCurrent':
      return intersectRanges(RANGES.chargeCurrent, capabilities.chargeCurrentRange);
    case 'unlockDoor':
      return RANGES.relockMinutes;
    default:
      return undefined;
  }
}

/**
 * Checks a command against the type, capabilities and value range of a device, and returns the
 * error if there is one. `fieldPrefix` is the path to the command, such as `actions.0.`.
 */
export function validateCommand(
  device: Device,
  { command, value }: { command: CommandName; value?: unknown },
  fieldPrefix = '',
): FieldError | undefined {
  if (!isCommandSupported(device, command)) {
    const violation = `must be supported by this ${device.type}, received ${command}`;
    return createFieldError(`${fieldPrefix}command`, 'commandUnsupported', violation);
  }
  const range = findValueRange(device, command);
  const amount = RangedValueSchema.safeParse(value).data;
  if (range && amount !== undefined && (amount < range.min || amount > range.max)) {
    const violation = `must be between ${range.min} and ${range.max}, received ${amount}`;
    return { ...createFieldError(`${fieldPrefix}value`, 'outOfRange', violation), ...range };
  }
  return undefined;
}
