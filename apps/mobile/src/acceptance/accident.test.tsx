import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchApp, ownerWithVehicle, press } from '@/testing/app';
import { phone } from '@/testing/phone';

const pictures = (count) => Array.from({ length: count }, () => ({ width: 4000, height: 3000 }));

test('check 9: with 20 photos the add buttons are disabled, and a message states the limit', async () => {
  await ownerWithVehicle();
  await launchApp();
  await press('Accident for Daily');
  await press('Photos', 'tab');
  phone.photos.picked = pictures(18);
  await press('Choose photos: The whole scene');
  await screen.findByText('18 of 20 photos');
  phone.photos.picked = pictures(5);
  await press('Choose photos: Anything else');
  await screen.findByText("3 photos didn't fit: the limit is 20.");

  await screen.findByText('A report holds up to 20 photos. Delete one to add another.');
  for (const button of screen.getAllByRole('button', { name: /^(Take a photo|Choose photos)/ })) {
    expect(button).toBeDisabled();
  }
});
