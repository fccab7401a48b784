import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { bindServer, LOOPBACK_HOST } from './network';

/** A link to a local port that can be cut or stalled while both ends keep running. */
export class TcpProxy {
  isOnline = true;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.forwardSocket(socket));

  /** A change of `targetPort` applies to new connections. */
  constructor(public targetPort: number) {}

  /** Returns the port that clients connect to. */
  startProxy(): Promise<number> {
    return bindServer(this.server);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) this.destroySockets();
  }

  /** Buffers the data of the open connections, in both directions, until the stall ends. */
  setStalled(isStalled: boolean): void {
    for (const socket of this.sockets) {
      if (isStalled) socket.cork();
      else socket.uncork();
    }
  }

  stopProxy(): void {
    this.server.close();
    this.destroySockets();
  }

  private forwardSocket(client: Socket): void {
    if (!this.isOnline) {
      client.destroy();
      return;
    }
    const target = connect({ host: LOOPBACK_HOST, port: this.targetPort, noDelay: true });
    this.sockets.add(client).add(target);
    pipeline(client, target, client, () => {
      this.sockets.delete(client);
      this.sockets.delete(target);
    });
  }

  private destroySockets(): void {
    for (const socket of this.sockets) socket.destroy();
  }
}
