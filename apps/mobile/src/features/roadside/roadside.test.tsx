import { expect, jest, test } from '@jest/globals';
import { LocalStore } from '@companion/client';
import { DRIVER_ROW_ID } from '@companion/domain';
import { addTestVehicle } from '@companion/client/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press, restartApp, signedIn } from '@/testing/app';
import { phone } from '@/testing/phone';

const TROUBLES = {
  'the token expired': () => signedIn(-60),
  'the API hanging': () => phone.backend.behave('hang'),
  'location never answering': () => void (phone.location.position = null),
  'the database failing': () => void (phone.database.failsToOpen = true),
};
const CASES = [
  ...Object.entries(TROUBLES).map(([name, cause]) => [name, [cause]]),
  ['all of these together', Object.values(TROUBLES)],
];

test.each(CASES)('two taps reach the dialer with %s', async (_name, causes) => {
  await ownerWithVehicle();
  await launchApp();
  await screen.findByText('Daily');
  await screen.unmount();
  phone.killApp();
  for (const cause of causes) await cause();

  await launchApp();
  // The button for no vehicle gives way to the vehicle's own, wherever the database opens.
  await press(phone.database.failsToOpen ? 'Roadside' : 'Roadside for Daily');
  await press(/^Call roadside assistance/);
  await screen.findByText('Call started');
  expect(phone.dialer.dialled).toEqual(['tel:18005550199']);
});

test('a device that cannot call shows the number to copy, and claims no call', async () => {
  phone.dialer.canCall = false;
  phone.location.permission = 'denied';
  await launchApp('/roadside');
  await screen.findByText('Location unavailable');
  await press(/^Call roadside assistance/);
  await screen.findByText(/The call didn't start/);
  await press('Copy number');
  await screen.findByText('Copied number');
  expect(screen.queryByText('Call started')).toBeNull();
});

test("in sample mode the owner's own number comes first, and dialling twice logs one request", async () => {
  await ownerWithVehicle();
  const club = { ownRoadsideName: 'Motor club', ownRoadsideNumber: '313-555-0142' };
  await onOtherPhone(({ store }) => store.edit((editor) => editor.create('driver', null, club, DRIVER_ROW_ID)));
  await launchApp();
  await screen.findByText('Daily');
  await restartApp('/roadside');
  await screen.findByText('1-800-555-0199 reaches no one');
  await press(/^Call Motor club/);
  await press('Lockout', 'radio');
  await press(/^Call Motor club/);
  await screen.findByRole('button', { name: /^Lockout/ });
  expect(screen.queryByRole('button', { name: /^Tow/ })).toBeNull();
  await press('Call 911');
  expect(phone.dialer.dialled).toEqual(['tel:3135550142', 'tel:3135550142', 'tel:911']);
});

test('no system question covers the call button, and an old fix is neither passed off as current nor logged', async () => {
  Object.assign(phone.location, { position: null, lastKnown: { lat: 40, lng: -80, ageMs: 50 * 60_000 } });
  const id = await ownerWithVehicle();
  const requests = () => phone.backend.world.owner.list('roadsideRequest', id);
  await launchApp();
  await press('Roadside for Daily');
  await screen.findByText('Last known location');
  expect(phone.location.timesAsked).toBe(0);
  await press('Share location');
  await waitFor(() => expect(phone.shareSheet.texts[0]).toMatch(/^Last known location: 40\.0+, -80\.0+ .*min ago/));
  await press(/^Call roadside assistance/);
  await waitFor(() => expect(requests()).toMatchObject([{ lat: null }]));

  phone.location.moveTo({ lat: 42, lng: -83 });
  await fillIn('Landmark', 'Exit 42');
  await press('Add reference');
  await fillIn('Reference number', 'RA-1');
  await press('Close');
  await waitFor(() => expect(requests()).toMatchObject([{ lat: 42, landmark: 'Exit 42', reference: 'RA-1' }]));
});

async function callFrom(position) {
  phone.location.position = position;
  const id = await ownerWithVehicle();
  const requests = () => phone.backend.world.owner.list('roadsideRequest', id);
  await launchApp();
  await press('Roadside for Daily');
  await press(/^Call roadside assistance/);
  await waitFor(() => expect(requests()).toMatchObject([position]));
  return requests;
}

test('the place of the call stays when the vehicle is towed away with Roadside open', async () => {
  const requests = await callFrom({ lat: 42, lng: -83 });
  await act(async () => phone.location.moveTo({ lat: 42.3, lng: -83.1 }));
  await screen.findByText(/42\.30+, -83\.10+/);
  await fillIn('Landmark', 'Exit 42');
  await press('Back');
  await waitFor(() => expect(requests()).toMatchObject([{ landmark: 'Exit 42' }]));
  expect(requests()).toMatchObject([{ lat: 42, lng: -83 }]);
});

test('a landmark is saved as it is typed, since the app may be ended during the call', async () => {
  const requests = await callFrom({ lat: 42, lng: -83 });
  const edit = jest.spyOn(LocalStore.prototype, 'edit');
  await fillIn('Landmark', 'Exit 42');
  expect(edit).toHaveBeenCalled();
  edit.mockRestore();
  await waitFor(() => expect(requests()).toMatchObject([{ landmark: 'Exit 42' }]));
});

test('a call made with no vehicle is synced once there is one', async () => {
  await signedIn();
  await launchApp('/roadside');
  await press(/^Call roadside assistance/);
  await screen.findByRole('button', { name: /^Tow/ });
  const id = await onOtherPhone((other) => addTestVehicle(other));
  phone.app.bringToFront();
  await waitFor(() => expect(phone.backend.world.owner.list('roadsideRequest', id)).toHaveLength(1));
});
