import { z } from 'zod';
import { formatTimestamp } from '../../calendar.js';
import { MINUTE_MS } from '../../clock.js';
import { PRICE_AREAS } from '../../contract/constants.js';
import { acceptNumericText, createNumberSchema } from '../../contract/inputs.js';
import { PriceAreaSchema } from '../../contract/primitives.js';

const DURATIONS_MINUTES = [15, 30, 60];
/** Wider than the exchange's own price limits, so a value outside it is in another unit. */
const PRICE_RANGE = { min: -20, max: 100 };
const MAX_QUOTED_LENGTH = 60;

/** Databases and strftime write `2025-01-10 23:00+01` and `2025-01-10T23:00:00+0100`. */
function normalizeTimestamp(text: string): string {
  return text
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/[+-]\d\d$/, '$&00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

const TimestampSchema = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite(normalizeTimestamp)
  .pipe(z.iso.datetime({ offset: true }))
  .refine((text) => text.startsWith('20'))
  .transform(Date.parse);

const PricePointSchema = z.object({
  area: z.string().trim().toUpperCase().pipe(PriceAreaSchema),
  start: TimestampSchema,
  end: TimestampSchema,
  pricePerKwh: acceptNumericText(createNumberSchema(PRICE_RANGE)),
});

export type PricePoint = z.infer<typeof PricePointSchema> & { rowNumber: number };

const TIMESTAMP_FORMAT =
  'an ISO 8601 time in this century with a UTC offset, such as 2025-01-10T23:00:00Z';
const FORMAT_BY_FIELD: Record<string, string> = {
  area: `one of ${PRICE_AREAS.join(', ')}`,
  start: TIMESTAMP_FORMAT,
  end: TIMESTAMP_FORMAT,
  pricePerKwh: `NOK per kWh between ${PRICE_RANGE.min} and ${PRICE_RANGE.max}`,
};

function quoteValue(value: unknown): string {
  if (value === undefined) return 'no value';
  const text = JSON.stringify(value);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function describeInvalidRow(row: unknown, { issues }: z.ZodError): string {
  const fields = z.record(z.string(), z.unknown()).safeParse(row).data;
  if (!fields) return `must be an object, received ${quoteValue(row)}`;
  const field = String(issues[0]?.path[0]);
  return `${field} must be ${FORMAT_BY_FIELD[field]}, received ${quoteValue(fields[field])}`;
}

function parseRow(row: unknown, rowNumber: number): PricePoint {
  const { data: point, error } = PricePointSchema.safeParse(row);
  if (error) throw new Error(`Row ${rowNumber}: ${describeInvalidRow(row, error)}`);
  const durationMinutes = (point.end - point.start) / MINUTE_MS;
  if (!DURATIONS_MINUTES.includes(durationMinutes)) {
    throw new Error(
      `Row ${rowNumber}: end must be 15, 30 or 60 minutes after start, received ${durationMinutes} minutes`,
    );
  }
  if (point.start % (durationMinutes * MINUTE_MS) !== 0) {
    throw new Error(
      `Row ${rowNumber}: start must be a multiple of ${durationMinutes} minutes, received ${formatTimestamp(point.start)}`,
    );
  }
  return { ...point, rowNumber };
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const reason = String(error).replace(/\s+/g, ' ');
    throw new Error(`Prices must be JSON in UTF-8 (${reason})`, { cause: error });
  }
}

/** Throws at the first invalid row. Rows are the elements of the array, numbered from 1. */
export function parsePricePoints(bytes: Uint8Array): PricePoint[] {
  const rows = parseJson(bytes);
  if (!Array.isArray(rows) || rows.length === 0) {
    throw new Error(
      `Prices must be a non-empty array of {area, start, end, pricePerKwh}, received ${quoteValue(rows)}`,
    );
  }
  return rows.map((row, index) => parseRow(row, index + 1));
}
