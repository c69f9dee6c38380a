import { expect, test } from '@jest/globals';
import { addDays } from '@companion/domain';
import { screen } from '@testing-library/react-native';
import { launchApp, onOtherPhone, ownerWithVehicle } from '@/testing/app';
import { phone } from '@/testing/phone';
import { renderGrowth } from '@/testing/render-growth';

test('ten times the records are no more to render', async () => {
  const id = await ownerWithVehicle();
  let held = 0;
  const growth = await renderGrowth(20, async (count) => {
    const rows = Array.from({ length: count - held }, (_, at) => ({
      fields: { date: addDays('2025-12-31', -at), odometer: 1_000, odometerUnit: 'mi', serviceTypes: ['tires'] },
    }));
    await onOtherPhone(({ store }) => store.edit((editor) => editor.createMany('record', id, rows)));
    held = count;
    await launchApp(`/vehicle/${id}/maintenance?tab=history`);
    await screen.findByText(`${count} records since 2025`);
    await screen.findAllByText(/^Dec 2\d, 2025/);
    await screen.unmount();
    phone.killApp();
  });
  // The second launch also shows the first 20 records while the rest arrive.
  expect(growth).toBeLessThan(2);
});
