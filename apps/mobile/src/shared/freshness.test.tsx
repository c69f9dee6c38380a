import { CANNED_DEALERS } from '@companion/client/testing';
import { localDay } from '@companion/domain';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { putBooking } from '@/testing/bookings';
import { phone } from '@/testing/phone';
import { textRenders } from '@/testing/render-growth';

const DAY = 24 * 60;
const PULL_EVERY_MS = 60_000;
const takenAt = new Date().toISOString();
const oilChange = { date: localDay(new Date()), odometer: 30_100, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
const picture = { width: 1, height: 1, takenAt };

const editElsewhere = (work) => onOtherPhone(({ store }) => store.edit(work));
const addRecordElsewhere = (id) => editElsewhere((editor) => editor.create('record', id, oilChange));

const realSetTimeout = setTimeout;
let duePulls;

// Fake timers would stop the app, and Testing Library takes a spy on `setTimeout` for them.
beforeEach(() => {
  duePulls = [];
  globalThis.setTimeout = (run, delay, ...rest) => {
    if (delay === PULL_EVERY_MS && new Error().stack.includes('notePull')) duePulls.push(run);
    return realSetTimeout(run, delay, ...rest);
  };
});

afterEach(() => {
  globalThis.setTimeout = realSetTimeout;
  jest.restoreAllMocks();
});

/** Runs the pull that is due in a minute, and waits until the next one is. */
async function aMinuteLater() {
  await waitFor(() => expect(duePulls).not.toEqual([]));
  duePulls.splice(0).at(-1)();
  await waitFor(() => expect(duePulls).not.toEqual([]));
}

async function openSynced(address) {
  await launchApp(address);
  await screen.findByText('Synced');
}

test('a phone left open gets the new odometer and the declined booking', async () => {
  const id = await ownerWithVehicle();
  const bookingId = putBooking(id, 'confirmed', DAY);
  await openSynced(`/vehicle/${id}`);
  await screen.findByText(/^Confirmed · /);
  await addRecordElsewhere(id);
  putBooking(id, 'declined', DAY, bookingId);
  await aMinuteLater();
  await screen.findByText('30,100 mi');
  await screen.findByText(/^Declined · /);
});

test('a screen that opens on old data pulls', async () => {
  const id = await ownerWithVehicle();
  await openSynced();
  await addRecordElsewhere(id);
  const asked = jest.spyOn(phone.backend, 'transport');
  const { getTime } = Date.prototype;
  const later = jest.spyOn(Date.prototype, 'getTime').mockImplementation(function () {
    return getTime.call(this) + 20_000;
  });
  await press(/^Daily/);
  await waitFor(() => expect(asked.mock.calls.map(([name]) => name)).toContain('sync'), { timeout: 10_000 });
  later.mockRestore();
  await screen.findByText('30,100 mi');
});

test.each([
  ['the Garage', () => '/', '30,100 mi'],
  ['the Hub', (id) => `/vehicle/${id}`, '30,100 mi'],
  ['Maintenance', (id) => `/vehicle/${id}/maintenance`, '30,100 mi'],
  ['History', (id) => `/vehicle/${id}/maintenance?tab=history`, /30,100 mi/],
  ['Bookings', () => '/bookings', 'Confirmed'],
  ['Insurance', (id) => `/vehicle/${id}/insurance`, 'Example Mutual'],
  ['the accident reports', (id) => `/vehicle/${id}/accidents`, /Draft|Unfinished/],
])('pulling down refreshes %s', async (_screen, address, news) => {
  const id = await ownerWithVehicle();
  await openSynced(address(id));
  putBooking(id, 'confirmed', DAY);
  await editElsewhere(async (editor) => {
    await editor.create('record', id, oilChange);
    await editor.create('insurancePolicy', id, { insurer: 'Example Mutual' });
    await editor.create('accidentReport', id, { occurredAt: takenAt });
  });
  await act(async () => phone.refresher.pullDown());
  await screen.findAllByText(news);
  await waitFor(() => expect(phone.refresher.isSpinning()).toBe(false));
});

test('the sign says when it last synced after a failed pull or an offline start, and a tap syncs', async () => {
  const id = await ownerWithVehicle();
  await openSynced();
  phone.backend.behave('timeOut');
  await act(async () => phone.refresher.pullDown());
  await screen.findByText("Couldn't sync. The server took too long to answer.");
  await screen.findByText(/^Last synced \w{3} \d+, \d{4} at /);

  await restartApp();
  await screen.findByText(/^Last synced /);
  phone.backend.behave('answer');
  await addRecordElsewhere(id);
  await press(/Sync now$/);
  await screen.findByText('30,100 mi');
  await screen.findByText('Synced');
});

test('the sign stops saying Synced in the background and with no signal', async () => {
  await ownerWithVehicle();
  await openSynced();
  await act(async () => phone.app.moveToBackground());
  await screen.findByText(/^Last synced /);
  await act(async () => phone.app.bringToFront());
  await screen.findByText('Synced');
  await act(async () => phone.network.setAirplaneMode(true));
  await screen.findByText(/^Last synced /);
});

test('a pull with no news renders no text again', async () => {
  const id = await ownerWithVehicle();
  await addRecordElsewhere(id);
  await openSynced(`/vehicle/${id}/maintenance?tab=history`);
  await screen.findByText(/30,100 mi/);
  await aMinuteLater();
  // What the first of two pulls sets off has happened by the end of the second.
  expect(await textRenders(() => aMinuteLater().then(aMinuteLater))).toBe(0);
});

test("Delete vehicle counts the other phone's record and names its booking", async () => {
  const id = await ownerWithVehicle();
  await openSynced(`/vehicle/${id}`);
  await addRecordElsewhere(id);
  putBooking(id, 'confirmed', DAY);
  await press('Delete vehicle');
  await screen.findByText(/with 1 maintenance record and .* undone\. Its booking on .* will be cancelled\.$/);
});

test.each(['offline', 'hang'])('with a signal that is %s, the question says what it may not count', async (fault) => {
  const id = await ownerWithVehicle();
  await openSynced(`/vehicle/${id}`);
  phone.backend.behave(fault);
  await press('Delete vehicle');
  await screen.findByText(/your other phones' entries may not be counted/);
  await press('Delete vehicle');
  await screen.findByText('Daily was deleted');
});

test('no question follows an owner who left while it waited for the pull', async () => {
  const id = await ownerWithVehicle();
  await openSynced();
  await press(/^Daily/);
  await addRecordElsewhere(id);
  const { transport } = phone.backend;
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  jest.spyOn(phone.backend, 'transport').mockImplementation((...call) => slow.then(() => transport(...call)));
  const setTimer = setTimeout;
  globalThis.setTimeout = (run, delay, ...rest) => setTimer(delay === 3_000 ? () => {} : run, delay, ...rest);
  await press('Delete vehicle');
  await press('Back');
  await screen.findByRole('button', { name: 'Add vehicle' });
  answer();
  await screen.findByText('30,100 mi');
  await aMinuteLater();
  expect(screen.queryByText('Delete Daily?')).toBeNull();
});

test('Bookings drops its failure notice once a later pull succeeds', async () => {
  putBooking(await ownerWithVehicle(), 'confirmed', DAY);
  await openSynced('/bookings');
  phone.backend.behave('timeOut');
  await restartApp('/bookings');
  await screen.findByText("Couldn't check for updates");
  phone.backend.behave('answer');
  await act(async () => phone.refresher.pullDown());
  await screen.findByText('Synced');
  await waitFor(() => expect(screen.queryByText("Couldn't check for updates")).toBeNull());
});

test("deleting a record or a report counts the other phone's photos", async () => {
  const id = await ownerWithVehicle();
  const recordId = await addRecordElsewhere(id);
  const reportId = await editElsewhere((editor) => editor.create('accidentReport', id, { occurredAt: takenAt }));
  await openSynced(`/vehicle/${id}/maintenance?tab=history`);
  await press(/^Oil change.*30,100/);
  await screen.findByText('Edit record');
  await onOtherPhone(({ store }) => store.addPhoto('receiptPhoto', recordId, Uint8Array.of(1), picture));
  await press('Delete');
  await screen.findByText(/^This also deletes 1 receipt\./);
  await press('Cancel');

  await restartApp(`/accident?reportId=${reportId}`);
  await screen.findByRole('button', { name: 'Delete report' });
  await onOtherPhone(({ store }) => store.addPhoto('accidentPhoto', reportId, Uint8Array.of(2), picture));
  await press('Delete report');
  await screen.findByText("It goes from all your devices, with 1 photo. It can't be undone.");
});

test("a form keeps its text when a pull deletes its vehicle, and Save says why it can't", async () => {
  const id = await ownerWithVehicle();
  await openSynced(`/vehicle/${id}/maintenance`);
  await press('Add record');
  await fillIn('Odometer', '30000');
  await press('Oil change', 'checkbox');
  await editElsewhere((editor) => editor.remove(id));
  await aMinuteLater();
  await press('Save');
  await screen.findByText('Its vehicle was deleted.');
  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('30000');
});

test('a figure being typed keeps its unit when a pull changes the unit', async () => {
  const id = await ownerWithVehicle();
  await openSynced();
  await press('Update odometer of Daily');
  await fillIn('Odometer', '30000');
  await editElsewhere((editor) => editor.update('vehicle', id, { odometerUnit: 'km' }));
  await aMinuteLater();
  await screen.findByText('47,798 km', { includeHiddenElements: true });
  await press('Save');
  await screen.findByText('48,280 km');
});

test('a booking keeps its dealer and time when a pull changes the preferred dealer', async () => {
  const id = await ownerWithVehicle();
  const prefer = ({ id: preferredDealerId }) =>
    editElsewhere((editor) => editor.update('vehicle', id, { preferredDealerId }));
  await prefer(CANNED_DEALERS[0]);
  await launchApp(`/vehicle/${id}/book?serviceType=coolant`);
  await press(/^\w{3}, \w{3} \d+$/, 'radio');
  await press(/^\d+:\d\d [AP]M/, 'radio');
  await prefer(CANNED_DEALERS[1]);
  await aMinuteLater();
  await press(/^Request booking/);
  await screen.findByText('Requested');
  expect(phone.backend.world.owner.list('booking', id)).toMatchObject([{ dealerId: CANNED_DEALERS[0].id }]);
});
