import { describe, expect, it } from 'vitest';
import { selectVentilationLevel } from '../../src/climate/ventilationLevel.js';

describe('selectVentilationLevel', () => {
  it.each([
    { co2: 500, humidity: 40, expected: 1 },
    { co2: 800, humidity: 40, expected: 2 },
    { co2: 1000, humidity: undefined, expected: 3 },
    { co2: 1500, humidity: 66, expected: 4 },
    { co2: undefined, humidity: 65, expected: 2 },
    { co2: 850, humidity: 80, expected: 4 },
  ])('gives level $expected for $co2 ppm and $humidity % humidity', ({ expected, ...air }) => {
    expect(selectVentilationLevel(air, null)).toBe(expected);
  });

  it.each([
    { co2: 950, humidity: 40, previous: 2, expected: 2 },
    { co2: 900, humidity: 40, previous: 3, expected: 3 },
    { co2: 899, humidity: 40, previous: 3, expected: 2 },
    { co2: 500, humidity: 75, previous: 4, expected: 4 },
    { co2: 500, humidity: 74, previous: 4, expected: 3 },
    { co2: 500, humidity: 40, previous: 4, expected: 1 },
  ])(
    'goes from level $previous to $expected at $co2 ppm and $humidity % humidity',
    ({ previous, expected, ...air }) => {
      expect(selectVentilationLevel(air, previous)).toBe(expected);
    },
  );
});
