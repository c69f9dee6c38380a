import { blockApi, expect, screenshot, test } from './support/index.ts';
import { button, field, JEEP_VIN, seedRow, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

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
  await screenshot(page, 'odometer-question');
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
  await expect(shown(page, 'Discard your changes?')).toBeVisible();
  await screenshot(page, 'discard-question');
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
    if (choice.startsWith('Convert')) {
      await expect(shown(page, 'Switch to kilometers?')).toBeVisible();
      await screenshot(page, 'unit-question');
    }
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

test('a VIN cannot be looked up offline, and stays typed for Retry', async ({ page }) => {
  await signInAsGuest(page);
  await button(page, 'Scan VIN').click();
  await blockApi(page);
  await field(page, 'VIN').fill(JEEP_VIN);
  await expect(shown(page, "Couldn't look up this VIN")).toBeVisible();
  await screenshot(page, 'add-vehicle-offline');
  await expect(field(page, 'VIN')).toHaveValue(JEEP_VIN);
});

test('an unknown address and a missing vehicle both lead back to the Garage', async ({ page }) => {
  await signInAsGuest(page);
  const addresses = { 'not-found': '/no-such-page', 'no-sitemap': '/_sitemap', 'vehicle-gone': '/vehicle/gone' };
  for (const [name, address] of Object.entries(addresses)) {
    await page.goto(address);
    await expect(button(page, 'Open Garage')).toBeVisible();
    await screenshot(page, name);
    await button(page, 'Open Garage').click();
    await expect(button(page, 'Scan VIN')).toBeVisible();
  }
});

test('an expired sign-in keeps each vehicle and its help in view', async ({ page }) => {
  await signInAsGuest(page);
  await seedVehicle(page);
  await page.route('**/api/sync', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );
  await page.goto('/');
  await expect(shown(page, /^Sign in again/)).toBeVisible();
  await expect(button(page, 'Accident for Daily')).toBeVisible();
  await screenshot(page, 'sign-in-again');

  await page.unroute('**/api/sync');
  await button(page, /^Sign in/).click();
  await button(page, 'Continue as guest').click();
  await button(page, 'Decide later in Settings').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Remove it').scrollIntoViewIfNeeded();
  await screenshot(page, 'settings-other-account');
});

test('a screen that throws gives way to the roadside number and Retry', async ({ page }) => {
  await signInAsGuest(page);
  await seedVehicle(page);
  // In one step, since any render after the break already crashes.
  await button(page, 'Back').evaluate((back) => {
    const working = window.String;
    window.String = new Proxy(working, { apply: (_, __, [value]) => (value === 29_700 ? null : working(value)) });
    window.mend = () => void (window.String = working);
    back.click();
  });
  await expect(button(page, /^Call roadside assistance/)).toBeVisible();
  await page.evaluate(() => window.mend());
  await screenshot(page, 'crash');
  await button(page, 'Retry').click();
  await expect(shown(page, '29,700 mi')).toBeVisible();
});
