import type { CancelTimeout, Clock } from '../src/clock.js';

interface Timer {
  dueUptime: number;
  callback: () => void;
  timeout?: NodeJS.Timeout;
}

/** Real time plus an offset. Uptime counts from process start, so a restart acts as a power-on. */
export class OffsetClock implements Clock {
  private readonly timers = new Set<Timer>();
  private uptimeOffsetMs = 0;

  constructor(private offsetMs: number) {}

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  getUptime(): number {
    return performance.now() + this.uptimeOffsetMs;
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const timer = { dueUptime: this.getUptime() + delayMs, callback };
    this.timers.add(timer);
    this.armTimer(timer);
    return () => this.removeTimer(timer);
  }

  /** Runs the timers that became due, once each and in order. A step back moves only the wall clock. */
  setOffset(offsetMs: number): void {
    this.uptimeOffsetMs += Math.max(0, offsetMs - this.offsetMs);
    this.offsetMs = offsetMs;
    const timers = [...this.timers].sort((first, second) => first.dueUptime - second.dueUptime);
    for (const timer of timers) {
      if (this.timers.has(timer)) this.runTimerIfDue(timer);
    }
  }

  private runTimerIfDue(timer: Timer): void {
    if (timer.dueUptime > this.getUptime()) return this.armTimer(timer);
    this.removeTimer(timer);
    timer.callback();
  }

  private armTimer(timer: Timer): void {
    clearTimeout(timer.timeout);
    const delayMs = Math.max(0, Math.ceil(timer.dueUptime - this.getUptime()));
    timer.timeout = setTimeout(() => this.runTimerIfDue(timer), delayMs);
  }

  private removeTimer(timer: Timer): void {
    clearTimeout(timer.timeout);
    this.timers.delete(timer);
  }
}
