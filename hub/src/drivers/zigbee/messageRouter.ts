import * as z from 'zod/mini';
import type { DeviceAvailability } from '../deviceDriver.js';
import { parseJson, parsePayload, type BridgeMessage } from './bridgeConnection.js';
import { parseDeviceList, type DeviceDescriptor } from './deviceList.js';
import type { Payload } from './features.js';
import type { NodeRegistry } from './nodeRegistry.js';
import type { ZigbeeNode } from './zigbeeNode.js';

const AVAILABILITY_SUFFIX = '/availability';
const MAX_DEFERRED_MESSAGES = 2000;

const DeviceEventSchema = z.object({
  type: z.enum(['device_joined', 'device_interview', 'device_announce', 'device_leave']),
  data: z.object({ ieee_address: z.string() }),
});

interface MessageHandlers {
  onDeviceList(descriptors: DeviceDescriptor[]): void;
  onState(node: ZigbeeNode, payload: Payload, isRetained: boolean): void;
  onAvailability(node: ZigbeeNode, availability: DeviceAvailability): void;
  onJoin(node: ZigbeeNode): void;
  /** A node announces itself at power-on, which can change its state without a report. */
  onAnnounce(node: ZigbeeNode): void;
}

/** Resolves each topic to a node. Names can contain `/`, so a topic is looked up, never split. */
export class MessageRouter {
  /**
   * Messages that precede this connection's device list and match no known name: retained state,
   * or the queued report of a device that was renamed meanwhile. Undefined once the list is known.
   */
  private deferredMessages: BridgeMessage[] | undefined = [];

  constructor(
    private readonly registry: NodeRegistry,
    private readonly handlers: MessageHandlers,
  ) {}

  hasDeviceList(): boolean {
    return this.deferredMessages === undefined;
  }

  expectDeviceList(): void {
    this.deferredMessages ??= [];
  }

  routeMessage(message: BridgeMessage): void {
    const { topic, body } = message;
    const node = this.registry.findNodeByName(topic);
    if (node) this.routeState(node, message);
    else if (topic === 'bridge/devices') this.routeDeviceList(body);
    else if (topic === 'bridge/event') this.routeEvent(body);
    else if (topic.endsWith(AVAILABILITY_SUFFIX)) this.routeAvailability(message);
    else if (!topic.startsWith('bridge/')) this.deferMessage(message);
  }

  private routeState(node: ZigbeeNode, { body, isRetained }: BridgeMessage): void {
    const payload = parsePayload(body);
    if (payload) this.handlers.onState(node, payload, isRetained);
  }

  private routeDeviceList(body: Buffer): void {
    const entries = parseJson(body);
    if (!Array.isArray(entries)) return;
    const deferredMessages = this.deferredMessages ?? [];
    this.deferredMessages = undefined;
    this.handlers.onDeviceList(parseDeviceList(entries));
    for (const message of deferredMessages) this.routeMessage(message);
  }

  private routeEvent(body: Buffer): void {
    const event = DeviceEventSchema.safeParse(parseJson(body)).data;
    const node = event && this.registry.findNode(event.data.ieee_address);
    if (!node) return;
    if (event.type === 'device_leave') this.handlers.onAvailability(node, 'leftNetwork');
    else if (event.type === 'device_announce') this.handlers.onAnnounce(node);
    else this.handlers.onJoin(node);
  }

  private routeAvailability(message: BridgeMessage): void {
    const node = this.registry.findNodeByName(message.topic.slice(0, -AVAILABILITY_SUFFIX.length));
    if (!node) return this.deferMessage(message);
    const state = parsePayload(message.body)?.state;
    if (state === 'online') this.handlers.onAvailability(node, 'available');
    if (state === 'offline') this.handlers.onAvailability(node, 'unavailable');
  }

  private deferMessage(message: BridgeMessage): void {
    if (this.deferredMessages && this.deferredMessages.length < MAX_DEFERRED_MESSAGES) {
      this.deferredMessages.push(message);
    }
  }
}
