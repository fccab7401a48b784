import { and, eq, gte, lt, min, sql } from 'drizzle-orm';
import type { Interval } from '../../calendar.js';
import type { DatabaseContext } from '../../context.js';
import type { PriceArea } from '../../contract/primitives.js';
import { getMarketDay } from './marketDays.js';
import type { PriceDay } from './priceDays.js';
import { spotPrices } from './tables.js';

/** NOK per kWh by the start of the clock hour in epoch milliseconds. */
export type PriceByHour = ReadonlyMap<number, number>;

export async function loadSpotPrices(
  { db }: DatabaseContext,
  area: PriceArea,
  { startMs, endMs }: Interval,
): Promise<PriceByHour> {
  const { hourStart, pricePerKwh } = spotPrices;
  const rows = await db
    .select({ hourStart, pricePerKwh })
    .from(spotPrices)
    .where(
      and(
        eq(spotPrices.area, area),
        gte(hourStart, new Date(startMs)),
        lt(hourStart, new Date(endMs)),
      ),
    );
  return new Map(rows.map((row) => [row.hourStart.getTime(), row.pricePerKwh]));
}

export async function findFirstStoredDay(
  { db }: DatabaseContext,
  area: PriceArea,
): Promise<string | undefined> {
  const [row] = await db
    .select({ hourStart: min(spotPrices.hourStart) })
    .from(spotPrices)
    .where(eq(spotPrices.area, area));
  return row?.hourStart ? getMarketDay(row.hourStart.getTime()) : undefined;
}

/** Replaces the stored prices of the same days. */
export async function storePriceDays(
  { db }: DatabaseContext,
  priceDays: PriceDay[],
): Promise<void> {
  for (const { area, hours } of priceDays) {
    await db
      .insert(spotPrices)
      .values(
        hours.map(({ startMs, pricePerKwh }) => ({
          area,
          hourStart: new Date(startMs),
          pricePerKwh,
        })),
      )
      .onDuplicateKeyUpdate({ set: { pricePerKwh: sql`values(${spotPrices.pricePerKwh})` } });
  }
}
