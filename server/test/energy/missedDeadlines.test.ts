import { describe, expect, it } from 'vitest';
import { startPricedHome, TUESDAY } from '../prices/priceSource.js';
import { addRule, advanceTo, buildInterval, getPlan, reportRun } from './energyHome.js';

describe('missed deadlines', () => {
  it.each([
    ['04:30', 0.5],
    ['04:59', undefined],
  ])(
    'after a 4-hour rule ran from 01:00 to %s, missedHours is %s',
    async (endTime, expectedHours) => {
      const { home } = await startPricedHome();
      const rule = await addRule(home, 'evCharger');
      await advanceTo(home, TUESDAY, '08:00');

      await reportRun(home, rule, buildInterval(TUESDAY, '01:00', endTime));

      expect((await getPlan(home)).loads[0].missedHours).toBe(expectedHours);
    },
  );

  it('reports no miss while the hub is offline', async () => {
    const { home, hub } = await startPricedHome();
    await addRule(home, 'evCharger');
    await hub.disconnect();

    await advanceTo(home, TUESDAY, '08:00');

    expect((await getPlan(home)).loads[0]).not.toHaveProperty('missedHours');
  });
});
