import { addDays, getHours, parseISO } from 'date-fns';
import type { PriceArea } from '../../../src/api/schema';
import { DAY_MS, formatInstant, HOUR_MS, IN_OSLO } from '../time';
import sample from './sample.json';

/** The sample's hourly prices, shifted to `day` (yyyy-MM-dd), which has 23, 24 or 25 hours. */
export function listSamplePrices(area: PriceArea, day: string) {
  const dayStart = parseISO(day, IN_OSLO);
  const hourCount = (addDays(dayStart, 1).getTime() - dayStart.getTime()) / HOUR_MS;
  const dayFactor = sample.dayFactors[(Date.parse(day) / DAY_MS) % sample.dayFactors.length] ?? 1;
  return Array.from({ length: hourCount }, (_, hourIndex) => {
    const startTime = dayStart.getTime() + hourIndex * HOUR_MS;
    const basePrice = sample.pricePerKwhByHour[getHours(startTime, IN_OSLO)] ?? 0;
    return {
      area,
      start: formatInstant(startTime),
      end: formatInstant(startTime + HOUR_MS),
      pricePerKwh: Number((basePrice * dayFactor * sample.areaFactors[area]).toFixed(4)),
    };
  });
}
