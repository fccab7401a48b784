import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { idColumn, instantColumn } from '../db/columns.js';

/** Users who lost a session or a membership. Instances poll it, because Redis can be down. */
export const accessRevocations = mysqlTable(
  'access_revocations',
  {
    id: idColumn().primaryKey(),
    /** It has no foreign key, because deleting an account is a revocation too. */
    userId: idColumn().notNull(),
    revokedAt: instantColumn().notNull(),
  },
  (table) => [index('access_revocations_age').on(table.revokedAt)],
);
