import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { problemFailure, timeoutFailure } from '../api/call-failure.ts';
import { addTestVehicle, createStandIn, guestToken, memoryDevice, testPhone } from '../testing/index.ts';
import { discardNotSynced, listNotSynced, readSyncProgress } from './index.ts';

const report = { occurredAt: '2026-03-01T10:00:00Z' };
const photo = { width: 4, height: 3, takenAt: report.occurredAt };
let backend, network, device, phone, store, account, vehicleId;

beforeEach(async () => {
  backend = createStandIn();
  network = backend.transport;
  device = memoryDevice();
  const token = await guestToken(network);
  account = backend.world.identify(token);
  phone = testPhone((...call) => network(...call), token, device);
  store = phone.store;
  vehicleId = await addTestVehicle(phone);
});
afterEach(() => phone.close());

function refuseBodiesOver(characters) {
  network = (name, input, token) =>
    JSON.stringify(input).length > characters
      ? Promise.reject(problemFailure({ status: 413, detail: 'Too large.' }))
      : backend.transport(name, input, token);
}

const addReport = (parentId = vehicleId) => store.edit((editor) => editor.create('accidentReport', parentId, report));

it('splits a batch on a 413, holds the one change that can never pass, and goes on', async () => {
  const id = await addReport();
  await phone.syncRows();
  refuseBodiesOver(5_000);
  const description = 'x'.repeat(9_000);
  await store.edit(async (editor) => {
    await editor.update('accidentReport', id, { description });
    await editor.createMany('accidentReport', vehicleId, Array(40).fill({ fields: report }));
  });
  await phone.syncRows();
  expect(account.list('accidentReport', vehicleId)).toHaveLength(41);
  expect(await listNotSynced(store)).toMatchObject([{ reason: 'limit', action: 'update', fields: { description } }]);
  expect((await store.get('accidentReport', id)).description).toBe('');
});

it('keeps the outbox behind a proxy that answers 413 to everything', async () => {
  refuseBodiesOver(0);
  await store.edit((editor) => editor.remove(vehicleId));
  await expect(phone.syncRows()).rejects.toMatchObject({ status: 413 });
  expect(await readSyncProgress(store)).toMatchObject({ unsent: 1, notSynced: 0 });
});

it('fails an online call with the timeout of the sync that was hanging before it', async () => {
  const hanging = Promise.withResolvers();
  network = vi
    .fn()
    .mockReturnValueOnce(hanging.promise)
    .mockReturnValue(new Promise(() => undefined));
  phone.requestSync();
  await expect.poll(() => network.mock.calls.length).toBe(1);
  const adding = addTestVehicle(phone);
  hanging.reject(timeoutFailure());
  await expect(adding).rejects.toMatchObject({ kind: 'timeout' });
});

it('counts a draft with no vehicle as unsent', async () => {
  await addReport(null);
  await phone.syncRows();
  expect((await readSyncProgress(store)).unsent).toBe(1);
});

it('refuses an id that the server would choke on', async () => {
  await expect(store.edit((editor) => editor.create('accidentReport', vehicleId, report, 'draft'))).rejects.toThrow();
  expect((await readSyncProgress(store)).unsent).toBe(0);
});

it('says that the phone is full when the database cannot grow, and saves again once there is room', async () => {
  const id = await addReport();
  const database = device.databases.get(phone.id);
  const write = () => store.edit((editor) => editor.update('accidentReport', id, { description: 'x'.repeat(9_000) }));
  database.exec('pragma max_page_count = 1');
  await expect(write()).rejects.toThrow("This phone's storage is full");
  expect((await store.get('accidentReport', id)).description).toBe('');
  database.exec('pragma max_page_count = 10000');
  await write();
  expect((await store.get('accidentReport', id)).description).toHaveLength(9_000);
});

it.each([
  new Error('write failed: ENOSPC (No space left on device)'),
  new Error('You can’t save the file because the volume is out of space.'),
  new DOMException('The quota has been exceeded.', 'QuotaExceededError'),
])('says that the phone is full when a photo meets %s', async (error) => {
  const id = await addReport();
  vi.spyOn(device.shelves.get(phone.id), 'set').mockThrow(error);
  await expect(store.addPhoto('accidentPhoto', id, Uint8Array.of(1), photo)).rejects.toThrow('storage is full');
  expect(await store.list('accidentPhoto')).toEqual([]);
});

it('leaves no file behind when its row is refused', async () => {
  await expect(store.addPhoto('accidentPhoto', crypto.randomUUID(), Uint8Array.of(1), photo)).rejects.toThrow();
  expect(await store.files.list()).toEqual([]);
});

it('looks through the files only after something was erased', async () => {
  const sweep = vi.spyOn(store, 'sweepFiles');
  const id = await addReport();
  await phone.syncRows();
  backend.behave('offline');
  const photoId = await store.addPhoto('accidentPhoto', id, Uint8Array.of(1), photo);
  expect(sweep).not.toHaveBeenCalled();

  account.put({ ...account.rows.get(vehicleId), fields: null });
  backend.behave('answer');
  await phone.syncRows();
  await store.sweepFiles();
  expect(await store.files.list()).toEqual([photoId]);
  await discardNotSynced(store, (await listNotSynced(store))[0]);
  await expect.poll(() => store.files.list()).toEqual([]);
});
