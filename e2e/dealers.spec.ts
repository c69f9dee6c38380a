import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { blockApi, expect, restoreApi, screenshot, test } from './support/index.ts';
import { button, createAccount, field, seedVehicle, shown, signIn, signInAsGuest } from './support/owner.ts';

const EXAMPLE = readFileSync(new URL('../examples/dealers.csv', import.meta.url), 'utf8');
const DAY_MS = 24 * 60 * 60 * 1000;

/** Sets the phone's clock to a time in UTC on a Wednesday that is still to come. */
async function onWednesday(page: Page, hourUtc: number, weeksLater = 0): Promise<void> {
  const day = new Date(Date.now() + (10 - new Date().getUTCDay() + 7 * weeksLater) * DAY_MS);
  await page.clock.setFixedTime(day.setUTCHours(hourUtc, 0, 0, 0));
}

async function prefer(page: Page, zip: string, dealer: RegExp): Promise<void> {
  await field(page, 'ZIP code').fill(zip);
  await button(page, dealer).click();
  await button(page, 'Set as preferred').click();
}

test.describe('with the location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 42.3314, longitude: -83.0458 },
    timezoneId: 'America/Detroit',
  });

  test('a pin and its row are selected together, and distances are in the vehicle’s unit', async ({ page }) => {
    await signInAsGuest(page);
    await seedVehicle(page, { odometerUnit: 'km' });
    await onWednesday(page, 16);
    await button(page, /^Dealer\b/).click();
    await expect(button(page, /^1, Detroit .+ km, /)).toBeVisible();
    await expect(shown(page, 'No preferred dealer yet')).toBeVisible();
    await screenshot(page, 'dealers-nearby');

    await button(page, /^Pin 2, /).click();
    await expect(shown(page, /km away in a straight line/)).toBeVisible();
    await expect(shown(page, 'its number reaches no one')).toBeVisible();
    await screenshot(page, 'dealers-details');
    await button(page, 'Set as preferred').click();
    await expect(button(page, /^2, .+, Preferred/)).toHaveAttribute('aria-current', 'true');
    await expect(button(page, /^Pin 2, /)).toHaveAttribute('aria-current', 'true');
    await expect(button(page, /^Preferred for Daily, /)).toBeVisible();

    await page.goto('/dealers');
    await expect(shown(page, 'Near you')).toBeVisible();
    await screenshot(page, 'dealers-preferred');
    await button(page, /^Book service at Detroit/).click();
    await expect(page.getByRole('radiogroup', { name: 'Day' })).toBeVisible();
  });

  test('trouble on the road keeps the open dealers, and at night offers the nearest and Roadside', async ({ page }) => {
    await signInAsGuest(page);
    await onWednesday(page, 16);
    await page.goto('/find-dealer?mode=trouble');
    await expect(shown(page, 'Open now near you')).toBeVisible();

    await onWednesday(page, 3);
    await page.reload();
    await expect(shown(page, 'No dealer near here is open now')).toBeVisible();
    await expect(shown(page, /The nearest is Detroit .+ mi away\. Opens Wednesday \d/)).toBeVisible();
    await onWednesday(page, 7);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(shown(page, /The nearest is Detroit .+ mi away\. Opens today \d/)).toBeVisible();
    await screenshot(page, 'dealers-none-open');
    await button(page, 'Roadside assistance').click();
    await expect(page).toHaveURL(/\/roadside/);
  });
});

test('an unknown ZIP says so, and offline the search waits for the signal', async ({ page }) => {
  await signInAsGuest(page);
  await page.goto('/dealers');
  await field(page, 'ZIP code').fill('00000');
  await expect(shown(page, "We don't know the ZIP code 00000")).toBeVisible();
  await screenshot(page, 'dealers-unknown-zip');

  await blockApi(page);
  await field(page, 'ZIP code').fill('00901');
  await expect(shown(page, "You're offline")).toBeVisible();
  await restoreApi(page);
  await button(page, 'Retry').click();
  await expect(button(page, /^1, San Juan /)).toBeVisible();
});

test.describe('with an imported list', () => {
  test.use({ ownServer: true, timezoneId: 'America/New_York' });
  test.beforeEach(async ({ server }) => {
    await server.companion('import', 'dealers', await server.saveFile('dealers.csv', EXAMPLE));
  });

  test('the preferred dealer works offline for weeks, on a second phone too', async ({ page, secondPhone }) => {
    const owner = await createAccount(page);
    await seedVehicle(page);
    await seedVehicle(page, { vin: '1D7RB1GP5BS500100', nickname: 'Truck' });
    await button(page, /^Dealer\b/).click();
    await prefer(page, '85014', /^1, Desert Motor Company/);
    await expect(shown(page, 'Make Desert Motor Company your preferred dealer?')).toBeVisible();
    await screenshot(page, 'dealers-which-vehicles');
    const synced = page.waitForResponse((reply) => Boolean(reply.request().postData()?.includes('D1003')));
    await button(page, 'For all my vehicles').click();
    await synced;

    await signIn(secondPhone, owner);
    await secondPhone.goto('/dealers');
    await expect(button(secondPhone, /^Preferred for Daily and Truck, Desert Motor Company/)).toBeVisible();

    for (const phone of [page, secondPhone]) {
      await blockApi(phone);
      await onWednesday(phone, 21, 10);
      await phone.goto('/dealers');
      await button(phone, /300 Example Road, Phoenix, AZ 85014, Open until 5 PM MST/).click();
      await expect(shown(phone, "Hours, in the dealer's time (MST)")).toBeVisible();
      await expect(shown(phone, '602-555-0103')).toBeVisible();
    }
    await screenshot(page, 'dealers-offline-details');
    await button(page, 'Close').click();
    await field(page, 'ZIP code').fill('02134');
    await expect(shown(page, "You're offline")).toBeVisible();
    await screenshot(page, 'dealers-offline');
  });

  test('a preferred dealer that leaves the network says so', async ({ page, server }) => {
    await signInAsGuest(page);
    await seedVehicle(page);
    await button(page, /^Dealer\b/).click();
    await prefer(page, '02134', /^1, Harbor Motors/);
    await expect(button(page, 'Call Harbor Motors')).toBeVisible();

    await server.companion('import', 'dealers', await server.saveFile('fewer.csv', EXAMPLE.replace(/^D1001.*\n/m, '')));
    await page.reload();
    await expect(shown(page, 'Harbor Motors has left the network')).toBeVisible();
    await field(page, 'ZIP code').fill('02134');
    await expect(button(page, /^1, Lakeside Auto Center/)).toBeVisible();
    await screenshot(page, 'dealers-left');
    await button(page, 'Clear preferred').click();
    await expect(shown(page, 'No preferred dealer yet')).toBeVisible();
    await expect(shown(page, 'has left the network')).toBeHidden();
  });
});
