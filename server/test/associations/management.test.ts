import { describe, expect, it } from 'vitest';
import { listSubjects } from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import {
  createAssociation,
  joinAssociation,
  listUnits,
  startBuilding,
} from '../support/associations.js';
import { createUser, getSnapshot, startHome } from '../support/builders.js';
import { connectApp } from '../support/sockets.js';

async function startEmptyAssociation() {
  const setup = await startHome();
  const association = await createAssociation(setup.server);
  return { ...setup, association, manager: association.manager };
}

describe('joining an association', () => {
  it('accepts a join code in lower case with a dash', async () => {
    const { home, association } = await startEmptyAssociation();
    const joinCode = association.joinCode.toLowerCase().replace(/^.{4}/, ' $&-');

    const { body } = await joinAssociation(home, { joinCode }, 'H0101');

    expect(body).toMatchObject({ associationName: 'Fjellhus', unitName: 'H0101' });
    expect((await getSnapshot(home)).home.associationId).toBe(association.id);
  });

  it("refuses another unit's name", async () => {
    const { home, association } = await startBuilding('smoke');

    expect((await joinAssociation(home, association, 'h0102')).body.code).toBe('unitNameTaken');
  });

  it('leaves the previous association', async () => {
    const { server, home, association } = await startBuilding('smoke');

    await readBody(joinAssociation(home, await createAssociation(server), 'H0101'));

    expect(await listUnits(association)).toMatchObject([{ name: 'H0102' }]);
  });

  it('refuses a join code that was replaced', async () => {
    const { home, association, manager } = await startEmptyAssociation();

    await readBody(manager.api.post(`${association.path}/join-code`));

    expect((await joinAssociation(home, association, 'H0101')).body.code).toBe('joinCodeUnknown');
  });

  it('limits a user to 10 unknown join codes', async () => {
    const { home, association } = await startEmptyAssociation();
    for (let attempt = 0; attempt < 10; attempt++) {
      await joinAssociation(home, { joinCode: '00000000' }, 'H0101');
    }

    expect((await joinAssociation(home, association, 'H0101')).body.code).toBe('rateLimited');
  });
});

describe('managing an association', () => {
  it('adds a manager who has no account yet', async () => {
    const { server, association, manager } = await startEmptyAssociation();

    await readBody(manager.api.post(`${association.path}/managers`, { email: 'per@example.com' }));
    await server.waitUntilIdle();

    const newManager = await createUser(server, { email: 'per@example.com' });
    expect(listSubjects(server, newManager)).toEqual(['You now manage Fjellhus']);
    expect((await newManager.api.get('/associations')).body.items).toMatchObject([
      { id: association.id },
    ]);
  });

  it("withholds the name of an added manager's account", async () => {
    const { server, association, manager } = await startEmptyAssociation();
    const { email } = await createUser(server, { displayName: 'Per Hansen' });

    const addition = await readBody(manager.api.post(`${association.path}/managers`, { email }));

    const detail = await readBody(manager.api.get(association.path));
    expect(JSON.stringify([addition, detail])).not.toContain('Per Hansen');
  });

  it("shows an added manager's name after they have opened the association", async () => {
    const { server, association, manager } = await startEmptyAssociation();
    const { email, api } = await createUser(server, { displayName: 'Per Hansen' });
    await readBody(manager.api.post(`${association.path}/managers`, { email }));

    await readBody(api.get(association.path));

    const { managers } = await readBody(manager.api.get(association.path));
    expect(managers).toMatchObject([{ displayName: 'Siri' }, { displayName: 'Per Hansen' }]);
  });

  it("stops a removed manager's socket events at once", async () => {
    const { server, home, association, manager } = await startEmptyAssociation();
    await readBody(manager.api.post(`${association.path}/managers`, { email: 'per@example.com' }));
    const app = await connectApp(server, manager);

    await readBody(manager.api.delete(`${association.path}/managers/${manager.id}`));
    await joinAssociation(home, association, 'H0101');
    await app.flushEvents();

    expect(app.listEvents('association:changed')).toEqual([]);
  });

  it('keeps the last manager', async () => {
    const { association, manager } = await startEmptyAssociation();

    expect((await manager.api.delete(`${association.path}/managers/${manager.id}`)).body.code).toBe(
      'lastManager',
    );
  });

  it('shows a unit whose hub is disconnected as offline', async () => {
    const { hub, association } = await startBuilding('smoke');

    await hub.disconnect();

    expect(await listUnits(association)).toMatchObject([{ status: 'offline' }, { status: 'ok' }]);
  });

  it('removes a unit', async () => {
    const { home, api, association, manager } = await startBuilding('smoke');
    const [unit] = await listUnits(association);

    await readBody(manager.api.delete(`${association.path}/units/${unit.id}`));

    expect((await api.get(`${home.path}/association`)).body).toEqual({ residency: null });
  });

  it('detaches the units of a deleted association', async () => {
    const { home, association, manager } = await startBuilding('smoke');

    await readBody(manager.api.delete(association.path));

    expect((await getSnapshot(home)).home.associationId).toBeNull();
  });
});

describe('water checks', () => {
  async function startWaterCheck() {
    const setup = await startBuilding('leakSensor');
    const [, neighbourUnit] = await listUnits(setup.association);
    await readBody(
      setup.manager.api.post(`${setup.association.path}/water-checks`, {
        unitIds: [neighbourUnit.id],
      }),
    );
    await setup.server.waitUntilIdle();
    return setup;
  }

  it('notifies only the members of the chosen units', async () => {
    const { server, hub, neighbour } = await startWaterCheck();

    expect(server.smtp.messages).toMatchObject([
      { to: neighbour.admin.email, subject: 'Please check for water' },
    ]);
    expect((await getSnapshot(neighbour)).waterCheckRequestedAt).toBe(hub.getTime());
  });

  it('can be dismissed', async () => {
    const { neighbour } = await startWaterCheck();

    await readBody(neighbour.admin.api.delete(`${neighbour.path}/water-check`));

    expect((await getSnapshot(neighbour)).waterCheckRequestedAt).toBeNull();
  });
});
