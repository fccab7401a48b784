import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyMeterTotal, type ReadingState } from '../../src/energy/metering/hourlyReadings.js';
import { formatMinute, getTimeAt } from './energyFixtures.js';

/** `totalsByMinute` maps a minute after 12:00 to the total in kWh. */
function collectReadings(totalsByMinute: Record<number, number>) {
  let state: ReadingState | undefined;
  return Object.entries(totalsByMinute).flatMap(([minute, totalKwh]) => {
    const update = applyMeterTotal(state, { totalKwh, time: getTimeAt(Number(minute)) });
    state = update.state;
    return update.readings;
  });
}

function buildReading(hourIndex: number, kWh: number, isEstimated = false) {
  return { hourStart: formatMinute(hourIndex * 60), kWh, isEstimated };
}

describe('applyMeterTotal', () => {
  it('assigns a total that arrives just after the hour to the hour that ended', () => {
    const readings = collectReadings({ 1: 100, 63: 102.5, 120: 103.5 });

    expect(readings).toEqual([buildReading(0, 2.5), buildReading(1, 1)]);
  });

  it('ignores the repeats of an hourly total', () => {
    const readings = collectReadings({ 0: 100, 59: 100, 60: 100, 61: 103 });

    expect(readings).toEqual([buildReading(0, 3)]);
  });

  it('adds up the totals of a meter that sends them often', () => {
    const readings = collectReadings({ 0: 100, 30: 101, 60: 102, 62: 102.5, 120: 104 });

    expect(readings).toEqual([buildReading(0, 2), buildReading(1, 2)]);
  });

  it('splits a short interval at the end of the hour without marking it estimated', () => {
    const readings = collectReadings({ 0: 100, 54: 101, 66: 102, 120: 103 });

    expect(readings).toEqual([buildReading(0, 1.5), buildReading(1, 1.5)]);
  });

  it('spreads a gap over its hours and marks only those estimated', () => {
    const readings = collectReadings({ 0: 100, 120: 106, 180: 107 });

    expect(readings).toEqual([
      buildReading(0, 3, true),
      buildReading(1, 3, true),
      buildReading(2, 1),
    ]);
  });

  it('marks the hour in which metering began as estimated', () => {
    expect(collectReadings({ 40: 100, 60: 101 })).toEqual([buildReading(0, 1, true)]);
  });

  it.each([
    ['an impossible jump', 355549.2],
    ['a single zero', 0],
  ])('adds no consumption for %s', (_name, wrongTotal) => {
    const readings = collectReadings({ 0: 35548.8, 60: wrongTotal, 90: wrongTotal, 120: 35550.3 });

    expect(readings).toEqual([buildReading(0, 0.75, true), buildReading(1, 0.75, true)]);
  });

  it('counts on from the new total after a counter reset', () => {
    const readings = collectReadings({ 0: 35548, 60: 35550, 120: 1, 180: 4 });

    expect(readings).toEqual([buildReading(0, 2), buildReading(2, 3)]);
  });

  it('keeps the consumption before a reset within the same hour', () => {
    const readings = collectReadings({ 0: 500, 20: 501, 30: 0, 60: 2 });

    expect(readings).toEqual([buildReading(0, 3, true)]);
  });

  it('keeps the partial hour before a reset in a later hour', () => {
    const readings = collectReadings({ 0: 500, 20: 501, 60: 0, 120: 2 });

    expect(readings).toEqual([buildReading(0, 1, true), buildReading(1, 2)]);
  });

  it('spreads nothing over a clock step of a year', () => {
    expect(collectReadings({ 0: 100, [365 * 24 * 60]: 101 })).toEqual([]);
  });

  it('accounts for every kWh of plausible totals in consecutive hours', () => {
    const step = fc.record({
      minutes: fc.integer({ min: 1, max: 200 }),
      kWh: fc.integer({ min: 0, max: 5 }),
    });
    const property = fc.property(fc.array(step), (steps) => {
      const totals: Record<number, number> = { 0: 0 };
      let minute = 0;
      let totalKwh = 0;
      for (const { minutes, kWh } of steps) totals[(minute += minutes)] = totalKwh += kWh;
      const hourCount = Math.floor(minute / 60) + 1;
      const readings = collectReadings({ ...totals, [hourCount * 60]: totalKwh + 1 });
      expect(readings.map(({ hourStart }) => hourStart)).toEqual(
        Array.from({ length: hourCount }, (_, hourIndex) => formatMinute(hourIndex * 60)),
      );
      expect(readings.reduce((sum, { kWh }) => sum + kWh, 0)).toBeCloseTo(totalKwh + 1, 1);
    });
    fc.assert(property, { seed: 1 });
  });
});
