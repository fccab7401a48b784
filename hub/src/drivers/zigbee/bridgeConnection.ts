import { randomUUID } from 'node:crypto';
import { Socket } from 'node:net';
import { connect, type MqttClient } from 'mqtt';
import { SECOND_MS } from '../../time.js';
import type { DriverDependencies } from '../deviceDriver.js';
import type { Payload } from './features.js';

export interface ZigbeeConfig {
  hubSerial: string;
  mqttUrl: string;
  mqttBaseTopic: string;
}

export interface BridgeMessage {
  /** Relative to the base topic. */
  topic: string;
  body: Buffer;
  isRetained: boolean;
}

interface BridgeListener {
  onMessage(message: BridgeMessage): void;
  onOnlineChange(isOnline: boolean): void;
  /** Zigbee2MQTT has just connected to the broker. */
  onBridgeStart(): void;
  onDisconnect(): void;
}

const RECONNECT_PERIOD_MS = 500;
const KEEPALIVE_SECONDS = 15;
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

export function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    return undefined;
  }
}

export function parsePayload(body: Buffer): Payload | undefined {
  const value = parseJson(body);
  return typeof value === 'object' && value !== null && !Array.isArray(value)
    ? (value as Payload)
    : undefined;
}

/** The persistent MQTT session with Zigbee2MQTT, and its request/response API. */
export class BridgeConnection {
  private client: MqttClient | undefined;
  private bridgeState: 'online' | 'offline' | 'unknown' = 'unknown';
  private readonly responseHandlers = new Map<unknown, (response: Payload) => void>();
  private readonly topicPrefix: string;

  constructor(
    private readonly dependencies: DriverDependencies<ZigbeeConfig>,
    private readonly listener: BridgeListener,
  ) {
    this.topicPrefix = `${dependencies.config.mqttBaseTopic}/`;
  }

  openSession(): void {
    const { config, logger } = this.dependencies;
    const client = connect(config.mqttUrl, {
      clientId: `varde-${config.hubSerial}`,
      clean: false,
      queueQoSZero: false,
      resubscribe: false,
      keepalive: KEEPALIVE_SECONDS,
      reconnectPeriod: RECONNECT_PERIOD_MS,
      reconnectOnConnackError: true,
    });
    let lastErrorMessage: string | undefined;
    client.on('connect', () => {
      lastErrorMessage = undefined;
      if (client.stream instanceof Socket) client.stream.setNoDelay(true);
      // Subscribing again in a resumed session makes the broker send the retained messages.
      client.subscribe(`${this.topicPrefix}#`, { qos: 1 }, (error) => {
        if (error) logger.error({ err: error }, 'MQTT subscription failed');
      });
    });
    client.on('error', (error) => {
      if (error.message !== lastErrorMessage) logger.warn({ err: error }, 'MQTT connection failed');
      lastErrorMessage = error.message;
    });
    client.on('close', () => this.handleDisconnect());
    client.on('message', (topic, body, { retain }) => {
      try {
        this.routeMessage(topic, body, retain);
      } catch (error) {
        logger.error({ err: error, topic }, 'MQTT message handler failed');
      }
    });
    // The hub commits in the check phase; a crash before that must leave the report unacknowledged.
    client.handleMessage = ({ qos }, acknowledge) => {
      if (qos > 0) setImmediate(acknowledge);
      else acknowledge();
    };
    this.client = client;
  }

  async closeSession(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.rejectPendingRequests();
    await client?.endAsync(!client.connected);
  }

  isOnline(): boolean {
    return this.client !== undefined && this.bridgeState === 'online';
  }

  /**
   * Publishes at QoS 0, so that nothing is retransmitted after a reconnect. An unknown bridge state
   * does not block it: a queued leak report arrives before the retained `bridge/state`.
   */
  publishMessage(topic: string, payload: Payload): boolean {
    if (!this.client?.connected || this.bridgeState === 'offline') return false;
    this.client.publish(this.topicPrefix + topic, JSON.stringify(payload));
    // The stream is corked until the next tick, which would follow the caller's disk commit.
    this.client.stream.uncork();
    return true;
  }

  /** Resolves with the response's `data`. */
  sendRequest(name: string, parameters: Payload): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const transaction = randomUUID();
      const handleResponse = ({ status, data, error }: Payload) => {
        cancelTimeout();
        this.responseHandlers.delete(transaction);
        if (status === 'ok') resolve(data);
        else reject(new Error(`Zigbee2MQTT request ${name} failed: ${JSON.stringify(error)}`));
      };
      const cancelTimeout = this.dependencies.clock.setTimeout(
        () => handleResponse({ error: `no response within ${REQUEST_TIMEOUT_MS} ms` }),
        REQUEST_TIMEOUT_MS,
      );
      this.responseHandlers.set(transaction, handleResponse);
      if (!this.publishMessage(`bridge/request/${name}`, { ...parameters, transaction })) {
        handleResponse({ error: 'the broker or the bridge is offline' });
      }
    });
  }

  private routeMessage(fullTopic: string, body: Buffer, isRetained: boolean): void {
    // The session can still hold a subscription to a previously configured base topic.
    if (!fullTopic.startsWith(this.topicPrefix)) return;
    const topic = fullTopic.slice(this.topicPrefix.length);
    if (topic === 'bridge/state') {
      const state = parsePayload(body)?.state;
      if (state === 'online' && !isRetained) this.listener.onBridgeStart();
      if (state === 'online' || state === 'offline') this.setBridgeState(state);
    } else if (topic.startsWith('bridge/response/')) {
      const response = parsePayload(body);
      if (response) this.responseHandlers.get(response.transaction)?.(response);
    } else {
      this.listener.onMessage({ topic, body, isRetained });
    }
  }

  private handleDisconnect(): void {
    this.rejectPendingRequests();
    this.setBridgeState('unknown');
    this.listener.onDisconnect();
  }

  private rejectPendingRequests(): void {
    for (const handleResponse of this.responseHandlers.values()) {
      handleResponse({ error: 'the MQTT connection closed' });
    }
  }

  private setBridgeState(state: typeof this.bridgeState): void {
    const wasOnline = this.isOnline();
    this.bridgeState = state;
    if (this.isOnline() !== wasOnline) this.listener.onOnlineChange(this.isOnline());
  }
}
