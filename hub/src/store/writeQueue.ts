import type Database from 'libsql';
import type { Logger } from '../logger.js';

type Write = () => void;

/**
 * Groups the writes of one event-loop turn into one transaction, which runs after that turn's
 * socket writes. A state change is therefore atomic with its outbox event, and no commit delays a
 * device command. A write replaces an uncommitted one with the same `rowKey`. Writes that fail
 * stay queued for the next commit.
 */
export class WriteQueue {
  private readonly stagedWrites = new Map<string, Write>();
  private readonly deferredWrites = new Map<string, Write>();
  private scheduledCommit: NodeJS.Immediate | undefined;
  private lastSync = Promise.resolve();
  private isSyncQueued = false;

  constructor(
    private readonly database: Database.Database,
    private readonly logger: Logger,
    private readonly syncToDisk: () => Promise<void>,
  ) {}

  stageWrite(rowKey: string, write: Write): void {
    this.deferredWrites.delete(rowKey);
    this.stagedWrites.set(rowKey, write);
    this.scheduledCommit ??= setImmediate(() => this.commitStagedWrites());
  }

  /** Waits for `commitAllWrites`, which avoids one fsync per report on flash storage. */
  deferWrite(rowKey: string, write: Write): void {
    const writes = this.stagedWrites.has(rowKey) ? this.stagedWrites : this.deferredWrites;
    writes.set(rowKey, write);
  }

  /** The commit survives a crash at once, and a power cut once the background sync has ended. */
  commitStagedWrites(): boolean {
    clearImmediate(this.scheduledCommit);
    this.scheduledCommit = undefined;
    if (this.stagedWrites.size === 0) return true;
    if (!this.database.open) return false;
    try {
      this.runTransaction(this.stagedWrites.values());
      this.stagedWrites.clear();
      this.queueSync();
      return true;
    } catch (error) {
      this.logger.error({ err: error, writeCount: this.stagedWrites.size }, 'Commit failed');
      return false;
    }
  }

  /** Blocks until the commit survives a power cut. */
  commitDurably(): boolean {
    this.database.exec('PRAGMA synchronous = FULL');
    const isCommitted = this.commitStagedWrites();
    this.database.exec('PRAGMA synchronous = NORMAL');
    return isCommitted;
  }

  commitAllWrites(): void {
    for (const [rowKey, write] of this.deferredWrites) this.stagedWrites.set(rowKey, write);
    this.deferredWrites.clear();
    this.commitStagedWrites();
  }

  /** Commits everything and empties the log, which holds earlier versions of deleted rows. */
  checkpointDatabase(): void {
    this.commitAllWrites();
    try {
      this.database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
    } catch (error) {
      this.logger.error({ err: error }, 'Checkpoint failed');
    }
  }

  async closeDatabase(): Promise<void> {
    this.checkpointDatabase();
    await this.lastSync;
    this.database.close();
  }

  private queueSync(): void {
    if (this.isSyncQueued || this.database.memory) return;
    this.isSyncQueued = true;
    this.lastSync = this.lastSync
      .then(() => {
        this.isSyncQueued = false;
        return this.syncToDisk();
      })
      .catch((error: unknown) => this.logger.error({ err: error }, 'Disk sync failed'));
  }

  /** `database.transaction` would hide SQLITE_FULL behind the error of its redundant ROLLBACK. */
  private runTransaction(writes: Iterable<Write>): void {
    this.database.exec('BEGIN IMMEDIATE');
    try {
      for (const write of writes) write();
      this.database.exec('COMMIT');
    } finally {
      if (this.database.inTransaction) this.database.exec('ROLLBACK');
    }
  }
}
