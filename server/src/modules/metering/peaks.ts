import type { Context } from '../../context.js';
import type { Home } from '../homes/schemas.js';
import { getPeriod, selectReadings } from './periods.js';
import { listReadings, type StoredReading } from './readings.js';
import type { Consumption } from './schemas.js';

const BILLED_PEAK_COUNT = 3;

type PeakHour = NonNullable<Consumption['peakHour']>;

export function findPeakHour(readings: StoredReading[]): PeakHour | null {
  const maxKwh = Math.max(...readings.map((reading) => reading.kWh));
  const peak = readings.find((reading) => reading.kWh === maxKwh);
  return peak ? { hourStart: peak.hourStart.toISOString(), kWh: peak.kWh } : null;
}

/** Grid companies bill by the month's three highest hours, each from a different day. */
export async function listMonthPeaks(context: Context, home: Home): Promise<PeakHour[]> {
  const month = getPeriod('month', context.clock.now().getTime(), home.timezone);
  const readings = await listReadings(context, home.id, month);
  return month.days
    .flatMap((day) => findPeakHour(selectReadings(readings, day)) ?? [])
    .sort((first, second) => second.kWh - first.kWh)
    .slice(0, BILLED_PEAK_COUNT);
}
