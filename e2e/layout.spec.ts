import { announced, blockApi, expect, screenshot, test, withLargeText } from './support/index.ts';
import { button, field, seedSampleVehicle, seedVehicle, shown, signInAsGuest } from './support/owner.ts';

test('errors, warnings and saves reach a live region, once each', async ({ page }) => {
  await signInAsGuest(page);
  const id = await seedVehicle(page);
  const timesSaid = (words) => expect.poll(async () => (await announced(page)).split(words).length - 1);
  await button(page, /^Update odometer/).click();
  await button(page, 'Save').click();
  await timesSaid(await page.getByRole('alert').innerText()).toBe(1);
  await field(page, 'Odometer').fill('29800');
  await button(page, 'Save').click();
  await timesSaid('Odometer saved: 29,800 mi').toBe(1);
  await blockApi(page);
  await page.goto(`/vehicle/${id}/recalls`);
  await timesSaid("You're offline").toBe(1);
});

test('on a small phone the keyboard hides neither the field nor its button', async ({ page }) => {
  await signInAsGuest(page);
  const id = await seedVehicle(page);
  async function typeIn(label, action) {
    await page.setViewportSize({ width: 375, height: 647 });
    await field(page, label).click();
    // The keyboard of such a phone takes 260 px.
    await page.setViewportSize({ width: 375, height: 387 });
    await expect(field(page, label)).toBeInViewport({ ratio: 0.99 });
    await expect(button(page, action)).toBeInViewport({ ratio: 0.99 });
  }
  await button(page, /^Update odometer/).click();
  await typeIn('Odometer', 'Save');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 0.99 });
  await page.goto(`/vehicle/${id}/edit`);
  await typeIn('Color', 'Save');
  await page.goto('/accident');
  await typeIn('What happened', 'Next');
  await typeIn('Their license plate', 'Next');
  await page.goto('/roadside');
  await typeIn('Landmark', /^Call roadside/);
});

test('a long nickname breaks no screen, and the roadside call stays in view with large text', async ({ page }) => {
  await signInAsGuest(page);
  await seedSampleVehicle(page, 'Do not drive', { nickname: "Grandmother's weekend convertible" });
  await expect(button(page, 'Get a tow')).toBeVisible();
  await screenshot(page, 'long-name-hub');
  await button(page, 'Back').click();
  await expect(button(page, /^Roadside for/)).toBeVisible();
  await screenshot(page, 'long-name-garage');
  await button(page, /^Roadside for/).click();
  await withLargeText(page, () => expect(button(page, /^Call roadside/)).toBeInViewport({ ratio: 0.99 }));
});

test.describe('a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  test('keeps screens, the tab bar, sheets and toasts in a centred column', async ({ page }) => {
    // A toast is drawn anew when the sheet under it closes, so a measurement may miss it.
    const expectInColumn = (part) =>
      expect(async () => {
        const { x, width } = await part.boundingBox();
        expect(x).toBeGreaterThanOrEqual(360);
        expect(x + width).toBeLessThanOrEqual(920);
      }).toPass({ timeout: 30_000 });
    await signInAsGuest(page);
    await seedVehicle(page);
    await screenshot(page, 'wide-hub');
    await button(page, 'Back').click();
    await expectInColumn(page.getByRole('heading', { name: 'Garage' }));
    await expectInColumn(page.getByRole('tablist'));
    await button(page, /^Update odometer/).click();
    await field(page, 'Odometer').fill('29800');
    await expectInColumn(button(page, 'Save'));
    await screenshot(page, 'wide-sheet');
    await button(page, 'Save').click();
    await expectInColumn(shown(page, 'Odometer saved'));
    await screenshot(page, 'wide-garage');
  });
});
