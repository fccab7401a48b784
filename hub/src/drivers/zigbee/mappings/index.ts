import type { DeviceType } from '../../../contract/schema.js';
import { mapIoModule } from './ioModule.js';
import { mapLight } from './light.js';
import { mapEvCharger, mapFloorHeat, mapThermostat, mapWaterHeater } from './loads.js';
import { mapLock } from './lock.js';
import type { MapDevice } from './mapping.js';
import { mapAirSensor, mapMeterReader, mapMotionSensor } from './sensors.js';
import { mapSmokeDetector } from './smoke.js';
import { mapVentilation } from './ventilation.js';
import { mapLeakSensor, mapValve } from './water.js';

interface TypeSupport<Type extends DeviceType> {
  mapDevice: MapDevice<Type>;
  /** Zigbee2MQTT must not repeat the state from its cache. */
  needsFreshState?: true;
  /** Zigbee2MQTT must not publish a commanded value that the device has not reported. */
  needsConfirmation?: true;
  /** The broker must keep the reports that arrive while the hub is down. */
  needsQueuedReports?: true;
}

export const TYPE_SUPPORT: { [Type in DeviceType]: TypeSupport<Type> } = {
  valve: { mapDevice: mapValve, needsFreshState: true, needsConfirmation: true },
  leakSensor: { mapDevice: mapLeakSensor, needsFreshState: true, needsQueuedReports: true },
  smoke: { mapDevice: mapSmokeDetector, needsFreshState: true, needsQueuedReports: true },
  lock: { mapDevice: mapLock, needsFreshState: true, needsConfirmation: true },
  motion: { mapDevice: mapMotionSensor, needsFreshState: true },
  light: { mapDevice: mapLight },
  thermostat: { mapDevice: mapThermostat },
  floorHeat: { mapDevice: mapFloorHeat },
  waterHeater: { mapDevice: mapWaterHeater },
  evCharger: { mapDevice: mapEvCharger },
  ventilation: { mapDevice: mapVentilation },
  meterReader: { mapDevice: mapMeterReader },
  airSensor: { mapDevice: mapAirSensor },
  ioModule: { mapDevice: mapIoModule, needsFreshState: true },
};
