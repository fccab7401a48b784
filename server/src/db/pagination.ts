/** Keyset pagination over `(instant, id)`, newest first. */
import { and, lt, lte, or, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { z } from 'zod';
import { IdSchema, InstantSchema } from '../contract/primitives.js';
import { createFieldError, createValidationError } from '../http/problemError.js';

const CursorSchema = z.tuple([InstantSchema, IdSchema]);

export function createCursorCondition(
  cursor: string | undefined,
  instantColumn: MySqlColumn,
  idColumn: MySqlColumn,
): SQL | undefined {
  if (!cursor) return undefined;
  const { data } = CursorSchema.safeParse(cursor.split('_'));
  if (!data) {
    throw createValidationError([
      createFieldError('cursor', 'invalid', 'must be the nextCursor of a page'),
    ]);
  }
  const instant = new Date(data[0]);
  return and(lte(instantColumn, instant), or(lt(instantColumn, instant), lt(idColumn, data[1])));
}

/** `candidates` has more than `limit` items when another page follows. */
export function createPage<Item extends { id: string }>(
  candidates: Item[],
  limit: number,
  getInstant: (item: Item) => string,
): { items: Item[]; nextCursor?: string } {
  const items = candidates.slice(0, limit);
  const lastItem = items.at(-1);
  if (!lastItem || candidates.length <= limit) return { items };
  return { items, nextCursor: `${getInstant(lastItem)}_${lastItem.id}` };
}
