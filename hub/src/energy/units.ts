import { HOUR_MS } from '../time.js';

export const WATTS_PER_KW = 1000;

/** Prices, readings and the limit all use UTC hours, which are also Norway's clock hours. */
export function getHourStart(time: number): number {
  return Math.floor(time / HOUR_MS) * HOUR_MS;
}

export function getHourRemainderMs(time: number): number {
  return getHourStart(time) + HOUR_MS - time;
}

export function calculateKwh(powerKw: number, durationMs: number): number {
  return (powerKw * durationMs) / HOUR_MS;
}

/** Rounds kW to whole watts and kWh to whole watt-hours. */
export function roundMeasurement(value: number): number {
  return Math.round(value * WATTS_PER_KW) / WATTS_PER_KW;
}
