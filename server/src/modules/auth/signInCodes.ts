import { createHmac, randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getTimeFromNow, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Language } from '../../contract/primitives.js';
import { createId } from '../../db/ids.js';
import { runInTransaction } from '../../db/transaction.js';
import { ProblemError } from '../../http/problemError.js';
import { getTranslator } from '../../i18n/translator.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { findOrCreateUser, findUserByEmail } from '../users/service.js';
import { createSession } from './service.js';
import { signInCodes } from './tables.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

/** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
function hashCode({ config }: Context, email: string, code: string): string {
  return createHmac('sha256', config.JWT_SECRET).update(`${email}:${code}`).digest('hex');
}

export async function sendSignInCode(
  context: Context,
  request: { email: string; language?: Language },
  ipAddress: string,
): Promise<void> {
  const { email } = request;
  await consumeRateLimit(context, 'signInCodesPerIpAddress', ipAddress);
  await consumeRateLimit(context, 'signInCodesPerEmail', email);
  const language = request.language ?? (await findUserByEmail(context, email))?.language ?? 'en';
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    email,
    codeHash: hashCode(context, email, code),
    language,
    failedAttemptCount: 0,
    expiresAt: getTimeFromNow(context.clock, CODE_LIFETIME_MS),
  };
  await context.db.insert(signInCodes).values(row).onDuplicateKeyUpdate({ set: row });

  const t = getTranslator(language);
  try {
    await context.channels.email(createId(), {
      to: email,
      subject: t('signIn.title', { code }),
      text: t('signIn.body', { code }),
    });
  } catch (error) {
    context.logger.error({ err: error }, 'Sending a sign-in code failed');
    throw new ProblemError('deliveryFailed', 'The SMTP server did not accept the email');
  }
}

export async function verifySignInCode(context: Context, email: string, code: string) {
  const session = await runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const emailCondition = eq(signInCodes.email, email);
    const [row] = await db.select().from(signInCodes).where(emailCondition).for('update');
    if (!row || row.expiresAt <= clock.now() || row.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
      throw new ProblemError(
        'signInCodeExpired',
        `code has expired, has been used or has had its ${MAX_ATTEMPT_COUNT} attempts`,
      );
    }
    if (row.codeHash !== hashCode(context, email, code)) {
      // Throwing here would roll back the attempt count.
      await db
        .update(signInCodes)
        .set({ failedAttemptCount: row.failedAttemptCount + 1 })
        .where(emailCondition);
      return undefined;
    }
    await db.delete(signInCodes).where(emailCondition);
    const user = await findOrCreateUser(transaction, email, row.language);
    return { token: await createSession(transaction, user.id), user };
  });
  if (!session) {
    throw new ProblemError('signInCodeInvalid', 'code does not match the latest one sent');
  }
  return session;
}
