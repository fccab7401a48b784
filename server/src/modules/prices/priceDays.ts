import { formatTimestamp, listHourStarts, QUARTER_HOUR_MS } from '../../calendar.js';
import { PRICE_AREAS } from '../../contract/constants.js';
import type { PriceArea } from '../../contract/primitives.js';
import { roundNumber, sumBy } from '../../numbers.js';
import { getMarketDay, getMarketDayInterval } from './marketDays.js';
import type { PricePoint } from './pricePoints.js';

export interface PriceDay {
  area: PriceArea;
  day: string;
  hours: { startMs: number; pricePerKwh: number }[];
}

export interface IncompletePriceDay {
  area: PriceArea;
  day: string;
  firstGapMs: number;
}

export interface GroupedPrices {
  completeDays: PriceDay[];
  incompleteDays: IncompletePriceDay[];
}

type PointsByQuarter = Map<number, PricePoint>;

/** Rows may repeat or overlap as long as they agree. */
function indexByQuarterHour(points: PricePoint[]): PointsByQuarter {
  const pointsByQuarter: PointsByQuarter = new Map();
  for (const point of points) {
    for (let timeMs = point.start; timeMs < point.end; timeMs += QUARTER_HOUR_MS) {
      const earlierPoint = pointsByQuarter.get(timeMs);
      if (earlierPoint && earlierPoint.pricePerKwh !== point.pricePerKwh) {
        throw new Error(
          `Row ${point.rowNumber}: pricePerKwh ${point.pricePerKwh} conflicts with ${earlierPoint.pricePerKwh} in row ${earlierPoint.rowNumber} for ${point.area} at ${formatTimestamp(timeMs)}`,
        );
      }
      pointsByQuarter.set(timeMs, point);
    }
  }
  return pointsByQuarter;
}

function listQuarterStarts(hourStartMs: number): number[] {
  return [0, 1, 2, 3].map((index) => hourStartMs + index * QUARTER_HOUR_MS);
}

function averageHour(pointsByQuarter: PointsByQuarter, startMs: number) {
  const points = listQuarterStarts(startMs).flatMap((timeMs) => pointsByQuarter.get(timeMs) ?? []);
  const priceSum = sumBy(points, (point) => point.pricePerKwh);
  return { startMs, pricePerKwh: roundNumber(priceSum / points.length) };
}

/** Returns hourly prices per area and market day, oldest first. Throws if rows conflict. */
export function groupPricesByDay(points: PricePoint[]): GroupedPrices {
  const prices: GroupedPrices = { completeDays: [], incompleteDays: [] };
  for (const area of PRICE_AREAS) {
    const areaPoints = points.filter((point) => point.area === area);
    const pointsByQuarter = indexByQuarterHour(areaPoints);
    const days = new Set(areaPoints.map((point) => getMarketDay(point.start)));
    for (const day of [...days].sort()) {
      const hourStarts = listHourStarts(getMarketDayInterval(day));
      const firstGapMs = hourStarts
        .flatMap(listQuarterStarts)
        .find((timeMs) => !pointsByQuarter.has(timeMs));
      if (firstGapMs === undefined) {
        const hours = hourStarts.map((startMs) => averageHour(pointsByQuarter, startMs));
        prices.completeDays.push({ area, day, hours });
      } else {
        prices.incompleteDays.push({ area, day, firstGapMs });
      }
    }
  }
  return prices;
}

export function describeIncompleteDay({ area, day, firstGapMs }: IncompletePriceDay): string {
  return `${area} ${day} is incomplete: no row covers ${formatTimestamp(firstGapMs)}`;
}
