import type { Action, Actions } from '../actions.js';
import type { SimulatedDevice } from '../simulatedDevice.js';

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function createAirAction(
  { room, host }: SimulatedDevice,
  quantity: 'tempC' | 'co2' | 'humidity',
  description: { label: string; min: number; max: number; unit: string },
): Action {
  return {
    kind: 'number',
    ...description,
    value: roundToTenth(room[quantity]),
    run(value) {
      room[quantity] = value;
      host.updateMeasurements();
    },
  };
}

export function createTemperatureAction(device: SimulatedDevice): Actions {
  return {
    setRoomTemperature: createAirAction(device, 'tempC', {
      label: 'Room temperature',
      min: -30,
      max: 50,
      unit: '°C',
    }),
  };
}
