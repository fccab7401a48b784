import { LOAD_DEVICE_TYPES } from '../../contract/constants.js';
import type { DeviceCommand, DeviceType } from '../../contract/schema.js';

/** Half of a thermostat's usual step, to which the driver rounds a setpoint. */
const NUMERIC_TOLERANCE = 0.25;

export type LoadType = (typeof LOAD_DEVICE_TYPES)[number];

/** What the hub can set on a load. A setting is absent if it is unknown or does not apply. */
export interface LoadSettings {
  on?: boolean;
  setpoint?: number;
  currentA?: number;
}

export type SettingName = keyof LoadSettings;
export type SettingValue = boolean | number;

export const SETTING_BY_COMMAND = {
  setPowerState: 'on',
  setSetpoint: 'setpoint',
  setChargeCurrent: 'currentA',
} as const satisfies Record<string, SettingName>;

export type LoadCommand = Extract<DeviceCommand, { command: keyof typeof SETTING_BY_COMMAND }>;

export function isLoadType(type: DeviceType): type is LoadType {
  return LOAD_DEVICE_TYPES.some((loadType) => loadType === type);
}

export function isLoadCommand(command: DeviceCommand): command is LoadCommand {
  return command.command in SETTING_BY_COMMAND;
}

export function isSameValue(first: SettingValue | undefined, second: SettingValue): boolean {
  if (typeof first !== 'number' || typeof second !== 'number') return first === second;
  return Math.abs(first - second) <= NUMERIC_TOLERANCE;
}

/** Ordered so that a charger never runs at a current that was meant for its pause. */
export function listRequiredCommands(reported: LoadSettings, target: LoadSettings): LoadCommand[] {
  const { on, setpoint, currentA } = target;
  const commands: LoadCommand[] = [];
  if (on === false) commands.push({ command: 'setPowerState', value: false });
  if (setpoint !== undefined) commands.push({ command: 'setSetpoint', value: setpoint });
  if (currentA !== undefined) commands.push({ command: 'setChargeCurrent', value: currentA });
  if (on === true) commands.push({ command: 'setPowerState', value: true });
  return commands.filter(
    ({ command, value }) => !isSameValue(reported[SETTING_BY_COMMAND[command]], value),
  );
}
