import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readBody } from '../support/apiClient.js';
import { addDevice, listHistory, startHome } from '../support/builders.js';

describe('building link', () => {
  it('starts with every permission off', async () => {
    const { home, api } = await startHome();

    const link = await readBody(api.get(`${home.path}/building-link`));

    expect(link).toEqual({
      valveCmd: false,
      silenceCmd: false,
      statusRead: false,
      lastCommand: null,
    });
  });

  it('answers after the hub has the new permissions', async () => {
    const { home, hub, api } = await startHome();
    const permissions = { valveCmd: true, silenceCmd: false, statusRead: true };

    await readBody(api.put(`${home.path}/building-link`, permissions));

    expect(hub.getLastRequest('applyConfig').home.buildingPermissions).toEqual(permissions);
  });

  it('logs a refused command and shows it as the last one', async () => {
    const { home, hub, api } = await startHome();
    const valve = await addDevice(home, 'valve');
    const record = {
      command: 'closeValve',
      value: null,
      source: 'bms',
      status: 'refused',
      reason: 'notPermitted',
    };
    const event = {
      type: 'commandFinished',
      commandId: randomUUID(),
      deviceId: valve.id,
      userId: null,
      automationId: null,
      ...record,
    };

    await hub.sendEvent(event);
    await hub.sendEvent({ ...event, source: 'safety' });

    expect((await api.get(`${home.path}/building-link`)).body.lastCommand).toMatchObject(record);
    expect((await listHistory(home))[1].details).toMatchObject(record);
  });
});
