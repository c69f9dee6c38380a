import type { Page } from '@playwright/test';
import { expect, test } from '../support/index.ts';
import { button, callApi, field, seedRow, seedVehicle, shown, signInAsGuest } from '../support/owner.ts';

/** At 29,700 mi, with the oil last changed at 25,000. */
async function openUpcoming(page: Page): Promise<void> {
  await signInAsGuest(page);
  await shown(page, 'Add your first vehicle').waitFor();
  const id = await seedVehicle(page);
  const date = new Date(Date.now() - 60 * 86_400_000).toISOString().slice(0, 10);
  await seedRow(page, 'record', id, { date, odometer: 25_000, odometerUnit: 'mi', serviceTypes: ['oil_change'] });
  await page.reload();
  await button(page, /^Maintenance/).click();
}

test('check 4: an oil change 300 mi away is marked due soon', async ({ page }) => {
  await openUpcoming(page);
  const item = button(page, /^Oil change/);
  await expect(item).toContainText('Due soon');
  await expect(item).toContainText('Due at 30,000 mi');
});

test('check 5: a record at 30,100 moves the odometer, and the item to 35,100', async ({ page }) => {
  await openUpcoming(page);
  await button(page, 'Add record').click();
  await field(page, 'Odometer').fill('30100');
  await page.getByRole('checkbox', { name: 'Oil change' }).click();
  await button(page, 'Save').click();

  await expect(button(page, /^Oil change/)).toContainText('Due at 35,100 mi');
  await button(page, 'Back').click();
  await expect(shown(page, '2016 Jeep Grand Cherokee')).toBeVisible();
  await expect(shown(page, '30,100 mi')).toBeVisible();
  const onServer = async () => (await callApi(page, 'POST', '/sync', {})).rows.map((row) => row.fields.odometer);
  await expect.poll(onServer).toContain(30_100);
});
