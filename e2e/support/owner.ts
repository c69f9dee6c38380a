import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';

export const JEEP_VIN = '1C4RJFBGXGC300123';

export interface Credentials {
  email: string;
  password: string;
}

/** Screens behind the one in view stay in the page, and a sheet comes after the screen that it covers. */
export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function field(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

async function openSignInPage(page: Page): Promise<void> {
  await page.goto('/');
  await button(page, 'Sign in').click();
  await page.waitForURL('**/auth/**');
}

async function submit(page: Page, name: string): Promise<void> {
  await button(page, name).click();
  await expect(button(page, /^(Scan VIN|Add vehicle)$/)).toBeVisible();
}

async function enter(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function signInAsGuest(page: Page): Promise<void> {
  await openSignInPage(page);
  await submit(page, 'Continue as guest');
}

export async function createAccount(page: Page): Promise<Credentials> {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'a long enough password' };
  await openSignInPage(page);
  await page.getByRole('link', { name: 'Create account' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Test Owner');
  await enter(page, credentials);
  await submit(page, 'Create account');
  return credentials;
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await openSignInPage(page);
  await enter(page, credentials);
  await submit(page, 'Sign in');
}

/** Calls the API as the page's owner, as another of their phones would. It ignores `blockApi`. */
export async function callApi<Reply>(page: Page, method: string, path: string, data?: object): Promise<Reply> {
  const token = await page.evaluate(() => localStorage.getItem('session-token'));
  const reply = await page.request.fetch(`/api${path}`, {
    method,
    data,
    headers: { authorization: `Bearer ${token}` },
  });
  await expect(reply).toBeOK();
  return reply.json();
}

/** Puts a row on the server. The page gets it with its next sync, as after a reload. */
export async function seedRow(page: Page, entity: string, parentId: string | null, fields: object): Promise<string> {
  const change = { id: randomUUID(), action: 'create', entity, rowId: randomUUID(), parentId, fields };
  const reply = await callApi(page, 'POST', '/sync', { changes: [change] });
  expect(reply).toMatchObject({ outcomes: [{ refusal: null }] });
  return change.rowId;
}

/** Adds "Daily", a 2016 Jeep at 29,700 mi, through the API, and opens its Hub. Gives its id. */
export async function seedVehicle(page: Page, changes: object = {}): Promise<string> {
  const vehicle = {
    id: randomUUID(),
    vin: JEEP_VIN,
    nickname: 'Daily',
    odometer: 29_700,
    odometerUnit: 'mi',
    ...changes,
  };
  await callApi(page, 'POST', '/vehicles', vehicle);
  await page.goto(`/vehicle/${vehicle.id}`);
  await expect(page.getByRole('heading', { name: vehicle.nickname, exact: true })).toBeVisible();
  return vehicle.id;
}

/** Like `seedVehicle`, with the sample VIN that shows a state, such as "Do not drive". */
export async function seedSampleVehicle(page: Page, state: string, changes: object = {}): Promise<string> {
  const { vins } = await callApi<{ vins: { vin: string; shows: string }[] }>(page, 'GET', '/sample-vins');
  return seedVehicle(page, { vin: vins.find(({ shows }) => shows === state)?.vin, ...changes });
}
