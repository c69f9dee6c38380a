import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { blockApi, expect, restoreApi, screenshot, test } from './support/index.ts';
import {
  button,
  callApi,
  createAccount,
  field,
  seedRow,
  seedVehicle,
  shown,
  signIn,
  signInAsGuest,
} from './support/owner.ts';

const RAM_VIN = '1D7RB1GP5BS500100';

function daysAgo(days: number): string {
  return new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);
}

async function guestWithVehicle(page: Page, changes = {}): Promise<string> {
  await signInAsGuest(page);
  await shown(page, 'Add your first vehicle').waitFor();
  return seedVehicle(page, changes);
}

function seedRecord(page: Page, id: string, date: string, odometer: number, more = {}): Promise<string> {
  return seedRow(page, 'record', id, { date, odometer, odometerUnit: 'mi', serviceTypes: ['oil_change'], ...more });
}

const dateField = (page: Page): Locator => page.getByLabel('Date', { exact: true });
const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name });
const oilItem = (page: Page): Locator => button(page, /^Oil change/);

/** Three years at about 28 mi a day, with the wipers overdue and the oil due soon. */
async function seedHistory(page: Page): Promise<string> {
  const id = await guestWithVehicle(page);
  const lube = { performedBy: 'Main Street Lube' };
  await seedRecord(page, id, daysAgo(890), 5_100, { ...lube, costCents: 5_999 });
  await seedRecord(page, id, daysAgo(700), 10_200, { serviceTypes: ['recall_repair'], costCents: 0 });
  await seedRecord(page, id, daysAgo(400), 18_400, {
    serviceTypes: ['brake_service', 'brake_inspection', 'wiper_blades'],
    performedBy: 'Lakeside Jeep',
    notes: 'Front pads and rotors. The rear pads have about half left.',
    costCents: 61_240,
  });
  await seedRecord(page, id, daysAgo(150), 25_000, {
    ...lube,
    serviceTypes: ['oil_change', 'tire_rotation'],
    costCents: 8_950,
  });
  await page.goto(`/vehicle/${id}/maintenance`);
  await expect(oilItem(page)).toContainText('Due soon');
  return id;
}

test('Upcoming orders the items, forecasts, and marks one done', async ({ page }) => {
  await seedHistory(page);
  await expect(button(page, /^Wiper blades/)).toContainText('days overdue');
  await expect(oilItem(page)).toContainText(/Around .* at your pace/);
  await expect(shown(page, /^General guidance/)).toBeVisible();
  await screenshot(page, 'maintenance-upcoming');
  await button(page, 'Track another service').scrollIntoViewIfNeeded();
  await screenshot(page, 'maintenance-upcoming-end');

  await oilItem(page).click();
  await expect(page.getByRole('heading', { name: 'In 300 mi' })).toBeVisible();
  await expect(button(page, /5,100 mi · Main Street Lube, \$59\.99$/)).toBeVisible();
  await screenshot(page, 'maintenance-item');
  await button(page, 'Mark done: Oil change').click();
  await expect(field(page, 'Odometer')).toHaveValue('29700');
  await expect(page.getByRole('checkbox', { name: 'Oil change' })).toBeChecked();
  await screenshot(page, 'record-form');
  await button(page, 'Main Street Lube').click();
  await field(page, 'Cost').fill('64,99');
  await button(page, 'Save').click();
  await expect(shown(page, /Due at 34,700 mi/)).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'History').click();
  await expect(button(page, /^Oil change, \$64\.99.*Main Street Lube/)).toBeVisible();
});

test('a used car is asked for its records, and is never thousands of miles overdue', async ({ page }) => {
  await guestWithVehicle(page, { odometer: 96_000 });
  await button(page, /^Maintenance/).click();
  await expect(page.getByRole('heading', { name: 'No record yet' })).toBeVisible();
  await expect(oilItem(page)).toContainText('When was this last done?');
  await expect(page.getByText(/overdue/i)).toHaveCount(0);
  await screenshot(page, 'maintenance-no-records');
  await tab(page, 'History').click();
  await expect(shown(page, 'No records yet')).toBeVisible();
  await screenshot(page, 'history-empty');

  await tab(page, 'Upcoming').click();
  await oilItem(page).click();
  await expect(page.getByRole('heading', { name: 'When was this last done?' })).toBeVisible();
  await screenshot(page, 'maintenance-item-no-record');
  await button(page, 'Add its last service').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Give the odometer or a date. One is enough.')).toBeVisible();
  await dateField(page).fill(daysAgo(-2));
  await field(page, 'Odometer').fill('94,000');
  await expect(shown(page, 'Choose today or an earlier date.')).toBeVisible();
  await expect(shown(page, 'Lower than the latest reading, so the odometer stays at 96,000 mi.')).toBeVisible();
  await screenshot(page, 'record-form-errors');
  await dateField(page).fill(daysAgo(40));
  await button(page, 'Save').click();
  await expect(shown(page, /Due at 99,000 mi/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Update odometer').click();
  await field(page, 'Odometer').fill('90,000');
  await button(page, 'Save').click();
  await button(page, 'Yes, use 90,000 mi').click();
  await expect(button(page, 'Fix record')).toBeVisible();
  await expect(field(page, 'Odometer')).toBeHidden();
  await screenshot(page, 'maintenance-record-too-high');
  await button(page, 'Fix record').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Delete this record?')).toBeVisible();
  await screenshot(page, 'record-delete');
});

test('History totals, searches and filters', async ({ page }) => {
  await seedHistory(page);
  await tab(page, 'History').click();
  await expect(shown(page, '$761.89')).toBeVisible();
  await expect(page.getByRole('img', { name: /^\d{4}: \$/ }).first()).toBeVisible();
  await screenshot(page, 'history');
  await expect(button(page, /^Recall repair, Free/)).toBeAttached();

  await page.getByRole('radio', { name: 'Oil change' }).click();
  await expect(shown(page, '$149.49')).toBeVisible();
  await page.getByLabel('Search records').pressSequentially('rear pads');
  await expect(shown(page, 'No records match')).toBeVisible();
  await screenshot(page, 'history-no-match');
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(shown(page, '1 record found, $612.40 in all')).toBeVisible();
  await screenshot(page, 'history-search');
});

test('the owner changes an interval, adds an item and switches one off, with no signal', async ({ page }) => {
  await seedHistory(page);
  await blockApi(page);
  await oilItem(page).click();
  await button(page, /^Interval/).click();
  await field(page, 'Distance').fill('7,500');
  await field(page, 'Time').fill('');
  await screenshot(page, 'maintenance-interval');
  await button(page, 'Save').click();
  await expect(shown(page, /^Due at 32,500 mi$/)).toBeVisible();
  await button(page, /^Interval/).click();
  await button(page, /^Use the usual interval/).click();
  await expect(shown(page, /^Due at 30,000 mi or on/)).toBeVisible();
  await page.getByRole('switch', { name: 'Track this service' }).click();
  await expect(shown(page, 'It is never due, and sends no reminder.')).toBeVisible();
  await expect(shown(page, 'Oil change switched off')).toBeVisible();
  await screenshot(page, 'maintenance-item-off');
  await button(page, 'Back').click();

  await button(page, 'Track another service').click();
  await field(page, 'Service').fill('coolant');
  await field(page, 'Time').fill('3');
  await button(page, 'Save').click();
  await expect(shown(page, /on the schedule already/)).toBeVisible();
  await screenshot(page, 'maintenance-new-item');
  await field(page, 'Service').fill('Wax');
  await button(page, 'Save').click();
  await expect(shown(page, 'Schedule saved')).toBeVisible();
  await expect(button(page, 'Wax, When was this last done?')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Switched off' })).toBeVisible();
  await button(page, 'Wax, When was this last done?').click();
  await button(page, 'Remove from schedule').click();
  await expect(shown(page, 'Remove Wax from the schedule?')).toBeVisible();
  const waxPage = page.url();
  await screenshot(page, 'maintenance-remove');
  await button(page, 'Remove').click();
  await expect(button(page, 'Track another service')).toBeVisible();
  await expect(button(page, /^Wax/)).toHaveCount(0);
  await page.goto(waxPage);
  await expect(shown(page, "This isn't on the schedule")).toBeVisible();
  await screenshot(page, 'maintenance-item-gone');
});

test('a record and its receipt, saved with no signal, reach a second phone', async ({ page, secondPhone }) => {
  const credentials = await createAccount(page);
  await shown(page, 'Add your first vehicle').waitFor();
  const id = await seedVehicle(page);
  await blockApi(page);
  await page.goto(`/vehicle/${id}/record`);
  await field(page, 'Odometer').fill('29800');
  await button(page, 'More').click();
  await field(page, 'Another service').fill('Headlight bulb');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose').click();
  const buffer = await readFile(path.join(import.meta.dirname, '../apps/mobile/assets/icon.png'));
  await (await chooser).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
  await button(page, 'Receipts: open photo 1').scrollIntoViewIfNeeded();
  await screenshot(page, 'record-form-receipt');
  await button(page, 'Save').click();
  await expect(button(page, /^Headlight bulb.*1 receipt/)).toBeVisible();

  await restoreApi(page);
  await page.reload();
  const entities = async () => (await callApi(page, 'POST', '/sync', {})).rows.map((row) => row.entity);
  await expect.poll(entities).toContain('receiptPhoto');
  await signIn(secondPhone, credentials);
  await secondPhone.goto(`/vehicle/${id}/maintenance?tab=history`);
  await button(secondPhone, /^Headlight bulb.*1 receipt/).click();
  await expect(button(secondPhone, 'Receipts: open photo 1').locator('img')).toBeAttached();
  await screenshot(secondPhone, 'record-edit');
});

test('a km car keeps its own figures beside a mile car', async ({ page }) => {
  const mileCar = await seedHistory(page);
  const kmCar = await seedVehicle(page, { vin: RAM_VIN, nickname: 'Truck', odometer: 47_242, odometerUnit: 'km' });
  await blockApi(page);
  await page.goto(`/vehicle/${kmCar}/maintenance`);
  await button(page, 'Add record').click();
  await field(page, 'Odometer').fill('40.000');
  await page.getByRole('checkbox', { name: 'Oil change' }).click();
  await button(page, 'Save').click();
  await button(page, 'Yes, use 40,000 km').click();
  await expect(oilItem(page)).toContainText(/In 805 km.*Due soon.*Due at 48,047 km/);
  await page.goto(`/vehicle/${mileCar}/maintenance`);
  await expect(oilItem(page)).toContainText(/In 300 mi.*Due at 30,000 mi/);
});

for (const [zone, timezoneId] of Object.entries({ 'UTC−10': 'Pacific/Honolulu', 'UTC+13': 'Pacific/Tongatapu' })) {
  test.describe(zone, () => {
    test.use({ timezoneId });

    test('8 September stays 8 September after an edit and a sync', async ({ page }) => {
      const id = await guestWithVehicle(page);
      await page.goto(`/vehicle/${id}/record?serviceType=oil_change`);
      await dateField(page).fill('2025-09-08');
      await button(page, 'Save').click();
      await button(page, /^Oil change, Sep 8, 2025/).click();
      await expect(dateField(page)).toHaveValue('2025-09-08');
      await field(page, 'Notes').fill('Synthetic');
      await button(page, 'Save').click();

      const onServer = async () => (await callApi(page, 'POST', '/sync', {})).rows.map((row) => row.fields);
      await expect.poll(onServer).toContainEqual(expect.objectContaining({ date: '2025-09-08', notes: 'Synthetic' }));
      await page.goto(`/vehicle/${id}/maintenance`);
      await expect(oilItem(page)).toContainText('or on Mar 8, 2026');
    });
  });
}

test('states follow the new day while the app stays open', async ({ page }) => {
  const id = await guestWithVehicle(page);
  await seedRecord(page, id, '2025-03-01', 29_000);
  await page.clock.install({ time: new Date('2025-08-31T23:00:00') });
  await page.goto(`/vehicle/${id}/maintenance`);
  await expect(oilItem(page)).toContainText(/In 1 day.*Due soon/);
  await page.clock.fastForward('02:00:00');
  await expect(oilItem(page)).toContainText(/Due now.*Overdue/);
});
