import type { CommandOutcome, DeviceAction } from '../contract/schema.js';
import type { DriverReport } from '../drivers/deviceDriver.js';
import { createFailure } from './command.js';

/** Thermostats round a setpoint to their own step. */
const SETPOINT_TOLERANCE_C = 0.5;

/** Returns the outcome that the report proves, or undefined if the command is still pending. */
export function findReportedOutcome(
  action: DeviceAction,
  report: DriverReport,
): CommandOutcome | undefined {
  if (report.isCached) return undefined;
  if (report.type === 'lock' && report.state.jammed) return createFailure('jammed');
  return matchesTarget(action, report.state) ? { status: 'done' } : undefined;
}

function matchesTarget(action: DeviceAction, state: Record<string, unknown>): boolean {
  switch (action.command) {
    case 'openValve':
      return state.position === 'open';
    case 'closeValve':
      return state.position === 'closed';
    case 'lockDoor':
      return state.locked === true;
    case 'unlockDoor':
      return state.locked === false;
    case 'setPowerState':
      return state.on === action.value;
    case 'setLevel':
      return state.on === false ? action.value === 0 : state.level === action.value;
    case 'setSetpoint':
      return (
        typeof state.setpoint === 'number' &&
        Math.abs(state.setpoint - action.value) <= SETPOINT_TOLERANCE_C
      );
    case 'setChargeCurrent':
      return state.currentA === action.value;
    case 'setAutoMode':
      return false;
  }
}
