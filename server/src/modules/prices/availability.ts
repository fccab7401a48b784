import type { DayPrices } from './schemas.js';
import type { PriceByHour } from './spotPrices.js';

export interface KnownPrices {
  priceByHour: PriceByHour;
  /** An absent price is missing before this instant, and not yet published from it on. */
  dueUntilMs: number;
}

export function getPriceStatus(
  { priceByHour, dueUntilMs }: KnownPrices,
  hourStarts: number[],
): DayPrices['status'] {
  const firstAbsentMs = hourStarts.find((startMs) => !priceByHour.has(startMs));
  if (firstAbsentMs === undefined) return 'available';
  return firstAbsentMs < dueUntilMs ? 'missing' : 'notPublished';
}
