import type { Page } from '@playwright/test';
import { blockApi, expect, screenshot, test } from './support/index.ts';
import { button, createAccount, field, shown, signInAsGuest } from './support/owner.ts';

const link = (page: Page, name: string): Promise<void> => page.getByRole('link', { name }).click();

test('a forgotten password is reset from the sign-in page, and the account deleted from the web', async ({
  page,
  secondPhone,
  server,
}) => {
  const { email } = await createAccount(secondPhone);
  await page.goto('/');
  await button(page, 'Sign in').click();
  await link(page, 'Create account');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Enter your name.')).toBeVisible();
  await screenshot(page, 'page-create-account');
  await link(page, 'Sign in');
  await expect(button(page, 'Continue as guest')).toBeVisible();
  await screenshot(page, 'page-sign-in');

  await link(page, 'Forgot your password?');
  await expect(button(page, 'Send link')).toBeVisible();
  await field(page, 'Email').fill(email);
  await screenshot(page, 'page-forgot');
  await button(page, 'Send link').click();
  await expect(shown(page, 'A link works for')).toBeVisible();
  await screenshot(page, 'page-link-sent');
  const resetPath = () => server.log.match(/\/auth\/reset-password\?token=[\w-]+/g)?.at(-1);
  await expect.poll(resetPath).toBeDefined();
  await page.goto(resetPath());
  await screenshot(page, 'page-new-password');
  await field(page, 'Password').fill('another long password');
  await button(page, 'Save password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
  await page.goto(resetPath());
  await expect(shown(page, 'This link has expired')).toBeVisible();
  await screenshot(page, 'page-link-expired');

  await page.goto('/auth/delete-account');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('another long password');
  await page.getByRole('checkbox').check();
  await screenshot(page, 'page-delete-account');
  await button(page, 'Delete account').click();
  await expect(shown(page, 'Account deleted')).toBeVisible();
});

test('with no signal, driver information is saved and the account is not deleted', async ({ page }) => {
  await signInAsGuest(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(shown(page, 'Your garage lasts until you sign out')).toBeVisible();
  await blockApi(page);
  await button(page, /^Driver information/).click();
  await field(page, 'Phone').fill('call me');
  await button(page, 'Save').click();
  await expect(shown(page, /^Enter a phone number/)).toBeVisible();
  await screenshot(page, 'driver');
  await field(page, 'Phone').fill('313-555-0142');
  await button(page, 'Save').click();
  await expect(shown(page, '1 change not sent yet')).toBeVisible();

  await button(page, 'Delete account').click();
  await expect(shown(page, 'Delete your account?')).toBeVisible();
  await screenshot(page, 'settings-delete');
  await button(page, 'Delete account').click();
  await shown(page, "Your account wasn't deleted").scrollIntoViewIfNeeded();
  await screenshot(page, 'settings-offline');
});
