import { createClockTicks, type AxisTick } from '@/components/charts';
import type { Formatters } from '@/utils/useFormatters';

interface Interval {
  start: string;
  end: string;
}

export function containsTime({ start, end }: Interval, time: Date): boolean {
  return Date.parse(start) <= time.getTime() && time.getTime() < Date.parse(end);
}

/** `22–24`. The end is derived from the last hour, so a repeated hour reads `02–03` both times. */
export function formatHourRange({ start, end }: Interval, formatters: Formatters): string {
  const endHour = formatters.getZonedDate(Date.parse(end) - 1).getHours() + 1;
  return `${formatters.formatPattern(start, 'HH')}–${String(endHour).padStart(2, '0')}`;
}

/** `00–05, 23–24` */
export function formatHourRanges(hours: Interval[], formatters: Formatters): string {
  const ranges: Interval[] = [];
  for (const { start, end } of hours) {
    const previousRange = ranges.at(-1);
    if (previousRange?.end === start) previousRange.end = end;
    else ranges.push({ start, end });
  }
  return ranges.map((range) => formatHourRange(range, formatters)).join(', ');
}

export function createDayTicks(hours: Interval[], formatters: Formatters): AxisTick[] {
  const hourStarts = hours.map(({ start }) => start);
  return [...createClockTicks(hourStarts, formatters), { position: 1, label: '24' }];
}
