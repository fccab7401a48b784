import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { Server, type Socket } from 'socket.io';
import type {
  DeviceReport,
  HomeStatus,
  HubEvent,
  HubResponseEnvelope,
  LivePower,
} from '../../src/contract/schema.js';
import type { HubRequest, RequestName } from '../../src/sync/requestRouter.js';

/** The server's side of the `/hub` namespace, over a real socket. */
export class FakeServer {
  /** Acknowledged events, each once, in order of arrival. */
  readonly events: HubEvent[] = [];
  readonly eventBatches: HubEvent[][] = [];
  readonly deviceReports: DeviceReport[] = [];
  status: HomeStatus | undefined;
  power: LivePower | undefined;
  discoveryChangeCount = 0;
  handshakeCount = 0;
  isAcceptingConnections = true;
  /** While false, the server answers that it stored nothing, as when its database is down. */
  isStoring = true;
  socket: Socket | undefined;
  private messageCount = 0;
  private connectedAt = 0;
  private readonly httpServer = createServer();
  private readonly socketServer = new Server(this.httpServer);

  async startListening() {
    const namespace = this.socketServer.of('/hub');
    namespace.use((_socket, next) => {
      this.handshakeCount += 1;
      next(this.isAcceptingConnections ? undefined : new Error('unauthorized'));
    });
    namespace.on('connection', (socket) => this.acceptSocket(socket));
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async stopListening() {
    const closing = this.socketServer.close();
    this.httpServer.closeAllConnections();
    await closing;
  }

  isHubConnected() {
    return this.socket?.connected ?? false;
  }

  listEvents<Type extends HubEvent['type']>(type: Type) {
    return this.events.filter(
      (event): event is Extract<HubEvent, { type: Type }> => event.type === type,
    );
  }

  getDeviceReport(device: { id: string }) {
    return this.deviceReports.findLast(({ deviceId }) => deviceId === device.id);
  }

  sendRequest<Name extends RequestName>(name: Name, request: HubRequest<Name>, transitMs = 0) {
    const connectionAgeMs = performance.now() - this.connectedAt - transitMs;
    return this.sendEnvelope({ name, request, connectionAgeMs });
  }

  sendEnvelope(envelope: unknown): Promise<HubResponseEnvelope> {
    if (!this.socket?.connected) throw new Error('The hub is not connected');
    return this.socket.emitWithAck('hub:request', envelope);
  }

  /** Waits for what the hub has ready to send, and returns whether there was anything. */
  async flushMessages() {
    const initialMessageCount = this.messageCount;
    // The first round trip delivers acknowledgements, the second what they released.
    for (let roundTripCount = 0; roundTripCount < 2; roundTripCount += 1) {
      await setImmediate();
      if (this.isHubConnected()) await this.sendRequest('getUptime', null);
    }
    return this.messageCount > initialMessageCount;
  }

  private acceptSocket(socket: Socket) {
    this.socket = socket;
    this.connectedAt = performance.now();
    socket.onAny(() => (this.messageCount += 1));
    socket.on('hub:events', ({ events }: { events: HubEvent[] }, acknowledge) => {
      this.eventBatches.push(events);
      if (!this.isStoring) return acknowledge({ eventIds: [] });
      this.events.push(...events.filter(({ id }) => !this.events.some((event) => event.id === id)));
      acknowledge({ eventIds: events.map(({ id }) => id) });
    });
    socket.on('hub:state', ({ devices, status, power }, acknowledge) => {
      if (!this.isStoring) return acknowledge({ isStored: false });
      this.deviceReports.push(...devices);
      this.status = status ?? this.status;
      this.power = power ?? this.power;
      acknowledge({ isStored: true });
    });
    socket.on('hub:discoveryChanged', (_request, acknowledge) => {
      this.discoveryChangeCount += 1;
      acknowledge(null);
    });
  }
}
