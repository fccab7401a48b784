import { boolean, mysqlTable } from 'drizzle-orm/mysql-core';
import { jsonColumn } from '../../db/columns.js';
import { homeIdColumn } from '../homes/tables.js';
import type { BuildingLink } from './schemas.js';

export const buildingLinks = mysqlTable('building_links', {
  homeId: homeIdColumn().primaryKey(),
  valveCmd: boolean().notNull().default(false),
  silenceCmd: boolean().notNull().default(false),
  statusRead: boolean().notNull().default(false),
  lastCommand: jsonColumn<BuildingLink['lastCommand']>(),
});
