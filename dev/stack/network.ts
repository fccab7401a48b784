import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface ListenAddress {
  host?: string;
  /** Defaults to any free port. */
  port?: number;
}

/** Returns the port that `server` is bound to. */
export async function bindServer(
  server: Server,
  { host = LOOPBACK_HOST, port = 0 }: ListenAddress = {},
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function startHttpServer(listener: RequestListener, address?: ListenAddress) {
  const server = createServer(listener);
  const port = await bindServer(server, address);
  return {
    port,
    url: `http://${LOOPBACK_HOST}:${port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
