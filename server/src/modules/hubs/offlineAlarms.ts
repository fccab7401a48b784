import { and, eq, isNotNull, lt, lte } from 'drizzle-orm';
import { getTimeFromNow, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import type { RecurringJob } from '../../jobs/defineJob.js';
import { raiseHubOfflineAlarm } from '../alarms/service.js';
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

async function raiseDueOfflineAlarms(context: Context): Promise<void> {
  const dueCondition = and(
    lte(hubs.offlineAlarmDueAt, context.clock.now()),
    // The lock is absent after a database outage until the alarms have been postponed.
    matchLiveInstance(context.instanceId),
  );
  const dueHubs = await context.db
    .select({ homeId: hubs.homeId })
    .from(hubs)
    .where(and(dueCondition, isNotNull(hubs.homeId)));
  for (const homeId of dueHubs.flatMap((hub) => hub.homeId ?? [])) {
    await changeHome(context, homeId, async (transaction, home) => {
      const [update] = await transaction.db
        .update(hubs)
        .set({ offlineAlarmDueAt: null })
        .where(and(eq(hubs.homeId, homeId), dueCondition));
      if (update.affectedRows > 0) await raiseHubOfflineAlarm(transaction, home);
    });
  }
}

export const offlineAlarmJob: RecurringJob = {
  type: 'raiseHubOfflineAlarms',
  intervalMs: CHECK_INTERVAL_MS,
  runJob: raiseDueOfflineAlarms,
};
