import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Language } from '../../contract/primitives.js';
import { createId } from '../../db/ids.js';
import { requireFound } from '../../http/problemError.js';
import type { User } from './schemas.js';
import { users } from './tables.js';

const DEFAULT_PREFERENCES: User['preferences'] = {
  email: true,
  sms: true,
  motion: true,
  offline: true,
  lowBattery: true,
  frost: true,
};

export function serializeUser(row: typeof users.$inferSelect): User {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** Falls back to the email until the user has given a name. */
export function getUserName(user: { displayName: string | null; email: string }): string {
  return user.displayName || user.email;
}

export async function listUsers({ db }: Context, userIds: string[]): Promise<User[]> {
  if (userIds.length === 0) return [];
  const rows = await db.select().from(users).where(inArray(users.id, userIds));
  return rows.map(serializeUser);
}

export async function getUser(context: Context, userId: string): Promise<User> {
  const [user] = await listUsers(context, [userId]);
  return requireFound(user, 'user', userId);
}

/** Names are looked up when read, so a deleted account leaves none behind. */
export async function createUserNameLookup(
  context: Context,
  userIds: (string | null)[],
): Promise<(userId: string | null) => string | null> {
  const foundUsers = await listUsers(
    context,
    [...new Set(userIds)].filter((id) => id !== null),
  );
  return (userId) => {
    const user = foundUsers.find(({ id }) => id === userId);
    return user ? getUserName(user) : null;
  };
}

export async function findUserByEmail({ db }: Context, email: string): Promise<User | undefined> {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  return row && serializeUser(row);
}

export async function findOrCreateUser(
  context: Context,
  email: string,
  language: Language,
): Promise<User> {
  await context.db
    .insert(users)
    .values({
      id: createId(),
      email,
      displayName: '',
      language,
      preferences: DEFAULT_PREFERENCES,
      createdAt: context.clock.now(),
    })
    .onDuplicateKeyUpdate({ set: { email } });
  return requireFound(await findUserByEmail(context, email), 'user', email);
}
