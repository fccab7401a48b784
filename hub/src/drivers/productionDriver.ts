import type { DeviceDriver, DriverDependencies } from './deviceDriver.js';
import type { OcppConfig } from './ocpp/centralSystem.js';
import { EXTERNAL_ID_PREFIX as OCPP_ID_PREFIX } from './ocpp/chargerRegistry.js';
import { OcppDriver } from './ocpp/ocppDriver.js';
import type { ZigbeeConfig } from './zigbee/bridgeConnection.js';
import { ZigbeeDriver } from './zigbee/zigbeeDriver.js';

/** Zigbee2MQTT and OCPP behind one driver. */
export function createProductionDriver(
  dependencies: DriverDependencies<ZigbeeConfig & OcppConfig>,
): DeviceDriver {
  const zigbee = new ZigbeeDriver(dependencies);
  const ocpp = new OcppDriver(dependencies);
  const drivers: DeviceDriver[] = [zigbee, ocpp];
  const selectDriver = (externalId = '') => (externalId.startsWith(OCPP_ID_PREFIX) ? ocpp : zigbee);

  return {
    startDriver: (listener) => drivers.forEach((driver) => driver.startDriver(listener)),
    async stopDriver() {
      await Promise.all(drivers.map((driver) => driver.stopDriver()));
    },
    isNetworkOnline: (externalId) => selectDriver(externalId).isNetworkOnline(),
    setDevices(devices) {
      for (const driver of drivers) {
        driver.setDevices(devices.filter(({ externalId }) => selectDriver(externalId) === driver));
      }
    },
    findDiscoveredDevice: (externalId) => selectDriver(externalId).findDiscoveredDevice(externalId),
    listDiscoveredDevices: () => drivers.flatMap((driver) => driver.listDiscoveredDevices()),
    roundSetpoint: (deviceId, setpoint) => zigbee.roundSetpoint(deviceId, setpoint),
    sendCommand: (deviceId, command) =>
      drivers.some((driver) => driver.sendCommand(deviceId, command)),
    async startInclusion(type, durationMs) {
      const zigbeeInclusion = zigbee.startInclusion(type, durationMs);
      if (type !== 'evCharger') return zigbeeInclusion;
      // A charger can use either protocol, so one working network is enough.
      const [ocppResult] = await Promise.allSettled([
        ocpp.startInclusion(type, durationMs),
        zigbeeInclusion,
      ]);
      return ocppResult.status === 'fulfilled' ? ocppResult.value : zigbeeInclusion;
    },
    async stopInclusion() {
      await Promise.all(drivers.map((driver) => driver.stopInclusion()));
    },
    removeFromNetwork: (externalId) => selectDriver(externalId).removeFromNetwork(externalId),
  };
}
