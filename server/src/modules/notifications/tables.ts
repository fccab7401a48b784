import { mysqlTable } from 'drizzle-orm/mysql-core';
import { codeColumn, idColumn, instantColumn, textColumn } from '../../db/columns.js';
import { alarms } from '../alarms/tables.js';
import { sessions } from '../auth/tables.js';
import { userIdColumn } from '../users/tables.js';
import type { Delivery } from './schemas.js';

export const pushRegistrations = mysqlTable('push_registrations', {
  token: textColumn({ length: 255 }).primaryKey(),
  sessionId: idColumn()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  userId: userIdColumn().notNull(),
});

/** The timeline of who has been notified of an alarm. */
export const deliveries = mysqlTable('deliveries', {
  id: idColumn().primaryKey(),
  alarmId: idColumn()
    .notNull()
    .references(() => alarms.id, { onDelete: 'cascade' }),
  audience: codeColumn<Delivery['audience']>().notNull(),
  /** Set for a member, so that deleting the account deletes the name. */
  userId: userIdColumn(),
  recipientName: textColumn({ length: 254 }),
  channel: codeColumn<Delivery['channel']>().notNull(),
  status: codeColumn<Delivery['status']>().notNull(),
  at: instantColumn().notNull(),
});
