/** Instants are epoch milliseconds, and a day is `yyyy-MM-dd` in the given timezone. */
import { tzOffset } from '@date-fns/tz';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './clock.js';
import { sumBy } from './numbers.js';

export const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Excludes `endMs`. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function floorTime(timeMs: number, stepMs: number): number {
  return Math.floor(timeMs / stepMs) * stepMs;
}

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function getTotalDurationMs(intervals: Interval[]): number {
  return sumBy(intervals, ({ startMs, endMs }) => endMs - startMs);
}

export function getOverlapMs(first: Interval, second: Interval): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

function getOffsetMs(timeMs: number, timezone: string): number {
  return tzOffset(timezone, new Date(timeMs)) * MINUTE_MS;
}

/** Returns a date whose UTC fields hold the local time. It costs a fraction of a `TZDate`. */
export function getWallClock(timeMs: number, timezone: string): Date {
  return new Date(timeMs + getOffsetMs(timeMs, timezone));
}

export function getLocalDay(timeMs: number, timezone: string): string {
  return getWallClock(timeMs, timezone).toISOString().slice(0, 10);
}

/**
 * `timeOfDay` is `HH:mm`. A time that a clock change skips resolves to one hour later, and a
 * repeated one to its second occurrence; `TZDate` would choose by the timezone of the process.
 */
export function resolveLocalTime(day: string, timeOfDay: string, timezone: string): number {
  const wallClockMs = Date.parse(`${day}T${timeOfDay}Z`);
  const timeMs = wallClockMs - getOffsetMs(wallClockMs + DAY_MS, timezone);
  if (getWallClock(timeMs, timezone).getTime() === wallClockMs) return timeMs;
  return wallClockMs - getOffsetMs(wallClockMs - DAY_MS, timezone);
}

export function shiftDay(day: string, dayCount: number): string {
  return formatTimestamp(Date.parse(day) + dayCount * DAY_MS).slice(0, 10);
}

/** Includes `lastDay`. */
export function listDays(firstDay: string, lastDay: string): string[] {
  const days = [];
  for (let day = firstDay; day <= lastDay; day = shiftDay(day, 1)) days.push(day);
  return days;
}

export function getDayInterval(day: string, timezone: string): Interval {
  return {
    startMs: resolveLocalTime(day, '00:00', timezone),
    endMs: resolveLocalTime(shiftDay(day, 1), '00:00', timezone),
  };
}

/** Lists the clock hours that start within the interval. */
export function listHourStarts({ startMs, endMs }: Interval): number[] {
  const hourStarts = [];
  for (let timeMs = Math.ceil(startMs / HOUR_MS) * HOUR_MS; timeMs < endMs; timeMs += HOUR_MS) {
    hourStarts.push(timeMs);
  }
  return hourStarts;
}
