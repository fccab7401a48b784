import { gte } from 'drizzle-orm';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../clock.js';
import type { Context } from '../context.js';
import { listUserIdsWithExpiredSessions } from '../modules/auth/service.js';
import { verifySocketRooms } from './appNamespace.js';
import { accessRevocations } from './tables.js';

const POLL_INTERVAL_MS = 1000;
/** Covers the time from `revokedAt` to its commit, and clock skew between instances. */
const POLL_OVERLAP_MS = MINUTE_MS;
/** The check scans the sessions table. */
const EXPIRY_CHECK_INTERVAL_MS = MINUTE_MS;

async function verifyLocalSockets(context: Context, userId: string): Promise<void> {
  for (const socket of context.realtime.appNamespace.sockets.values()) {
    if (socket.rooms.has(`user:${userId}`)) await verifySocketRooms(context, socket);
  }
}

/** Applies the revocations of other instances that Redis did not deliver, and session expiry. */
export class RevocationMonitor {
  private readonly pollQueue = pLimit(1);
  private appliedIds = new Set<string>();
  private lastPolledAt: Date;
  private lastExpiryCheckAt: Date;
  private pollTimer: NodeJS.Timeout | undefined;

  constructor(private readonly context: Context) {
    this.lastPolledAt = context.clock.now();
    this.lastExpiryCheckAt = this.lastPolledAt;
  }

  startMonitoring(): void {
    this.pollTimer = setInterval(() => {
      if (this.pollQueue.activeCount > 0) return;
      this.context.backgroundTasks.startTask(() =>
        this.pollQueue(async () => {
          if (this.context.config.REDIS_URL) await this.applyRevocations();
          await this.closeExpiredSockets();
        }),
      );
    }, POLL_INTERVAL_MS);
  }

  stopMonitoring(): void {
    clearInterval(this.pollTimer);
  }

  private async applyRevocations(): Promise<void> {
    const polledAt = this.context.clock.now();
    const threshold = new Date(this.lastPolledAt.getTime() - POLL_OVERLAP_MS);
    const revocations = await this.context.db
      .select()
      .from(accessRevocations)
      .where(gte(accessRevocations.revokedAt, threshold));
    for (const { id, userId } of revocations) {
      if (!this.appliedIds.has(id)) await verifyLocalSockets(this.context, userId);
    }
    this.appliedIds = new Set(revocations.map(({ id }) => id));
    this.lastPolledAt = polledAt;
  }

  private async closeExpiredSockets(): Promise<void> {
    const checkedAt = this.context.clock.now();
    if (checkedAt.getTime() - this.lastExpiryCheckAt.getTime() < EXPIRY_CHECK_INTERVAL_MS) return;
    const userIds = await listUserIdsWithExpiredSessions(this.context, this.lastExpiryCheckAt);
    for (const userId of userIds) await verifyLocalSockets(this.context, userId);
    this.lastExpiryCheckAt = checkedAt;
  }
}
