import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import type { CommandRequest, ServerToAppEvents } from '@/api/schema';

export type ReplayEvent = {
  [Name in keyof ServerToAppEvents]: { name: Name; payload: ServerToAppEvents[Name] };
}[keyof ServerToAppEvents];

interface ReplayOptions {
  token: string;
  /** Sent in order to each socket that connects. */
  events?: ReplayEvent[];
}

/** A Socket.IO server on loopback that replays `events` and confirms every command. */
export async function startReplayServer({ token, events = [] }: ReplayOptions) {
  const httpServer = createServer();
  const io = new Server(httpServer);
  const commands: CommandRequest[] = [];

  io.use(({ handshake }, next) =>
    next(handshake.auth.token === token ? undefined : new Error('unauthenticated')),
  );
  io.on('connection', (socket) => {
    events.forEach(({ name, payload }) => socket.emit(name, payload));
    socket.on('command', (command: CommandRequest) => {
      const { commandId, deviceId } = command;
      commands.push(command);
      socket.emit('command:result', { commandId, deviceId, status: 'done' });
    });
  });
  await new Promise<void>((resolve) => httpServer.listen(0, '127.0.0.1', resolve));

  return { url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`, io, commands };
}
