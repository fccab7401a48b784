import { createAccount } from '../api/accounts';
import { readBody } from '../api/apiClient';
import { claimHub } from '../api/homeClient';
import type { HubCredentials } from '../processes/devServer';
import { waitUntil } from '../time';
import type { ProductionStack } from './productionStack';
import { createHubService, runBuiltScript } from './productServices';
import { createMosquitto, type MosquittoOptions, type NetworkService } from './systemServices';
import { ZigbeeBridge } from './zigbeeBridge';
import { createZigbeeDevice, type ZigbeeDevice, type ZigbeeModel } from './zigbeeDevices';

export type ProductionHome = Awaited<ReturnType<typeof startProductionHome>>;

/** A physical device, with the id and name that it has on the server. */
export type InstalledDevice = ZigbeeDevice & { id: string; name: string };

/**
 * Starts a broker, a bridge and a hub, and claims the hub for a new admin whose push token is
 * their email address. `link` is the hub's connection to `server`.
 */
export async function startProductionHome(
  stack: ProductionStack,
  server: NetworkService,
  brokerOptions?: MosquittoOptions,
) {
  const broker = await stack.addService(await createMosquitto(stack, brokerOptions));
  const bridge = new ZigbeeBridge(broker.url);
  stack.addCleanup(() => bridge.stopBridge());
  const link = await stack.startProxy(server);
  const credentials: HubCredentials = JSON.parse(
    await runBuiltScript(stack.databaseUrl, 'createHub'),
  );
  const hub = await stack.addService(
    createHubService(stack, credentials, { serverUrl: link.url, mqttUrl: broker.url }),
  );

  const email = `${hub.serial.toLowerCase()}@example.com`;
  const admin = await createAccount(
    { server, messages: stack.messages },
    { email, displayName: 'Ingrid' },
  );
  await readBody(admin.api.PUT('/me/push-registration', { body: { token: email } }));
  const client = await claimHub(admin, {
    serial: hub.serial,
    name: hub.serial,
    address: 'Solbakken 4, 0678 Oslo',
    priceArea: 'NO1',
  });

  /** Resolves when the hub has set the device's options, if its type needs any. */
  async function installDevice(
    type: ZigbeeModel,
    device = createZigbeeDevice(type),
  ): Promise<InstalledDevice> {
    const { externalId } = device;
    bridge.joinDevice(device);
    const { id, name } = await client.addDevice({ externalId, type, name: externalId });
    await waitUntil(
      `${type} ${externalId} has its options`,
      () => type === 'thermostat' || Object.keys(device.options).length > 0,
    );
    await bridge.reportState(device);
    return Object.assign(device, { id, name });
  }

  return { broker, bridge, link, hub, admin, client, installDevice };
}
