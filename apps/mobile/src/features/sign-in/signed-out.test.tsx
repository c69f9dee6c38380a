import { expect, test } from '@jest/globals';
import { CANNED_VINS, StandInAccount } from '@companion/client/testing';
import { localDay } from '@companion/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press, restartApp, signedIn } from '@/testing/app';
import { phone } from '@/testing/phone';

async function openGarage() {
  const id = await ownerWithVehicle();
  await onOtherPhone(({ store }) =>
    store.edit(async (editor) => {
      await editor.create('insurancePolicy', id, { insurer: 'Acme Mutual', policyNumber: 'P-1234' });
      await editor.create('record', id, {
        date: localDay(new Date()),
        odometer: 29_000,
        odometerUnit: 'mi',
        serviceTypes: ['oil_change'],
      });
    }),
  );
  await launchApp();
  await screen.findByText('Synced');
}

async function endSession() {
  phone.backend.world.sessions.clear();
  phone.app.bringToFront();
  await screen.findByText(/^Sign in again/);
}

test('an expired token opens Sign-in, and from there the saved garage is read and edited, and syncs after a sign-in', async () => {
  await openGarage();
  await signedIn(-60);
  phone.network.setAirplaneMode(true);
  await restartApp();
  await screen.findByText(/^Sign in again/);
  await press('Open saved garage');
  await screen.findByText("You're signed out");
  await press(/^Daily/);
  await press(/^Insurance/);
  await screen.findByText('P-1234');

  // The server's 401 arrives only now, and must not open Sign-in a second time.
  phone.network.setAirplaneMode(false);
  await waitFor(() => expect(phone.keychain.size).toBe(0));
  await press('Back');
  await press('Edit vehicle');
  await fillIn(/^Nickname/, 'Renamed');
  await press('Save');
  await screen.findByRole('heading', { name: 'Renamed' });
  expect(screen.queryByText('Synced')).toBeNull();

  await press(/^Recalls/);
  await screen.findByText("You're signed out. Sign in to go on.");
  await press('Sign in');
  await screen.findByText(/^Sign in again/);
  await press('Sign in');
  await screen.findByRole('heading', { name: 'Recalls' });
  await waitFor(() => expect(screen.queryByText(/You're signed/)).toBeNull());
  await waitFor(() => expect(phone.backend.world.owner.list('vehicle', null)).toMatchObject([{ nickname: 'Renamed' }]));
});

test('a form that needs the server keeps its text through a 401 and the sign-in', async () => {
  await openGarage();
  await press('Add vehicle');
  await fillIn('VIN', CANNED_VINS.ram2011);
  await fillIn(/^Nickname/, 'Truck');
  await fillIn('Odometer', '1200');
  await endSession();
  await press('Open saved garage');
  await press('Save');
  await screen.findByText("You're signed out. Sign in to go on.");
  await press('Sign in');
  await screen.findByText(/^Sign in again/);
  await press('Sign in');
  await screen.findByText("You're signed in now. Try again.");
  expect(screen.getByLabelText(/^Nickname/)).toHaveDisplayValue('Truck');
  await press(/^(Save|Retry)$/);
  await press('Skip for now');
  await screen.findByRole('heading', { name: 'Truck' });
});

test('Remove never says that everything is synced', async () => {
  await openGarage();
  await endSession();
  await press("Remove this account's data");
  await screen.findByText(/^It couldn't be checked with the server, so this may be the only copy/);
  await press('Remove from this phone');
  await screen.findByText('Know about recalls');
  await waitFor(() => expect(phone.database.fileNames()).toEqual([]));
});

test('a tap on a reminder opens its item with an expired token', async () => {
  phone.notifications.permission = 'granted';
  await openGarage();
  await waitFor(() => expect(phone.notifications.waiting).not.toEqual([]));
  await screen.unmount();
  phone.killApp();
  await signedIn(-60);
  phone.notifications.tap(phone.notifications.waiting[0]);
  await launchApp();
  expect(await screen.findByText('Track this service')).toBeOnTheScreen();
});

test('signed out, a downloaded manual, the history and Not synced all open', async () => {
  await openGarage();
  await press(/^Daily/);
  await press(/^Manuals/);
  await press("Download Owner's manual");
  await screen.findByText('Available offline');
  await endSession();
  await press('Open saved garage');
  await press("Read Owner's manual");
  await waitFor(() => expect(phone.webView.props).toBeDefined());
  await act(async () => phone.webView.post({ type: 'read', id: 1, offset: 0, length: 5 }));
  await waitFor(() => expect(phone.webView.received).toContainEqual({ type: 'bytes', id: 1, base64: btoa('%PDF-') }));

  await press('Back');
  await press('Back');
  await press(/^Maintenance/);
  await press('History', 'tab');
  await screen.findByRole('button', { name: /Oil change.*29,000 mi/ });
  await act(async () => router.push('/not-synced'));
  expect(await screen.findByRole('heading', { name: 'Not synced' })).toBeOnTheScreen();
});

test("another account that signs in over the first one's screens starts at its own Garage", async () => {
  await openGarage();
  await press(/^Daily/);
  await press(/^Insurance/);
  await screen.findByText('P-1234');
  await endSession();
  phone.backend.world.owner = new StandInAccount();
  await press('Sign in');
  await screen.findByText('Add your first vehicle');
  expect(screen.queryByText(/P-1234|Daily/, { includeHiddenElements: true })).toBeNull();
  expect(router.canGoBack()).toBe(false);
});
