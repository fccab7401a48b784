import { boolean, double, index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { idColumn, instantColumn, jsonColumn, textColumn } from '../../db/columns.js';
import { devices } from '../devices/tables.js';
import { homeIdColumn } from '../homes/tables.js';
import type { EnergyPlan, EnergySchedule, LivePower } from './schemas.js';

export const energyRules = mysqlTable('energy_rules', {
  id: idColumn().primaryKey(),
  homeId: homeIdColumn(),
  deviceId: idColumn()
    .notNull()
    .unique('energy_rules_device')
    .references(() => devices.id, { onDelete: 'cascade' }),
  hoursNeeded: int().notNull(),
  deadline: textColumn({ length: 5 }).notNull(),
  enabled: boolean().notNull(),
  loadKw: double().notNull(),
  priority: int().notNull(),
  runNowUntil: instantColumn(),
  /** A deadline before this instant had other rule values, so it does not count as missed. */
  savedAt: instantColumn().notNull(),
});

export const powerLimits = mysqlTable('power_limits', {
  homeId: homeIdColumn().primaryKey(),
  maxKw: double(),
});

/** The run time that the hub has reported. */
export const loadRuns = mysqlTable(
  'load_runs',
  {
    homeId: homeIdColumn(),
    deviceId: idColumn().notNull(),
    startedAt: instantColumn().notNull(),
    endedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.homeId, table.deviceId, table.startedAt] }),
    index('load_runs_age').on(table.endedAt),
  ],
);

export type StoredPlan = Omit<EnergyPlan, 'suggestedOrder'>;

/** The latest planning result, as the app shows it and as the hub executes it. */
export const energyPlans = mysqlTable(
  'energy_plans',
  {
    homeId: homeIdColumn().primaryKey(),
    plan: jsonColumn<StoredPlan>().notNull(),
    schedule: jsonColumn<EnergySchedule>().notNull(),
    /** Null when no rule is enabled, and while a replanning job is pending. */
    replanAt: instantColumn(),
  },
  (table) => [index('energy_plans_due').on(table.replanAt)],
);

/** It has no foreign key, whose check would make each batch of reports wait for home locks. */
export const livePowerReports = mysqlTable('live_power_reports', {
  homeId: idColumn().primaryKey(),
  power: jsonColumn<LivePower>().notNull(),
});
