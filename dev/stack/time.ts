import { setTimeout } from 'node:timers/promises';
import { tz } from '@date-fns/tz';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const TIMEZONE = 'Europe/Oslo';
/** The date-fns option that calculates in `TIMEZONE`. */
export const IN_OSLO = { in: tz(TIMEZONE) };

const POLL_INTERVAL_MS = 50;

export function formatInstant(time: number): string {
  return new Date(time).toISOString();
}

/** Polls `getResult` and returns its first truthy result. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Result | false | undefined | Promise<Result | false | undefined>,
  timeoutMs = MINUTE_MS,
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
