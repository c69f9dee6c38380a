import { expect, screenshot, test } from '../support/index.ts';
import { button, callApi, seedRow, seedVehicle, shown, signInAsGuest } from '../support/owner.ts';

test('check 1: a fresh install shows the empty Garage with Scan VIN', async ({ page }) => {
  await signInAsGuest(page);
  await expect(shown(page, 'Add your first vehicle')).toBeVisible();
  await expect(button(page, 'Scan VIN')).toBeVisible();
});

test('check 11: a deleted vehicle and all its data are gone after a restart', async ({ page }) => {
  await signInAsGuest(page);
  const id = await seedVehicle(page);
  await seedRow(page, 'accidentReport', id, { occurredAt: '2026-03-01T10:00:00Z' });
  const record = { date: '2026-03-01', odometer: 30_100, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
  await seedRow(page, 'record', id, record);
  await page.reload();
  await expect(shown(page, '30,100 mi')).toBeVisible();

  await button(page, 'Delete vehicle').click();
  await expect(shown(page, /1 maintenance record, 1 accident report and everything else/)).toBeVisible();
  await screenshot(page, 'delete-vehicle');
  await button(page, 'Delete vehicle').click();
  await expect(shown(page, 'Add your first vehicle')).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Add your first vehicle')).toBeVisible();
  const contentOnServer = async () => (await callApi(page, 'POST', '/sync', {})).rows.filter((row) => row.fields);
  await expect.poll(contentOnServer).toEqual([]);
});
