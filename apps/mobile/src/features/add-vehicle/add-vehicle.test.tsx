import { expect, test } from '@jest/globals';
import { CANNED_VINS } from '@companion/client/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, launchApp, ownerWithVehicle, press, signedIn } from '@/testing/app';
import { phone } from '@/testing/phone';

const vehicles = () => phone.backend.world.owner.list('vehicle', null);

async function openFlow() {
  await signedIn();
  await launchApp();
  await press('Scan VIN');
}

test('the scanner passes over other barcodes, takes the VIN once, and saving opens the Hub', async () => {
  await openFlow();
  await press('Turn the light on');
  await waitFor(() => expect(phone.camera.torch).toBe(true));
  for (const barcode of ['E00397409', `I${CANNED_VINS.jeep2016}`, `I${CANNED_VINS.jeep2016}`])
    phone.camera.show(barcode);
  await screen.findByText('2016 Jeep Grand Cherokee');
  expect(phone.haptics.played).toEqual(['success']);
  expect(phone.camera.isOn).toBe(false);

  await fillIn('Odometer', '48,000');
  await press('Kilometers', 'radio');
  await press('Save');
  await screen.findByText('48,000 km');
  expect(vehicles()).toMatchObject([{ nickname: 'Grand Cherokee', odometerUnit: 'km' }]);
});

test('with the camera denied there is only the field, which offers zeros for the letter O', async () => {
  phone.photos.cameraAllowed = false;
  await openFlow();
  await fillIn('VIN', '1C4RJFBGXGC3OO123');
  await screen.findByText('A VIN has no letter O.');
  expect(screen.queryByRole('button', { name: 'Turn the light on' })).toBeNull();
  await press(`Use ${CANNED_VINS.jeep2016}`);
  await screen.findByText('2016 Jeep Grand Cherokee');
});

test('a timeout offers Retry and keeps the form, and is never "Not supported"', async () => {
  await openFlow();
  phone.backend.behave('timeOut');
  await fillIn('VIN', CANNED_VINS.ram2011);
  await screen.findByText('The server took too long to answer.');
  expect(screen.queryByText('Not supported')).toBeNull();
  phone.backend.behave('timeOut', 'addVehicle');
  phone.backend.behave('answer', 'decodeVin');
  await press('Retry');
  await fillIn('Odometer', '96000');
  await press('Save');
  await screen.findByText("Couldn't add the vehicle");
  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('96000');

  phone.backend.behave('answer');
  await press('Retry');
  await screen.findByText('96,000 mi');
  expect(vehicles()).toHaveLength(1);
});

test('a duplicate opens the existing vehicle, offline too', async () => {
  await ownerWithVehicle();
  await launchApp();
  await screen.findByText('Daily');
  phone.network.setAirplaneMode(true);
  await press('Add vehicle');
  await fillIn('VIN', ' 1c4-rjfbgx-gc300123 ');
  await screen.findByText('This vehicle is already in your garage');
  await screen.findByRole('button', { name: 'Edit vehicle' });
});

test('for a VIN newer than the data, the owner gives the make and the model', async () => {
  await openFlow();
  await fillIn('VIN', CANNED_VINS.newerThanData);
  await fillIn('Odometer', '12');
  await fillIn('Nickname', 'New one');
  await press('Save');
  await screen.findByText('Choose the make.');
  await press('Jeep', 'radio');
  await fillIn('Model', 'Recon');
  await press('Save');
  await screen.findByRole('button', { name: 'Edit vehicle' });
  expect(vehicles()).toMatchObject([{ year: 2027, make: 'Jeep', model: 'Recon', modelFromOwner: true }]);
});
