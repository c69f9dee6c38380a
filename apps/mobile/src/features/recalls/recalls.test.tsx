import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { launchApp, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { phone } from '@/testing/phone';

/** From now on the stand-in's answer about recalls goes through `change`. */
function changeRecalls(change) {
  const { transport } = phone.backend;
  jest.spyOn(phone.backend, 'transport').mockImplementation(async (name, ...rest) => {
    const reply = await transport(name, ...rest);
    return name === 'checkRecalls' ? change(reply) : reply;
  });
}

test('a first check that fails offers Retry, and never says that there are no recalls', async () => {
  await ownerWithVehicle({ odometer: 100 });
  phone.backend.behave('timeOut', 'checkRecalls');
  await launchApp();
  await press('Recalls not checked yet');
  await screen.findByText("Couldn't check recalls");
  expect(screen.queryByText(/No open recalls/)).toBeNull();

  phone.backend.behave('answer');
  await press('Retry');
  expect(await screen.findByText('Parts not yet available')).toBeOnTheScreen();
});

test('a failed check leaves the saved list with its time', async () => {
  const id = await ownerWithVehicle();
  await launchApp();
  await screen.findByText('1 open recall (sample)');
  phone.backend.behave('refuse');
  await restartApp(`/vehicle/${id}/recalls`);
  await screen.findByText('Showing the last check');
  expect(screen.getByText('Fuel pump may stop')).toBeOnTheScreen();
  expect(screen.getByText(/^Checked /)).toBeOnTheScreen();
});

test('a return to the foreground finds a new recall, which is marked until it has been seen', async () => {
  await ownerWithVehicle();
  await launchApp();
  await screen.findByText('1 open recall (sample)');
  changeRecalls((check) => {
    const doubtful = {
      ...check.recalls[0],
      id: 'new',
      campaignCode: '26V001000',
      match: 'model',
      partsAvailable: null,
    };
    return { ...check, dataAsOf: '2020-01-01', recalls: [...check.recalls, doubtful] };
  });
  await act(() => {
    phone.app.moveToBackground();
    phone.app.bringToFront();
  });

  await press('1 open recall, 1 may apply (new) (sample)');
  expect(await screen.findAllByText('New')).toHaveLength(1);
  expect(screen.getByText('May apply to this vehicle')).toBeOnTheScreen();
  expect(screen.getByText('Parts availability unknown')).toBeOnTheScreen();
  expect(screen.getByText('The recall data is over 7 days old')).toBeOnTheScreen();
  await press('Back');
  await screen.findByText('1 open recall, 1 may apply (sample)');
});

test('a recall with no remedy counts as open, and can be booked after a caution', async () => {
  await ownerWithVehicle();
  changeRecalls((check) => ({ ...check, recalls: [{ ...check.recalls[0], status: 'remedy_not_available' }] }));
  await launchApp();
  await press('1 open recall (sample)');
  await screen.findByText(/There is no repair yet/);
  expect(screen.getByRole('button', { name: /^Book repair/ })).toBeEnabled();
});
