import {
  formatTimestamp,
  listHourStarts,
  resolveLocalTime,
  type Interval,
} from '../../calendar.js';
import { HOUR_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { getMean, roundNumber, sumBy } from '../../numbers.js';
import type { Home } from '../homes/schemas.js';
import { loadEffectivePrices, type PriceByHour } from '../prices/service.js';
import { findPeakHour } from './peaks.js';
import { getPeriod, selectReadings } from './periods.js';
import { hasReadingBefore, listReadings, type StoredReading } from './readings.js';
import type { Consumption, ConsumptionQuery } from './schemas.js';

function sumReadings(readings: StoredReading[], priceByHour: PriceByHour) {
  const pricedHours = readings.flatMap(({ hourStart, kWh }) => {
    const price = priceByHour.get(hourStart.getTime());
    return price === undefined ? [] : { kWh, cost: kWh * price };
  });
  return {
    kWh: sumBy(readings, (reading) => reading.kWh),
    pricedKwh: sumBy(pricedHours, (hour) => hour.kWh),
    cost: sumBy(pricedHours, (hour) => hour.cost),
    pricedHourCount: pricedHours.length,
  };
}

function createBucket(
  interval: Interval,
  periodReadings: StoredReading[],
  priceByHour: PriceByHour,
): Consumption['buckets'][number] {
  const readings = selectReadings(periodReadings, interval);
  const { kWh, pricedKwh, cost, pricedHourCount } = sumReadings(readings, priceByHour);
  const prices = listHourStarts(interval).flatMap((startMs) => priceByHour.get(startMs) ?? []);
  return {
    start: formatTimestamp(interval.startMs),
    end: formatTimestamp(interval.endMs),
    kWh: readings.length > 0 ? roundNumber(kWh) : null,
    pricePerKwh: pricedKwh > 0 ? roundNumber(cost / pricedKwh) : getMean(prices),
    cost: pricedHourCount > 0 ? roundNumber(cost) : null,
    isEstimated: readings.some((reading) => reading.isEstimated),
  };
}

function splitIntoHours(interval: Interval): Interval[] {
  return listHourStarts(interval).map((startMs) => ({ startMs, endMs: startMs + HOUR_MS }));
}

export async function getConsumption(
  context: Context,
  home: Home,
  { period: unit, day }: ConsumptionQuery,
): Promise<Consumption> {
  const timeMs = day
    ? resolveLocalTime(day, '12:00', home.timezone)
    : context.clock.now().getTime();
  const period = getPeriod(unit, timeMs, home.timezone);
  const [readings, { priceByHour, basis }, hasEarlierReadings] = await Promise.all([
    listReadings(context, home.id, period),
    loadEffectivePrices(context, home, period),
    hasReadingBefore(context, home.id, period.startMs),
  ]);
  const bucketIntervals = unit === 'day' ? splitIntoHours(period) : period.days;
  const totals = sumReadings(readings, priceByHour);
  return {
    firstDay: period.firstDay,
    lastDay: period.lastDay,
    buckets: bucketIntervals.map((interval) => createBucket(interval, readings, priceByHour)),
    totalKwh: roundNumber(totals.kWh),
    totalCost: roundNumber(totals.cost),
    unpricedHourCount: readings.length - totals.pricedHourCount,
    peakHour: findPeakHour(readings),
    hasEarlierReadings,
    basis,
  };
}
