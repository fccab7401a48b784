import { expect } from '@playwright/test';
import type { PhoneSocket } from '../../dev/stack/production/phoneSocket';
import { startProductionHome } from '../../dev/stack/production/productionHome';
import type { ProductionStack } from '../../dev/stack/production/productionStack';
import type { NetworkService } from '../../dev/stack/production/systemServices';
import { HOUR_MS } from '../../dev/stack/time';
import { createClockOffsetOptions } from './support/clockOffset';
import { test as baseTest } from './support/fixtures';
import { listAllAlarms, listDistinctMessages, waitForOpenAlarms } from './support/observations';
import { installDevices } from './workloads/workload';

/** The hub is connected to `server`, and the phone to `otherServer`. */
const test = baseTest.extend<{ otherServer: NetworkService; phone: PhoneSocket }>({
  otherServer: async ({ stack, redis, home }, use) => {
    await home.client.waitUntilHubOnline();
    await use(await stack.startServer(redis));
  },
  phone: async ({ stack, otherServer, home }, use) =>
    use(await stack.connectPhone(otherServer, home.admin)),
});

function listPresenceChanges(phone: PhoneSocket): boolean[] {
  return phone.listEvents('hub:presence').map(({ online }) => online);
}

/** Resolves when an email has reached the receiver, with a function that lets it be accepted. */
function holdNextEmail({ deliveryHooks }: ProductionStack): Promise<() => void> {
  return new Promise((resolve) => {
    deliveryHooks.set('email', () => {
      deliveryHooks.delete('email');
      return new Promise<void>((acceptEmail) => resolve(acceptEmail));
    });
  });
}

test('two instances send each message once', async ({
  stack,
  server,
  otherServer,
  home,
  phone,
}) => {
  const sensors = await installDevices(home, 'leakSensor', 50);

  await Promise.all(sensors.map((sensor) => home.bridge.reportState(sensor, { water_leak: true })));

  for (const channel of ['push', 'email'] as const) {
    await expect.poll(() => listDistinctMessages(stack, channel, 'water')).toHaveLength(50);
  }
  await expect.poll(() => phone.listEvents('push:message').length).toBeGreaterThanOrEqual(50);
  // A repeat that is under way is completed before its instance exits.
  await Promise.all([server, otherServer].map((instance) => instance.stopService('SIGTERM')));
  const messages = stack.messages.listMessages().filter(({ text }) => text.includes('water'));
  expect(messages).toHaveLength(100);
  expect(phone.listEvents('alarm:raised')).toHaveLength(50);
  expect(phone.listEvents('push:message')).toHaveLength(50);
});

test('presence and commands follow a hub whose instance is killed', async ({
  server,
  otherServer,
  home,
  valve,
  phone,
}) => {
  await server.stopService('SIGKILL');
  await expect.poll(() => listPresenceChanges(phone)).toEqual([false]);

  home.link.targetPort = otherServer.port;

  await expect.poll(() => listPresenceChanges(phone).at(-1)).toBe(true);
  const commandId = phone.sendCommand({ deviceId: valve.id, command: 'closeValve' });
  expect(await phone.waitForResult(commandId)).toMatchObject({ status: 'done' });
});

test('smoke is stored and escalated while Redis is down and an instance restarts', async ({
  stack,
  redis,
  server,
  home,
  phone,
}) => {
  const detector = await home.installDevice('smoke');
  await home.client.addContact({ name: 'Anne', phone: '91234567' });
  await redis.stopService('SIGKILL');
  await server.stopService('SIGKILL');
  await server.startService();

  await home.bridge.reportState(detector, { smoke: true });

  await expect.poll(() => stack.messages.listMessages({ channel: 'sms' })).toHaveLength(1);
  await expect.poll(() => stack.messages.listMessages({ channel: 'alarmCentre' })).toHaveLength(1);
  expect(await listAllAlarms(home)).toMatchObject([{ type: 'smoke', state: 'active' }]);
  expect(phone.socket.connected).toBe(true);
});

test('commands are relayed again after Redis restarts', async ({ redis, valve, phone }) => {
  const { id: socketId } = phone.socket;
  await redis.stopService('SIGKILL');

  await redis.startService();

  await expect.poll(() => phone.socket.id ?? socketId).not.toBe(socketId);
  await expect(async () => {
    const commandId = phone.sendCommand({ deviceId: valve.id, command: 'closeValve' });
    expect(await phone.waitForResult(commandId)).toMatchObject({ status: 'done' });
  }).toPass();
});

test('after an hour without servers, only a hub that stays away gets an offline alarm', async ({
  stack,
  server,
  otherServer,
  home,
}) => {
  const instances = [server, otherServer];
  const absentHome = await startProductionHome(stack, otherServer);
  await Promise.all(instances.map((instance) => instance.stopService('SIGTERM')));
  await absentHome.hub.stopService();

  const { environment } = createClockOffsetOptions(HOUR_MS);
  // The webhook receiver would refuse a signature from the future.
  const startOptions = { environment: { ...environment, PUSH_WEBHOOK_URL: '' } };
  await Promise.all(instances.map((instance) => instance.startService(startOptions)));

  await waitForOpenAlarms(absentHome, 'the offline alarm is raised', (open) => open.length > 0);
  expect(await listAllAlarms(absentHome)).toMatchObject([{ offlineCause: 'hub' }]);
  expect(await listAllAlarms(home)).toEqual([]);
});

test.describe('on SIGTERM an instance exits with code 0', () => {
  test('after the email that it is sending', async ({ stack, server, home, leakSensor }) => {
    const phone = await stack.connectPhone(server, home.admin);
    const heldEmail = holdNextEmail(stack);
    await home.bridge.reportState(leakSensor, { water_leak: true });
    const acceptEmail = await heldEmail;

    const exitCode = server.stopService('SIGTERM');
    await expect.poll(() => phone.socket.connected).toBe(false);
    acceptEmail();

    expect(await exitCode).toBe(0);
    stack.deliveryHooks.set('email', () => Promise.reject(new Error('Unexpected second email')));
    await server.startService();
    const [alarm] = await listAllAlarms(home);
    const { data } = await home.client.api.GET('/homes/{id}/alarms/{alarmId}', {
      params: { path: { id: home.client.id, alarmId: alarm!.id } },
    });
    expect(data?.deliveries).toContainEqual(
      expect.objectContaining({ channel: 'email', status: 'accepted' }),
    );
  });

  test('while Redis is down', async ({ redis, server, otherServer, phone }) => {
    await redis.stopService('SIGKILL');

    expect(await server.stopService('SIGTERM')).toBe(0);
    expect(await otherServer.stopService('SIGTERM')).toBe(0);
    expect(phone.socket.active, 'the phone keeps reconnecting').toBe(true);
  });

  test("while a hub's link is stalled", async ({ server, home, phone }) => {
    home.link.setStalled(true);

    expect(await server.stopService('SIGTERM')).toBe(0);
    await expect.poll(() => listPresenceChanges(phone).at(-1)).toBe(false);
  });
});
