import type { CommandOutcome, DeviceAction } from '../contract/schema.js';
import type { DeviceDriver, DriverReport } from '../drivers/deviceDriver.js';
import { createFailure } from './command.js';

/** Covers floating-point error only: a larger one would accept the previous setpoint. */
const SETPOINT_TOLERANCE_C = 0.05;

/** Returns the outcome that the report proves, or undefined if the command is still pending. */
export function findReportedOutcome(
  action: DeviceAction,
  report: DriverReport,
  driver: DeviceDriver,
): CommandOutcome | undefined {
  if (report.isCached) return undefined;
  if (report.type === 'lock' && report.state.jammed) return createFailure('jammed');
  return matchesTarget(action, report.state, driver) ? { status: 'done' } : undefined;
}

function matchesTarget(
  action: DeviceAction,
  state: Record<string, unknown>,
  driver: DeviceDriver,
): boolean {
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
    case 'setSetpoint': {
      const sentSetpoint = driver.roundSetpoint?.(action.deviceId, action.value) ?? action.value;
      return (
        typeof state.setpoint === 'number' &&
        Math.abs(state.setpoint - sentSetpoint) <= SETPOINT_TOLERANCE_C
      );
    }
    case 'setChargeCurrent':
      return state.currentA === action.value;
    case 'setAutoMode':
      return false;
  }
}
