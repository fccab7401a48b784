import { readBody } from '../../dev/stack/api/apiClient';
import type { HomeClient } from '../../dev/stack/api/homeClient';
import { installDevice, installHome } from '../../dev/stack/seed/installation';
import type { Stack } from '../../dev/stack/startStack';
import { createUser } from './people';

/** Creates an association with a manager, in which `home` is unit 4B. */
export async function createAssociation(stack: Stack, home: HomeClient) {
  const manager = await createUser(stack, 'Marit Haugen');
  const body = { name: 'Solbakken borettslag' };
  const { id, joinCode } = await readBody(manager.api.POST('/associations', { body }));
  await home.joinAssociation(joinCode, '4B');

  async function addNeighbour() {
    const admin = await createUser(stack, 'Ola Strand');
    const neighbour = await installHome(stack, admin, { name: 'Solbakken 3B' });
    await neighbour.home.joinAssociation(joinCode, '3B');
    return { ...neighbour, detector: await installDevice(neighbour, { model: 'smokeBuzzer' }) };
  }

  async function listForwardedAlarms() {
    const params = { path: { id } };
    return (await readBody(manager.api.GET('/associations/{id}/alarms', { params }))).items;
  }

  return { manager, addNeighbour, listForwardedAlarms };
}
