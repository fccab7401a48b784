import type { Namespace, Socket } from 'socket.io';
import type { Context } from '../context.js';
import { isProblem } from '../http/problemError.js';

/** Calls `handleConnection` for each socket that `authenticateSocket` accepts, with its result. */
export function acceptConnections<Identity>(
  { backgroundTasks }: Context,
  namespace: Namespace,
  authenticateSocket: (socket: Socket) => Promise<Identity>,
  handleConnection: (socket: Socket, identity: Identity) => void,
): void {
  namespace.use((socket, next) => {
    backgroundTasks.startTask(async () => {
      try {
        socket.data = await authenticateSocket(socket);
        next();
      } catch (error) {
        if (isProblem(error, 'unauthenticated')) return next(new Error('unauthenticated'));
        // A client retries after a closed transport, but not after a refused handshake.
        socket.conn.close();
        throw error;
      }
    });
  });
  namespace.on('connection', (socket) => handleConnection(socket, socket.data as Identity));
}
