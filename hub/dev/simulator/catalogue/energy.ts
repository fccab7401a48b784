import { HOUR_MS } from '../../../src/time.js';
import type { SimulatedDevice } from '../simulatedDevice.js';
import type { DeviceModel } from './deviceModel.js';
import { ACCESS, createBinary, createNumeric, parseNumber, parseOnOff } from './exposes.js';
import { RELAY } from './relay.js';

export const MAINS_VOLTAGE = 230;
const WATER_HEATER_POWER_W = 2000;

function getWaterHeaterPowerW({ state }: SimulatedDevice): number {
  return state.isOn ? WATER_HEATER_POWER_W : 0;
}

function getChargerPowerW({ state }: SimulatedDevice): number {
  return state.isOn && state.isPluggedIn ? Number(state.currentLimitA) * MAINS_VOLTAGE : 0;
}

/** Like a Norwegian meter, it sends the power on each step and the total once an hour. */
function sendMeterReport(device: SimulatedDevice): void {
  const { clock, building } = device.host;
  const totalHourIndex = Math.floor(clock.getTime() / HOUR_MS);
  if (totalHourIndex === device.state.totalHourIndex) device.sendValues(['power']);
  else device.updateState({ totalHourIndex, hourlyTotalKwh: Number(building.totalKwh.toFixed(2)) });
}

export const ENERGY_MODELS = {
  waterHeater: {
    ...RELAY,
    types: ['waterHeater'],
    modelId: 'WH-16',
    description: 'Water heater relay',
    exposes: [...RELAY.exposes, createNumeric('power', { unit: 'W' })],
    initialState: { isOn: true },
    createReport: (device) => ({
      ...RELAY.createReport(device),
      power: getWaterHeaterPowerW(device),
    }),
    getEffect: (device) => ({ powerW: getWaterHeaterPowerW(device) }),
  },
  evCharger: {
    types: ['evCharger'],
    modelId: 'EV-32',
    description: 'Car charger',
    exposes: [
      ...RELAY.exposes,
      createNumeric('charge_limit', { access: ACCESS.all, unit: 'A', value_min: 6, value_max: 32 }),
      createBinary('ev_connected'),
      createBinary('charging'),
      createNumeric('total_active_power', { unit: 'kW' }),
    ],
    initialState: { isOn: true, isPluggedIn: true, currentLimitA: 32 },
    createReport: (device) => ({
      ...RELAY.createReport(device),
      charge_limit: device.state.currentLimitA,
      ev_connected: device.state.isPluggedIn,
      charging: getChargerPowerW(device) > 0,
      total_active_power: getChargerPowerW(device) / 1000,
    }),
    applySet: (device, payload) =>
      device.updateState({
        isOn: parseOnOff(payload.state) ?? device.state.isOn,
        currentLimitA: parseNumber(payload.charge_limit) ?? device.state.currentLimitA,
      }),
    createActions: (device) => ({
      setPluggedIn: device.createToggle('Car plugged in', 'isPluggedIn'),
    }),
    getEffect: (device) => ({ powerW: getChargerPowerW(device) }),
  },
  meterReader: {
    types: ['meterReader'],
    modelId: 'HAN-100',
    description: 'HAN meter reader',
    exposes: [createNumeric('power', { unit: 'W' }), createNumeric('energy', { unit: 'kWh' })],
    initialState: {},
    createReport: ({ host, state }) => ({
      power: Math.round(host.building.getPowerW()),
      energy: state.hourlyTotalKwh,
    }),
    createActions: ({ host }) => ({
      setExtraLoad: {
        kind: 'number',
        label: 'Extra household load',
        min: 0,
        max: 30,
        unit: 'kW',
        value: host.building.extraLoadKw,
        run(extraLoadKw) {
          host.building.extraLoadKw = extraLoadKw;
          host.updateMeasurements();
        },
      },
    }),
    updateMeasurements: sendMeterReport,
  },
} satisfies Record<string, DeviceModel>;
