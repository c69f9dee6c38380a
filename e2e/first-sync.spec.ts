import { randomUUID } from 'node:crypto';
import { expect, screenshot, test } from './support/index.ts';
import { button, callApi, createAccount, seedVehicle, shown, signIn } from './support/owner.ts';

const RECORD = { date: '2025-03-01', odometer: 20_000, odometerUnit: 'mi', serviceTypes: ['tires'] };

test('a new phone has its Garage after the first page of a long history, and shows how far it is', async ({
  page,
  secondPhone,
}) => {
  const credentials = await createAccount(page);
  const parentId = await seedVehicle(page);
  const change = (action, entity, rowId, fields) => ({ id: randomUUID(), action, entity, rowId, parentId, fields });
  for (let batch = 0; batch < 3; batch += 1) {
    const changes = Array.from({ length: 500 }, () => change('create', 'record', randomUUID(), RECORD));
    await callApi(page, 'POST', '/sync', { changes });
  }
  // The vehicle's own row is now the newest, and would come last.
  const renaming = { ...change('update', 'vehicle', parentId, { nickname: 'Renamed' }), parentId: null };
  await callApi(page, 'POST', '/sync', { changes: [renaming] });

  const laterPages = Promise.withResolvers();
  await secondPhone.route('**/api/sync', async (route) => {
    if (route.request().postDataJSON().cursor > 0) await laterPages.promise;
    await route.continue();
  });
  await signIn(secondPhone, credentials);
  const progress = secondPhone.getByRole('progressbar', { name: 'Bringing your records to this phone' });
  await expect(progress).toHaveAttribute('aria-valuenow', '33');
  await expect(button(secondPhone, /^Renamed/)).toBeVisible();
  await screenshot(secondPhone, 'garage-first-sync');
  await button(secondPhone, /^Roadside/).click();
  await expect(shown(secondPhone, 'Read this to the agent')).toBeVisible();
  await button(secondPhone, 'Back').click();
  await button(secondPhone, /^Renamed/).click();
  await button(secondPhone, /^Maintenance/).click();
  await expect(shown(secondPhone, 'Your records are still on their way')).toBeVisible();
  await screenshot(secondPhone, 'maintenance-first-sync');
  await button(secondPhone, 'Back').click();
  await button(secondPhone, 'Back').click();
  await expect(progress).toBeVisible();

  laterPages.resolve();
  await expect(progress).toBeHidden();
  await secondPhone.goto(`/vehicle/${parentId}/maintenance?tab=history`);
  await expect(shown(secondPhone, '1,500 records since 2025')).toBeVisible();
});
