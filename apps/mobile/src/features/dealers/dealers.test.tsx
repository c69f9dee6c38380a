import { expect, test } from '@jest/globals';
import { addTestVehicle, CANNED_DEALERS, CANNED_VINS, dealerNetwork } from '@companion/client/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, onOtherPhone, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { phone } from '@/testing/phone';

const [phoenix] = CANNED_DEALERS;
const inPhoenix = () => void (phone.location.position = { lat: 33.4557, lng: -112.0686 });

test('a dealer can be preferred for all vehicles, and called with no signal', async () => {
  inPhoenix();
  const id = await ownerWithVehicle();
  await onOtherPhone((other) => addTestVehicle(other, { vin: CANNED_VINS.ram2011, nickname: 'Truck' }));
  await launchApp(`/vehicle/${id}`);
  await press(/^Choose your dealer/);
  await press(/^1, Phoenix Motors, 3\.8 mi/);
  await press('Set as preferred');
  await press('For all my vehicles');
  const choices = () => phone.backend.world.owner.list('vehicle', null).map((row) => row.preferredDealerId);
  await waitFor(() => expect(choices()).toEqual([phoenix.id, phoenix.id]));

  phone.network.setAirplaneMode(true);
  await restartApp('/dealers');
  await screen.findByText("You're offline");
  await screen.findByText(phoenix.address);
  await press('Call Phoenix Motors');
  expect(phone.dialer.dialled).toEqual(['tel:8005550101']);
  await restartApp(`/roadside?vehicleId=${id}`);
  await screen.findByText('Phoenix Motors (sample)');
});

test("another phone's choice arrives with its details, and one that leaves the network says so", async () => {
  const id = await ownerWithVehicle();
  await onOtherPhone(({ store }) =>
    store.edit((editor) => editor.update('vehicle', id, { preferredDealerId: phoenix.id })),
  );
  await launchApp(`/vehicle/${id}`);
  await screen.findByText(/^Phoenix Motors/);
  dealerNetwork(phone.backend.world).delete(phoenix.id);
  phone.app.bringToFront();
  await press(/^Dealer, Left the network/);
  await screen.findByText('Phoenix Motors has left the network');
  await press('Clear preferred');
  await waitFor(() => expect(phone.backend.world.owner.vehicle(id).preferredDealerId).toBeNull());
});

test('"Trouble on the road" keeps only open dealers, and with none it offers the nearest and Roadside', async () => {
  inPhoenix();
  await ownerWithVehicle();
  const network = dealerNetwork(phone.backend.world);
  const allDay = Object.fromEntries(
    Object.keys(phoenix.hours).map((day) => [day, [{ opens: '00:00', closes: '00:00' }]]),
  );
  for (const dealer of CANNED_DEALERS)
    network.set(dealer.id, { ...dealer, hours: dealer.id === 'sample-tempe' ? allDay : null });
  await launchApp('/find-dealer?mode=trouble');
  await screen.findByText('Tempe Auto Center');
  expect(screen.queryByText('Phoenix Motors')).toBeNull();

  network.delete('sample-tempe');
  await restartApp('/find-dealer?mode=trouble');
  await screen.findByText(/The nearest is Phoenix Motors, 3\.8 mi away\. Hours not listed\./);
  await press('Roadside assistance');
  await screen.findByRole('button', { name: /^Call roadside assistance/ });
});
