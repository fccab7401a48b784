import { THERMOSTAT_HYSTERESIS_C } from '../building.js';
import type { SimulatedDevice } from '../simulatedDevice.js';
import type { DeviceModel } from './deviceModel.js';
import {
  ACCESS,
  createEnum,
  createNumeric,
  createState,
  formatOnOff,
  parseNumber,
  parseOnOff,
} from './exposes.js';
import { createAirAction, createTemperatureAction, roundToTenth } from './measurements.js';
import { RELAY } from './relay.js';

const FAN_MODES = ['off', ...'123456789'];

function regulateHeating({ state, room }: SimulatedDevice): void {
  const setpoint = Number(state.setpoint);
  if (room.tempC <= setpoint - THERMOSTAT_HYSTERESIS_C) state.isHeating = true;
  if (room.tempC >= setpoint + THERMOSTAT_HYSTERESIS_C) state.isHeating = false;
}

function createHeater(setpointProperty: string, ratedPowerW: number) {
  const getPowerW = ({ state }: SimulatedDevice) => (state.isHeating ? ratedPowerW : 0);
  return {
    exposes: [
      {
        type: 'climate',
        features: [
          createNumeric(setpointProperty, {
            access: ACCESS.all,
            unit: '°C',
            value_min: 5,
            value_max: 35,
            value_step: 0.5,
          }),
          createNumeric('local_temperature', { unit: '°C' }),
          createEnum('running_state', ['idle', 'heat'], ACCESS.reportAndGet),
        ],
      },
      createNumeric('power', { unit: 'W' }),
    ],
    initialState: { setpoint: 21, isHeating: false },
    createReport: (device) => ({
      [setpointProperty]: device.state.setpoint,
      local_temperature: roundToTenth(device.room.tempC),
      running_state: device.state.isHeating ? 'heat' : 'idle',
      power: getPowerW(device),
    }),
    applySet(device, payload) {
      device.state.setpoint = parseNumber(payload[setpointProperty]) ?? device.state.setpoint;
      regulateHeating(device);
      device.sendValues();
    },
    createActions: createTemperatureAction,
    getEffect: (device) => ({
      powerW: getPowerW(device),
      heating: {
        room: device.room,
        setpoint: Number(device.state.setpoint),
        isHeating: device.state.isHeating === true,
      },
    }),
    updateMeasurements(device) {
      regulateHeating(device);
      device.sendChangedValues(['local_temperature', 'running_state', 'power']);
    },
  } satisfies Partial<DeviceModel>;
}

export const COMFORT_MODELS = {
  dimmer: {
    ...RELAY,
    types: ['light'],
    modelId: 'DM-100',
    description: 'Dimmer',
    exposes: [
      {
        type: 'light',
        features: [
          createState(),
          createNumeric('brightness', { access: ACCESS.all, value_min: 0, value_max: 254 }),
        ],
      },
    ],
    initialState: { isOn: false, brightness: 203 },
    createReport: ({ state }) => ({ state: formatOnOff(state.isOn), brightness: state.brightness }),
    applySet: (device, payload) =>
      device.updateState({
        isOn: parseOnOff(payload.state) ?? device.state.isOn,
        brightness: parseNumber(payload.brightness) ?? device.state.brightness,
      }),
  },
  lightSwitch: {
    ...RELAY,
    types: ['light'],
    modelId: 'SW-100',
    description: 'Wall switch',
    initialState: { isOn: false },
  },
  thermostat: {
    ...createHeater('occupied_heating_setpoint', 1000),
    types: ['thermostat'],
    modelId: 'PH-1000',
    description: 'Panel heater',
  },
  floorHeat: {
    ...createHeater('current_heating_setpoint', 1500),
    types: ['floorHeat'],
    modelId: 'FT-100',
    description: 'Floor heating thermostat',
  },
  ventilation: {
    types: ['ventilation'],
    modelId: 'VU-900',
    description: 'Ventilation unit',
    exposes: [
      {
        type: 'fan',
        features: [
          createState({ property: 'fan_state' }),
          { ...createEnum('mode', FAN_MODES), property: 'fan_mode' },
        ],
      },
    ],
    initialState: { speed: 2 },
    createReport: ({ state }) => ({
      fan_state: formatOnOff(state.speed !== 0),
      fan_mode: FAN_MODES[Number(state.speed)],
    }),
    applySet(device, payload) {
      const speed = FAN_MODES.findIndex((mode) => mode === payload.fan_mode);
      if (speed >= 0) device.updateState({ speed });
    },
    getEffect: ({ state }) => ({ airflow: Number(state.speed) / (FAN_MODES.length - 1) }),
  },
  ventilationSwitch: {
    ...RELAY,
    types: ['ventilation'],
    modelId: 'VS-100',
    description: 'Ventilation switch',
    initialState: { isOn: true },
    getEffect: ({ state }) => ({ airflow: Number(state.isOn) }),
  },
  airSensor: {
    types: ['airSensor'],
    modelId: 'AQ-100',
    description: 'Air quality sensor',
    exposes: [
      createNumeric('co2', { unit: 'ppm' }),
      createNumeric('temperature', { unit: '°C' }),
      createNumeric('humidity', { unit: '%' }),
    ],
    initialState: { battery: 95 },
    createReport: ({ room }) => ({
      co2: Math.round(room.co2),
      temperature: roundToTenth(room.tempC),
      humidity: Math.round(room.humidity),
    }),
    createActions: (device) => ({
      setCo2: createAirAction(device, 'co2', { label: 'CO₂', min: 400, max: 6000, unit: 'ppm' }),
      setHumidity: createAirAction(device, 'humidity', {
        label: 'Humidity',
        min: 0,
        max: 100,
        unit: '%',
      }),
      ...createTemperatureAction(device),
    }),
    updateMeasurements: (device) => device.sendChangedValues(['co2', 'temperature', 'humidity']),
  },
} satisfies Record<string, DeviceModel>;
