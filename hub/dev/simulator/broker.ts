import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { Aedes, type Client, type PublishPacket } from 'aedes';

export interface PublishOptions {
  qos?: 0 | 1;
  retain?: boolean;
}

const BARRIER_TOPIC = 'simulator/barrier';

function createPacket(topic: string, payload: unknown, options: PublishOptions): PublishPacket {
  const isEncoded = typeof payload === 'string' || Buffer.isBuffer(payload);
  return {
    cmd: 'publish',
    topic,
    payload: Buffer.from(isEncoded ? payload : JSON.stringify(payload)),
    qos: options.qos ?? 0,
    retain: options.retain ?? false,
    dup: false,
  };
}

/** An MQTT broker on loopback. Sessions and retained messages survive a simulated outage. */
export class Broker {
  isOnline = true;
  private readonly aedes = new Aedes();
  private readonly clients = new Set<Client>();
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.acceptSocket(socket));
  private publishQueue = Promise.resolve();
  private messageCount = 0;

  /** Resolves with the broker's URL. */
  async startListening(): Promise<string> {
    await this.aedes.listen();
    this.aedes.on('publish', () => this.messageCount++);
    this.aedes.on('client', (client) => this.clients.add(client));
    this.aedes.on('clientDisconnect', (client) => this.clients.delete(client));
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `mqtt://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stopListening(): Promise<void> {
    await this.setOnline(false);
    await new Promise<void>((resolve) => this.aedes.close(resolve));
    await new Promise((resolve) => this.server.close(resolve));
  }

  /** The port stays bound during an outage, so that no other process can take it. */
  async setOnline(isOnline: boolean): Promise<void> {
    await this.publishQueue;
    this.isOnline = isOnline;
    if (isOnline) return;
    await Promise.all(
      [...this.sockets].map(
        (socket) => new Promise((resolve) => socket.destroy().once('close', resolve)),
      ),
    );
  }

  onClientMessage(listener: (topic: string, body: Buffer) => void): void {
    this.aedes.on('publish', (packet, client) => {
      if (client) listener(packet.topic, Buffer.from(packet.payload));
    });
  }

  waitForSubscription(): Promise<unknown> {
    return once(this.aedes, 'subscribe');
  }

  /**
   * Strings and buffers are sent as they are, other values as JSON. Each publish gets its own
   * event loop turn, because aedes drops a QoS 1 message that a later QoS 0 message overtakes.
   */
  publishMessage(topic: string, payload: unknown, options: PublishOptions = {}): void {
    const packet = createPacket(topic, payload, options);
    this.messageCount++;
    this.publishQueue = this.publishQueue.then(async () => {
      await setImmediate();
      await new Promise((resolve) => this.aedes.publish(packet, resolve));
    });
  }

  /** Resolves when the clients have handled every message, and every message that those caused. */
  async flushMessages(): Promise<void> {
    let countBefore: number;
    do {
      countBefore = this.messageCount;
      await this.publishQueue;
      // The second barrier covers what a client publishes asynchronously after the first.
      for (const client of [...this.clients, ...this.clients]) await this.waitForBarrier(client);
    } while (this.messageCount !== countBefore);
  }

  /** A client acknowledges the barrier only after it has handled all earlier messages. */
  private async waitForBarrier(client: Client): Promise<void> {
    // A client is `connecting` until its queued messages have been written.
    do await setImmediate();
    while (client.connecting && !client.conn.destroyed);
    // aedes identifies the acknowledged packet only for a persistent session.
    if (client.clean || client.conn.destroyed) return;
    await new Promise<void>((resolve) => {
      const finishWait = () => {
        this.aedes.off('ack', handleAck);
        client.conn.off('close', finishWait);
        resolve();
      };
      const handleAck = (packet: object | undefined, sender: Client) => {
        const isBarrier = packet && 'topic' in packet && packet.topic === BARRIER_TOPIC;
        if (isBarrier && sender === client) finishWait();
      };
      this.aedes.on('ack', handleAck);
      client.conn.on('close', finishWait);
      client.publish(createPacket(BARRIER_TOPIC, '', { qos: 1 }), () => {});
    });
  }

  private acceptSocket(socket: Socket): void {
    if (!this.isOnline) {
      socket.destroy();
      return;
    }
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
    this.aedes.handle(socket);
  }
}
