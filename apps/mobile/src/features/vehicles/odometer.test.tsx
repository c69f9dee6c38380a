import { CANNED_VINS } from '@companion/client/testing';
import { addDays, localDay } from '@companion/domain';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press, signedIn } from '@/testing/app';
import { phone } from '@/testing/phone';
import { layOutChart } from './chart-layout';

const daysAgo = (days) => addDays(localDay(new Date()), -days);
const readingsOf = (id) => phone.backend.world.owner.list('reading', id);
const addReading = (id, date, odometer) =>
  onOtherPhone(({ store }) =>
    store.edit((editor) => editor.create('reading', id, { date, odometer, odometerUnit: 'mi' })),
  );

test('a reading is corrected and deleted from the list, but never the only one', async () => {
  const id = await ownerWithVehicle();
  await addReading(id, daysAgo(40), 280_000);
  await launchApp(`/vehicle/${id}`);
  await press('All readings');
  await press(/^280,000 mi.*Your reading/);
  await fillIn('Odometer', '28000');
  await press('Save');
  await screen.findByRole('img', { name: /from 28,000 mi on .* to 29,700 mi/ });

  await press(/^29,700 mi.*Your reading/);
  await press('Delete');
  await screen.findByText('The odometer will be 28,000 mi.');
  await press('Delete reading');
  await screen.findByRole('img', { name: /odometer: 28,000 mi on/ });
  await press(/^28,000 mi.*Your reading/);
  await screen.findByText(/can be corrected but not deleted/);
  await waitFor(() => expect(readingsOf(id)).toMatchObject([{ odometer: 28_000 }]));
});

test('an old reading is asked for, and the forecast is saved only on Save', async () => {
  const id = await ownerWithVehicle({ odometerDate: daysAgo(40) });
  await addReading(id, daysAgo(70), 28_800);
  await addReading(id, daysAgo(100), 27_900);
  await launchApp();
  await screen.findByText('Time for a new reading. About 30,900 mi by now?');
  await press('Update odometer of Daily');
  await press(/^Fill in 30,900 mi/);
  expect(readingsOf(id)).toHaveLength(3);
  await press('Save');
  await screen.findByText('30,900 mi');
  expect(screen.queryByText(/Time for a new reading/)).toBeNull();
});

test('the Record Form asks about a date that its figure or the model year speaks against', async () => {
  const id = await ownerWithVehicle({ odometer: 96_450 });
  await launchApp(`/vehicle/${id}/record?serviceType=oil_change`);
  for (const [day, figure, question] of [
    [null, '9650', 'Is 9,650 mi right?'],
    ['2020-05-04', '97200', 'Is 97,200 mi on May 4, 2020 right?'],
    ['2006-05-04', '40000', 'Is May 4, 2006 right?'],
  ]) {
    if (day) await press(/^Date/).then(() => phone.datePicker.choose(day));
    await fillIn('Odometer', figure);
    await press('Save');
    await screen.findByText(question);
    await press('No, let me fix it');
  }
  expect(phone.backend.world.owner.list('record', id)).toEqual([]);
});

test('Add Vehicle asks about a figure that is too high for the model year', async () => {
  await signedIn();
  await launchApp();
  await press('Scan VIN');
  await waitFor(() => expect(phone.camera.isOn).toBe(true));
  phone.camera.show(CANNED_VINS.jeep2016);
  await fillIn('Odometer', '964500');
  await press('Save');
  await screen.findByText('That is unusually far for a 2016 vehicle.');
  expect(phone.backend.world.owner.list('vehicle', null)).toEqual([]);
});

test('an import asks once, and names its doubtful lines', async () => {
  const id = await ownerWithVehicle();
  await launchApp(`/vehicle/${id}/import-history`);
  const rows = ['Date,Miles,Service', '2006-03-14,9000,Oil', '2023-03-14,15000,Oil', '2024-03-14,31000,Oil'];
  phone.filePicker.file = { name: 'log.csv', content: rows.join('\n') };
  await press('Choose a CSV file');
  await press('Import 3 records');
  await screen.findByText(/^Line 4: That is 1,300 mi more .* though it is earlier\. Line 2 may be wrong too\.$/);
  await press('Yes, use them all');
  await screen.findByText('3 records imported');
});

test('correcting the label saves what it promised, and asks about a figure that comes under the old one', async () => {
  const id = await ownerWithVehicle({ odometer: 30_000 });
  await onOtherPhone(({ store }) => store.edit((editor) => editor.update('vehicle', id, { odometerUnit: 'km' })));
  await launchApp(`/vehicle/${id}`);
  await press('Edit vehicle');
  await press('Miles', 'radio');
  await press(/^Only correct the label.*48,280 km becomes 48,280 mi/);
  await screen.findByText('mi', { includeHiddenElements: true });
  await press('Save');
  await screen.findByText('48,280 mi');

  const late = { date: daysAgo(0), odometer: 48_400, odometerUnit: 'km' };
  await onOtherPhone(({ store }) => store.edit((editor) => editor.create('reading', id, late)));
  await press(/Sync now/);
  await press(/^Is 48,400 in miles\?/);
  await press('48,400 mi');
  await waitFor(() => expect(readingsOf(id).map(({ odometerUnit }) => odometerUnit)).toEqual(['mi', 'mi']));
  expect(await screen.findByText('48,400 mi')).toBeOnTheScreen();
});

test("a dealer's figure is set aside from its record, and counted again", async () => {
  const id = await ownerWithVehicle();
  const fields = { date: daysAgo(0), odometer: 298_000, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
  const record = { id: crypto.randomUUID(), entity: 'record', parentId: id, fields: { ...fields, source: 'dealer' } };
  phone.backend.world.owner.put(record);
  await launchApp(`/vehicle/${id}/odometer`);
  await press(/^298,000 mi.*Dealer's record$/);
  await press('Set the figure aside');
  await screen.findByText('Figure set aside. The odometer is 29,700 mi.');
  await press('Close');
  await press(/^298,000 mi.*Not counted$/);
  await press('Count it again');
  await screen.findByText('Figure counted. The odometer is 298,000 mi.');
});

test('the chart draws few points for thousands, on a scale that a typo does not stretch', () => {
  const lines = Array.from({ length: 5_000 }, (_, at) => ({
    date: daysAgo(5_000 - at),
    figure: at * 20,
    counts: true,
  }));
  const { ticks, line, strays } = layOutChart([...lines, { date: daysAgo(0), figure: 990_000, counts: false }]);
  expect([ticks, strays]).toEqual([[100_000, 50_000, 0], [{ x: 1, y: 0 }]]);
  expect(line.length).toBeLessThan(200);
});
