import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import { listHomesOfMember } from '../homes/service.js';
import { pushRegistrations } from './tables.js';

type PushRegistration = typeof pushRegistrations.$inferSelect;

/** A session has one token, and a token belongs to the latest session on its phone. */
export async function registerPushToken(
  context: Context,
  registration: PushRegistration,
): Promise<void> {
  const { sessionId, userId } = registration;
  const previousRegistrations = await listPushRegistrations(context, [userId]);
  await runInTransaction(context, async ({ db }) => {
    await db.delete(pushRegistrations).where(eq(pushRegistrations.sessionId, sessionId));
    await db
      .insert(pushRegistrations)
      .values(registration)
      .onDuplicateKeyUpdate({ set: registration });
  });
  if (previousRegistrations.length > 0) return;
  for (const { home } of await listHomesOfMember(context, userId)) {
    emitHomeChanged(context, home.id, ['protection']);
  }
}

export function listPushRegistrations(
  { db }: Context,
  userIds: string[],
): Promise<PushRegistration[]> {
  return db.select().from(pushRegistrations).where(inArray(pushRegistrations.userId, userIds));
}
