import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { codeColumn, idColumn, instantColumn, jsonColumn, textColumn } from '../../db/columns.js';
import type { DeviceType } from '../devices/schemas.js';
import { homeIdColumn } from '../homes/tables.js';
import type { EventDetails, HistoryCategory } from './schemas.js';

export const historyEvents = mysqlTable(
  'history_events',
  {
    id: idColumn().primaryKey(),
    homeId: homeIdColumn(),
    at: instantColumn().notNull(),
    category: codeColumn<HistoryCategory>().notNull(),
    deviceId: idColumn(),
    deviceType: codeColumn<DeviceType>(),
    deviceName: textColumn({ length: 80 }),
    roomName: textColumn({ length: 80 }),
    actorId: idColumn(),
    details: jsonColumn<EventDetails>().notNull(),
  },
  (table) => [
    index('history_events_time').on(table.homeId, table.at, table.id),
    index('history_events_category').on(table.homeId, table.category, table.at, table.id),
    index('history_events_device').on(
      table.homeId,
      table.deviceId,
      table.at,
      table.id,
      table.category,
    ),
  ],
);
