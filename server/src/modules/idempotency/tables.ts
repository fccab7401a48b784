import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { instantColumn, jsonColumn, textColumn } from '../../db/columns.js';
import { userIdColumn } from '../users/tables.js';

export const idempotentRequests = mysqlTable(
  'idempotent_requests',
  {
    requestHash: textColumn({ length: 64 }).primaryKey(),
    userId: userIdColumn().notNull(),
    response: jsonColumn<object>(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index('idempotent_requests_created_at').on(table.createdAt)],
);
