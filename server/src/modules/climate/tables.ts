import { double, index, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { codeColumn, idColumn, instantColumn } from '../../db/columns.js';
import type { DeviceType } from '../devices/schemas.js';
import { rooms } from '../rooms/tables.js';

/** The last values that each device reported in each 15-minute interval. */
export const climateSamples = mysqlTable(
  'climate_samples',
  {
    roomId: idColumn()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    at: instantColumn().notNull(),
    deviceId: idColumn().notNull(),
    deviceType: codeColumn<DeviceType>().notNull(),
    tempC: double(),
    co2: double(),
    humidity: double(),
  },
  (table) => [
    primaryKey({ columns: [table.roomId, table.at, table.deviceId] }),
    index('climate_samples_age').on(table.at),
  ],
);
