import { index, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { codeColumn, idColumn, instantColumn, textColumn } from '../../db/columns.js';
import { homeIdColumn } from '../homes/tables.js';
import { userIdColumn } from '../users/tables.js';
import type { Role } from './schemas.js';

export const memberships = mysqlTable(
  'memberships',
  {
    id: idColumn().primaryKey(),
    homeId: homeIdColumn(),
    /** Null until the invitation is accepted, so a match on it implies an active member. */
    userId: userIdColumn(),
    email: textColumn({ length: 254 }).notNull(),
    role: codeColumn<Role>().notNull(),
    invitedByName: textColumn({ length: 254 }).notNull(),
    invitedAt: instantColumn().notNull(),
  },
  (table) => [
    unique('memberships_home_email').on(table.homeId, table.email),
    index('memberships_email').on(table.email),
  ],
);
