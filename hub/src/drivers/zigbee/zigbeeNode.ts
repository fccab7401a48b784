import { isDeepStrictEqual } from 'node:util';
import type { DeviceConfig, DiscoveredDevice } from '../../contract/schema.js';
import type { DeviceAvailability, DriverReport } from '../deviceDriver.js';
import { bindDevice, type BoundDevice } from './boundDevice.js';
import type { DeviceDescriptor } from './deviceList.js';
import { describeDevice } from './discovery.js';
import type { Payload } from './features.js';

function isSameBinding(first: DeviceConfig, second: DeviceConfig): boolean {
  return first.id === second.id && first.type === second.type && first.polarity === second.polarity;
}

function omitProperties(payload: Payload, properties: string[]): Payload {
  return Object.fromEntries(Object.entries(payload).filter(([key]) => !properties.includes(key)));
}

/** One physical device. It can back several configured devices, such as a valve and its sensor. */
export class ZigbeeNode {
  devices: BoundDevice[] = [];
  availability: DeviceAvailability = 'available';
  isNewlyJoined = false;
  /** The latest value of each property. Never stored, since it can hold a lock's PIN. */
  lastValues: Payload = {};

  private description: ReturnType<typeof describeDevice> | undefined;
  private cacheFilter: 'unconfirmed' | 'pending' | 'active' = 'unconfirmed';
  /** Until the cache filter is active, the next message repeats these values. */
  private lastLivePayload: Payload = {};
  /** Zigbee2MQTT may still be `optimistic`, and publish a commanded value as the state. */
  private mayEchoCommands = false;

  constructor(public descriptor: DeviceDescriptor) {}

  setDescriptor(descriptor: DeviceDescriptor): void {
    // A definition is missing during a repeated interview; the device must keep working.
    const { friendlyName, isInterviewing } = descriptor;
    const hasLostDefinition = descriptor.features.length === 0 && this.devices.length > 0;
    const next = hasLostDefinition
      ? { ...this.descriptor, friendlyName, isInterviewing }
      : descriptor;
    if (!isDeepStrictEqual(next.features, this.descriptor.features)) this.devices = [];
    this.descriptor = next;
    this.description = undefined;
  }

  /** Returns the devices whose binding is new. */
  bindDevices(configs: DeviceConfig[]): BoundDevice[] {
    const previousDevices = this.devices;
    this.description = undefined;
    this.devices = configs.flatMap(
      (config) =>
        previousDevices.find((device) => isSameBinding(device.config, config)) ??
        bindDevice(config, this.descriptor) ??
        [],
    );
    return this.devices.filter((device) => !previousDevices.includes(device));
  }

  getDiscoveredDevice(): DiscoveredDevice {
    this.description ??= describeDevice(
      this.descriptor,
      this.devices.map(({ config }) => config.type),
    );
    return { isNewlyJoined: this.isNewlyJoined, ...this.description };
  }

  /** Zigbee2MQTT applies a new `filtered_cache` only after it has published one more message. */
  confirmOptions({ wasFilterAlreadySet }: { wasFilterAlreadySet: boolean }): void {
    this.mayEchoCommands = false;
    if (!wasFilterAlreadySet) this.cacheFilter = 'pending';
    else if (this.cacheFilter === 'unconfirmed') this.cacheFilter = 'active';
  }

  /** Options that an earlier request confirmed stay in effect. */
  handleOptionsFailure(): void {
    this.mayEchoCommands = this.cacheFilter === 'unconfirmed';
  }

  /** For a node that left the network: after a new pairing, its old values must raise no alarm. */
  clearValues(): void {
    this.lastValues = {};
    this.lastLivePayload = {};
  }

  /** A retained message can be older than what this process has already received. */
  readRetainedMessage(payload: Payload): DriverReport[] {
    const values = omitProperties(payload, Object.keys(this.lastValues));
    this.lastValues = { ...this.lastValues, ...values };
    return this.devices.map((device) => device.createReport(values, this.lastValues, true));
  }

  /** `isRepublished` is a heuristic, so it never applies to a fresh wet or smoke value. */
  readLiveMessage(payload: Payload, { isRepublished }: { isRepublished: boolean }): DriverReport[] {
    this.lastValues = { ...this.lastValues, ...payload };
    const reports = this.devices.map((device) => {
      const mayBeEcho = this.mayEchoCommands && device.needsConfirmation;
      if (!mayBeEcho && this.hasFreshValue(payload, device.filteredProperties)) {
        return device.createReport(payload, this.lastValues, false);
      }
      const values = omitProperties(payload, device.filteredProperties);
      return device.createReport(values, this.lastValues, isRepublished);
    });
    this.lastLivePayload = payload;
    if (this.cacheFilter === 'pending') this.cacheFilter = 'active';
    return reports;
  }

  private hasFreshValue(payload: Payload, filteredProperties: string[]): boolean {
    return filteredProperties.some(
      (property) =>
        property in payload &&
        (this.cacheFilter === 'active' || payload[property] !== this.lastLivePayload[property]),
    );
  }
}
