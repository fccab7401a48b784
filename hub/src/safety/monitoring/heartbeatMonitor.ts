import { isSafetyDevice } from '../../devices/deviceTypes.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { HOUR_MS, MINUTE_MS } from '../../time.js';

const UNRESPONSIVE_AFTER_MS = 25 * HOUR_MS;
const IDLE_TIMES_KEY = 'heartbeat/idleMs';

/**
 * Marks a safety device as unresponsive after 25 h without a report. Only time with the device
 * network online counts, so neither an outage nor a clock jump marks every device.
 */
export class HeartbeatMonitor implements Feature {
  private idleMsByDeviceId: Record<string, number>;
  private countedUntilUptime: number;
  private isListening = false;

  constructor(private readonly context: HubContext) {
    this.idleMsByDeviceId = context.store.readValue(IDLE_TIMES_KEY) ?? {};
    this.countedUntilUptime = context.clock.getUptime();
  }

  startFeature(): void {
    const { bus, clock } = this.context;
    bus.addListener('deviceReported', (report) => {
      if (report.isCached || !isSafetyDevice(report)) return;
      // Negative, because the next count adds the whole interval.
      this.idleMsByDeviceId[report.deviceId] = -this.getUncountedMs();
    });
    bus.addListener('networkChanged', (isOnline) => {
      this.countIdleTime();
      this.isListening = isOnline;
    });
    clock.setInterval(() => this.countIdleTime(), MINUTE_MS);
  }

  private getUncountedMs(): number {
    return this.isListening ? this.context.clock.getUptime() - this.countedUntilUptime : 0;
  }

  private countIdleTime(): void {
    const { clock, devices, home, store } = this.context;
    const elapsedMs = this.getUncountedMs();
    const safetyDevices = home.listDevices().filter(isSafetyDevice);
    this.countedUntilUptime = clock.getUptime();
    this.idleMsByDeviceId = Object.fromEntries(
      safetyDevices.map(({ id }) => [id, (this.idleMsByDeviceId[id] ?? 0) + elapsedMs]),
    );
    store.deferValue(IDLE_TIMES_KEY, this.idleMsByDeviceId);
    for (const [deviceId, idleMs] of Object.entries(this.idleMsByDeviceId)) {
      if (idleMs >= UNRESPONSIVE_AFTER_MS && devices.getAvailability(deviceId) === 'available') {
        devices.setAvailability(deviceId, 'unresponsive');
      }
    }
  }
}
