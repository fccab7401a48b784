import pLimit from 'p-limit';
import type { Socket } from 'socket.io';
import type { Context } from '../context.js';
import type { HubToServerMessages } from '../contract/hubSocket.js';
import {
  emitDiscoveryChanged,
  applyHubEvents,
  authenticateHub,
  storePresence,
  storeStateMessages,
  synchronizeHub,
  type StateMessage,
} from '../modules/hubs/service.js';
import { createBatcher } from './batcher.js';
import { acceptConnections } from './handshake.js';
import { serveRelayedHubRequests } from './hubTransport.js';

/** Bounds the work behind which an alarm waits when every hub reconnects after a restart. */
const SYNCHRONIZATION_CONCURRENCY = 200;

function createHubQueues(context: Context) {
  return {
    limitSynchronizations: pLimit(SYNCHRONIZATION_CONCURRENCY),
    addPresence: createBatcher<string>(
      (serials) => storePresence(context, serials),
      (serial) => serial,
    ),
    addState: createBatcher<StateMessage>(
      (messages) => storeStateMessages(context, messages),
      ({ serial }) => serial,
    ),
  };
}
type HubQueues = ReturnType<typeof createHubQueues>;

function registerMessageHandler<Name extends keyof HubToServerMessages>(
  context: Context,
  socket: Socket,
  name: Name,
  handleMessage: (payload: unknown) => Promise<HubToServerMessages[Name]['response']>,
): void {
  socket.on<string>(name, (payload: unknown, acknowledge?: (response: unknown) => void) => {
    context.backgroundTasks.startTask(async () => {
      const response = await handleMessage(payload);
      if (typeof acknowledge === 'function') acknowledge(response);
    });
  });
}

function dispatchMessages(
  context: Context,
  queues: HubQueues,
  socket: Socket,
  serial: string,
): void {
  registerMessageHandler(context, socket, 'hub:events', async (payload) => ({
    eventIds: await applyHubEvents(context, serial, payload),
  }));
  registerMessageHandler(context, socket, 'hub:state', async (payload) => {
    try {
      await queues.addState({ serial, payload });
      return { isStored: true };
    } catch (error) {
      context.logger.error({ err: error, serial }, 'Storing hub state failed');
      return { isStored: false };
    }
  });
  registerMessageHandler(context, socket, 'hub:discoveryChanged', async () => {
    await emitDiscoveryChanged(context, serial);
    return null;
  });
}

function trackConnection(
  context: Context,
  queues: HubQueues,
  socket: Socket,
  serial: string,
): void {
  const { hubConnections } = context.realtime;
  const previousConnection = hubConnections.get(serial);
  hubConnections.set(serial, { socket, connectedAtMs: performance.now() });
  previousConnection?.socket.conn.close();

  socket.on('disconnect', () => {
    if (hubConnections.get(serial)?.socket !== socket) return;
    hubConnections.delete(serial);
    context.backgroundTasks.startTask(() => queues.addPresence(serial));
  });

  context.backgroundTasks.startTask(async () => {
    try {
      await queues.addPresence(serial);
      await queues.limitSynchronizations(async () => {
        if (socket.connected) await synchronizeHub(context, serial);
      });
    } catch (error) {
      // The hub reconnects, which repeats the synchronization.
      socket.conn.close();
      throw error;
    }
  });
}

export function serveHubNamespace(context: Context): void {
  const queues = createHubQueues(context);
  acceptConnections(
    context,
    context.realtime.hubNamespace,
    (socket) => authenticateHub(context, socket.handshake.auth),
    (socket, serial) => {
      trackConnection(context, queues, socket, serial);
      dispatchMessages(context, queues, socket, serial);
    },
  );
  serveRelayedHubRequests(context);
}
