import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { HomeCaller } from '../../http/bindRoutes.js';
import { assertBelowLimit, ProblemError, requireFound } from '../../http/problemError.js';
import { addUserToRoom, emitHomeChanged, emitUserChanged } from '../../realtime/appEvents.js';
import { recordEvent } from '../history/service.js';
import { changeHome } from '../homes/service.js';
import { homes } from '../homes/tables.js';
import { notifyByEmailAddress } from '../notifications/service.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import type { User } from '../users/schemas.js';
import { findUserByEmail, getUserName } from '../users/service.js';
import { deleteMembership, getMember, listMembers } from './household.js';
import type { Member } from './schemas.js';
import { memberships } from './tables.js';

async function sendInvitation(
  transaction: Context,
  { home, user }: HomeCaller,
  email: string,
): Promise<void> {
  const values = { inviter: getUserName(user), home: home.name, email };
  await notifyByEmailAddress(
    transaction,
    { email, language: user.language },
    {
      target: { kind: 'homeList' },
      composeText: (t) => ({
        title: t('invitation.title', values),
        body: t('invitation.body', values),
      }),
    },
  );
  const invitee = await findUserByEmail(transaction, email);
  if (invitee) emitUserChanged(transaction, invitee.id);
}

export async function inviteMember(
  context: Context,
  caller: HomeCaller,
  email: string,
): Promise<Member> {
  const homeId = caller.home.id;
  await consumeRateLimit(context, 'invitationsPerUser', caller.user.id);
  return changeHome(context, homeId, async (transaction) => {
    const members = await listMembers(transaction, homeId);
    if (members.some((member) => member.email === email)) {
      throw new ProblemError('alreadyMember', `email ${email} is already a member or invited`);
    }
    assertBelowLimit('membersPerHome', members.length);
    const id = createId();
    await transaction.db.insert(memberships).values({
      id,
      homeId,
      email,
      role: 'member',
      invitedByName: getUserName(caller.user),
      invitedAt: transaction.clock.now(),
    });
    await sendInvitation(transaction, caller, email);
    emitHomeChanged(transaction, homeId, ['members']);
    return getMember(transaction, homeId, 'id', id);
  });
}

export async function listInvitations({ db }: Context, user: User) {
  const { id, homeId, invitedByName, invitedAt } = memberships;
  const rows = await db
    .select({ id, homeId, invitedByName, invitedAt, homeName: homes.name })
    .from(memberships)
    .innerJoin(homes, eq(homes.id, homeId))
    .where(and(eq(memberships.email, user.email), isNull(memberships.userId)))
    .orderBy(id);
  return rows.map((row) => ({ ...row, invitedAt: row.invitedAt.toISOString() }));
}

async function getInvitation(context: Context, user: User, invitationId: string) {
  const invitations = await listInvitations(context, user);
  return requireFound(
    invitations.find(({ id }) => id === invitationId),
    'invitation',
    invitationId,
  );
}

export async function acceptInvitation(
  context: Context,
  user: User,
  invitationId: string,
): Promise<Member> {
  const { homeId } = await getInvitation(context, user, invitationId);
  return changeHome(context, homeId, async (transaction) => {
    await transaction.db
      .update(memberships)
      .set({ userId: user.id })
      .where(eq(memberships.id, invitationId));
    const details = { code: 'memberJoined', memberName: getUserName(user) } as const;
    await recordEvent(transaction, { homeId, actorId: user.id, details });
    emitHomeChanged(transaction, homeId, ['members']);
    addUserToRoom(transaction, user.id, `home:${homeId}`);
    return getMember(transaction, homeId, 'id', invitationId);
  });
}

export async function declineInvitation(
  context: Context,
  user: User,
  invitationId: string,
): Promise<void> {
  const invitation = await getInvitation(context, user, invitationId);
  await deleteMembership(context, { ...invitation, email: user.email });
}
