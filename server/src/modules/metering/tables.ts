import { boolean, double, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { instantColumn } from '../../db/columns.js';
import { homeIdColumn } from '../homes/tables.js';

export const meterReadings = mysqlTable(
  'meter_readings',
  {
    homeId: homeIdColumn(),
    hourStart: instantColumn().notNull(),
    kWh: double('kwh').notNull(),
    isEstimated: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.hourStart] })],
);
