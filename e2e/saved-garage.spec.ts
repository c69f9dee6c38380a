import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { blockApi, expect, restoreApi, screenshot, test } from './support/index.ts';
import {
  button,
  createAccount,
  field,
  seedRow,
  seedVehicle,
  shown,
  signIn,
  signInAsGuest,
  type Credentials,
} from './support/owner.ts';

const NEW_OWNER = { email: 'new@example.com', password: 'a long enough password' };

test.use({ ownServer: true });

const tab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name }).click();

async function submit(page: Page, { email, password }: Credentials, name: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, name).click();
}

async function signUpOnPage(page: Page): Promise<void> {
  await page.getByRole('link', { name: 'Create account' }).click();
  await page.getByLabel('Name', { exact: true }).fill('New Owner');
  await submit(page, NEW_OWNER, 'Create account');
}

async function rename(page: Page, nickname: string): Promise<void> {
  await button(page, 'Edit vehicle').click();
  await field(page, 'Nickname').fill(nickname);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: nickname, exact: true }).last()).toBeVisible();
}

test('signed out, the saved garage is read and edited, and syncs after the sign-in', async ({ page, secondPhone }) => {
  const credentials = await createAccount(page);
  const id = await seedVehicle(page);
  await seedRow(page, 'insurancePolicy', id, { insurer: 'Acme Mutual', policyNumber: 'P-1234' });
  await page.goto('/');
  await expect(shown(page, /^Synced$/)).toBeVisible();
  const token = await page.evaluate(() => localStorage.getItem('session-token'));
  await page.request.delete('/api/auth/session', { headers: { authorization: `Bearer ${token}` } });
  await page.reload();
  await expect(shown(page, /^Sign in again/)).toBeVisible();
  await button(page, "Remove this account's data").click();
  await expect(shown(page, /may be the only copy/)).toBeVisible();
  await screenshot(page, 'remove-unchecked');
  await page.reload();

  await button(page, 'Open saved garage').click();
  await expect(shown(page, "You're signed out")).toBeVisible();
  await screenshot(page, 'signed-out-garage');
  await tab(page, 'Settings');
  await expect(shown(page, /^Last synced$/)).toBeVisible();
  await screenshot(page, 'signed-out-settings');
  await tab(page, 'Garage');
  await button(page, /^Daily/).click();
  await rename(page, 'Renamed');
  await button(page, /^Insurance/).click();
  await expect(shown(page, 'P-1234')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Manuals/).click();
  await expect(shown(page, "You're signed out. Sign in to go on.")).toBeVisible();
  await screenshot(page, 'signed-out-manuals');

  await button(page, 'Sign in').click();
  await expect(shown(page, /^Sign in again/)).toBeVisible();
  await button(page, 'Sign in').click();
  await submit(page, credentials, 'Sign in');
  await expect(shown(page, /^Synced$/)).toBeVisible();
  await signIn(secondPhone, credentials);
  await expect(shown(secondPhone, 'Renamed')).toBeVisible();
});

test('the garage of an account that a restore lost moves into a new one', async ({ page, secondPhone, server }) => {
  const backup = path.join(server.dataDir, 'backup');
  await server.companion('backup', backup);
  const { email } = await createAccount(page);
  await seedVehicle(page);
  await server.stop();
  const databaseFiles = (await readdir(server.dataDir)).filter((name) => name.startsWith('companion.sqlite'));
  for (const name of databaseFiles) await rm(path.join(server.dataDir, name));
  await rename(page, 'Unsent');
  await server.companion('restore', backup);
  await server.start();

  await page.goto('/');
  await expect(shown(page, /^The server no longer has your account/)).toBeVisible();
  await screenshot(page, 'sign-in-unknown');
  await button(page, "Remove this account's data").click();
  await expect(shown(page, /^This is the only copy/)).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Sign in').click();
  await signUpOnPage(page);
  await expect(shown(page, new RegExp(`Test Owner \\(${email}\\)[^]*New Owner \\(new@example.com\\)`))).toBeVisible();
  await screenshot(page, 'move-question');
  await button(page, 'Decide later in Settings').click();

  await page.goto('/settings');
  await expect(button(page, 'Move it to this account')).toBeVisible();
  await screenshot(page, 'settings-move');
  await button(page, 'Move it to this account').click();
  await button(page, 'Move it here').click();
  await expect(shown(page, 'The garage is now in this account')).toBeVisible();
  await expect(shown(page, /^Synced$/)).toBeVisible();
  await expect(button(page, 'Move it to this account')).toBeHidden();
  await signIn(secondPhone, NEW_OWNER);
  await expect(shown(secondPhone, 'Unsent')).toBeVisible();
});

test('a guest creates an account and keeps the garage', async ({ page, secondPhone }) => {
  await signInAsGuest(page);
  await seedVehicle(page);
  await page.goto('/settings');
  await expect(button(page, 'Create an account')).toBeVisible();
  await screenshot(page, 'settings-guest');
  await button(page, 'Create an account').click();
  await signUpOnPage(page);
  await expect(shown(page, /earlier guest account/)).toBeVisible();
  await button(page, 'Move it here').click();
  await expect(button(page, /^Daily/)).toBeVisible();
  await tab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(shown(page, /^Everything is synced/)).toBeVisible();
  await signIn(secondPhone, NEW_OWNER);
  await expect(button(secondPhone, /^Daily/)).toBeVisible();
});

test('a sign-out with no signal ends the session at the next launch with one', async ({ page }) => {
  await createAccount(page);
  const headers = { authorization: `Bearer ${await page.evaluate(() => localStorage.getItem('session-token'))}` };
  const status = async (): Promise<number> => (await page.request.get('/api/account', { headers })).status();
  await blockApi(page);
  await tab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(shown(page, /may be the only copy/)).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'Know about recalls')).toBeVisible();
  expect(await status()).toBe(200);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('session-token'))).toBeNull();
  await restoreApi(page);
  await page.reload();
  await expect.poll(status).toBe(401);
});
