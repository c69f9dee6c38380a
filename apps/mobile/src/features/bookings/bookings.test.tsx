import { timeoutFailure } from '@companion/client';
import { CANNED_DEALERS } from '@companion/client/testing';
import { expect, jest, test } from '@jest/globals';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { putBooking } from '@/testing/bookings';
import { holdReads } from '@/testing/held-reads';
import { phone } from '@/testing/phone';
import { renderGrowth } from '@/testing/render-growth';

const DAY = 24 * 60;
const onServer = (vehicleId) => phone.backend.world.owner.list('booking', vehicleId);

async function fillInBooking() {
  const id = await ownerWithVehicle();
  const preferredDealerId = CANNED_DEALERS[0].id;
  await onOtherPhone(({ store }) => store.edit((editor) => editor.update('vehicle', id, { preferredDealerId })));
  await launchApp(`/vehicle/${id}/book?serviceType=coolant`);
  await screen.findByText('Phoenix Motors (sample)');
  await press(/^\w{3}, \w{3} \d+$/, 'radio');
  await press(/^\d+:\d\d [AP]M/, 'radio');
  await fillIn('Comment', 'It runs hot.');
  return id;
}

test('a retry after a lost reply gives one booking, at the preferred dealer, shown as Requested', async () => {
  const id = await fillInBooking();
  const { transport } = phone.backend;
  const lossy = jest.spyOn(phone.backend, 'transport').mockImplementation(async (name, ...rest) => {
    const reply = await transport(name, ...rest);
    return name === 'requestBooking' ? Promise.reject(timeoutFailure()) : reply;
  });
  await press(/^Request booking/);
  await screen.findByText('The server took too long to answer.');

  lossy.mockRestore();
  await press(/^Retry/);
  expect(await screen.findByText('Requested')).toBeOnTheScreen();
  expect(onServer(id)).toMatchObject([
    { dealerId: 'sample-phoenix', serviceTypes: ['coolant'], comment: 'It runs hot.' },
  ]);
});

test('offline, the form says so and keeps what was entered', async () => {
  const id = await fillInBooking();
  await act(async () => phone.network.setAirplaneMode(true));
  await screen.findByText("You're offline");
  await press(/^Request booking/);
  await screen.findByText("Couldn't send the request");
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('It runs hot.');

  await act(async () => phone.network.setAirplaneMode(false));
  await press(/^Retry/);
  await screen.findByText('Requested');
  expect(onServer(id)).toHaveLength(1);
});

test('leaving a form that was filled in asks first', async () => {
  await fillInBooking();
  await press(/^(Back|Close)$/);
  await press('Keep editing');
  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('It runs hot.');
});

test('an empty form names what is missing', async () => {
  await launchApp(`/vehicle/${await ownerWithVehicle()}/book`);
  await press('Request booking');
  expect(await screen.findByText('Choose a dealer.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one service.')).toBeOnTheScreen();
});

test("the list asks for the dealer's answer each time it opens", async () => {
  const id = await ownerWithVehicle();
  const bookingId = putBooking(id, 'confirmed', DAY);
  await launchApp('/bookings');
  await screen.findByText('Confirmed');
  await userEvent.press(screen.getByRole('tab', { name: 'Garage' }));
  putBooking(id, 'declined', DAY, bookingId);
  await userEvent.press(screen.getByRole('tab', { name: 'Bookings' }));
  await screen.findByText('Declined');
  await press('Choose another time');
  expect(await screen.findByRole('checkbox', { name: 'Oil change' })).toBeChecked();
});

test('choosing another time keeps all the services and the comment of a declined booking', async () => {
  const id = await ownerWithVehicle();
  const { owner } = phone.backend.world;
  const row = owner.rows.get(putBooking(id, 'declined', DAY));
  owner.put({ ...row, fields: { ...row.fields, serviceTypes: ['oil_change', 'coolant'], comment: 'I work nights' } });
  await launchApp('/bookings');
  await press(/^Choose another time/);
  await screen.findByRole('checkbox', { name: 'Coolant', checked: true });
  expect(screen.getByRole('checkbox', { name: 'Oil change' })).toBeChecked();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('I work nights');
});

test('ten times the bookings are not ten times the renders', async () => {
  const id = await ownerWithVehicle();
  await launchApp('/bookings');
  let booked = 0;
  const growth = await renderGrowth(25, async (count) => {
    // Each is earlier than the last, so the list's top shows when all have arrived.
    while (booked < count - 1) putBooking(id, 'confirmed', 400 * DAY - ++booked * DAY);
    putBooking(id, count === 25 ? 'requested' : 'declined', 400 * DAY - ++booked * DAY);
    await restartApp('/bookings');
    await screen.findByText(count === 25 ? 'Requested' : 'Declined');
  });
  expect(growth).toBeLessThan(4);
});

test('a service that is booked says so in Maintenance, until the booking is declined', async () => {
  const id = await ownerWithVehicle();
  const bookingId = putBooking(id, 'confirmed', DAY);
  await launchApp(`/vehicle/${id}/service?serviceType=oil_change`);
  await screen.findByText(/^Confirmed · /);
  await press('See booking: Oil change');
  await screen.findByText('Upcoming');

  putBooking(id, 'declined', DAY, bookingId);
  await restartApp(`/vehicle/${id}/service?serviceType=oil_change`);
  await screen.findByRole('button', { name: 'Book: Oil change' });
  expect(screen.queryByText(/^Confirmed · /)).toBeNull();
});

test('Book is not offered before the bookings are read', async () => {
  const id = await ownerWithVehicle();
  putBooking(id, 'confirmed', DAY);
  const bookings = holdReads('list', 'booking');
  await launchApp(`/vehicle/${id}/service?serviceType=oil_change`);
  await screen.findByRole('button', { name: 'Mark done: Oil change' });
  expect(screen.queryByRole('button', { name: 'Book: Oil change' })).toBeNull();
  bookings.release();
  await screen.findByRole('button', { name: 'See booking: Oil change' });
});

test('the list does not ask for a vehicle before the garage is read', async () => {
  await ownerWithVehicle();
  await launchApp();
  await screen.findByText('Daily');
  const vehicles = holdReads('list', 'vehicle');
  const asked = jest.spyOn(phone.backend, 'transport');
  await restartApp('/bookings');
  // The server is asked only after the phone's own bookings have been read.
  await waitFor(() => expect(asked.mock.calls.map(([name]) => name)).toContain('sync'));
  expect(await screen.findByText('Opening your bookings…')).toBeOnTheScreen();
  vehicles.release();
  await screen.findByRole('button', { name: 'Book service' });
});

test('the form does not call its dealer or recall missing before they are read', async () => {
  const id = await fillInBooking();
  const saved = holdReads('kept');
  await restartApp(`/vehicle/${id}/book?recallId=none`);
  await screen.findByText('Recall attached');
  expect(screen.queryByText(/^(Choose a dealer|Its details aren't on this phone)$/)).toBeNull();
  saved.release();
  await screen.findByText('Phoenix Motors (sample)');
  await screen.findByText("Its details aren't on this phone");
});
