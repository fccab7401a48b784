/** Fixed-window counters in MySQL, which all instances share and which follow the injected clock. */
import { and, eq, sql } from 'drizzle-orm';
import { getTimeFromNow, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { ProblemError } from '../../http/problemError.js';
import { rateLimits } from './tables.js';

const WINDOW_MINUTES = 15;

const ATTEMPTS_PER_WINDOW = {
  signInCodesPerEmail: 5,
  signInCodesPerIpAddress: 100,
  failedSerialsPerUser: 10,
  failedJoinCodesPerUser: 10,
  invitationsPerUser: 50,
  testMessagesPerUser: 10,
  waterChecksPerAssociation: 20,
};

type RateLimitName = keyof typeof ATTEMPTS_PER_WINDOW;

function matchCounter(name: RateLimitName, subject: string) {
  return and(eq(rateLimits.name, name), eq(rateLimits.subject, subject));
}

/** Counts one attempt, or throws `rateLimited`. */
export function consumeRateLimit(
  context: Context,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  return runInTransaction(context, async ({ db, clock }) => {
    const newWindow = {
      attemptCount: 0,
      expiresAt: getTimeFromNow(clock, WINDOW_MINUTES * MINUTE_MS),
    };
    // The no-op update locks an existing row.
    await db
      .insert(rateLimits)
      .values({ name, subject, ...newWindow })
      .onDuplicateKeyUpdate({ set: { name } });
    const [counter] = await db.select().from(rateLimits).where(matchCounter(name, subject));
    const now = clock.now();
    const { attemptCount, expiresAt } = counter && counter.expiresAt > now ? counter : newWindow;
    const limit = ATTEMPTS_PER_WINDOW[name];
    if (attemptCount >= limit) {
      throw new ProblemError(
        'rateLimited',
        `${name} is limited to ${limit} in ${WINDOW_MINUTES} minutes`,
        {
          retryAfterSeconds: Math.ceil((expiresAt.getTime() - now.getTime()) / 1000),
        },
      );
    }
    await db
      .update(rateLimits)
      .set({ attemptCount: attemptCount + 1, expiresAt })
      .where(matchCounter(name, subject));
  });
}

/** Counts the attempt first and refunds it on success, so that parallel guesses are limited too. */
export async function limitFailedAttempts<Result>(
  context: Context,
  name: RateLimitName,
  subject: string,
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(context, name, subject);
  const result = await runAttempt();
  await context.db
    .update(rateLimits)
    .set({ attemptCount: sql`greatest(${rateLimits.attemptCount} - 1, 0)` })
    .where(matchCounter(name, subject));
  return result;
}
