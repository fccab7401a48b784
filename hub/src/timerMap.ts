import type { CancelTimeout, Clock } from './clock.js';

/** At most one pending timer for each key. */
export class TimerMap<Key> {
  private readonly timers = new Map<Key, CancelTimeout>();

  constructor(private readonly clock: Clock) {}

  setTimer(key: Key, callback: () => void, delayMs: number): void {
    this.cancelTimer(key);
    const cancelTimeout = this.clock.setTimeout(() => {
      this.timers.delete(key);
      callback();
    }, delayMs);
    this.timers.set(key, cancelTimeout);
  }

  hasTimer(key: Key): boolean {
    return this.timers.has(key);
  }

  cancelTimer(key: Key): void {
    this.timers.get(key)?.();
    this.timers.delete(key);
  }

  cancelAllTimers(): void {
    for (const key of this.timers.keys()) this.cancelTimer(key);
  }
}
