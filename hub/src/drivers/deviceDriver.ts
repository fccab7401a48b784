import type { Clock } from '../clock.js';
import type {
  DeviceCommand,
  DeviceConfig,
  DeviceReport,
  DeviceType,
  DiscoveredDevice,
  PairingSession,
  TypedDeviceState,
} from '../contract/schema.js';
import type { Logger } from '../logger.js';
import type { KeyValueStore } from '../store/keyValueStore.js';

export interface DriverDependencies<Config> {
  config: Config;
  clock: Clock;
  store: KeyValueStore;
  logger: Logger;
}

export type DeviceState<Type extends DeviceType> = Extract<
  TypedDeviceState,
  { type: Type }
>['state'];

export type DeviceHealth = Pick<
  DeviceReport,
  'battery' | 'isBatteryLow' | 'isTampered' | 'hasFault' | 'roomTempC'
>;

/** One message from a device. It holds only the values that the message carried. */
export type DriverReport = {
  [Type in DeviceType]: {
    deviceId: string;
    type: Type;
    state: Partial<DeviceState<Type>>;
    health: Partial<DeviceHealth>;
    /** The values may be a replay: a retained message or a republished cache. */
    isCached: boolean;
  };
}[DeviceType];

export type DriverCommand =
  | Exclude<DeviceCommand, { command: 'setAutoMode' }>
  | { command: 'setSiren'; value: boolean }
  | { command: 'setOutputs'; value: { leakOutput: boolean; valveClosedOutput: boolean } };

export type DeviceAvailability = 'available' | 'unavailable' | 'leftNetwork';

export interface DriverListener {
  onReport(report: DriverReport): void;
  onAvailabilityChange(deviceId: string, availability: DeviceAvailability): void;
  onNetworkChange(isOnline: boolean): void;
  onDiscoveryChange(): void;
}

/** Translates between one device protocol and Varde's device types. It holds no safety rule. */
export interface DeviceDriver {
  /** Returns at once; the driver connects and reconnects in the background. */
  startDriver(listener: DriverListener): void;
  stopDriver(): Promise<void>;
  /** For the network of `externalId`; without it, for the network of the safety devices. */
  isNetworkOnline(externalId?: string): boolean;
  /** Replaces the set of devices to report on. Valve polarity is applied inside the driver. */
  setDevices(devices: readonly DeviceConfig[]): void;
  /** Undefined until the driver has the device's definition. */
  findDiscoveredDevice(externalId: string): DiscoveredDevice | undefined;
  listDiscoveredDevices(): DiscoveredDevice[];
  /** Rounds to the device's step, as `sendCommand` does. Absent in a driver without thermostats. */
  roundSetpoint?(deviceId: string, setpoint: number): number;
  /**
   * Writes the command to the transport without queueing it and returns whether it was written.
   * Confirmation arrives as a report. A started siren sounds until `setSiren` stops it.
   */
  sendCommand(deviceId: string, command: DriverCommand): boolean;
  /** Resolves with connection settings if the device needs any; rejects if inclusion did not start. */
  startInclusion(type: DeviceType, durationMs: number): Promise<PairingSession['ocpp']>;
  stopInclusion(): Promise<void>;
  removeFromNetwork(externalId: string): Promise<void>;
}
