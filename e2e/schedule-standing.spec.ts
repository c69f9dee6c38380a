import { expect, screenshot, test } from './support/index.ts';
import { button, field, seedRow, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

test.beforeEach(({ page }) => signInAsGuest(page));

async function updateOdometer(page, figure, isLeap = false) {
  await button(page, /^Update odometer/).click();
  await field(page, 'Odometer').fill(figure);
  await button(page, 'Save').click();
  if (isLeap) await button(page, `Yes, use ${figure} mi`).click();
  await expect(field(page, 'Odometer')).toBeHidden();
}

test('the Hub and the Garage count what is not known, and an item that comes due stays overdue', async ({ page }) => {
  await seedVehicle(page, { odometer: 200 });
  await expect(button(page, /^Maintenance.*\d+ services not known/)).toBeVisible();
  await screenshot(page, 'hub-not-known');
  await button(page, /^Maintenance/).click();
  await expect(button(page, 'Brake fluid, When was this last done?')).toBeVisible();
  await screenshot(page, 'upcoming-not-known');

  await updateOdometer(page, '4,700', true);
  await expect(button(page, /^Oil change, No record yet, Due soon/)).toBeVisible();
  await updateOdometer(page, '5,100');
  await expect(button(page, /^Oil change, No record yet, Overdue/)).toBeVisible();
  await screenshot(page, 'upcoming-first-interval-passed');
  await page.goto('/');
  await expect(button(page, /^Oil change overdue · \d+ services not known/)).toBeVisible();
  await screenshot(page, 'garage-overdue-and-not-known');
});

test('an interval that would be due soon at once is refused, with the reason', async ({ page }) => {
  const id = await seedVehicle(page);
  await page.goto(`/vehicle/${id}/interval?serviceType=oil_change`);
  await page.getByRole('textbox').first().fill('500');
  await button(page, 'Save').click();
  await expect(shown(page, /^Use more than 500 mi\. A service is due soon/)).toBeVisible();
  await screenshot(page, 'interval-too-short');
});

for (const years of [8, 12]) {
  test(`the cost chart cuts no label with ${years} years`, async ({ page }) => {
    const id = await seedVehicle(page, { vin: '1D7RB1GP5BS500100', odometer: 130_000 });
    for (let at = 0; at < years; at++) {
      const visit = { date: `${2014 + at}-05-01`, odometer: 10_000 * (at + 1), costCents: 23_400 * (at + 1) };
      await seedRow(page, 'record', id, { ...visit, odometerUnit: 'mi', serviceTypes: ['repair'] });
    }
    await page.goto(`/vehicle/${id}/maintenance?tab=history`);
    const chart = page.getByRole('group', { name: 'Cost by year' });
    await expect(chart.getByRole('img')).toHaveCount(years);
    const leftmost = chart.getByRole('img').nth(years - 8);
    await expect(async () => {
      expect((await leftmost.boundingBox()).x).toBeCloseTo((await chart.boundingBox()).x, -0.5);
    }).toPass();
    await screenshot(page, `history-${years}-years`);
  });
}
