import type { Device } from '@/api/schema';
import { i18n } from '@/i18n';
import type { Translations } from '@/i18n/en';
import type { Formatters } from '@/utils/useFormatters';
import { formatPower } from './units';

function createReading(
  name: keyof Translations['devices']['readings'],
  value: number | null | false,
  formatValue: (value: number) => string,
) {
  if (typeof value !== 'number') return [];
  return [{ label: i18n.t(`devices.readings.${name}`), value: formatValue(value) }];
}

/** The measurements that `device` has reported. */
export function listReadings({ state, roomTempC }: Device, formatters: Formatters) {
  const { formatNumber, formatPercent, formatTemperature } = formatters;
  const formatInteger = (value: number) => formatNumber(value, 0);
  // A heater shows its temperature in the dial.
  const temperature = 'tempC' in state ? state.tempC : !('current' in state) && roomTempC;
  return [
    createReading('power', 'powerW' in state && state.powerW, (watts) =>
      formatPower(watts, formatters),
    ),
    createReading('meterTotal', 'totalKwh' in state && state.totalKwh, formatInteger),
    createReading('temperature', temperature, formatTemperature),
    createReading('co2', 'co2' in state && state.co2, formatInteger),
    createReading('humidity', 'humidity' in state && state.humidity, formatPercent),
  ].flat();
}
