import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import type { ModelName } from '../../../dev/simulator/catalogue/index.js';
import { startSimulatedHome, type SimulatedHome } from '../../../dev/simulator/simulatedHome.js';
import type { DeviceConfig, DeviceType } from '../../../src/contract/schema.js';
import type { DeviceDriver, DriverCommand } from '../../../src/drivers/deviceDriver.js';
import { createProductionDriver } from '../../../src/drivers/productionDriver.js';
import { createLoggerSpy } from '../../support/loggerSpy.js';
import { ManualClock } from '../../support/manualClock.js';
import { waitUntil } from '../../support/waitUntil.js';
import { MemoryStore, RecordingListener } from './driverFixtures.js';

/** The production driver against the simulator. Both stop when the test ends. */
export async function startDriverHarness() {
  const clock = new ManualClock();
  const harness = new DriverHarness(clock, await startSimulatedHome({ clock }));
  onTestFinished(async () => {
    await harness.driver.stopDriver();
    await harness.simulator.stopSimulation();
  });
  await harness.startDriver();
  return harness;
}

export class DriverHarness {
  readonly store = new MemoryStore();
  readonly listener = new RecordingListener();
  readonly logger = createLoggerSpy();
  driver!: DeviceDriver;
  configs: DeviceConfig[] = [];
  private customExternalId: string | undefined;

  constructor(
    readonly clock: ManualClock,
    readonly simulator: SimulatedHome,
  ) {}

  async startDriver() {
    const { clock, store, logger } = this;
    const config = {
      hubSerial: 'VRD-7K3M-9QXT-2HFA',
      mqttUrl: this.simulator.mqttUrl,
      mqttBaseTopic: 'zigbee2mqtt',
      ocppHost: '127.0.0.1',
      ocppPort: 0,
    };
    this.driver = createProductionDriver({ config, clock, store, logger });
    this.driver.setDevices(this.configs);
    this.driver.startDriver(this.listener);
    await this.waitUntilOnline();
  }

  async restartBroker(runDuringOutage?: () => void) {
    await this.simulator.setBrokerOnline(false);
    await waitUntil(() => !this.driver.isNetworkOnline());
    runDuringOutage?.();
    await this.simulator.setBrokerOnline(true);
    await this.waitUntilOnline();
  }

  private async waitUntilOnline() {
    await waitUntil(() => this.driver.isNetworkOnline());
    await this.simulator.flush();
  }

  async addDevice(modelName: ModelName, overrides: Partial<DeviceConfig> = {}) {
    const device = this.simulator.addDevice(modelName);
    await this.simulator.flush();
    const { id } = await this.configureDevice(device, device.model.types[0]!, overrides);
    return Object.assign(device, { id });
  }

  /** Replaces the device list with one device, named `custom`, that no model simulates. */
  async publishDefinition(exposes: unknown[], description = 'Device') {
    this.customExternalId ??= this.registerAddress();
    const definition = { vendor: 'Acme', model: 'X1', description, exposes };
    const entry = { ieee_address: this.customExternalId, friendly_name: 'custom', definition };
    await this.publishMessage('bridge/devices', [entry]);
    return this.driver.findDiscoveredDevice(this.customExternalId)!;
  }

  /** The bridge accepts options only for an address that it knows. Publishes no message. */
  private registerAddress() {
    this.simulator.network.isOnline = false;
    const { externalId } = this.simulator.addDevice('remote');
    this.simulator.network.isOnline = true;
    return externalId;
  }

  async configureDevice(
    { externalId }: { externalId: string },
    type: DeviceType,
    overrides: Partial<DeviceConfig> = {},
  ) {
    const config = {
      id: randomUUID(),
      externalId,
      type,
      roomId: null,
      polarity: null,
      ...overrides,
    };
    await this.setConfigs([...this.configs, config]);
    return config;
  }

  async setConfigs(configs: DeviceConfig[]) {
    this.configs = configs;
    this.driver.setDevices(configs);
    await this.simulator.flush();
  }

  async sendCommand(device: { id: string }, command: DriverCommand) {
    const isWritten = this.driver.sendCommand(device.id, command);
    await this.simulator.flush();
    return isWritten;
  }

  async runAction(
    device: { runAction(name: string, value?: unknown): void },
    name: string,
    value?: unknown,
  ) {
    device.runAction(name, value);
    await this.simulator.flush();
  }

  async publishMessage(topic: string, payload: unknown, options?: { retain: boolean }) {
    this.simulator.publishRaw(`zigbee2mqtt/${topic}`, payload, options);
    await this.simulator.flush();
  }

  advanceTime(durationMs: number) {
    return this.clock.advanceTime(durationMs, () => this.simulator.flush());
  }
}
