import type { PairingSession } from '../../../src/api/schema';
import { requestJson } from '../control/requestJson';
import type { ActionValue, SimulatedDevice, SimulatedDeviceInput, SimulatedHome } from './types';

type DeviceReference = Pick<SimulatedDevice, 'externalId'>;

/** One home in the device simulator: a broker, a fake Zigbee2MQTT and the devices behind it. */
export class SimulatedHomeClient {
  private readonly url: string;

  constructor(simulatorUrl: string, homeId: string) {
    this.url = `${simulatorUrl}/homes/${homeId}`;
  }

  createHome(): Promise<SimulatedHome> {
    return requestJson('PUT', this.url);
  }

  getHome(): Promise<SimulatedHome> {
    return requestJson('GET', this.url);
  }

  async deleteHome(): Promise<void> {
    await requestJson('DELETE', this.url);
  }

  runHomeAction(name: string, value?: ActionValue): Promise<SimulatedHome> {
    return requestJson('POST', `${this.url}/actions`, { name, value });
  }

  addDevice(input: SimulatedDeviceInput): Promise<SimulatedDevice> {
    return requestJson('POST', `${this.url}/devices`, input);
  }

  connectCharger(credentials: NonNullable<PairingSession['ocpp']>): Promise<SimulatedDevice> {
    return requestJson('POST', `${this.url}/chargers`, credentials);
  }

  /** Resolves when the hub has handled the MQTT messages that the action caused. */
  runDeviceAction(
    { externalId }: DeviceReference,
    name: string,
    value?: ActionValue,
  ): Promise<SimulatedDevice> {
    const url = `${this.url}/devices/${encodeURIComponent(externalId)}/actions`;
    return requestJson('POST', url, { name, value });
  }

  async getPhysicalState({ externalId }: DeviceReference): Promise<SimulatedDevice['state']> {
    const { devices } = await this.getHome();
    const device = devices.find((candidate) => candidate.externalId === externalId);
    if (!device) throw new Error(`No simulated device has externalId ${externalId}`);
    return device.state;
  }
}
