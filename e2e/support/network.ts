import type { BrowserContext, Page, Route } from '@playwright/test';

const isApi = (url: URL): boolean => url.pathname.startsWith('/api/');
const hanging = new WeakMap<BrowserContext, Route[]>();

/** No signal: every API call of this browser profile fails at once. The app itself still loads, as on a phone. */
export async function blockApi(page: Page): Promise<void> {
  await page.context().route(isApi, (route) => route.abort('internetdisconnected'));
}

/** A weak signal: every API call waits, and never reaches the server. */
export async function hangApi(page: Page): Promise<void> {
  const held = hanging.get(page.context()) ?? [];
  hanging.set(page.context(), held);
  await page.context().route(isApi, (route) => void held.push(route));
}

/** Ends a block or a hang. Calls that were left hanging fail. */
export async function restoreApi(page: Page): Promise<void> {
  await page.context().unroute(isApi);
  const held = hanging.get(page.context()) ?? [];
  await Promise.allSettled(held.splice(0).map((route) => route.abort('connectionreset')));
}
