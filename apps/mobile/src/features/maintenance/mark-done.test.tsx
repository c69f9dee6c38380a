import { expect, test } from '@jest/globals';
import { addDays, localDay } from '@companion/domain';
import { screen } from '@testing-library/react-native';
import { launchApp, ownerWithVehicle, restartApp } from '@/testing/app';

test.each([
  [7, '29700'],
  [90, ''],
])('"Mark done" with a reading from %i days ago starts the odometer at %j', async (days, odometer) => {
  const id = await ownerWithVehicle({ odometerDate: addDays(localDay(new Date()), -days) });
  await launchApp();
  await screen.findByText('29,700 mi');
  await restartApp(`/vehicle/${id}/record?serviceType=oil_change`);
  expect(await screen.findByLabelText('Odometer')).toHaveDisplayValue(odometer);
});
