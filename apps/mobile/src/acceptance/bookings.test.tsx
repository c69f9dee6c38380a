import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchApp, ownerWithVehicle, press } from '@/testing/app';
import { putBooking } from '@/testing/bookings';
import { phone } from '@/testing/phone';

test('check 6: a recall shows "Parts not yet available", and Book repair opens Booking with it attached', async () => {
  const id = await ownerWithVehicle();
  await launchApp(`/vehicle/${id}/recalls`);
  expect(await screen.findByText('Parts not yet available')).toBeOnTheScreen();

  await press(/^Book repair/);
  expect(await screen.findByText('Recall attached')).toBeOnTheScreen();
  expect(screen.getByText('Fuel pump may stop')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Recall repair' })).toBeChecked();
});

test('check 10: cancelling a confirmed booking 30 minutes away is refused with the 1-hour rule', async () => {
  const id = await ownerWithVehicle();
  putBooking(id, 'confirmed', 30);
  await launchApp('/bookings');

  await press(/^Cancel /);
  expect(await screen.findByText(/only be cancelled up to 1 hour before.*800-555-0101/)).toBeOnTheScreen();
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  expect(phone.backend.world.owner.list('booking', id)).toMatchObject([{ status: 'confirmed' }]);
});
