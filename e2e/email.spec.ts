import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { openMailbox, type TestMailbox } from '@companion/server/testing';
import type { Page } from '@playwright/test';
import { ROOT } from '../scripts/workspace.ts';
import { expect, screenshot, test } from './support/index.ts';
import { button, field, seedVehicle, shown } from './support/owner.ts';

const [MISTYPED, RIGHT, PASSWORD] = ['onwer@example.com', 'owner@example.com', 'a long enough password'];

let mailbox: TestMailbox;
let dataDir: string;

test.use({ ownServer: true });

test.beforeEach(async ({ server }) => {
  mailbox = await openMailbox();
  dataDir = path.join(server.dataDir, 'real');
  const MAKER_PROFILE = path.join(ROOT, 'examples/profile.json');
  await server.restart({ ...mailbox.environment, PUBLIC_URL: server.url, MAKER_PROFILE, DATA_DIR: dataDir });
});
test.afterEach(() => mailbox.close());

async function beginSignUp(page: Page): Promise<void> {
  await page.goto('/');
  await button(page, 'Sign in').click();
  await page.getByRole('link', { name: 'Create account' }).click();
  await field(page, 'Name').fill('Test Owner');
  await field(page, 'Email').fill(MISTYPED);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').dblclick();
  await expect(shown(page, `We sent a code to ${MISTYPED}`)).toBeVisible();
}

async function typeCode(page: Page, code: string): Promise<void> {
  await field(page, 'Code').fill(code);
  await button(page, 'Confirm').click();
}

test('a sign-up ends with the mailed code, after a failed mail and a corrected address', async ({ page }) => {
  await beginSignUp(page);
  await screenshot(page, 'page-code');
  mailbox.refusing = true;
  await field(page, 'Email').fill(RIGHT);
  await button(page, 'Send again').click();
  await expect(shown(page, "We couldn't send the email")).toBeVisible();
  await screenshot(page, 'page-code-not-sent');
  mailbox.refusing = false;
  await button(page, 'Send code').click();
  await expect(shown(page, `We sent a code to ${RIGHT}`)).toBeVisible();
  await typeCode(page, mailbox.codeFor(MISTYPED));
  await expect(shown(page, 'That code is not right')).toBeVisible();
  await screenshot(page, 'page-code-wrong');
  await typeCode(page, mailbox.codeFor(RIGHT));
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(shown(page, RIGHT)).toBeVisible();
});

test('an older account is asked at sign-in and in the Garage, and corrects its address from there', async ({
  page,
  secondPhone,
}) => {
  await beginSignUp(secondPhone);
  await typeCode(secondPhone, mailbox.codeFor(MISTYPED));
  await expect(secondPhone.getByRole('tab', { name: 'Settings' })).toBeVisible();
  await seedVehicle(secondPhone);
  using database = new DatabaseSync(path.join(dataDir, 'companion.sqlite'), { timeout: 10_000 });
  database.exec('update users set emailVerified = 0');

  await page.goto('/');
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(MISTYPED);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await screenshot(page, 'page-confirm-email');
  await button(page, 'Not now').click();
  await expect(shown(page, `Is ${MISTYPED} right?`)).toBeVisible();
  await expect(shown(page, 'Grand Cherokee')).toBeVisible();
  await screenshot(page, 'garage-confirm-email');

  const [tab] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Confirm email').click()]);
  await field(tab, 'Email').fill(RIGHT);
  await button(tab, 'Send code').click();
  await expect(shown(tab, `We sent a code to ${RIGHT}`)).toBeVisible();
  await typeCode(tab, mailbox.codeFor(RIGHT));
  await expect(shown(tab, 'Email confirmed')).toBeVisible();
  await screenshot(tab, 'page-email-confirmed');
  await tab.close();
  // Headless Chromium keeps every tab visible.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(page, 'Confirm your email')).toBeHidden();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(shown(page, RIGHT)).toBeVisible();
});
