import { once } from 'node:events';
import type { Server } from 'node:http';
import { isIPv6, type AddressInfo, type Socket } from 'node:net';
import { hostname, networkInterfaces } from 'node:os';
import type { RPCClient } from 'ocpp-rpc';
import { SECOND_MS } from '../../time.js';
import type { DriverDependencies } from '../deviceDriver.js';

export interface OcppConfig {
  ocppHost: string | undefined;
  ocppPort: number;
}

interface ConnectionHandlers {
  isAuthorized(identity: string, password: Buffer | undefined): boolean;
  onConnection(client: RPCClient): void;
}

const PORT_KEY = 'ocpp/assignedPort';
const CALL_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_MESSAGE_BYTES = 256 * 1024;
const WILDCARD_HOSTS = ['0.0.0.0', '::'];
const VIRTUAL_INTERFACE_NAME = /^(docker|br-|veth|tailscale|tun|wg)/;

function findAdvertisedHost(host: string | undefined): string {
  if (host && !WILDCARD_HOSTS.includes(host)) return isIPv6(host) ? `[${host}]` : host;
  const lanAddress = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? hostname();
}

/** The WebSocket endpoint that chargers connect to. Starts and stops run one at a time. */
export class CentralSystem {
  private server: Server | undefined;
  private transitions: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly dependencies: DriverDependencies<OcppConfig>,
    private readonly handlers: ConnectionHandlers,
  ) {}

  /** Resolves with the URL to enter in a charger, which appends its identity. */
  startListening(): Promise<string> {
    return this.enqueueTransition(async () => {
      this.server ??= await this.createServer();
      const { port } = this.server.address() as AddressInfo;
      return `ws://${findAdvertisedHost(this.dependencies.config.ocppHost)}:${port}/ocpp`;
    });
  }

  /** Established charger connections stay open; their owners close them. */
  stopListening(): Promise<void> {
    return this.enqueueTransition(() => {
      this.server?.close().closeAllConnections();
      this.server = undefined;
    });
  }

  private enqueueTransition<Result>(transition: () => Result | Promise<Result>): Promise<Result> {
    const result = this.transitions.then(transition);
    this.transitions = result.catch(() => {});
    return result;
  }

  private async createServer(): Promise<Server> {
    const { config, logger, store } = this.dependencies;
    // Imported on demand: ocpp-rpc compiles its schemas at load, which most hubs never need.
    const [{ RPCServer }, http] = await Promise.all([import('ocpp-rpc'), import('node:http')]);
    // Not in strict mode, since real chargers deviate from the schemas in fields that are not read.
    const rpcServer = new RPCServer({
      protocols: ['ocpp1.6'],
      callTimeoutMs: CALL_TIMEOUT_MS,
      wssOptions: { maxPayload: MAX_MESSAGE_BYTES },
    });
    rpcServer.auth((accept, reject, { identity, password, protocols }) => {
      if (!this.handlers.isAuthorized(identity, password)) reject(401, 'Unauthorized');
      else if (!protocols.has('ocpp1.6')) reject(400, 'Subprotocol must be ocpp1.6');
      else accept();
    });
    rpcServer.on('client', (client: RPCClient) => this.handlers.onConnection(client));

    // RPCServer.listen leaves both a port in use and a malformed URL as unhandled errors.
    const server = http.createServer({ noDelay: true }, (_request, response) =>
      response.writeHead(404).end(),
    );
    server.on('upgrade', (request, socket: Socket, head) => {
      rpcServer.handleUpgrade(request, socket, head).catch(() => socket.destroy());
    });
    // Chargers keep the URL, so a port that the system assigned is reused after a restart.
    server.listen(config.ocppPort || (store.readValue<number>(PORT_KEY) ?? 0), config.ocppHost);
    await once(server, 'listening');
    server.on('error', (error) => logger.error({ err: error }, 'OCPP server failed'));
    if (config.ocppPort === 0) store.writeValue(PORT_KEY, (server.address() as AddressInfo).port);
    return server;
  }
}
