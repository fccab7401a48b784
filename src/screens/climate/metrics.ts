import type { Formatters } from '@/utils/useFormatters';

import type { Measurements } from './roomClimate';

export type Metric = keyof Measurements;
export const METRICS: Metric[] = ['tempC', 'co2', 'humidity'];

/** CO₂ has its unit in its label. */
export function formatMetric(metric: Metric, value: number | null, formatters: Formatters): string {
  if (value === null) return '–';
  if (metric === 'tempC') return formatters.formatTemperature(value);
  return metric === 'co2' ? formatters.formatNumber(value, 0) : formatters.formatPercent(value);
}
