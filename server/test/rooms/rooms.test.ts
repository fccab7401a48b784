import { describe, expect, it } from 'vitest';
import { startHomeWithSensor } from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { addRoom, getSnapshot, startHome } from '../support/builders.js';

describe('rooms', () => {
  it('refuses a name that differs from another only in letter case', async () => {
    const { home, api } = await startHome();
    await addRoom(home, 'Kjøkken');

    expect((await api.post(`${home.path}/rooms`, { name: ' KJØKKEN' })).body.code).toBe(
      'roomNameTaken',
    );
  });

  it('tells the hub when the frost warning is turned off', async () => {
    const { home, hub, api } = await startHome();
    const { id } = await addRoom(home);

    await readBody(api.patch(`${home.path}/rooms/${id}`, { isFrostWarningEnabled: false }));

    expect(hub.getLastRequest('applyConfig').home.rooms).toEqual([
      { id, isFrostWarningEnabled: false },
    ]);
  });

  it('keeps the devices of a deleted room', async () => {
    const { home, api, room, sensor } = await startHomeWithSensor('smoke');

    await readBody(api.delete(`${home.path}/rooms/${room.id}`));

    expect(await getSnapshot(home)).toMatchObject({
      rooms: [],
      devices: [{ id: sensor.id, roomId: null }],
    });
  });

  it('holds the limit of 50 rooms under parallel requests', async () => {
    const { home, api } = await startHome();

    const responses = await Promise.all(
      Array.from({ length: 52 }, (_, index) =>
        api.post(`${home.path}/rooms`, { name: `Room ${index}` }),
      ),
    );

    const problem = { body: { code: 'limitExceeded', limit: 50 } };
    expect(responses.filter(({ status }) => status !== 201)).toMatchObject([problem, problem]);
  });
});
