import { expect, test } from '../support/index.ts';
import { button, seedVehicle, shown, signInAsGuest } from '../support/owner.ts';
import { choosePictures, grainyJpeg } from '../support/pictures.ts';

test('check 9: with 20 photos the add buttons are disabled, and a message states the limit', async ({ page }) => {
  await signInAsGuest(page);
  await seedVehicle(page);
  await button(page, /^Accident/).click();
  await button(page, 'Start a report').click();
  await page.getByRole('tab', { name: 'Photos' }).click();
  await choosePictures(button(page, 'Choose photos: The whole scene'), Array(20).fill(await grainyJpeg(page, 80, 60)));
  await expect(shown(page, 'A report holds up to 20 photos.')).toBeVisible();
  await expect(button(page, 'Take a photo: Anything else')).toBeDisabled();
  await expect(button(page, 'Choose photos: Anything else')).toBeDisabled();
});
