import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { idempotentRequests } from './tables.js';

interface CreateRequest<Body> {
  user: { id: string };
  home?: { id: string };
  body: Body;
}

/** Calls `createRecord` once per distinct `request`. A repetition gets the first result. */
export function createRecordOnce<Body extends { idempotencyKey?: string }, Created extends object>(
  context: Context,
  { user, home, body }: CreateRequest<Body>,
  createRecord: (context: Context, fields: Omit<Body, 'idempotencyKey'>) => Promise<Created>,
): Promise<Created> {
  const { idempotencyKey, ...fields } = body;
  if (!idempotencyKey) return createRecord(context, fields);
  const requestHash = createHash('sha256')
    .update(JSON.stringify([user.id, home?.id, body]))
    .digest('hex');
  const matchesRequest = eq(idempotentRequests.requestHash, requestHash);

  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // A concurrent repetition blocks on the primary key until the first transaction ends.
    await db
      .insert(idempotentRequests)
      .ignore()
      .values({ requestHash, userId: user.id, createdAt: clock.now() });
    const [row] = await db.select().from(idempotentRequests).where(matchesRequest);
    if (row?.response) return row.response as Created;

    const response = await createRecord(transaction, fields);
    await db.update(idempotentRequests).set({ response }).where(matchesRequest);
    return response;
  });
}
