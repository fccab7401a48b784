import { sql } from 'drizzle-orm';
import { boolean, index, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { codeColumn, idColumn, instantColumn, jsonColumn, textColumn } from '../../db/columns.js';
import { homeIdColumn } from '../homes/tables.js';
import type { Alarm, AlarmType } from './schemas.js';

export const alarms = mysqlTable(
  'alarms',
  {
    id: idColumn().primaryKey(),
    homeId: homeIdColumn(),
    deviceId: idColumn(),
    deviceName: textColumn({ length: 80 }),
    roomName: textColumn({ length: 80 }),
    type: codeColumn<AlarmType>().notNull(),
    state: codeColumn<Alarm['state']>().notNull(),
    raisedAt: instantColumn().notNull(),
    triggerId: idColumn().notNull(),
    triggeredAt: instantColumn().notNull(),
    clearedAt: instantColumn(),
    /** The latest trigger arrived long after its cause had cleared, so it escalates nothing. */
    isStale: boolean().notNull(),
    silencedAt: instantColumn(),
    ackBy: idColumn(),
    acknowledgedAt: instantColumn(),
    resolvedBy: idColumn(),
    resolvedAt: instantColumn(),
    note: textColumn({ length: 1000 }),
    forwarded: boolean().notNull(),
    offlineCause: codeColumn<NonNullable<Alarm['offlineCause']>>(),
    shutoff: jsonColumn<NonNullable<Alarm['shutoff']>>(),
    /** Set on the smoke alarms that keep the home's escalation running. */
    escalatesAt: instantColumn(),
    /** When the latest notification of a trigger was or will be due. */
    notifyAt: instantColumn().notNull(),
    /** Null once resolved, so that the unique index allows one open alarm per source and type. */
    openSource: idColumn().generatedAlwaysAs(
      sql`if(resolved_at is null, coalesce(device_id, offline_cause, type), null)`,
      { mode: 'stored' },
    ),
  },
  (table) => [
    unique('alarms_open').on(table.homeId, table.openSource, table.type),
    index('alarms_time').on(table.homeId, table.triggeredAt, table.id),
    index('alarms_type').on(table.homeId, table.type, table.triggeredAt, table.id),
    index('alarms_device').on(table.homeId, table.deviceId, table.type, table.id),
  ],
);

export type AlarmRow = Omit<typeof alarms.$inferSelect, 'openSource'>;

export const escalations = mysqlTable('escalations', {
  homeId: homeIdColumn().primaryKey(),
  /** Lets the alarm centre match an all-clear with its alarm. */
  id: idColumn().notNull(),
  alertedContacts: jsonColumn<{ name: string; phone: string }[]>().notNull(),
  isAlarmCentreAlerted: boolean().notNull(),
  /** When the last contact was messaged. */
  completedAt: instantColumn(),
});
export type EscalationRow = typeof escalations.$inferSelect;
