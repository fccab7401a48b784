import { LOW_BATTERY_PERCENT } from '../../contract/constants.js';
import type { AppliedReport } from '../../devices/deviceRegistry.js';
import type { DeviceHealth } from '../../drivers/deviceDriver.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';

/** A battery reading moves by a few percent with temperature and load. */
const BATTERY_RECOVERY_PERCENT = 20;

const PROBLEM_FIELDS = [
  { problem: 'tamper', field: 'isTampered' },
  { problem: 'fault', field: 'hasFault' },
] as const;

/** Raises low-battery alarms and logs tamper and fault reports. */
export class HealthMonitor implements Feature {
  constructor(private readonly context: HubContext) {}

  startFeature(): void {
    const { alarms, bus, devices } = this.context;
    bus.addListener('deviceReported', (report) => {
      const isLow = isBatteryDepleted(devices.getHealth(report.deviceId));
      if (isLow !== undefined) alarms.setCondition('lowBattery', report.deviceId, isLow);
      this.logProblemChanges(report);
    });
  }

  private logProblemChanges({ deviceId, health, previousHealth }: AppliedReport): void {
    for (const { problem, field } of PROBLEM_FIELDS) {
      const isPresent = health[field];
      const wasPresent = previousHealth[field] ?? false;
      if (typeof isPresent !== 'boolean' || isPresent === wasPresent) continue;
      this.context.outbox.appendEvent({
        type: 'deviceProblemChanged',
        deviceId,
        problem,
        isPresent,
      });
    }
  }
}

/** Undefined when the battery is unknown or between the two thresholds. */
function isBatteryDepleted({ battery, isBatteryLow }: DeviceHealth): boolean | undefined {
  if (isBatteryLow || battery === null) return isBatteryLow ?? undefined;
  if (battery < LOW_BATTERY_PERCENT) return true;
  return battery >= BATTERY_RECOVERY_PERCENT ? false : undefined;
}
