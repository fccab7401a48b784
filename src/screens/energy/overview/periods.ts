import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { ConsumptionBucket } from '@/api/schema';
import type { AxisTick } from '@/components/charts';
import { i18n } from '@/i18n';
import { capitalizeText } from '@/utils/text';
import type { Formatters } from '@/utils/useFormatters';

import { createDayTicks, formatHourRange } from './hours';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period {
  unit: PeriodUnit;
  /** 0 is the current period and -1 the previous one. */
  offset: number;
}

export const TODAY: Period = { unit: 'day', offset: 0 };

export function getFirstDay({ unit, offset }: Period, now: Date, formatters: Formatters): Date {
  const today = formatters.getZonedDate(now);
  if (unit === 'day') return addDays(today, offset);
  if (unit === 'week') return addWeeks(startOfISOWeek(today), offset);
  return addMonths(startOfMonth(today), offset);
}

export function formatPeriod(period: Period, now: Date, formatters: Formatters): string {
  const { formatDate, formatDayHeading, formatPattern } = formatters;
  const firstDay = getFirstDay(period, now, formatters);
  if (period.unit === 'day') return formatDayHeading(firstDay);
  if (period.unit === 'month') return capitalizeText(formatPattern(firstDay, 'LLLL yyyy'));
  if (period.offset === 0) return i18n.t('energy.consumption.thisWeek');
  return `${formatDate(firstDay)} – ${formatDate(addDays(firstDay, 6))}`;
}

/** `Today 18–19` or `Mon 4 Jan` */
export function formatBucket(
  bucket: ConsumptionBucket,
  unit: PeriodUnit,
  formatters: Formatters,
): string {
  const { formatDate, formatDayHeading, formatPattern } = formatters;
  return unit === 'day'
    ? `${formatDayHeading(bucket.start)} ${formatHourRange(bucket, formatters)}`
    : `${capitalizeText(formatPattern(bucket.start, 'EEE'))} ${formatDate(bucket.start)}`;
}

export function createPeriodTicks(
  buckets: ConsumptionBucket[],
  unit: PeriodUnit,
  formatters: Formatters,
): AxisTick[] {
  if (unit === 'day') return createDayTicks(buckets, formatters);
  return buckets.flatMap(({ start }, index) => {
    if (unit === 'month' && index % 7 !== 0) return [];
    const label = formatters.formatPattern(start, unit === 'week' ? 'EEE' : 'd');
    return { position: (index + 0.5) / buckets.length, label: capitalizeText(label) };
  });
}
