import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context.js';
import { createId } from '../../db/ids.js';
import { ProblemError } from '../../http/problemError.js';
import { changeHubConfig, claimHub, findHub, listHubs } from '../hubs/service.js';
import { addFirstAdmin } from '../members/service.js';
import type { User } from '../users/schemas.js';
import type { Home, HomeCreationSchema } from './schemas.js';
import { changeHome, listHomesOfMember, storeHomeChanges } from './service.js';
import { homes } from './tables.js';

const DEFAULT_TIMEZONE = 'Europe/Oslo';

export async function createHome(
  context: Context,
  user: User,
  { serial, ...fields }: z.infer<typeof HomeCreationSchema>,
): Promise<Home> {
  const home: Home = {
    ...fields,
    id: createId(),
    timezone: DEFAULT_TIMEZONE,
    coordinates: null,
    associationId: null,
    ownerId: user.id,
  };
  await claimHub(context, { serial, homeId: home.id, userId: user.id }, async (transaction) => {
    await transaction.db.insert(homes).values(home);
    await addFirstAdmin(transaction, home.id, user);
  });
  return home;
}

export function updateHome(
  context: Context,
  homeId: string,
  changes: Partial<Home>,
): Promise<Home> {
  return changeHubConfig(context, homeId, async (transaction, previousHome) => {
    const home = await storeHomeChanges(transaction, previousHome, changes);
    for (const module of context.modules) {
      await module.onHomeUpdated?.(transaction, home, previousHome);
    }
    return home;
  });
}

export function deleteHome(context: Context, homeId: string): Promise<void> {
  return changeHome(context, homeId, async (transaction, home) => {
    if (await findHub(transaction, homeId)) {
      throw new ProblemError('hubStillAttached', `home ${homeId} still has a hub`);
    }
    for (const module of context.modules) await module.onHomeDeletion?.(transaction, home);
    await transaction.db.delete(homes).where(eq(homes.id, homeId));
  });
}

export async function deleteHomesOfAdmin(transaction: Context, user: User): Promise<void> {
  const memberships = await listHomesOfMember(transaction, user.id, eq(homes.ownerId, user.id));
  const ownedHomes = memberships.map(({ home }) => home);
  const hubs = await listHubs(
    transaction,
    ownedHomes.map((home) => home.id),
  );
  const names = ownedHomes
    .filter((home) => hubs.some((hub) => hub.homeId === home.id))
    .map((home) => home.name);
  if (names.length > 0) {
    throw new ProblemError('adminHandoverRequired', 'The user is the admin of a home with a hub', {
      names,
    });
  }
  for (const home of ownedHomes) await deleteHome(transaction, home.id);
}
