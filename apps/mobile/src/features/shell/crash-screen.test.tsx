import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchApp, press, signedIn } from '@/testing/app';
import { phone } from '@/testing/phone';

let mockIsBroken = true;

jest.mock('@/features/garage/screens/GarageScreen', () => {
  const actual = jest.requireActual('@/features/garage/screens/GarageScreen');
  return {
    GarageScreen() {
      if (mockIsBroken) throw new Error('Broken screen');
      return actual.GarageScreen();
    },
  };
});

test('a screen that throws leaves the roadside number and Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await signedIn();
  await launchApp();
  await screen.findByText('Something went wrong');
  await press(/^Call roadside assistance/);
  expect(phone.dialer.dialled).toEqual(['tel:18005550199']);

  mockIsBroken = false;
  await press('Retry');
  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});
