import type { DeviceConfig } from '../contract/schema.js';
import type { Feature } from '../feature.js';
import { isSameDevice } from '../home/homeConfigStore.js';
import type { HubContext } from '../hubContext.js';
import { RequestError } from '../sync/requestRouter.js';
import type { AlarmRecord } from './alarmRegistry.js';

/** Applies the server's decisions to the alarm records: silence, resolve, removal and release. */
export class AlarmSync implements Feature {
  private retainedDevices: DeviceConfig[];

  constructor(private readonly context: HubContext) {
    this.retainedDevices = context.home.listRetainedDevices();
  }

  startFeature(): void {
    const { alarms, bus, devices, home, requests } = this.context;
    requests.setHandler('silenceAlarm', ({ triggerId }) => {
      const record = alarms.listAlarms().find((record) => record.triggerId === triggerId);
      if (!record) throw new RequestError('triggerOutdated');
      alarms.setSilenced(record, true);
    });
    bus.addListener('configChanged', () => this.applyConfig());
    bus.addListener('availabilityChanged', (deviceId) => {
      // No user can remove a retained device, so leaving the network counts as its removal.
      if (home.isRetainedDevice(deviceId) && devices.getAvailability(deviceId) === 'leftNetwork') {
        this.deleteAlarms((record) => record.deviceId === deviceId);
      }
    });
    bus.addListener('homeReleasing', () => this.deleteAlarms((record) => !isLeakOrSmoke(record)));
  }

  private applyConfig(): void {
    const { alarms, home } = this.context;
    for (const device of this.retainedDevices) {
      if (!home.isRetainedDevice(device.id)) this.transferAlarms(device);
    }
    this.retainedDevices = home.listRetainedDevices();
    const hasSource = ({ deviceId }: { deviceId: string | null }) =>
      deviceId === null || home.findDevice(deviceId) !== undefined;
    this.deleteAlarms((record) => !hasSource(record));
    for (const trigger of home.getConfig()?.alarmTriggers ?? []) {
      if (hasSource(trigger)) alarms.applyServerTrigger(trigger);
    }
  }

  /** The server never saw a retained device's triggers, so a present cause triggers anew. */
  private transferAlarms(retainedDevice: DeviceConfig): void {
    const { alarms, home } = this.context;
    const addedDevice = home.listDevices().find((device) => isSameDevice(device, retainedDevice));
    const records = alarms.listAlarms().filter(({ deviceId }) => deviceId === retainedDevice.id);
    for (const record of records) {
      alarms.deleteAlarm(record);
      if (!addedDevice || !isLeakOrSmoke(record)) continue;
      if (record.isCausePresent) alarms.triggerAlarm(record.alarmType, addedDevice.id);
      else alarms.clearAlarm(record.alarmType, addedDevice.id);
    }
  }

  private deleteAlarms(predicate: (record: AlarmRecord) => boolean): void {
    const { alarms } = this.context;
    for (const record of alarms.listAlarms().filter(predicate)) alarms.deleteAlarm(record);
  }
}

function isLeakOrSmoke({ alarmType }: AlarmRecord): boolean {
  return alarmType === 'leak' || alarmType === 'smoke';
}
