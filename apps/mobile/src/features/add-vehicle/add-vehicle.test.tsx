import { expect, jest, test } from '@jest/globals';
import { timeoutFailure } from '@companion/client';
import { addTestVehicle, CANNED_VINS } from '@companion/client/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press, signedIn } from '@/testing/app';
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
  await press('Skip for now');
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
  await press('Skip for now');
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

async function typeJeep(odometer, nickname) {
  await openFlow();
  await fillIn('VIN', CANNED_VINS.jeep2016);
  await fillIn('Odometer', odometer);
  if (nickname) await fillIn('Nickname', nickname);
}

/** Saves, and the server adds the vehicle, but its reply is lost. */
async function saveAndLoseReply() {
  const { transport } = phone.backend;
  const lossy = jest.spyOn(phone.backend, 'transport').mockImplementation(async (name, ...rest) => {
    const reply = await transport(name, ...rest);
    return name === 'addVehicle' ? Promise.reject(timeoutFailure()) : reply;
  });
  await press('Save');
  await screen.findByText("Couldn't add the vehicle");
  lossy.mockRestore();
}

async function expectHub(nickname, odometer) {
  await screen.findByRole('button', { name: `Update odometer of ${nickname}` });
  await screen.findByText(odometer);
  await waitFor(() => expect(vehicles()).toMatchObject([{ nickname }]));
}

test.each([
  ['Use what I typed, Weekend · 30,100 mi', 'Weekend', '30,100 mi'],
  ['Use only my odometer, Daily · 30,100 mi', 'Daily', '30,100 mi'],
  ['Keep what is saved, Daily · 29,700 mi', 'Daily', '29,700 mi'],
])('a VIN that another phone just added says so, and offers "%s"', async (answer, nickname, odometer) => {
  await typeJeep('30100', 'Weekend');
  await onOtherPhone(addTestVehicle);
  await press('Save');
  await screen.findByText('It was added on another phone, with other details.');
  await press(answer);
  await expectHub(nickname, odometer);
  expect(screen.queryByText('Added to your garage')).toBeNull();
});

test('a pull that brings the VIN leaves the form open, and the figure gets the usual checks', async () => {
  await typeJeep('301000');
  await onOtherPhone(addTestVehicle);
  phone.app.bringToFront();
  await screen.findByText('It was added on another phone. What you typed is still here.');
  phone.network.setAirplaneMode(true);
  await press('Continue');
  // The suggested nickname was not typed, so it renames nothing.
  await press('Use what I typed, Daily · 301,000 mi');
  await press('No, let me fix it');
  await fillIn('Odometer', '30100');
  await press('Continue');
  await press('Use what I typed, Daily · 30,100 mi');
  await expectHub('Daily', '30,100 mi');
});

test('Retry after a lost reply offers the corrected form, unit included', async () => {
  await typeJeep('48000', 'Wekend');
  await saveAndLoseReply();
  await fillIn('Nickname', 'Weekend');
  await press('Kilometers', 'radio');
  await press('Retry');
  await screen.findByText('Your earlier try reached the server, with other details.');
  await press('Use what I typed, Weekend · 48,000 km');
  await press('Yes, use 48,000 km');
  await press('Skip for now');
  await expectHub('Weekend', '48,000 km');
});

test('Retry after a lost reply asks nothing when the form is as it was', async () => {
  await typeJeep('48000');
  await saveAndLoseReply();
  await press('Retry');
  await screen.findByText('Added to your garage');
  await press('Skip for now');
  await expectHub('Grand Cherokee', '48,000 mi');
});

test('Retry after a lost reply takes a corrected model and powertrain', async () => {
  await openFlow();
  await fillIn('VIN', CANNED_VINS.newerThanData);
  await fillIn('Odometer', '12');
  await fillIn('Nickname', 'New one');
  await press('Jeep', 'radio');
  await fillIn('Model', 'Rcon');
  await saveAndLoseReply();
  await fillIn('Model', 'Recon');
  await press('Electric', 'radio');
  await press('Retry');
  await screen.findByText(/It is saved as a 2027 Jeep Rcon\.$/);
  await press(/^Use what I typed/);
  await waitFor(() => expect(vehicles()).toMatchObject([{ model: 'Recon', powertrain: 'electric' }]));
});

test('a diesel shows what was decoded, needs only its odometer, and is nicknamed with its make', async () => {
  await openFlow();
  await fillIn('VIN', CANNED_VINS.dieselRam);
  await screen.findByText('Diesel · 6.7L 6-cylinder · Pickup');
  expect(screen.queryByRole('radio', { name: 'Diesel' })).toBeNull();
  await fillIn('Odometer', '48000');
  await press('Save');
  await press('Skip for now');
  await expectHub('Ram 2500', '48,000 mi');
  expect(vehicles()).toMatchObject([{ powertrain: 'diesel', engine: '6.7L 6-cylinder', body: 'Pickup' }]);
});

test('corrections are saved with the vehicle, and do not carry over to another VIN', async () => {
  await typeJeep('48000');
  await press('Change details');
  await press('Electric', 'radio');
  await press('Back');
  await fillIn('VIN', CANNED_VINS.hybridJeep);
  await press('Change details');
  await press('4WD or AWD', 'radio');
  await fillIn(/^Body/, 'Four-door');
  await press('Save');
  await press('Skip for now');
  await expectHub('Wrangler', '48,000 mi');
  expect(vehicles()).toMatchObject([{ powertrain: 'hybrid', drive: 'all', body: 'Four-door' }]);
});
