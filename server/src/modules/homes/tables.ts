import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import type { PriceArea } from '../../contract/primitives.js';
import { codeColumn, idColumn, jsonColumn, textColumn } from '../../db/columns.js';
import { users } from '../users/tables.js';
import type { Home } from './schemas.js';

export const homes = mysqlTable(
  'homes',
  {
    id: idColumn().primaryKey(),
    name: textColumn({ length: 80 }).notNull(),
    address: textColumn({ length: 200 }).notNull(),
    timezone: textColumn({ length: 64 }).notNull(),
    priceArea: codeColumn<PriceArea>().notNull(),
    coordinates: jsonColumn<NonNullable<Home['coordinates']>>(),
    /** Mirrors the home's row in `units`, which saves a query on each alarm and hub connection. */
    associationId: idColumn(),
    ownerId: idColumn()
      .notNull()
      .references(() => users.id),
  },
  (table) => [index('homes_price_area').on(table.priceArea)],
);

export function homeIdColumn() {
  return idColumn()
    .notNull()
    .references(() => homes.id, { onDelete: 'cascade' });
}
