import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { barcodeVideo } from './support/fake-camera.ts';
import { chromiumOptions, expect, screenshot, test } from './support/index.ts';
import { button, field, JEEP_VIN, shown, signInAsGuest } from './support/owner.ts';

// Chromium reads the file each time the camera starts.
const video = path.join(tmpdir(), `camera-${randomUUID()}.y4m`);

test.use({
  permissions: ['camera'],
  launchOptions: chromiumOptions(['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`]),
});
test.afterEach(() => rm(video));

for (const [format, text] of [
  ['Code39', `I${JEEP_VIN}`],
  ['Code128', JEEP_VIN],
  ['QRCode', `${JEEP_VIN},2016,WKJP74,03,16`],
  ['DataMatrix', JEEP_VIN],
]) {
  test(`a ${format} label adds the vehicle`, async ({ page }) => {
    await writeFile(video, await barcodeVideo(text, format));
    await signInAsGuest(page);
    await button(page, 'Scan VIN').click();
    await expect(shown(page, '2016 Jeep Grand Cherokee')).toBeVisible();
    await field(page, 'Odometer').fill('29700');
    await button(page, 'Save').click();
    await button(page, 'Skip for now').click();
    await expect(button(page, 'Edit vehicle')).toBeVisible();
  });
}

test('another barcode leaves the scanner open, and a sample VIN can be tried', async ({ page }) => {
  await writeFile(video, await barcodeVideo('E00397409', 'Code39'));
  await signInAsGuest(page);
  const reader = page.waitForResponse(/zxing_reader.*\.wasm/);
  await button(page, 'Scan VIN').click();
  await reader;
  await screenshot(page, 'add-vehicle-scan');
  await expect(field(page, 'VIN')).toHaveValue('');
  await button(page, /^Try a sample VIN/).click();
  await button(page, /Do not drive$/).click();
  await expect(field(page, 'Nickname')).toHaveValue('Charger');
  await screenshot(page, 'add-vehicle-details');
});
