import { expect, screenshot, test } from '../support/index.ts';
import { button, callApi, field, shown, signInAsGuest } from '../support/owner.ts';

test.beforeEach(async ({ page }) => {
  await signInAsGuest(page);
  await button(page, 'Scan VIN').click();
});

test('check 2: a wrong check digit gives an inline error, and Save is disabled', async ({ page }) => {
  await field(page, 'VIN').fill('1C4RJFBG1GC300123');
  await expect(shown(page, "The check digit doesn't match")).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await screenshot(page, 'add-vehicle-check-digit');
});

test('check 3: a 2009 vehicle is not supported, and none is created', async ({ page }) => {
  await field(page, 'VIN').fill('1B3LC56B99N561809');
  await expect(shown(page, 'Not supported')).toBeVisible();
  await expect(shown(page, /2009 Dodge.*2011 and newer/)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await screenshot(page, 'add-vehicle-not-supported');
  expect((await callApi(page, 'POST', '/sync', {})).rows).toEqual([]);
});
