import { randomBytes } from 'node:crypto';
import { createSession } from '../../src/modules/auth/service.js';
import { findOrCreateUser } from '../../src/modules/users/service.js';
import { createApiClient, readBody } from './apiClient.js';
import { connectHub } from './fakeHub.js';
import { startTestServer } from './testServer.js';

export const HOME_FIELDS = { name: 'Solbakken', address: 'Storgata 1, Oslo', priceArea: 'NO1' };

const DEFAULT_CAPABILITIES = {
  hasSiren: false,
  hasLevels: true,
  setpointRange: null,
  chargeCurrentRange: null,
};

/** Returns a signed-in user with `token` and an `api` client. It skips the emailed code. */
export async function createUser(server, { email, ...profile } = {}) {
  const { context } = server;
  const { id } = await findOrCreateUser(
    context,
    email ?? `${randomBytes(6).toString('hex')}@example.com`,
    'en',
  );
  const token = await createSession(context, id);
  const api = createApiClient(server, token);
  const user = await readBody(api.patch('/me', { displayName: 'Kari', ...profile }));
  return { ...user, token, api };
}

/** Returns a home with its `server`, `admin`, connected `hub` and URL `path`. */
export async function createHome(server, { admin, ...fields } = {}) {
  admin ??= await createUser(server);
  const hub = await connectHub(server);
  const home = await readBody(
    admin.api.post('/homes', { ...HOME_FIELDS, serial: hub.serial, ...fields }),
  );
  await server.waitUntilIdle();
  return { ...home, server, admin, hub, path: `/homes/${home.id}` };
}

/** Starts a server with one home. `api` is the admin's client. */
export async function startHome(serverOptions?) {
  const server = await startTestServer(serverOptions);
  const home = await createHome(server);
  return { server, home, hub: home.hub, admin: home.admin, api: home.admin.api };
}

export function addRoom(home, name = 'Kitchen') {
  return readBody(home.admin.api.post(`${home.path}/rooms`, { name }));
}

export function discoverDevice(hub, supportedTypes, capabilities = {}) {
  const discoveredDevice = {
    externalId: `0x${randomBytes(8).toString('hex')}`,
    vendor: 'Acme',
    model: 'A1',
    label: null,
    supportedTypes,
    capabilities: { ...DEFAULT_CAPABILITIES, ...capabilities },
    isNewlyJoined: false,
  };
  hub.discoveredDevices.push(discoveredDevice);
  return discoveredDevice;
}

export function addDevice(home, type, { capabilities, ...fields } = {}) {
  const { externalId } = discoverDevice(home.hub, [type], capabilities);
  return readBody(
    home.admin.api.post(`${home.path}/devices`, { externalId, type, name: type, ...fields }),
  );
}

/** Returns a user who has accepted an invitation, with their `memberId`. */
export async function addMember(home, profile = {}) {
  const user = await createUser(home.server, { displayName: 'Ola', ...profile });
  const { id } = await readBody(home.admin.api.post(`${home.path}/members`, { email: user.email }));
  await readBody(user.api.post(`/invitations/${id}/accept`));
  await home.server.waitUntilIdle();
  return { ...user, memberId: id };
}

export function getSnapshot(home) {
  return readBody(home.admin.api.get(home.path));
}

export async function listHistory(home, query = '') {
  return (await readBody(home.admin.api.get(`${home.path}/history?${query}`))).items;
}
