import { MINUTE_MS } from '../../time.js';
import { calculateKwh, getHourRemainderMs, getHourStart } from '../units.js';

const METER_TIMEOUT_MS = 5 * MINUTE_MS;

/** The whole home's power at `time`, and its consumption so far in that clock hour. */
export interface HourUsage {
  time: number;
  currentKw: number;
  hourKwh: number;
}

/** Carries the last power sample forward. Returns undefined if the meter is unresponsive. */
export function extrapolateUsage(sample: HourUsage, time: number): HourUsage | undefined {
  const ageMs = time - sample.time;
  if (ageMs < 0 || ageMs > METER_TIMEOUT_MS) return undefined;
  return { ...sample, time, hourKwh: integratePower(sample, time, sample.currentKw) };
}

/** The part of the hour without samples is estimated from the samples on either side of it. */
export function applyPowerSample(
  previous: HourUsage | undefined,
  time: number,
  currentKw: number,
): HourUsage {
  const isUsable = previous !== undefined && previous.time <= time;
  const sample = isUsable ? previous : { time: getHourStart(time), currentKw, hourKwh: 0 };
  const hourKwh =
    extrapolateUsage(sample, time)?.hourKwh ??
    integratePower(sample, time, (sample.currentKw + currentKw) / 2);
  return { time, currentKw, hourKwh };
}

/** The hour's consumption if the power stays as it is. */
export function projectHourKwh({ time, currentKw, hourKwh }: HourUsage): number {
  return hourKwh + calculateImportKwh(currentKw, getHourRemainderMs(time));
}

function integratePower(sample: HourUsage, time: number, powerKw: number): number {
  const hourStart = getHourStart(time);
  if (sample.time < hourStart) return calculateImportKwh(powerKw, time - hourStart);
  return sample.hourKwh + calculateImportKwh(powerKw, time - sample.time);
}

/** Power is negative while solar panels export, which does not reduce the billed import. */
function calculateImportKwh(powerKw: number, durationMs: number): number {
  return calculateKwh(Math.max(0, powerKw), durationMs);
}
