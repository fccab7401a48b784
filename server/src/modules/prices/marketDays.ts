import {
  getDayInterval,
  getLocalDay,
  resolveLocalTime,
  shiftDay,
  type Interval,
} from '../../calendar.js';

export const MARKET_TIMEZONE = 'Europe/Oslo';
const PUBLICATION_TIME = '13:15';

export function getMarketDay(timeMs: number): string {
  return getLocalDay(timeMs, MARKET_TIMEZONE);
}

export function getMarketDayInterval(day: string): Interval {
  return getDayInterval(day, MARKET_TIMEZONE);
}

/** Returns when tomorrow's prices are due. */
export function getPublicationTime(nowMs: number): number {
  return resolveLocalTime(getMarketDay(nowMs), PUBLICATION_TIME, MARKET_TIMEZONE);
}

export function getLastPublishedDay(nowMs: number): string {
  return shiftDay(getMarketDay(nowMs), nowMs >= getPublicationTime(nowMs) ? 1 : 0);
}
