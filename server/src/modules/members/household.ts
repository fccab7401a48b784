import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { HomeCaller } from '../../http/bindRoutes.js';
import { ProblemError, requireFound } from '../../http/problemError.js';
import { emitHomeChanged, emitUserChanged, removeUserFromRoom } from '../../realtime/appEvents.js';
import { recordEvent } from '../history/service.js';
import type { Home } from '../homes/schemas.js';
import { changeHome, listHomesOfMember, storeHomeChanges } from '../homes/service.js';
import type { User } from '../users/schemas.js';
import { findUserByEmail, getUserName } from '../users/service.js';
import { users } from '../users/tables.js';
import type { Member } from './schemas.js';
import { memberships } from './tables.js';

export async function listMembers({ db }: Context, homeId: string): Promise<Member[]> {
  const { id, userId, email, role, invitedAt } = memberships;
  const rows = await db
    .select({ id, userId, email, role, invitedAt, displayName: users.displayName })
    .from(memberships)
    .leftJoin(users, eq(users.id, userId))
    .where(eq(memberships.homeId, homeId))
    .orderBy(id);
  return rows.map((row) => ({
    ...row,
    homeId,
    status: row.userId ? 'active' : 'invited',
    invitedAt: row.invitedAt.toISOString(),
  }));
}

export async function getMember(
  context: Context,
  homeId: string,
  key: 'id' | 'userId',
  value: string,
): Promise<Member> {
  const members = await listMembers(context, homeId);
  return requireFound(
    members.find((member) => member[key] === value),
    'member',
    value,
  );
}

/** Ends a membership or an invitation, also on the user's open sockets. */
export async function deleteMembership(
  transaction: Context,
  { id, homeId, email }: Pick<Member, 'id' | 'homeId' | 'email'>,
): Promise<void> {
  await transaction.db.delete(memberships).where(eq(memberships.id, id));
  const user = await findUserByEmail(transaction, email);
  if (user) await removeUserFromRoom(transaction, user.id, `home:${homeId}`);
  emitHomeChanged(transaction, homeId, ['members']);
}

async function endMembership(transaction: Context, member: Member, actorId: string): Promise<void> {
  if (member.role === 'admin') {
    throw new ProblemError(
      'adminHandoverRequired',
      'The admin must hand over the role before leaving',
    );
  }
  await deleteMembership(transaction, member);
  if (member.status === 'invited') return;
  const code = member.userId === actorId ? 'memberLeft' : 'memberRemoved';
  await recordEvent(transaction, {
    homeId: member.homeId,
    actorId,
    details: { code, memberName: getUserName(member) },
  });
}

export function removeMember(
  context: Context,
  { home, user }: HomeCaller,
  memberId: string,
): Promise<void> {
  return changeHome(context, home.id, async (transaction) =>
    endMembership(transaction, await getMember(transaction, home.id, 'id', memberId), user.id),
  );
}

export function leaveHome(context: Context, homeId: string, userId: string): Promise<void> {
  return changeHome(context, homeId, async (transaction) =>
    endMembership(transaction, await getMember(transaction, homeId, 'userId', userId), userId),
  );
}

export function transferAdminRole(
  context: Context,
  caller: HomeCaller,
  memberId: string,
): Promise<void> {
  const actorId = caller.user.id;
  return changeHome(context, caller.home.id, async (transaction, home) => {
    if (home.ownerId !== actorId) {
      throw new ProblemError('adminRequired', 'The role was already handed over');
    }
    const member = await getMember(transaction, home.id, 'id', memberId);
    if (!member.userId) {
      throw new ProblemError('memberNotActive', `member ${memberId} has not accepted`);
    }
    if (member.userId === actorId) return;
    const { db } = transaction;
    await db.update(memberships).set({ role: 'member' }).where(eq(memberships.homeId, home.id));
    await db.update(memberships).set({ role: 'admin' }).where(eq(memberships.id, memberId));
    await storeHomeChanges(transaction, home, { ownerId: member.userId });
    const details = { code: 'adminChanged', memberName: getUserName(member) } as const;
    await recordEvent(transaction, { homeId: home.id, actorId, details });
    emitHomeChanged(transaction, home.id, ['members']);
    for (const userId of [actorId, member.userId]) emitUserChanged(transaction, userId);
  });
}

export async function deleteMembershipsOfHome(transaction: Context, home: Home): Promise<void> {
  for (const member of await listMembers(transaction, home.id)) {
    await deleteMembership(transaction, member);
  }
}

/** The homes that the user administers are handled by the homes module. */
export async function deleteMembershipsOfUser(transaction: Context, user: User): Promise<void> {
  for (const { home, role } of await listHomesOfMember(transaction, user.id)) {
    if (role === 'member') await leaveHome(transaction, home.id, user.id);
  }
}
