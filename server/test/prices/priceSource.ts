import { once } from 'node:events';
import { createServer } from 'node:http';
import { TZDate } from '@date-fns/tz';
import { onTestFinished } from 'vitest';
import { readBody } from '../support/apiClient.js';
import { startHome } from '../support/builders.js';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';

/** Converts a time on a winter day in Oslo to UTC. */
export function getInstant(day, time) {
  return new Date(`${day}T${time}+01:00`).toISOString();
}

/** 1.00 to 1.23 through the day, except that 01:00 to 05:00 cost 0.21 to 0.24. */
function getDefaultPrice(hour) {
  return ((hour >= 1 && hour < 5 ? 20 : 100) + hour) / 100;
}

/** `getPrice` receives the index of the row within the day. */
export function buildPriceRows(
  day,
  { getPrice = getDefaultPrice, area = 'NO1', stepMinutes = 60 } = {},
) {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  const startMs = new TZDate(year, month - 1, dayOfMonth, 'Europe/Oslo').getTime();
  const endMs = new TZDate(year, month - 1, dayOfMonth + 1, 'Europe/Oslo').getTime();
  const stepMs = stepMinutes * 60_000;
  return Array.from({ length: (endMs - startMs) / stepMs }, (_, index) => ({
    area,
    start: new Date(startMs + index * stepMs).toISOString(),
    end: new Date(startMs + (index + 1) * stepMs).toISOString(),
    pricePerKwh: getPrice(index),
  }));
}

/** `getRows(day, area)` may be async and can be replaced later. Undefined gives a 503. */
export async function startPriceSource(getRows = (day, area) => buildPriceRows(day, { area })) {
  const source = { getRows, requests: [] };
  const server = createServer(async (request, response) => {
    const [, area, day] = request.url.split('/');
    source.requests.push(`${area} ${day}`);
    const rows = await source.getRows(day, area);
    response.writeHead(rows === undefined ? 503 : 200).end(JSON.stringify(rows));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return Object.assign(source, { url: `http://127.0.0.1:${server.address().port}/{area}/{date}` });
}

/** Starts a home with a price source, by default on Monday at 17:00. */
export async function startPricedHome({ now = getInstant(MONDAY, '17:00'), getRows } = {}) {
  const source = await startPriceSource(getRows);
  return { ...(await startHome({ now, environment: { PRICE_SOURCE_URL: source.url } })), source };
}

export function getPrices(home, day?) {
  return readBody(home.admin.api.get(`${home.path}/prices${day ? `?day=${day}` : ''}`));
}

export async function setTariff(home, fields) {
  const tariff = { contract: { model: 'spot' }, gridFee: null, vatPercent: 0, ...fields };
  const body = await readBody(home.admin.api.put(`${home.path}/tariff`, tariff));
  await home.server.waitUntilIdle();
  return body;
}
