import { buildConsumption, getInstant } from '@test/energyFixtures';

import { addOpenHour } from './openHour';

const consumption = buildConsumption();
const openHour = { start: new Date(getInstant(19)), kWh: 3, pricePerKwh: 2 };

it('adds the open hour to its bucket, the totals and the peak', () => {
  const result = addOpenHour(consumption, openHour);

  expect(result.buckets[19]).toMatchObject({ kWh: 3, cost: 6 });
  expect(result).toMatchObject({ totalKwh: 41, totalCost: 63, peakHour: { kWh: 3 } });
});

it('counts an open hour with no price as unpriced', () => {
  const result = addOpenHour(consumption, { ...openHour, pricePerKwh: undefined });

  expect(result).toMatchObject({ totalKwh: 41, totalCost: 57, unpricedHourCount: 1 });
});

it.each([
  { cause: 'already has a reading', hour: 18 },
  { cause: 'is outside the period', hour: 30 },
])('ignores an hour that $cause', ({ hour }) => {
  expect(addOpenHour(consumption, { ...openHour, start: new Date(getInstant(hour)) })).toBe(
    consumption,
  );
});
