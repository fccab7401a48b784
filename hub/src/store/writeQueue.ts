import type Database from 'libsql';
import type { Logger } from '../logger.js';

type Write = () => void;

/**
 * Groups the writes of one event-loop turn into one transaction, which runs after that turn's
 * socket writes. A state change is therefore atomic with its outbox event, and no fsync delays a
 * device command. A write replaces an uncommitted one with the same `rowKey`. Writes that fail
 * stay queued for the next commit.
 */
export class WriteQueue {
  private readonly stagedWrites = new Map<string, Write>();
  private readonly deferredWrites = new Map<string, Write>();
  private scheduledCommit: NodeJS.Immediate | undefined;

  constructor(
    private readonly database: Database.Database,
    private readonly logger: Logger,
  ) {}

  stageWrite(rowKey: string, write: Write): void {
    this.deferredWrites.delete(rowKey);
    this.stagedWrites.set(rowKey, write);
    this.scheduledCommit ??= setImmediate(() => this.commitStagedWrites());
  }

  /** Waits for `commitAllWrites`, which spares flash storage one fsync per report. */
  deferWrite(rowKey: string, write: Write): void {
    const writes = this.stagedWrites.has(rowKey) ? this.stagedWrites : this.deferredWrites;
    writes.set(rowKey, write);
  }

  commitStagedWrites(): boolean {
    clearImmediate(this.scheduledCommit);
    this.scheduledCommit = undefined;
    if (this.stagedWrites.size === 0) return true;
    if (!this.database.open) return false;
    try {
      this.runTransaction(this.stagedWrites.values());
      this.stagedWrites.clear();
      return true;
    } catch (error) {
      this.logger.error({ err: error, writeCount: this.stagedWrites.size }, 'Commit failed');
      return false;
    }
  }

  commitAllWrites(): void {
    for (const [rowKey, write] of this.deferredWrites) this.stagedWrites.set(rowKey, write);
    this.deferredWrites.clear();
    this.commitStagedWrites();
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
