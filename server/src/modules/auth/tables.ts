import { int, mysqlTable } from 'drizzle-orm/mysql-core';
import type { Language } from '../../contract/primitives.js';
import { codeColumn, idColumn, instantColumn, textColumn } from '../../db/columns.js';
import { userIdColumn } from '../users/tables.js';

export const signInCodes = mysqlTable('sign_in_codes', {
  email: textColumn({ length: 254 }).primaryKey(),
  codeHash: textColumn({ length: 64 }).notNull(),
  language: codeColumn<Language>().notNull(),
  failedAttemptCount: int().notNull(),
  expiresAt: instantColumn().notNull(),
});

export const sessions = mysqlTable('sessions', {
  id: idColumn().primaryKey(),
  userId: userIdColumn().notNull(),
  /** The expiry of the session's latest token. */
  expiresAt: instantColumn().notNull(),
});
