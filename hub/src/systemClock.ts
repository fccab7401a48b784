import { uptime } from 'node:os';
import type { Clock } from './clock.js';

// `os.uptime()` reads a file on Linux, so it is sampled once.
const uptimeAtProcessStartMs = uptime() * 1000 - performance.now();

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getUptime: () => uptimeAtProcessStartMs + performance.now(),
  setTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
