import type { CancelTimeout } from '../clock.js';
import type { HubResponseEnvelope } from '../contract/schema.js';
import type { Feature } from '../feature.js';
import type { HubContext } from '../hubContext.js';
import { SECOND_MS } from '../time.js';
import { startEventSender } from './eventSender.js';
import { RequestReceiver } from './requestReceiver.js';
import { SendLoop } from './sendLoop.js';
import { createServerSocket, type ServerSocket } from './serverSocket.js';
import { StateSender } from './stateSender.js';

const HANDSHAKE_TIMEOUT_MS = 30 * SECOND_MS;
const INITIAL_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 10 * SECOND_MS;

/** The connection to the server. No safety rule waits for it. */
export class ServerLink implements Feature {
  private readonly socket: ServerSocket;
  private failedAttemptCount = 0;
  private lastFailureReason: string | undefined;
  private cancelTimeout: CancelTimeout | undefined;

  constructor(private readonly context: HubContext) {
    this.socket = createServerSocket(context.config);
  }

  startFeature(): void {
    this.receiveRequests();
    startEventSender(this.context, this.socket);
    new StateSender(this.context, this.socket).startSending();
    this.forwardDiscoveryChanges();
    this.socket.on('connect', () => {
      this.cancelTimeout?.();
      this.failedAttemptCount = 0;
      this.lastFailureReason = undefined;
      this.context.logger.info('Connected to server');
      this.context.bus.emitEvent('serverConnected');
    });
    this.socket.on('connect_error', (error) => this.scheduleReconnect(error.message));
    this.socket.on('disconnect', (reason) => this.scheduleReconnect(reason));
    this.connectSocket();
  }

  stopFeature(): void {
    this.socket.off().disconnect();
  }

  private receiveRequests(): void {
    const receiver = new RequestReceiver(this.context);
    this.socket.on('connect', () => receiver.resetConnection());
    this.socket.on('hub:request', (payload, acknowledge) => {
      const connectionId = this.socket.id;
      void receiver.handleEnvelope(payload).then((response) => {
        // Acknowledgement ids restart with the server, so a late one could answer another request.
        if (this.socket.id !== connectionId) return;
        if (isAcknowledgeCallback(acknowledge)) acknowledge(response);
      });
    });
  }

  private forwardDiscoveryChanges(): void {
    const sendLoop = new SendLoop(this.context, async () => {
      if (this.socket.connected) await this.socket.emitWithAck('hub:discoveryChanged', null);
    });
    this.context.bus.addListener('discoveryChanged', () => sendLoop.requestSend());
  }

  /** The timeout covers a server that accepts the transport and never answers the handshake. */
  private connectSocket(): void {
    this.socket.disconnect().connect();
    this.cancelTimeout = this.context.clock.setTimeout(
      () => this.scheduleReconnect('handshake timeout'),
      HANDSHAKE_TIMEOUT_MS,
    );
  }

  private scheduleReconnect(reason: string): void {
    const { clock, logger } = this.context;
    if (reason !== this.lastFailureReason) logger.warn({ reason }, 'Server connection failed');
    this.lastFailureReason = reason;
    const maxDelayMs = Math.min(
      INITIAL_RECONNECT_DELAY_MS * 2 ** this.failedAttemptCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failedAttemptCount += 1;
    // Jitter spreads the reconnection of all hubs after a server restart.
    const delayMs = maxDelayMs * (0.5 + Math.random() / 2);
    this.cancelTimeout?.();
    this.cancelTimeout = clock.setTimeout(() => this.connectSocket(), delayMs);
  }
}

function isAcknowledgeCallback(value: unknown): value is (response: HubResponseEnvelope) => void {
  return typeof value === 'function';
}
