import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillIn, launchApp, press, signedIn } from '@/testing/app';
import { phone } from '@/testing/phone';

test('check 8: with location denied, a ZIP field is shown and a search by ZIP lists dealers', async () => {
  phone.location.permission = 'denied';
  await signedIn();
  await launchApp();
  await press('Dealers', 'tab');
  await screen.findByText('Location unavailable');
  await fillIn('ZIP code', '85004');
  await screen.findByText('Near Phoenix, AZ');
  for (const name of ['Phoenix Motors', 'Tempe Auto Center', 'Mesa Motor Company']) {
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
});
