import { CANNED_VINS } from '@companion/client/testing';
import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { phone } from '@/testing/phone';

const vehicles = () => phone.backend.world.owner.list('vehicle', null);
const chips = (role) => screen.getAllByRole(role).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
const ENGINE_WORK = ['Oil change', 'Spark plugs', 'Engine air filter', 'Fuel filter', 'Drive belt'];
const OIL_CHANGE = { date: '2026-03-01', odometer: 20_000, odometerUnit: 'mi', serviceTypes: ['oil_change'] };

test('a correction with no signal changes the open schedule at once, and a decoded model is not offered', async () => {
  const id = await ownerWithVehicle();
  await launchApp(`/vehicle/${id}/service?serviceType=spark_plugs`);
  await screen.findByRole('switch', { name: 'Track this service' });
  phone.network.setAirplaneMode(true);
  router.push(`/vehicle/${id}/details`);
  await press('Diesel', 'radio');
  expect(screen.queryByLabelText('Model')).toBeNull();
  await press('Save');
  await screen.findByText("This isn't on the schedule");
  phone.network.setAirplaneMode(false);
  await waitFor(() => expect(vehicles()).toMatchObject([{ powertrain: 'diesel', nickname: 'Daily' }]));
});

test.each([
  ['online', async () => undefined],
  ['after a restart', restartApp],
])('a typed model is corrected, and recalls and the schedule are asked for under it: %s', async (when, meanwhile) => {
  const id = await ownerWithVehicle({ vin: CANNED_VINS.newerThanData, make: 'Dodge', model: 'Rcon', nickname: 'Rcon' });
  const { transport } = phone.backend;
  const askedAs = {};
  jest.spyOn(phone.backend, 'transport').mockImplementation(async (name, ...rest) => {
    const [{ model }] = vehicles();
    const reply = await transport(name, ...rest);
    askedAs[name] = model;
    return reply;
  });
  await launchApp(`/vehicle/${id}`);
  await waitFor(() => expect(askedAs).toMatchObject({ checkRecalls: 'Rcon', getScheduleTemplate: 'Rcon' }));
  await press(/^Vehicle details, Say what it runs on/);
  await press('Jeep', 'radio');
  await fillIn('Model', 'Recon');
  phone.network.setAirplaneMode(when !== 'online');
  await press('Save');
  await screen.findByText('Details saved');
  await meanwhile(`/vehicle/${id}`);
  await screen.findByText('2027 Jeep Recon');
  phone.network.setAirplaneMode(false);
  await waitFor(() => expect(askedAs).toMatchObject({ checkRecalls: 'Recon', getScheduleTemplate: 'Recon' }));
  expect(vehicles()).toMatchObject([{ make: 'Jeep', model: 'Recon', nickname: 'Recon' }]);
});

test('Booking offers an electric car no engine work, even by a link', async () => {
  const id = await ownerWithVehicle({ vin: CANNED_VINS.electricFiat });
  await launchApp(`/vehicle/${id}/book?serviceType=oil_change`);
  await press('More services');
  expect(chips('checkbox')).toContain('Battery coolant');
  expect(chips('checkbox').filter((name) => ENGINE_WORK.includes(name))).toEqual([]);
});

test('the Record Form offers it none either, though an old record keeps its own', async () => {
  const id = await ownerWithVehicle({ vin: CANNED_VINS.electricFiat });
  const recordId = await onOtherPhone(({ store }) => store.edit((editor) => editor.create('record', id, OIL_CHANGE)));
  await launchApp(`/vehicle/${id}/record?recordId=${recordId}`);
  await screen.findByRole('checkbox', { name: 'Oil change', checked: true });
  await restartApp(`/vehicle/${id}/record`);
  await press('More');
  expect(chips('checkbox')).toContain('Battery coolant');
  expect(chips('checkbox').filter((name) => ENGINE_WORK.includes(name))).toEqual([]);
});

test('"Track a service" says why it refuses an oil change for it', async () => {
  const id = await ownerWithVehicle({ vin: CANNED_VINS.electricFiat });
  await launchApp(`/vehicle/${id}/interval`);
  await fillIn('Service', 'oil change');
  await fillIn('Time', '6');
  await press('Save');
  await screen.findByText(/^Oil change isn't a service that this vehicle needs\./);
  expect(phone.backend.world.owner.list('scheduleChoice', id)).toEqual([]);
});
