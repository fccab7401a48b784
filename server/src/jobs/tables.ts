import { index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { instantColumn, jsonColumn, textColumn } from '../db/columns.js';

/** Pending jobs. A job is deleted when it succeeds or its last attempt fails. */
export const jobs = mysqlTable(
  'jobs',
  {
    id: textColumn({ length: 64 }).primaryKey(),
    type: textColumn({ length: 64 }).notNull(),
    payload: jsonColumn<unknown>().notNull(),
    runAt: instantColumn().notNull(),
    leaseExpiresAt: instantColumn(),
    attemptCount: int().notNull().default(0),
  },
  (table) => [index('jobs_due').on(table.runAt, table.type)],
);
