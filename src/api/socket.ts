import { io } from 'socket.io-client';
import { createStore, type Store, type Unsubscribe } from '@/utils/store';
import type { CommandRequest, PushMessage, ServerToAppEvents } from './schema';

const MAX_RECONNECT_DELAY_MS = 5000;
const CONNECT_TIMEOUT_MS = 10_000;
/** The server's heartbeat interval of 15 s, plus latency. */
const MAX_HEARTBEAT_AGE_MS = 20_000;

export interface Connection {
  /** `connecting` applies to the attempt that `connect` starts, and not to automatic retries. */
  status: 'connecting' | 'online' | 'offline';
  /** Unique per connection; null unless online. */
  id: string | null;
}

export interface SocketCredentials {
  getToken(): string | null;
  /** The server refused the handshake or closed the socket. */
  onRejected(): void;
}

export interface ServerSocket {
  connection: Store<Connection>;
  /** Connects at once, skipping any backoff delay. Keeps a connection whose heartbeat is recent. */
  connect(): void;
  disconnect(): void;
  subscribe<Name extends keyof ServerToAppEvents>(
    name: Name,
    handler: (payload: ServerToAppEvents[Name]) => void,
  ): Unsubscribe;
  onHeartbeat(handler: () => void): Unsubscribe;
  /** Returns false, and sends nothing later, when the socket is not connected. */
  emitCommand(request: CommandRequest): boolean;
}

export function createServerSocket(apiUrl: string, credentials: SocketCredentials): ServerSocket {
  const connection = createStore<Connection>({ status: 'connecting', id: null });
  const socket = io(apiUrl, {
    auth: (sendAuth) => sendAuth({ token: credentials.getToken() }),
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  // Wall-clock time, because a phone's monotonic clock stops during sleep.
  let connectedAtMs = 0;
  let heartbeatAtMs = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleConnectionLoss(isRejected: boolean) {
    // Socket.IO would deliver buffered commands after reconnecting.
    socket.sendBuffer = [];
    connection.setState({ status: 'offline', id: null });
    if (!isRejected) return;
    // Socket.IO does not reconnect after a rejection, whose cause can be temporary.
    reconnectTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
    credentials.onRejected();
  }

  function closeSocket() {
    clearTimeout(reconnectTimer);
    socket.disconnect();
  }

  socket.on('connect', () => {
    connectedAtMs = Date.now();
    heartbeatAtMs = connectedAtMs;
    connection.setState({ status: 'online', id: socket.id ?? null });
  });
  socket.io.on('ping', () => (heartbeatAtMs = Date.now()));
  socket.on('connect_error', () => handleConnectionLoss(!socket.active));
  socket.on('disconnect', (reason) => handleConnectionLoss(reason === 'io server disconnect'));
  socket.on('push:message', (_message: PushMessage, acknowledge?: () => void) => acknowledge?.());

  return {
    connection,
    connect() {
      // After the app was suspended, `connected` can be true for a connection that has been lost.
      if (socket.connected && Date.now() - heartbeatAtMs < MAX_HEARTBEAT_AGE_MS) return;
      closeSocket();
      connection.setState({ status: 'connecting', id: null });
      socket.connect();
    },
    disconnect: closeSocket,
    subscribe(name, handler) {
      socket.on<string>(name, handler);
      return () => void socket.off<string>(name, handler);
    },
    onHeartbeat(handler) {
      socket.io.on('ping', handler);
      return () => void socket.io.off('ping', handler);
    },
    emitCommand(request) {
      if (!socket.connected) return false;
      socket.emit('command', { ...request, connectionAgeMs: Date.now() - connectedAtMs });
      return true;
    },
  };
}
