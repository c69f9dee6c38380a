import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/{client,config,domain},apps/server,bench,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
