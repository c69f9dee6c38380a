import { blockApi, expect, restoreApi, screenshot, test } from './support/index.ts';
import { button, seedSampleVehicle, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

test.beforeEach(({ page }) => signInAsGuest(page));

test('a vehicle that the data cannot speak for is never called clear', async ({ page }) => {
  await seedVehicle(page);
  await button(page, /^Recalls.*Couldn't be checked/).click();
  await expect(shown(page, "This vehicle couldn't be checked")).toBeVisible();
  await expect(page.getByText('No open recalls')).toHaveCount(0);
  await screenshot(page, 'recalls-unchecked');
});

test('a clear vehicle says so with its time, offline too', async ({ page }) => {
  await seedSampleVehicle(page, 'No recalls');
  await button(page, /^Recalls.*None open/).click();
  await expect(shown(page, 'No open recalls.')).toBeVisible();
  await screenshot(page, 'recalls-clear');
  await blockApi(page);
  await page.reload();
  await expect(shown(page, 'Showing the last check')).toBeVisible();
  await expect(shown(page, /^Checked .*\sRecall data as of/)).toBeVisible();
  await screenshot(page, 'recalls-offline');
  await restoreApi(page);
  const answer = page.waitForResponse('**/api/vehicles/*/recalls');
  await button(page, 'Retry').click();
  await answer;
  // The notice is also away while a check runs.
  await expect(button(page, 'Check again')).toBeEnabled();
  await expect(page.getByText('Showing the last check')).toHaveCount(0);
});

test('do not drive leads the Hub and the Garage card, and offers a tow', async ({ page }) => {
  await seedSampleVehicle(page, 'Do not drive');
  await expect(button(page, 'Get a tow')).toBeInViewport();
  await screenshot(page, 'hub-do-not-drive');
  await button(page, 'See recall').click();
  await expect(button(page, /^Book repair/)).toBeVisible();
  await screenshot(page, 'recalls-open');
  await page.goto('/');
  await expect(shown(page, 'Do not drive (sample)')).toBeVisible();
  await screenshot(page, 'garage-do-not-drive');
  await button(page, 'Get a tow').click();
  await expect(page.getByRole('radio', { name: 'Tow' })).toBeChecked();
});

test('a first check that fails says so, and Retry brings the list', async ({ page }) => {
  await page.route('**/recalls', (route) => route.abort());
  await seedSampleVehicle(page, 'Do not drive');
  await button(page, /^Recalls.*Not checked yet/).click();
  await expect(shown(page, "Couldn't check recalls")).toBeVisible();
  await screenshot(page, 'recalls-failed');
  await page.unroute('**/recalls');
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: '2 open recalls' })).toBeVisible();
});
