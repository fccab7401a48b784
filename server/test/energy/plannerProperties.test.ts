import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getOverlapMs } from '../../src/calendar.js';
import { HOUR_MS } from '../../src/clock.js';
import { suggestOrder } from '../../src/modules/energy/orderSuggestion.js';
import { getPlanCost } from '../../src/modules/energy/planCosts.js';
import { planLoads } from '../../src/modules/energy/planner.js';
import { sumBy } from '../../src/numbers.js';
import { buildInput } from './plannerFixtures.js';

function generateFraction(min, max, denominator) {
  return fc
    .integer({ min: min * denominator, max: max * denominator })
    .map((value) => value / denominator);
}

const priceArbitrary = generateFraction(-0.5, 3, 10);

const loadArbitrary = fc.record({
  loadKw: generateFraction(0.5, 11, 10),
  hoursNeeded: fc.integer({ min: 1, max: 12 }),
  hoursRun: generateFraction(0, 3, 4),
  offHours: fc.oneof(fc.constant(undefined), generateFraction(0, 30, 4)),
  deadlineHour: generateFraction(1, 24, 4),
  runNowUntilHour: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, generateFraction(1, 6, 4)),
});

const inputArbitrary = fc
  .record({
    prices: fc.array(priceArbitrary, { maxLength: 36, size: 'max' }),
    dueUntilHour: fc.constantFrom(0, 0, 24),
    nowHour: generateFraction(0, 0.75, 4),
    maxKw: fc.option(generateFraction(5, 15, 10)),
    loads: fc.array(loadArbitrary, { minLength: 1, maxLength: 4 }),
  })
  .map(buildInput);

function checkProperty(arbitrary, assertProperty) {
  fc.assert(fc.property(arbitrary, assertProperty), { seed: 2027, numRuns: 300 });
}

function getRunTime(runs, startMs, endMs) {
  return sumBy(runs, (run) => getOverlapMs(run, { startMs, endMs }));
}

function findMinimumSum(prices, count) {
  if (count === 0) return 0;
  if (prices.length < count) return Infinity;
  const [price, ...rest] = prices;
  return Math.min(price + findMinimumSum(rest, count - 1), findMinimumSum(rest, count));
}

describe('planner properties', () => {
  it('never exceeds maxKw', () => {
    checkProperty(inputArbitrary, (input) => {
      const runs = planLoads(input).flatMap(({ runs, nextRuns, load }) =>
        [...runs, ...nextRuns].map((run) => ({ ...run, loadKw: load.loadKw })),
      );

      const totalsKw = runs.map(({ startMs }) =>
        sumBy(runs, (run) => (run.startMs <= startMs && startMs < run.endMs ? run.loadKw : 0)),
      );
      expect(Math.max(...totalsKw)).toBeLessThan((input.maxKw ?? Infinity) + 1e-6);
    });
  });

  it('schedules disjoint runs between now and the deadline, which only an immediate run passes', () => {
    checkProperty(inputArbitrary, (input) => {
      for (const { runs, load, runNowUntilMs } of planLoads(input)) {
        const endMs = Math.max(load.deadlineMs, runNowUntilMs ?? 0);
        const times = [input.nowMs, ...runs.flatMap((run) => [run.startMs, run.endMs]), endMs];

        expect(times).toEqual(times.toSorted((first, second) => first - second));
      }
    });
  });

  it('gives each load its remaining hours or reports the difference as a shortfall', () => {
    checkProperty(inputArbitrary, (input) => {
      for (const { runs, load, shortfallMs, runNowUntilMs } of planLoads(input)) {
        const immediateMs = Math.min(runNowUntilMs ?? input.nowMs, load.deadlineMs) - input.nowMs;

        expect(getRunTime(runs, input.nowMs, load.deadlineMs) + shortfallMs).toBe(
          Math.max(load.neededMs - load.completedMs, immediateMs),
        );
      }
    });
  });

  it('equals brute force for a single load', () => {
    const arbitrary = fc.record({
      prices: fc.array(priceArbitrary, { minLength: 6, maxLength: 12 }),
      hoursNeeded: fc.integer({ min: 1, max: 6 }),
    });
    checkProperty(arbitrary, ({ prices, hoursNeeded }) => {
      const input = buildInput({ prices, loads: [{ hoursNeeded }] });

      const cost = getPlanCost(planLoads(input), input.priceByHour);

      expect(cost).toBeCloseTo(findMinimumSum(prices, hoursNeeded), 6);
    });
  });

  it('keeps the remaining runs when it replans after the loads ran as planned', () => {
    checkProperty(inputArbitrary, (input) => {
      const nowMs = 0.75 * HOUR_MS;
      const plans = planLoads(input);
      const loads = plans.map(({ load, runs, runNowUntilMs }) => ({
        ...load,
        runNowUntilMs,
        lastRunEndMs: runs.findLast((run) => run.endMs <= nowMs)?.endMs ?? load.lastRunEndMs,
        completedMs: load.completedMs + getRunTime(runs, input.nowMs, nowMs),
      }));

      for (const [index, { runs }] of planLoads({ ...input, nowMs, loads }).entries()) {
        const previousRuns = plans[index].runs;
        const sharedMs = sumBy(runs, (run) => getRunTime(previousRuns, run.startMs, run.endMs));

        expect(sharedMs).toBe(getRunTime(previousRuns, nowMs, Infinity));
        expect(sharedMs).toBe(getRunTime(runs, nowMs, Infinity));
      }
    });
  });

  it('suggests no order that increases a shortfall', () => {
    checkProperty(inputArbitrary, (input) => {
      const plans = planLoads(input);
      const { loads } = suggestOrder(input) ?? input;

      for (const { load, shortfallMs } of planLoads({ ...input, loads })) {
        expect(shortfallMs).toBeLessThanOrEqual(
          plans.find((plan) => plan.load === load).shortfallMs,
        );
      }
    });
  });
});
