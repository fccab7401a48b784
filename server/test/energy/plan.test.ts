import { describe, expect, it } from 'vitest';
import {
  buildPriceRows,
  getInstant,
  MONDAY,
  setTariff,
  startPricedHome,
  TUESDAY,
} from '../prices/priceSource.js';
import { startHome } from '../support/builders.js';
import { addRule, buildInterval, getPlan, getSchedule, listHours, setMaxKw } from './energyHome.js';

describe('energy plan', () => {
  it('selects the 4 cheapest hours before the deadline', async () => {
    const { home } = await startPricedHome();

    const rule = await addRule(home, 'evCharger');

    expect((await getPlan(home)).loads).toEqual([
      {
        ruleId: rule.id,
        deviceId: rule.deviceId,
        hourStarts: listHours(TUESDAY, 1, 2, 3, 4),
        runIntervals: [buildInterval(TUESDAY, '01:00', '05:00')],
        status: 'planned',
        deadlineAt: getInstant(TUESDAY, '07:00'),
        hoursRun: 0,
        shortfallHours: 0,
        displacedByRuleIds: [],
        runNowUntil: null,
        cost: 6.66,
      },
    ]);
  });

  it('states the saving against starting now', async () => {
    const { home } = await startPricedHome();

    await addRule(home, 'evCharger', { loadKw: 10, hoursNeeded: 1 });

    expect((await getPlan(home)).saving).toBeCloseTo(10 * (1.17 - 0.21));
  });

  it('plans on the known hours before 13:15 and says when it will be updated', async () => {
    const { home } = await startPricedHome({
      now: getInstant(MONDAY, '09:00'),
      getRows: (day) => buildPriceRows(day, { getPrice: (hour) => 3 - hour / 10 }),
    });

    await addRule(home, 'evCharger');

    expect(await getPlan(home)).toMatchObject({
      loads: [{ status: 'provisional', hourStarts: listHours(MONDAY, 20, 21, 22, 23) }],
      updatesAt: getInstant(MONDAY, '13:15'),
    });
  });

  it("runs the load now when today's prices are missing", async () => {
    const { home } = await startHome({ now: getInstant(MONDAY, '09:00') });

    await addRule(home, 'evCharger');

    expect(await getPlan(home)).toMatchObject({
      loads: [
        { status: 'pricesMissing', hourStarts: listHours(MONDAY, 9, 10, 11, 12), cost: null },
      ],
      saving: null,
      updatesAt: null,
    });
  });

  it("runs the load now when tomorrow's prices are missing after 13:15", async () => {
    const { home } = await startPricedHome({
      getRows: (day) =>
        day === MONDAY ? buildPriceRows(day, { getPrice: (hour) => 3 - hour / 10 }) : undefined,
    });

    await addRule(home, 'evCharger');

    expect((await getPlan(home)).loads).toMatchObject([
      { status: 'pricesMissing', hourStarts: listHours(MONDAY, 17, 18, 19, 20) },
    ]);
  });

  it('moves the car and names the load that displaced it', async () => {
    const { home } = await startPricedHome();
    await addRule(home, 'evCharger', { hoursNeeded: 2 });
    const heater = await addRule(home, 'waterHeater', { hoursNeeded: 2 });

    await setMaxKw(home, 8);

    expect((await getPlan(home)).loads).toMatchObject([
      { hourStarts: listHours(TUESDAY, 1, 2), displacedByRuleIds: [] },
      { hourStarts: listHours(TUESDAY, 3, 4), displacedByRuleIds: [heater.id] },
    ]);
  });

  it('lowers the cost by the stated saving when the suggested order is applied', async () => {
    const { home, api } = await startPricedHome();
    await setMaxKw(home, 8);
    await addRule(home, 'evCharger');
    await addRule(home, 'waterHeater');
    const { loads, suggestedOrder } = await getPlan(home);

    await api.put(`${home.path}/energy-rule-order`, { ruleIds: suggestedOrder.ruleIds });

    const plan = await getPlan(home);
    const saving = loads[0].cost + loads[1].cost - plan.loads[0].cost - plan.loads[1].cost;
    expect(saving).toBeCloseTo(suggestedOrder.saving, 1);
    expect(plan.suggestedOrder).toBeNull();
  });

  it('plans a fixed-price home by its grid fee, with no spot prices', async () => {
    const { home } = await startHome({ now: getInstant(MONDAY, '09:00') });
    await addRule(home, 'evCharger', { hoursNeeded: 2 });

    await setTariff(home, {
      contract: { model: 'fixed', pricePerKwh: 0.4 },
      gridFee: {
        dayPerKwh: 0.4,
        nightPerKwh: 0.3,
        nightStartHour: 22,
        nightEndHour: 6,
        isNightRateOnWeekends: false,
      },
    });

    expect(await getPlan(home)).toMatchObject({
      loads: [{ status: 'planned', hourStarts: listHours(MONDAY, 22, 23) }],
      basis: { model: 'fixed', includesGridFee: true, includesVat: false },
    });
  });
});

describe('energy schedule', () => {
  it('holds the runs of this period and the next', async () => {
    const { home } = await startPricedHome();
    await setMaxKw(home, 10);

    const { deviceId } = await addRule(home, 'evCharger');

    expect(await getSchedule(home)).toMatchObject({
      homeId: home.id,
      maxKw: 10,
      loads: [
        {
          deviceId,
          loadKw: 7.4,
          runIntervals: [
            buildInterval(TUESDAY, '01:00', '05:00'),
            buildInterval(TUESDAY, '07:00', '11:00'),
          ],
          runNowUntil: null,
          validUntil: getInstant('2027-01-13', '07:00'),
        },
      ],
    });
  });

  it('gives a home with no rule its effective prices', async () => {
    const { home } = await startPricedHome();

    await setTariff(home, { vatPercent: 25 });

    expect((await getSchedule(home)).prices).toContainEqual({
      hourStart: getInstant(MONDAY, '20:00'),
      pricePerKwh: 1.5,
    });
  });

  it('reaches a hub that was offline during the change when it connects', async () => {
    const { home, hub, api } = await startPricedHome();
    const rule = await addRule(home, 'evCharger');
    await hub.disconnect();
    await api.patch(rule.path, { hoursNeeded: 1 });
    await home.server.waitUntilIdle();

    await hub.connect();

    const { loads } = await getSchedule(home);
    expect(loads[0].runIntervals[0]).toEqual(buildInterval(TUESDAY, '01:00', '02:00'));
  });

  it('is sent again when the hub fails to apply it', async () => {
    const { server, home, hub } = await startPricedHome();
    hub.refusals.applyEnergySchedule = 'internalError';
    await addRule(home, 'evCharger');
    hub.refusals = {};
    hub.requests = [];

    await server.advanceClock(1000);

    expect((await getSchedule(home)).loads).toHaveLength(1);
  });

  it('is not sent again when replanning changes nothing', async () => {
    const { server, home, hub } = await startPricedHome();
    await addRule(home, 'evCharger');
    hub.requests = [];

    await setMaxKw(home, null);
    await server.waitUntilIdle();

    expect(hub.listRequests('applyEnergySchedule')).toEqual([]);
  });
});
