import { seedBooking, travelTo } from './support/bookings.ts';
import { expect, screenshot, test } from './support/index.ts';
import { button, field, seedRow, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

const daysAgo = (days: number): string => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

test('a first reading has a chart, and can be corrected but not deleted', async ({ page }) => {
  await signInAsGuest(page);
  await seedVehicle(page);
  await button(page, 'All readings').click();
  await expect(page.getByRole('img', { name: /^Chart of the odometer: 29,700 mi/ })).toBeVisible();
  await screenshot(page, 'odometer-first');
  await button(page, /^29,700 mi/).click();
  await expect(shown(page, /corrected but not deleted/)).toBeVisible();
  await screenshot(page, 'odometer-reading');
  await field(page, 'Odometer').fill('29,070');
  await button(page, 'Save').click();
  await expect(button(page, /^29,070 mi/)).toBeVisible();
});

test('an old reading is asked for with a forecast, and the list marks what does not count', async ({ page }) => {
  await signInAsGuest(page);
  const id = await seedVehicle(page, { odometer: 12_400, odometerDate: daysAgo(640) });
  const entry = (days: number, odometer: number): object => ({ date: daysAgo(days), odometer, odometerUnit: 'mi' });
  const serviceTypes = ['oil_change', 'tire_rotation'];
  const typo = await seedRow(page, 'record', id, { ...entry(200, 251_000), serviceTypes });
  await seedRow(page, 'record', id, { ...entry(480, 16_050), serviceTypes });
  await seedRow(page, 'reading', id, entry(330, 21_900));
  await seedRow(page, 'reading', id, { ...entry(150, 26_200), overrides: [{ id: typo, odometer: 251_000 }] });
  await seedRow(page, 'reading', id, entry(45, 29_700));
  await page.goto('/');
  await expect(shown(page, /Time for a new reading\.\sAbout 3\d,\d00 mi by now\?/)).toBeVisible();
  await screenshot(page, 'odometer-asked-for');
  await page.goto(`/vehicle/${id}/maintenance`);
  await expect(shown(page, /Time for a new reading/)).toBeVisible();
  await screenshot(page, 'odometer-upcoming');
  await button(page, 'All readings').click();
  await expect(button(page, /^251,000 mi.*Not counted$/)).toBeVisible();
  await screenshot(page, 'odometer-readings');
  await button(page, 'Update odometer').click();
  await button(page, /^Fill in/).click();
  await screenshot(page, 'odometer-forecast');
  await button(page, 'Save').click();
  await expect(shown(page, /Time for a new reading/)).toBeHidden();
});

test("the owner sets a desk's typo aside", async ({ page, server }) => {
  await signInAsGuest(page);
  const id = await seedVehicle(page);
  const booking = await seedBooking(page, server, id);
  await booking.answer('confirm');
  await travelTo(page, server, Date.parse(booking.slotStart));
  await booking.answer('complete', { record: { odometer: 298_000, odometerUnit: 'mi' }, confirmed: true });
  await page.goto(`/vehicle/${id}/odometer`);
  await button(page, /^298,000 mi/).click();
  await button(page, 'Set the figure aside').click();
  await expect(shown(page, 'The odometer is 29,700 mi.')).toBeVisible();
  await screenshot(page, 'odometer-set-aside');
});

test('a figure under a corrected label is asked about', async ({ page }) => {
  await signInAsGuest(page);
  const id = await seedVehicle(page, { odometer: 100_000 });
  await button(page, 'Edit vehicle').click();
  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await button(page, /^Only correct the label/).click();
  await expect(button(page, /^Only correct the label/)).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Kilometers' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(shown(page, '100,000 km')).toBeVisible();
  await seedRow(page, 'reading', id, { date: daysAgo(0), odometer: 100_200, odometerUnit: 'mi' });
  await page.reload();
  await expect(button(page, /^Is 100,200 in kilometers/)).toBeVisible();
  await screenshot(page, 'odometer-old-label');
  await button(page, /^Is 100,200 in kilometers/).click();
  await screenshot(page, 'odometer-old-label-question');
  await button(page, '100,200 km').click();
  await expect(shown(page, 'The odometer is 100,200 km.')).toBeVisible();
});
