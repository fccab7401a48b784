import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { fetchPriceDay } from '../../src/modules/prices/sources.js';
import { startInstance } from '../support/testServer.js';
import {
  buildPriceRows,
  getInstant,
  getPrices,
  MONDAY,
  startPricedHome,
  startPriceSource,
  TUESDAY,
} from './priceSource.js';

describe('price fetching', () => {
  it("fetches today's prices for a new home and marks the six cheapest hours", async () => {
    const { home } = await startPricedHome();

    const { items, status } = await getPrices(home);

    expect(status).toBe('available');
    expect(items).toEqual(
      buildPriceRows(MONDAY).map((row, hour) => ({ ...row, isCheap: hour < 6 })),
    );
  });

  it("fetches each day once, and tomorrow's prices from 13:15", async () => {
    const { server, home, source } = await startPricedHome({ now: getInstant(MONDAY, '13:05') });
    await server.advanceClock(9 * MINUTE_MS);
    expect((await getPrices(home, TUESDAY)).status).toBe('notPublished');

    await server.advanceClock(MINUTE_MS);

    expect((await getPrices(home, TUESDAY)).status).toBe('available');
    expect(source.requests).toEqual([`NO1 ${MONDAY}`, `NO1 ${TUESDAY}`]);
  });

  it('does not store an incomplete day, and fetches it again after 5 minutes', async () => {
    const { server, home, source } = await startPricedHome({
      getRows: (day) => buildPriceRows(day).slice(0, -1),
    });
    source.getRows = (day) => buildPriceRows(day);
    await server.advanceClock(4 * MINUTE_MS);
    expect(await getPrices(home)).toMatchObject({ status: 'missing', items: [] });

    await server.advanceClock(MINUTE_MS);

    expect((await getPrices(home)).items).toHaveLength(24);
  });

  it('logs the row and the cause of bad data, and stores the other day', async () => {
    const { server, home } = await startPricedHome({
      getRows: (day) =>
        buildPriceRows(day, { getPrice: (hour) => (day === TUESDAY && hour === 2 ? 'n/a' : 1) }),
    });

    expect(JSON.stringify(server.logs)).toContain('Row 3: pricePerKwh must be');
    expect((await getPrices(home, MONDAY)).status).toBe('available');
    expect((await getPrices(home, TUESDAY)).status).toBe('missing');
  });

  it('fetches today and the skipped days when the server starts after an outage', async () => {
    const { server, source } = await startPricedHome();
    await server.stopServer();
    server.clock.setTime(getInstant('2027-01-14', '09:01'));
    source.requests = [];

    await (await startInstance(server)).waitUntilIdle();

    expect(source.requests.sort()).toEqual(['NO1 2027-01-13', 'NO1 2027-01-14']);
  });
});

describe('fetchPriceDay', () => {
  it('ignores the rows of other days and areas', async () => {
    const { url } = await startPriceSource(() => [
      ...buildPriceRows(MONDAY),
      ...buildPriceRows(MONDAY, { area: 'NO2' }),
      ...buildPriceRows(TUESDAY, { area: 'NO2' }),
    ]);

    expect(await fetchPriceDay(url, 'NO2', TUESDAY)).toMatchObject({ area: 'NO2', day: TUESDAY });
  });

  it.each([
    ['an error status', () => undefined, 'status 503'],
    ['another day', () => buildPriceRows(TUESDAY), `No row is for NO1 ${MONDAY}`],
    ['an oversized body', () => 'x'.repeat(3_000_000), 'at most 2000000 bytes'],
  ])('fails when the source returns %s', async (_, getRows, expectedMessage) => {
    const { url } = await startPriceSource(getRows);

    await expect(fetchPriceDay(url, 'NO1', MONDAY)).rejects.toThrow(expectedMessage);
  });

  it('fails when the source does not respond within timeoutMs', async () => {
    const { url } = await startPriceSource(() => new Promise(() => {}));

    await expect(fetchPriceDay(url, 'NO1', MONDAY, 10)).rejects.toThrow('timeout');
  });
});
