/** @jest-environment node */
import { buildAlarm, buildHub } from '@test/fixtures';
import { startReplayServer, type ReplayEvent } from '@test/replayServer';
import type { ServerToAppEvents } from './schema';
import { createServerSocket, type Connection, type ServerSocket } from './socket';

const TOKEN = 'valid-token';
const UNLOCK = { commandId: 'unlock', deviceId: 'lock-1', command: 'unlockDoor' } as const;
const LOCK = { commandId: 'lock', deviceId: 'lock-1', command: 'lockDoor' } as const;

let server: Awaited<ReturnType<typeof startReplayServer>>;
let socket: ServerSocket;

async function connectSocket(events: ReplayEvent[] = [], getToken = () => TOKEN) {
  const onRejected = jest.fn();
  server = await startReplayServer({ token: TOKEN, events });
  socket = createServerSocket(server.url, { getToken, onRejected });
  socket.connect();
  return { onRejected };
}

function waitForStatus(expectedStatus: Connection['status']) {
  return new Promise<void>((resolve) =>
    socket.connection.subscribe(({ status }) => status === expectedStatus && resolve()),
  );
}

function waitForEvent(name: keyof ServerToAppEvents) {
  return new Promise((resolve) => socket.subscribe(name, resolve));
}

async function dropConnection() {
  server.io.sockets.sockets.forEach(({ conn }) => conn.close());
  await waitForStatus('offline');
}

beforeEach(() => {
  jest.useRealTimers();
});

afterEach(async () => {
  jest.restoreAllMocks();
  socket.disconnect();
  await server.io.close();
});

describe('createServerSocket', () => {
  it('delivers the events that the server sends', async () => {
    const alarm = buildAlarm();
    const hub = buildHub({ online: false });
    await connectSocket([
      { name: 'alarm:raised', payload: alarm },
      { name: 'hub:presence', payload: hub },
    ]);

    const payloads = await Promise.all([
      waitForEvent('alarm:raised'),
      waitForEvent('hub:presence'),
    ]);

    expect(payloads).toEqual([alarm, hub]);
  });

  it('sends a command with the age of the connection', async () => {
    await connectSocket();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(1_000_000);
    await waitForStatus('online');

    clock.mockReturnValue(1_002_500);
    socket.emitCommand(LOCK);
    await waitForEvent('command:result');

    expect(server.commands).toEqual([{ ...LOCK, connectionAgeMs: 2500 }]);
  });

  it('reconnects with a new connection id after the transport closes', async () => {
    await connectSocket();
    await waitForStatus('online');
    const firstId = socket.connection.getState().id;

    await dropConnection();
    await waitForStatus('online');

    expect(socket.connection.getState().id).not.toBe(firstId);
  });

  it('never delivers a command that was emitted while disconnected', async () => {
    await connectSocket();
    await waitForStatus('online');
    await dropConnection();

    const isSent = socket.emitCommand(UNLOCK);
    socket.connect();
    await waitForStatus('online');
    socket.emitCommand(LOCK);
    await waitForEvent('command:result');

    expect(isSent).toBe(false);
    expect(server.commands).toMatchObject([LOCK]);
  });

  it('never delivers a command that was emitted after an unnoticed heartbeat timeout', async () => {
    await connectSocket();
    await waitForStatus('online');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);

    socket.emitCommand(UNLOCK);
    await waitForStatus('online');
    socket.emitCommand(LOCK);
    await waitForEvent('command:result');

    expect(server.commands).toMatchObject([LOCK]);
  });

  it('keeps a connection whose heartbeat is recent', async () => {
    await connectSocket();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await waitForStatus('online');

    socket.connect();

    expect(socket.connection.getState().status).toBe('online');
  });

  it('replaces a connection whose heartbeat stopped while the app was suspended', async () => {
    await connectSocket();
    await waitForStatus('online');
    const firstId = socket.connection.getState().id;
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    socket.connect();
    await waitForStatus('online');

    expect(socket.connection.getState().id).not.toBe(firstId);
  });

  it('reports a rejected handshake', async () => {
    const { onRejected } = await connectSocket([], () => 'revoked-token');

    await waitForStatus('offline');

    expect(onRejected).toHaveBeenCalledTimes(1);
  });

  it('sends the current token at each handshake', async () => {
    const getToken = jest.fn().mockReturnValueOnce('expired-token').mockReturnValue(TOKEN);
    await connectSocket([], getToken);
    await waitForStatus('offline');

    socket.connect();
    await waitForStatus('online');

    expect(server.io.sockets.sockets.size).toBe(1);
  });

  it('acknowledges a push message', async () => {
    await connectSocket();
    await waitForStatus('online');

    const acknowledgements = await server.io.timeout(30_000).emitWithAck('push:message', {});

    expect(acknowledgements).toHaveLength(1);
  });
});
