import { vi } from 'vitest';

export const POLL_OPTIONS = { timeout: 20_000, interval: 2 };

export function waitUntil(condition: () => unknown) {
  return vi.waitUntil(condition, POLL_OPTIONS);
}
