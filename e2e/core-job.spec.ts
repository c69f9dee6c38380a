import { watchDialer } from './support/dialer.ts';
import { blockApi, expect, restoreApi, screenshot, test } from './support/index.ts';
import { button, createAccount, field, JEEP_VIN, shown, signIn } from './support/owner.ts';

async function addRecord(page, service, odometer) {
  await button(page, 'Add record').click();
  await field(page, 'Odometer').fill(odometer);
  await page.getByRole('checkbox', { name: service }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Maintenance' })).toBeVisible();
}

test('a new owner adds a vehicle, keeps it up with no signal, and finds it all on another phone', async ({
  page,
  secondPhone,
}) => {
  const dialled = await watchDialer(page);
  const credentials = await createAccount(page);
  await button(page, 'Scan VIN').click();
  await field(page, 'VIN').fill(JEEP_VIN);
  await expect(shown(page, '2016 Jeep Grand Cherokee')).toBeVisible();
  await field(page, 'Odometer').fill('29700');
  await button(page, 'Save').click();
  await button(page, 'Skip for now').click();
  await button(page, /^Maintenance/).click();
  await addRecord(page, 'Oil change', '30100');
  await expect(button(page, /^Oil change/)).toContainText('Due at 35,100 mi');
  await screenshot(page, 'core-maintenance');

  await blockApi(page);
  await page.reload();
  await expect(button(page, /^Oil change/)).toContainText('Due at 35,100 mi');
  await addRecord(page, 'Tire rotation', '30200');
  await page.goto('/');
  await expect(shown(page, '30,200 mi')).toBeVisible();
  await expect(shown(page, 'Saved on this phone')).toBeVisible();
  await button(page, /^Roadside/).click();
  await button(page, /^Call roadside assistance/).click();
  await expect.poll(dialled).toEqual(['tel:18005550199']);
  await button(page, 'Back').click();

  // No reload: the app finds the connection by itself.
  await restoreApi(page);
  await expect(shown(page, /^Synced$/)).toBeVisible({ timeout: 120_000 });
  await signIn(secondPhone, credentials);
  await button(secondPhone, /^Grand Cherokee/).click();
  await button(secondPhone, /^Maintenance/).click();
  await secondPhone.getByRole('tab', { name: 'History' }).click();
  await expect(button(secondPhone, /Tire rotation.*30,200 mi/)).toBeVisible();
});
