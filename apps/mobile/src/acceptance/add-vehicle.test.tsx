import { beforeEach, expect, test } from '@jest/globals';
import { CANNED_VINS } from '@companion/client/testing';
import { screen } from '@testing-library/react-native';
import { fillIn, launchApp, press, signedIn } from '@/testing/app';
import { phone } from '@/testing/phone';

beforeEach(async () => {
  await signedIn();
  await launchApp();
  await press('Scan VIN');
});

test('check 2: a wrong check digit gives an inline error, and Save is disabled', async () => {
  await fillIn('VIN', '1C4RJFBG1GC300123');
  expect(await screen.findByText(/The check digit doesn't match/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('check 3: a 2009 vehicle is not supported, and none is created', async () => {
  await fillIn('VIN', CANNED_VINS.dodge2009);
  expect(await screen.findByText('Not supported')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(phone.backend.world.owner.rows.size).toBe(0);
});
