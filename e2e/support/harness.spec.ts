import { once } from 'node:events';
import { createServer } from 'node:http';
import { accessibilityFaults } from './appearance.ts';
import { collectFaults } from './faults.ts';
import { blockApi, expect, hangApi, restoreApi, screenshot, stubSite, test } from './index.ts';

async function openPlainPage(page, body = '') {
  const html = `<!doctype html><html lang="en"><title>Plain</title><meta name="viewport" content="width=device-width">`;
  await page.route('**/plain', (route) => route.fulfill({ contentType: 'text/html', body: html + body }));
  await page.goto('/plain');
}

const health = (page) =>
  page.evaluate(() =>
    fetch('/api/health').then(
      (reply) => reply.status,
      () => 'failed',
    ),
  );

test('the API can be blocked, hung and restored for one phone alone', async ({ page, secondPhone }) => {
  await Promise.all([openPlainPage(page), openPlainPage(secondPhone)]);
  await blockApi(page);
  expect([await health(page), await health(secondPhone)]).toEqual(['failed', 200]);
  await restoreApi(page);

  await hangApi(page);
  let outcome;
  const sent = page.waitForRequest('**/api/health');
  const call = health(page).then((result) => (outcome = result));
  await sent;
  expect([await health(secondPhone), outcome]).toEqual([200, undefined]);
  await restoreApi(page);
  expect([await call, await health(page)]).toEqual(['failed', 200]);
});

test('the second phone is a phone, with storage of its own', async ({ page, secondPhone }) => {
  await Promise.all([openPlainPage(page), openPlainPage(secondPhone)]);
  await page.evaluate(() => localStorage.setItem('owner', 'first'));
  const seen = await secondPhone.evaluate(() => [localStorage.length, innerWidth, navigator.maxTouchPoints > 0]);
  expect(seen).toEqual([0, 390, true]);
});

test('an uncaught error and a request to another site are faults', async ({ browser, server }) => {
  let visits = 0;
  const otherSite = createServer((_, reply) => reply.end(String(++visits))).listen(0, '127.0.0.1');
  await once(otherSite, 'listening');
  const address = `http://127.0.0.1:${otherSite.address().port}/`;
  const page = await browser.newPage();
  try {
    const faults = await collectFaults(page.context(), server.url);
    await openPlainPage(page, `<img src="${address}"><script>Promise.reject(new Error('boom'))</script>`);
    await expect
      .poll(() => faults.toSorted())
      .toEqual([expect.stringContaining(address), expect.stringMatching('boom')]);

    await stubSite(page, address);
    await page.goto(address);
    expect([await page.title(), faults.length, visits]).toEqual(['Another site', 2, 0]);
  } finally {
    await page.close();
    otherSite.close();
  }
});

test('accessibility is judged in the scheme that is showing', async ({ page }) => {
  await openPlainPage(page, '<p>Readable</p>');
  await screenshot(page, 'plain');
  await page.addStyleTag({ content: '@media (prefers-color-scheme: dark) { p { color: #222; background: #000 } }' });
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  expect(await accessibilityFaults(page)).toEqual([expect.stringContaining('color-contrast')]);
});

test.describe('a server of its own', () => {
  test.use({ ownServer: true });

  test('runs commands, and comes back at the same address', async ({ page, server }) => {
    await openPlainPage(page);
    expect(await server.companion('--help')).toContain('serve');
    await expect(server.companion('no-such-command')).rejects.toThrow('unknown command');
    await server.stop();
    expect(await health(page)).toBe('failed');
    await server.start();
    expect(await health(page)).toBe(200);
  });
});
