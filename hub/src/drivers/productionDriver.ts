import type { DeviceDriver, DriverDependencies } from './deviceDriver.js';
import type { ZigbeeConfig } from './zigbee/bridgeConnection.js';
import { ZigbeeDriver } from './zigbee/zigbeeDriver.js';

export function createProductionDriver(
  dependencies: DriverDependencies<ZigbeeConfig>,
): DeviceDriver {
  return new ZigbeeDriver(dependencies);
}
