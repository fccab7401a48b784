import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { ServerToAppEventsSchema } from '../../src/contract/appSocket.js';

export function createSocket(url, auth) {
  const socket = io(url, { auth, transports: ['websocket'], forceNew: true, reconnection: false });
  onTestFinished(() => void socket.disconnect());
  return socket;
}

export function waitForConnection(socket) {
  return new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
}

/** Opens an app socket that records events and acknowledges push messages. */
export async function connectApp(server, user) {
  const socket = createSocket(server.url, { token: user.token });
  const events = [];
  socket.onAny((name, payload, acknowledge) => {
    events.push({ name, payload });
    acknowledge?.();
  });
  await waitForConnection(socket);
  await server.waitUntilIdle();

  function listEvents(name) {
    const payloads = events.filter((event) => event.name === name).map((event) => event.payload);
    expect(ServerToAppEventsSchema.shape[name].array().parse(payloads)).toEqual(payloads);
    return payloads;
  }

  /** Returns the first event, past or future, that has the `expectedFields`. */
  async function waitForEvent(name, expectedFields = {}) {
    const matcher = expect.objectContaining(expectedFields);
    await expect.poll(() => listEvents(name)).toContainEqual(matcher);
    return listEvents(name).find((payload) => matcher.asymmetricMatch(payload));
  }

  function sendCommand(command) {
    const commandId = randomUUID();
    socket.emit('command', { commandId, ...command });
    return waitForEvent('command:result', { commandId });
  }

  /** Resolves when every event that the server has sent or has pending has arrived. */
  async function flushEvents() {
    await server.waitUntilIdle();
    await sendCommand({});
  }

  return { socket, events, listEvents, waitForEvent, sendCommand, flushEvents };
}
