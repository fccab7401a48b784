import { createReadStream } from 'node:fs';
import type { PriceArea } from '../../contract/primitives.js';
import { getMarketDay } from './marketDays.js';
import {
  describeIncompleteDay,
  groupPricesByDay,
  type GroupedPrices,
  type PriceDay,
} from './priceDays.js';
import { parsePricePoints } from './pricePoints.js';

const FETCH_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 2_000_000;
const MAX_FILE_BYTES = 100_000_000;

async function readBytes(stream: AsyncIterable<Uint8Array>, maxByteCount: number): Promise<Buffer> {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) throw new Error(`Prices must be at most ${maxByteCount} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export async function readPriceFile(path: string): Promise<GroupedPrices> {
  const bytes = await readBytes(createReadStream(path), MAX_FILE_BYTES);
  return groupPricesByDay(parsePricePoints(bytes));
}

/** Throws unless the source returns the whole day. Rows of other days and areas are ignored. */
export async function fetchPriceDay(
  urlTemplate: string,
  area: PriceArea,
  day: string,
  timeoutMs = FETCH_TIMEOUT_MS,
): Promise<PriceDay> {
  const url = urlTemplate.replaceAll('{area}', area).replaceAll('{date}', day);
  const { ok, status, body } = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (!ok || !body) {
    await body?.cancel();
    throw new Error(`The price source responded with status ${status}`);
  }
  const points = parsePricePoints(await readBytes(body, MAX_RESPONSE_BYTES));
  const { completeDays, incompleteDays } = groupPricesByDay(
    points.filter((point) => point.area === area && getMarketDay(point.start) === day),
  );
  if (completeDays[0]) return completeDays[0];
  throw new Error(
    incompleteDays[0] ? describeIncompleteDay(incompleteDays[0]) : `No row is for ${area} ${day}`,
  );
}
