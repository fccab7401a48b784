/** Invented meter readings and room climate for the furnished home. */
import { getHours } from 'date-fns';
import type { Device, DeviceReport, MeterReading } from '../../../src/api/schema';
import { DAY_MS, formatInstant, HOUR_MS, IN_OSLO } from '../time';

const HOUSEHOLD_KWH_BY_HOUR = [
  0.7, 1.9, 2.1, 1.8, 1.2, 0.8, 1.5, 2.3, 1.4, 0.9, 0.8, 0.8, 0.9, 0.8, 0.9, 1.4, 2.6, 2.9, 2.1,
  1.7, 1.6, 1.4, 1.1, 0.8,
];
const CHARGING_KWH_BY_HOUR: Record<number, number> = { 2: 5.2, 3: 5.6, 4: 3.1 };

/** A value between -1 and 1 that repeats every `periodHours`. */
function getOscillation(time: number, periodHours: number): number {
  return Math.sin((2 * Math.PI * time) / (periodHours * HOUR_MS));
}

export function buildMeterReading(hourStartTime: number): MeterReading {
  const hour = getHours(hourStartTime, IN_OSLO);
  const isChargingNight = Math.floor(hourStartTime / DAY_MS) % 3 !== 0;
  const chargingKwh = isChargingNight ? (CHARGING_KWH_BY_HOUR[hour] ?? 0) : 0;
  const factor =
    1 + 0.2 * getOscillation(hourStartTime, 223) + 0.12 * getOscillation(hourStartTime, 5.3);
  const kWh = (HOUSEHOLD_KWH_BY_HOUR[hour] ?? 0) * factor + chargingKwh;
  return {
    hourStart: formatInstant(hourStartTime),
    kWh: Number(kWh.toFixed(2)),
    isEstimated: false,
  };
}

/** What each device reported `ageMs` before its current state, which the values converge to. */
export function buildClimateReports(
  devices: Device[],
  time: number,
  ageMs: number,
): DeviceReport[] {
  return devices.flatMap((device, deviceIndex): DeviceReport[] => {
    if (device.roomTempC === null) return [];
    const deviation = getOscillation(ageMs, 16 + deviceIndex) + 0.15 * getOscillation(ageMs, 3.7);
    const tempC = Number((device.roomTempC - 1.2 * deviation).toFixed(1));
    const report = {
      ...device,
      deviceId: device.id,
      lastSeen: formatInstant(time),
      roomTempC: tempC,
    };
    if (report.type !== 'airSensor') return [report];
    const { co2, humidity } = report.state;
    const state = {
      tempC,
      co2: co2 && Math.round(co2 + 380 * deviation ** 2),
      humidity: humidity && Math.round(humidity + 6 * deviation),
    };
    return [{ ...report, state }];
  });
}
