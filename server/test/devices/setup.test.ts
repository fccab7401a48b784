import { describe, expect, it } from 'vitest';
import { createId } from '../../src/db/ids.js';
import { devices } from '../../src/modules/devices/tables.js';
import { getAlarm, startHomeWithSensor, triggerAlarm } from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { addDevice, addRoom, createHome, discoverDevice, startHome } from '../support/builders.js';
import { connectApp } from '../support/sockets.js';

function createDevice(home, { externalId }, type, fields = {}) {
  return home.admin.api.post(`${home.path}/devices`, { externalId, type, name: type, ...fields });
}

describe('pairing', () => {
  it('starts inclusion mode on the hub', async () => {
    const { home, hub, api } = await startHome();

    const session = await readBody(api.post(`${home.path}/pairing`, { type: 'valve' }));

    expect(session.durationMs).toBe(60_000);
    expect(hub.listRequests('startPairing')).toEqual([{ type: 'valve' }]);
  });

  it("passes on the hub's refusal", async () => {
    const { home, hub, api } = await startHome();
    hub.refusals.startPairing = 'deviceNetworkOffline';

    expect((await api.post(`${home.path}/pairing`, { type: 'valve' })).body.code).toBe(
      'deviceNetworkOffline',
    );
  });

  it('tells the app when the hub discovers a device', async () => {
    const { server, hub, admin } = await startHome();
    const app = await connectApp(server, admin);

    await hub.socket.emitWithAck('hub:discoveryChanged', null);

    expect((await app.waitForEvent('home:changed')).resources).toEqual(['candidates']);
  });

  it('lists unsupported devices and the types that are not added yet', async () => {
    const { home, hub, api } = await startHome();
    await addDevice(home, 'light');
    await readBody(createDevice(home, discoverDevice(hub, ['valve', 'leakSensor']), 'valve'));
    discoverDevice(hub, []);

    const { items } = await readBody(api.get(`${home.path}/device-candidates`));

    expect(items).toMatchObject([
      { supportedTypes: ['leakSensor'], addedTypes: ['valve'] },
      { supportedTypes: [], addedTypes: [] },
    ]);
  });
});

describe('adding a device', () => {
  it('answers after the hub has the device in its config', async () => {
    const { home, hub } = await startHome();

    const { id, externalId } = await addDevice(home, 'valve');

    expect(hub.getLastRequest('applyConfig').home.devices).toEqual([
      { id, externalId, type: 'valve', roomId: null, polarity: null },
    ]);
  });

  it.each([
    ['deviceAlreadyAdded', {}],
    ['deviceTypeUnsupported', { type: 'lock' }],
    ['candidateNotFound', { externalId: '0x00' }],
  ])('refuses with %s', async (expectedCode, fields) => {
    const { home } = await startHome();
    const valve = await addDevice(home, 'valve');

    expect((await createDevice(home, valve, 'valve', fields)).body.code).toBe(expectedCode);
  });

  it('neither offers nor adds a valve a second time as a light', async () => {
    const { home, hub, api } = await startHome();
    const candidate = discoverDevice(hub, ['valve', 'light']);
    await readBody(createDevice(home, candidate, 'valve'));

    expect((await api.get(`${home.path}/device-candidates`)).body.items).toEqual([]);
    expect((await createDevice(home, candidate, 'light')).body.code).toBe('deviceAlreadyAdded');
  });

  it("refuses another home's room", async () => {
    const { server, home, hub } = await startHome();
    const room = await addRoom(await createHome(server));

    const { body } = await createDevice(home, discoverDevice(hub, ['light']), 'light', {
      roomId: room.id,
    });

    expect(body.errors).toMatchObject([{ field: 'roomId', code: 'unknownRoom' }]);
  });

  it('refuses device 201', async () => {
    const { server, home, hub } = await startHome();
    await addDevice(home, 'light');
    const [row] = await server.context.db.select().from(devices);
    const copies = Array.from({ length: 199 }, (_, index) => ({
      ...row,
      id: createId(),
      externalId: `${index}`,
    }));
    await server.context.db.insert(devices).values(copies);

    const { body } = await createDevice(home, discoverDevice(hub, ['light']), 'light');

    expect(body).toMatchObject({ code: 'limitExceeded', limit: 200 });
  });
});

describe('valve polarity', () => {
  it('answers after the hub has applied it', async () => {
    const { home, hub, api } = await startHome();
    const valve = await addDevice(home, 'valve');

    await readBody(api.put(`${home.path}/devices/${valve.id}/polarity`, { polarity: 'inverted' }));

    expect(hub.getLastRequest('applyConfig').home.devices).toMatchObject([
      { polarity: 'inverted' },
    ]);
  });

  it('fails when the hub cannot confirm it', async () => {
    const { home, hub, api } = await startHome();
    const valve = await addDevice(home, 'valve');
    await hub.disconnect();

    const { body } = await api.put(`${home.path}/devices/${valve.id}/polarity`, {
      polarity: 'inverted',
    });

    expect(body.code).toBe('hubNotReachable');
  });
});

describe('removing a device', () => {
  it('resolves its alarms, which keep the names of device and room', async () => {
    const { home, api, sensor } = await startHomeWithSensor('leakSensor');
    const alarm = await triggerAlarm(home, sensor);

    await readBody(api.delete(`${home.path}/devices/${sensor.id}`));

    expect(await getAlarm(home, alarm)).toMatchObject({
      state: 'resolved',
      deviceName: 'Sensor',
      roomName: 'Kitchen',
    });
  });

  it('removes the physical device from the network with the last device that it backs', async () => {
    const { server, home, hub, api } = await startHome();
    const candidate = discoverDevice(hub, ['valve', 'leakSensor']);
    const valve = await readBody(createDevice(home, candidate, 'valve'));
    const sensor = await readBody(createDevice(home, candidate, 'leakSensor'));

    await readBody(api.delete(`${home.path}/devices/${sensor.id}`));
    await server.waitUntilIdle();
    expect(hub.listRequests('removeFromNetwork')).toEqual([]);
    await readBody(api.delete(`${home.path}/devices/${valve.id}`));
    await server.waitUntilIdle();
    expect(hub.listRequests('removeFromNetwork')).toEqual([{ externalId: candidate.externalId }]);
  });
});
