import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildOffAction, GOOD_NIGHT } from '../automations/automationHome.js';
import { readBody } from '../support/apiClient.js';
import { addDevice, startHome } from '../support/builders.js';

const REQUEST_BUILDERS = {
  contact: async (home) => ({ path: `${home.path}/contacts`, fields: { phone: '912 34 567' } }),
  association: async () => ({ path: '/associations', fields: {} }),
  automation: async (home) => ({
    path: `${home.path}/automations`,
    fields: {
      enabled: true,
      trigger: GOOD_NIGHT,
      actions: [buildOffAction(await addDevice(home, 'light'))],
    },
  }),
};

describe.each(Object.entries(REQUEST_BUILDERS))('idempotencyKey of a new %s', (_, buildRequest) => {
  async function startResource() {
    const { home, api } = await startHome();
    const { path, fields } = await buildRequest(home);
    const body = { ...fields, name: 'First', idempotencyKey: randomUUID() };
    return {
      createRecord: (changes = {}) => readBody(api.post(path, { ...body, ...changes })),
      listRecords: async () => (await readBody(api.get(path))).items,
    };
  }

  it('stores one record for concurrent repetitions', async () => {
    const { createRecord, listRecords } = await startResource();

    const [first, second] = await Promise.all([createRecord(), createRecord()]);

    expect(second).toEqual(first);
    expect(await listRecords()).toMatchObject([{ id: first.id }]);
  });

  it('stores another record when the body differs', async () => {
    const { createRecord, listRecords } = await startResource();

    await createRecord();
    await createRecord({ name: 'Second' });

    expect(await listRecords()).toHaveLength(2);
  });
});
