import type { Locator, Page } from '@playwright/test';
import { blockApi, expect, screenshot, test } from './support/index.ts';
import { button, field, JEEP_VIN, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

const radio = (page: Page, name: string): Locator => page.getByRole('radio', { name, exact: true });
const LAST_MARCH = `Mar ${new Date().getFullYear() - 1}`;

async function chooseLastMarch(page: Page): Promise<void> {
  await radio(page, 'Month').click();
  await button(page, 'Month, Choose a month').click();
  await button(page, 'Earlier year').click();
  await screenshot(page, 'month-picker');
  await radio(page, LAST_MARCH).click();
  await expect(radio(page, LAST_MARCH)).toBeHidden();
}

test('a used car is caught up with no signal, and its estimates read "about"', async ({ page }) => {
  await signInAsGuest(page);
  await button(page, 'Scan VIN').click();
  await field(page, 'VIN').fill(JEEP_VIN);
  await field(page, 'Odometer').fill('96450');
  await button(page, 'Save').click();
  await expect(button(page, 'Skip for now')).toBeVisible();
  await blockApi(page);
  await screenshot(page, 'catch-up');

  await radio(page, 'Oil change: In the last 3 months').click();
  await radio(page, "Tire rotation: Don't know").click();
  await radio(page, 'Brake inspection: Date or mileage').click();
  await chooseLastMarch(page);
  await expect(shown(page, /saved as about [\d,]+ mi/)).toBeVisible();
  await screenshot(page, 'catch-up-typed');
  await button(page, 'Use this').click();
  await radio(page, 'Brake fluid: Date or mileage').click();
  await expect(button(page, new RegExp(`^${LAST_MARCH} · about`))).toBeVisible();
  await screenshot(page, 'catch-up-same-visit');
  await button(page, new RegExp(`^${LAST_MARCH} · about`)).click();
  await expect(field(page, 'Odometer')).toBeHidden();
  await radio(page, 'Oil change: In the last 3 months').scrollIntoViewIfNeeded();
  await screenshot(page, 'catch-up-answered');
  await button(page, 'Save 3 services').dblclick();

  await expect(button(page, 'Edit vehicle')).toBeVisible();
  await expect(shown(page, '96,450 mi')).toBeVisible();
  await button(page, /^Maintenance/).click();
  await button(page, 'Catch up in a minute').scrollIntoViewIfNeeded();
  await screenshot(page, 'catch-up-offer');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /· about [\d,]+ mi$/ })).toHaveCount(2);
  await screenshot(page, 'history-estimates');
  await button(page, /^Oil change, About/).click();
  await expect(field(page, 'Odometer')).toHaveValue('');
  await screenshot(page, 'record-form-estimated');
});

test('a pile of receipts goes in without leaving the form', async ({ page }) => {
  await signInAsGuest(page);
  await seedVehicle(page);
  await button(page, /^Maintenance/).click();
  await button(page, 'Add record').click();
  await page.getByRole('checkbox', { name: 'Oil change' }).click();
  await screenshot(page, 'record-form-date-only');
  await button(page, 'Save and add another').dblclick();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('');
  await field(page, 'Odometer').fill('21000');
  await page.getByRole('checkbox', { name: 'Tire rotation' }).click();
  await screenshot(page, 'record-form-another');
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /^Oil change.* · about 29,700 mi$/ })).toHaveCount(1);
  await expect(button(page, /^Tire rotation, About .* · 21,000 mi$/)).toBeVisible();
});
