import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { OffsetClock } from '../../dev/offsetClock.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('OffsetClock', () => {
  it('runs the timers that an advance makes due, in order', () => {
    const clock = new OffsetClock(0);
    const delays: number[] = [];
    for (const delayMs of [9000, 2000, 1000]) clock.setTimeout(() => delays.push(delayMs), delayMs);

    clock.setOffset(5000);

    expect(delays).toEqual([1000, 2000]);
  });

  it('shortens a pending timer by the advance', () => {
    const clock = new OffsetClock(0);
    const callback = vi.fn();
    clock.setTimeout(callback, 9000);

    clock.setOffset(5000);
    vi.advanceTimersByTime(4000);

    expect(callback).toHaveBeenCalledOnce();
  });

  it('does not run a due timer that an earlier one cancelled', () => {
    const clock = new OffsetClock(0);
    const callback = vi.fn();
    clock.setTimeout(clock.setTimeout(callback, 2000), 1000);

    clock.setOffset(5000);

    expect(callback).not.toHaveBeenCalled();
  });

  it('counts advances, but not the initial offset, as uptime', () => {
    const clock = new OffsetClock(3_600_000);

    clock.setOffset(3_605_000);

    expect(clock.getUptime()).toBe(5000);
    expect(clock.getTime()).toBe(Date.now() + 3_605_000);
  });
});
