import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, launchApp, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { phone } from '@/testing/phone';
import { renderGrowth } from '@/testing/render-growth';

test('offline, a mistyped odometer is questioned and fixed, and the records are shared as PDF and CSV', async () => {
  const id = await ownerWithVehicle();
  await launchApp(`/vehicle/${id}/import-history`);
  await screen.findByText('Bring your records along');
  phone.network.setAirplaneMode(true);
  phone.filePicker.file = { name: 'log.csv', content: 'Date,Miles,Service,Cost\n2024-03-14,215000,Oil change,64.99\n' };
  await press('Choose a CSV file');
  await press('Import 1 record');
  await press('No, let me fix it');
  await fillIn('Odometer', '21500');
  await press('Use this reading');
  await press('Import 1 record');
  await screen.findByText('1 record imported');

  await restartApp(`/vehicle/${id}/export-history`);
  await press('Share PDF');
  await waitFor(() => expect(phone.shareSheet.files).toHaveLength(1));
  expect(phone.printer.jobs[0].html).toContain('21,500 mi');
  expect(phone.printer.jobs[0].html).not.toContain('64.99');
  await press(/^CSV/, 'radio');
  await press('Share CSV');
  await waitFor(() => expect(phone.shareSheet.files).toHaveLength(2));
  expect(new TextDecoder().decode(phone.shareSheet.files[1].bytes)).toContain('2024-03-14,21500,mi,Oil change,64.99');
});

test('the preview of ten times the rows is not ten times the renders', async () => {
  await launchApp(`/vehicle/${await ownerWithVehicle()}/import-history`);
  await screen.findByText('Bring your records along');
  const growth = await renderGrowth(30, async (count) => {
    const rows = Array.from({ length: count }, (_, at) => `2024-03-14,${at + 1},Oil change\nsometime,1,Battery\n`);
    phone.filePicker.file = { name: 'log.csv', content: `Date,Miles,Service\n${rows.join('')}` };
    await press(/^Choose (a CSV|another) file/);
    await screen.findByText(`${count} new records`);
  });
  expect(growth).toBeLessThan(3);
});
