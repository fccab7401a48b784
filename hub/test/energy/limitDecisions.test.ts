import { describe, expect, it } from 'vitest';
import { calculateHourBudget } from '../../src/energy/limit/hourBudget.js';
import { restoreLoad } from '../../src/energy/limit/restoreLoad.js';
import type { LimitableLoad, RestrictionChange } from '../../src/energy/limit/restriction.js';
import { shedLoads } from '../../src/energy/limit/shedLoads.js';
import { MINUTE_MS } from '../../src/time.js';
import { getTimeAt } from './energyFixtures.js';

type Case = [name: string, loads: LimitableLoad[], headroomKw: number, expected: string[]];

function buildLoad(deviceId: string, drawKw: number): LimitableLoad {
  const ages = { switchAgeMs: Infinity, changeAgeMs: Infinity };
  return { deviceId, drawKw, current: undefined, restriction: undefined, ...ages };
}

/** The car draws 0.25 kW per ampere. */
function buildCar(presentA: number): LimitableLoad {
  const restriction = { action: 'reduced', currentA: presentA, demandKw: 8 } as const;
  return {
    ...buildLoad('car', presentA / 4),
    current: { minA: 6, presentA, normalA: 32 },
    restriction: presentA < 32 ? restriction : undefined,
  };
}

function markPaused(load: LimitableLoad): LimitableLoad {
  const restriction = {
    action: 'paused',
    currentA: null,
    demandKw: load.drawKw,
  } as const;
  return { ...load, drawKw: 0, restriction };
}

function markRecent(load: LimitableLoad): LimitableLoad {
  return { ...load, switchAgeMs: MINUTE_MS, changeAgeMs: MINUTE_MS };
}

function buildBudget(headroomKw: number, remainingMinutes = 30) {
  return { headroomKw, hysteresisKw: 0.5, remainingMs: remainingMinutes * MINUTE_MS };
}

function formatChange({ deviceId, restriction }: RestrictionChange) {
  if (restriction?.action === 'reduced') return `${deviceId} ${restriction.currentA} A`;
  return `${deviceId} ${restriction?.action ?? 'restored'}`;
}

const heater = buildLoad('heater', 2);
const floor = buildLoad('floor', 1);
const car = buildCar(32);

describe('calculateHourBudget', () => {
  it('allows power above maxKw when the hour has consumption to spare', () => {
    const budget = calculateHourBudget({ time: getTimeAt(45), hourKwh: 2, currentKw: 14 }, 10);

    expect(budget.headroomKw).toBeGreaterThan(0);
  });

  it('requires power below maxKw after a peak earlier in the hour', () => {
    const budget = calculateHourBudget({ time: getTimeAt(30), hourKwh: 8, currentKw: 5 }, 10);

    expect(budget.headroomKw).toBeLessThan(-1);
  });

  it('keeps a reserve for late peaks, and releases it as the hour ends', () => {
    const getHeadroomKw = (minute: number) => {
      const usage = { time: getTimeAt(minute), hourKwh: (9.5 * minute) / 60, currentKw: 9.5 };
      return calculateHourBudget(usage, 10).headroomKw;
    };

    expect(getHeadroomKw(30)).toBeLessThan(0);
    expect(getHeadroomKw(59)).toBeGreaterThan(0);
  });
});

describe('shedLoads', () => {
  it.each<Case>([
    ["lowers the car's current first", [heater, floor, car], -3, ['car 19 A']],
    ["lowers the car's current first whatever its priority", [car, heater], -3, ['car 19 A']],
    ['pauses the car if its minimum is too much', [heater, floor, car], -7, ['car paused']],
    [
      'pauses from the lowest priority up',
      [heater, floor, car],
      -9,
      ['car paused', 'floor paused'],
    ],
    ['keeps a high-priority car charging', [car, heater], -7, ['heater paused', 'car 11 A']],
    ['skips a load that draws nothing', [heater, buildLoad('floor', 0)], -1, ['heater paused']],
    ['lets a load finish its minimum on time', [heater, markRecent(floor)], -0.5, []],
    [
      'cuts the minimum on time short to save the hour',
      [heater, markRecent(floor)],
      -1,
      ['floor paused'],
    ],
    [
      'goes on when a paused load still draws',
      [heater, { ...markPaused(floor), drawKw: 1 }],
      -1,
      ['heater paused'],
    ],
  ])('%s', (_name, loads, headroomKw, expected) => {
    expect(shedLoads(loads, buildBudget(headroomKw)).map(formatChange)).toEqual(expected);
  });
});

describe('restoreLoad', () => {
  it.each<Case>([
    ['resumes the highest priority first', [heater, floor].map(markPaused), 9, ['heater restored']],
    ['waits while the load fits only without hysteresis', [markPaused(heater)], 2.4, []],
    ['waits for the minimum off time', [markRecent(markPaused(heater))], 9, []],
    ['resumes the car at the current that fits', [markPaused(car)], 3, ['car 10 A']],
    [
      'resumes a load with power that the car can give up',
      [markPaused(heater), car],
      0,
      ['heater restored'],
    ],
    [
      'resumes loads before it raises a current',
      [buildCar(6), markPaused(heater)],
      3,
      ['heater restored'],
    ],
    ['raises the current as far as fits', [buildCar(10)], 2.5, ['car 18 A']],
    ['does not raise the current by one ampere', [buildCar(10)], 0.8, []],
    ['does not raise a current that it has just changed', [markRecent(buildCar(10))], 9, []],
    ['restores the normal current', [buildCar(10)], 9, ['car restored']],
  ])('%s', (_name, loads, headroomKw, expected) => {
    expect(restoreLoad(loads, buildBudget(headroomKw)).map(formatChange)).toEqual(expected);
  });

  it('resumes nothing in the last minutes of the hour', () => {
    expect(restoreLoad([markPaused(heater)], buildBudget(20, 2))).toEqual([]);
  });
});
