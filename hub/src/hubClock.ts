import type { CancelTimeout, Clock } from './clock.js';
import type { Logger } from './logger.js';

/** A clock whose timers end with the hub, and whose callbacks cannot crash the process. */
export class HubClock implements Clock {
  private readonly activeTimers = new Set<CancelTimeout>();
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  getTime(): number {
    return this.clock.getTime();
  }

  getUptime(): number {
    return this.clock.getUptime();
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimeout {
    if (this.isStopped) return () => {};
    const cancelTimeout = this.clock.setTimeout(() => {
      this.activeTimers.delete(cancelTimeout);
      try {
        callback();
      } catch (error) {
        this.logger.error({ err: error }, 'Timer callback failed');
      }
    }, delayMs);
    this.activeTimers.add(cancelTimeout);
    return () => {
      this.activeTimers.delete(cancelTimeout);
      cancelTimeout();
    };
  }

  setInterval(callback: () => void, intervalMs: number): CancelTimeout {
    const runIteration = () => {
      cancelTimeout = this.setTimeout(runIteration, intervalMs);
      callback();
    };
    let cancelTimeout = this.setTimeout(runIteration, intervalMs);
    return () => cancelTimeout();
  }

  stopTimers(): void {
    this.isStopped = true;
    for (const cancelTimeout of this.activeTimers) cancelTimeout();
  }
}
