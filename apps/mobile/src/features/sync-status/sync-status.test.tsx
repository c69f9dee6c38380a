import { problemFailure } from '@companion/client';
import { addTestVehicle, CANNED_VINS } from '@companion/client/testing';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press } from '@/testing/app';
import { phone } from '@/testing/phone';

const readingsOf = (id) => phone.backend.world.owner.list('reading', id).map(({ odometer }) => odometer);

async function updateOdometer(figure) {
  await press('Quick actions');
  await press(/^Update odometer/);
  await screen.findByText('Which vehicle?');
  await press(/^Daily/);
  await fillIn(/^Odometer/, figure);
  await press('Save');
  await screen.findByText(/^Odometer saved/);
}

test("a deleted vehicle's reading names that vehicle, and meets the usual question before it moves", async () => {
  const jeepId = await ownerWithVehicle();
  const truck = { vin: CANNED_VINS.ram2011, nickname: 'Truck', odometer: 5_000 };
  const truckId = await onOtherPhone((other) => addTestVehicle(other, truck));
  await launchApp();
  await screen.findByText('Truck');
  phone.network.setAirplaneMode(true);
  await updateOdometer('29900');
  await onOtherPhone(({ store }) => store.edit((editor) => editor.remove(jeepId)));
  phone.network.setAirplaneMode(false);

  await press('Review');
  await screen.findByText('For Daily (2016 Jeep Grand Cherokee)');
  await press('Retry');
  await screen.findByText('It was entered for Daily (2016 Jeep Grand Cherokee), which is no longer in your garage.');
  await press(/^Truck/);
  await screen.findByText('That is 24,900 mi more than the latest reading, 5,000 mi.');
  await press('No, let me fix it');
  expect(readingsOf(truckId)).toEqual([5_000]);

  await press('Retry');
  await screen.findByText('Save it to another vehicle?');
  await press(/^Truck/);
  await press('Yes, use 29,900 mi');
  await waitFor(() => expect(readingsOf(truckId)).toEqual([5_000, 29_900]));
});

test('a row from a later release leaves the Garage working, and the owner is told', async () => {
  const id = await ownerWithVehicle();
  const fields = { type: 'charge', createdAt: '2027-01-06T12:00:00Z' };
  phone.backend.world.owner.put({ id: 'later', entity: 'roadsideRequest', parentId: id, fields });
  await launchApp();
  await screen.findByText('Update the app to see everything');
  await press('Roadside for Daily');
  expect(await screen.findByRole('button', { name: /^Call roadside/ })).toBeEnabled();
});

test('a phone that is too old says so, and is never called synced', async () => {
  await ownerWithVehicle();
  const { backend } = phone;
  const { transport } = backend;
  await launchApp();
  await screen.findByText('Synced');
  backend.transport = (name, ...rest) =>
    name === 'sync' ? Promise.reject(problemFailure({ status: 426, detail: 'Update.' })) : transport(name, ...rest);
  phone.network.setAirplaneMode(true);
  await screen.findByText('Daily');
  phone.network.setAirplaneMode(false);
  await screen.findByText('Update the app to sync');
  expect(screen.queryByText('Synced')).toBeNull();
});
