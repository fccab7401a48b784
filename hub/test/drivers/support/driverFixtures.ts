import { vi } from 'vitest';
import type {
  DeviceAvailability,
  DriverListener,
  DriverReport,
} from '../../../src/drivers/deviceDriver.js';
import type { KeyValueStore } from '../../../src/store/keyValueStore.js';

export class MemoryStore implements KeyValueStore {
  readonly jsonByKey = new Map<string, string>();

  readValue(key: string) {
    const json = this.jsonByKey.get(key);
    return json && JSON.parse(json);
  }

  writeValue(key: string, value: unknown) {
    this.jsonByKey.set(key, JSON.stringify(value));
    return true;
  }
}

export class RecordingListener implements DriverListener {
  readonly reports: DriverReport[] = [];
  readonly availability = new Map<string, DeviceAvailability>();
  readonly onNetworkChange = vi.fn();
  readonly onDiscoveryChange = vi.fn();
  handleReport = () => {};

  onReport(report: DriverReport) {
    this.reports.push(report);
    this.handleReport();
  }

  onAvailabilityChange(deviceId: string, availability: DeviceAvailability) {
    this.availability.set(deviceId, availability);
  }

  listReports(device: { id: string }) {
    return this.reports.filter((report) => report.deviceId === device.id);
  }

  getLastReport(device: { id: string }) {
    return this.listReports(device).at(-1);
  }

  /** The result of applying every report in order. */
  getState(device: { id: string }) {
    return Object.assign({}, ...this.listReports(device).map((report) => report.state));
  }
}
