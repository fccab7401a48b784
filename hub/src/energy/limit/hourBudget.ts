import { HOUR_MS, MINUTE_MS } from '../../time.js';
import type { HourUsage } from '../metering/hourUsage.js';
import { getHourRemainderMs } from '../units.js';

/** The share of the limit that covers measurement error and the response time of a load. */
const MARGIN_SHARE = 0.02;
/** The share kept for a household peak so late in the hour that shedding could not offset it. */
const RESERVE_SHARE = 0.08;
/** The reserve shrinks to nothing over this last part of the hour. */
const RESERVE_RELEASE_MS = 10 * MINUTE_MS;
const HYSTERESIS_SHARE = 0.05;

/** These limit relay wear. Some cars also stop charging after repeated interruptions. */
export const MIN_ON_TIME_MS = 5 * MINUTE_MS;
export const MIN_OFF_TIME_MS = 5 * MINUTE_MS;

export interface HourBudget {
  /** How much more power the home can draw for the rest of the hour. Negative when it must shed. */
  headroomKw: number;
  hysteresisKw: number;
  remainingMs: number;
}

export function calculateHourBudget(usage: HourUsage, maxKw: number): HourBudget {
  const remainingMs = getHourRemainderMs(usage.time);
  const reserveShare = RESERVE_SHARE * Math.min(1, remainingMs / RESERVE_RELEASE_MS);
  const remainingKwh = maxKw * (1 - MARGIN_SHARE - reserveShare) - usage.hourKwh;
  return {
    headroomKw: (remainingKwh * HOUR_MS) / remainingMs - usage.currentKw,
    hysteresisKw: maxKw * HYSTERESIS_SHARE,
    remainingMs,
  };
}
