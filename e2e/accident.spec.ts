import { blockApi, chromiumOptions, expect, restoreApi, screenshot, test } from './support/index.ts';
import {
  button,
  callApi,
  createAccount,
  field,
  seedRow,
  seedVehicle,
  shown,
  signIn,
  signInAsGuest,
} from './support/owner.ts';
import { choosePictures, grainyJpeg } from './support/pictures.ts';
import { printPdf } from './support/printing.ts';

test.use({
  geolocation: { latitude: 42.33143, longitude: -83.04575 },
  permissions: ['geolocation', 'camera'],
  timezoneId: 'America/Detroit',
  launchOptions: chromiumOptions(['--use-fake-device-for-media-stream']),
});

const SLOW = { timeout: 240_000 };
const DESCRIPTION = '<b>Señora Zoë</b> & I stopped at the "café" light, then the van hit us. '
  .repeat(70)
  .slice(0, 5_000);
const step = (page, name) => page.getByRole('tab', { name }).click();

/** The SHA-256 of every file that the browser keeps for the app. */
function storedFiles(page) {
  return page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const hashes = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        for (const blob of await done(database.transaction(store).objectStore(store).getAll())) {
          const hash = await crypto.subtle.digest('SHA-256', await new Blob([blob]).arrayBuffer());
          hashes.push(Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join(''));
        }
      }
      database.close();
    }
    return hashes.sort();
  });
}

test('a report with 20 large photos is made offline, printed, synced and deleted', async ({ page, secondPhone }) => {
  test.setTimeout(900_000);
  const credentials = await createAccount(page);
  await seedVehicle(page);
  await blockApi(page);
  await page.goto('/');
  await button(page, 'Accident for Daily').click();
  await expect(shown(page, '42.33143, -83.04575')).toBeVisible();
  await field(page, 'What happened').fill(DESCRIPTION);
  await expect(shown(page, 'Draft saved')).toBeVisible();
  await field(page, 'Their name').fill('Other Driver');
  await button(page, 'Next').click();
  await expect(shown(page, '0 of 20 photos')).toBeVisible();
  await page.reload();

  for (const [index, shot] of [
    'The whole scene',
    'Damage to your vehicle',
    'License plates',
    'Anything else',
  ].entries()) {
    // All differ, or the PDF would store one picture for five.
    const pictures = [];
    while (pictures.length < 5)
      pictures.push(await (index === 1 ? grainyJpeg(page, 3000, 4000) : grainyJpeg(page, 4000, 3000)));
    await choosePictures(button(page, `Choose photos: ${shot}`), pictures);
    await expect(shown(page, `${5 * (index + 1)} of 20 photos`)).toBeVisible(SLOW);
  }
  await page.reload();
  await expect(shown(page, '20 of 20 photos')).toBeVisible();
  await button(page, 'Next').click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await page.reload();
  await button(page, 'Complete').click();
  await button(page, 'Complete anyway').click();
  await expect(shown(page, 'Report complete')).toBeVisible();
  await page.reload();
  await step(page, 'Details');
  await expect(field(page, 'What happened')).toHaveValue(DESCRIPTION);
  await expect(field(page, 'Their name')).toHaveValue('Other Driver');

  await button(page, 'Share').click();
  await button(page, /^The report as a PDF/).click();
  const pdf = await printPdf(page, 'accident');
  expect(pdf.bytes).toBeLessThan(10_000_000);
  const printed = pdf.pages.join('').replace(/Accident report, .*Page \d+ of \d+|\s/g, '');
  expect(printed).toContain(DESCRIPTION.replace(/\s/g, ''));
  expect(printed).toContain('Photo20');

  await restoreApi(page);
  await page.goto('/');
  await expect(shown(page, /^Synced$/)).toBeVisible(SLOW);
  const photos = (await callApi(page, 'POST', '/sync', {})).rows.filter(({ entity }) => entity === 'accidentPhoto');
  expect(new Set(photos.map(({ fields }) => `${fields.width}x${fields.height}`))).toEqual(
    new Set(['2048x1536', '1536x2048']),
  );
  const hashes = photos.map(({ fields }) => fields.sha256).sort();
  expect(await storedFiles(page)).toEqual(hashes);
  await signIn(secondPhone, credentials);
  await expect.poll(() => storedFiles(secondPhone), SLOW).toEqual(hashes);

  await button(secondPhone, /^Daily/).click();
  await button(secondPhone, /^Accident, 1 report/).click();
  await button(secondPhone, /Complete$/).click();
  await expect(field(secondPhone, 'What happened')).toHaveValue(DESCRIPTION);
  await button(secondPhone, 'Delete report').click();
  await expect(shown(secondPhone, 'Delete this report?')).toBeVisible();
  await button(secondPhone, 'Delete report').click();
  await expect.poll(() => storedFiles(secondPhone)).toEqual([]);
  await expect(() => expect(callApi(page, 'GET', `/files/${photos[0].id}`)).rejects.toThrow('404')).toPass();
  await page.reload();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('the camera, a caption, the card for the other driver and a repair shop', async ({ page }) => {
  await signInAsGuest(page);
  const id = await seedVehicle(page);
  await seedRow(page, 'insurancePolicy', id, { insurer: 'Example Mutual', policyNumber: 'EM-204-118' });
  await page.reload();
  await button(page, /^Accident, /).click();
  await expect(shown(page, 'No reports')).toBeVisible();
  await screenshot(page, 'accident-reports-empty');
  await button(page, 'Start a report').click();
  await expect(field(page, 'Where')).toBeVisible();
  await expect(button(page, 'Call 911')).toBeInViewport();
  await expect(shown(page, '42.33143, -83.04575')).toBeVisible();
  await screenshot(page, 'accident-details');
  await button(page, /^Witnesses/).click();
  await button(page, 'Add a witness').click();
  await field(page, 'Name').fill('A Passer-by');
  await screenshot(page, 'accident-more');
  await button(page, 'Show the other driver').click();
  await expect(shown(page, 'EM-204-118')).toBeVisible();
  await screenshot(page, 'accident-own-details');
  await button(page, 'Close').click();

  await step(page, 'Photos');
  await button(page, 'Take a photo: The whole scene').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await screenshot(page, 'accident-camera');
  await button(page, 'Take photo').click();
  await expect(shown(page, '1 of 20 photos')).toBeVisible();
  await screenshot(page, 'accident-photos');
  await button(page, 'The whole scene: open photo 1').click();
  await field(page, 'Caption').fill('Looking north');
  await screenshot(page, 'accident-photo');
  await button(page, 'Delete photo').click();
  await expect(shown(page, 'Delete this photo?')).toBeVisible();
  await screenshot(page, 'accident-delete-photo');
  await button(page, 'Cancel').click();
  await expect(shown(page, 'Delete this photo?')).toBeHidden();
  await button(page, 'Close').click();

  await step(page, 'Shops');
  await button(page, /^1, .*Certified repair/).click();
  await button(page, 'Put in report').click();
  await expect(button(page, 'Remove')).toBeVisible();
  await screenshot(page, 'accident-shops');
  await button(page, 'Complete').click();
  await expect(button(page, 'Complete anyway')).toBeVisible();
  await screenshot(page, 'accident-missing');
  await button(page, 'Keep editing').click();
  await button(page, 'Share').click();
  await expect(button(page, /^Only the photos/)).toBeVisible();
  await screenshot(page, 'accident-share');
  await button(page, /^The report as a PDF/).click();
  const { pages } = await printPdf(page, 'accident-short');
  expect(pages.join('')).toMatch(/Not answered[^]*Example Mutual[^]*A Passer-by[^]*\(sample\)[^]*Looking north/);
  await button(page, 'Close').click();
  await expect(button(page, /Draft$/)).toBeVisible();
  await screenshot(page, 'accident-reports');

  await blockApi(page);
  await page.goto('/accident');
  await expect(shown(page, 'Continuing your unfinished report')).toBeVisible();
  await screenshot(page, 'accident-resumed');
  await button(page, 'Delete report').click();
  await expect(shown(page, 'Delete this report?')).toBeVisible();
  await screenshot(page, 'accident-delete');
  await button(page, 'Cancel').click();
  await step(page, 'Shops');
  await expect(shown(page, "You're offline")).toBeVisible();
  await screenshot(page, 'accident-shops-offline');
});
