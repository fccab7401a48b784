import type { Device, DeviceType, PriceArea } from '../../../src/api/schema';
import type { Session } from '../api/accounts';
import { readBody } from '../api/apiClient';
import { claimHub, type HomeClient } from '../api/homeClient';
import type { DevHub } from '../processes/devHub';
import type { Stack } from '../startStack';

export interface DeviceDefinition {
  /** A model of the simulator. */
  model: string;
  name?: string;
  room?: string;
  /** Defaults to the model's first type. */
  type?: DeviceType;
}

interface HomeDefinition {
  name: string;
  address?: string;
  priceArea?: PriceArea;
  devices?: DeviceDefinition[];
}

/** A home on the server, and the hub that runs its simulated devices. */
export interface Installation {
  home: HomeClient;
  hub: DevHub;
}

/** Puts a simulated device on the hub's network and adds it to the home. */
export async function installDevice(
  { home, hub }: Installation,
  { model, name, room, type }: DeviceDefinition,
): Promise<Device> {
  const { externalId, label, types } = await hub.simulator.addDevice({ model, room });
  const deviceType = type ?? types[0];
  if (!deviceType) throw new Error(`Simulator model ${model} has no supported device type`);
  const device = await home.addDevice({ externalId, type: deviceType, name: name ?? label, room });
  if (deviceType === 'valve') {
    await readBody(
      home.api.PUT('/homes/{id}/devices/{deviceId}/polarity', {
        params: { path: { id: home.id, deviceId: device.id } },
        body: { polarity: model === 'invertedValve' ? 'inverted' : 'normal' },
      }),
    );
  }
  await hub.simulator.runDeviceAction(device, 'sendReport');
  return device;
}

/** Provisions a hub, claims it for `admin` and installs the devices. */
export async function installHome(
  stack: Stack,
  admin: Session,
  { name, address = 'Solbakken 4, 0678 Oslo', priceArea = 'NO1', devices = [] }: HomeDefinition,
): Promise<Installation> {
  const hub = await stack.hubs.provisionHub({ label: name });
  const home = await claimHub(admin, { serial: hub.serial, name, address, priceArea });
  for (const device of devices) await installDevice({ home, hub }, device);
  return { home, hub };
}
