import { getArcPoint, getSetpointAtPoint } from './dialGeometry';

describe('getSetpointAtPoint', () => {
  it.each([
    [0, 5],
    [0.5, 17.5],
    [0.645, 21],
    [1, 30],
    [-0.1, 5],
    [1.1, 30],
  ])('maps fraction %d of the arc to %d °C', (fraction, expectedSetpoint) => {
    expect(getSetpointAtPoint(getArcPoint(fraction), { min: 5, max: 30 })).toBe(expectedSetpoint);
  });
});
