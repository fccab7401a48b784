import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import { DURATIONS_MS } from '../contract/constants.js';

/** A command relayed to another instance is the longest request. */
const CLUSTER_REQUEST_TIMEOUT_MS = DURATIONS_MS.commandTimeout + DURATIONS_MS.maxCommandTransit;

/** Calls `onReady` each time that both clients have become ready. */
export function connectRedisAdapter(
  io: Server,
  redisUrl: string,
  logger: Logger,
  onReady: () => void,
) {
  // The adapter does not catch rejected commands, so a retry limit would end the process.
  const publisher = new Redis(redisUrl, { maxRetriesPerRequest: null });
  const subscriber = publisher.duplicate();
  const clients = [publisher, subscriber];
  const isReady = () => clients.every((client) => client.status === 'ready');

  for (const client of clients) {
    client.on('error', (error) => logger.warn({ err: error }, 'Redis connection failed'));
    client.on('ready', () => {
      if (isReady()) onReady();
    });
  }
  io.adapter(createAdapter(publisher, subscriber, { requestsTimeout: CLUSTER_REQUEST_TIMEOUT_MS }));

  function disconnectClients(): void {
    for (const client of clients) {
      // QUIT lets the commands in flight finish; `disconnect` would reject them.
      if (client.status === 'ready') void client.quit();
      else client.disconnect();
    }
  }

  return { isReady, disconnectClients };
}
