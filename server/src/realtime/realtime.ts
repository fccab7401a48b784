import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Logger } from 'pino';
import { Server, type Namespace, type Socket } from 'socket.io';
import { connectRedisAdapter } from './redisAdapter.js';

const PING_INTERVAL_MS = 15_000;
const PING_TIMEOUT_MS = 15_000;
/** A suspended phone or a stalled link never answers the WebSocket close frame. */
const CLOSE_HANDSHAKE_TIMEOUT_MS = 1000;

interface HubConnection {
  socket: Socket;
  /** From `performance.now()`. */
  connectedAtMs: number;
}

export interface Realtime {
  appNamespace: Namespace;
  hubNamespace: Namespace;
  /** The hubs connected to this instance, by serial. */
  hubConnections: Map<string, HubConnection>;
  /** False without Redis and while it is down; only local sockets can be addressed then. */
  isClusterReachable(): boolean;
  /** Closes the sockets and the HTTP server. Clients reconnect by themselves. */
  closeConnections(): Promise<void>;
  disconnectCluster(): void;
}

function trackUpgradedSockets(httpServer: HttpServer): Set<Duplex> {
  const sockets = new Set<Duplex>();
  httpServer.on('upgrade', (_request, socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  return sockets;
}

export function createRealtime(
  httpServer: HttpServer,
  logger: Logger,
  redisUrl?: string,
): Realtime {
  const io = new Server(httpServer, {
    serveClient: false,
    cors: { origin: '*' },
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });
  // Each connection would otherwise keep its first HTTP request in memory.
  io.engine.on('connection', (connection: { request: unknown }) => (connection.request = null));
  const upgradedSockets = trackUpgradedSockets(httpServer);

  async function closeConnections(): Promise<void> {
    const timer = setTimeout(() => {
      for (const socket of upgradedSockets) socket.destroy();
    }, CLOSE_HANDSHAKE_TIMEOUT_MS);
    await io.close();
    clearTimeout(timer);
  }

  // Apps missed events and room changes from other instances; reconnecting restores both.
  function reconnectApps(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  const redis = redisUrl ? connectRedisAdapter(io, redisUrl, logger, reconnectApps) : undefined;
  return {
    appNamespace: io.of('/'),
    hubNamespace: io.of('/hub'),
    hubConnections: new Map(),
    isClusterReachable: () => redis?.isReady() ?? false,
    closeConnections,
    disconnectCluster: () => redis?.disconnectClients(),
  };
}
