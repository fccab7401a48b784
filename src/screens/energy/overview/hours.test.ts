import { createFormatters } from '@/utils/useFormatters';
import { buildHours, buildInterval } from '@test/energyFixtures';

import { createDayTicks, formatHourRange, formatHourRanges } from './hours';

const formatters = createFormatters('en', 'Europe/Oslo');
const SHORT_DAY = buildHours(23, '2027-03-27T23:00:00Z');
const LONG_DAY = buildHours(25, '2027-10-30T22:00:00Z');

it.each([
  { hours: SHORT_DAY, indexes: [0, 5, 11, 17, 23] },
  { hours: LONG_DAY, indexes: [0, 7, 13, 19, 25] },
])('positions ticks by clock time on a day of $hours.length hours', ({ hours, indexes }) => {
  const ticks = createDayTicks(hours, formatters);

  expect(ticks.map(({ label }) => label)).toEqual(['00', '06', '12', '18', '24']);
  expect(ticks.map(({ position }) => Math.round(position * hours.length))).toEqual(indexes);
});

it.each([
  { hours: SHORT_DAY, labels: ['00–01', '01–02', '03–04', '04–05'] },
  { hours: LONG_DAY, labels: ['00–01', '01–02', '02–03', '02–03'] },
])(
  'labels the hours around the clock change on a day of $hours.length hours',
  ({ hours, labels }) => {
    expect(hours.slice(0, 4).map((hour) => formatHourRange(hour, formatters))).toEqual(labels);
  },
);

it('merges adjacent hours into ranges', () => {
  const hours = [0, 1, 2, 23].map((hour) => buildInterval(hour, hour + 1));

  expect(formatHourRanges(hours, formatters)).toBe('00–03, 23–24');
});
