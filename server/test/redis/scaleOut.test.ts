import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { addContact, startHomeWithSensor, triggerAlarm } from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { addDevice, addMember, addRoom } from '../support/builders.js';
import { startRedis } from '../support/processes.js';
import { connectApp } from '../support/sockets.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { startInstance } from '../support/testServer.js';

/** The app and its requests use `server`; the hub is connected to `hubServer`. */
async function startCluster() {
  const proxy = await startTcpProxy(await startRedis());
  const setup = await startHomeWithSensor('smoke', { environment: { REDIS_URL: proxy.url } });
  const hubServer = await startInstance(setup.server);
  const instances = [setup.server, hubServer];

  async function setRedisAvailability(isAvailable) {
    proxy.setAvailability(isAvailable);
    for (const { context } of instances) {
      await expect.poll(() => context.realtime.isClusterReachable()).toBe(isAvailable);
    }
  }

  async function advanceClock(durationMs) {
    setup.server.clock.advanceTime(durationMs);
    await Promise.all(instances.map((instance) => instance.waitUntilIdle()));
  }

  await setRedisAvailability(true);
  await setup.hub.disconnect();
  await setup.hub.connect(hubServer);
  const app = await connectApp(setup.server, setup.admin);
  return { ...setup, hubServer, app, setRedisAvailability, advanceClock };
}

describe('two instances with Redis', () => {
  it('send an alarm and its push to an app on the other instance', async () => {
    const { home, sensor, app } = await startCluster();

    const alarm = await triggerAlarm(home, sensor);

    expect(await app.waitForEvent('alarm:raised')).toEqual(alarm);
    expect((await app.waitForEvent('push:message')).target.alarmId).toBe(alarm.id);
  });

  it('relay config and commands to a hub on the other instance', async () => {
    const { home, hub, app } = await startCluster();
    const valve = await addDevice(home, 'valve');

    const { status } = await app.sendCommand({ deviceId: valve.id, command: 'closeValve' });

    expect(status).toBe('done');
    expect(hub.getLastRequest('applyConfig').home.devices).toHaveLength(2);
  });

  it("close a signed-out user's socket on the other instance", async () => {
    const { home, hubServer } = await startCluster();
    const member = await addMember(home);
    const { socket } = await connectApp(hubServer, member);

    await readBody(member.api.post('/auth/sign-out'));

    await expect.poll(() => socket.connected).toBe(false);
  });

  it.each([
    ['signs out', (_home, member) => member.api.post('/auth/sign-out')],
    ['deletes the account', (_home, member) => member.api.delete('/me')],
    [
      'is removed',
      (home, member) => home.admin.api.delete(`${home.path}/members/${member.memberId}`),
    ],
  ])(
    'close the socket of a member who %s while Redis is down',
    async (_description, revokeAccess) => {
      const { home, admin, hubServer, setRedisAvailability } = await startCluster();
      const member = await addMember(home);
      const memberApp = await connectApp(hubServer, member);
      const adminApp = await connectApp(hubServer, admin);
      await setRedisAvailability(false);

      await readBody(revokeAccess(home, member));

      await expect.poll(() => memberApp.socket.connected).toBe(false);
      expect(adminApp.socket.connected).toBe(true);
    },
  );

  it('store an alarm and escalate it once while Redis is down', async () => {
    const { server, home, sensor, setRedisAvailability, advanceClock } = await startCluster();
    await addContact(home, 'Anne', '91234567');
    await setRedisAvailability(false);

    await triggerAlarm(home, sensor);
    await advanceClock(MINUTE_MS);

    await expect.poll(() => server.sms.messages).toMatchObject([{ to: '+4791234567' }]);
  });

  it('fail an unlock while Redis is down and never send it later', async () => {
    const { home, hub, app, setRedisAvailability } = await startCluster();
    const lock = await addDevice(home, 'lock');
    await setRedisAvailability(false);

    const { reason } = await app.sendCommand({ deviceId: lock.id, command: 'unlockDoor' });
    await setRedisAvailability(true);
    await addRoom(home, 'Hall');

    expect(reason).toBe('hubNotReachable');
    expect(hub.listRequests('executeCommand')).toEqual([]);
  });

  it('deliver a missed config and make apps reconnect when Redis returns', async () => {
    const { home, hub, app, setRedisAvailability, advanceClock } = await startCluster();
    await setRedisAvailability(false);
    await addRoom(home, 'Hall');

    await setRedisAvailability(true);
    await advanceClock(MINUTE_MS);

    expect(hub.getLastRequest('applyConfig').home.rooms).toHaveLength(2);
    await expect.poll(() => app.socket.connected).toBe(false);
  });
});
