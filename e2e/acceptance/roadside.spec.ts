import { watchDialer } from '../support/dialer.ts';
import { blockApi, expect, test } from '../support/index.ts';
import { button, seedVehicle, shown, signInAsGuest } from '../support/owner.ts';

test('check 7: with no signal, Call dials the stored number and logs a tow request', async ({ page }) => {
  const dialled = await watchDialer(page);
  await signInAsGuest(page);
  await seedVehicle(page);
  await blockApi(page);
  await page.goto('/');
  await button(page, 'Roadside for Daily').click();
  await button(page, /^Call roadside assistance/).click();
  await expect.poll(dialled).toEqual(['tel:18005550199']);
  await expect(shown(page, 'Call started')).toBeVisible();
  await expect(button(page, /^Tow/)).toBeVisible();
  await page.reload();
  await expect(button(page, /^Tow/)).toBeVisible();
});
