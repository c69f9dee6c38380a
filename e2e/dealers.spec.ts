import { blockApi, expect, screenshot, test } from './support/index.ts';
import { button, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

test.use({ geolocation: { latitude: 42.33143, longitude: -83.04575 }, permissions: ['geolocation'] });

test('a dealer chosen on the map is preferred, and stays at hand with no signal', async ({ page }) => {
  await signInAsGuest(page);
  await seedVehicle(page, { odometerUnit: 'km' });
  await screenshot(page, 'hub-new');
  await button(page, /^Choose your dealer/).click();
  await expect(button(page, /^1, .* km, /)).toBeVisible();
  await screenshot(page, 'dealers');
  await button(page, /^Pin 2, /).click();
  await expect(button(page, 'Set as preferred')).toBeVisible();
  await screenshot(page, 'dealer-details');
  await button(page, 'Set as preferred').click();
  await expect(button(page, /^2, .*Preferred/)).toBeVisible();

  await blockApi(page);
  await page.goto('/dealers');
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, /^Preferred for Daily/)).toBeVisible();
  await screenshot(page, 'dealers-offline');
});
