import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { createId } from '../../db/ids.js';
import { addUserToRoom } from '../../realtime/appEvents.js';
import type { User } from '../users/schemas.js';
import { getUserName, serializeUser } from '../users/service.js';
import { users } from '../users/tables.js';
import { memberships } from './tables.js';

export async function addFirstAdmin(
  transaction: Context,
  homeId: string,
  user: User,
): Promise<void> {
  await transaction.db.insert(memberships).values({
    id: createId(),
    homeId,
    userId: user.id,
    email: user.email,
    role: 'admin',
    invitedByName: getUserName(user),
    invitedAt: transaction.clock.now(),
  });
  addUserToRoom(transaction, user.id, `home:${homeId}`);
}

export async function listActiveMembers(
  { db }: Context,
  homeIds: string[],
): Promise<{ homeId: string; user: User }[]> {
  const rows = await db
    .select({ homeId: memberships.homeId, user: users })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(inArray(memberships.homeId, homeIds))
    .orderBy(memberships.id);
  return rows.map(({ homeId, user }) => ({ homeId, user: serializeUser(user) }));
}
