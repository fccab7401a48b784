import { describe, expect, it } from 'vitest';
import { groupPricesByDay } from '../../src/modules/prices/priceDays.js';
import { parsePricePoints } from '../../src/modules/prices/pricePoints.js';
import { buildPriceRows, getInstant, MONDAY } from './priceSource.js';

const ROWS = buildPriceRows(MONDAY);

function parseText(text) {
  return groupPricesByDay(parsePricePoints(Buffer.from(text)));
}

function parseRows(rows) {
  return parseText(JSON.stringify(rows));
}

function parseWithSecondRow(fields) {
  return parseRows(ROWS.with(1, { ...ROWS[1], ...fields }));
}

describe('price data', () => {
  it.each([
    ['2026-03-29', 23],
    [MONDAY, 24],
    ['2026-10-25', 25],
  ])('reads %s as %i hours', (day, expectedCount) => {
    expect(parseRows(buildPriceRows(day)).completeDays[0].hours).toHaveLength(expectedCount);
  });

  it('gives an hour the mean of its 15-minute prices, zero and negative ones included', () => {
    const rows = buildPriceRows(MONDAY, {
      stepMinutes: 15,
      getPrice: (index) => [-1, 0, 0.2, 0.4][index % 4],
    });

    const { hours } = parseRows(rows).completeDays[0];

    expect(hours.map((hour) => hour.pricePerKwh)).toEqual(Array(24).fill(-0.1));
  });

  it('treats a day that lacks a quarter hour as incomplete', () => {
    const rows = buildPriceRows(MONDAY, { stepMinutes: 15 }).toSpliced(5, 1);

    expect(parseRows(rows)).toEqual({
      completeDays: [],
      incompleteDays: [
        { area: 'NO1', day: MONDAY, firstGapMs: Date.parse(getInstant(MONDAY, '01:15')) },
      ],
    });
  });

  it('accepts rows in any order, and repeated rows', () => {
    expect(parseRows([...ROWS.toReversed(), ...ROWS])).toEqual(parseRows(ROWS));
  });

  it('accepts a byte order mark', () => {
    expect(parseText(`\uFEFF${JSON.stringify(ROWS)}`)).toEqual(parseRows(ROWS));
  });

  it.each([
    { area: ' no1 ' },
    { pricePerKwh: '0,21' },
    { start: '2027-01-11T01:00:00+01:00' },
    { start: '2027-01-11T01:00:00+0100' },
    { start: '2027-01-11 01:00+01' },
    { currency: 'NOK' },
  ])('reads a row with %j like the plain form', (fields) => {
    expect(parseWithSecondRow(fields)).toEqual(parseRows(ROWS));
  });

  it.each([
    [{ area: 'SE3' }, 'area must be one of NO1, NO2, NO3, NO4, NO5, received "SE3"'],
    [{ pricePerKwh: null }, 'pricePerKwh must be NOK per kWh between -20 and 100, received null'],
    [{ pricePerKwh: '' }, 'pricePerKwh must be NOK per kWh between -20 and 100, received ""'],
    [{ pricePerKwh: 920 }, 'pricePerKwh must be NOK per kWh between -20 and 100, received 920'],
    [
      { start: '2027-01-11T01:00:00' },
      'start must be an ISO 8601 time in this century with a UTC offset',
    ],
    [{ end: ROWS[1].start }, 'end must be 15, 30 or 60 minutes after start, received 0 minutes'],
    [
      { start: getInstant(MONDAY, '01:10'), end: getInstant(MONDAY, '02:10') },
      'start must be a multiple of 60 minutes',
    ],
    [{ ...ROWS[0], pricePerKwh: 2 }, 'pricePerKwh 2 conflicts with 1 in row 1'],
  ])('refuses %j with the row and the cause', (fields, expectedCause) => {
    expect(() => parseWithSecondRow(fields)).toThrow(`Row 2: ${expectedCause}`);
  });

  it.each([
    ['area;start;end', 'Prices must be JSON'],
    ['{"prices":[]}', 'Prices must be a non-empty array'],
    ['[]', 'Prices must be a non-empty array'],
    ['[0.92]', 'Row 1: must be an object, received 0.92'],
  ])('refuses the text %s', (text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });
});
