import { boolean, mysqlTable } from 'drizzle-orm/mysql-core';
import { codeColumn, idColumn, instantColumn, jsonColumn, textColumn } from '../../db/columns.js';
import { homeIdColumn } from '../homes/tables.js';
import type { Automation } from './schemas.js';

export const automations = mysqlTable('automations', {
  id: idColumn().primaryKey(),
  homeId: homeIdColumn(),
  name: textColumn({ length: 80 }).notNull(),
  enabled: boolean().notNull(),
  trigger: jsonColumn<Automation['trigger']>().notNull(),
  actions: jsonColumn<Automation['actions']>().notNull(),
  disabledReason: codeColumn<NonNullable<Automation['disabledReason']>>(),
  lastRun: instantColumn(),
  lastOutcome: codeColumn<NonNullable<Automation['lastOutcome']>>(),
});
