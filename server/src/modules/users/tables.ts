import { mysqlTable } from 'drizzle-orm/mysql-core';
import type { Language } from '../../contract/primitives.js';
import { codeColumn, idColumn, instantColumn, jsonColumn, textColumn } from '../../db/columns.js';
import type { User } from './schemas.js';

export const users = mysqlTable('users', {
  id: idColumn().primaryKey(),
  email: textColumn({ length: 254 }).notNull().unique('users_email'),
  displayName: textColumn({ length: 80 }).notNull(),
  phone: textColumn({ length: 20 }),
  language: codeColumn<Language>().notNull(),
  preferences: jsonColumn<User['preferences']>().notNull(),
  createdAt: instantColumn().notNull(),
});

export function userIdColumn() {
  return idColumn().references(() => users.id, { onDelete: 'cascade' });
}
