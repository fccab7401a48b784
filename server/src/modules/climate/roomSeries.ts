import { and, eq, gte } from 'drizzle-orm';
import { DAY_MS, getTimeFromNow } from '../../clock.js';
import type { Context } from '../../context.js';
import { getMean } from '../../numbers.js';
import type { DeviceType } from '../devices/schemas.js';
import type { ClimateSample } from './schemas.js';
import { climateSamples } from './tables.js';

/** Best first. Other devices measure at the floor or the ceiling, several degrees off. */
const PREFERRED_THERMOMETER_TYPES: DeviceType[] = ['airSensor', 'thermostat', 'floorHeat'];

type SampleRow = typeof climateSamples.$inferSelect;

function getMaximum(values: number[]): number | null {
  return values.length > 0 ? Math.max(...values) : null;
}

function combineDevices(rows: SampleRow[], thermometerType: DeviceType | undefined) {
  const thermometerRows = rows.filter(
    (row) => !thermometerType || row.deviceType === thermometerType,
  );
  return {
    tempC: getMean(thermometerRows.flatMap((row) => row.tempC ?? [])),
    co2: getMaximum(rows.flatMap((row) => row.co2 ?? [])),
    humidity: getMaximum(rows.flatMap((row) => row.humidity ?? [])),
  };
}

export async function listClimateSamples(
  { db, clock }: Context,
  roomId: string,
): Promise<ClimateSample[]> {
  const rows = await db
    .select()
    .from(climateSamples)
    .where(
      and(
        eq(climateSamples.roomId, roomId),
        gte(climateSamples.at, getTimeFromNow(clock, -DAY_MS)),
      ),
    )
    .orderBy(climateSamples.at);
  // One type serves the whole series, which would otherwise jump with whichever device reported.
  const thermometerType = PREFERRED_THERMOMETER_TYPES.find((type) =>
    rows.some((row) => row.deviceType === type && row.tempC !== null),
  );
  const rowsByTime = new Map<string, SampleRow[]>();
  for (const row of rows) {
    const at = row.at.toISOString();
    rowsByTime.set(at, [...(rowsByTime.get(at) ?? []), row]);
  }
  return [...rowsByTime].map(([at, intervalRows]) => ({
    at,
    ...combineDevices(intervalRows, thermometerType),
  }));
}
