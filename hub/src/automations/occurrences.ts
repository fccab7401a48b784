import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { set as setDateValues } from 'date-fns/set';
import { getTimes } from 'suncalc';
import type { HomeConfig, Trigger } from '../contract/schema.js';
import { MINUTE_MS } from '../time.js';

/** An offset or a late sunset can move an occurrence across midnight. */
const DAY_OFFSETS = [-1, 0, 1];

export type ClockTrigger = Extract<Trigger, { kind: 'time' | 'sunset' }>;
type HomeLocation = Pick<HomeConfig, 'timezone' | 'latitude' | 'longitude'>;

/** The instants at which the trigger is due on the day of `time` and on the days around it. */
export function listOccurrences(
  trigger: ClockTrigger,
  location: HomeLocation,
  time: number,
): number[] {
  const noon = setTimeOfDay(new TZDate(time, location.timezone), '12:00');
  return DAY_OFFSETS.flatMap(
    (dayOffset) => findOccurrence(trigger, location, addDays(noon, dayOffset)) ?? [],
  );
}

/**
 * A day has at most one occurrence, also when the clocks change: a skipped time of day resolves
 * to an hour later, and a repeated one to one of its two instants.
 */
function findOccurrence(
  trigger: ClockTrigger,
  location: HomeLocation,
  noon: TZDate,
): number | undefined {
  if (trigger.kind === 'time') {
    const { time, weekdays } = trigger.params;
    return weekdays.includes(getISODay(noon)) ? setTimeOfDay(noon, time).getTime() : undefined;
  }
  const { sunset, solarNoon, alwaysDown } = getTimes(noon, location.latitude, location.longitude);
  const darknessStart = alwaysDown ? solarNoon : sunset;
  if (!darknessStart) return undefined;
  return darknessStart.getTime() + trigger.params.offsetMinutes * MINUTE_MS;
}

function setTimeOfDay(day: TZDate, timeOfDay: string): TZDate {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return setDateValues(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}
