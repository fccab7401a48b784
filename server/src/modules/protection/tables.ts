import { mysqlTable } from 'drizzle-orm/mysql-core';
import { jsonColumn } from '../../db/columns.js';
import { homeIdColumn } from '../homes/tables.js';
import type { ProtectionSettings } from './schemas.js';

export const protectionSettings = mysqlTable('protection_settings', {
  homeId: homeIdColumn().primaryKey(),
  settings: jsonColumn<ProtectionSettings>().notNull(),
});
