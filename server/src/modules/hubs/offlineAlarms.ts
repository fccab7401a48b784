import { and, eq, isNotNull, lt, lte } from 'drizzle-orm';
import { getTimeFromNow, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import type { RecurringJob } from '../../jobs/defineJob.js';
import { changeHome } from '../homes/service.js';
import { matchLiveInstance } from './instanceLock.js';
import { hubs } from './tables.js';

const CHECK_INTERVAL_MS = 5000;
const RECONNECT_GRACE_MS = 2 * MINUTE_MS;

/** After an outage of the server or the database, hubs need time to reconnect. */
export async function postponeOfflineAlarms({ db, clock }: Context): Promise<void> {
  const offlineAlarmDueAt = getTimeFromNow(clock, RECONNECT_GRACE_MS);
  await db
    .update(hubs)
    .set({ offlineAlarmDueAt })
    .where(lt(hubs.offlineAlarmDueAt, offlineAlarmDueAt));
}
