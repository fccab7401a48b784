import { HOUR_MS } from '../../src/clock.js';

/**
 * Times are hours since the epoch, so hour `n` has the price at index `n`.
 * A load with `offHours` is a water heater that had been off for that long at hour 0.
 */
export function buildInput({ prices, loads, nowHour = 0, maxKw = null, dueUntilHour = 0 }) {
  const entries = prices.map((price, hour) => [hour * HOUR_MS, price]);
  return {
    nowMs: nowHour * HOUR_MS,
    maxKw,
    priceByHour: new Map(entries.filter(([, price]) => price !== undefined)),
    dueUntilMs: dueUntilHour * HOUR_MS,
    loads: loads.map((load, index) => {
      const { loadKw = 1, hoursNeeded, hoursRun = 0, deadlineHour = prices.length } = load;
      return {
        ruleId: `rule${index}`,
        deviceId: `device${index}`,
        loadKw,
        neededMs: hoursNeeded * HOUR_MS,
        completedMs: hoursRun * HOUR_MS,
        deadlineMs: deadlineHour * HOUR_MS,
        nextDeadlineMs: (deadlineHour + 24) * HOUR_MS,
        maxOffMs: load.offHours === undefined ? Infinity : 24 * HOUR_MS,
        previousRunEndMs: -(load.offHours ?? 0) * HOUR_MS,
        lastRunEndMs: -(load.offHours ?? 0) * HOUR_MS,
        runNowUntilMs: load.runNowUntilHour ? load.runNowUntilHour * HOUR_MS : null,
      };
    }),
  };
}

export function formatRuns(runs) {
  return runs.map(({ startMs, endMs }) => `${startMs / HOUR_MS}-${endMs / HOUR_MS}`);
}
