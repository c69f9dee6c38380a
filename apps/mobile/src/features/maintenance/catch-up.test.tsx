import { expect, test } from '@jest/globals';
import { CANNED_VINS } from '@companion/client/testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press, signedIn } from '@/testing/app';
import { phone } from '@/testing/phone';

const onServer = (id) => phone.backend.world.owner.list('record', id);
const findButton = (name) => screen.findByRole('button', { name });
const answer = (name) => press(name, 'radio');

async function openCatchUp() {
  const id = await ownerWithVehicle({ odometer: 96_000 });
  await launchApp(`/vehicle/${id}/maintenance`);
  await press('Catch up in a minute');
  return id;
}

test('a used vehicle is asked about once added, with no signal, and then opens on its Hub', async () => {
  await signedIn();
  await launchApp();
  await press('Scan VIN');
  await fillIn('VIN', CANNED_VINS.jeep2016);
  await fillIn('Odometer', '96000');
  await press('Save');
  await screen.findByText('When were these last done?');
  phone.network.setAirplaneMode(true);
  await answer('Oil change: In the last 3 months');
  await answer('Tire rotation: In the last 3 months');
  await answer('Brake fluid: About a year ago');
  await answer("Coolant: Don't know");
  const save = await findButton('Save 3 services');
  await fireEvent.press(save);
  await fireEvent.press(save);

  await findButton('Edit vehicle');
  expect(screen.getByText('96,000 mi')).toBeOnTheScreen();
  await press(/^Maintenance/);
  await findButton(/^Oil change.*Due at about 97,[78]00 mi/);
  await findButton('Coolant, When was this last done?');
  phone.network.setAirplaneMode(false);
  const [{ id }] = phone.backend.world.owner.list('vehicle', null);
  await waitFor(() =>
    expect(onServer(id).map(({ serviceTypes }) => serviceTypes)).toEqual([
      ['oil_change', 'tire_rotation'],
      ['brake_fluid'],
    ]),
  );
});

test('a typed mileage is checked, can be given to another service, and is not dropped unasked', async () => {
  const id = await openCatchUp();
  await answer('Oil change: Date or mileage');
  await fillIn('Odometer', '945000');
  await press('Use this');
  await press('No, let me fix it');
  await fillIn('Odometer', '94500');
  await press('Close');
  await press('Keep editing');
  await press('Use this');
  await waitFor(() => expect(screen.queryByLabelText('Odometer')).toBeNull());
  await answer('Wiper blades: Date or mileage');
  await press(/^About \w+ \d+ · 94,500 mi$/);
  await press('Save 2 services');
  await findButton(/^Oil change.*Due at 99,500 mi or about/);
  await waitFor(() => expect(onServer(id)).toMatchObject([{ odometer: 94_500, estimatedOdometer: null }]));
});

test('a date before the vehicle was built is asked about', async () => {
  await openCatchUp();
  await answer('Coolant: Date or mileage');
  await press('Date, Not set');
  await phone.datePicker.choose('2006-05-04');
  await press('Use this');
  expect(await screen.findByText('Is May 4, 2006 right?')).toBeOnTheScreen();
});

test('answers outlast a pull, leaving asks first, and skipping saves nothing', async () => {
  const id = await openCatchUp();
  await answer('Oil change: About a year ago');
  const visit = { date: '2025-03-01', odometer: 80_000, odometerUnit: 'mi', serviceTypes: ['oil_change', 'coolant'] };
  await onOtherPhone(({ store }) => store.edit((editor) => editor.create('record', id, visit)));
  phone.app.bringToFront();
  await waitFor(() => expect(screen.queryByRole('radio', { name: "Coolant: Don't know" })).toBeNull());
  await press('Close');
  await press('Keep editing');
  expect(screen.getByRole('radio', { name: 'Oil change: About a year ago' })).toBeChecked();
  await answer("Oil change: Don't know");
  await press('Skip for now');
  await findButton('Catch up in a minute');
  expect(onServer(id)).toHaveLength(1);
});

test('a rough record stays rough through an edit of its notes', async () => {
  await openCatchUp();
  await answer('Oil change: About a year ago');
  await press('Save 1 service');
  await press('History', 'tab');
  await press(/^Oil change, About \w+ \d+ · about [\d,]+ mi$/);
  await screen.findByText(/^About \w+ \d+, as an estimate$/);
  await fillIn('Notes', 'Says the seller');
  await press('Save');
  await findButton(/^Oil change, About \w+ \d+ · about [\d,]+ mi, Says the seller$/);
});
