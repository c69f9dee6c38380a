import { blockApi, expect, screenshot, test } from './support/index.ts';
import { button, field, seedRow, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

test('Sign-in leads to the Garage and its quick actions', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Roadside')).toBeVisible();
  await screenshot(page, 'sign-in');
  await signInAsGuest(page);
  await expect(button(page, 'Scan VIN')).toBeVisible();
  await screenshot(page, 'garage-empty');
  await button(page, 'Quick actions').click();
  await expect(button(page, /^Add record/)).toBeVisible();
  await screenshot(page, 'quick-actions');
});

test('Sign-in says when there is no signal, and offers Retry', async ({ page }) => {
  await page.goto('/');
  await blockApi(page);
  await button(page, 'Sign in').click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await screenshot(page, 'sign-in-offline');
});

test('the odometer is updated offline, with a question for a lower figure', async ({ page }) => {
  await signInAsGuest(page);
  await seedVehicle(page);
  await expect(shown(page, '29,700 mi')).toBeVisible();
  await screenshot(page, 'hub');
  await blockApi(page);
  await button(page, 'Back').click();
  await button(page, 'Update odometer of Daily').click();
  await field(page, 'Odometer').fill('29,000');
  await screenshot(page, 'odometer');
  await button(page, 'Save').click();
  await expect(shown(page, 'That is 700 mi lower than the latest reading, 29,700 mi.')).toBeVisible();
  await button(page, 'Yes, use 29,000 mi').click();
  await expect(shown(page, 'Odometer saved')).toBeVisible();
  await page.reload();
  await expect(shown(page, '29,000 mi')).toBeVisible();
  await screenshot(page, 'garage');
});

test('Edit saves the details, and asks before it loses them', async ({ page }) => {
  await signInAsGuest(page);
  await seedVehicle(page);
  await button(page, 'Edit vehicle').click();
  await field(page, 'Nickname').fill('');
  await field(page, 'License plate').fill('ABC 123');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a nickname.')).toBeVisible();
  await screenshot(page, 'edit-vehicle');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Nickname').fill('Weekend');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Weekend' })).toBeVisible();
  await expect(shown(page, 'ABC 123')).toBeVisible();
});

for (const [choice, result] of [
  ['Convert the figures', '48,441 km'],
  ['Only correct the label', '30,100 km'],
]) {
  test(`a change of unit can ${choice.toLowerCase()}`, async ({ page }) => {
    await signInAsGuest(page);
    const id = await seedVehicle(page);
    const record = { date: '2026-03-01', odometer: 30_100, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
    await seedRow(page, 'record', id, record);
    await page.reload();
    await expect(shown(page, '30,100 mi')).toBeVisible();
    await button(page, 'Edit vehicle').click();
    await page.getByRole('radio', { name: 'Kilometers' }).click();
    await button(page, new RegExp(`^${choice}`)).click();
    await expect(page.getByRole('radio', { name: 'Kilometers' })).toBeChecked();
    await button(page, 'Save').click();
    await expect(button(page, 'Edit vehicle')).toBeVisible();
    await expect(shown(page, result)).toBeVisible();
  });
}

test("the database opens although the page was closed while SQLite's storage was first being made", async ({
  page,
}) => {
  await page.goto('/');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await (await root.getDirectoryHandle('expo-sqlite', { create: true })).getFileHandle('first', { create: true });
  });
  await signInAsGuest(page);
  await seedVehicle(page);
  await expect(shown(page, '29,700 mi')).toBeVisible();
});
