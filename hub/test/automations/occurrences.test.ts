import { describe, expect, it } from 'vitest';
import { findDueOccurrence } from '../../src/automations/occurrences.js';
import { formatInstant, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { buildTimeTrigger } from './automationFixtures.js';

const OSLO = { timezone: 'Europe/Oslo', latitude: 59.9139, longitude: 10.7522 };
const TROMSO = { timezone: 'Europe/Oslo', latitude: 69.6492, longitude: 18.9553 };

function buildSunsetTrigger(offsetMinutes = 0) {
  return { kind: 'sunset' as const, params: { offsetMinutes } };
}

/** The distinct occurrences in a UTC day, as UTC times of day. */
function listOccurrences(
  trigger: Parameters<typeof findDueOccurrence>[0],
  day: string,
  location = OSLO,
) {
  const occurrences = new Set<number | undefined>();
  for (let offsetMs = 0; offsetMs < 24 * HOUR_MS; offsetMs += 4 * MINUTE_MS) {
    occurrences.add(findDueOccurrence(trigger, location, Date.parse(day) + offsetMs));
  }
  return [...occurrences].flatMap((time) => (time ? formatInstant(time).slice(11, 16) : []));
}

describe('a time trigger', () => {
  it.each([
    ['in winter', '2026-01-14', '06:00'],
    ['on the day that the clocks go forward', '2026-03-29', '05:00'],
    ['on the day that the clocks go back', '2026-10-25', '06:00'],
  ])("follows the home's clock %s", (_name, day, expected) => {
    expect(listOccurrences(buildTimeTrigger('07:00'), day)).toEqual([expected]);
  });

  it('occurs an hour later at a time that the clock change skips', () => {
    expect(listOccurrences(buildTimeTrigger('02:30'), '2026-03-29')).toEqual(['01:30']);
  });

  it('occurs once at a time that the clock change repeats', () => {
    expect(listOccurrences(buildTimeTrigger('02:30'), '2026-10-25')).toHaveLength(1);
  });

  it("takes the weekday from the home's timezone", () => {
    const thursdayTrigger = buildTimeTrigger('00:30', [4]);
    expect(listOccurrences(thursdayTrigger, '2026-01-14')).toEqual(['23:30']);
    expect(listOccurrences(thursdayTrigger, '2026-01-15')).toEqual([]);
  });
});

describe('a sunset trigger', () => {
  it.each([
    [0, /^14:1\d$/],
    [-30, /^13:4\d$/],
  ])('with an offset of %d min follows the sunset in Oslo at midwinter', (offset, expected) => {
    const occurrences = listOccurrences(buildSunsetTrigger(offset), '2026-12-21');
    expect(occurrences).toEqual([expect.stringMatching(expected)]);
  });

  it('occurs when its offset moves it past midnight', () => {
    const occurrences = listOccurrences(buildSunsetTrigger(120), '2026-06-21');
    expect(occurrences).toEqual([expect.stringMatching(/^22:4\d$/)]);
  });

  it('occurs at solar noon in Tromsø in December', () => {
    const occurrences = listOccurrences(buildSunsetTrigger(), '2026-12-21', TROMSO);
    expect(occurrences).toEqual([expect.stringMatching(/^10:4\d$/)]);
  });

  it('does not occur in Tromsø in June', () => {
    expect(listOccurrences(buildSunsetTrigger(), '2026-06-21', TROMSO)).toEqual([]);
  });
});
