import type {
  Consumption,
  DayPrices,
  EnergyPlan,
  EnergyRule,
  LivePower,
  PlannedLoad,
  PowerLimit,
} from '@/api/schema';

import { buildDevice, NOW } from './fixtures';

const HOUR_MS = 3_600_000;
/** Midnight in Oslo on the day of `NOW`. */
const DAY_START = '2027-01-11T23:00:00.000Z';
const SPOT_BASIS = { model: 'spot', includesGridFee: false, includesVat: false } as const;

export const CHARGER = buildDevice('evCharger');
export const WATER_HEATER = buildDevice('waterHeater');

export const CHARGER_RULE: EnergyRule = {
  id: 'rule-charger',
  deviceId: CHARGER.id,
  hoursNeeded: 4,
  deadline: '07:00',
  enabled: true,
  loadKw: 7.4,
  priority: 2,
};
export const WATER_HEATER_RULE: EnergyRule = {
  ...CHARGER_RULE,
  id: 'rule-water-heater',
  deviceId: WATER_HEATER.id,
  loadKw: 2,
  priority: 1,
};

/** `hourOffset` counts from `dayStart`, so 25 is 01:00 on the next day. */
export function getInstant(hourOffset: number, dayStart = DAY_START): string {
  return new Date(Date.parse(dayStart) + hourOffset * HOUR_MS).toISOString();
}

export function buildInterval(startHour: number, endHour: number, dayStart = DAY_START) {
  return { start: getInstant(startHour, dayStart), end: getInstant(endHour, dayStart) };
}

export function buildHours(hourCount = 24, dayStart = DAY_START) {
  return Array.from({ length: hourCount }, (_, hour) => buildInterval(hour, hour + 1, dayStart));
}

/** Hour N costs N / 10 kr, and the first six are cheap. */
export function buildDayPrices(overrides: Partial<DayPrices> = {}): DayPrices {
  return {
    day: '2027-01-12',
    status: 'available',
    basis: SPOT_BASIS,
    items: buildHours().map((interval, hour) => ({
      ...interval,
      area: 'NO1',
      pricePerKwh: hour / 10,
      isCheap: hour < 6,
    })),
    ...overrides,
  };
}

/** Each bucket that has ended by `NOW` has 2 kWh at 1.50 kr. */
export function buildConsumption(
  overrides: Partial<Consumption> = {},
  intervals = buildHours(),
): Consumption {
  const buckets = intervals.map((interval) => ({
    ...interval,
    kWh: interval.end <= NOW ? 2 : null,
    cost: interval.end <= NOW ? 3 : null,
    pricePerKwh: 1.5,
    isEstimated: false,
  }));
  const totalKwh = buckets.reduce((sum, { kWh }) => sum + (kWh ?? 0), 0);
  return {
    firstDay: '2027-01-12',
    lastDay: '2027-01-12',
    buckets,
    totalKwh,
    totalCost: totalKwh * 1.5,
    unpricedHourCount: 0,
    peakHour: { hourStart: DAY_START, kWh: 2 },
    hasEarlierReadings: true,
    basis: SPOT_BASIS,
    ...overrides,
  };
}

/** The charger, from 01:00 to 05:00 tonight. */
export function buildPlannedLoad(overrides: Partial<PlannedLoad> = {}): PlannedLoad {
  return {
    ruleId: CHARGER_RULE.id,
    deviceId: CHARGER.id,
    hourStarts: [25, 26, 27, 28].map((hour) => getInstant(hour)),
    runIntervals: [buildInterval(25, 29)],
    status: 'planned',
    deadlineAt: getInstant(31),
    hoursRun: 0,
    shortfallHours: 0,
    displacedByRuleIds: [],
    runNowUntil: null,
    cost: 14.8,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<EnergyPlan> = {}): EnergyPlan {
  return {
    loads: [buildPlannedLoad()],
    saving: 31.2,
    updatesAt: null,
    suggestedOrder: null,
    basis: SPOT_BASIS,
    ...overrides,
  };
}

export function buildPowerLimit(overrides: Partial<PowerLimit> = {}): PowerLimit {
  return { maxKw: 10, monthPeaks: [], meanPeakKwh: null, recentActions: [], ...overrides };
}

export function buildLivePower(overrides: Partial<LivePower> = {}): LivePower {
  return {
    at: NOW,
    currentKw: 2.4,
    hourKwh: 1,
    projectedHourKwh: 2.2,
    limitedLoads: [],
    ...overrides,
  };
}
