import { createFormatters } from '@/utils/useFormatters';
import { buildInterval, buildPlannedLoad, getInstant } from '@test/energyFixtures';
import { NOW } from '@test/fixtures';

import { createTimelineTicks, listRunSegments, listTimelineHours } from './timelineCells';

it('spans from the current hour to the last deadline', () => {
  const loads = [buildPlannedLoad({ deadlineAt: getInstant(29) }), buildPlannedLoad()];

  const hourStarts = listTimelineHours(loads, Date.parse(NOW));

  const ticks = createTimelineTicks(hourStarts, createFormatters('en', 'Europe/Oslo'));
  expect(ticks.map(({ label }) => label)).toEqual(['19', '22', '01', '04', '07']);
});

it.each([
  { hour: 19, segments: [{ offset: 0.5, length: 0.5 }] },
  { hour: 20, segments: [{ offset: 0, length: 1 }] },
  { hour: 21, segments: [{ offset: 0, length: 0.25 }] },
  { hour: 22, segments: [] },
])('fills the part of hour $hour that a run from 19:30 to 21:15 covers', ({ hour, segments }) => {
  const load = buildPlannedLoad({ runIntervals: [buildInterval(19.5, 21.25)] });

  expect(listRunSegments(load, Date.parse(getInstant(hour)))).toEqual(segments);
});
