/** The JSON that the control API returns. */
import type { Actions } from '../simulator/actions.js';
import { CATALOGUE } from '../simulator/catalogue/index.js';
import type { SimulatedCharger } from '../simulator/ocpp/simulatedCharger.js';
import { SimulatedDevice } from '../simulator/simulatedDevice.js';
import type { SimulatedHome } from '../simulator/simulatedHome.js';

const OCPP_MODEL = { name: 'ocppCharger', label: 'OCPP car charger', types: ['evCharger'] };

/** `run` is a function, which JSON omits. */
function describeActions(actions: Actions) {
  return Object.entries(actions).map(([name, action]) => ({ name, ...action }));
}

export function describeModels() {
  const zigbeeModels = Object.entries(CATALOGUE).map(([name, model]) => ({
    name,
    label: `${model.description} ${model.modelId}`,
    types: model.types,
  }));
  return [...zigbeeModels, OCPP_MODEL];
}

export function describeDevice(device: SimulatedDevice | SimulatedCharger) {
  const { externalId, state } = device;
  const common = { externalId, state, actions: describeActions(device.createActions()) };
  if (!(device instanceof SimulatedDevice)) {
    const { name, label, types } = OCPP_MODEL;
    return {
      ...common,
      model: name,
      label,
      types,
      room: device.options.room ?? 'Garage',
      networkStatus: 'joined',
    };
  }
  return {
    ...common,
    model: device.modelName,
    label: device.friendlyName === externalId ? device.model.description : device.friendlyName,
    types: device.model.types,
    room: device.room.name,
    networkStatus: device.networkStatus,
  };
}

export function describeHome(id: string, home: SimulatedHome) {
  return {
    id,
    mqttUrl: home.mqttUrl,
    actions: describeActions(home.createActions()),
    devices: home.listAllDevices().map(describeDevice),
  };
}
