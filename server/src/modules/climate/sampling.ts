import { floorTime, QUARTER_HOUR_MS } from '../../calendar.js';
import type { Context } from '../../context.js';
import { defineBulkInsert } from '../../db/bulk.js';
import type { ReceivedDeviceReport } from '../../serverModule.js';
import type { DeviceReport } from '../devices/schemas.js';
import type { ClimateSample } from './schemas.js';
import { climateSamples } from './tables.js';

function getMeasurements(report: DeviceReport): Omit<ClimateSample, 'at'> {
  if (report.type === 'airSensor') return report.state;
  const thermostatTempC = report.type === 'thermostat' ? report.state.current : null;
  return { tempC: report.roomTempC ?? thermostatTempC, co2: null, humidity: null };
}

/** A sample is dated by `lastSeen`, because a hub that reconnects sends its old values again. */
function createSample({ roomId, report }: ReceivedDeviceReport, nowMs: number) {
  const measurements = getMeasurements(report);
  const hasMeasurement = Object.values(measurements).some((value) => value !== null);
  if (!roomId || !report.lastSeen || !hasMeasurement) return undefined;
  const at = new Date(floorTime(Math.min(Date.parse(report.lastSeen), nowMs), QUARTER_HOUR_MS));
  return { roomId, at, deviceId: report.deviceId, deviceType: report.type, ...measurements };
}

const upsertSamples = defineBulkInsert(climateSamples, [
  climateSamples.tempC,
  climateSamples.co2,
  climateSamples.humidity,
]);

export function storeClimateSamples(
  context: Context,
  reports: ReceivedDeviceReport[],
): Promise<void> {
  const nowMs = context.clock.now().getTime();
  const samples = reports.flatMap((report) => createSample(report, nowMs) ?? []);
  return upsertSamples(context, samples);
}
