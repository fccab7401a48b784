import { SimulatedHomeClient } from '../simulator/simulatedHomeClient';
import type { SimulatedDeviceInput } from '../simulator/types';
import { DevHub, type HubContext, type HubRecord } from './devHub';

interface HubInput {
  label?: string;
  isPluggedIn?: boolean;
  /** Devices on its Zigbee network that no one has added to a home. */
  devices?: SimulatedDeviceInput[];
}

/** The stack's hubs, each with its own simulated home. */
export class HubPool {
  private readonly hubsBySerial = new Map<string, DevHub>();

  constructor(
    private readonly context: HubContext & { simulatorUrl: string },
    private readonly records: HubRecord[],
  ) {
    for (const record of records) this.hubsBySerial.set(record.serial, this.createHub(record));
  }

  listHubs(): DevHub[] {
    return [...this.hubsBySerial.values()];
  }

  getHub(serial: string): DevHub {
    const hub = this.hubsBySerial.get(serial);
    if (!hub) throw new Error(`No hub has serial ${serial}`);
    return hub;
  }

  async startPluggedInHubs(): Promise<void> {
    const pluggedInHubs = this.listHubs().filter((hub) => hub.record.isPluggedIn);
    await Promise.all(pluggedInHubs.map((hub) => hub.startHub()));
  }

  /** Creates an unclaimed hub. */
  async provisionHub({ label, isPluggedIn = true, devices = [] }: HubInput = {}): Promise<DevHub> {
    const credentials = await this.context.server.createHubCredentials();
    const hub = this.createHub({ ...credentials, label: label ?? 'New hub', isPluggedIn });
    await hub.simulator.createHome();
    for (const device of devices) await hub.simulator.addDevice(device);
    this.hubsBySerial.set(hub.serial, hub);
    this.records.push(hub.record);
    await hub.setPluggedIn(isPluggedIn);
    return hub;
  }

  async deleteHub(hub: DevHub): Promise<void> {
    this.hubsBySerial.delete(hub.serial);
    this.records.splice(this.records.indexOf(hub.record), 1);
    this.context.saveState();
    await hub.stopHub();
    await hub.simulator.deleteHome();
  }

  async stopHubs(): Promise<void> {
    await Promise.all(this.listHubs().map((hub) => hub.stopHub()));
  }

  private createHub(record: HubRecord): DevHub {
    const simulator = new SimulatedHomeClient(this.context.simulatorUrl, record.serial);
    return new DevHub(this.context, record, simulator);
  }
}
