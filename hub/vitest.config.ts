import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // No test replaces a module's exports, so files can share their imports.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 30_000,
  },
});
