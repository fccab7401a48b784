import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { listSubjects } from '../support/alarms.js';
import { addRoom, getSnapshot, listHistory, startHome } from '../support/builders.js';
import { startInstance } from '../support/testServer.js';

describe('hub presence', () => {
  it('raises one offline alarm after 10 minutes', async () => {
    const { server, home, hub, admin } = await startHome();
    await hub.disconnect();

    await server.advanceClock(9 * MINUTE_MS);
    expect((await getSnapshot(home)).openAlarms).toEqual([]);
    await server.advanceClock(MINUTE_MS);
    expect((await getSnapshot(home)).openAlarms).toMatchObject([
      { type: 'offline', offlineCause: 'hub' },
    ]);
    await server.advanceClock(HOUR_MS);
    expect(listSubjects(server, admin)).toEqual(['Hub offline at Solbakken']);
  });

  it('keeps the time of the disconnection as lastSeen', async () => {
    const { server, home, hub } = await startHome();
    await server.advanceClock(MINUTE_MS);
    const lastSeen = hub.getTime();
    await hub.disconnect();

    await server.advanceClock(MINUTE_MS);

    expect((await getSnapshot(home)).hub).toMatchObject({
      online: false,
      lastSeen,
      firmware: '1.0.0',
    });
  });

  it("resolves the hub's alarm on reconnection, but not the device network's", async () => {
    const { server, home, hub } = await startHome();
    await hub.sendEvent({
      type: 'alarmTriggered',
      alarmType: 'offline',
      deviceId: null,
      offlineCause: 'deviceNetwork',
    });
    await hub.disconnect();
    await server.advanceClock(10 * MINUTE_MS);

    await hub.connect();

    expect(await listHistory(home, 'kind=alarm')).toMatchObject([
      { alarm: { offlineCause: 'hub', state: 'resolved' } },
      { alarm: { offlineCause: 'deviceNetwork', state: 'active' } },
    ]);
  });

  it('keeps a connected hub online when the clock jumps', async () => {
    const { server, home } = await startHome();

    await server.advanceClock(7 * DAY_MS);

    expect(await getSnapshot(home)).toMatchObject({ hub: { online: true }, openAlarms: [] });
  });

  it('keeps a hub online when a new connection replaces its stale one', async () => {
    const { home, hub } = await startHome();
    const staleSocket = hub.socket;

    await hub.connect();

    await expect.poll(() => staleSocket.connected).toBe(false);
    expect((await getSnapshot(home)).hub.online).toBe(true);
  });

  it('raises no alarm for a hub that reconnects after a server outage', async () => {
    const { server, hub } = await startHome();
    await server.stopServer();
    server.clock.advanceTime(HOUR_MS);
    const restartedServer = await startInstance(server);

    await restartedServer.advanceClock(MINUTE_MS);
    await hub.connect(restartedServer);
    await restartedServer.advanceClock(HOUR_MS);

    expect(server.smtp.messages).toEqual([]);
  });

  it('raises the alarm for a hub that stays away after a server outage', async () => {
    const { server, admin } = await startHome();
    await server.stopServer();
    server.clock.advanceTime(HOUR_MS);
    const restartedServer = await startInstance(server);

    await restartedServer.advanceClock(2 * MINUTE_MS);

    expect(listSubjects(server, admin)).toEqual(['Hub offline at Solbakken']);
  });
});

describe('hub config', () => {
  it('delivers a change made while the hub was offline when it connects', async () => {
    const { home, hub } = await startHome();
    await hub.disconnect();
    const { id } = await addRoom(home);

    await hub.connect();

    expect(hub.getLastRequest('applyConfig').home.rooms).toMatchObject([{ id }]);
  });

  it("lists the open alarms that only the hub can clear, but not the server's own", async () => {
    const { server, hub } = await startHome();
    const alarmKey = { alarmType: 'offline', deviceId: null };
    const { id } = await hub.sendEvent({
      type: 'alarmTriggered',
      ...alarmKey,
      offlineCause: 'deviceNetwork',
    });
    await hub.disconnect();
    await server.advanceClock(10 * MINUTE_MS);

    await hub.connect();

    expect(hub.getLastRequest('applyConfig').home.alarmTriggers).toEqual([
      { ...alarmKey, triggerId: id, isResolved: false },
    ]);
  });

  it('sends a config again until the hub applies it', async () => {
    const { server, home, hub } = await startHome();
    hub.refusals.applyConfig = 'internalError';
    const { id } = await addRoom(home);
    hub.refusals = {};
    hub.requests = [];

    await server.advanceClock(MINUTE_MS);
    await server.advanceClock(MINUTE_MS);

    expect(hub.listRequests('applyConfig')).toMatchObject([{ home: { rooms: [{ id }] } }]);
  });
});
