import { randomUUID } from 'node:crypto';
import { blockApi, expect, hangApi, restoreApi, screenshot, test } from './support/index.ts';
import { button, callApi, field, JEEP_VIN, seedRow, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

const today = new Date().toLocaleDateString('sv');
const addRecordElsewhere = (page, id, odometer) =>
  seedRow(page, 'record', id, { date: today, odometer, odometerUnit: 'mi', serviceTypes: ['oil_change'] });

test('a page left open pulls each minute, when a screen opens on old data, and when the sign is tapped', async ({
  page,
}) => {
  await page.clock.install();
  await signInAsGuest(page);
  const id = await seedVehicle(page);
  await expect(shown(page, /^Synced$/)).toBeVisible();

  await addRecordElsewhere(page, id, 30_100);
  await page.clock.fastForward('01:00');
  await expect(shown(page, '30,100 mi')).toBeVisible();

  await addRecordElsewhere(page, id, 30_200);
  await button(page, 'Synced, Sync now').click();
  await expect(shown(page, '30,200 mi')).toBeVisible();
  // A pull shows its rows before it ends, and the data's age counts from its end.
  await expect(button(page, 'Synced, Sync now')).toBeEnabled();

  await addRecordElsewhere(page, id, 30_300);
  await page.clock.fastForward('00:16');
  await button(page, /^Maintenance/).click();
  await expect(shown(page, '30,300 mi')).toBeVisible();

  await page.getByRole('tab', { name: 'History' }).click();
  await addRecordElsewhere(page, id, 30_400);
  await button(page, 'Synced, Sync now').click();
  await expect(shown(page, /30,400 mi/)).toBeVisible();
  await screenshot(page, 'history-synced');
});

test('with no signal the sign says when it last synced, and Delete says what it may not count', async ({ page }) => {
  await signInAsGuest(page);
  const id = await seedVehicle(page);
  await expect(shown(page, /^Synced$/)).toBeVisible();
  await addRecordElsewhere(page, id, 30_100);
  await blockApi(page);
  await page.goto('/');
  await button(page, /^Last synced/).click();
  await expect(shown(page, /^Couldn't sync\. You're offline/)).toBeVisible();
  await screenshot(page, 'garage-last-synced');
  await button(page, 'Update odometer of Daily').click();
  await field(page, 'Odometer').fill('29800');
  await button(page, 'Save').click();
  await expect(button(page, /^Saved on this phone, Last synced/)).toBeVisible();
  await screenshot(page, 'garage-unsent');

  await restoreApi(page);
  await hangApi(page);
  await button(page, /^Daily/).click();
  await button(page, 'Delete vehicle').click();
  await expect(shown(page, /with everything saved for it.*may not be counted/)).toBeVisible();
  await screenshot(page, 'delete-vehicle-uncounted');
  await button(page, 'Cancel').click();
  await expect(shown(page, 'Delete Daily?')).toBeHidden();
  await restoreApi(page);
  await button(page, 'Delete vehicle').click();
  await expect(shown(page, /with 1 maintenance record and .* undone\.$/)).toBeVisible();
});

test('a VIN that another phone just added offers what was typed', async ({ page }) => {
  await signInAsGuest(page);
  await screenshot(page, 'garage-empty-synced');
  await button(page, 'Scan VIN').click();
  await field(page, 'VIN').fill(JEEP_VIN);
  await field(page, 'Nickname').fill('Weekend');
  await field(page, 'Odometer').fill('30100');
  const theirs = { id: randomUUID(), vin: JEEP_VIN, nickname: 'Daily', odometer: 29_700, odometerUnit: 'mi' };
  await callApi(page, 'POST', '/vehicles', theirs);
  await button(page, 'Save').click();
  await expect(shown(page, 'It was added on another phone, with other details.')).toBeVisible();
  await screenshot(page, 'add-vehicle-already-added');
  await button(page, 'Back to the form').click();
  await expect(button(page, 'Continue')).toBeEnabled();
  await screenshot(page, 'add-vehicle-arrived');
  await button(page, 'Continue').click();
  await button(page, /^Use what I typed/).click();
  await expect(page.getByRole('heading', { name: 'Weekend' })).toBeVisible();
  await expect(shown(page, '30,100 mi')).toBeVisible();
});
