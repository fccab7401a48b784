import { and, eq } from 'drizzle-orm';
import { listDays, shiftDay } from '../../calendar.js';
import type { Context } from '../../context.js';
import type { PriceArea } from '../../contract/primitives.js';
import { getLastPublishedDay, getMarketDay, getMarketDayInterval } from './marketDays.js';
import type { PriceDay } from './priceDays.js';
import { fetchPriceDay } from './sources.js';
import { findFirstStoredDay, loadSpotPrices, storePriceDays } from './spotPrices.js';
import { priceFetchAttempts } from './tables.js';

const BACKFILL_DAY_COUNT = 7;

interface FetchResult {
  area: PriceArea;
  lastDay: string;
  priceDays: PriceDay[];
}

/** Includes recent days that an outage skipped, but none from before the area was in use. */
async function listAbsentDays(context: Context, area: PriceArea, lastDay: string) {
  const today = getMarketDay(context.clock.now().getTime());
  const firstDay = shiftDay(today, -BACKFILL_DAY_COUNT);
  const firstStoredDay = (await findFirstStoredDay(context, area)) ?? today;
  const priceByHour = await loadSpotPrices(context, area, {
    startMs: getMarketDayInterval(firstDay).startMs,
    endMs: getMarketDayInterval(lastDay).endMs,
  });
  return listDays(firstDay, lastDay)
    .filter((day) => day >= today || day > firstStoredDay)
    .filter((day) => !priceByHour.has(getMarketDayInterval(day).startMs));
}

/** Fetches the published days that are not stored. A day that fails is logged and omitted. */
export async function fetchAbsentPrices(context: Context, area: PriceArea): Promise<FetchResult> {
  const lastDay = getLastPublishedDay(context.clock.now().getTime());
  const urlTemplate = context.config.PRICE_SOURCE_URL;
  if (!urlTemplate) return { area, lastDay, priceDays: [] };
  const absentDays = await listAbsentDays(context, area, lastDay);
  const results = await Promise.all(
    absentDays.map((day) =>
      fetchPriceDay(urlTemplate, area, day).catch((error: unknown) => {
        context.logger.warn({ err: error, area, day }, 'Price fetch failed');
        return [];
      }),
    ),
  );
  return { area, lastDay, priceDays: results.flat() };
}

/** Returns whether prices were added or have just become missing. */
export async function storeFetchResult(
  transaction: Context,
  { area, lastDay, priceDays }: FetchResult,
): Promise<boolean> {
  const [insertion] = await transaction.db
    .insert(priceFetchAttempts)
    .ignore()
    .values({ area, day: lastDay });
  await storePriceDays(transaction, priceDays);
  return priceDays.length > 0 || insertion.affectedRows > 0;
}

/**
 * Returns the end of the prices that are due. Tomorrow's count only after their first fetch has
 * finished; otherwise a plan made during that fetch would start every load for a few seconds.
 */
export async function getDueUntil({ db, clock }: Context, area: PriceArea): Promise<number> {
  const nowMs = clock.now().getTime();
  const today = getMarketDay(nowMs);
  const lastDay = getLastPublishedDay(nowMs);
  const isAttempt = and(eq(priceFetchAttempts.area, area), eq(priceFetchAttempts.day, lastDay));
  const isLastDayDue = lastDay === today || (await db.$count(priceFetchAttempts, isAttempt)) > 0;
  return getMarketDayInterval(isLastDayDue ? lastDay : today).endMs;
}
