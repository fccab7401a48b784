import { int, mysqlTable } from 'drizzle-orm/mysql-core';
import { idColumn, textColumn } from '../../db/columns.js';
import { homeIdColumn } from '../homes/tables.js';

export const contacts = mysqlTable('contacts', {
  id: idColumn().primaryKey(),
  homeId: homeIdColumn(),
  name: textColumn({ length: 80 }).notNull(),
  phone: textColumn({ length: 20 }).notNull(),
  order: int().notNull(),
});
