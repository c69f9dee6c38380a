import type { Locator, Page } from '@playwright/test';
import { blockApi, expect, hangApi, restoreApi, screenshot, test } from './support/index.ts';
import { button, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

const inViewer = (page: Page, selector: string): Locator => page.frameLocator('iframe').locator(selector);
const pageText = (page: Page, number: number): Locator => inViewer(page, `[data-page-number="${number}"] .textLayer`);

async function openManualsOffline(page: Page): Promise<void> {
  await signInAsGuest(page);
  await seedVehicle(page);
  await blockApi(page);
  await button(page, /^Manuals/).click();
  await expect(shown(page, "Couldn't load the manuals")).toBeVisible();
}

async function reconnect(page: Page): Promise<void> {
  await restoreApi(page);
  await button(page, 'Retry').click();
}

/** Each page's text is followed by 200 KB of padding, as pictures would follow it. */
function longPdf(pageCount: number): string {
  const numbers = Array.from({ length: pageCount }, (_, index) => index + 1);
  const font = '/Resources <</Font <</F <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>';
  const objects = [
    '<</Type /Catalog /Pages 2 0 R>>',
    `<</Type /Pages /Count ${pageCount} /Kids [${numbers.map((number) => `${number + 2} 0 R`).join(' ')}]>>`,
    ...numbers.map(
      (n) => `<</Type /Page /Parent 2 0 R /MediaBox [0 0 400 600] ${font} /Contents ${n + pageCount + 2} 0 R>>`,
    ),
    ...numbers.map((number) => {
      const content = `BT /F 30 Tf 40 500 Td (Sheet ${number}) Tj ET`.padEnd(200_000);
      return `<</Length ${content.length}>>\nstream\n${content}\nendstream`;
    }),
  ];
  let pdf = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return `${pdf}${table}trailer\n<</Size ${objects.length + 1} /Root 1 0 R>>\nstartxref\n${pdf.length}\n%%EOF\n`;
}

test('a vehicle with no manuals is sent to its dealer', async ({ page }) => {
  await page.route('**/api/vehicles/*/manuals', (route) => route.fulfill({ json: { manuals: [] } }));
  await signInAsGuest(page);
  await seedVehicle(page);
  await button(page, /^Manuals/).click();
  await expect(shown(page, 'No manuals yet')).toBeVisible();
  await screenshot(page, 'manuals-empty');
});

test('a sample manual is downloaded, read offline and removed', async ({ page }) => {
  const refused: string[] = [];
  page.on('console', (message) => /Content Security Policy/i.test(message.text()) && refused.push(message.text()));
  await openManualsOffline(page);
  await screenshot(page, 'manuals-never-loaded');
  await reconnect(page);
  await button(page, "Download Owner's manual").click();
  await expect(shown(page, 'Available offline')).toBeVisible();
  await screenshot(page, 'manuals-list');

  await blockApi(page);
  await page.reload();
  await button(page, 'Read Warranty guide').click();
  await expect(shown(page, "Couldn't open this manual")).toBeVisible();
  await screenshot(page, 'manuals-offline');
  await button(page, 'Back').click();
  await button(page, "Read Owner's manual").click();
  await expect(pageText(page, 1)).toContainText('SAMPLE');
  await expect(shown(page, 'Page 1 of 5')).toBeVisible();
  await screenshot(page, 'manuals-viewer');

  const width = () =>
    inViewer(page, '.page')
      .first()
      .evaluate((sheet) => sheet.clientWidth);
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(550);
  await button(page, 'Zoom out').click();
  await expect.poll(width).toBeLessThanOrEqual(390);
  expect(refused).toEqual([]);

  await button(page, 'Back').click();
  await button(page, "Remove download of Owner's manual").click();
  await expect(shown(page, 'Remove this download?')).toBeVisible();
  await screenshot(page, 'manuals-remove');
  await button(page, 'Remove').click();
  await expect(button(page, "Download Owner's manual")).toBeVisible();
});

test.describe('imported manuals', () => {
  test.use({ ownServer: true });

  test('a long one is fetched and drawn only where it is read', async ({ page, server }) => {
    await server.saveFile('long.pdf', longPdf(100));
    await server.saveFile('damaged.pdf', '%PDF-1.4\nnothing of use\n%%EOF\n');
    const list = 'make,model,years,title,file\nJeep,,,Handbook,long.pdf\nJeep,,,Damaged,damaged.pdf\n';
    await server.companion('import', 'manuals', await server.saveFile('manuals.csv', list));
    let fetched = 0;
    page.on('request', (request) => (fetched += Number(new URL(request.url()).searchParams.get('length'))));
    await openManualsOffline(page);
    await reconnect(page);
    await expect(shown(page, 'PDF · 20 MB')).toBeVisible();

    await button(page, 'Read Handbook').click();
    await expect(pageText(page, 1)).toContainText('Sheet 1');
    await blockApi(page);
    await inViewer(page, '[data-page-number="60"]').evaluate((sheet) => sheet.scrollIntoView());
    await expect(shown(page, "Couldn't load more pages")).toBeVisible();
    await screenshot(page, 'manuals-signal-lost');
    await restoreApi(page);
    await button(page, 'Retry').click();
    await expect(pageText(page, 60)).toContainText('Sheet 60');
    await expect(shown(page, 'Page 60 of 100')).toBeVisible();
    expect(await inViewer(page, '.page canvas').count()).toBeLessThan(10);
    expect(fetched).toBeLessThan(4_000_000);

    await button(page, 'Back').click();
    await button(page, 'Read Damaged').click();
    await expect(shown(page, /the file is damaged/)).toBeVisible();
    await screenshot(page, 'manuals-damaged');
    await button(page, 'Back').click();

    await hangApi(page);
    await button(page, 'Download Handbook').click();
    await expect(page.getByRole('progressbar', { name: 'Downloading Handbook' })).toBeVisible();
    await screenshot(page, 'manuals-downloading');
    await button(page, 'Cancel download of Handbook').click();
    await restoreApi(page);
    await button(page, 'Download Handbook').click();
    await expect(shown(page, 'Available offline')).toBeVisible({ timeout: 60_000 });
    await blockApi(page);
    await button(page, 'Read Handbook').click();
    await inViewer(page, '[data-page-number="100"]').evaluate((sheet) => sheet.scrollIntoView());
    await expect(pageText(page, 100)).toContainText('Sheet 100');
  });
});
