import type { Consumption, ConsumptionBucket } from '@/api/schema';

import { containsTime } from './hours';

interface OpenHour {
  start: Date;
  kWh: number;
  pricePerKwh: number | undefined;
}

function addToBucket(
  bucket: ConsumptionBucket,
  kWh: number,
  cost: number | null,
): ConsumptionBucket {
  return {
    ...bucket,
    kWh: (bucket.kWh ?? 0) + kWh,
    cost: cost === null ? bucket.cost : (bucket.cost ?? 0) + cost,
  };
}

/** Adds the hour in progress, since the server's `consumption` has completed hours only. */
export function addOpenHour(
  consumption: Consumption,
  { start, kWh, pricePerKwh }: OpenHour,
): Consumption {
  const { buckets, totalKwh, totalCost, unpricedHourCount, peakHour, firstDay, lastDay } =
    consumption;
  const openBucket = buckets.find((bucket) => containsTime(bucket, start));
  const isAlreadyCounted = firstDay === lastDay && openBucket?.kWh !== null;
  if (!openBucket || isAlreadyCounted) return consumption;

  const cost = pricePerKwh === undefined ? null : kWh * pricePerKwh;
  return {
    ...consumption,
    buckets: buckets.map((bucket) =>
      bucket === openBucket ? addToBucket(bucket, kWh, cost) : bucket,
    ),
    totalKwh: totalKwh + kWh,
    totalCost: totalCost + (cost ?? 0),
    unpricedHourCount: unpricedHourCount + (cost === null ? 1 : 0),
    peakHour: peakHour && peakHour.kWh >= kWh ? peakHour : { hourStart: start.toISOString(), kWh },
  };
}
