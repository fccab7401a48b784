import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { startHomeWithSensor } from '../support/alarms.js';
import { getSnapshot, startHome } from '../support/builders.js';
import { prepareDatabase } from '../support/database.js';
import { provisionHub } from '../support/fakeHub.js';
import { forkInstance } from '../support/processes.js';
import { createSocket } from '../support/sockets.js';
import { startTcpProxy } from '../support/tcpProxy.js';

async function startDatabaseOutage() {
  const proxy = await startTcpProxy(await prepareDatabase(), 3306);
  const setup = await startHomeWithSensor('leakSensor', {
    environment: { DATABASE_URL: proxy.url },
  });
  proxy.setAvailability(false);
  return { ...setup, proxy };
}

async function isHubOnline(home) {
  return (await getSnapshot(home)).hub.online;
}

describe('a database outage', () => {
  it('fails the health check until the database returns', async () => {
    const { api, proxy } = await startDatabaseOutage();

    expect((await api.get('/health')).body.code).toBe('databaseUnavailable');
    proxy.setAvailability(true);
    expect((await api.get('/health')).status).toBe(200);
  });

  it('leaves a trigger unacknowledged, and applies it when it is sent again', async () => {
    const { home, hub, sensor, proxy } = await startDatabaseOutage();
    const event = hub.buildEvent({
      type: 'alarmTriggered',
      alarmType: 'leak',
      deviceId: sensor.id,
    });

    const response = await hub.socket.emitWithAck('hub:events', { events: [event] });
    proxy.setAvailability(true);
    await hub.sendEvent(event);

    expect(response).toEqual({ eventIds: [] });
    expect((await getSnapshot(home)).openAlarms).toMatchObject([{ triggerId: event.id }]);
  });

  it('closes a connecting socket in a way that makes the client retry', async () => {
    const { server, admin } = await startDatabaseOutage();

    const socket = createSocket(server.url, { token: admin.token });
    await new Promise((resolve) => socket.io.once('close', resolve));

    expect(socket.active).toBe(true);
  });

  it('does not lose a disconnection of a hub', async () => {
    const { server, home, hub, proxy } = await startDatabaseOutage();
    hub.socket.disconnect();
    await expect.poll(() => server.context.realtime.hubConnections.size).toBe(0);
    await server.context.backgroundTasks.waitUntilIdle();

    proxy.setAvailability(true);

    await expect.poll(() => isHubOnline(home)).toBe(false);
  });
});

describe('the end of an instance', () => {
  it.each([
    ['SIGKILL', null],
    ['SIGTERM', 0],
  ])('by %s gives exit code %s and marks its hubs offline', async (signal, expectedExitCode) => {
    const { server, home, hub } = await startHome();
    await provisionHub(server);
    const { child, url } = await forkInstance(server);
    await hub.disconnect();
    await hub.connect({ ...server, url });
    await expect.poll(() => isHubOnline(home)).toBe(true);

    child.kill(signal);

    const [exitCode] = await once(child, 'exit');
    expect(exitCode).toBe(expectedExitCode);
    await expect.poll(() => isHubOnline(home)).toBe(false);
  });
});
