import { once } from 'node:events';
import { createServer } from 'node:http';
import { accessibilityFaults, withLargeText } from './appearance.ts';
import { collectFaults } from './faults.ts';
import { blockApi, expect, hangApi, restoreApi, screenshot, stubSite, test } from './index.ts';
import { findLayoutFaults } from './layout-faults.ts';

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

test('each kind of layout fault is found', async ({ page }) => {
  const target = 'width: 48px; height: 48px; padding: 0';
  const oneLine = 'width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis';
  const pages = {
    'No role': '<div style="cursor: pointer">Open</div>',
    'No name': `<button style="${target}"></button>`,
    'Only 48x47 px': `<button style="${target}; height: 47px">Go</button>`,
    'Cut off: "Window"': '<p style="position: fixed; left: 370px">Window</p>',
    'Cut off: "Frame"': '<div style="height: 8px; overflow: hidden"><p style="margin: 0">Frame</p></div>',
    'Cut off: "Reschedule"': `<button style="${target}">Reschedule</button>`,
    Shortened: `<p style="${oneLine}">Do not drive</p>`,
    'Overlaps "Under"': '<p style="margin: 0">Under</p><p style="margin-top: -12px">Over</p>',
    '"Maintenance" breaks': '<p style="width: 50px; overflow-wrap: break-word">Maintenance</p>',
    'Too narrow': `<input aria-label="Odometer" value="888,888" style="${target}; font-size: 24px">`,
    'left to scroll in': '<div style="height: 60px; overflow: auto"><p style="height: 900px">Body</p></div>',
  };
  await openPlainPage(page);
  const faultsOf = async (body) => {
    await page.evaluate((html) => (document.body.innerHTML = html), body);
    return page.evaluate(findLayoutFaults);
  };
  for (const [fault, body] of Object.entries(pages))
    expect.soft(await faultsOf(body), fault).toEqual([expect.stringContaining(fault)]);

  const sound = `<button style="${target}">Go</button><p data-excerpt style="${oneLine}">The start of a note</p>
    <p style="width: 50px; overflow-wrap: break-word">1C4RJFBGXGC300123</p>
    <div inert style="cursor: pointer">Another tab</div>
    <div style="overflow-x: auto"><p style="margin-left: 900px">Sideways</p></div>`;
  expect(await faultsOf(sound)).toEqual([]);
  expect(await faultsOf(`${pages['No name']}<div aria-modal="true">${pages['No role']}</div>`)).toHaveLength(1);
});

test('large text finds what the usual size hides, and leaves the page as it was', async ({ page }) => {
  await openPlainPage(page, '<p style="white-space: nowrap">A line that fits only at the usual size</p>');
  const faults = () => page.evaluate(findLayoutFaults);
  expect(await withLargeText(page, faults)).toEqual([expect.stringContaining('Cut off')]);
  expect([await faults(), page.viewportSize()]).toEqual([[], { width: 390, height: 844 }]);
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
