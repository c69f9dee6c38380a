import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { openAccountDatabase } from '@/device/database';
import { accountFiles } from '@/device/files';
import { launchApp, onOtherPhone, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { phone } from '@/testing/phone';

test('check 1: a fresh install shows the empty Garage with Scan VIN', async () => {
  await launchApp();
  await press('Sign in');
  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan VIN' })).toBeOnTheScreen();
});

test('check 11: a deleted vehicle and all its data are gone after a restart', async () => {
  const id = await ownerWithVehicle();
  const account = phone.backend.world.owner;
  await onOtherPhone(async ({ store }) => {
    const record = { date: '2026-03-01', odometer: 30_100, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
    await store.edit((editor) => editor.create('record', id, record));
    const takenAt = '2026-03-01T10:00:00Z';
    const reportId = await store.edit((editor) => editor.create('accidentReport', id, { occurredAt: takenAt }));
    await store.addPhoto('accidentPhoto', reportId, Uint8Array.of(1, 2, 3), { width: 4, height: 3, takenAt });
    await waitFor(() => expect(account.files.size).toBe(1));
  });
  const files = accountFiles(account.id);
  await launchApp();
  await waitFor(async () => expect(await files.list()).toHaveLength(1));

  await press(/^Daily/);
  await press('Delete vehicle');
  await screen.findByText(/1 maintenance record, 1 accident report, 1 photo and everything else/);
  await press('Delete vehicle');
  await screen.findByText('Add your first vehicle');

  await restartApp();
  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
  const database = await openAccountDatabase(account.id);
  expect(await database.all('select id from rows where fields is not null', [])).toEqual([]);
  await waitFor(async () => expect(await files.list()).toEqual([]));
  await waitFor(() => expect(account.liveUnder(null)).toEqual([]));
});
