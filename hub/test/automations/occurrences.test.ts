import { describe, expect, it } from 'vitest';
import { listOccurrences, type ClockTrigger } from '../../src/automations/occurrences.js';
import { formatInstant } from '../../src/time.js';
import { buildTimeTrigger } from './automationFixtures.js';

const OSLO = { timezone: 'Europe/Oslo', latitude: 59.9139, longitude: 10.7522 };
const TROMSO = { timezone: 'Europe/Oslo', latitude: 69.6492, longitude: 18.9553 };

function buildSunsetTrigger(offsetMinutes = 0) {
  return { kind: 'sunset' as const, params: { offsetMinutes } };
}

/** The occurrences in a UTC day, as UTC times of day. */
function listTimesOfDay(trigger: ClockTrigger, day: string, location = OSLO) {
  return listOccurrences(trigger, location, Date.parse(day))
    .map(formatInstant)
    .filter((instant) => instant.startsWith(day))
    .map((instant) => instant.slice(11, 16));
}

describe('a time trigger', () => {
  it.each([
    ['in winter', '2026-01-14', '06:00'],
    ['on the day that the clocks go forward', '2026-03-29', '05:00'],
    ['on the day that the clocks go back', '2026-10-25', '06:00'],
  ])("follows the home's clock %s", (_name, day, expected) => {
    expect(listTimesOfDay(buildTimeTrigger('07:00'), day)).toEqual([expected]);
  });

  it('occurs an hour later at a time that the clock change skips', () => {
    expect(listTimesOfDay(buildTimeTrigger('02:30'), '2026-03-29')).toEqual(['01:30']);
  });

  it('occurs once at a time that the clock change repeats', () => {
    expect(listTimesOfDay(buildTimeTrigger('02:30'), '2026-10-25')).toHaveLength(1);
  });

  it("takes the weekday from the home's timezone", () => {
    const thursdayTrigger = buildTimeTrigger('00:30', [4]);

    expect(listTimesOfDay(thursdayTrigger, '2026-01-14')).toEqual(['23:30']);
    expect(listTimesOfDay(thursdayTrigger, '2026-01-15')).toEqual([]);
  });
});

describe('a sunset trigger', () => {
  it.each([
    [0, /^14:1\d$/],
    [-30, /^13:4\d$/],
  ])('with an offset of %d min follows the sunset in Oslo at midwinter', (offset, expected) => {
    const occurrences = listTimesOfDay(buildSunsetTrigger(offset), '2026-12-21');

    expect(occurrences).toEqual([expect.stringMatching(expected)]);
  });

  it('occurs when its offset moves it past midnight', () => {
    const occurrences = listTimesOfDay(buildSunsetTrigger(120), '2026-06-21');

    expect(occurrences).toEqual([expect.stringMatching(/^22:4\d$/)]);
  });

  it('occurs at solar noon in Tromsø in December', () => {
    const occurrences = listTimesOfDay(buildSunsetTrigger(), '2026-12-21', TROMSO);

    expect(occurrences).toEqual([expect.stringMatching(/^10:4\d$/)]);
  });

  it('does not occur in Tromsø in June', () => {
    expect(listTimesOfDay(buildSunsetTrigger(), '2026-06-21', TROMSO)).toEqual([]);
  });
});
