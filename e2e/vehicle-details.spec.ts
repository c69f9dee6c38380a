import { blockApi, expect, screenshot, test } from './support/index.ts';
import { button, field, shown, signInAsGuest } from './support/owner.ts';

test('a diesel is added as decoded, and its schedule follows a correction with no signal', async ({ page }) => {
  await signInAsGuest(page);
  await page.goto('/add-vehicle');
  await field(page, 'VIN').fill('3C6UR5DL9JG200100');
  await expect(shown(page, 'Diesel · 6.7L 6-cylinder · Pickup')).toBeVisible();
  await screenshot(page, 'details-found');
  await button(page, 'Change details').click();
  await screenshot(page, 'details-correcting');
  await field(page, 'Odometer').fill('120');
  const added = page.waitForResponse((reply) => reply.url().endsWith('/api/vehicles'));
  await button(page, 'Save').click();
  const { id } = await (await added).json();
  await page.goto(`/vehicle/${id}`);
  await expect(page.getByRole('heading', { name: 'Ram 2500', exact: true })).toBeVisible();

  await blockApi(page);
  await button(page, /^Vehicle details/).scrollIntoViewIfNeeded();
  await screenshot(page, 'details-hub');
  await button(page, /^Vehicle details/).click();
  await page.getByRole('radio', { name: '4WD or AWD' }).click();
  await screenshot(page, 'details');
  await button(page, 'Save').click();
  await button(page, /^Maintenance/).click();
  await expect(button(page, /^Transfer case fluid/)).toBeVisible();
  await expect(button(page, /^Fuel filter/)).toBeVisible();
  await expect(button(page, /^Spark plugs/)).toHaveCount(0);
  await screenshot(page, 'details-schedule');
});

test('a VIN that the data lacks asks what it runs on', async ({ page }) => {
  await signInAsGuest(page);
  await page.goto('/add-vehicle');
  await field(page, 'VIN').fill('1C4ZZZZZ1VC300123');
  await expect(page.getByRole('radio', { name: 'Electric' })).toBeVisible();
  await screenshot(page, 'details-unknown');
});
