import { NOW } from '@test/fixtures';

import { createSeries, listSampleTimes } from './climateSeries';

it('holds a sample for an hour and then leaves a gap', () => {
  const sample = { at: '2027-01-12T17:00:00Z', tempC: -2, co2: null, humidity: null };

  const series = createSeries([sample], 'tempC', listSampleTimes(new Date(NOW)));

  expect(series).toHaveLength(96);
  expect(series.slice(-8)).toEqual([null, -2, -2, -2, -2, -2, null, null]);
});
