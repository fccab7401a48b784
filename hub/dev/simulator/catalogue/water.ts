import type { SimulatedDevice } from '../simulatedDevice.js';
import type { DeviceModel } from './deviceModel.js';
import {
  ACCESS,
  createBinary,
  createNumeric,
  createState,
  createSwitch,
  formatOnOff,
  ON_OFF,
  parseOnOff,
  type Expose,
} from './exposes.js';
import { createTemperatureAction, roundToTenth } from './measurements.js';

export const VALVE_TRAVEL_MS = 2000;

interface ValveProtocol {
  expose: Expose;
  openValue: string;
  closedValue: string;
}

function moveValve(device: SimulatedDevice, isOpen: boolean): void {
  const [timerName, oppositeTimerName] = isOpen ? ['open', 'close'] : ['close', 'open'];
  device.timers.cancelTimer(oppositeTimerName);
  if (device.state.isOpen === isOpen || device.timers.hasTimer(timerName)) return;
  const finishTravel = () => {
    if (!device.state.isJammed) device.updateState({ isOpen }, ['state']);
  };
  device.timers.setTimer(timerName, finishTravel, VALVE_TRAVEL_MS);
}

function createValve(
  modelId: string,
  { expose, openValue, closedValue }: ValveProtocol,
): DeviceModel {
  return {
    types: ['valve'],
    modelId,
    description: 'Water shut-off valve',
    exposes: [expose],
    initialState: { isOpen: true, isJammed: false },
    createReport: ({ state }) => ({ state: state.isOpen ? openValue : closedValue }),
    applySet(device, { state }) {
      if (state === openValue || state === closedValue) moveValve(device, state === openValue);
    },
    createActions: (device) => ({
      setJammed: device.createToggle('Jammed', 'isJammed', []),
      setOpen: device.createToggle('Open (by hand)', 'isOpen', ['state']),
    }),
  };
}

function createWetAction(device: SimulatedDevice) {
  return { setWet: device.createToggle('Wet', 'isWet', ['water_leak']) };
}

const valve = createValve('WV-100', {
  expose: createSwitch(),
  openValue: 'ON',
  closedValue: 'OFF',
});

export const WATER_MODELS = {
  valve,
  invertedValve: createValve('WV-100 NC', {
    expose: createSwitch(),
    openValue: 'OFF',
    closedValue: 'ON',
  }),
  openCloseValve: createValve('WV-200', {
    expose: createState({ value_on: 'OPEN', value_off: 'CLOSE' }),
    openValue: 'OPEN',
    closedValue: 'CLOSE',
  }),
  valveWithLeakSensor: {
    ...valve,
    types: ['valve', 'leakSensor'],
    modelId: 'WV-300',
    description: 'Water shut-off valve with a leak sensor',
    exposes: [...valve.exposes, createBinary('water_leak')],
    initialState: { ...valve.initialState, isWet: false },
    createReport: (device) => ({ ...valve.createReport(device), water_leak: device.state.isWet }),
    createActions: (device) => ({ ...createWetAction(device), ...valve.createActions?.(device) }),
  },
  leakSensor: {
    types: ['leakSensor'],
    modelId: 'LS-100',
    description: 'Water leak sensor',
    exposes: [createBinary('water_leak'), createNumeric('temperature', { unit: '°C' })],
    initialState: { isWet: false, battery: 92, isTampered: false },
    createReport: ({ state, room }) => ({
      water_leak: state.isWet,
      temperature: roundToTenth(room.tempC),
    }),
    createActions: (device) => ({ ...createWetAction(device), ...createTemperatureAction(device) }),
    updateMeasurements: (device) => device.sendChangedValues(['temperature']),
  },
  leakSensorWithSiren: {
    types: ['leakSensor'],
    modelId: 'LS-200',
    description: 'Water leak sensor with a sounder',
    exposes: [
      createBinary('water_leak'),
      createBinary('alarm', { access: ACCESS.reportAndSet, ...ON_OFF }),
    ],
    initialState: { isWet: false, isSounding: false, battery: 84 },
    createReport: ({ state }) => ({
      water_leak: state.isWet,
      alarm: formatOnOff(state.isSounding),
    }),
    applySet: (device, { alarm }) =>
      device.updateState({ isSounding: parseOnOff(alarm) ?? device.state.isSounding }, ['alarm']),
    createActions: createWetAction,
  },
} satisfies Record<string, DeviceModel>;
