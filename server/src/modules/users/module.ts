import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { bindRoutes } from '../../http/bindRoutes.js';
import { requireFound } from '../../http/problemError.js';
import { disconnectUser, emitUserChanged } from '../../realtime/appEvents.js';
import type { ServerModule } from '../../serverModule.js';
import { userRoutes } from './routes.js';
import type { User, UserUpdateSchema } from './schemas.js';
import { serializeUser } from './service.js';
import { users } from './tables.js';

function updateUser(
  context: Context,
  userId: string,
  update: z.infer<typeof UserUpdateSchema>,
): Promise<User> {
  return runInTransaction(context, async (transaction) => {
    const [row] = await transaction.db
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('update');
    const user = requireFound(row, 'user', userId);
    const changes = { ...update, preferences: { ...user.preferences, ...update.preferences } };
    await transaction.db.update(users).set(changes).where(eq(users.id, userId));
    emitUserChanged(transaction, userId);
    return serializeUser({ ...user, ...changes });
  });
}

function deleteUser(context: Context, user: User): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    for (const module of context.modules) await module.onUserDeletion?.(transaction, user);
    await transaction.db.delete(users).where(eq(users.id, user.id));
    await disconnectUser(transaction, user.id);
  });
}

export const usersModule: ServerModule = {
  routes: bindRoutes(userRoutes, {
    getCurrentUser: (_context, { user }) => user,
    updateCurrentUser: (context, { user, body }) => updateUser(context, user.id, body),
    deleteCurrentUser: (context, { user }) => deleteUser(context, user),
  }),
};
