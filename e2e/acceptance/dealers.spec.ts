import { expect, screenshot, test } from '../support/index.ts';
import { button, field, shown, signInAsGuest } from '../support/owner.ts';

test('check 8: with location denied, a ZIP field is shown and a search by ZIP lists dealers', async ({ page }) => {
  await signInAsGuest(page);
  await page.getByRole('tab', { name: 'Dealers' }).click();
  await expect(shown(page, 'Location unavailable')).toBeVisible();
  await screenshot(page, 'dealers-no-location');
  await field(page, 'ZIP code').fill('00000');
  await expect(shown(page, "We don't know the ZIP code 00000")).toBeVisible();
  await field(page, 'ZIP code').fill('02134');
  await expect(shown(page, /^Near .*MA$/)).toBeVisible();
  await expect(button(page, /^3, .* mi, /)).toBeVisible();
});
