import { TZDate } from '@date-fns/tz';
import {
  endOfDay,
  endOfISOWeek,
  endOfMonth,
  startOfDay,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import { getDayInterval, getLocalDay, listDays, type Interval } from '../../calendar.js';
import type { StoredReading } from './readings.js';
import type { ConsumptionQuery } from './schemas.js';

const BOUNDS_BY_UNIT = {
  day: { getStart: startOfDay, getEnd: endOfDay },
  week: { getStart: startOfISOWeek, getEnd: endOfISOWeek },
  month: { getStart: startOfMonth, getEnd: endOfMonth },
};

interface Period extends Interval {
  firstDay: string;
  lastDay: string;
  days: Interval[];
}

/** Returns the local day, week (from Monday) or month that contains `timeMs`. */
export function getPeriod(
  unit: ConsumptionQuery['period'],
  timeMs: number,
  timezone: string,
): Period {
  const { getStart, getEnd } = BOUNDS_BY_UNIT[unit];
  const date = new TZDate(timeMs, timezone);
  const startMs = getStart(date).getTime();
  const lastMs = getEnd(date).getTime();
  const firstDay = getLocalDay(startMs, timezone);
  const lastDay = getLocalDay(lastMs, timezone);
  const days = listDays(firstDay, lastDay).map((day) => getDayInterval(day, timezone));
  return { startMs, endMs: lastMs + 1, firstDay, lastDay, days };
}

export function selectReadings(
  readings: StoredReading[],
  { startMs, endMs }: Interval,
): StoredReading[] {
  return readings.filter(
    ({ hourStart }) => hourStart.getTime() >= startMs && hourStart.getTime() < endMs,
  );
}
