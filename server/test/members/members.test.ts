import { describe, expect, it } from 'vitest';
import {
  listEmails,
  registerPushToken,
  startHomeWithSensor,
  triggerAlarm,
} from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { addMember, createUser, getSnapshot, listHistory, startHome } from '../support/builders.js';
import { connectApp } from '../support/sockets.js';

async function inviteMember(home, email) {
  const response = await home.admin.api.post(`${home.path}/members`, { email });
  await home.server.waitUntilIdle();
  return response;
}

describe('invitations', () => {
  it("emails the invitee in the admin's language", async () => {
    const { server, home, api } = await startHome();
    await readBody(api.patch('/me', { language: 'nb' }));

    await inviteMember(home, ' Ola@Example.com');

    expect(server.smtp.messages).toMatchObject([
      { to: 'ola@example.com', subject: 'Kari har invitert deg til Solbakken' },
    ]);
  });

  it('shows the invitation to an account that is created later', async () => {
    const { server, home } = await startHome();
    await inviteMember(home, 'ola@example.com');

    const invitee = await createUser(server, { email: 'ola@example.com' });

    expect((await invitee.api.get('/invitations')).body.items).toMatchObject([
      { homeName: 'Solbakken', invitedByName: 'Kari' },
    ]);
  });

  it('shares nothing in either direction before it is accepted', async () => {
    const { server, home, sensor } = await startHomeWithSensor('leakSensor');
    const invitee = await createUser(server);
    const { body } = await inviteMember(home, invitee.email);

    await triggerAlarm(home, sensor);

    expect(body).toMatchObject({ status: 'invited', userId: null, displayName: null });
    expect((await invitee.api.get(home.path)).status).toBe(404);
    expect(listEmails(server, invitee)).toHaveLength(1);
  });

  it("adds the invitee's open socket to the home on acceptance", async () => {
    const { server, home, sensor } = await startHomeWithSensor('leakSensor');
    const invitee = await createUser(server);
    const app = await connectApp(server, invitee);
    const { id } = await readBody(inviteMember(home, invitee.email));

    await readBody(invitee.api.post(`/invitations/${id}/accept`));
    const alarm = await triggerAlarm(home, sensor);

    expect(await app.waitForEvent('alarm:raised')).toEqual(alarm);
  });

  it('deletes a declined invitation', async () => {
    const { server, home, api } = await startHome();
    const invitee = await createUser(server);
    const { id } = await readBody(inviteMember(home, invitee.email));

    await readBody(invitee.api.delete(`/invitations/${id}`));

    expect((await api.get(`${home.path}/members`)).body.items).toMatchObject([{ role: 'admin' }]);
  });

  it('refuses an address that is already a member', async () => {
    const { home, admin } = await startHome();

    expect((await inviteMember(home, admin.email.toUpperCase())).body.code).toBe('alreadyMember');
  });

  it('refuses member 21', async () => {
    const { home } = await startHome();
    await Promise.all(
      Array.from({ length: 19 }, (_, index) =>
        readBody(inviteMember(home, `${index}@example.com`)),
      ),
    );

    expect((await inviteMember(home, 'ola@example.com')).body).toMatchObject({
      code: 'limitExceeded',
      limit: 20,
    });
  });
});

describe('memberships', () => {
  it("stops a removed member's socket events and pushes at once", async () => {
    const { server, home, api, sensor } = await startHomeWithSensor('leakSensor');
    const member = await addMember(home);
    await registerPushToken(member);
    const app = await connectApp(server, member);

    await readBody(api.delete(`${home.path}/members/${member.memberId}`));
    await triggerAlarm(home, sensor);
    await app.flushEvents();

    expect(app.events.map(({ name }) => name)).toEqual(['user:changed', 'command:result']);
    expect(server.push.messages).toEqual([]);
  });

  it('records a member who leaves', async () => {
    const { home } = await startHome();
    const member = await addMember(home);

    await readBody(member.api.post(`${home.path}/leave`));

    expect((await listHistory(home))[0].details).toEqual({ code: 'memberLeft', memberName: 'Ola' });
  });

  it('does not let the admin leave', async () => {
    const { home, api } = await startHome();

    expect((await api.post(`${home.path}/leave`)).body.code).toBe('adminHandoverRequired');
  });

  it('swaps the roles at a handover', async () => {
    const { home, api } = await startHome();
    const member = await addMember(home);

    await readBody(api.put(`${home.path}/admin`, { memberId: member.memberId }));

    expect(await getSnapshot(home)).toMatchObject({ role: 'member', home: { ownerId: member.id } });
    expect((await member.api.get(home.path)).body.role).toBe('admin');
  });

  it('refuses a handover to someone who has not accepted', async () => {
    const { home, api } = await startHome();
    const { id } = await readBody(inviteMember(home, 'ola@example.com'));

    expect((await api.put(`${home.path}/admin`, { memberId: id })).body.code).toBe(
      'memberNotActive',
    );
  });
});
