import type { CancelTimeout } from '../../clock.js';
import { isSafetyDevice } from '../../devices/deviceTypes.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { MINUTE_MS } from '../../time.js';

const NETWORK_OUTAGE_TIMEOUT_MS = 10 * MINUTE_MS;

/** Raises offline alarms: one per lost safety device, or a single one for the device network. */
export class OfflineMonitor implements Feature {
  private cancelOutageTimeout: CancelTimeout | undefined;
  private hasOutageTimedOut = false;

  constructor(private readonly context: HubContext) {}

  startFeature(): void {
    const { bus, driver } = this.context;
    bus.addListener('networkChanged', (isOnline) => this.handleNetworkChange(isOnline));
    bus.addListener('availabilityChanged', () => this.updateAlarms());
    bus.addListener('configChanged', () => this.updateAlarms());
    this.handleNetworkChange(driver.isNetworkOnline());
  }

  private handleNetworkChange(isOnline: boolean): void {
    this.cancelOutageTimeout?.();
    this.hasOutageTimedOut = false;
    if (isOnline) return this.updateAlarms();
    this.cancelOutageTimeout = this.context.clock.setTimeout(() => {
      this.hasOutageTimedOut = true;
      this.updateAlarms();
    }, NETWORK_OUTAGE_TIMEOUT_MS);
  }

  private updateAlarms(): void {
    const { alarms, driver, home } = this.context;
    const config = home.getConfig();
    if (!config) return;
    if (driver.isNetworkOnline()) {
      alarms.setCondition('offline', null, false);
      for (const { id } of config.devices.filter(isSafetyDevice)) this.updateDeviceAlarm(id);
    } else if (this.hasOutageTimedOut) {
      alarms.setCondition('offline', null, true, { offlineCause: 'deviceNetwork' });
    }
  }

  private updateDeviceAlarm(deviceId: string): void {
    const { alarms, devices } = this.context;
    const availability = devices.getAvailability(deviceId);
    if (availability !== 'available') {
      alarms.setCondition('offline', deviceId, true, { offlineCause: availability });
    } else if (alarms.findAlarm('offline', deviceId)?.isCausePresent === null) {
      // After a database loss `available` is only the default, which must not clear the alarm.
      devices.setAvailability(deviceId, 'unresponsive');
    } else {
      alarms.setCondition('offline', deviceId, false);
    }
  }
}
