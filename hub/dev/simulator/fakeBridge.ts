import type { Clock } from '../../src/clock.js';
import { parsePayload } from '../../src/drivers/zigbee/bridgeConnection.js';
import { MINUTE_MS } from '../../src/time.js';
import type { Broker, PublishOptions } from './broker.js';
import type { Payload } from './catalogue/deviceModel.js';
import { ACCESS } from './catalogue/exposes.js';
import { createDeviceList } from './deviceList.js';
import type { SimulatedDevice } from './simulatedDevice.js';

const TOPIC_PREFIX = 'zigbee2mqtt/';
const CACHE_SAVE_INTERVAL_MS = 5 * MINUTE_MS;
/** Zone alarms are only ever pushed; no read returns them. */
const UNREADABLE_PROPERTIES = ['water_leak', 'smoke', 'test', 'occupancy'];

function listProperties(device: SimulatedDevice, accessBit: number): unknown[] {
  return device.model.exposes
    .flatMap((expose) => (expose.property ? expose : (expose.features ?? [])))
    .filter(({ access = 0 }) => access & accessBit)
    .map((expose) => expose.property);
}

function filterProperties(values: Payload, predicate: (property: string) => boolean): Payload {
  return Object.fromEntries(Object.entries(values).filter(([property]) => predicate(property)));
}

/** Behaves on MQTT as Zigbee2MQTT 2.15 does, with its defaults: optimistic, cached and QoS 0. */
export class FakeBridge {
  isOnline = true;
  private cache = new Map<SimulatedDevice, Payload>();
  private savedCache = { time: 0, values: new Map<SimulatedDevice, Payload>() };
  private permitJoinEndTime = 0;

  constructor(
    private readonly broker: Broker,
    private readonly clock: Clock,
    private readonly devices: readonly SimulatedDevice[],
  ) {
    broker.onClientMessage((topic, body) => {
      if (!this.isOnline || !topic.startsWith(TOPIC_PREFIX)) return;
      const payload = parsePayload(body);
      if (payload) this.routeMessage(topic.slice(TOPIC_PREFIX.length), payload);
    });
  }

  isPermittingJoin(): boolean {
    return this.isOnline && this.clock.getTime() < this.permitJoinEndTime;
  }

  /** After a crash, the cache that is republished at start-up is the last one saved. */
  setOnline(isOnline: boolean, { isCrash = false } = {}): void {
    this.saveCacheIfDue();
    if (isCrash) this.cache = new Map(this.savedCache.values);
    this.isOnline = isOnline;
    this.permitJoinEndTime = 0;
    this.publishBridgeTopics();
    for (const device of this.cache.keys()) this.publishState(device, {});
  }

  publishBridgeTopics(): void {
    const state = this.isOnline ? 'online' : 'offline';
    this.broker.publishMessage(`${TOPIC_PREFIX}bridge/state`, { state }, { retain: true });
    this.publishDeviceList();
  }

  publishDeviceList(): void {
    const joinedDevices = this.devices.filter((device) => device.networkStatus === 'joined');
    this.publishMessage('bridge/devices', createDeviceList(joinedDevices), { retain: true });
  }

  /** The filter applies to what is stored, so one more message repeats a newly filtered value. */
  publishState(device: SimulatedDevice, values: Payload): void {
    if (!this.isOnline || device.networkStatus !== 'joined') return;
    this.saveCacheIfDue();
    const message = { ...this.cache.get(device), ...values };
    const { filtered_cache: filter = [], qos, retain } = device.options;
    this.cache.set(
      device,
      filterProperties(message, (property) => !filter.includes(property)),
    );
    this.publishMessage(device.friendlyName, message, { qos, retain });
  }

  publishAvailability(device: SimulatedDevice): void {
    const state = device.isUnavailable ? 'offline' : 'online';
    this.publishMessage(`${device.friendlyName}/availability`, { state }, { retain: true });
  }

  renameDevice(device: SimulatedDevice, friendlyName: string): void {
    this.publishMessage(device.friendlyName, '', { retain: true });
    device.friendlyName = friendlyName;
    this.publishDeviceList();
    this.publishState(device, {});
  }

  /** The device joins now, or as soon as joining is permitted. */
  requestJoin(device: SimulatedDevice): void {
    device.networkStatus = this.isPermittingJoin() ? 'joined' : 'pairing';
    if (device.networkStatus === 'pairing') return;
    this.publishDeviceList();
    this.publishEvent('device_joined', device);
    this.publishEvent('device_interview', device, { status: 'started' });
    this.publishEvent('device_interview', device, { status: 'successful', supported: true });
    device.sendValues();
  }

  leaveNetwork(device: SimulatedDevice): void {
    this.deleteDevice(device);
    this.publishEvent('device_leave', device);
  }

  private saveCacheIfDue(): void {
    const time = this.clock.getTime();
    if (time - this.savedCache.time < CACHE_SAVE_INTERVAL_MS) return;
    this.savedCache = { time, values: new Map(this.cache) };
  }

  private deleteDevice(device: SimulatedDevice): void {
    device.networkStatus = 'left';
    this.cache.delete(device);
    this.publishDeviceList();
  }

  private findDevice(id: unknown): SimulatedDevice | undefined {
    return this.devices.find(
      (device) =>
        device.networkStatus === 'joined' &&
        (device.friendlyName === id || device.externalId === id),
    );
  }

  private routeMessage(topic: string, payload: Payload): void {
    const [, requestName] = /^bridge\/request\/(.+)$/.exec(topic) ?? [];
    if (requestName) return this.answerRequest(requestName, payload);
    const [, name, operation] = /^(.+)\/(set|get)$/.exec(topic) ?? [];
    const device = this.findDevice(name);
    if (device && operation === 'set') this.handleSet(device, payload);
    if (device && operation === 'get') this.handleGet(device, payload);
  }

  private handleSet(device: SimulatedDevice, payload: Payload): void {
    device.receivedCommands.push(payload);
    if (device.state.isUnresponsive) return;
    const reported = listProperties(device, ACCESS.report);
    const echo = filterProperties(payload, (property) => reported.includes(property));
    if (device.options.optimistic !== false && Object.keys(echo).length > 0) {
      this.publishState(device, echo);
    }
    device.model.applySet?.(device, payload);
  }

  private handleGet(device: SimulatedDevice, payload: Payload): void {
    const gettable = listProperties(device, ACCESS.get);
    if (!Object.keys(payload).some((property) => gettable.includes(property))) return;
    const properties = Object.keys(device.model.createReport(device));
    device.sendValues(properties.filter((property) => !UNREADABLE_PROPERTIES.includes(property)));
  }

  private answerRequest(name: string, request: Payload): void {
    const response = {
      data: {},
      ...this.executeRequest(name, request),
      transaction: request.transaction,
    };
    this.publishMessage(`bridge/response/${name}`, {
      status: response.error ? 'error' : 'ok',
      ...response,
    });
    for (const device of this.devices) {
      if (device.networkStatus === 'pairing') this.requestJoin(device);
    }
  }

  private executeRequest(name: string, request: Payload): { data?: Payload; error?: string } {
    const { id, time, force, options } = request;
    if (name === 'permit_join') {
      this.permitJoinEndTime = this.clock.getTime() + Number(time) * 1000;
      return { data: { time } };
    }
    const device = this.findDevice(id);
    if (!device) return { error: `Device '${String(id)}' does not exist` };
    if (name === 'device/options') {
      const from = device.options;
      device.options = Object.assign({}, from, options);
      return { data: { id, from, to: device.options, restart_required: false } };
    }
    if (name !== 'device/remove') return { error: `Request '${name}' is not simulated` };
    const isAsleep = device.state.battery !== undefined || device.state.isUnresponsive;
    if (isAsleep && !force) {
      return { error: `Device '${String(id)}' did not answer the leave request` };
    }
    device.options = {};
    this.publishMessage(device.friendlyName, '', { retain: true });
    this.deleteDevice(device);
    return { data: { id, force: Boolean(force) } };
  }

  private publishEvent(type: string, device: SimulatedDevice, details: Payload = {}): void {
    const data = {
      friendly_name: device.friendlyName,
      ieee_address: device.externalId,
      ...details,
    };
    this.publishMessage('bridge/event', { type, data });
  }

  /** Zigbee2MQTT drops what it cannot publish while the broker is down. */
  private publishMessage(topic: string, payload: unknown, options?: PublishOptions): void {
    if (!this.isOnline || !this.broker.isOnline) return;
    this.broker.publishMessage(TOPIC_PREFIX + topic, payload, options);
  }
}
