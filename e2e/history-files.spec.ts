import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { blockApi, expect, screenshot, test } from './support/index.ts';
import { button, field, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

const LOG = `Date;Mileage;Work done;Price;Shop;Paid by
02/03/2023;12.400;Oil and filter, rotated tires;89,50;Hill & <b>Dale</b>;Card
04/09/2023;;Cabin filter;31;;Cash
06/11/2023;18.950;=SUM(A1);0;;
sometime;19.000;Battery;140;;
`;

async function choose(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a CSV|another) file/).click();
  await (await chooser).setFiles({ name: 'service log.csv', mimeType: 'text/csv', buffer });
}

test.use({ timezoneId: 'Pacific/Honolulu' });

test('offline, a spreadsheet is questioned, imported and exported, and its export adds nothing', async ({ page }) => {
  await signInAsGuest(page);
  const id = await seedVehicle(page);
  await blockApi(page);
  await page.goto(`/vehicle/${id}/export-history`);
  await expect(shown(page, 'Nothing to export yet')).toBeVisible();
  await screenshot(page, 'history-export-empty');
  await page.goto(`/vehicle/${id}`);
  await button(page, /^Maintenance/).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await button(page, /^Import/).click();
  await expect(shown(page, 'Bring your records along')).toBeVisible();
  await screenshot(page, 'history-import');
  await choose(page, Buffer.from('a,b\n1,2\n'));
  await expect(shown(page, 'No header row with a date and a service')).toBeVisible();
  await screenshot(page, 'history-import-unreadable');

  await choose(page, Buffer.from(LOG));
  await expect(button(page, '2 questions to answer')).toBeDisabled();
  await screenshot(page, 'history-import-questions');
  await page.getByRole('radio', { name: 'Day first: Mar 2, 2023' }).click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  await button(page, /^Line 3/).click();
  await field(page, 'Odometer').fill('16,200');
  await screenshot(page, 'history-import-line');
  await button(page, 'Use this reading').click();
  await expect(shown(page, `"sometime" can't be read as a date`)).toBeVisible();
  await shown(page, 'Columns not imported: "Paid by".').scrollIntoViewIfNeeded();
  await screenshot(page, 'history-import-preview');
  await button(page, 'Import 3 records').click();
  await button(page, 'Import the rest').click();
  await expect(shown(page, '3 records since 2023')).toBeVisible();

  await button(page, 'Export').click();
  await page.getByRole('checkbox', { name: 'Include costs' }).click();
  await screenshot(page, 'history-export');
  await button(page, 'Share PDF').click();
  const printed = page.frameLocator('#print-frame').locator('body');
  await expect(printed).toContainText('Hill & <b>Dale</b>');
  await expect(printed).toContainText('Mar 2, 2023 to Nov 6, 2023');
  await expect(printed).toContainText('$120.50');

  await page.getByRole('radio', { name: /^CSV/ }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Share CSV').click();
  const csv = await readFile(await (await download).path());
  expect(csv.toString()).toContain(`2023-11-06,18950,mi,"'=SUM(A1)",0.00`);
  await button(page, 'Close').click();
  await button(page, 'Import').click();
  await choose(page, csv);
  await expect(shown(page, '3 records already here')).toBeVisible();
  await screenshot(page, 'history-import-nothing-new');
});
