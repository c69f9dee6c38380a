import { watchDialer } from './support/dialer.ts';
import { expect, hangApi, screenshot, test } from './support/index.ts';
import { button, callApi, field, JEEP_VIN, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

test.describe('with a position', () => {
  test.use({
    geolocation: { latitude: 42.33143, longitude: -83.04575, accuracy: 12 },
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });

  test("the agent's card can be read and copied, and the request is noted and synced", async ({ page }) => {
    await watchDialer(page);
    await signInAsGuest(page);
    await seedVehicle(page);
    await button(page, /^Roadside/).click();
    await expect(shown(page, 'Within 40 ft')).toBeVisible();
    await expect(button(page, /^Call roadside assistance/)).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Call 911')).toBeInViewport({ ratio: 1 });
    await screenshot(page, 'roadside');

    await page.getByRole('radio', { name: 'Tire change' }).click();
    await field(page, 'Landmark').fill('Exit 51');
    await button(page, 'Spell the VIN').click();
    await expect(shown(page, 'Romeo · Juliett · Foxtrot · Bravo · Golf')).toBeVisible();
    await button(page, 'Copy all').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(
        `Location: 42.33143, -83.04575\nLandmark: Exit 51\nVIN: ${JEEP_VIN}\nVehicle: 2016 Jeep Grand Cherokee\nOdometer: 29,700 mi`,
      );
    await screenshot(page, 'roadside-agent');

    await button(page, /^Call roadside assistance/).click();
    await expect(shown(page, 'Call started')).toBeInViewport();
    await screenshot(page, 'roadside-called');
    await button(page, 'Add reference').click();
    await field(page, 'Reference number').fill('RA-7731');
    await field(page, 'Arrives in').fill('45');
    await screenshot(page, 'roadside-notes');
    await button(page, 'Save').click();
    await expect(button(page, /Reference RA-7731[^]*Expected/)).toBeVisible();
    await button(page, /Reference RA-7731/).scrollIntoViewIfNeeded();
    await screenshot(page, 'roadside-requests');
    const synced = async () => (await callApi(page, 'POST', '/sync', {})).rows.map((row) => row.fields);
    await expect
      .poll(synced)
      .toContainEqual(
        expect.objectContaining({ type: 'tire', lat: 42.33143, landmark: 'Exit 51', reference: 'RA-7731' }),
      );
  });
});

test('the call works signed out, while the API hangs and location is refused', async ({ page }) => {
  const dialled = await watchDialer(page);
  await hangApi(page);
  await page.goto('/');
  await button(page, 'Roadside').click();
  await button(page, /^Call roadside assistance/).click();
  await expect.poll(dialled).toEqual(['tel:18005550199']);
  await expect(shown(page, 'Location unavailable')).toBeVisible();
  await screenshot(page, 'roadside-signed-out');
});

test('a second tab, which cannot open the database, says so and still dials', async ({ page, context }) => {
  await signInAsGuest(page);
  await seedVehicle(page);
  const tab = await context.newPage();
  const dialled = await watchDialer(tab);
  await tab.goto('/');
  await expect(shown(tab, 'The app is open in another tab')).toBeVisible();
  await screenshot(tab, 'garage-second-tab');
  await button(tab, 'Roadside').click();
  await button(tab, /^Call roadside assistance/).click();
  await expect.poll(dialled).toEqual(['tel:18005550199']);
});
