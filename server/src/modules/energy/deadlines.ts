import { getLocalDay, resolveLocalTime, shiftDay } from '../../calendar.js';

/** Returns the first occurrence of `deadline` (`HH:mm`) after `nowMs`, and those around it. */
export function resolveDeadlines(deadline: string, nowMs: number, timezone: string) {
  const today = getLocalDay(nowMs, timezone);
  const day = resolveLocalTime(today, deadline, timezone) > nowMs ? today : shiftDay(today, 1);
  return {
    previousDeadlineMs: resolveLocalTime(shiftDay(day, -1), deadline, timezone),
    deadlineMs: resolveLocalTime(day, deadline, timezone),
    nextDeadlineMs: resolveLocalTime(shiftDay(day, 1), deadline, timezone),
  };
}
