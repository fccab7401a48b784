import { getInstant } from '../prices/priceSource.js';

/** Each row is `[day, time, kWh, isEstimated?]`. */
export function recordReadings({ hub }, rows) {
  const readings = rows.map(([day, time, kWh, isEstimated = false]) => ({
    hourStart: getInstant(day, time),
    kWh,
    isEstimated,
  }));
  return hub.sendEvent({ type: 'readingsRecorded', readings });
}
