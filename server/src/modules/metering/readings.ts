import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { Interval } from '../../calendar.js';
import { HOUR_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import type { MeterReading } from './schemas.js';
import { meterReadings } from './tables.js';

export type StoredReading = Omit<typeof meterReadings.$inferSelect, 'homeId'>;

const { hourStart, kWh, isEstimated } = meterReadings;

/** Skips a reading that is not for a clock hour that has begun, as from a hub with a wrong clock. */
export async function storeReadings(
  transaction: Context,
  homeId: string,
  readings: MeterReading[],
): Promise<void> {
  const now = transaction.clock.now();
  const rows = readings
    .map((reading) => ({ ...reading, homeId, hourStart: new Date(reading.hourStart) }))
    .filter((row) => row.hourStart <= now && row.hourStart.getTime() % HOUR_MS === 0);
  if (rows.length === 0) return;
  await transaction.db
    .insert(meterReadings)
    .values(rows)
    .onDuplicateKeyUpdate({
      set: { kWh: sql`values(${kWh})`, isEstimated: sql`values(${isEstimated})` },
    });
  emitHomeChanged(transaction, homeId, ['energy']);
}

export function listReadings(
  { db }: Context,
  homeId: string,
  { startMs, endMs }: Interval,
): Promise<StoredReading[]> {
  return db
    .select({ hourStart, kWh, isEstimated })
    .from(meterReadings)
    .where(
      and(
        eq(meterReadings.homeId, homeId),
        gte(hourStart, new Date(startMs)),
        lt(hourStart, new Date(endMs)),
      ),
    )
    .orderBy(hourStart);
}

export async function hasReadingBefore(
  { db }: Context,
  homeId: string,
  timeMs: number,
): Promise<boolean> {
  const rows = await db
    .select({ hourStart })
    .from(meterReadings)
    .where(and(eq(meterReadings.homeId, homeId), lt(hourStart, new Date(timeMs))))
    .limit(1);
  return rows.length > 0;
}
