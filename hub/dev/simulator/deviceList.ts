import { VENDOR } from './catalogue/index.js';
import { createHealthExposes } from './deviceHealth.js';
import type { SimulatedDevice } from './simulatedDevice.js';

const COORDINATOR = {
  ieee_address: '0x00124b0000000001',
  friendly_name: 'Coordinator',
  type: 'Coordinator',
  interview_state: 'SUCCESSFUL',
};

function createEntry({ externalId, friendlyName, model, state }: SimulatedDevice) {
  return {
    ieee_address: externalId,
    friendly_name: friendlyName,
    type: state.battery === undefined ? 'Router' : 'EndDevice',
    supported: true,
    interview_state: 'SUCCESSFUL',
    definition: {
      vendor: VENDOR,
      model: model.modelId,
      description: model.description,
      exposes: [...model.exposes, ...createHealthExposes(state)],
    },
  };
}

/** The payload of `bridge/devices`. */
export function createDeviceList(devices: SimulatedDevice[]) {
  return [COORDINATOR, ...devices.map(createEntry)];
}
