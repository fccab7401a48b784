import { and, between, eq, gt } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { DAY_MS, getTimeFromNow } from '../../clock.js';
import type { Context } from '../../context.js';
import { createId } from '../../db/ids.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Caller } from '../../http/bindRoutes.js';
import { ProblemError } from '../../http/problemError.js';
import { disconnectUser } from '../../realtime/appEvents.js';
import type { User } from '../users/schemas.js';
import { serializeUser } from '../users/service.js';
import { users } from '../users/tables.js';
import { sessions } from './tables.js';

const TOKEN_LIFETIME_MS = 90 * DAY_MS;
const TOKEN_ALGORITHM = 'HS256';

function signToken(context: Context, session: typeof sessions.$inferSelect): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: TOKEN_ALGORITHM })
    .setSubject(session.userId)
    .setIssuedAt(context.clock.now())
    .setExpirationTime(session.expiresAt)
    .sign(Buffer.from(context.config.JWT_SECRET));
}

async function readSessionId(
  { config, clock }: Context,
  token: string,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, Buffer.from(config.JWT_SECRET), {
      algorithms: [TOKEN_ALGORITHM],
      currentDate: clock.now(),
    });
    return payload.sid;
  } catch {
    return undefined;
  }
}

/** Returns the token of the new session. */
export async function createSession(context: Context, userId: string): Promise<string> {
  const expiresAt = getTimeFromNow(context.clock, TOKEN_LIFETIME_MS);
  const session = { id: createId(), userId, expiresAt };
  await context.db.insert(sessions).values(session);
  return signToken(context, session);
}

export async function renewSession(context: Context, { user, sessionId }: Caller): Promise<string> {
  const expiresAt = getTimeFromNow(context.clock, TOKEN_LIFETIME_MS);
  await context.db.update(sessions).set({ expiresAt }).where(eq(sessions.id, sessionId));
  return signToken(context, { id: sessionId, userId: user.id, expiresAt });
}

export function revokeSession(context: Context, { user, sessionId }: Caller): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await transaction.db.delete(sessions).where(eq(sessions.id, sessionId));
    await disconnectUser(transaction, user.id, sessionId);
  });
}

/** Undefined when the session has been revoked or has expired. */
export async function findSessionUser(
  { db, clock }: Context,
  sessionId: string,
): Promise<User | undefined> {
  const [row] = await db
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sessionId), gt(sessions.expiresAt, clock.now())));
  return row && serializeUser(row.user);
}

export async function listUserIdsWithExpiredSessions(
  { db, clock }: Context,
  expiredSince: Date,
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: sessions.userId })
    .from(sessions)
    .where(between(sessions.expiresAt, expiredSince, clock.now()));
  return rows.map(({ userId }) => userId);
}

export async function authenticateToken(context: Context, token: unknown): Promise<Caller> {
  const sessionId = typeof token === 'string' && (await readSessionId(context, token));
  const user = sessionId && (await findSessionUser(context, sessionId));
  if (!user) throw new ProblemError('unauthenticated', 'token is missing, invalid or expired');
  return { user, sessionId };
}
