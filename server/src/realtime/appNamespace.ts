import { isDeepStrictEqual } from 'node:util';
import type { Socket } from 'socket.io';
import type { Context } from '../context.js';
import { listManagedAssociationIds } from '../modules/associations/service.js';
import { authenticateToken, findSessionUser } from '../modules/auth/service.js';
import { executeCommandRequest } from '../modules/commands/service.js';
import { listHomesOfMember } from '../modules/homes/service.js';
import type { SocketRoom } from './appEvents.js';
import { acceptConnections } from './handshake.js';

interface AppIdentity {
  sessionId: string;
  rooms: SocketRoom[];
}

async function listSessionRooms(context: Context, sessionId: string): Promise<SocketRoom[]> {
  const user = await findSessionUser(context, sessionId);
  if (!user) return [];
  const memberships = await listHomesOfMember(context, user.id);
  const associationIds = await listManagedAssociationIds(context, user.id);
  return [
    `session:${sessionId}`,
    `user:${user.id}`,
    ...memberships.map(({ home }) => `home:${home.id}` as const),
    ...associationIds.map((id) => `association:${id}` as const),
  ];
}

async function authenticateApp(context: Context, socket: Socket): Promise<AppIdentity> {
  const { sessionId } = await authenticateToken(context, socket.handshake.auth.token);
  return { sessionId, rooms: await listSessionRooms(context, sessionId) };
}

/** Closes the transport unless the socket's rooms are those of its session. The app reconnects. */
export async function verifySocketRooms(context: Context, socket: Socket): Promise<void> {
  const { sessionId } = socket.data as AppIdentity;
  const expectedRooms = new Set([socket.id, ...(await listSessionRooms(context, sessionId))]);
  if (!isDeepStrictEqual(socket.rooms, expectedRooms)) socket.conn.close();
}

function handleAppConnection(context: Context, socket: Socket, identity: AppIdentity): void {
  const { sessionId, rooms } = identity;
  const connectedAtMs = performance.now();

  context.backgroundTasks.startTask(async () => {
    await socket.join(rooms);
    // A membership change or a sign-out during the handshake did not reach this socket.
    await verifySocketRooms(context, socket);
  });

  socket.on('command', (payload: unknown) => {
    const connectionAgeMs = performance.now() - connectedAtMs;
    context.backgroundTasks.startTask(async () => {
      const result = await executeCommandRequest(context, { sessionId, connectionAgeMs }, payload);
      socket.emit('command:result', result);
    });
  });
}

export function serveAppNamespace(context: Context): void {
  acceptConnections(
    context,
    context.realtime.appNamespace,
    (socket) => authenticateApp(context, socket),
    (socket, identity) => handleAppConnection(context, socket, identity),
  );
}
