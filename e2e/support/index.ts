export { expect } from '@playwright/test';
export { announced } from './announcements.ts';
export { expectAccessible, screenshot, withLargeText } from './appearance.ts';
export { chromiumOptions } from './chromium.ts';
export { stubSite } from './faults.ts';
export { test } from './fixtures.ts';
export { blockApi, hangApi, restoreApi } from './network.ts';
