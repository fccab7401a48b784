import { readBody } from './apiClient.js';
import { startHomeWithSensor, triggerAlarm } from './alarms.js';
import { createHome, createUser } from './builders.js';

/** Returns an association with its `manager` and URL `path`. */
export async function createAssociation(server) {
  const manager = await createUser(server, { displayName: 'Siri' });
  const association = await readBody(manager.api.post('/associations', { name: 'Fjellhus' }));
  return { ...association, manager, path: `/associations/${association.id}` };
}

export async function joinAssociation(home, { joinCode }, unitName) {
  const response = await home.admin.api.put(`${home.path}/association`, { joinCode, unitName });
  await home.server.waitUntilIdle();
  return response;
}

/** An association of `home` (H0101), which has a `sensor`, and `neighbour` (H0102). */
export async function startBuilding(sensorType) {
  const setup = await startHomeWithSensor(sensorType);
  const association = await createAssociation(setup.server);
  const neighbour = await createHome(setup.server, { name: 'Next door' });
  await readBody(joinAssociation(setup.home, association, 'H0101'));
  await readBody(joinAssociation(neighbour, association, 'H0102'));
  return { ...setup, association, neighbour, manager: association.manager };
}

export async function startBuildingSmoke() {
  const setup = await startBuilding('smoke');
  return { ...setup, alarm: await triggerAlarm(setup.home, setup.sensor) };
}

export async function listUnits({ manager, path }) {
  return (await readBody(manager.api.get(path))).units;
}

export async function listForwardedAlarms({ manager, path }) {
  return (await readBody(manager.api.get(`${path}/alarms`))).items;
}

export function getSirenDuration(home) {
  return home.hub.getLastRequest('applyRelayedSirens').remainingMs;
}
