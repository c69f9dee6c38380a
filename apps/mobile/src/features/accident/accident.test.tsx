import { expect, jest, test } from '@jest/globals';
import { LocalStore } from '@companion/client';
import { addTestVehicle } from '@companion/client/testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press, restartApp, signedIn } from '@/testing/app';
import { phone } from '@/testing/phone';

const reportsOf = (id) => phone.backend.world.owner.list('accidentReport', id);

async function openFlow() {
  const id = await ownerWithVehicle();
  await launchApp();
  await press('Accident for Daily');
  await screen.findByLabelText('What happened');
  return id;
}

test('opening the flow dials nothing and leaves no draft', async () => {
  phone.location.position = { lat: 42.33143, lng: -83.04575 };
  await openFlow();
  await screen.findByText('42.33143, -83.04575');
  await press('Close');
  await press(/^Daily/);
  await screen.findByText('Make a report');
  expect(phone.dialer.dialled).toEqual([]);
});

test('what was typed just before the app was killed is kept, resumed from the Garage and synced', async () => {
  phone.location.position = { lat: 42.33143, lng: -83.04575 };
  phone.backend.behave('timeOut', 'checkRecalls');
  const id = await openFlow();
  await screen.findByText('42.33143, -83.04575');
  await fillIn('Where', 'Main and 5th');
  await screen.findByText('Daily · Draft saved');
  await fillIn('What happened', 'Hit from behind');
  phone.killApp();
  await restartApp();

  await press('Unfinished accident report');
  expect(await screen.findByLabelText('What happened')).toHaveDisplayValue('Hit from behind');
  const saved = { locationText: 'Main and 5th', description: 'Hit from behind', lat: 42.33143, injuries: null };
  await waitFor(() => expect(reportsOf(id)).toMatchObject([saved]));

  await press('Close');
  await press('Accident for Daily');
  await press('This is a new accident');
  await waitFor(() => expect(screen.getByLabelText('What happened')).toHaveDisplayValue(''));
});

test('offline, a report is completed after a list of what is missing, and shared', async () => {
  await openFlow();
  phone.network.setAirplaneMode(true);
  await press('Photos', 'tab');
  phone.photos.shot = { width: 3000, height: 4000 };
  await press('Take a photo: License plates');
  await press('Turn the light on');
  await waitFor(() => expect(phone.camera.torch).toBe(true));
  await press('Take photo');
  await screen.findByText('1 of 20 photos');

  await press('Next');
  await screen.findByText("You're offline");
  await press('Complete');
  await screen.findByText(/• Whether anyone was hurt/);
  await press('Complete anyway');
  await screen.findByText('Daily · Complete');

  await press('Share');
  await press(/^The report as a PDF/);
  await waitFor(() => expect(phone.shareSheet.files).toHaveLength(1));
  expect(phone.printer.jobs[0].html).toMatch(/Not answered[^]*1C4RJFBGXGC300123[^]*data:image\/jpeg[^]*License plates/);
  await press('Share');
  await press(/^Only the photos/);
  await waitFor(() => expect(phone.shareSheet.files).toHaveLength(2));
  const photo = unzipSync(phone.shareSheet.files[1].bytes)['01 License plates.jpg'];
  expect(phone.photos.inspect(photo)).toMatchObject({ width: 1536, height: 2048, compress: 0.8 });
});

test('a denied camera links to Settings, and an unreadable image harms no other', async () => {
  await openFlow();
  await press('Photos', 'tab');
  phone.photos.cameraAllowed = false;
  await press('Take a photo: The whole scene');
  await press('Open Settings');
  expect(phone.links.settingsOpened).toBe(1);

  phone.photos.picked = ['damaged', { width: 800, height: 600 }];
  await press('Choose photos: The whole scene');
  await screen.findByText("1 image couldn't be read.");
  const photos = () => [...phone.backend.world.owner.rows.values()].filter(({ entity }) => entity === 'accidentPhoto');
  await waitFor(() => expect(photos()).toMatchObject([{ fields: { width: 800, height: 600 } }]));
});

test('with no vehicle the draft stays on the phone, and syncs once it is given one', async () => {
  await signedIn();
  await launchApp();
  await screen.findByText('Add your first vehicle');
  await press('Accident');
  await fillIn('Where', 'Main and 5th');
  await screen.findByText('Draft saved');
  expect(phone.backend.world.owner.rows.size).toBe(0);

  const id = await onOtherPhone((other) => addTestVehicle(other));
  await restartApp();
  await press(/Draft · Main and 5th/);
  await press('Choose the vehicle');
  await screen.findByText('Which vehicle was it?');
  await press(/^Daily/);
  await waitFor(() => expect(reportsOf(id)).toMatchObject([{ locationText: 'Main and 5th' }]));
});

test('a full disk is said at once, and Retry saves everything typed meanwhile', async () => {
  const id = await openFlow();
  phone.disk.full = true;
  await fillIn('Where', 'Main and 5th');
  await fillIn('Their name', 'Other Driver');
  await screen.findByText('Not saved yet');
  phone.disk.full = false;
  await press('Retry');
  const saved = { locationText: 'Main and 5th', otherParty: { name: 'Other Driver' } };
  await waitFor(() => expect(reportsOf(id)).toMatchObject([saved]));
});

test("with an expired token a report can be made, and last month's draft is not typed over", async () => {
  const id = await ownerWithVehicle();
  const old = { occurredAt: new Date(Date.now() - 30 * 86_400_000).toISOString(), locationText: 'Last month' };
  await onOtherPhone(({ store }) => store.edit((editor) => editor.create('accidentReport', id, old)));
  await launchApp();
  await screen.findByText('Daily');
  await signedIn(-60);
  await restartApp();
  await screen.findByText(/^Sign in again/);

  phone.location.position = { lat: 42.33143, lng: -83.04575 };
  await press('Accident for Daily');
  expect(await screen.findByLabelText('Where')).toHaveDisplayValue('');
  await press('Not here');
  await screen.findByText('Daily · Draft saved');
  await press('Use my position');
  await screen.findByText('42.33143, -83.04575');
});

test("an open report shows another phone's edit, and does not write over it", async () => {
  const id = await openFlow();
  await fillIn('Where', 'Main and 5th');
  await waitFor(() => expect(reportsOf(id)).toHaveLength(1));
  const [{ id: reportId }] = reportsOf(id);
  const otherParty = { name: 'Other Driver' };
  await onOtherPhone(({ store }) => store.edit((editor) => editor.update('accidentReport', reportId, { otherParty })));
  phone.app.bringToFront();
  await waitFor(() => expect(screen.getByLabelText('Their name')).toHaveDisplayValue('Other Driver'));
  await fillIn('Their license plate', 'XYZ');
  await waitFor(() => expect(reportsOf(id)).toMatchObject([{ otherParty: { name: 'Other Driver', plate: 'XYZ' } }]));
});

test('photos that a full disk refused are saved by Retry', async () => {
  await openFlow();
  await fillIn('Where', 'Main and 5th');
  await press('Photos', 'tab');
  phone.photos.picked = [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ];
  jest.spyOn(LocalStore.prototype, 'addPhoto').mockRejectedValueOnce(new Error('This phone is out of space.'));
  await press('Choose photos: The whole scene');
  await screen.findByText('This phone is out of space.');
  await press('Retry');
  await screen.findByText('2 of 20 photos');
});

test('a caption is synced as one change, and survives the end of the app in mid-word', async () => {
  await openFlow();
  await press('Photos', 'tab');
  phone.photos.picked = [{ width: 800, height: 600 }];
  await press('Choose photos: The whole scene');
  await press('The whole scene: open photo 1');
  const photos = () => [...phone.backend.world.owner.rows.values()].filter(({ entity }) => entity === 'accidentPhoto');
  await waitFor(() => expect(photos()).toHaveLength(1));
  const caption = await screen.findByLabelText('Caption');
  const edits = jest.spyOn(LocalStore.prototype, 'edit');
  const keeps = jest.spyOn(LocalStore.prototype, 'keep');
  for (const text of ['N', 'No', 'Nor', 'Nort']) await fireEvent.changeText(caption, text);
  await waitFor(() => expect(JSON.stringify(keeps.mock.calls)).toContain('Nort'));
  await Promise.all(keeps.mock.results.map(({ value }) => value));
  phone.killApp();
  await restartApp();
  await waitFor(() => expect(photos()).toMatchObject([{ fields: { caption: 'Nort' } }]));
  expect(edits.mock.calls.length).toBeLessThan(3);
});

test('typing in an open report undoes nothing that another phone put beside it', async () => {
  const id = await openFlow();
  await fillIn('Their name', 'Other driver');
  await waitFor(() => expect(reportsOf(id)).toHaveLength(1));
  const [{ id: reportId }] = reportsOf(id);
  phone.network.setAirplaneMode(true);
  await fillIn('Their license plate', 'ABC 123');
  await press(/^Witnesses/);
  await press('Add a witness');
  await fillIn('Name', 'Cyclist');
  const theirs = { 'otherParty/insurer': 'Mutual', witnesses: [{ id: 'b', name: 'Bus driver' }] };
  await onOtherPhone(({ store }) => store.edit((editor) => editor.update('accidentReport', reportId, theirs)));

  phone.network.setAirplaneMode(false);
  await screen.findByDisplayValue('Mutual');
  await screen.findByDisplayValue('Bus driver');
  const otherParty = { name: 'Other driver', plate: 'ABC 123', insurer: 'Mutual' };
  const witnesses = [{ name: 'Bus driver' }, { name: 'Cyclist' }];
  await waitFor(() => expect(reportsOf(id)).toMatchObject([{ otherParty, witnesses }]));
});

test("a letter that was typed and deleted does not hide another phone's value", async () => {
  const id = await openFlow();
  await fillIn('Their name', 'Other driver');
  await waitFor(() => expect(reportsOf(id)).toHaveLength(1));
  const keeps = jest.spyOn(LocalStore.prototype, 'keep').mockClear();
  await fillIn('Their insurer', 'x');
  await fillIn('Their insurer', '');
  await waitFor(() => expect(keeps).toHaveBeenCalledWith(reportsOf(id)[0].id, 'typing', undefined));
  const theirs = { 'otherParty/insurer': 'Mutual' };
  await onOtherPhone(({ store }) =>
    store.edit((editor) => editor.update('accidentReport', reportsOf(id)[0].id, theirs)),
  );
  phone.app.bringToFront();
  expect(await screen.findByDisplayValue('Mutual')).toBeOnTheScreen();
});
