import { DEVICE_TYPES } from '../../contract/constants.js';
import type { DeviceCapabilities, DiscoveredDevice } from '../../contract/schema.js';
import type { DeviceDescriptor } from './deviceList.js';
import { TYPE_SUPPORT } from './mappings/index.js';

const LIKELIHOOD_RANKS = { high: 0, medium: 1, low: 2 };

export function describeDevice(
  descriptor: DeviceDescriptor,
): Omit<DiscoveredDevice, 'isNewlyJoined'> {
  const { externalId, friendlyName, vendor, model, description } = descriptor;
  const mappings = DEVICE_TYPES.flatMap((type) => {
    const mapping = TYPE_SUPPORT[type].mapDevice(descriptor, null);
    return mapping ? [{ type, ...mapping }] : [];
  }).sort(
    (first, second) => LIKELIHOOD_RANKS[first.likelihood] - LIKELIHOOD_RANKS[second.likelihood],
  );

  // A detector's capability must not come from a secondary type with another siren protocol.
  const sirenOwner =
    mappings.find(({ type }) => type === 'smoke') ?? mappings.find(({ siren }) => siren);
  const capabilities: DeviceCapabilities = {
    hasSiren: sirenOwner?.siren !== undefined,
    hasLevels: false,
    setpointRange: null,
    chargeCurrentRange: null,
  };
  for (const mapping of mappings) Object.assign(capabilities, mapping.capabilities);

  return {
    externalId,
    vendor,
    model,
    // Zigbee2MQTT names a device by its address until the user renames it.
    label: friendlyName === externalId ? description || null : friendlyName,
    supportedTypes: mappings.map(({ type }) => type),
    capabilities,
  };
}
