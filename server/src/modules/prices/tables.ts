import { date, double, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import type { PriceArea } from '../../contract/primitives.js';
import { codeColumn, instantColumn, jsonColumn } from '../../db/columns.js';
import { homeIdColumn } from '../homes/tables.js';
import type { Tariff } from './schemas.js';

/** Holds complete market days only. */
export const spotPrices = mysqlTable(
  'spot_prices',
  {
    area: codeColumn<PriceArea>().notNull(),
    hourStart: instantColumn().notNull(),
    pricePerKwh: double().notNull(),
  },
  (table) => [primaryKey({ columns: [table.area, table.hourStart] })],
);

/** The market days whose first fetch has finished, with or without a result. */
export const priceFetchAttempts = mysqlTable(
  'price_fetch_attempts',
  { area: codeColumn<PriceArea>().notNull(), day: date({ mode: 'string' }).notNull() },
  (table) => [primaryKey({ columns: [table.area, table.day] })],
);

/** One row per version, which applies until the next `validFrom`. */
export const tariffs = mysqlTable(
  'tariffs',
  {
    homeId: homeIdColumn(),
    validFrom: instantColumn().notNull(),
    createdAt: instantColumn().notNull(),
    tariff: jsonColumn<Tariff>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.validFrom] })],
);
