import { boolean, mysqlTable } from 'drizzle-orm/mysql-core';
import { idColumn, textColumn } from '../../db/columns.js';
import { homeIdColumn } from '../homes/tables.js';

export const rooms = mysqlTable('rooms', {
  id: idColumn().primaryKey(),
  homeId: homeIdColumn(),
  name: textColumn({ length: 80 }).notNull(),
  isFrostWarningEnabled: boolean().notNull(),
});
