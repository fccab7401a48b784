import type { HubContext } from '../hubContext.js';
import { StoredMap } from '../store/storedMap.js';
import { formatInstant } from '../time.js';
import { TimerMap } from '../timerMap.js';

interface Deadline {
  startedAt: number;
  dueAt: number;
}

/** Timeouts by id that survive a restart. Use them only where early expiry is the safe error. */
export class StoredDeadlines {
  private readonly deadlines: StoredMap<Deadline>;
  private readonly timers: TimerMap<string>;

  constructor(
    private readonly context: Pick<HubContext, 'clock' | 'store'>,
    storeKey: string,
    private readonly onExpiry: (id: string) => void,
  ) {
    this.deadlines = new StoredMap(context.store, storeKey);
    this.timers = new TimerMap(context.clock);
    const now = context.clock.getTime();
    for (const [id, { startedAt, dueAt }] of this.deadlines.listEntries()) {
      // A clock that is behind `startedAt` cannot tell how long the hub was off.
      this.scheduleExpiry(id, now < startedAt ? 0 : Math.max(0, dueAt - now));
    }
  }

  hasDeadline(id: string): boolean {
    return this.deadlines.getEntry(id) !== undefined;
  }

  getDueInstant(id: string): string | null {
    const deadline = this.deadlines.getEntry(id);
    return deadline ? formatInstant(deadline.dueAt) : null;
  }

  getLatestDueInstant(): string | null {
    const dueTimes = this.deadlines.listValues().map(({ dueAt }) => dueAt);
    return dueTimes.length > 0 ? formatInstant(Math.max(...dueTimes)) : null;
  }

  setDeadline(id: string, durationMs: number): void {
    const startedAt = this.context.clock.getTime();
    this.deadlines.setEntry(id, { startedAt, dueAt: startedAt + durationMs });
    this.scheduleExpiry(id, durationMs);
  }

  cancelDeadline(id: string): void {
    this.timers.cancelTimer(id);
    this.deadlines.deleteEntry(id);
  }

  cancelAllDeadlines(): void {
    for (const id of this.deadlines.listKeys()) this.cancelDeadline(id);
  }

  private scheduleExpiry(id: string, delayMs: number): void {
    const expireDeadline = () => {
      this.cancelDeadline(id);
      this.onExpiry(id);
    };
    this.timers.setTimer(id, expireDeadline, delayMs);
  }
}
