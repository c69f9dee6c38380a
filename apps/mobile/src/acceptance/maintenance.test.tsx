import { expect, test } from '@jest/globals';
import { addDays, localDay } from '@companion/domain';
import { screen } from '@testing-library/react-native';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press } from '@/testing/app';

/** At 29,700 mi, with the oil last changed at 25,000. */
async function openUpcoming(): Promise<void> {
  const id = await ownerWithVehicle();
  const date = addDays(localDay(new Date()), -60);
  const record = { date, odometer: 25_000, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
  await onOtherPhone(({ store }) => store.edit((editor) => editor.create('record', id, record)));
  await launchApp();
  await press(/^Daily/);
  await press(/^Maintenance/);
}

test('check 4: an oil change 300 mi away is marked due soon', async () => {
  await openUpcoming();
  expect(await screen.findByRole('button', { name: /^Oil change/ })).toHaveTextContent(/Due soon.*Due at 30,000 mi/);
});

test('check 5: a record at 30,100 moves the odometer, and the item to 35,100', async () => {
  await openUpcoming();
  await press('Add record');
  await fillIn('Odometer', '30100');
  await press('Oil change', 'checkbox');
  await press('Save');

  expect(await screen.findByRole('button', { name: /^Oil change.*Due at 35,100 mi/ })).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText('2016 Jeep Grand Cherokee')).toBeOnTheScreen();
  expect(screen.getByText('30,100 mi')).toBeOnTheScreen();
});
