import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // No test mocks a module, so files can share their imports.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 30_000,
  },
});
