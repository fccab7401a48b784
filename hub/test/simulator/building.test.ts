import { describe, expect, it } from 'vitest';
import { Building, type DeviceEffect } from '../../dev/simulator/building.js';
import { HOUR_MS } from '../../src/time.js';

function createBuilding() {
  const effects: DeviceEffect[] = [];
  const building = new Building(() => effects, true, 0);
  return { building, effects, room: building.getRoom('Bedroom') };
}

function simulateCo2(airflow: number) {
  const { building, effects, room } = createBuilding();
  effects.push({ airflow });
  room.co2 = 1600;
  building.advanceTime(HOUR_MS / 2);
  return room.co2;
}

describe('simulated building', () => {
  it('warms a heated room gradually', () => {
    const { building, effects, room } = createBuilding();
    effects.push({ heating: { room, setpoint: 25, isHeating: true } });

    building.advanceTime(HOUR_MS / 6);

    expect(room.tempC).toBeCloseTo(22, 0);
  });

  it.each([
    [25, true],
    [18, false],
  ])('settles at setpoint %d over a jump of three days', (setpoint, isHeating) => {
    const { building, effects, room } = createBuilding();
    effects.push({ heating: { room, setpoint, isHeating } });

    building.advanceTime(72 * HOUR_MS);

    expect(room.tempC).toBeCloseTo(setpoint, 0);
  });

  it('clears CO₂ within half an hour only with ventilation', () => {
    expect(simulateCo2(1)).toBeLessThan(700);
    expect(simulateCo2(0)).toBeGreaterThan(1400);
  });
});
