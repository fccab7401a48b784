import { createFormatters } from '@/utils/useFormatters';

import { getFirstDay } from './periods';

const formatters = createFormatters('en', 'Europe/Oslo');

it.each([
  { unit: 'day', offset: 1, now: '2027-10-30T22:30:00Z', expectedDay: '2027-11-01' },
  { unit: 'week', offset: 0, now: '2027-01-10T22:30:00Z', expectedDay: '2027-01-04' },
  { unit: 'week', offset: 0, now: '2027-01-10T23:30:00Z', expectedDay: '2027-01-11' },
  { unit: 'month', offset: -1, now: '2027-03-31T12:00:00Z', expectedDay: '2027-02-01' },
] as const)(
  'starts the $unit at offset $offset from $now on $expectedDay',
  ({ now, expectedDay, ...period }) => {
    expect(formatters.formatIsoDay(getFirstDay(period, new Date(now), formatters))).toBe(
      expectedDay,
    );
  },
);
