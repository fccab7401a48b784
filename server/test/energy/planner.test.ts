import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/clock.js';
import { resolveDeadlines } from '../../src/modules/energy/deadlines.js';
import { listCandidateOrders, suggestOrder } from '../../src/modules/energy/orderSuggestion.js';
import { getSaving } from '../../src/modules/energy/planCosts.js';
import { planLoads } from '../../src/modules/energy/planner.js';
import { buildInput, formatRuns } from './plannerFixtures.js';

const HEATER = { loadKw: 2, hoursNeeded: 1 };
const CAR = { loadKw: 7, hoursNeeded: 1 };

function planRuns(fields) {
  return planLoads(buildInput(fields)).map((plan) => formatRuns(plan.runs));
}

describe('planLoads', () => {
  it('gives equal prices to the earlier hour', () => {
    expect(planRuns({ prices: [2, 1, 1, 1], loads: [{ hoursNeeded: 2 }] })).toEqual([
      ['1-2', '2-3'],
    ]);
  });

  it('treats zero and negative prices as prices', () => {
    expect(planRuns({ prices: [0.1, 0, 0.1, -0.2], loads: [{ hoursNeeded: 2 }] })).toEqual([
      ['1-2', '3-4'],
    ]);
  });

  it('counts only the remaining part of the current hour', () => {
    expect(planRuns({ prices: [1, 3, 2], nowHour: 0.25, loads: [CAR] })).toEqual([
      ['0.25-1', '2-2.25'],
    ]);
  });

  it('uses only the part of an hour that is before the deadline', () => {
    expect(planRuns({ prices: [2, 3, 1], loads: [{ ...CAR, deadlineHour: 2.5 }] })).toEqual([
      ['0-0.5', '2-2.5'],
    ]);
  });

  it('subtracts the completed run time', () => {
    expect(planRuns({ prices: [3, 1, 2], loads: [{ hoursNeeded: 3, hoursRun: 1.5 }] })).toEqual([
      ['1-2', '2-2.5'],
    ]);
  });

  it('does not start a load again for a remainder of one minute', () => {
    const [plan] = planLoads(buildInput({ prices: [1], loads: [{ ...CAR, hoursRun: 59 / 60 }] }));

    expect(plan).toMatchObject({ runs: [], shortfallMs: 0 });
  });

  it('runs loads together when their sum equals maxKw', () => {
    const loads = [1.1, 2.2].map((loadKw) => ({ loadKw, hoursNeeded: 1 }));

    expect(planRuns({ prices: [1, 2], maxKw: 3.3, loads })).toEqual([['0-1'], ['0-1']]);
  });

  it('gives the rest of an hour to the next load', () => {
    const loads = [{ ...HEATER, hoursRun: 0.75 }, CAR];

    expect(planRuns({ prices: [1, 2], maxKw: 8, loads })).toEqual([
      ['0-0.25'],
      ['0.25-1', '1-1.25'],
    ]);
  });

  it('reports the hours that do not fit before the deadline as a shortfall', () => {
    const input = buildInput({
      prices: [1, 2],
      maxKw: 8,
      loads: [HEATER, { ...CAR, hoursNeeded: 3 }],
    });

    expect(planLoads(input)[1]).toMatchObject({
      shortfallMs: 2 * HOUR_MS,
      displacedByRuleIds: ['rule0'],
    });
  });

  it('stays under maxKw when prices are missing', () => {
    const prices = [undefined, undefined, undefined];

    expect(planRuns({ prices, dueUntilHour: 3, maxKw: 8, loads: [HEATER, CAR] })).toEqual([
      ['0-1'],
      ['1-2'],
    ]);
  });

  it('ignores prices that are missing after the deadline', () => {
    const [plan] = planLoads(buildInput({ prices: [2, 1], dueUntilHour: 24, loads: [CAR] }));

    expect(plan.status).toBe('planned');
  });

  it('adds unpublished hours when the known hours do not suffice', () => {
    expect(planRuns({ prices: [9], loads: [{ hoursNeeded: 2, deadlineHour: 5 }] })).toEqual([
      ['0-1', '1-2'],
    ]);
  });

  it("starts a water heater's next period within 24 hours of its last planned run", () => {
    const prices = Array(40).fill(5).with(0, 1).with(20, 3).with(30, 1);

    const [plan] = planLoads(
      buildInput({ prices, loads: [{ ...HEATER, deadlineHour: 10, offHours: 0 }] }),
    );

    expect(formatRuns([...plan.runs, ...plan.nextRuns])).toEqual(['0-1', '20-21']);
  });

  it('moves a load of higher priority aside for an immediate run', () => {
    const loads = [HEATER, { ...CAR, runNowUntilHour: 1 }];

    expect(planRuns({ prices: [1, 2], maxKw: 8, loads })).toEqual([['1-2'], ['0-1']]);
  });

  it('counts an immediate run past the deadline towards the next period', () => {
    const loads = [{ hoursNeeded: 3, deadlineHour: 1, runNowUntilHour: 3 }];

    const [plan] = planLoads(buildInput({ prices: [1, 1, 1, 5, 2], loads }));

    expect(formatRuns(plan.nextRuns)).toEqual(['4-5']);
  });
});

describe('getSaving', () => {
  it('is null when starting now would give another run time', () => {
    const loads = [HEATER, { ...CAR, deadlineHour: 1 }];
    const input = buildInput({ prices: [2, 1], maxKw: 8, loads });

    expect(getSaving(input, planLoads(input))).toBeNull();
  });
});

describe('suggestOrder', () => {
  it('gives the cheapest hour to the largest load', () => {
    const input = buildInput({ prices: [1, 2], maxKw: 8, loads: [HEATER, CAR] });

    expect(suggestOrder(input)).toEqual({ loads: input.loads.toReversed(), saving: 5 });
  });

  it('rejects an order that is cheaper because a load runs less', () => {
    const input = buildInput({ prices: [1], maxKw: 8, loads: [CAR, HEATER] });

    expect(suggestOrder(input)).toBeNull();
  });

  it.each([
    [3, 5],
    [5, 119],
    [11, 23],
    [38, 1],
    [200, 0],
  ])('with %i loads, tries %i other orders', (loadCount, expectedCount) => {
    const { loads } = buildInput({ prices: [1], loads: Array(loadCount).fill(HEATER) });

    expect(listCandidateOrders(loads)).toHaveLength(expectedCount);
  });
});

describe('resolveDeadlines', () => {
  it('starts the next period at the deadline', () => {
    const nowMs = Date.parse('2027-01-11T07:00+01:00');

    expect(resolveDeadlines('07:00', nowMs, 'Europe/Oslo').previousDeadlineMs).toBe(nowMs);
  });

  it.each([
    ['07:00', '2027-03-27T17:00+01:00', [23, 24]],
    ['07:00', '2027-10-30T17:00+02:00', [25, 24]],
    ['02:30', '2027-03-27T17:00+01:00', [24, 23]],
    ['02:30', '2027-10-30T17:00+02:00', [25, 24]],
  ])('keeps %s in local time across the clock change after %s', (deadline, now, expectedHours) => {
    const { previousDeadlineMs, deadlineMs, nextDeadlineMs } = resolveDeadlines(
      deadline,
      Date.parse(now),
      'Europe/Oslo',
    );

    const periodsMs = [deadlineMs - previousDeadlineMs, nextDeadlineMs - deadlineMs];
    expect(periodsMs.map((periodMs) => periodMs / HOUR_MS)).toEqual(expectedHours);
  });
});
