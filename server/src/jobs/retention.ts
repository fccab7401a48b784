import { getTableName, lt } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { getTimeFromNow, HOUR_MS } from '../clock.js';
import { deleteInChunks } from '../db/bulk.js';
import type { RecurringJob } from './defineJob.js';

/** Each hour, deletes the rows whose `instantColumn` is more than `retentionMs` in the past. */
export function defineRetentionJob(instantColumn: MySqlColumn, retentionMs: number): RecurringJob {
  const { table } = instantColumn;
  return {
    type: `retention:${getTableName(table)}`,
    intervalMs: HOUR_MS,
    runJob: (context) =>
      deleteInChunks(
        context,
        table,
        lt(instantColumn, getTimeFromNow(context.clock, -retentionMs)),
      ),
  };
}
