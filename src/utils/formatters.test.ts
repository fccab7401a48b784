import { NOW } from '@test/fixtures';
import { synchronizeClock } from './serverClock';
import { formatCountdown, formatPhoneNumber } from './text';
import { createFormatters } from './useFormatters';

const english = createFormatters('en', 'Europe/Oslo');
const norwegian = createFormatters('nb', 'Europe/Oslo');

beforeEach(() => synchronizeClock(NOW));

describe('date formatters', () => {
  it.each([
    ['2027-03-28T00:30:00Z', '01:30'],
    ['2027-03-28T01:30:00Z', '03:30'],
  ])('formats %s as %s in the home timezone', (instant, expectedText) => {
    expect(english.formatTime(instant)).toBe(expectedText);
  });

  it.each([
    ['2027-01-11T23:10:00Z', 'today', 'i dag'],
    ['2027-01-11T22:50:00Z', 'yesterday', 'i går'],
    ['2027-01-12T23:10:00Z', 'tomorrow', 'i morgen'],
    ['2027-01-06T12:00:00Z', 'Wednesday', 'onsdag'],
    ['2027-01-05T12:00:00Z', '5 Jan', '5. jan.'],
    ['2026-12-21T12:00:00Z', '21 Dec 2026', '21. des. 2026'],
  ])('names the day of %s relative to the server time', (instant, ...expectedTexts) => {
    expect([english.formatDay(instant), norwegian.formatDay(instant)]).toEqual(expectedTexts);
  });

  it('adds the day to a timestamp that is not from today', () => {
    expect(english.formatTimestamp('2027-01-11T18:32:00Z')).toBe('yesterday 19:32');
  });
});

describe('number formatters', () => {
  it('uses the decimal separator of the language', () => {
    expect([english.formatKroner(41.2), norwegian.formatKroner(41.2)]).toEqual([
      '41.20\u00a0kr',
      '41,20\u00a0kr',
    ]);
  });

  it('omits the sign of a negative value that rounds to zero', () => {
    expect(english.formatPrice(-0.001)).toBe('0.00\u00a0kr/kWh');
  });
});

describe('text formatters', () => {
  it.each([
    ['+4791234567', '+47 912 34 567'],
    ['+4722334455', '+47 22 33 44 55'],
    ['+46701234567', '+46701234567'],
  ])('formats the phone number %s as %s', (phoneNumber, expectedText) => {
    expect(formatPhoneNumber(phoneNumber)).toBe(expectedText);
  });

  it.each([
    [64_001, '1:05'],
    [-5000, '0:00'],
  ])('formats a countdown of %d ms as %s', (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});
