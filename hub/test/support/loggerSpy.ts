import { vi } from 'vitest';

export function createLoggerSpy() {
  return { debug() {}, info() {}, warn: vi.fn(), error: vi.fn() };
}
