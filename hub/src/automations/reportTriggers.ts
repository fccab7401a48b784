import type { Trigger } from '../contract/schema.js';
import type { AppliedReport } from '../devices/deviceRegistry.js';

/** Whether the report is the motion or the unlocking that the trigger waits for. */
export function isTriggeredByReport(
  trigger: Trigger,
  report: AppliedReport,
  origin: { roomId: string | null | undefined; isCommandConfirmation: boolean },
): boolean {
  if (report.isCached) return false;
  if (trigger.kind === 'motion' && report.type === 'motion') {
    return report.state.motion === true && origin.roomId === trigger.params.roomId;
  }
  if (trigger.kind === 'doorUnlocked' && report.type === 'lock') {
    // A lock repeats its state in later reports, and its first report is no unlocking either.
    const isOperation = report.previousState.locked === true || origin.isCommandConfirmation;
    const isSelectedLock = (trigger.params.deviceId ?? report.deviceId) === report.deviceId;
    return report.state.locked === false && isOperation && isSelectedLock;
  }
  return false;
}
