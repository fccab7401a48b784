import { describe, expect, it } from 'vitest';
import { getInstant, MONDAY, startPricedHome, TUESDAY } from '../prices/priceSource.js';
import {
  addRule,
  advanceTo,
  buildInterval,
  getSchedule,
  listHours,
  reportRun,
  setMaxKw,
} from './energyHome.js';

describe('Run now', () => {
  it.each([
    ['the hours still needed', '11:00', '18:00'],
    ['all its hours when it needs none', '12:00', '21:00'],
  ])('runs a load for %s', async (_, runEndTime, expectedEndTime) => {
    const { home, api } = await startPricedHome();
    const rule = await addRule(home, 'evCharger');
    await reportRun(home, rule, buildInterval(MONDAY, '08:00', runEndTime));

    await api.post(`${rule.path}/run-now`);

    const [load] = (await getSchedule(home)).loads;
    expect(load.runNowUntil).toBe(getInstant(MONDAY, expectedEndTime));
    expect(load.runIntervals[0]).toEqual(buildInterval(MONDAY, '17:00', expectedEndTime));
  });

  it('keeps its end when it is requested again', async () => {
    const { home, api } = await startPricedHome();
    const rule = await addRule(home, 'evCharger');
    await api.post(`${rule.path}/run-now`);
    await advanceTo(home, MONDAY, '17:20');

    const { body } = await api.post(`${rule.path}/run-now`);

    expect(body.loads[0].runNowUntil).toBe(getInstant(MONDAY, '21:00'));
  });

  it('returns to the cheapest hours when it is cancelled', async () => {
    const { home, api } = await startPricedHome();
    const rule = await addRule(home, 'evCharger');
    await api.post(`${rule.path}/run-now`);

    const { body } = await api.delete(`${rule.path}/run-now`);

    expect(body.loads).toMatchObject([
      { runNowUntil: null, hourStarts: listHours(TUESDAY, 1, 2, 3, 4) },
    ]);
  });

  it('is refused when another immediate run leaves no capacity', async () => {
    const { home, api } = await startPricedHome();
    await setMaxKw(home, 8);
    await api.post(`${(await addRule(home, 'waterHeater')).path}/run-now`);

    const { body } = await api.post(`${(await addRule(home, 'evCharger')).path}/run-now`);

    expect(body).toMatchObject({
      code: 'loadExceedsPowerLimit',
      limit: 8,
      names: ['evCharger', 'waterHeater'],
    });
  });

  it('is refused for a disabled rule', async () => {
    const { home, api } = await startPricedHome();
    const rule = await addRule(home, 'evCharger', { enabled: false });

    expect((await api.post(`${rule.path}/run-now`)).body.code).toBe('energyRuleDisabled');
  });
});
