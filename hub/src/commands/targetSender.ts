import type { CommandSource, DeviceAction } from '../contract/schema.js';
import type { HubContext } from '../hubContext.js';
import { HOUR_MS, SECOND_MS } from '../time.js';

const RETRY_DELAY_MS = 20 * SECOND_MS;
const STATE_REFRESH_TIMEOUT_MS = 90 * SECOND_MS;
/** A failure this soon after the last one belongs to the same outage, and is not logged again. */
const FAILURE_LOG_INTERVAL_MS = HOUR_MS;

/** Sends the commands of a feature that keeps asking for a target until the device reports it. */
export class TargetSender {
  private readonly failures = new Map<string, { value: unknown; uptime: number }>();
  private readonly outages = new Map<string, { lastSeenAt: number | null; uptime: number }>();

  constructor(
    private readonly context: Pick<
      HubContext,
      'clock' | 'commands' | 'devices' | 'driver' | 'home'
    >,
    private readonly source: CommandSource,
  ) {}

  /** False if the action would repeat a pending or just failed one, or supersede another source's. */
  canSendAction(action: DeviceAction): boolean {
    const { clock, commands } = this.context;
    if (!this.isStateCurrent(action.deviceId)) return false;
    const failure = this.failures.get(getFailureKey(action));
    const hasJustFailed = failure && clock.getUptime() - failure.uptime < RETRY_DELAY_MS;
    if (hasJustFailed && failure.value === action.value) return false;
    return commands
      .listPendingCommands(action.deviceId)
      .filter(({ command }) => command === action.command)
      .every(({ source, value }) => source === this.source && value !== action.value);
  }

  sendAction(action: DeviceAction): void {
    const { clock, commands } = this.context;
    const key = getFailureKey(action);
    const failureAgeMs = clock.getUptime() - (this.failures.get(key)?.uptime ?? -Infinity);
    const shouldLogFailure = failureAgeMs > FAILURE_LOG_INTERVAL_MS;
    void commands
      .executeCommand(action, { source: this.source, shouldLogFailure })
      .then(({ status, reason }) => {
        if (status === 'done') this.failures.delete(key);
        else if (reason !== 'superseded') {
          this.failures.set(key, { value: action.value, uptime: clock.getUptime() });
        }
      });
  }

  /** False after an outage until the device reports, since a user may have changed it meanwhile. */
  private isStateCurrent(deviceId: string): boolean {
    const { clock, devices, driver, home } = this.context;
    const lastSeenAt = devices.getLastSeenAt(deviceId);
    if (!driver.isNetworkOnline(home.findDevice(deviceId)?.externalId)) {
      this.outages.set(deviceId, { lastSeenAt, uptime: clock.getUptime() });
    }
    const outage = this.outages.get(deviceId);
    if (!outage || outage.lastSeenAt !== lastSeenAt) return true;
    return clock.getUptime() - outage.uptime >= STATE_REFRESH_TIMEOUT_MS;
  }
}

function getFailureKey({ deviceId, command }: DeviceAction): string {
  return `${deviceId}/${command}`;
}
