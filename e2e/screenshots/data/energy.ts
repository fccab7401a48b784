import {
  buildConsumption,
  buildDayPrices,
  buildInterval,
  buildLivePower,
  buildPlan,
  buildPlannedLoad,
  buildPowerLimit,
  CHARGER_RULE,
  getInstant,
  WATER_HEATER_RULE,
} from '@test/energyFixtures';
import type { ApiHandlers } from '@test/fakeApi';
import { getRelativeTime } from './home';

/** `firstDayOffset` counts from today. */
function buildDays(firstDayOffset: number, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildInterval(index * 24, (index + 1) * 24, getInstant(firstDayOffset * 24)),
  );
}

function getConsumption(period: string | undefined) {
  if (period === 'week') return buildConsumption({}, buildDays(-1, 7));
  if (period === 'month')
    return buildConsumption({ totalKwh: 1284, totalCost: 1926 }, buildDays(-11, 31));
  return buildConsumption();
}

export const ENERGY_HANDLERS: ApiHandlers = {
  listPrices: ({ query }) =>
    query.day === buildDayPrices().day
      ? buildDayPrices()
      : buildDayPrices({ day: query.day, status: 'notPublished', items: [] }),
  getConsumption: ({ query }) => getConsumption(query.period),
  getLivePower: { power: buildLivePower() },
  listEnergyRules: { items: [WATER_HEATER_RULE, CHARGER_RULE] },
  getEnergyPlan: buildPlan({
    loads: [
      buildPlannedLoad({ ruleId: WATER_HEATER_RULE.id, deviceId: WATER_HEATER_RULE.deviceId }),
      buildPlannedLoad({ displacedByRuleIds: [WATER_HEATER_RULE.id] }),
    ],
  }),
  getPowerLimit: buildPowerLimit({
    monthPeaks: [9.4, 8.8, 8.2].map((kWh, index) => ({ hourStart: getInstant(-30 * index), kWh })),
    meanPeakKwh: 8.8,
    recentActions: [
      {
        at: getInstant(2),
        deviceName: 'Car charger',
        action: 'reduced',
        currentA: 10,
        projectedKwh: 10.6,
      },
    ],
  }),
  getTariff: {
    contract: { model: 'spotWithSupport', thresholdPerKwh: 0.77, sharePercent: 90 },
    gridFee: {
      dayPerKwh: 0.38,
      nightPerKwh: 0.3,
      nightStartHour: 22,
      nightEndHour: 6,
      isNightRateOnWeekends: true,
    },
    vatPercent: 25,
  },
  listClimateSamples: {
    items: Array.from({ length: 288 }, (_, index) => ({
      at: getRelativeTime((index - 287) * 5),
      tempC: 21 + Math.sin(index / 40),
      co2: Math.round(800 + 380 * Math.sin(index / 36)),
      humidity: Math.round(40 + 5 * Math.cos(index / 30)),
    })),
  },
};
