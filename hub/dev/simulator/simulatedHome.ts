import type { CancelTimeout, Clock } from '../../src/clock.js';
import type { Actions } from './actions.js';
import { Broker, type PublishOptions } from './broker.js';
import { Building } from './building.js';
import { CATALOGUE, type ModelName } from './catalogue/index.js';
import { FakeBridge } from './fakeBridge.js';
import type { ChargerOptions, SimulatedCharger } from './ocpp/simulatedCharger.js';
import {
  CHECK_IN_INTERVAL_MS,
  SimulatedDevice,
  type DeviceHost,
  type DeviceIdentity,
} from './simulatedDevice.js';

const STEP_MS = 10_000;

interface HomeOptions {
  clock: Clock;
  /** Whether the air and the base load change by themselves. Off, tests get constant values. */
  isDynamic?: boolean;
}

type Placement = Omit<DeviceIdentity, 'modelName'>;

/** A broker, a fake Zigbee2MQTT and the devices behind it. */
export class SimulatedHome implements DeviceHost {
  readonly clock: Clock;
  readonly building: Building;
  readonly network: FakeBridge;
  readonly devices: SimulatedDevice[] = [];
  readonly chargers: SimulatedCharger[] = [];
  private cancelStep: CancelTimeout | undefined;

  constructor(
    readonly broker: Broker,
    readonly mqttUrl: string,
    { clock, isDynamic = false }: HomeOptions,
  ) {
    const listEffects = () => this.listAllDevices().map((device) => device.getEffect());
    this.clock = clock;
    this.building = new Building(listEffects, isDynamic, clock.getTime());
    this.network = new FakeBridge(broker, clock, this.devices);
    this.network.publishBridgeTopics();
    this.scheduleStep();
  }

  /** Adds a device that is already on the network. */
  addDevice(modelName: ModelName, placement: Placement = {}): SimulatedDevice {
    const device = this.createDevice(modelName, placement);
    device.networkStatus = 'joined';
    this.network.publishDeviceList();
    device.sendValues();
    return device;
  }

  /** Adds a device that joins now, or as soon as joining is permitted. */
  pressPairingButton(modelName: ModelName, placement: Placement = {}): SimulatedDevice {
    const device = this.createDevice(modelName, placement);
    this.network.requestJoin(device);
    return device;
  }

  /** Creates a device that is not on the network. */
  createDevice(modelName: ModelName, placement: Placement): SimulatedDevice {
    const device = new SimulatedDevice(this, CATALOGUE[modelName], { ...placement, modelName });
    this.building.advanceTime(this.clock.getTime());
    this.devices.push(device);
    device.updateMeasurements();
    this.scheduleStep();
    return device;
  }

  /** The charger keeps trying to connect until the hub accepts it. */
  async connectCharger(options: ChargerOptions): Promise<SimulatedCharger> {
    // Imported on demand, since ocpp-rpc is slow to load and most tests have no charger.
    const { SimulatedCharger } = await import('./ocpp/simulatedCharger.js');
    const existing = this.chargers.find((charger) => charger.options.identity === options.identity);
    if (existing) return existing;
    const charger = new SimulatedCharger(this.clock, options);
    this.chargers.push(charger);
    return charger;
  }

  listAllDevices(): (SimulatedDevice | SimulatedCharger)[] {
    return [...this.devices, ...this.chargers];
  }

  createActions(): Actions {
    return {
      setBridgeOnline: {
        kind: 'toggle',
        label: 'Zigbee2MQTT running',
        value: this.network.isOnline,
        run: (isOnline) => this.network.setOnline(isOnline),
      },
      setBrokerOnline: {
        kind: 'toggle',
        label: 'Broker running',
        value: this.broker.isOnline,
        run: (isOnline) => void this.setBrokerOnline(isOnline),
      },
    };
  }

  renameDevice(device: SimulatedDevice, friendlyName: string): void {
    this.network.renameDevice(device, friendlyName);
  }

  publishRaw(topic: string, payload: unknown, options?: PublishOptions): void {
    this.broker.publishMessage(topic, payload, options);
  }

  updateMeasurements(): void {
    for (const device of this.listAllDevices()) device.updateMeasurements();
  }

  async setBridgeOnline(isOnline: boolean, options?: { isCrash: boolean }): Promise<void> {
    this.network.setOnline(isOnline, options);
    await this.flush();
  }

  async setBrokerOnline(isOnline: boolean): Promise<void> {
    await this.broker.setOnline(isOnline);
    if (isOnline) this.network.publishBridgeTopics();
  }

  flush(): Promise<void> {
    return this.broker.flushMessages();
  }

  async stopSimulation(): Promise<void> {
    this.cancelStep?.();
    await Promise.all(this.chargers.map((charger) => charger.setConnectionEnabled(false)));
    await this.broker.stopListening();
    for (const device of this.devices) device.timers.cancelAllTimers();
  }

  /** Steps are aligned to the clock, so that the meter total is taken on the hour. */
  private scheduleStep(): void {
    const hasMeter = this.devices.some((device) => device.modelName === 'meterReader');
    const stepMs = this.building.isDynamic || hasMeter ? STEP_MS : CHECK_IN_INTERVAL_MS;
    this.cancelStep?.();
    this.cancelStep = this.clock.setTimeout(
      () => {
        this.building.advanceTime(this.clock.getTime());
        this.updateMeasurements();
        this.scheduleStep();
      },
      stepMs - (this.clock.getTime() % stepMs),
    );
  }
}

export async function startSimulatedHome(options: HomeOptions): Promise<SimulatedHome> {
  const broker = new Broker();
  const home = new SimulatedHome(broker, await broker.startListening(), options);
  await home.flush();
  return home;
}
