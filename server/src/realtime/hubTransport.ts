/** Delivers a request to a hub's socket, on this instance or through the one that holds it. */
import type { Socket } from 'socket.io';
import type { z } from 'zod';
import type { Context } from '../context.js';
import { DURATIONS_MS } from '../contract/constants.js';
import { HubResponseEnvelopeSchema, type HubRequests } from '../contract/hubSocket.js';

const RELAY_EVENT = 'hub:relay';
const DISCONNECT_EVENT = 'hub:disconnect';

export interface HubAddress {
  serial: string;
  /** The instance that holds the hub's socket; null while the hub is offline. */
  instanceId: string | null;
}

interface HubMessage {
  name: keyof HubRequests;
  request: unknown;
  timeoutMs: number;
  /** `Date.now()` when the request reached the server. Time since then counts as transit. */
  receivedAtMs: number;
}

export type HubReply =
  z.infer<typeof HubResponseEnvelopeSchema> | { ok: false; code: 'hubNotReachable' | 'timeout' };

const NOT_REACHABLE: HubReply = { ok: false, code: 'hubNotReachable' };

function emitRequest(socket: Socket, envelope: object, timeoutMs: number): Promise<HubReply> {
  return new Promise((resolve) => {
    // Socket.IO leaves an acknowledgement pending when its socket disconnects.
    const handleDisconnect = () => resolve(NOT_REACHABLE);
    socket.setMaxListeners(Infinity).once('disconnect', handleDisconnect);
    socket
      .timeout(timeoutMs)
      .emit('hub:request', envelope, (timeoutError: unknown, reply: unknown) => {
        socket.off('disconnect', handleDisconnect);
        const code = timeoutError ? 'timeout' : 'internalError';
        resolve(HubResponseEnvelopeSchema.safeParse(reply).data ?? { ok: false, code });
      });
  });
}

async function sendToLocalHub(
  context: Context,
  serial: string,
  message: HubMessage,
): Promise<HubReply> {
  const connection = context.realtime.hubConnections.get(serial);
  if (!connection) return NOT_REACHABLE;
  const { socket, connectedAtMs } = connection;
  const { name, request, timeoutMs, receivedAtMs } = message;
  if (Date.now() - receivedAtMs > DURATIONS_MS.maxCommandTransit) {
    return { ok: false, code: 'expired' };
  }
  const envelope = { name, request, connectionAgeMs: performance.now() - connectedAtMs };
  return emitRequest(socket, envelope, timeoutMs);
}

function relayToInstance(
  context: Context,
  address: HubAddress,
  message: HubMessage,
): Promise<HubReply> {
  if (!context.realtime.isClusterReachable()) return Promise.resolve(NOT_REACHABLE);
  return new Promise((resolve) => {
    // The adapter's own timeout does not start if Redis goes down during the request.
    const timer = setTimeout(() => resolve({ ok: false, code: 'timeout' }), message.timeoutMs);
    const handleReplies = (_timeoutError: unknown, replies: (HubReply | null)[]) => {
      clearTimeout(timer);
      resolve(replies.find((reply) => reply !== null) ?? NOT_REACHABLE);
    };
    context.realtime.hubNamespace.serverSideEmit(RELAY_EVENT, address, message, handleReplies);
  });
}

export function sendToHub(
  context: Context,
  { serial, instanceId }: HubAddress,
  message: HubMessage,
): Promise<HubReply> {
  return instanceId === null || instanceId === context.instanceId
    ? sendToLocalHub(context, serial, message)
    : relayToInstance(context, { serial, instanceId }, message);
}

function disconnectLocalHub({ realtime }: Context, serial: string): void {
  realtime.hubConnections.get(serial)?.socket.disconnect(true);
}

export function disconnectHub(context: Context, serial: string): void {
  const { realtime } = context;
  disconnectLocalHub(context, serial);
  if (realtime.isClusterReachable()) realtime.hubNamespace.serverSideEmit(DISCONNECT_EVENT, serial);
}

export function serveRelayedHubRequests(context: Context): void {
  context.realtime.hubNamespace.on(DISCONNECT_EVENT, (serial: string) =>
    disconnectLocalHub(context, serial),
  );
  context.realtime.hubNamespace.on(
    RELAY_EVENT,
    (address: HubAddress, message: HubMessage, acknowledge: (reply: HubReply | null) => void) => {
      if (address.instanceId !== context.instanceId) return acknowledge(null);
      context.backgroundTasks.startTask(async () =>
        acknowledge(await sendToLocalHub(context, address.serial, message)),
      );
    },
  );
}
