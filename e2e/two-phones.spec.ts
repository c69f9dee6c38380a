import { blockApi, expect, hangApi, restoreApi, screenshot, test } from './support/index.ts';
import { button, createAccount, field, seedVehicle, shown, signIn } from './support/owner.ts';

test.beforeEach(async ({ page, secondPhone }) => {
  const credentials = await createAccount(page);
  await seedVehicle(page);
  await signIn(secondPhone, credentials);
  await button(secondPhone, /^Daily/).click();
});

async function edit(page, label, text) {
  await button(page, 'Edit vehicle').click();
  await field(page, label).fill(text);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit vehicle')).toBeVisible();
  await expect(shown(page, 'Saved on this phone')).toBeVisible();
}

async function reconnect(page) {
  await restoreApi(page);
  await page.reload();
}

test('two phones edit one vehicle offline, reconnect and agree', async ({ page, secondPhone }) => {
  await blockApi(page);
  await hangApi(secondPhone);
  await edit(page, 'Nickname', 'Weekend');
  await edit(secondPhone, 'License plate', 'ABC 123');

  for (const phone of [page, secondPhone, page]) {
    await reconnect(phone);
    await expect(shown(phone, /^Synced$/)).toBeVisible();
  }
  for (const phone of [page, secondPhone]) {
    await expect(phone.getByRole('heading', { name: 'Weekend' })).toBeVisible();
    await expect(shown(phone, 'ABC 123')).toBeVisible();
  }
});

test('work under a vehicle that the other phone deleted can be read, and moved', async ({ page, secondPhone }) => {
  await blockApi(secondPhone);
  await button(secondPhone, /^Insurance/).click();
  await button(secondPhone, 'Add policy').click();
  await field(secondPhone, 'Insurer').fill('Example Mutual');
  await button(secondPhone, 'Save').click();
  await expect(button(secondPhone, 'Edit policy')).toBeVisible();

  await button(page, 'Delete vehicle').click();
  await expect(shown(page, 'Delete Daily?')).toBeVisible();
  await button(page, 'Delete vehicle').click();
  await expect(shown(page, 'Add your first vehicle')).toBeVisible();
  await seedVehicle(page, { vin: '1D7RB1GP5BS500100', nickname: 'Truck' });
  await expect(shown(page, /^Synced$/)).toBeVisible();

  await reconnect(secondPhone);
  await button(secondPhone, 'Open Garage').click();
  await button(secondPhone, 'Review').click();
  await expect(shown(secondPhone, 'The vehicle was deleted on another device.')).toBeVisible();
  await expect(shown(secondPhone, 'Example Mutual')).toBeVisible();
  await expect(shown(secondPhone, 'For Daily (2016 Jeep Grand Cherokee)')).toBeVisible();
  await screenshot(secondPhone, 'not-synced');
  await button(secondPhone, 'Retry').click();
  await expect(shown(secondPhone, 'Save it to another vehicle?')).toBeVisible();
  await screenshot(secondPhone, 'not-synced-move');
  await button(secondPhone, /^Truck/).click();
  await expect(shown(secondPhone, 'Nothing needs your attention')).toBeVisible();
  await screenshot(secondPhone, 'not-synced-empty');
  await button(secondPhone, 'Back').click();
  await expect(shown(secondPhone, /^Synced$/)).toBeVisible();
  await page.reload();
  await expect(button(page, /^Insurance.*Example Mutual/)).toBeVisible();
});

test('deleting the account wipes the other phone when it reconnects', async ({ page, secondPhone }) => {
  await page.goto('/settings');
  await expect(shown(page, 'Test Owner')).toBeVisible();
  await screenshot(page, 'settings');
  await button(page, 'Delete account').click();
  await expect(shown(page, 'Delete your account?')).toBeVisible();
  await button(page, 'Delete account').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await secondPhone.reload();
  await expect(shown(secondPhone, 'Know about recalls')).toBeVisible();
  // A garage that was kept would show only once it is read, so the phone's own note of the account is checked too.
  await expect.poll(() => secondPhone.evaluate(() => localStorage.getItem('account-id'))).toBeNull();
  await expect(secondPhone.getByText('Daily')).toHaveCount(0);
});
