import { expect, test } from '@jest/globals';
import { StandInAccount } from '@companion/client/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, launchApp, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { phone } from '@/testing/phone';

async function openGarage() {
  await ownerWithVehicle();
  await launchApp();
  await screen.findByText('Daily');
}

async function enterDriver(number) {
  await press('Settings', 'tab');
  await press(/^Driver information/);
  await fillIn('Phone', number);
  await press('Save');
}

test('driver information is checked, saved offline, shown on Roadside and synced on reconnection', async () => {
  await openGarage();
  phone.network.setAirplaneMode(true);
  await enterDriver('call me');
  await screen.findByText('Enter a phone number, such as 313-555-0142.');
  await fillIn('Phone', '313-555-0142');
  await press('Save');
  await screen.findByText('1 change not sent yet');

  await restartApp('/roadside');
  await screen.findByText('313-555-0142');
  phone.network.setAirplaneMode(false);
  await waitFor(() =>
    expect(phone.backend.world.owner.list('driver', null)).toMatchObject([{ phone: '313-555-0142' }]),
  );
});

test('a full disk is named, and the form is kept', async () => {
  await openGarage();
  phone.disk.full = true;
  await enterDriver('313-555-0142');
  await screen.findByText(/storage|space/);
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('313-555-0142');
  phone.disk.full = false;
  await press('Save');
  await screen.findByText('Driver information saved');
});

test('signing out warns with the count of unsent changes, and leaves nothing on the phone', async () => {
  await openGarage();
  phone.network.setAirplaneMode(true);
  await enterDriver('313-555-0142');
  await screen.findByText('1 change not sent yet');
  await press('Sign out');
  await screen.findByText(/^1 change on this phone is not synced, and will be lost. The rest couldn't be checked/);
  await press('Sign out');
  await screen.findByText('Know about recalls');
  await waitFor(() => expect(phone.database.fileNames()).toEqual([]));
  expect(phone.keychain.size).toBe(0);

  await restartApp();
  await screen.findByText('Know about recalls');
  expect(phone.backend.world.sessions.size).toBeGreaterThan(0);
  phone.network.setAirplaneMode(false);
  await waitFor(() => expect(phone.backend.world.sessions.size).toBe(0));
});

test.each([
  ['answer', /^Everything is synced/],
  ['hang', /^It couldn't be checked with the server, so this may be the only copy/],
])('signing out, when calls %s, says %s', async (behavior, text) => {
  await openGarage();
  await press('Settings', 'tab');
  await screen.findByText('owner@example.com');
  phone.backend.behave(behavior);
  await press('Sign out');
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a guest creates an account, is asked once about the garage, and moves it later from Settings', async () => {
  await ownerWithVehicle();
  // To the stand-in, any account but its owner's is a guest's.
  phone.backend.world.owner = new StandInAccount();
  await launchApp('/settings');
  await press('Create an account');
  await screen.findByText(/earlier guest account. Vehicles: Daily.[^]*to Owner \(owner@example.com\)/);
  await press('Decide later in Settings');

  // The stand-in takes no offers, so the moved rows wait on the phone.
  phone.backend.behave('offline', 'offerRows');
  await restartApp('/settings');
  await press('Move it to this account');
  await press('Move it here');
  await screen.findByText('The garage is now in this account');
  await press('Garage', 'tab');
  await screen.findByText('Daily');
  expect(phone.database.fileNames().filter((name) => !name.includes(phone.backend.world.owner.id))).toEqual([]);
});

test('the account is not deleted without a signal', async () => {
  await openGarage();
  phone.network.setAirplaneMode(true);
  await press('Settings', 'tab');
  await press('Delete account');
  await screen.findByText('Delete your account?');
  await press('Delete account');
  await screen.findByText("Your account wasn't deleted");
  expect(phone.database.fileNames()).not.toEqual([]);
});

test('a 401 opens Sign-in with help for the saved vehicles, and keeps a form that is open', async () => {
  await openGarage();
  await press('Settings', 'tab');
  await press(/^Driver information/);
  await fillIn('Phone', '313-555-0142');
  phone.backend.world.sessions.clear();
  phone.app.bringToFront();
  await waitFor(() => expect(phone.keychain.size).toBe(0));
  await press('Save');

  await screen.findByRole('button', { name: 'Accident for Daily' });
  await press('Sign in');
  await screen.findByText('Synced');
  expect(phone.backend.world.owner.list('driver', null)).toMatchObject([{ phone: '313-555-0142' }]);
});

test('the next account sees nothing of one whose session ended, and can remove its data', async () => {
  await openGarage();
  const { world } = phone.backend;
  world.sessions.clear();
  world.owner = new StandInAccount();
  phone.app.bringToFront();
  await press('Sign in');
  await screen.findByText('Add your first vehicle');
  await press('Settings', 'tab');
  await press('Remove it');
  await screen.findByText(/may be the only copy/);
  await press('Remove');
  await waitFor(() => expect(screen.queryByText("Another account's data is on this phone")).toBeNull());
});
