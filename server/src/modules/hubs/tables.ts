import { boolean, index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { idColumn, instantColumn, jsonColumn, textColumn } from '../../db/columns.js';
import { homes } from '../homes/tables.js';
import type { HomeStatus } from './schemas.js';

export const hubs = mysqlTable(
  'hubs',
  {
    serial: idColumn().primaryKey(),
    /** Null once the secret is revoked. */
    secretHash: textColumn({ length: 64 }),
    homeId: idColumn()
      .unique('hubs_home')
      .references(() => homes.id),
    wasClaimed: boolean().notNull().default(false),
    firmware: textColumn({ length: 40 }).notNull(),
    configVersion: int().notNull().default(0),
    status: jsonColumn<HomeStatus>(),
    /** The server instance that holds the hub's socket; null while the hub is offline. */
    instanceId: idColumn(),
    lastSeen: instantColumn(),
    /** Null while the hub is online and after the alarm has been raised. */
    offlineAlarmDueAt: instantColumn(),
  },
  (table) => [
    index('hubs_instance').on(table.instanceId, table.lastSeen),
    index('hubs_offline_alarm').on(table.offlineAlarmDueAt),
  ],
);

/** The events that have been applied, so that a resent one is skipped. */
export const hubEventReceipts = mysqlTable(
  'hub_event_receipts',
  {
    serial: idColumn().notNull(),
    eventId: idColumn().notNull(),
    receivedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.serial, table.eventId] }),
    index('hub_event_receipts_age').on(table.receivedAt),
  ],
);
