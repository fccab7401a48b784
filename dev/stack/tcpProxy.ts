import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { bindServer, LOOPBACK_HOST } from './network';

/** A link to a local port that can be cut while both ends keep running. */
export class TcpProxy {
  isOnline = true;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.forwardSocket(socket));

  constructor(private readonly targetPort: number) {}

  /** Returns the port that clients connect to. */
  startProxy(): Promise<number> {
    return bindServer(this.server);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) this.destroySockets();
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
    this.sockets.add(client);
    const target = connect({ host: LOOPBACK_HOST, port: this.targetPort, noDelay: true });
    pipeline(client, target, client, () => this.sockets.delete(client));
  }

  private destroySockets(): void {
    for (const socket of this.sockets) socket.destroy();
  }
}
