import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import type { ModelName } from '../../dev/simulator/catalogue/index.js';
import type { SimulatedDevice } from '../../dev/simulator/simulatedDevice.js';
import { startSimulatedHome, type SimulatedHome } from '../../dev/simulator/simulatedHome.js';
import { loadConfig } from '../../src/config.js';
import type {
  CommandOutcome,
  DeviceCommand,
  DeviceConfig,
  DeviceType,
  HomeConfig,
} from '../../src/contract/schema.js';
import { createHub, type Hub } from '../../src/createHub.js';
import type { HubRequest, RequestName } from '../../src/sync/requestRouter.js';
import { createDataDirectory } from './dataDirectory.js';
import { FakeServer } from './fakeServer.js';
import { buildHomeConfig } from './homeConfig.js';
import { createLoggerSpy } from './loggerSpy.js';
import { ManualClock } from './manualClock.js';
import { waitUntil } from './waitUntil.js';

export const USER_ID = '5b1f0c52-7d0e-4a53-9c1b-2f6a8e4d7c30';

/** Starts a claimed hub with no devices. It stops when the test ends. */
export async function startHubHarness(
  options: { startTime?: string; home?: Partial<HomeConfig> } = {},
) {
  const clock = new ManualClock(options.startTime);
  const server = new FakeServer();
  const [serverUrl, simulator] = await Promise.all([
    server.startListening(),
    startSimulatedHome({ clock }),
  ]);
  const harness = new HubHarness(
    clock,
    simulator,
    server,
    serverUrl,
    buildHomeConfig(options.home),
  );
  onTestFinished(() => harness.stopAll());
  await harness.startHub();
  return harness;
}

/** The real hub and its production driver, between the simulator and a fake server. */
export class HubHarness {
  readonly dataDirectory = createDataDirectory();
  readonly logger = createLoggerSpy();
  private hub: Hub | undefined;
  private isClaimed = true;
  private isStopped = false;
  private configVersion = 0;

  constructor(
    readonly clock: ManualClock,
    readonly simulator: SimulatedHome,
    readonly server: FakeServer,
    private readonly serverUrl: string,
    public home: HomeConfig,
  ) {}

  async startHub() {
    const config = loadConfig({
      SERVER_URL: this.serverUrl,
      HUB_SERIAL: 'VRD-7K3M-9QXT-2HFA',
      HUB_SECRET: 'test-secret',
      MQTT_URL: this.simulator.mqttUrl,
      DATA_DIRECTORY: this.dataDirectory,
      OCPP_HOST: '127.0.0.1',
      OCPP_PORT: '0',
    });
    this.hub = createHub({ config, clock: this.clock, logger: this.logger });
    const { broker } = this.simulator;
    await Promise.all([broker.isOnline && broker.waitForSubscription(), this.hub.startHub()]);
    if (this.server.isAcceptingConnections) await this.awaitServerConnection();
    await this.flushTraffic();
  }

  async stopHub() {
    await this.hub?.stopHub();
    this.hub = undefined;
    await waitUntil(() => !this.server.isHubConnected());
  }

  async restartHub(downtimeMs = 0) {
    await this.stopHub();
    await this.advanceTime(downtimeMs);
    await this.startHub();
  }

  async stopAll() {
    if (this.isStopped) return;
    this.isStopped = true;
    await this.stopHub();
    await Promise.all([this.server.stopListening(), this.simulator.stopSimulation()]);
  }

  async stopServer() {
    this.server.isAcceptingConnections = false;
    this.logger.warn.mockClear();
    this.server.socket?.disconnect(true);
    await waitUntil(() => this.logger.warn.mock.calls.length > 0);
  }

  /** Advances the clock until the hub has reconnected. */
  async startServer() {
    this.server.isAcceptingConnections = true;
    await waitUntil(async () => {
      await this.advanceTime(250);
      return this.server.isHubConnected();
    });
    await this.sendConfig();
  }

  /** Adds a device to the simulator and to the configuration. `id` is its Varde device id. */
  async addDevice(model: ModelName, type: DeviceType, overrides: Partial<DeviceConfig> = {}) {
    const device = this.simulator.addDevice(model, { room: overrides.roomId ?? 'Hall' });
    await this.flushTraffic();
    const id = await this.configureDevice({ externalId: device.externalId, type, ...overrides });
    return Object.assign(device, { id });
  }

  async configureDevice(device: Pick<DeviceConfig, 'externalId' | 'type'> & Partial<DeviceConfig>) {
    const deviceConfig = { id: randomUUID(), roomId: null, polarity: null, ...device };
    await this.updateConfig({ devices: [...this.home.devices, deviceConfig] });
    return deviceConfig.id;
  }

  async removeDevice(device: { id: string }) {
    await this.updateConfig({ devices: this.home.devices.filter(({ id }) => id !== device.id) });
  }

  async runAction(device: SimulatedDevice, name: string, value?: unknown) {
    device.runAction(name, value);
    await this.flushTraffic();
  }

  /** Publishes on the device's state topic without changing the simulated device. */
  async publishReport(device: SimulatedDevice, payload: object) {
    this.simulator.publishRaw(`zigbee2mqtt/${device.friendlyName}`, payload);
    await this.flushTraffic();
  }

  async addRoom() {
    const room = { id: randomUUID(), isFrostWarningEnabled: true };
    await this.updateConfig({ rooms: [...this.home.rooms, room] });
    return room.id;
  }

  async updateConfig(changes: Partial<HomeConfig>) {
    this.home = { ...this.home, ...changes };
    this.isClaimed = true;
    await this.sendConfig();
  }

  async releaseHub() {
    this.isClaimed = false;
    await this.sendConfig();
  }

  async sendRequest<Name extends RequestName>(name: Name, request: HubRequest<Name>) {
    const envelope = await this.server.sendRequest(name, request);
    await this.flushTraffic();
    return envelope;
  }

  /** Sends a user's command. `outcome` is undefined until the command has finished. */
  async sendCommand(device: { id: string }, command: DeviceCommand) {
    const result: { commandId: string; outcome?: CommandOutcome } = { commandId: randomUUID() };
    const action = { deviceId: device.id, ...command };
    void this.server
      .sendRequest('executeCommand', { commandId: result.commandId, userId: USER_ID, action })
      .then((envelope) => {
        if (envelope.ok) result.outcome = envelope.response as CommandOutcome;
      });
    await this.server.flushMessages();
    await this.flushTraffic();
    return result;
  }

  /** Resolves when hub, devices and server have handled all messages between them. */
  async flushTraffic() {
    do await this.simulator.flush();
    while (await this.server.flushMessages());
  }

  async advanceTime(durationMs: number) {
    await this.flushTraffic();
    await this.clock.advanceTime(durationMs, () => this.flushTraffic());
  }

  private async awaitServerConnection() {
    await waitUntil(() => this.server.isHubConnected());
    await this.sendConfig();
  }

  private async sendConfig() {
    this.configVersion += 1;
    const home = this.isClaimed ? this.home : null;
    const envelope = await this.sendRequest('applyConfig', { version: this.configVersion, home });
    if (!envelope.ok) throw new Error(`applyConfig failed with code ${envelope.code}`);
  }
}
