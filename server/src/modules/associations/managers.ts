import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { assertBelowLimit, ProblemError } from '../../http/problemError.js';
import { removeUserFromRoom } from '../../realtime/appEvents.js';
import { notifyByEmailAddress } from '../notifications/service.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import type { User } from '../users/schemas.js';
import { findOrCreateUser, getUserName } from '../users/service.js';
import {
  changeAssociation,
  deleteAssociation,
  insertManager,
  listAssociations,
} from './management.js';
import { listUnits } from './queries.js';
import { managers } from './tables.js';

/** An address with no account gets one, which its first sign-in completes. */
export async function addManager(
  context: Context,
  associationId: string,
  email: string,
  inviter: User,
) {
  await consumeRateLimit(context, 'invitationsPerUser', inviter.id);
  return changeAssociation(context, associationId, async (transaction, { name, managerIds }) => {
    const user = await findOrCreateUser(transaction, email, inviter.language);
    if (managerIds.includes(user.id)) {
      throw new ProblemError('alreadyManager', `email ${email} is already a manager`);
    }
    assertBelowLimit('managersPerAssociation', managerIds.length);
    await insertManager(transaction, associationId, user.id);
    const values = { association: name, inviter: getUserName(inviter), email };
    await notifyByEmailAddress(transaction, user, {
      target: { kind: 'association', associationId },
      composeText: (t) => ({
        title: t('managerAdded.title', values),
        body: t('managerAdded.body', values),
      }),
    });
    return { userId: user.id, email, displayName: '' };
  });
}

function matchManager(associationId: string, userId: string) {
  return and(eq(managers.associationId, associationId), eq(managers.userId, userId));
}

export async function shareManagerName(
  { db }: Context,
  associationId: string,
  userId: string,
): Promise<void> {
  await db.update(managers).set({ isNameShared: true }).where(matchManager(associationId, userId));
}

export function removeManager(
  context: Context,
  associationId: string,
  userId: string,
): Promise<void> {
  return changeAssociation(context, associationId, async (transaction, { name, managerIds }) => {
    if (!managerIds.includes(userId)) {
      throw new ProblemError('notFound', `manager ${userId} not found`);
    }
    if (managerIds.length === 1) {
      throw new ProblemError('lastManager', `user ${userId} is the last manager`, {
        names: [name],
      });
    }
    await transaction.db.delete(managers).where(matchManager(associationId, userId));
    await removeUserFromRoom(transaction, userId, `association:${associationId}`);
  });
}

/** An association is deleted with its last manager only if it has no units. */
export async function removeManagerRoles(transaction: Context, user: User): Promise<void> {
  for (const { id, managerIds } of await listAssociations(transaction, user.id)) {
    const isUnused = managerIds.length === 1 && (await listUnits(transaction, id)).length === 0;
    if (isUnused) await deleteAssociation(transaction, id);
    else await removeManager(transaction, id, user.id);
  }
}
