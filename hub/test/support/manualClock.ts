import type { Clock } from '../../src/clock.js';

interface Timer {
  dueUptime: number;
  callback: () => void;
}

export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();
  private uptime = 0;
  private timeAtPowerOn: number;

  constructor(startTime = '2026-01-14T12:00:00Z') {
    this.timeAtPowerOn = Date.parse(startTime);
  }

  getTime() {
    return this.timeAtPowerOn + this.uptime;
  }

  getUptime() {
    return this.uptime;
  }

  setTimeout(callback: () => void, delayMs: number) {
    const timer = { dueUptime: this.uptime + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Steps the wall clock as NTP does. Timers are unaffected. */
  shiftWallClock(offsetMs: number) {
    this.timeAtPowerOn += offsetMs;
  }

  /** Runs due timers in order, and awaits `afterTimers` at each instant that had any. */
  async advanceTime(durationMs: number, afterTimers?: () => Promise<void>) {
    const endUptime = this.uptime + durationMs;
    while (this.getNextDueUptime() <= endUptime) {
      this.uptime = this.getNextDueUptime();
      for (const timer of [...this.timers]) {
        if (timer.dueUptime <= this.uptime && this.timers.delete(timer)) timer.callback();
      }
      await afterTimers?.();
    }
    this.uptime = endUptime;
  }

  private getNextDueUptime() {
    return Math.min(...[...this.timers].map(({ dueUptime }) => dueUptime));
  }
}
