import { randomUUID } from 'node:crypto';
import { expect, screenshot, test } from './support/index.ts';
import { seedVehicle, shown, signInAsGuest } from './support/owner.ts';

test.beforeEach(({ page }) => signInAsGuest(page));
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a row from a later release is counted on the Garage', async ({ page }) => {
  const vehicleId = await seedVehicle(page);
  const paper = { id: randomUUID(), entity: 'paper', parentId: vehicleId, version: 1, fields: { title: 'Title' } };
  await page.route('**/api/sync', async (route) => {
    const reply = await (await route.fetch()).json();
    await route.fulfill({ json: { ...reply, rows: [...reply.rows, paper] } });
  });
  await page.goto('/');
  await expect(shown(page, 'Update the app to see everything')).toBeVisible();
  await screenshot(page, 'garage-later-release');
});

test('a phone that is too old is told to update, and keeps its garage', async ({ page }) => {
  await seedVehicle(page);
  const json = { title: 'Upgrade Required', status: 426, detail: 'Update the app to sync.' };
  await page.route('**/api/sync', (route) =>
    route.fulfill({ status: 426, contentType: 'application/problem+json', json }),
  );
  await page.goto('/');
  await expect(shown(page, 'Update the app to sync')).toBeVisible();
  await expect(shown(page, 'Daily')).toBeVisible();
  await screenshot(page, 'garage-must-update');
});
