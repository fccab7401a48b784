import type { DeviceConfig, DeviceType, HomeConfig } from '../contract/schema.js';
import { isSafetyDevice } from '../devices/deviceTypes.js';
import type { ValueStore } from '../store/valueStore.js';

const HOME_KEY = 'home';
const RETAINED_DEVICES_KEY = 'protection/retainedDevices';

/**
 * The last configuration from the server. Its device list includes the retained devices: safety
 * devices of a former home, which go on protecting until they are added again.
 */
export class HomeConfigStore {
  private devicesById = new Map<string, DeviceConfig>();
  private devicesByType = new Map<DeviceType, DeviceConfig[]>();

  constructor(private readonly store: ValueStore) {
    this.indexDevices();
  }

  /** Null while the hub is unclaimed. */
  getConfig(): HomeConfig | null {
    return this.store.readValue<HomeConfig | null>(HOME_KEY) ?? null;
  }

  findDevice(deviceId: string): DeviceConfig | undefined {
    return this.devicesById.get(deviceId);
  }

  listDevices(type?: DeviceType): readonly DeviceConfig[] {
    return type ? (this.devicesByType.get(type) ?? []) : [...this.devicesById.values()];
  }

  /** The server does not know a retained device, so no user can control it or resolve its alarm. */
  isRetainedDevice(deviceId: string): boolean {
    return this.listRetainedDevices().some(({ id }) => id === deviceId);
  }

  listRetainedDevices(): DeviceConfig[] {
    return this.store.readValue(RETAINED_DEVICES_KEY) ?? [];
  }

  setConfig(home: HomeConfig): void {
    this.store.stageValue(HOME_KEY, home);
    this.setRetainedDevices(
      this.listRetainedDevices().filter(
        (retained) => !home.devices.some((device) => isSameDevice(device, retained)),
      ),
    );
  }

  releaseHome(): void {
    const safetyDevices = this.listDevices().filter(isSafetyDevice);
    this.store.stageValue(HOME_KEY, null);
    this.setRetainedDevices(safetyDevices.map((device) => ({ ...device, roomId: null })));
  }

  private setRetainedDevices(devices: DeviceConfig[]): void {
    this.store.stageValue(RETAINED_DEVICES_KEY, devices);
    this.indexDevices();
  }

  private indexDevices(): void {
    const devices = [...this.listRetainedDevices(), ...(this.getConfig()?.devices ?? [])];
    this.devicesById = new Map(devices.map((device) => [device.id, device]));
    this.devicesByType = new Map();
    for (const device of this.devicesById.values()) {
      this.devicesByType.set(device.type, [...this.listDevices(device.type), device]);
    }
  }
}

/** A device that is added again has a new id. */
export function isSameDevice(first: DeviceConfig, second: DeviceConfig): boolean {
  return first.externalId === second.externalId && first.type === second.type;
}
