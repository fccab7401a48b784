/** The commands that an automation can send to each device type, with their initial values. */
import { RANGES } from '@/api/constants';
import type { DeviceCommand } from '@/api/schema';
import { DEFAULT_SETPOINT_C } from './controls/SetpointDial';
import {
  clampToRange,
  getChargeCurrentRange,
  getSetpointRange,
  type DeviceHardware,
} from './ranges';

const DEFAULT_LIGHT_LEVEL = 60;
const DEFAULT_CHARGE_CURRENT_A = 16;

export function listSwitchCommands(): DeviceCommand[] {
  return [
    { command: 'setPowerState', value: true },
    { command: 'setPowerState', value: false },
  ];
}

export function listLightCommands({ capabilities }: DeviceHardware): DeviceCommand[] {
  if (!capabilities.hasLevels) return listSwitchCommands();
  return [...listSwitchCommands(), { command: 'setLevel', value: DEFAULT_LIGHT_LEVEL }];
}

export function listHeatingCommands(device: DeviceHardware): DeviceCommand[] {
  const value = clampToRange(DEFAULT_SETPOINT_C, getSetpointRange(device));
  return [{ command: 'setSetpoint', value }];
}

export function listChargerCommands(device: DeviceHardware): DeviceCommand[] {
  const value = clampToRange(DEFAULT_CHARGE_CURRENT_A, getChargeCurrentRange(device));
  return [...listSwitchCommands(), { command: 'setChargeCurrent', value }];
}

export function listVentilationCommands(): DeviceCommand[] {
  return [
    { command: 'setLevel', value: RANGES.ventilationLevel.max },
    { command: 'setAutoMode', value: true },
  ];
}
