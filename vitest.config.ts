import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/domain,packages/client,apps/server}/src/**/*.test.ts', 'scripts/**/*.test.*'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
