import { readFile } from 'node:fs/promises';
import { seedBooking, travelTo } from './support/bookings.ts';
import { blockApi, expect, restoreApi, screenshot, test } from './support/index.ts';
import {
  button,
  callApi,
  field,
  seedRow,
  seedSampleVehicle,
  seedVehicle,
  shown,
  signInAsGuest,
} from './support/owner.ts';

test.use({ ownServer: true, timezoneId: 'Pacific/Honolulu' });
test.beforeEach(({ page }) => signInAsGuest(page));

test('a repair is booked, confirmed by the sample desk, saved as a calendar file and cancelled', async ({ page }) => {
  await seedSampleVehicle(page, 'Parts not yet available');
  await button(page, /^Recalls/).click();
  await button(page, /^Book repair/).click();
  await button(page, 'Choose a dealer').click();
  await page.getByRole('textbox', { name: /ZIP/ }).fill('85004');
  await page.keyboard.press('Enter');
  const { dealers } = await callApi<{ dealers: [{ name: string }] }>(page, 'GET', '/dealers?zip=85004&limit=1');
  await expect(shown(page, dealers[0].name)).toBeVisible();
  await screenshot(page, 'book-dealer');
  await shown(page, dealers[0].name).click();
  await button(page, 'Book here').click();
  await button(page, 'Request booking').click();
  await expect(shown(page, 'Not sent. Choose a time.')).toBeInViewport();
  await screenshot(page, 'book-top');

  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(1).click();
  await page.getByRole('radio', { name: '11:00 AM' }).click();
  await field(page, 'Comment').fill('Please call; I work nights.');
  await expect(shown(page, "Dealer's time (MST)")).toBeVisible();
  await screenshot(page, 'book-time');
  await blockApi(page);
  await button(page, /^Request booking/).click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await screenshot(page, 'book-offline');
  await restoreApi(page);
  await button(page, /^Retry.*11 AM MST/).click();
  await expect(shown(page, 'This is a sample booking')).toBeVisible();
  await expect(shown(page, 'Confirmed')).toBeVisible();
  await screenshot(page, 'bookings-confirmed');

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Add to calendar/).click()]);
  const event = await readFile(await download.path(), 'utf8');
  expect(event).toMatch(/DTSTART:\d{8}T180000Z\r\nDTEND:\d{8}T190000Z/);
  expect(event).toContain('Sample Street\\, Phoenix');

  await button(page, /^Cancel /).click();
  await expect(shown(page, 'Cancel this booking?')).toBeVisible();
  await screenshot(page, 'bookings-cancel');
  await button(page, 'Cancel booking').click();
  await expect(shown(page, 'Past and cancelled')).toBeVisible();
  await blockApi(page);
  await page.reload();
  await expect(shown(page, "Couldn't check for updates")).toBeVisible();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
  await screenshot(page, 'bookings-offline');
});

test("the desk's answers reach the list, and completing adds a record but leaves the recall open", async ({
  page,
  server,
}) => {
  const id = await seedSampleVehicle(page, 'Parts not yet available');
  await page.goto('/bookings');
  await expect(shown(page, 'No bookings yet')).toBeVisible();
  await screenshot(page, 'bookings-empty');
  const { recalls } = await callApi<{ recalls: [{ id: string }] }>(page, 'GET', `/vehicles/${id}/recalls`);
  const booking = await seedBooking(page, server, id, { recallId: recalls[0].id, serviceTypes: ['recall_repair'] });
  await page.reload();
  await expect(shown(page, 'Requested')).toBeVisible();
  await booking.answer('confirm');
  await page.reload();
  await expect(shown(page, 'Confirmed')).toBeVisible();

  await travelTo(page, server, Date.parse(booking.slotStart));
  await booking.answer('complete', { record: { odometer: 30_100, odometerUnit: 'mi', costCents: 0 } });
  await page.reload();
  await expect(shown(page, 'Completed')).toBeVisible();
  await page.goto(`/vehicle/${id}/maintenance?tab=history`);
  await button(page, /Recall repair.*30,100/).click();
  await expect(shown(page, 'Kept by the dealer')).toBeVisible();
  await screenshot(page, 'record-from-dealer');
  expect(await callApi(page, 'GET', `/vehicles/${id}/recalls`)).toMatchObject({ recalls });
});

test('a request shows in Maintenance, and once declined it stays on top and leads to a new one', async ({
  page,
  server,
}) => {
  const nickname = 'The long-suffering family car that goes everywhere';
  const id = await seedVehicle(page, { nickname });
  const booking = await seedBooking(page, server, id);
  const serviceTypes = ['oil_change', 'transmission_fluid'];
  await seedRow(page, 'record', id, { date: '2020-01-06', odometer: 20_000, odometerUnit: 'mi', serviceTypes });
  await page.goto(`/vehicle/${id}/maintenance`);
  await expect(button(page, 'See booking: Oil change')).toBeVisible();
  await screenshot(page, 'maintenance-booked');
  await booking.answer('decline');
  await page.goto('/bookings');
  await expect(shown(page, 'Upcoming')).toBeVisible();
  await screenshot(page, 'bookings-declined');
  await button(page, 'Choose another time').click();
  await expect(page.getByRole('checkbox', { name: 'Oil change' })).toBeChecked();
});

test('with two vehicles it asks which, and a dealer with no free times offers a call', async ({ page }) => {
  const { dealers } = await callApi<{ dealers: [{ name: string }] }>(page, 'GET', '/dealers?zip=85004');
  await seedVehicle(page);
  await seedSampleVehicle(page, 'Parts not yet available', { nickname: 'The long-suffering family car' });
  await page.route('**/api/dealers/*/slots*', async (route) => {
    const free = await (await route.fetch()).json();
    await route.fulfill({ json: { ...free, slots: [] } });
  });
  await page.goto('/bookings');
  await button(page, /^Book service/).click();
  await expect(shown(page, 'Which vehicle?')).toBeVisible();
  await screenshot(page, 'which-vehicle');
  await button(page, /^Daily/).click();
  await button(page, 'Choose a dealer').click();
  await page.getByRole('textbox', { name: /ZIP/ }).fill('85004');
  await page.keyboard.press('Enter');
  await shown(page, dealers[0].name).click();
  await button(page, 'Book here').click();
  await expect(shown(page, 'No times to book online')).toBeVisible();
  await button(page, /^Call \d/).scrollIntoViewIfNeeded();
  await screenshot(page, 'book-no-times');
});
