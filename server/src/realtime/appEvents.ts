/** Inside a transaction, these events and room changes take effect after the commit. */
import type { Context } from '../context.js';
import type { HomeResource, ServerToAppEvents } from '../contract/appSocket.js';
import { createId } from '../db/ids.js';
import { runAfterCommit } from '../db/transaction.js';
import type { PushMessage } from '../modules/notifications/schemas.js';
import { accessRevocations } from './tables.js';

const PUSH_TIMEOUT_MS = 5000;

export type SocketRoom = `${'home' | 'association' | 'user' | 'session'}:${string}`;

/** While Redis is down its client would queue every broadcast and replay it when it is stale. */
function selectSockets({ realtime }: Context, room: SocketRoom) {
  const sockets = realtime.appNamespace.in(room);
  return realtime.isClusterReachable() ? sockets : sockets.local;
}

/** Most homes have no app open, and Socket.IO encodes a packet before it looks for recipients. */
function mayHaveSockets({ realtime }: Context, room: SocketRoom): boolean {
  return realtime.isClusterReachable() || realtime.appNamespace.adapter.rooms.has(room);
}

export function emitToRoom<Name extends keyof ServerToAppEvents>(
  context: Context,
  room: SocketRoom,
  name: Name,
  payload: ServerToAppEvents[Name],
): void {
  runAfterCommit(context, () => {
    if (mayHaveSockets(context, room)) selectSockets(context, room).emit<string>(name, payload);
  });
}

export function emitToHome<Name extends keyof ServerToAppEvents>(
  context: Context,
  homeId: string,
  name: Name,
  payload: ServerToAppEvents[Name],
): void {
  emitToRoom(context, `home:${homeId}`, name, payload);
}

export function emitHomeChanged(context: Context, homeId: string, resources: HomeResource[]): void {
  emitToHome(context, homeId, 'home:changed', { homeId, resources });
}

export function emitUserChanged(context: Context, userId: string): void {
  emitToRoom(context, `user:${userId}`, 'user:changed', { userId });
}

export function emitAssociationChanged(context: Context, associationId: string): void {
  emitToRoom(context, `association:${associationId}`, 'association:changed', { associationId });
}

/** The Redis adapter changes even local sockets only after a round trip, so they go first. */
function updateSockets(
  context: Context,
  room: SocketRoom,
  applyUpdate: (sockets: ReturnType<typeof selectSockets>) => void,
): void {
  runAfterCommit(context, () => {
    const sockets = selectSockets(context, room);
    applyUpdate(sockets.local);
    if (context.realtime.isClusterReachable()) applyUpdate(sockets);
  });
}

export function addUserToRoom(context: Context, userId: string, room: SocketRoom): void {
  updateSockets(context, `user:${userId}`, (sockets) => sockets.socketsJoin(room));
  emitUserChanged(context, userId);
}

async function recordRevocation({ db, clock }: Context, userId: string): Promise<void> {
  await db.insert(accessRevocations).values({ id: createId(), userId, revokedAt: clock.now() });
}

export async function removeUserFromRoom(
  transaction: Context,
  userId: string,
  room: SocketRoom,
): Promise<void> {
  await recordRevocation(transaction, userId);
  updateSockets(transaction, `user:${userId}`, (sockets) => sockets.socketsLeave(room));
  emitUserChanged(transaction, userId);
}

/** Closes the sockets of one session, or of all the user's sessions when `sessionId` is absent. */
export async function disconnectUser(
  transaction: Context,
  userId: string,
  sessionId?: string,
): Promise<void> {
  await recordRevocation(transaction, userId);
  const room: SocketRoom = sessionId ? `session:${sessionId}` : `user:${userId}`;
  updateSockets(transaction, room, (sockets) => sockets.disconnectSockets(true));
}

/** Resolves to whether any of the user's sockets acknowledged the message. */
export async function pushToSockets(
  context: Context,
  userId: string,
  message: PushMessage,
): Promise<boolean> {
  const sockets = selectSockets(context, `user:${userId}`);
  if (context.realtime.isClusterReachable()) {
    return new Promise((resolve) => {
      sockets
        .timeout(PUSH_TIMEOUT_MS)
        .emit('push:message', message, (_timeoutError: unknown, replies: unknown[]) =>
          resolve(replies.length > 0),
        );
    });
  }
  // With Redis down, a room's acknowledgements time out even when all its sockets are local.
  const localSockets = await sockets.fetchSockets();
  const results = await Promise.allSettled(
    localSockets.map((socket) =>
      socket.timeout(PUSH_TIMEOUT_MS).emitWithAck('push:message', message),
    ),
  );
  return results.some(({ status }) => status === 'fulfilled');
}
