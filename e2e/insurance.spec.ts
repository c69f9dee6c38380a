import { blockApi, expect, screenshot, test } from './support/index.ts';
import { button, field, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

test('a policy and its card are saved offline, and an end before the start is refused', async ({ page }) => {
  await signInAsGuest(page);
  await seedVehicle(page);
  await blockApi(page);
  await button(page, /^Insurance/).click();
  await expect(button(page, 'Add policy')).toBeVisible();
  await screenshot(page, 'insurance-empty');
  await button(page, 'Add policy').click();
  await field(page, 'Insurer').fill('Example Mutual');
  await field(page, 'Policy number').fill('EM-204-118');
  await page.getByLabel('Start date', { exact: true }).fill('2090-07-01');
  await page.getByLabel('End date', { exact: true }).fill('2090-01-01');
  await button(page, 'Save').click();
  await expect(shown(page, "The end date can't be before the start date.")).toBeVisible();
  await screenshot(page, 'insurance-form');
  await page.getByLabel('End date', { exact: true }).fill('2091-01-01');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit policy')).toBeVisible();

  const buffer = await page.screenshot();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose').click();
  await (await chooser).setFiles({ name: 'card.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Card photo: open photo 1')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Jan 1, 2091')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1' }).first()).toBeAttached();
  await screenshot(page, 'insurance');

  await button(page, 'Edit policy').click();
  await page.getByLabel('Start date', { exact: true }).fill('2020-01-01');
  await page.getByLabel('End date', { exact: true }).fill('2021-01-01');
  await button(page, 'Save').click();
  await expect(shown(page, /^Ended$/)).toBeVisible();
  await screenshot(page, 'insurance-ended');
});
