import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './support/chromium.ts';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: availableParallelism() > 2 ? 2 : 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  // Long enough for a busy machine. A passing test never waits them out.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
