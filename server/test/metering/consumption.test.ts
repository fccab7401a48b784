import { describe, expect, it } from 'vitest';
import { getInstant, MONDAY, setTariff, startPricedHome } from '../prices/priceSource.js';
import { readBody } from '../support/apiClient.js';
import { startHome } from '../support/builders.js';
import { recordReadings } from './readings.js';

const SUNDAY = '2027-01-10';

function getConsumption(home, query = '') {
  return readBody(home.admin.api.get(`${home.path}/consumption?${query}`));
}

/** Sunday has no prices. On Monday, 01:00 costs 0.21 and 10:00 costs 1.10. */
async function startMeteredHome() {
  const { home } = await startPricedHome();
  await recordReadings(home, [
    [SUNDAY, '23:00', 5],
    [MONDAY, '01:00', 8],
    [MONDAY, '10:00', 2, true],
  ]);
  return home;
}

describe('consumption', () => {
  it("gives each hour of today its kWh times that hour's price", async () => {
    const { buckets } = await getConsumption(await startMeteredHome());

    expect(buckets).toHaveLength(24);
    expect([buckets[0], buckets[1], buckets[10]]).toMatchObject([
      { start: getInstant(MONDAY, '00:00'), kWh: null, pricePerKwh: 1, cost: null },
      { kWh: 8, pricePerKwh: 0.21, cost: 1.68, isEstimated: false },
      { kWh: 2, pricePerKwh: 1.1, cost: 2.2, isEstimated: true },
    ]);
  });

  it('sums a week from Monday by local day, with the price weighted by consumption', async () => {
    const week = await getConsumption(await startMeteredHome(), 'period=week&day=2027-01-17');

    expect(week).toMatchObject({
      firstDay: MONDAY,
      lastDay: '2027-01-17',
      totalKwh: 10,
      totalCost: 3.88,
      peakHour: { hourStart: getInstant(MONDAY, '01:00'), kWh: 8 },
      hasEarlierReadings: true,
    });
    expect(week.buckets[0]).toMatchObject({ kWh: 10, pricePerKwh: 0.388, isEstimated: true });
  });

  it('gives an hour with no price no cost, and counts it in the total', async () => {
    const month = await getConsumption(await startMeteredHome(), 'period=month');

    expect(month).toMatchObject({
      totalKwh: 15,
      totalCost: 3.88,
      unpricedHourCount: 1,
      hasEarlierReadings: false,
    });
    expect(month.buckets).toHaveLength(31);
    expect(month.buckets[9]).toMatchObject({ kWh: 5, pricePerKwh: null, cost: null });
  });

  it("computes costs from the home's tariff", async () => {
    const home = await startMeteredHome();

    await setTariff(home, { contract: { model: 'fixed', pricePerKwh: '0,40' }, vatPercent: '25' });

    expect(await getConsumption(home, 'period=month')).toMatchObject({
      totalCost: 7.5,
      unpricedHourCount: 0,
      basis: { model: 'fixed', includesVat: true },
    });
  });

  it('has 23 and 25 hours on the days that the clocks change', async () => {
    const { home } = await startHome();

    expect((await getConsumption(home, 'day=2026-03-29')).buckets).toHaveLength(23);
    expect((await getConsumption(home, 'day=2026-10-25')).buckets).toHaveLength(25);
  });

  it('replaces an earlier reading of the same hour', async () => {
    const home = await startMeteredHome();

    await recordReadings(home, [[MONDAY, '10:00', 3]]);

    expect((await getConsumption(home)).buckets[10]).toMatchObject({ kWh: 3, isEstimated: false });
  });

  it('ignores readings for a future hour or for no clock hour', async () => {
    const { home } = await startHome();

    await recordReadings(home, [
      [MONDAY, '22:00', 3],
      [MONDAY, '05:30', 3],
    ]);

    expect(await getConsumption(home)).toMatchObject({ totalKwh: 0, peakHour: null });
  });

  it('refuses a day outside the supported years', async () => {
    const { home, api } = await startHome();

    const { body } = await api.get(`${home.path}/consumption?period=month&day=9999-12-31`);

    expect(body.detail).toBe('day must be in the years 2000 to 2099, received 9999-12-31');
  });
});
