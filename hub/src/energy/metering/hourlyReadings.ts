import { RANGES } from '../../contract/constants.js';
import type { MeterReading } from '../../contract/schema.js';
import { formatInstant, HOUR_MS, MINUTE_MS } from '../../time.js';
import { getHourStart, roundMeasurement } from '../units.js';

/** Norwegian meters send the hour's total ten seconds after it, and the reader adds its delay. */
const LATE_TOTAL_WINDOW_MS = 5 * MINUTE_MS;
/** Totals that are further apart do not determine the consumption on each side of an hour's end. */
const MAX_EXACT_INTERVAL_MS = 15 * MINUTE_MS;
/** A longer interval is more likely a step of the wall clock than an outage. */
const MAX_GAP_MS = 90 * 24 * HOUR_MS;
/** A total can be older than its message, so totals in quick succession get this allowance. */
const MIN_PLAUSIBILITY_INTERVAL_MS = 15 * MINUTE_MS;

interface MeterTotal {
  totalKwh: number;
  time: number;
}

export interface ReadingState {
  /** The last accepted total. */
  baseline: MeterTotal;
  /** An implausible total. It replaces the baseline if the next total continues from it. */
  outlier: MeterTotal | null;
  /** The consumption between the start of the baseline's hour and the baseline. */
  openHour: { kWh: number; isEstimated: boolean };
}

interface ReadingUpdate {
  state: ReadingState;
  /** The hours that the total completed. */
  readings: MeterReading[];
}

export function applyMeterTotal(state: ReadingState | undefined, total: MeterTotal): ReadingUpdate {
  if (!state) return { state: createReadingState(total), readings: [] };
  const { baseline, outlier } = state;
  // Zigbee2MQTT repeats the last total in every message, so only a changed total carries a time.
  if (total.totalKwh === baseline.totalKwh) {
    return { state: { ...state, outlier: null }, readings: [] };
  }
  if (total.totalKwh === outlier?.totalKwh) return { state, readings: [] };
  if (isPlausibleSuccessor(baseline, total)) return distributeConsumption(state, total);
  if (outlier && isPlausibleSuccessor(outlier, total)) return restartCounter(state, outlier, total);
  return { state: { ...state, outlier: total }, readings: [] };
}

function createReadingState({ totalKwh, time }: MeterTotal): ReadingState {
  const baseline = { totalKwh, time: alignLateTotal(time) };
  const isEstimated = baseline.time !== getHourStart(time);
  return { baseline, outlier: null, openHour: { kWh: 0, isEstimated } };
}

function alignLateTotal(time: number): number {
  const hourStart = getHourStart(time);
  return time - hourStart <= LATE_TOTAL_WINDOW_MS ? hourStart : time;
}

function isPlausibleSuccessor(previous: MeterTotal, next: MeterTotal): boolean {
  const elapsedMs = next.time - previous.time;
  if (elapsedMs < 0 || elapsedMs > MAX_GAP_MS) return false;
  const maxKwh = (RANGES.maxKw.max * Math.max(elapsedMs, MIN_PLAUSIBILITY_INTERVAL_MS)) / HOUR_MS;
  return next.totalKwh > previous.totalKwh && next.totalKwh - previous.totalKwh <= maxKwh;
}

/** The consumption between the old baseline and `firstTotal` is unknown and is not counted. */
function restartCounter(
  { baseline, openHour }: ReadingState,
  firstTotal: MeterTotal,
  total: MeterTotal,
): ReadingUpdate {
  const state = createReadingState(firstTotal);
  const interruptedHour = { kWh: openHour.kWh, isEstimated: true };
  if (getHourStart(firstTotal.time) === getHourStart(baseline.time)) {
    return distributeConsumption({ ...state, openHour: interruptedHour }, total);
  }
  const update = distributeConsumption(state, total);
  if (openHour.kWh > 0) update.readings.unshift(createReading(baseline.time, interruptedHour));
  return update;
}

/** Spreads the consumption since the baseline evenly over the time since the baseline. */
function distributeConsumption(state: ReadingState, total: MeterTotal): ReadingUpdate {
  const start = state.baseline.time;
  const end = start < getHourStart(total.time) ? alignLateTotal(total.time) : total.time;
  const consumedKwh = total.totalKwh - state.baseline.totalKwh;
  const isEstimated = end > getHourStart(start) + HOUR_MS && end - start > MAX_EXACT_INTERVAL_MS;
  const readings: MeterReading[] = [];
  let openHour = { ...state.openHour };
  for (let hourStart = getHourStart(start); hourStart <= end; hourStart += HOUR_MS) {
    const overlapMs = Math.min(end, hourStart + HOUR_MS) - Math.max(start, hourStart);
    openHour.kWh += end === start ? consumedKwh : (consumedKwh * overlapMs) / (end - start);
    openHour.isEstimated ||= isEstimated && overlapMs > 0;
    if (hourStart + HOUR_MS > end) break;
    readings.push(createReading(hourStart, openHour));
    openHour = { kWh: 0, isEstimated: false };
  }
  const baseline = { totalKwh: total.totalKwh, time: end };
  return { state: { baseline, outlier: null, openHour }, readings };
}

function createReading(time: number, hour: ReadingState['openHour']): MeterReading {
  return {
    hourStart: formatInstant(getHourStart(time)),
    kWh: roundMeasurement(hour.kWh),
    isEstimated: hour.isEstimated,
  };
}
