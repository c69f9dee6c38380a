import { test as base, expect, type Page } from '@playwright/test';
import { collectFaults } from './faults.ts';
import { LiveServer, type ServerSettings } from './server.ts';

interface TestFixtures {
  /** `true`, or settings, gives each test a server of its own, which it may fill with data, stop or restart. */
  ownServer: boolean | ServerSettings;
  server: LiveServer;
  /** A page in another browser profile, with storage of its own. */
  secondPhone: Page;
}

interface WorkerFixtures {
  sharedServer: () => Promise<LiveServer>;
}

const NO_FAULTS = 'uncaught errors and requests to other sites';

export const test = base.extend<TestFixtures, WorkerFixtures>({
  ownServer: [false, { option: true }],

  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      let started: Promise<LiveServer> | undefined;
      await use(() => (started ??= LiveServer.create()));
      await (await started)?.remove();
    },
    { scope: 'worker' },
  ],

  async server({ ownServer, sharedServer }, use, testInfo) {
    const server = await (ownServer ? LiveServer.create(ownServer === true ? {} : ownServer) : sharedServer());
    const loggedBefore = server.log.length;
    await use(server);
    const body = server.log.slice(loggedBefore);
    if (body && testInfo.status !== testInfo.expectedStatus) await testInfo.attach('server log', { body });
    if (ownServer) await server.remove();
  },

  baseURL: ({ server }, use) => use(server.url),

  async context({ context, server }, use) {
    const faults = await collectFaults(context, server.url);
    await use(context);
    expect(faults, NO_FAULTS).toEqual([]);
  },

  async secondPhone({ browser, server }, use) {
    const context = await browser.newContext();
    const faults = await collectFaults(context, server.url);
    await use(await context.newPage());
    await context.close();
    expect(faults, NO_FAULTS).toEqual([]);
  },
});
