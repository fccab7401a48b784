import * as z from 'zod/mini';
import { MINUTE_MS } from '../../time.js';
import { TimerMap } from '../../timerMap.js';
import type { DriverDependencies } from '../deviceDriver.js';
import type { BoundDevice } from './boundDevice.js';
import type { BridgeConnection } from './bridgeConnection.js';
import type { ZigbeeNode } from './zigbeeNode.js';

const RETRY_DELAY_MS = MINUTE_MS;

const OptionsResponseSchema = z.object({ from: z.object({ filtered_cache: z.array(z.string()) }) });

function createOptions(devices: BoundDevice[]) {
  return {
    filtered_cache: [...new Set(devices.flatMap((device) => device.filteredProperties))],
    ...(devices.some((device) => device.needsConfirmation) && { optimistic: false }),
    ...(devices.some((device) => device.needsQueuedReports) && { qos: 1 }),
  };
}

/** Corrects Zigbee2MQTT's unsafe defaults for a node, and retries until it confirms them. */
export class DeviceConfigurator {
  private readonly retryTimers: TimerMap<ZigbeeNode>;

  constructor(
    private readonly dependencies: DriverDependencies<unknown>,
    private readonly bridge: BridgeConnection,
  ) {
    this.retryTimers = new TimerMap(dependencies.clock);
  }

  async applyOptions(node: ZigbeeNode): Promise<void> {
    this.retryTimers.cancelTimer(node);
    const options = createOptions(node.devices);
    if (options.filtered_cache.length === 0 || node.availability === 'leftNetwork') return;
    const id = node.descriptor.externalId;
    try {
      const response = await this.bridge.sendRequest('device/options', { id, options });
      const previousFilter = OptionsResponseSchema.safeParse(response).data?.from.filtered_cache;
      node.confirmOptions({
        wasFilterAlreadySet: options.filtered_cache.every((property) =>
          previousFilter?.includes(property),
        ),
      });
    } catch (error) {
      // When the bridge returns, the options of every node are applied again.
      if (!this.bridge.isOnline()) return;
      node.handleOptionsFailure();
      this.dependencies.logger.warn({ err: error, externalId: id }, 'Device options not applied');
      this.retryTimers.setTimer(node, () => void this.applyOptions(node), RETRY_DELAY_MS);
    }
  }

  cancelTimers(): void {
    this.retryTimers.cancelAllTimers();
  }
}
