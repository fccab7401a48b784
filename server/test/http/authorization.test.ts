import { describe, expect, it } from 'vitest';
import openApiDocument from '../../openapi.json';
import { addContact, triggerAlarm } from '../support/alarms.js';
import { createApiClient, readBody } from '../support/apiClient.js';
import { createAssociation, joinAssociation, listUnits } from '../support/associations.js';
import {
  addDevice,
  addMember,
  addRoom,
  createHome,
  createUser,
  discoverDevice,
} from '../support/builders.js';
import { snapshotDatabase } from '../support/database.js';
import { connectApp } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';
import {
  BODIES_WITH_IDS,
  buildAutomation,
  buildEnergyRule,
  OPERATIONS_BY_ACCESS,
} from './operationTable.js';

const ALLOWED = 'allowed';
const EXPECTED_OUTCOMES = {
  anonymous: { public: ALLOWED, user: 401, invitee: 401, manager: 401, member: 401, admin: 401 },
  outsider: { public: ALLOWED, user: ALLOWED, invitee: 404, manager: 404, member: 404, admin: 404 },
  invitee: {
    public: ALLOWED,
    user: ALLOWED,
    invitee: ALLOWED,
    manager: 404,
    member: 404,
    admin: 404,
  },
  manager: {
    public: ALLOWED,
    user: ALLOWED,
    invitee: 404,
    manager: ALLOWED,
    member: 404,
    admin: 404,
  },
  member: {
    public: ALLOWED,
    user: ALLOWED,
    invitee: 404,
    manager: 404,
    member: ALLOWED,
    admin: 403,
  },
  admin: {
    public: ALLOWED,
    user: ALLOWED,
    invitee: 404,
    manager: 404,
    member: ALLOWED,
    admin: ALLOWED,
  },
};

const ACCESS_BY_OPERATION = new Map(
  Object.entries(OPERATIONS_BY_ACCESS).flatMap(([access, names]) =>
    names.split(/\s+/).map((name) => [name, access]),
  ),
);

const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId: name }]) => ({
    name,
    method,
    path,
    access: ACCESS_BY_OPERATION.get(name),
  })),
);

/** A home in an association, with one of each resource and one user of each role. */
async function createTenant(server) {
  const home = await createHome(server);
  const association = await createAssociation(server);
  await joinAssociation(home, association, 'H0101');
  const member = await addMember(home);
  const invitee = await createUser(server);
  const { id: deviceId } = await addDevice(home, 'waterHeater');
  const createResource = async (name, body) =>
    (await readBody(home.admin.api.post(`${home.path}/${name}`, body))).id;
  const ids = {
    deviceId,
    roomId: (await addRoom(home)).id,
    alarmId: (await triggerAlarm(home, await addDevice(home, 'motion'))).id,
    contactId: (await addContact(home, 'Anne', '91234567')).id,
    memberId: member.memberId,
    userId: association.manager.id,
    unitId: (await listUnits(association))[0].id,
    invitationId: await createResource('members', { email: invitee.email }),
    ruleId: await createResource('energy-rules', buildEnergyRule({ deviceId })),
    automationId: await createResource('automations', buildAutomation({ deviceId })),
  };
  const anonymous = { api: createApiClient(server) };
  const outsider = await createUser(server);
  const users = {
    anonymous,
    outsider,
    invitee,
    manager: association.manager,
    member,
    admin: home.admin,
  };
  await server.waitUntilIdle();
  return { home, association, ids, users };
}

/** `body` defaults to the one body that a route with a resource in its path requires. */
function sendOperation(tenant, role, { method, path }, pathIds, body = { polarity: 'normal' }) {
  const { id } = path.startsWith('/associations') ? tenant.association : tenant.home;
  const url = path.replace(/{(\w+)}/g, (_match, name) => ({ ...pathIds, id })[name]);
  return tenant.users[role].api[method](url, body);
}

async function startTwoTenants() {
  const server = await startTestServer();
  return {
    server,
    tenant: await createTenant(server),
    foreignIds: (await createTenant(server)).ids,
  };
}

function selectPermittedRole({ access }) {
  return access === 'member' ? 'admin' : access;
}

describe('authorization', () => {
  it('has a row for every operation in openapi.json', () => {
    expect([...ACCESS_BY_OPERATION.keys()].sort()).toEqual(
      OPERATIONS.map(({ name }) => name).sort(),
    );
  });

  it.each(Object.keys(EXPECTED_OUTCOMES))(
    'gives %s the expected access to every operation',
    async (role) => {
      const server = await startTestServer();
      const tenant = await createTenant(server);
      const restoreDatabase = await snapshotDatabase(server.environment.DATABASE_URL);

      for (const operation of OPERATIONS) {
        const { status } = await sendOperation(tenant, role, operation, tenant.ids);

        const outcome = [401, 403, 404, 500].includes(status) ? status : ALLOWED;
        expect.soft(outcome, operation.name).toBe(EXPECTED_OUTCOMES[role][operation.access]);
        if (status < 300 && operation.method !== 'get') {
          await server.waitUntilIdle();
          await restoreDatabase();
        }
      }
    },
  );

  it("answers 404 for another home's or association's id in the path", async () => {
    const { tenant, foreignIds } = await startTwoTenants();

    for (const operation of OPERATIONS.filter(({ path }) => /{\w+Id}/.test(path))) {
      const { status } = await sendOperation(
        tenant,
        selectPermittedRole(operation),
        operation,
        foreignIds,
      );

      expect.soft(status, operation.name).toBe(404);
    }
  });

  it("refuses another home's or association's id in the body", async () => {
    const { tenant, foreignIds } = await startTwoTenants();
    const { externalId } = discoverDevice(tenant.home.hub, ['light']);

    for (const [name, buildBody] of Object.entries(BODIES_WITH_IDS)) {
      const operation = OPERATIONS.find((candidate) => candidate.name === name);
      const role = selectPermittedRole(operation);
      const { body } = await sendOperation(
        tenant,
        role,
        operation,
        tenant.ids,
        buildBody(foreignIds, externalId),
      );

      expect
        .soft(body.errors?.[0].code ?? body.code, name)
        .toBeOneOf(['notFound', 'unknownDevice', 'unknownRoom']);
    }
  });

  it("accepts the socket's command only from the members of the device's home", async () => {
    const { server, tenant, foreignIds } = await startTwoTenants();
    const { anonymous, ...users } = tenant.users;
    const command = { command: 'setPowerState', value: true };

    for (const [role, user] of Object.entries(users)) {
      const app = await connectApp(server, user);
      const ownResult = await app.sendCommand({ ...command, deviceId: tenant.ids.deviceId });
      const foreignResult = await app.sendCommand({ ...command, deviceId: foreignIds.deviceId });

      const expectedOutcome =
        EXPECTED_OUTCOMES[role].member === ALLOWED ? 'done' : 'deviceNotFound';
      expect.soft(ownResult.reason ?? ownResult.status, role).toBe(expectedOutcome);
      expect.soft(foreignResult.reason, role).toBe('deviceNotFound');
    }
    await expect(connectApp(server, anonymous)).rejects.toThrow('unauthenticated');
  });
});
