import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import { DURATIONS_MS } from '../contract/constants.js';

/** A command relayed to another instance is the longest request. */
const CLUSTER_REQUEST_TIMEOUT_MS = DURATIONS_MS.commandTimeout + DURATIONS_MS.maxCommandTransit;

/** The adapter awaits none of its commands, so a rejected one would end the process. */
class AdapterClient extends Redis {
  override sendCommand(...parameters: Parameters<Redis['sendCommand']>): unknown {
    const [command] = parameters;
    command.promise.catch((error: unknown) => this.emit('error', error));
    return super.sendCommand(...parameters);
  }
}

/** Calls `onReady` each time that both clients have become ready. */
export function connectRedisAdapter(
  io: Server,
  redisUrl: string,
  logger: Logger,
  onReady: () => void,
) {
  const options = {
    // Commands stay queued during an outage, because Socket.IO derives promises from some of them.
    maxRetriesPerRequest: null,
    // Older Redis versions reject these handshake commands, which would be logged as failures.
    disableClientInfo: true,
    maintNotifications: 'disabled',
  } as const;
  const publisher = new AdapterClient(redisUrl, options);
  const subscriber = new AdapterClient(redisUrl, options);
  const clients = [publisher, subscriber];
  const isReady = () => clients.every((client) => client.status === 'ready');

  for (const client of clients) {
    client.on('error', (error) => logger.warn({ err: error }, 'Redis failed'));
    client.on('ready', () => {
      if (isReady()) onReady();
    });
  }
  io.adapter(createAdapter(publisher, subscriber, { requestsTimeout: CLUSTER_REQUEST_TIMEOUT_MS }));

  function disconnectClients(): void {
    for (const client of clients) client.disconnect();
  }

  return { isReady, disconnectClients };
}
