import { EventEmitter } from 'node:events';
import { Socket } from 'node:net';
import { connect, type IClientPublishOptions, type MqttClient } from 'mqtt';
import type { Payload, ZigbeeDevice } from './zigbeeDevices';

const BASE_TOPIC = 'zigbee2mqtt';
const SUBSCRIPTIONS = ['+/set', '+/get', 'bridge/request/#'];
const RECONNECT_PERIOD_MS = 200;

/** A fake Zigbee2MQTT that is a client of a real broker. Its devices obey at once. */
export class ZigbeeBridge extends EventEmitter<{ command: [ZigbeeDevice, Payload] }> {
  private readonly devices = new Map<unknown, ZigbeeDevice>();
  private readonly client: MqttClient;
  private connectionCount = 0;

  constructor(mqttUrl: string) {
    super();
    this.client = connect(mqttUrl, {
      reconnectPeriod: RECONNECT_PERIOD_MS,
      queueQoSZero: false,
      resubscribe: false,
    });
    this.client.on('connect', () => this.handleConnect());
    this.client.on('message', (topic, body) => this.routeMessage(topic, JSON.parse(String(body))));
    // The client reconnects when the broker returns.
    this.client.on('error', () => {});
  }

  joinDevice(device: ZigbeeDevice): void {
    this.devices.set(device.externalId, device);
    this.publishDeviceList();
  }

  /** Changes the physical state and reports it, at the QoS that the hub has configured. */
  async reportState(device: ZigbeeDevice, change: Payload = {}): Promise<void> {
    Object.assign(device.state, change);
    await this.publishMessage(device.externalId, device.state, { qos: device.options.qos ?? 0 });
  }

  /** Repeats `reportState` until a broker process has both received the report and saved. */
  async reportStateDurably(device: ZigbeeDevice, change: Payload): Promise<void> {
    let initialConnectionCount;
    do {
      initialConnectionCount = this.connectionCount;
      await this.reportState(device, change);
      await this.saveBroker();
    } while (this.connectionCount !== initialConnectionCount);
  }

  /** Mosquitto saves after it acknowledges a retained message, and before it reads the next. */
  async saveBroker(): Promise<void> {
    await this.client.publishAsync('test/save', 'start', { qos: 1, retain: true });
    await this.client.publishAsync('test/save', 'end', { qos: 1 });
  }

  stopBridge(): Promise<void> {
    return this.client.endAsync(true);
  }

  private handleConnect(): void {
    this.connectionCount += 1;
    if (this.client.stream instanceof Socket) this.client.stream.setNoDelay(true);
    this.client.subscribe(SUBSCRIPTIONS.map((topic) => `${BASE_TOPIC}/${topic}`));
    void this.publishMessage('bridge/state', { state: 'online' }, { retain: true });
    this.publishDeviceList();
  }

  private routeMessage(topic: string, payload: Payload): void {
    const [, name, operation, ...requestPath] = topic.split('/');
    if (operation === 'request') return this.answerRequest(requestPath.join('/'), payload);
    const device = this.devices.get(name);
    if (!device) return;
    if (operation === 'set') {
      device.receivedCommands.push({ payload, receivedAtMs: performance.now() });
      Object.assign(device.state, payload);
      this.emit('command', device, payload);
    }
    void this.reportState(device);
  }

  private answerRequest(name: string, { id, options, transaction }: Payload): void {
    const device = this.devices.get(id);
    const data = { from: { ...device?.options } };
    if (device) Object.assign(device.options, options);
    void this.publishMessage(`bridge/response/${name}`, { status: 'ok', data, transaction });
  }

  private publishDeviceList(): void {
    const entries = [...this.devices.values()].map(({ externalId, definition }) => ({
      ieee_address: externalId,
      friendly_name: externalId,
      definition,
    }));
    void this.publishMessage('bridge/devices', entries, { retain: true });
  }

  /** A QoS 0 message is dropped while the broker is down; a QoS 1 message waits for it. */
  private publishMessage(topic: string, payload: object, options?: IClientPublishOptions) {
    return new Promise((resolve) => {
      this.client.publish(`${BASE_TOPIC}/${topic}`, JSON.stringify(payload), options, resolve);
    });
  }
}
