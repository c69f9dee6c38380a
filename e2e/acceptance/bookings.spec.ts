import { seedBooking, travelTo } from '../support/bookings.ts';
import { expect, screenshot, test } from '../support/index.ts';
import { button, callApi, seedSampleVehicle, seedVehicle, shown, signInAsGuest } from '../support/owner.ts';

test.use({ ownServer: true });
test.beforeEach(({ page }) => signInAsGuest(page));

test('check 6: a recall shows "Parts not yet available", and Book repair opens Booking with it attached', async ({
  page,
}) => {
  const id = await seedSampleVehicle(page, 'Parts not yet available');
  const { recalls } = await callApi<{ recalls: [{ title: string }] }>(page, 'GET', `/vehicles/${id}/recalls`);
  await button(page, /^Recalls/).click();
  await expect(shown(page, 'Parts not yet available')).toBeVisible();

  await button(page, /^Book repair/).click();
  await expect(page.getByRole('heading', { name: 'Service Booking' })).toBeVisible();
  await expect(shown(page, 'Recall attached').locator('..')).toContainText(recalls[0].title);
  await expect(page.getByRole('checkbox', { name: 'Recall repair' })).toBeChecked();
});

test('check 10: cancelling a confirmed booking 30 minutes away is refused with the 1-hour rule', async ({
  page,
  server,
}) => {
  const booking = await seedBooking(page, server, await seedVehicle(page));
  await booking.answer('confirm');
  await travelTo(page, server, Date.parse(booking.slotStart) - 30 * 60_000);
  await page.goto('/bookings');

  await button(page, /^Cancel /).click();
  await expect(shown(page, 'can only be cancelled up to 1 hour before')).toBeVisible();
  await expect(shown(page, 'Confirmed')).toBeVisible();
  await screenshot(page, 'bookings-too-late');
  await expect(callApi(page, 'DELETE', `/bookings/${booking.id}`)).rejects.toThrow('409');
});
