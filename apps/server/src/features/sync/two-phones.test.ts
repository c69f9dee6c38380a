import { httpTransport, listNotSynced, readSyncProgress, retryNotSynced } from '@companion/client';
import { addTestVehicle, CANNED_VINS, guestToken, testPhone } from '@companion/client/testing';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../testing/index.ts';

const oilChange = { date: '2026-03-01', odometer: 30_100, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
const photo = { width: 4, height: 3, takenAt: '2026-03-01T10:00:00Z' };
let server, transport, first, second, vehicleId, offline;

beforeAll(async () => {
  server = await startTestServer();
  transport = httpTransport(await server.app.listen({ host: '127.0.0.1', port: 0 }));
});
afterAll(() => server.close());

beforeEach(async () => {
  offline = false;
  const token = await guestToken(transport);
  const network = (...call) => (offline ? Promise.reject(new Error('No signal')) : transport(...call));
  [first, second] = [testPhone(network, token), testPhone(network, token)];
  vehicleId = await addTestVehicle(first);
  await second.syncRows();
  offline = true;
});
afterEach(() => Promise.all([first.close(), second.close()]));

async function reconnect() {
  offline = false;
  for (const phone of [first, second, first, second]) await phone.syncRows();
}

it('keeps edits to different fields from both phones', async () => {
  await first.store.edit((editor) => editor.update('vehicle', vehicleId, { nickname: 'Blue' }));
  await second.store.edit((editor) => editor.update('vehicle', vehicleId, { plate: 'ABC 123' }));
  await reconnect();
  for (const { store } of [first, second]) {
    expect(await store.get('vehicle', vehicleId)).toMatchObject({ nickname: 'Blue', plate: 'ABC 123' });
    expect(await readSyncProgress(store)).toMatchObject({ unsent: 0, notSynced: 0, pulledShare: 1 });
  }
});

it('moves more rows than fit in one batch or page, and a photo', async () => {
  const records = Array.from({ length: 1_100 }, () => ({ fields: oilChange }));
  await first.store.edit((editor) => editor.createMany('record', vehicleId, records));
  const [record] = await first.store.list('record', vehicleId);
  const photoId = await first.store.addPhoto('receiptPhoto', record.id, Uint8Array.of(7, 8), photo);
  await reconnect();
  expect(await second.store.list('record', vehicleId)).toHaveLength(1_100);
  await expect.poll(() => second.store.files.read(photoId), { timeout: 20_000 }).toEqual(Uint8Array.of(7, 8));
});

it('holds unsent work under a vehicle that the other phone deleted, and can move it to another', async () => {
  await first.store.edit((editor) => editor.remove(vehicleId));
  const recordId = await second.store.edit((editor) => editor.create('record', vehicleId, oilChange));
  await second.store.addPhoto('receiptPhoto', recordId, Uint8Array.of(7, 8), photo);
  await reconnect();
  expect(await second.store.list('vehicle')).toEqual([]);
  const held = await listNotSynced(second.store);
  expect(held).toMatchObject([
    { detail: 'The vehicle was deleted on another device.', rows: [{ fields: oilChange }, { entity: 'receiptPhoto' }] },
  ]);

  const truckId = await addTestVehicle(second, { vin: CANNED_VINS.ram2011 });
  await second.store.sweepFiles();
  await retryNotSynced(second.store, held[0], truckId);
  await reconnect();
  const [copy] = await first.store.list('record', truckId);
  const [copiedPhoto] = await first.store.list('receiptPhoto', copy.id);
  await expect.poll(() => first.store.files.read(copiedPhoto.id), { timeout: 20_000 }).toEqual(Uint8Array.of(7, 8));
  expect(await listNotSynced(second.store)).toEqual([]);
});

it('holds the photos past 20 that two phones took together', async () => {
  const report = { occurredAt: photo.takenAt };
  const reportId = await first.store.edit((editor) => editor.create('accidentReport', vehicleId, report));
  await reconnect();
  offline = true;
  for (const { store } of [first, second]) {
    for (let shot = 0; shot < 11; shot++) await store.addPhoto('accidentPhoto', reportId, Uint8Array.of(shot), photo);
  }
  await reconnect();
  expect(await second.store.list('accidentPhoto', reportId)).toHaveLength(20);
  const reasons = [];
  for (const { store } of [first, second]) {
    await store.sweepFiles();
    for (const { rowId, reason } of await listNotSynced(store)) {
      reasons.push(reason);
      expect(await store.files.read(rowId)).not.toBeNull();
    }
  }
  expect(reasons).toEqual(['limit', 'limit']);
});
