import { describe, expect, it } from 'vitest';
import { addContact } from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { startHome } from '../support/builders.js';

async function startContacts(names, serverOptions?) {
  const setup = await startHome(serverOptions);
  const contactIds = [];
  for (const name of names) contactIds.push((await addContact(setup.home, name, '912 34 567')).id);
  return { ...setup, contactIds, firstContactPath: `${setup.home.path}/contacts/${contactIds[0]}` };
}

async function listContactLabels(home) {
  const { items } = await readBody(home.admin.api.get(`${home.path}/contacts`));
  return items.map(({ order, name }) => `${order} ${name}`);
}

describe('emergency contacts', () => {
  it('puts the listed contacts first when reordering', async () => {
    const { home, api, contactIds } = await startContacts(['Anne', 'Bjørn', 'Cato']);

    await readBody(api.put(`${home.path}/contact-order`, { contactIds: [contactIds[2]] }));

    expect(await listContactLabels(home)).toEqual(['1 Cato', '2 Anne', '3 Bjørn']);
  });

  it('renumbers after a deletion', async () => {
    const { home, api, firstContactPath } = await startContacts(['Anne', 'Bjørn']);

    await readBody(api.delete(firstContactPath));

    expect(await listContactLabels(home)).toEqual(['1 Bjørn']);
  });

  it('updates only the fields that are sent', async () => {
    const { api, firstContactPath } = await startContacts(['Anne']);

    const contact = await readBody(api.patch(firstContactPath, { phone: '0047 922 22 222' }));

    expect(contact).toMatchObject({ name: 'Anne', phone: '+4792222222', order: 1 });
  });

  it('refuses a sixth contact', async () => {
    const { home, api } = await startContacts(['A', 'B', 'C', 'D', 'E']);

    const { body } = await api.post(`${home.path}/contacts`, { name: 'F', phone: '91234567' });

    expect(body).toMatchObject({ code: 'limitExceeded', limit: 5 });
  });

  it('answers a test message after the channel has accepted it', async () => {
    const { server, api, firstContactPath } = await startContacts(['Anne']);

    await readBody(api.post(`${firstContactPath}/test-message`));

    expect(server.sms.messages).toEqual([
      { to: '+4791234567', text: expect.stringContaining('Test from Varde: Kari') },
    ]);
  });

  it('reports a test message that the channel refuses', async () => {
    const { server, api, firstContactPath } = await startContacts(['Anne']);
    server.sms.status = 500;

    expect((await api.post(`${firstContactPath}/test-message`)).body.code).toBe('deliveryFailed');
  });

  it('reports that SMS is not configured', async () => {
    const { api, firstContactPath } = await startContacts(['Anne'], {
      environment: { SMS_WEBHOOK_URL: '' },
    });

    expect((await api.post(`${firstContactPath}/test-message`)).body.code).toBe(
      'channelUnavailable',
    );
  });
});
