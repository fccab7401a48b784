import type { DeviceConfig } from '../../contract/schema.js';
import type { DriverReport } from '../deviceDriver.js';
import type { DeviceDescriptor } from './deviceList.js';
import { hasAccess, type Payload } from './features.js';
import { createHealthReader } from './health.js';
import { TYPE_SUPPORT } from './mappings/index.js';

function deleteUndefinedValues<Values extends object>(values: Values): Values {
  for (const key in values) {
    if (values[key] === undefined) delete values[key];
  }
  return values;
}

/** Returns undefined when the physical device cannot act as `config.type`. */
export function bindDevice(config: DeviceConfig, descriptor: DeviceDescriptor) {
  const { mapDevice, needsFreshState, ...requirements } = TYPE_SUPPORT[config.type];
  const mapping = mapDevice(descriptor, config.polarity);
  if (!mapping) return undefined;
  const readHealth = createHealthReader(descriptor.features);
  const { stateFeatures, siren, encodeCommand, roundSetpoint } = mapping;
  const stateProperties = stateFeatures.flatMap((feature) => feature?.property ?? []);

  return {
    config,
    siren,
    encodeCommand,
    roundSetpoint,
    ...requirements,
    /** The properties for Zigbee2MQTT's `filtered_cache`. */
    filteredProperties: needsFreshState ? stateProperties : [],
    gettableProperties: [...stateFeatures, siren?.maxDuration].flatMap((feature) =>
      feature && hasAccess(feature, 'gettable') ? feature.property : [],
    ),
    createReport(payload: Payload, lastValues: Payload, isCached: boolean) {
      // The assertion restores the correlation of `type` and `state`, which the lookup erases.
      return {
        deviceId: config.id,
        type: config.type,
        state: deleteUndefinedValues(mapping.readState(payload, lastValues)),
        health: deleteUndefinedValues(readHealth(payload)),
        isCached,
      } as DriverReport;
    },
  };
}

/** A configured device together with the mapping of its physical device. */
export type BoundDevice = NonNullable<ReturnType<typeof bindDevice>>;
