import type { Clock } from '../../clock.js';
import { MINUTE_MS, SECOND_MS } from '../../time.js';
import { TimerMap } from '../../timerMap.js';
import type { ZigbeeNode } from './zigbeeNode.js';

const READY_DELAY_MS = 5 * SECOND_MS;
/** Republication can be turned off, and does not follow a mere reconnection to the broker. */
const REPUBLICATION_TIMEOUT_MS = MINUTE_MS;

/**
 * Zigbee2MQTT publishes `online` before it handles any request. It then republishes the cached
 * state of each node in a message that looks like a report.
 */
export class BridgeStartup {
  private readonly timers: TimerMap<'ready' | 'republication'>;
  private pendingNodes = new Set<ZigbeeNode>();

  constructor(
    clock: Clock,
    private readonly onReady: () => void,
  ) {
    this.timers = new TimerMap(clock);
  }

  handleStart(nodes: ZigbeeNode[]): void {
    this.pendingNodes = new Set(nodes);
    this.timers.setTimer('ready', this.onReady, READY_DELAY_MS);
    this.timers.setTimer(
      'republication',
      () => this.pendingNodes.clear(),
      REPUBLICATION_TIMEOUT_MS,
    );
  }

  /** Returns true once per node and start: for the message that may be the republished cache. */
  consumeRepublication(node: ZigbeeNode): boolean {
    return this.pendingNodes.delete(node);
  }

  cancelTimers(): void {
    this.timers.cancelAllTimers();
  }
}
