import { mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { codeColumn, idColumn, jsonColumn, textColumn } from '../../db/columns.js';
import { homeIdColumn } from '../homes/tables.js';
import { rooms } from '../rooms/tables.js';
import type { Device, DeviceCondition, DeviceType } from './schemas.js';

export const devices = mysqlTable(
  'devices',
  {
    id: idColumn().primaryKey(),
    homeId: homeIdColumn(),
    roomId: idColumn().references(() => rooms.id, { onDelete: 'set null' }),
    externalId: textColumn({ length: 64 }).notNull(),
    type: codeColumn<DeviceType>().notNull(),
    name: textColumn({ length: 80 }).notNull(),
    hardware: jsonColumn<Pick<Device, 'vendor' | 'model' | 'capabilities'>>().notNull(),
    polarity: codeColumn<NonNullable<Device['polarity']>>(),
    lastTest: jsonColumn<NonNullable<Device['lastTest']>>(),
    /** Null until the home's current hub has reported the device. */
    lastReport: jsonColumn<DeviceCondition>(),
  },
  (table) => [unique('devices_external_id').on(table.homeId, table.externalId, table.type)],
);
