import { boolean, index, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { codeColumn, idColumn, instantColumn, textColumn } from '../../db/columns.js';
import { homeIdColumn } from '../homes/tables.js';
import { userIdColumn } from '../users/tables.js';

export const associations = mysqlTable('associations', {
  id: idColumn().primaryKey(),
  name: textColumn({ length: 80 }).notNull(),
  joinCode: textColumn({ length: 8 }).notNull().unique('associations_join_code'),
});
export type AssociationRow = typeof associations.$inferSelect;

function associationIdColumn() {
  return idColumn()
    .notNull()
    .references(() => associations.id, { onDelete: 'cascade' });
}

export const managers = mysqlTable(
  'managers',
  {
    associationId: associationIdColumn(),
    userId: userIdColumn().notNull(),
    /** Anyone can add any address, so the name is private until its user opens the association. */
    isNameShared: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.associationId, table.userId] })],
);

export const units = mysqlTable('units', {
  id: idColumn().primaryKey(),
  associationId: associationIdColumn(),
  homeId: homeIdColumn().unique('units_home'),
  name: textColumn({ length: 80 }).notNull(),
  joinedAt: instantColumn().notNull(),
  /** The unit has silenced this forwarded alarm and all earlier ones. */
  silencedThroughId: idColumn(),
  /** When its members were last told of smoke in the building; null after the all-clear. */
  smokeNotifiedAt: instantColumn(),
  /** Managers were told of smoke in this unit and have not had the all-clear. */
  areManagersAlerted: boolean().notNull().default(false),
  waterCheckRequestedAt: instantColumn(),
});
export type UnitRow = typeof units.$inferSelect;

/** One row per forwarded trigger. */
export const forwardedAlarms = mysqlTable(
  'forwarded_alarms',
  {
    id: idColumn().primaryKey(),
    associationId: associationIdColumn(),
    unitId: idColumn()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    alarmId: idColumn().notNull(),
    unitName: textColumn({ length: 80 }).notNull(),
    type: codeColumn<'leak' | 'smoke'>().notNull(),
    roomName: textColumn({ length: 80 }),
    raisedAt: instantColumn().notNull(),
    isOver: boolean().notNull(),
    isSilenced: boolean().notNull(),
    /** For smoke, the latest time until which other units are alerted. */
    relayUntil: instantColumn().notNull(),
  },
  (table) => [
    index('forwarded_alarms_feed').on(table.associationId, table.raisedAt, table.id),
    index('forwarded_alarms_ongoing').on(table.associationId, table.isOver),
    index('forwarded_alarms_alarm').on(table.alarmId),
  ],
);
export type ForwardedAlarmRow = typeof forwardedAlarms.$inferSelect;
