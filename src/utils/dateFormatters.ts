import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { nb } from 'date-fns/locale/nb';
import { setISODay } from 'date-fns/setISODay';
import type { Language } from '@/api/schema';
import { i18n } from '@/i18n';
import { getCurrentTime } from './serverClock';
import { capitalizeText } from './text';

type Instant = string | number | Date;

const DATE_CONVENTIONS = {
  en: { locale: enGB, datePattern: 'd MMM' },
  nb: { locale: nb, datePattern: 'd. MMM' },
};

const RELATIVE_DAYS: Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export function createDateFormatters(language: Language, timezone: string) {
  const t = i18n.getFixedT(language);
  const { locale, datePattern } = DATE_CONVENTIONS[language];

  function getZonedDate(instant: Instant): TZDate {
    return new TZDate(new Date(instant), timezone);
  }

  /** `pattern` is a date-fns format string. */
  function formatPattern(instant: Instant, pattern: string): string {
    return format(getZonedDate(instant), pattern, { locale });
  }

  /** Calendar days from today: -1 is yesterday. */
  function getDayOffset(instant: Instant): number {
    return differenceInCalendarDays(getZonedDate(instant), getZonedDate(getCurrentTime()));
  }

  /** `19:41` */
  function formatTime(instant: Instant): string {
    return formatPattern(instant, 'HH:mm');
  }

  /** `3 Jan`, with the year when it is not the current one. */
  function formatDate(instant: Instant): string {
    const isCurrentYear =
      getZonedDate(instant).getFullYear() === getZonedDate(getCurrentTime()).getFullYear();
    return formatPattern(instant, isCurrentYear ? datePattern : `${datePattern} yyyy`);
  }

  /** `today`, `yesterday`, `tomorrow`, a weekday of the past week, else the date. */
  function formatDay(instant: Instant): string {
    const dayOffset = getDayOffset(instant);
    const relativeDay = RELATIVE_DAYS[dayOffset];
    if (relativeDay) return t(`common.time.${relativeDay}`);
    return dayOffset < 0 && dayOffset > -7 ? formatPattern(instant, 'EEEE') : formatDate(instant);
  }

  /** `today 19:41` */
  function formatDayAndTime(instant: Instant): string {
    return `${formatDay(instant)} ${formatTime(instant)}`;
  }

  return {
    getZonedDate,
    getDayOffset,
    formatPattern,
    formatTime,
    formatDate,
    formatDay,
    formatDayAndTime,
    /** `Today` */
    formatDayHeading: (instant: Instant) => capitalizeText(formatDay(instant)),
    /** `19:41` today, else `yesterday 19:41`. */
    formatTimestamp: (instant: Instant) =>
      getDayOffset(instant) === 0 ? formatTime(instant) : formatDayAndTime(instant),
    /** `2027-01-12`, the format of the API's `day` parameters. */
    formatIsoDay: (instant: Instant) => formatPattern(instant, 'yyyy-MM-dd'),
    /** `23 minutes` */
    formatDuration: (durationMs: number) => formatDistanceStrict(0, durationMs, { locale }),
    /** `Monday` or `Mon` for `isoWeekday` 1. */
    formatWeekday: (isoWeekday: number, width: 'long' | 'short' = 'long') =>
      format(setISODay(0, isoWeekday), width === 'long' ? 'EEEE' : 'EEE', { locale }),
  };
}
