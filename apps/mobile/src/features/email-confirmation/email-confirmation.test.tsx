import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { phone } from '@/testing/phone';

const NOTICE = /^Is owner@example.com right\?/;

async function openGarageUnconfirmed() {
  await ownerWithVehicle();
  phone.backend.world.owner.emailConfirmed = false;
  await launchApp();
  await screen.findByText('Daily');
  await screen.findByText(NOTICE);
}

test("the Garage opens the server's page, and stops asking once the owner is back from it", async () => {
  await openGarageUnconfirmed();
  await press('Confirm email');
  await waitFor(() => expect(phone.links.opened).toEqual(['http://127.0.0.1:4000/auth/confirm-email?ticket=stand-in']));
  await act(async () => phone.app.moveToBackground());
  phone.backend.world.owner.emailConfirmed = true;
  await act(async () => phone.app.bringToFront());
  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
});

test('with no signal the button says so, and later finds that another phone has confirmed', async () => {
  await openGarageUnconfirmed();
  phone.network.setAirplaneMode(true);
  await press('Confirm email');
  await screen.findByText("Couldn't open the page");
  phone.backend.world.owner.emailConfirmed = true;
  phone.network.setAirplaneMode(false);
  await press('Confirm email');
  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
  expect(phone.links.opened).toEqual([]);
});

test('a phone that saved the details before the server asked is told at its next launch', async () => {
  await ownerWithVehicle();
  await launchApp();
  await press('Settings', 'tab');
  await screen.findByText('owner@example.com');
  phone.backend.world.owner.emailConfirmed = false;
  await restartApp();
  await screen.findByText(NOTICE);
});
