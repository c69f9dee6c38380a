import { WHOLE_ACCOUNT } from '@companion/client';
import { StandInAccount } from '@companion/client/testing';
import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, onOtherPhone, ownerWithVehicle, press } from '@/testing/app';
import { putBooking } from '@/testing/bookings';
import { phone } from '@/testing/phone';
import { readEventIds, savedEventIds } from './event-ids';

const DAY = 24 * 60;
const onServer = (vehicleId) => phone.backend.world.owner.list('booking', vehicleId);
const eventKeys = () => [...phone.preferences.keys()].filter((key) => key.startsWith('calendar-events'));

async function returnToApp() {
  await act(async () => phone.app.moveToBackground());
  await act(async () => phone.app.bringToFront());
}

async function bookedInCalendar({ asGuest = false } = {}) {
  putBooking(await ownerWithVehicle(), 'confirmed', DAY);
  // To the stand-in, every account but the owner's is a guest.
  if (asGuest) phone.backend.world.owner = new StandInAccount();
  await launchApp('/bookings');
  await press(/^Add to calendar/);
  await screen.findByText("It's in your calendar");
}

async function confirmInSettings(action, question) {
  await press('Settings', 'tab');
  await press(action);
  await screen.findByText(question);
  await press(action);
  await screen.findByText('Know about recalls');
}

test.each([
  ['it is cancelled', () => press(/^Cancel /).then(() => press('Cancel booking'))],
  ['it is declined', (id, bookingId) => putBooking(id, 'declined', DAY, bookingId) && returnToApp()],
  [
    'its vehicle is deleted',
    (id) => onOtherPhone(({ store }) => store.edit((editor) => editor.remove(id))).then(returnToApp),
  ],
])('a booking enters the calendar once, and leaves it when %s', async (_when, end) => {
  const id = await ownerWithVehicle();
  const bookingId = putBooking(id, 'confirmed', DAY);
  await launchApp('/bookings');
  await press(/^Add to calendar/);
  await screen.findByText("It's in your calendar");
  await press(/^Add to calendar/);
  await screen.findByRole('button', { name: /^Add to calendar/, disabled: false });
  const startDate = new Date(onServer(id)[0].slotStart);
  expect(phone.calendar.events).toMatchObject([
    { calendar: 'Personal', title: 'Service for Daily at Phoenix Motors', startDate },
  ]);

  await end(id, bookingId);
  await waitFor(() => expect(phone.calendar.events).toEqual([]));
});

test('without calendar access, it says why and links to settings', async () => {
  putBooking(await ownerWithVehicle(), 'confirmed', DAY);
  phone.calendar.allowed = false;
  await launchApp('/bookings');
  await press(/^Add to calendar/);
  await press('Open Settings');
  expect([phone.links.settingsOpened, phone.calendar.events]).toEqual([1, []]);
});

test('an event outlasts a sign-out, and still follows its booking after the next sign-in', async () => {
  await bookedInCalendar();
  const events = [...phone.calendar.events];
  await confirmInSettings('Sign out', 'Sign out?');
  await press('Sign in');
  await press('Bookings', 'tab');
  await press(/^Add to calendar/);
  await screen.findByRole('button', { name: /^Add to calendar/, disabled: false });
  expect(phone.calendar.events).toEqual(events);

  await press(/^Cancel /);
  await press('Cancel booking');
  await waitFor(() => expect(phone.calendar.events).toEqual([]));
});

test("a guest's sign-out leaves the event, and forgets its id", async () => {
  await bookedInCalendar({ asGuest: true });
  await confirmInSettings('Sign out', 'Sign out?');
  await waitFor(() => expect(eventKeys()).toEqual([]));
  expect(phone.calendar.events).toHaveLength(1);
});

test("so does removing another account's data", async () => {
  await bookedInCalendar();
  phone.backend.world.sessions.clear();
  phone.backend.world.owner = new StandInAccount();
  await returnToApp();
  await press('Sign in');
  await press('Settings', 'tab');
  await press('Remove it');
  expect(eventKeys()).toHaveLength(1);
  await press('Remove');
  await waitFor(() => expect(eventKeys()).toEqual([]));
  expect(phone.calendar.events).toHaveLength(1);
});

test('deleting the account takes its events out of the calendar', async () => {
  await bookedInCalendar();
  expect(eventKeys()).toHaveLength(1);
  await confirmInSettings('Delete account', 'Delete your account?');
  await waitFor(() => expect([phone.calendar.events, eventKeys()]).toEqual([[], []]));
});

test('so does deleting it on another phone', async () => {
  await bookedInCalendar();
  phone.backend.world.owner.deleted = true;
  await returnToApp();
  await waitFor(() => expect([phone.calendar.events, eventKeys()]).toEqual([[], []]));
});

test('the event ids that release 0.1.0 saved are taken over', async () => {
  await onOtherPhone(async (account) => {
    await account.store.keep(WHOLE_ACCOUNT, 'calendar events', { booking: 'event' });
    expect(await readEventIds(account)).toEqual({ booking: 'event' });
    expect(await savedEventIds(account.id)).toEqual({ booking: 'event' });
  });
});
