import { index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { codeColumn, instantColumn, textColumn } from '../../db/columns.js';

export const rateLimits = mysqlTable(
  'rate_limits',
  {
    name: codeColumn().notNull(),
    subject: textColumn({ length: 254 }).notNull(),
    attemptCount: int().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.name, table.subject] }),
    index('rate_limits_expiry').on(table.expiresAt),
  ],
);
