import type { PlannedLoad } from '@/api/schema';
import { i18n } from '@/i18n';
import type { Formatters } from '@/utils/useFormatters';

import type { LoadDevice } from './loads';

export type LoadPlan = PlannedLoad & { device: LoadDevice };

export interface Run {
  startMs: number;
  endMs: number;
}

/** A run in progress starts at `nowMs`. */
export function listRemainingRuns({ runIntervals }: PlannedLoad, nowMs: number): Run[] {
  return runIntervals
    .map(({ start, end }) => ({
      startMs: Math.max(Date.parse(start), nowMs),
      endMs: Date.parse(end),
    }))
    .filter(({ endMs }) => endMs > nowMs);
}

/** `01:00–05:00` or `now until 05:00` */
export function formatRun(
  { startMs, endMs }: Run,
  nowMs: number,
  { formatTime }: Formatters,
): string {
  if (startMs <= nowMs) return i18n.t('energy.plan.nowUntil', { time: formatTime(endMs) });
  return `${formatTime(startMs)}–${formatTime(endMs)}`;
}

/** `4 h`, `1 h 20 min` or `20 min` */
export function formatRunTime(hours: number): string {
  const totalMinutes = Math.round(hours * 60);
  const minutes = totalMinutes % 60;
  const hourText = i18n.t('energy.units.hours', { hours: Math.floor(totalMinutes / 60) });
  if (minutes === 0) return hourText;
  return totalMinutes < 60 ? `${minutes} min` : `${hourText} ${minutes} min`;
}
