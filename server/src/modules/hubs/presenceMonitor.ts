import { and, eq, isNull, lt, not } from 'drizzle-orm';
import type { Connection } from 'mysql2/promise';
import pLimit from 'p-limit';
import { getTimeFromNow, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { acquireInstanceLock, matchLiveInstance } from './instanceLock.js';
import { postponeOfflineAlarms } from './offlineAlarms.js';
import { markHubsOffline, markHubsOnline } from './presence.js';
import { hubs } from './tables.js';

const CHECK_INTERVAL_MS = 3000;
const LAST_SEEN_RESOLUTION_MS = 5 * MINUTE_MS;
const LAST_SEEN_BATCH_SIZE = 200;

async function listStoredSerials({ db }: Context, instanceId: string): Promise<string[]> {
  const rows = await db
    .select({ serial: hubs.serial })
    .from(hubs)
    .where(eq(hubs.instanceId, instanceId));
  return rows.map((row) => row.serial);
}

async function markOrphanedHubsOffline(context: Context): Promise<void> {
  const { db } = context;
  const instances = db.selectDistinct({ id: hubs.instanceId }).from(hubs).as('instances');
  const deadInstances = await db
    .select()
    .from(instances)
    .where(not(matchLiveInstance(instances.id)));
  for (const instanceId of deadInstances.flatMap((instance) => instance.id ?? [])) {
    await markHubsOffline(context, await listStoredSerials(context, instanceId), instanceId);
  }
}

/** Repairs the presence changes that were lost while the database was down. */
async function reconcileConnections(context: Context): Promise<void> {
  const { hubConnections } = context.realtime;
  const storedSerials = new Set(await listStoredSerials(context, context.instanceId));
  const staleSerials = [...storedSerials].filter((serial) => !hubConnections.has(serial));
  const missingSerials = [...hubConnections.keys()].filter((serial) => !storedSerials.has(serial));
  await markHubsOffline(context, staleSerials, context.instanceId);
  await markHubsOnline(context, missingSerials, isNull(hubs.instanceId));
}

/** Keeps `lastSeen` approximately right in case this instance is killed. */
async function refreshLastSeen({ db, clock, instanceId }: Context): Promise<void> {
  const threshold = getTimeFromNow(clock, -LAST_SEEN_RESOLUTION_MS);
  await db
    .update(hubs)
    .set({ lastSeen: clock.now() })
    .where(and(eq(hubs.instanceId, instanceId), lt(hubs.lastSeen, threshold)))
    .limit(LAST_SEEN_BATCH_SIZE);
}

/** Keeps the stored presence of hubs correct across failures of instances and of the database. */
export class PresenceMonitor {
  private readonly checkQueue = pLimit(1);
  private lockConnection: Connection | undefined;
  private checkTimer: NodeJS.Timeout | undefined;

  constructor(private readonly context: Context) {}

  async startMonitoring(): Promise<void> {
    await this.checkPresence();
    this.checkTimer = setInterval(() => {
      if (this.checkQueue.activeCount > 0) return;
      this.context.backgroundTasks.startTask(() => this.checkQueue(() => this.checkPresence()));
    }, CHECK_INTERVAL_MS);
  }

  async stopMonitoring(): Promise<void> {
    clearInterval(this.checkTimer);
    await this.checkQueue(() => this.lockConnection?.destroy());
  }

  private async checkPresence(): Promise<void> {
    await this.holdInstanceLock();
    await markOrphanedHubsOffline(this.context);
    await reconcileConnections(this.context);
    await refreshLastSeen(this.context);
  }

  private async holdInstanceLock(): Promise<void> {
    await this.lockConnection?.ping().catch(() => {
      this.lockConnection = undefined;
    });
    if (this.lockConnection) return;
    await postponeOfflineAlarms(this.context);
    this.lockConnection = await acquireInstanceLock(this.context);
  }
}
