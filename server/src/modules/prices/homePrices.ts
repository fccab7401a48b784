import {
  formatTimestamp,
  getDayInterval,
  getLocalDay,
  listHourStarts,
  type Interval,
} from '../../calendar.js';
import { HOUR_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Home } from '../homes/schemas.js';
import { getPriceStatus } from './availability.js';
import { getDueUntil } from './fetching.js';
import type { DayPrices, PriceBasis } from './schemas.js';
import { loadSpotPrices, type PriceByHour } from './spotPrices.js';
import { getEffectivePrice, getPriceBasis } from './tariff.js';
import { listTariffVersions, selectTariffAt } from './tariffVersions.js';

const CHEAP_HOUR_COUNT = 6;

/** The one source of prices for the planner, the charts, costs and the hub. */
export async function loadEffectivePrices(
  context: Context,
  { id, priceArea, timezone }: Home,
  interval: Interval,
): Promise<{ priceByHour: PriceByHour; basis: PriceBasis }> {
  const [tariffVersions, spotPriceByHour] = await Promise.all([
    listTariffVersions(context, id),
    loadSpotPrices(context, priceArea, interval),
  ]);
  const priceByHour = new Map<number, number>();
  for (const startMs of listHourStarts(interval)) {
    const tariff = selectTariffAt(tariffVersions, startMs);
    const spotPrice = spotPriceByHour.get(startMs);
    const price = getEffectivePrice(tariff, { startMs, timezone, spotPrice });
    if (price !== undefined) priceByHour.set(startMs, price);
  }
  const lastTariff = selectTariffAt(tariffVersions, interval.endMs - 1);
  return { priceByHour, basis: getPriceBasis(lastTariff) };
}

export async function loadKnownPrices(context: Context, home: Home, interval: Interval) {
  // The due time is read first, so that a fetch that finishes in between cannot look missing.
  const dueUntilMs = await getDueUntil(context, home.priceArea);
  return { ...(await loadEffectivePrices(context, home, interval)), dueUntilMs };
}

/** Hours with equal prices are marked alike, unless that would mark more than half of the day. */
function isCheapPrice(price: number, dayPrices: number[]): boolean {
  const cheaperCount = dayPrices.filter((other) => other < price).length;
  const equalCount = dayPrices.filter((other) => other === price).length;
  return cheaperCount < CHEAP_HOUR_COUNT && cheaperCount + equalCount <= dayPrices.length / 2;
}

export async function getDayPrices(
  context: Context,
  home: Home,
  day = getLocalDay(context.clock.now().getTime(), home.timezone),
): Promise<DayPrices> {
  const interval = getDayInterval(day, home.timezone);
  const { priceByHour, dueUntilMs, basis } = await loadKnownPrices(context, home, interval);
  const dayPrices = [...priceByHour.values()];
  const items = [...priceByHour].map(([startMs, pricePerKwh]) => ({
    area: home.priceArea,
    start: formatTimestamp(startMs),
    end: formatTimestamp(startMs + HOUR_MS),
    pricePerKwh,
    isCheap: isCheapPrice(pricePerKwh, dayPrices),
  }));
  const status = getPriceStatus({ priceByHour, dueUntilMs }, listHourStarts(interval));
  return { items, day, status, basis };
}
