import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/clock.js';
import { DEFAULT_TARIFF, getEffectivePrice } from '../../src/modules/prices/tariff.js';
import { startHome } from '../support/builders.js';
import { getPrices, setTariff, TUESDAY } from './priceSource.js';

const SUPPORT = { model: 'spotWithSupport', thresholdPerKwh: 0.75, sharePercent: 90 };
const FIXED = { model: 'fixed', pricePerKwh: 0.4 };
const GRID_FEE = {
  dayPerKwh: 0.4,
  nightPerKwh: 0.2,
  nightStartHour: 22,
  nightEndHour: 6,
  isNightRateOnWeekends: false,
};

function getPrice(fields, spotPrice, time = '2027-01-11T12:00+01:00') {
  const hour = { startMs: Date.parse(time), timezone: 'Europe/Oslo', spotPrice };
  return getEffectivePrice({ ...DEFAULT_TARIFF, ...fields }, hour);
}

describe('getEffectivePrice', () => {
  it.each([
    ['is the spot price by default', {}, -0.12345, -0.12345],
    ['subtracts the supported share above the threshold', { contract: SUPPORT }, 2.75, 0.95],
    ['subtracts no support below the threshold', { contract: SUPPORT }, 0.5, 0.5],
    ['ignores the spot price under a fixed contract', { contract: FIXED }, 3, 0.4],
    [
      'is unknown with no spot price',
      { contract: SUPPORT, gridFee: GRID_FEE },
      undefined,
      undefined,
    ],
    ['adds VAT to the sum of price and grid fee', { gridFee: GRID_FEE, vatPercent: 25 }, 1, 1.75],
  ])('%s', (_, fields, spotPrice, expectedPrice) => {
    expect(getPrice(fields, spotPrice)).toBe(expectedPrice);
  });

  it.each([
    ['2027-01-11T05:00+01:00', {}, 0.2],
    ['2027-01-11T06:00+01:00', {}, 0.4],
    ['2027-01-11T21:00+01:00', {}, 0.4],
    ['2027-07-12T22:00+02:00', {}, 0.2],
    ['2027-01-11T23:00+01:00', { nightStartHour: 0 }, 0.4],
    ['2027-01-09T12:00+01:00', {}, 0.4],
    ['2027-01-09T12:00+01:00', { isNightRateOnWeekends: true }, 0.2],
  ])('at %s with %j, adds a grid fee of %d', (time, fields, expectedFee) => {
    expect(getPrice({ gridFee: { ...GRID_FEE, ...fields } }, 0, time)).toBe(expectedFee);
  });
});

describe('tariff', () => {
  it('is stored', async () => {
    const { home, api } = await startHome();
    const tariff = { contract: SUPPORT, gridFee: GRID_FEE, vatPercent: 25 };

    await setTariff(home, tariff);

    expect((await api.get(`${home.path}/tariff`)).body).toEqual(tariff);
  });

  it("gives a fixed-price home tomorrow's prices, with no hour marked as cheap", async () => {
    const { home } = await startHome();

    await setTariff(home, { contract: FIXED });

    expect(await getPrices(home, TUESDAY)).toMatchObject({
      status: 'available',
      items: Array(24).fill({ pricePerKwh: 0.4, isCheap: false }),
    });
  });
});

describe('tariff history', () => {
  function setFixedPrice(home, pricePerKwh) {
    return setTariff(home, { contract: { model: 'fixed', pricePerKwh } });
  }

  async function listDistinctPrices(home, day) {
    const { items } = await getPrices(home, day);
    return [...new Set(items.map((item) => item.pricePerKwh))];
  }

  /** The price is set to 0.40 on 11 January and to 0.50 on 13 January. */
  async function startHomeWithChangedTariff() {
    const { server, home } = await startHome();
    await setFixedPrice(home, 0.4);
    await server.advanceClock(2 * DAY_MS);
    await setFixedPrice(home, 0.5);
    return { server, home };
  }

  it('applies the first tariff to earlier days', async () => {
    const { home } = await startHome();

    await setFixedPrice(home, 0.4);

    expect(await listDistinctPrices(home, '2026-12-01')).toEqual([0.4]);
  });

  it('applies a change from the local midnight before it', async () => {
    const { home } = await startHomeWithChangedTariff();

    expect(await listDistinctPrices(home, '2027-01-12')).toEqual([0.4]);
    expect(await listDistinctPrices(home, '2027-01-13')).toEqual([0.5]);
  });

  it('replaces the first tariff with a correction made within 24 hours', async () => {
    const { server, home } = await startHome();
    await setFixedPrice(home, 4);
    await server.advanceClock(23 * HOUR_MS);

    await setFixedPrice(home, 0.4);

    expect(await listDistinctPrices(home, '2026-12-01')).toEqual([0.4]);
  });

  it('replaces only the latest change with a correction', async () => {
    const { server, home } = await startHomeWithChangedTariff();
    await server.advanceClock(23 * HOUR_MS);

    await setFixedPrice(home, 0.6);

    expect(await listDistinctPrices(home, '2027-01-12')).toEqual([0.4]);
    expect(await listDistinctPrices(home, '2027-01-13')).toEqual([0.6]);
  });

  it('states the price basis that applied on the day', async () => {
    const { home } = await startHomeWithChangedTariff();

    await setTariff(home, { contract: SUPPORT });

    expect((await getPrices(home, '2027-01-12')).basis.model).toBe('fixed');
  });
});
