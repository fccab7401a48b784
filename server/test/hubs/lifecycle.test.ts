import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { startHomeWithSensor, triggerAlarm } from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { createUser, getSnapshot, HOME_FIELDS, startHome } from '../support/builders.js';
import { connectHub, provisionHub } from '../support/fakeHub.js';
import { connectApp } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';

function claimHub(user, serial) {
  return user.api.post('/homes', { ...HOME_FIELDS, serial });
}

async function startUnclaimedHub() {
  const server = await startTestServer();
  return { server, user: await createUser(server), hub: await connectHub(server) };
}

describe('hub authentication', () => {
  it('refuses a wrong secret', async () => {
    const hub = await provisionHub(await startTestServer());
    hub.secret = 'wrong';

    await expect(hub.connect()).rejects.toThrow('unauthenticated');
  });
});

describe('claiming a hub', () => {
  it('creates a home from a serial typed in lower case with spaces', async () => {
    const { user, hub } = await startUnclaimedHub();

    const home = await readBody(claimHub(user, hub.serial.toLowerCase().replaceAll('-', ' ')));

    expect(home).toMatchObject({ ...HOME_FIELDS, timezone: 'Europe/Oslo', ownerId: user.id });
    expect(hub.listRequests('applyConfig')).toMatchObject([
      { home: null },
      { home: { id: home.id } },
    ]);
  });

  it("joins the user's open socket to the new home", async () => {
    const { server, user, hub } = await startUnclaimedHub();
    const app = await connectApp(server, user);
    const home = await readBody(claimHub(user, hub.serial));

    await hub.disconnect();

    expect(await app.waitForEvent('hub:presence', { online: false })).toMatchObject({
      homeId: home.id,
    });
  });

  it('creates no home when the hub is offline', async () => {
    const { user, hub } = await startUnclaimedHub();
    await hub.disconnect();

    const response = await claimHub(user, hub.serial);

    expect(response).toMatchObject({ status: 409, body: { detail: 'Hub not reachable' } });
    expect((await user.api.get('/homes')).body.items).toEqual([]);
  });

  it('lets one of two parallel claims succeed', async () => {
    const { user, hub } = await startUnclaimedHub();

    const responses = await Promise.all([claimHub(user, hub.serial), claimHub(user, hub.serial)]);

    expect(responses.map(({ body }) => body.code)).toContain('hubAlreadyClaimed');
    expect((await user.api.get('/homes')).body.items).toHaveLength(1);
  });

  it('limits a user to 10 unknown serials', async () => {
    const { user, hub } = await startUnclaimedHub();

    for (let attempt = 0; attempt < 10; attempt++) {
      expect((await claimHub(user, 'VRD-0000-0000-0000')).body.code).toBe('serialUnknown');
    }

    expect((await claimHub(user, hub.serial)).body.code).toBe('rateLimited');
  });

  it('does not count attempts on an offline hub', async () => {
    const { user, hub } = await startUnclaimedHub();
    await hub.disconnect();
    for (let attempt = 0; attempt < 10; attempt++) await claimHub(user, hub.serial);
    await hub.connect();

    expect((await claimHub(user, hub.serial)).status).toBe(201);
  });

  it('accepts any uptime at the first claim', async () => {
    const { user, hub } = await startUnclaimedHub();
    hub.handlers.getUptime = () => ({ uptimeMs: 600 * MINUTE_MS });

    expect((await claimHub(user, hub.serial)).status).toBe(201);
  });

  it.each([
    [10, undefined],
    [11, 'hubRestartRequired'],
  ])(
    'answers a second claim %i minutes after power-on with problem %s',
    async (minutes, expectedCode) => {
      const { home, hub, admin, api } = await startHome();
      await readBody(api.delete(`${home.path}/hub`));
      hub.handlers.getUptime = () => ({ uptimeMs: minutes * MINUTE_MS });

      expect((await claimHub(admin, hub.serial)).body.code).toBe(expectedCode);
    },
  );
});

describe('removing a hub', () => {
  it('sends the hub an empty config with a higher version', async () => {
    const { home, hub, api } = await startHome();
    const { version } = hub.getLastRequest('applyConfig');

    await readBody(api.delete(`${home.path}/hub`));

    expect(hub.getLastRequest('applyConfig')).toEqual({ version: version + 1, home: null });
  });

  it('keeps the devices as unknown and closes their alarms', async () => {
    const { home, hub, api, sensor } = await startHomeWithSensor('leakSensor');
    await hub.reportDevice(sensor, { wet: true });
    await triggerAlarm(home, sensor);

    await readBody(api.delete(`${home.path}/hub`));

    expect(await getSnapshot(home)).toMatchObject({
      hub: null,
      devices: [{ online: false, state: { wet: null } }],
      openAlarms: [],
    });
  });

  it('tells the former home nothing that the hub reports afterwards', async () => {
    const { home, hub, api, sensor } = await startHomeWithSensor('motion');
    await readBody(api.delete(`${home.path}/hub`));

    await hub.reportDevice(sensor, { motion: true });
    await triggerAlarm(home, sensor);

    expect(await getSnapshot(home)).toMatchObject({
      devices: [{ state: { motion: null } }],
      openAlarms: [],
    });
  });
});

describe('replacing a hub', () => {
  it("gives the new hub the home's devices", async () => {
    const { server, home, api, sensor } = await startHomeWithSensor('smoke');
    const newHub = await connectHub(server);

    await readBody(api.put(`${home.path}/hub`, { serial: newHub.serial }));

    expect(newHub.getLastRequest('applyConfig').home.devices).toMatchObject([
      { id: sensor.id, externalId: sensor.externalId },
    ]);
  });

  it('empties, disconnects and revokes the previous hub', async () => {
    const { server, home, hub, api } = await startHome();
    const { serial } = await connectHub(server);

    await readBody(api.put(`${home.path}/hub`, { serial }));

    expect(hub.getLastRequest('applyConfig').home).toBeNull();
    await expect.poll(() => hub.socket.connected).toBe(false);
    await expect(hub.connect()).rejects.toThrow('unauthenticated');
  });

  it('keeps the previous hub when the new one is offline', async () => {
    const { server, home, hub, api } = await startHome();
    const { serial } = await provisionHub(server);

    expect((await api.put(`${home.path}/hub`, { serial })).body.code).toBe('hubNotReachable');
    expect((await getSnapshot(home)).hub.serial).toBe(hub.serial);
  });
});
