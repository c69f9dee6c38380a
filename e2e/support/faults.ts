import type { BrowserContext, Page } from '@playwright/test';

const stubbedOrigins = new WeakMap<BrowserContext, Set<string>>();

/** A list that grows with each uncaught error and each request that would leave `origin`. Such requests are stopped. */
export async function collectFaults(context: BrowserContext, origin: string): Promise<string[]> {
  const faults: string[] = [];
  const allowed = new Set([origin]);
  stubbedOrigins.set(context, allowed);
  const leaves = (url: URL): boolean => /^https?:$/.test(url.protocol) && !allowed.has(url.origin);

  context.on('weberror', (event) => faults.push(`Uncaught error: ${event.error().stack || event.error().message}`));
  // Unlike a route, this also sees where a redirect leads.
  context.on('request', (request) => {
    if (leaves(new URL(request.url()))) faults.push(`Request to another site: ${request.url()}`);
  });
  await context.route(leaves, (route) => route.abort('blockedbyclient'));
  return faults;
}

/** Answers for a site that the owner opens on purpose, such as the maker's, so that going there is no fault. */
export async function stubSite(page: Page, address: string): Promise<void> {
  const { origin } = new URL(address);
  stubbedOrigins.get(page.context())?.add(origin);
  await page.context().route(
    (url) => url.origin === origin,
    (route) => route.fulfill({ contentType: 'text/html', body: '<title>Another site</title>' }),
  );
}
