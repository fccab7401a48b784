import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { pushRegistrations } from './tables.js';

type PushRegistration = typeof pushRegistrations.$inferSelect;

/** A session has one token, and a token belongs to the latest session on its phone. */
export function registerPushToken(context: Context, registration: PushRegistration): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await db
      .delete(pushRegistrations)
      .where(eq(pushRegistrations.sessionId, registration.sessionId));
    await db
      .insert(pushRegistrations)
      .values(registration)
      .onDuplicateKeyUpdate({ set: registration });
  });
}

export function listPushRegistrations(
  { db }: Context,
  userIds: string[],
): Promise<PushRegistration[]> {
  return db.select().from(pushRegistrations).where(inArray(pushRegistrations.userId, userIds));
}
