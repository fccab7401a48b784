import { describe, expect, it } from 'vitest';
import { getAlarm, startHomeWithSensor, triggerAlarm } from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { createAssociation, startBuilding } from '../support/associations.js';
import { addMember, createUser, startHome } from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';

describe('profile', () => {
  it.each(['912 34 567', '+47 912 34 567', '004791234567'])(
    'normalises the phone number %s',
    async (phone) => {
      const user = await createUser(await startTestServer(), { phone });

      expect(user.phone).toBe('+4791234567');
    },
  );

  it('changes only the preferences that are sent', async () => {
    const user = await createUser(await startTestServer(), { preferences: { sms: false } });

    const { preferences } = await readBody(
      user.api.patch('/me', { preferences: { frost: false } }),
    );

    expect(preferences).toMatchObject({ sms: false, frost: false, email: true });
  });
});

describe('account deletion', () => {
  it('is refused for the admin of a home with a hub', async () => {
    const { api } = await startHome();

    expect((await api.delete('/me')).body).toMatchObject({
      code: 'adminHandoverRequired',
      names: ['Solbakken'],
    });
  });

  it('deletes the hubless homes that the user administers', async () => {
    const { home, api } = await startHome();
    const member = await addMember(home);
    await readBody(api.delete(`${home.path}/hub`));

    await readBody(api.delete('/me'));

    expect((await api.get('/me')).status).toBe(401);
    expect((await member.api.get(home.path)).status).toBe(404);
  });

  it("removes a member's name from alarms", async () => {
    const { home, sensor } = await startHomeWithSensor('leakSensor');
    const member = await addMember(home, { displayName: 'Ola' });
    const alarm = await triggerAlarm(home, sensor);
    await readBody(member.api.post(`${home.path}/alarms/${alarm.id}/acknowledge`));

    await readBody(member.api.delete('/me'));

    expect(JSON.stringify(await getAlarm(home, alarm))).not.toContain('Ola');
  });

  it('is refused for the last manager of an association with units', async () => {
    const { manager } = await startBuilding('smoke');

    expect((await manager.api.delete('/me')).body).toMatchObject({
      code: 'lastManager',
      names: ['Fjellhus'],
    });
  });

  it('is allowed for the last manager of an empty association', async () => {
    const { manager } = await createAssociation(await startTestServer());

    expect((await manager.api.delete('/me')).status).toBe(204);
  });
});
