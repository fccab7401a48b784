import { gte } from 'drizzle-orm';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../clock.js';
import type { Context } from '../context.js';
import { verifySocketRooms } from './appNamespace.js';
import { accessRevocations } from './tables.js';

const POLL_INTERVAL_MS = 1000;
/** Covers the time from `revokedAt` to its commit, and clock skew between instances. */
const POLL_OVERLAP_MS = MINUTE_MS;

async function verifyLocalSockets(context: Context, userId: string): Promise<void> {
  for (const socket of context.realtime.appNamespace.sockets.values()) {
    if (socket.rooms.has(`user:${userId}`)) await verifySocketRooms(context, socket);
  }
}

/** Applies the revocations of other instances that Redis did not deliver. */
export class RevocationMonitor {
  private readonly pollQueue = pLimit(1);
  private appliedIds = new Set<string>();
  private lastPolledAt: Date;
  private pollTimer: NodeJS.Timeout | undefined;

  constructor(private readonly context: Context) {
    this.lastPolledAt = context.clock.now();
  }

  startMonitoring(): void {
    this.pollTimer = setInterval(() => {
      if (this.pollQueue.activeCount > 0) return;
      this.context.backgroundTasks.startTask(() => this.pollQueue(() => this.applyRevocations()));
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
}
