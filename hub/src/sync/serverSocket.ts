import { io, type Socket } from 'socket.io-client';
import packageJson from '../../package.json' with { type: 'json' };
import type { Config } from '../config.js';
import type { HubHandshake, HubToServerMessages } from '../contract/schema.js';
import { SECOND_MS } from '../time.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15 * SECOND_MS;

/** Everything that the server sends is `unknown` until it has been validated. */
export type ServerSocket = Socket<
  { 'hub:request': (payload: unknown, acknowledge: unknown) => void },
  {
    [Name in keyof HubToServerMessages]: (
      request: HubToServerMessages[Name]['request'],
      acknowledge: (response: unknown) => void,
    ) => void;
  }
>;

export function createServerSocket(config: Config): ServerSocket {
  const { origin, pathname } = new URL(`${config.serverUrl}/socket.io`);
  const auth: HubHandshake = {
    serial: config.hubSerial,
    secret: config.hubSecret,
    firmware: packageJson.version,
  };
  return io(`${origin}/hub`, {
    path: pathname,
    auth,
    transports: ['websocket'],
    ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
    forceNew: true,
    autoConnect: false,
    // The library's reconnection ends at a refused handshake or a server-side disconnect.
    reconnection: false,
  });
}
