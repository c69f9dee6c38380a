import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { phone } from '@/testing/phone';

test('check 7: in airplane mode, Call dials the stored number and logs a tow request', async () => {
  const id = await ownerWithVehicle();
  await launchApp();
  await screen.findByText('Daily');
  phone.network.setAirplaneMode(true);
  await restartApp();

  await press('Roadside for Daily');
  await press(/^Call roadside assistance/);
  expect(await screen.findByText('Call started')).toBeOnTheScreen();
  expect(phone.dialer.dialled).toEqual(['tel:18005550199']);
  await screen.findByRole('button', { name: /^Tow/ });

  const onServer = () => phone.backend.world.owner.list('roadsideRequest', id);
  expect(onServer()).toEqual([]);
  phone.network.setAirplaneMode(false);
  await restartApp();
  await waitFor(() => expect(onServer()).toMatchObject([{ type: 'tow' }]));
});
