import { DEVICE_TYPES } from '../../contract/constants.js';
import type { DeviceCapabilities, DeviceType, DiscoveredDevice } from '../../contract/schema.js';
import type { DeviceDescriptor } from './deviceList.js';
import { TYPE_SUPPORT } from './mappings/index.js';

const LIKELIHOOD_RANKS = { high: 0, medium: 1, low: 2 };

function listMappings(descriptor: DeviceDescriptor) {
  return DEVICE_TYPES.flatMap((type) => {
    const mapping = TYPE_SUPPORT[type].mapDevice(descriptor, null);
    return mapping ? [{ type, ...mapping }] : [];
  }).sort(
    (first, second) => LIKELIHOOD_RANKS[first.likelihood] - LIKELIHOOD_RANKS[second.likelihood],
  );
}

type Mappings = ReturnType<typeof listMappings>;

/** A valve's switch must not also be a light or a load: those commands bypass the leak interlock. */
function omitValveConflicts(mappings: Mappings, addedTypes: DeviceType[]): Mappings {
  const valve = mappings.find(({ type }) => type === 'valve');
  if (!valve) return mappings;
  const valveProperties = valve.stateFeatures.map((feature) => feature?.property);
  const conflicts = mappings.filter(
    (mapping) =>
      mapping !== valve &&
      mapping.stateFeatures.some((feature) => valveProperties.includes(feature?.property)),
  );
  if (conflicts.some(({ type }) => addedTypes.includes(type))) {
    return mappings.filter((mapping) => mapping !== valve);
  }
  const isValve = valve.likelihood === 'high' || addedTypes.includes('valve');
  return isValve ? mappings.filter((mapping) => !conflicts.includes(mapping)) : mappings;
}

function mergeCapabilities(mappings: Mappings): DeviceCapabilities {
  // A detector's capability must not come from a secondary type with another siren protocol.
  const sirenOwner =
    mappings.find(({ type }) => type === 'smoke') ?? mappings.find(({ siren }) => siren);
  return mappings.reduce<DeviceCapabilities>(
    (merged, { capabilities }) => ({ ...merged, ...capabilities }),
    {
      hasSiren: sirenOwner?.siren !== undefined,
      hasLevels: false,
      setpointRange: null,
      chargeCurrentRange: null,
    },
  );
}

export function describeDevice(
  descriptor: DeviceDescriptor,
  addedTypes: DeviceType[],
): Omit<DiscoveredDevice, 'isNewlyJoined'> {
  const { externalId, friendlyName, vendor, model, description } = descriptor;
  const mappings = omitValveConflicts(listMappings(descriptor), addedTypes);
  return {
    externalId,
    vendor,
    model,
    // Zigbee2MQTT names a device by its address until the user renames it.
    label: friendlyName === externalId ? description || null : friendlyName,
    supportedTypes: mappings.map(({ type }) => type),
    capabilities: mergeCapabilities(mappings),
  };
}
