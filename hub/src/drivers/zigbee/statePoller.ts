import type { CancelTimeout, Clock } from '../../clock.js';
import { DURATIONS_MS } from '../../contract/constants.js';
import { HOUR_MS, SECOND_MS } from '../../time.js';
import { TimerMap } from '../../timerMap.js';
import type { BridgeConnection } from './bridgeConnection.js';
import type { Payload } from './features.js';
import type { Binding } from './nodeRegistry.js';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const MAX_POLL_COUNT = DURATIONS_MS.commandTimeout / POLL_INTERVAL_MS;
/** Reads are paced, because a burst on the radio network would delay a valve command. */
const REFRESH_BATCH_SIZE = 20;
const LIVENESS_INTERVAL_MS = HOUR_MS;

/** Reads state with `get`, since some devices report only when asked. */
export class StatePoller {
  private readonly pollTimers: TimerMap<string>;
  private readonly refreshTimers: TimerMap<Binding[]>;
  private readonly expectedValuesByDeviceId = new Map<string, Payload>();
  private cancelLivenessRead: CancelTimeout | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly bridge: BridgeConnection,
  ) {
    this.pollTimers = new TimerMap(clock);
    this.refreshTimers = new TimerMap(clock);
  }

  /** An idle valve or lock may never report by itself, which would look like a failure. */
  scheduleLivenessReads(listBindings: () => Binding[]): void {
    this.cancelLivenessRead = this.clock.setTimeout(() => {
      this.refreshState(listBindings().filter(({ device }) => device.needsConfirmation));
      this.scheduleLivenessReads(listBindings);
    }, LIVENESS_INTERVAL_MS);
  }

  /** Valves and locks are read first. */
  refreshState(bindings: Binding[]): void {
    const queue = [
      ...bindings.filter(({ device }) => device.needsConfirmation),
      ...bindings.filter(({ device }) => !device.needsConfirmation),
    ].filter(({ device }) => device.gettableProperties.length > 0);
    for (const binding of queue.splice(0, REFRESH_BATCH_SIZE)) {
      this.requestProperties(binding, binding.device.gettableProperties);
    }
    if (queue.length === 0) return;
    this.refreshTimers.setTimer(queue, () => this.refreshState(queue), POLL_INTERVAL_MS);
  }

  /** A motor takes time, so a valve or a lock is read until it reports `expectedValues`. */
  pollAfterSet(binding: Binding, expectedValues: Payload, pollCount = 1): void {
    const { config, gettableProperties, needsConfirmation } = binding.device;
    const properties = gettableProperties.filter((property) => property in expectedValues);
    if (properties.length === 0) return;
    this.requestProperties(binding, properties);
    if (!needsConfirmation || pollCount >= MAX_POLL_COUNT) return;
    this.expectedValuesByDeviceId.set(config.id, expectedValues);
    this.pollTimers.setTimer(
      config.id,
      () => this.pollAfterSet(binding, expectedValues, pollCount + 1),
      POLL_INTERVAL_MS,
    );
  }

  handleFreshValues(deviceId: string, payload: Payload): void {
    const expectedValues = this.expectedValuesByDeviceId.get(deviceId);
    if (!expectedValues) return;
    if (Object.entries(expectedValues).every(([property, value]) => payload[property] === value)) {
      this.expectedValuesByDeviceId.delete(deviceId);
      this.pollTimers.cancelTimer(deviceId);
    }
  }

  cancelTimers(): void {
    this.cancelLivenessRead?.();
    this.pollTimers.cancelAllTimers();
    this.refreshTimers.cancelAllTimers();
  }

  private requestProperties({ node }: Binding, properties: string[]): void {
    const payload = Object.fromEntries(properties.map((property) => [property, '']));
    this.bridge.publishMessage(`${node.descriptor.friendlyName}/get`, payload);
  }
}
