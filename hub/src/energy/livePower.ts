import { isDeepStrictEqual } from 'node:util';
import type { LivePower } from '../contract/schema.js';
import { formatInstant, SECOND_MS } from '../time.js';
import type { DeviceRestriction } from './limit/restriction.js';
import { projectHourKwh, type HourUsage } from './metering/hourUsage.js';
import { roundMeasurement } from './units.js';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const MIN_CHANGE_KW = 0.1;

export function createLivePower(
  time: number,
  usage: HourUsage | undefined,
  restrictions: DeviceRestriction[],
): LivePower {
  return {
    at: formatInstant(time),
    currentKw: usage ? roundMeasurement(usage.currentKw) : null,
    hourKwh: usage ? roundMeasurement(usage.hourKwh) : null,
    projectedHourKwh: usage ? roundMeasurement(projectHourKwh(usage)) : null,
    limitedLoads: restrictions.map(({ deviceId, action, currentA, since }) => ({
      deviceId,
      action,
      currentA: action === 'reduced' ? currentA : null,
      since: formatInstant(since),
    })),
  };
}

/** Meters report every few seconds, which is more often than the server needs. */
export function shouldPublishLivePower(previous: LivePower | undefined, next: LivePower): boolean {
  if (!previous || !isDeepStrictEqual(previous.limitedLoads, next.limitedLoads)) return true;
  if (previous.currentKw === null || next.currentKw === null) {
    return previous.currentKw !== next.currentKw;
  }
  return (
    Math.abs(next.currentKw - previous.currentKw) >= MIN_CHANGE_KW ||
    getRefreshIndex(next) !== getRefreshIndex(previous)
  );
}

function getRefreshIndex({ at }: LivePower): number {
  return Math.floor(Date.parse(at) / REFRESH_INTERVAL_MS);
}
