import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import {
  buildPriceRows,
  getInstant,
  MONDAY,
  startPricedHome,
  TUESDAY,
} from '../prices/priceSource.js';
import { readBody } from '../support/apiClient.js';
import { connectApp } from '../support/sockets.js';
import {
  addRule,
  advanceTo,
  buildInterval,
  getPlan,
  getSchedule,
  listHours,
  reportRun,
  setMaxKw,
} from './energyHome.js';

describe('replanning', () => {
  it("uses tomorrow's prices from 13:15 and tells the app", async () => {
    const { server, home, admin } = await startPricedHome({ now: getInstant(MONDAY, '13:14') });
    await addRule(home, 'evCharger');
    const app = await connectApp(server, admin);

    await server.advanceClock(MINUTE_MS);

    await app.waitForEvent('home:changed', { resources: ['energy'] });
    expect((await getPlan(home)).loads).toMatchObject([
      { status: 'planned', hourStarts: listHours(TUESDAY, 1, 2, 3, 4) },
    ]);
  });

  it("does not treat tomorrow's prices as missing during their first fetch", async () => {
    const { server, home, source } = await startPricedHome({ now: getInstant(MONDAY, '13:14') });
    await addRule(home, 'evCharger');
    let planDuringFetch;
    source.getRows = async () => {
      await setMaxKw(home, 10);
      planDuringFetch = await getPlan(home);
    };

    await server.advanceClock(MINUTE_MS);

    expect(planDuringFetch.loads[0].status).toBe('provisional');
    expect((await getPlan(home)).loads[0].status).toBe('pricesMissing');
  });

  it('uses the prices of a new price area', async () => {
    const { server, home, api, source } = await startPricedHome();
    await addRule(home, 'evCharger', { hoursNeeded: 1 });
    source.getRows = (day, area) =>
      buildPriceRows(day, { area, getPrice: (hour) => (hour === 20 ? 0 : 1) });

    await readBody(api.patch(home.path, { priceArea: 'NO4' }));
    await server.waitUntilIdle();

    expect((await getPlan(home)).loads[0].hourStarts).toEqual(listHours(MONDAY, 20));
  });

  it('moves the deadline with the timezone', async () => {
    const { home, api } = await startPricedHome();
    await addRule(home, 'evCharger');

    await readBody(api.patch(home.path, { timezone: 'Europe/London' }));

    expect((await getPlan(home)).loads[0].deadlineAt).toBe('2027-01-12T07:00:00.000Z');
  });

  it('counts the run time since the previous deadline', async () => {
    const { home } = await startPricedHome();
    const rule = await addRule(home, 'evCharger');

    await reportRun(home, rule, buildInterval(MONDAY, '05:00', '09:30'));

    expect((await getPlan(home)).loads[0].hoursRun).toBe(2.5);
    expect((await getSchedule(home)).loads[0].runIntervals[0]).toEqual(
      buildInterval(TUESDAY, '01:00', '02:30'),
    );
  });

  it('gives a water heater one hour before it has been off for 24 hours', async () => {
    const { home } = await startPricedHome();
    const rule = await addRule(home, 'waterHeater');

    await reportRun(home, rule, buildInterval('2027-01-10', '16:00', '20:00'));

    expect((await getPlan(home)).loads[0].hourStarts).toEqual([
      ...listHours(MONDAY, 17),
      ...listHours(TUESDAY, 1, 2, 3),
    ]);
  });

  it('replans the run time that an unplugged car did not report', async () => {
    const { home } = await startPricedHome();
    await addRule(home, 'evCharger');

    await advanceTo(home, TUESDAY, '04:00:30');

    expect((await getPlan(home)).loads).toMatchObject([
      { hourStarts: listHours(TUESDAY, 4, 5, 6), hoursRun: 0, shortfallHours: 1 },
    ]);
  });

  it('extends a run by the time lost to the live limit', async () => {
    const { home } = await startPricedHome({ now: getInstant(TUESDAY, '01:00') });
    const rule = await addRule(home, 'evCharger');
    await advanceTo(home, TUESDAY, '01:15');

    await reportRun(home, rule, buildInterval(TUESDAY, '01:00', '01:05'));

    expect((await getSchedule(home)).loads[0].runIntervals[0]).toEqual(
      buildInterval(TUESDAY, '01:15', '05:10'),
    );
  });

  it('waits for the last report of a run before it replans', async () => {
    const { home } = await startPricedHome({ now: getInstant(TUESDAY, '01:45') });
    const rule = await addRule(home, 'evCharger', { hoursNeeded: 1 });
    await reportRun(home, rule, buildInterval(TUESDAY, '01:00', '01:45'));
    const schedule = await getSchedule(home);

    await advanceTo(home, TUESDAY, '02:00:10');

    expect(await getSchedule(home)).toEqual(schedule);
  });

  it('keeps the plan that an offline hub is executing', async () => {
    const { home, hub } = await startPricedHome();
    await addRule(home, 'evCharger');
    const plan = await getPlan(home);
    await hub.disconnect();

    await advanceTo(home, TUESDAY, '06:00');

    expect(await getPlan(home)).toEqual(plan);
  });

  it('shows the next period after the deadline while the hub is offline', async () => {
    const { home, hub } = await startPricedHome();
    await addRule(home, 'evCharger');
    await hub.disconnect();

    await advanceTo(home, TUESDAY, '08:00');

    expect((await getPlan(home)).loads[0].deadlineAt).toBe(getInstant('2027-01-13', '07:00'));
  });

  it('keeps a load off across its deadline', async () => {
    const { home } = await startPricedHome({
      now: getInstant(MONDAY, '06:50'),
      getRows: (day) => buildPriceRows(day, { getPrice: (hour) => (hour === 15 ? 0 : 1) }),
    });
    const rule = await addRule(home, 'waterHeater', { hoursNeeded: 1 });
    await reportRun(home, rule, buildInterval(MONDAY, '01:00', '02:00'));
    const previousSchedule = await getSchedule(home);

    await advanceTo(home, MONDAY, '07:01');

    const runIntervals = expect.arrayContaining([buildInterval(MONDAY, '15:00', '16:00')]);
    expect(previousSchedule.loads).toMatchObject([
      { runIntervals, validUntil: getInstant(TUESDAY, '07:00') },
    ]);
    expect((await getSchedule(home)).loads).toMatchObject([
      { runIntervals, validUntil: getInstant('2027-01-13', '07:00') },
    ]);
  });
});
