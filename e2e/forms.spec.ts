import { expect, test } from './support/index.ts';
import { button, field, seedVehicle, signInAsGuest } from './support/owner.ts';

const SMALL_PHONE = { width: 375, height: 647 };
const ABOVE_ITS_KEYBOARD = { width: 375, height: 387 };

test("the keyboard hides neither a form's last field nor its button", async ({ page }) => {
  await signInAsGuest(page);
  const vehicle = `/vehicle/${await seedVehicle(page)}`;
  const forms = [
    ['/driver', "Provider's phone", 'Save'],
    [`${vehicle}/policy`, 'Policy number', 'Save'],
    [`${vehicle}/interval`, 'Time', 'Save'],
    [`${vehicle}/record`, 'Notes', 'Save'],
    [`${vehicle}/book`, 'Comment', 'Request booking'],
    ['/find-dealer', 'ZIP code', 'Search'],
  ];
  for (const [address, label, action] of forms) {
    await page.setViewportSize(SMALL_PHONE);
    await page.goto(address);
    await field(page, label).click();
    await page.setViewportSize(ABOVE_ITS_KEYBOARD);
    for (const part of [field(page, label), button(page, action)]) {
      await expect.soft(part, address).toBeInViewport({ ratio: 0.99 });
    }
  }
});
