import { DRIVER_ROW_ID } from '@companion/domain';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { z } from 'zod';
import { readOdometer, saveReading } from '../garage/index.ts';
import { readSyncProgress } from '../sync/index.ts';
import { addTestVehicle, createStandIn, guestToken, memoryDevice, testPhone } from '../testing/index.ts';

const oilChange = { date: '2026-03-01', odometer: 30_100, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
const photo = { width: 4, height: 3, takenAt: '2026-03-01T10:00:00Z' };
let backend, device, token, phone, store, vehicleId;

beforeEach(async () => {
  backend = createStandIn();
  device = memoryDevice();
  token = await guestToken(backend.transport);
  phone = testPhone(backend.transport, token, device);
  store = phone.store;
  vehicleId = await addTestVehicle(phone);
  backend.behave('offline');
});
afterEach(() => phone.close());

const outbox = async () => (await store.db()).selectFrom('outbox').selectAll().orderBy('position').execute();

it('keeps an offline edit and its outbox entry across a restart', async () => {
  const id = await store.edit((editor) => editor.create('record', vehicleId, oilChange));
  await phone.close();
  phone = testPhone(backend.transport, token, device);
  expect(await phone.store.get('record', id)).toMatchObject({ ...oilChange, costCents: null, source: 'user' });
  expect((await readSyncProgress(phone.store)).unsent).toBe(1);
});

it('saves all of an edit or none of it', async () => {
  const edit = store.edit(async (editor) => {
    await editor.create('record', vehicleId, oilChange);
    await editor.update('vehicle', vehicleId, { nickname: ' ' });
  });
  await expect(edit).rejects.toThrow('Enter a nickname.');
  expect(await store.list('record', vehicleId)).toEqual([]);
  expect(await outbox()).toEqual([]);
});

it('queues only what changed, with the fields that go with it', async () => {
  const id = await store.edit((editor) => editor.create('record', vehicleId, oilChange));
  await store.edit((editor) => editor.update('record', id, oilChange));
  await store.edit((editor) => editor.update('record', id, { ...oilChange, odometer: 30_200 }));
  const [, ...later] = await outbox();
  expect(later.map(({ fields }) => JSON.parse(fields))).toEqual([{ odometer: 30_200, odometerUnit: 'mi' }]);
});

it('takes a whole list without ids, as release 0.2.0 kept it between keystrokes, and queues only what differs', async () => {
  const witnesses = [{ name: 'Cyclist', phone: '' }];
  const report = { occurredAt: photo.takenAt, witnesses };
  const id = await store.edit((editor) => editor.create('accidentReport', vehicleId, report));
  const typed = { witnesses: [...witnesses, { name: 'Bus driver', phone: '' }], police: { officer: '', badge: '41' } };
  await store.edit((editor) => editor.update('accidentReport', id, typed));
  const saved = await store.get('accidentReport', id);
  expect(saved).toMatchObject(typed);
  const [, ...later] = await outbox();
  expect(later.map(({ fields }) => JSON.parse(fields))).toEqual([
    { [`witnesses/${saved.witnesses[1].id}`]: saved.witnesses[1] },
    { 'police/badge': '41' },
  ]);
});

it("refuses to change the server's own fields", async () => {
  const edit = store.edit((editor) => editor.update('vehicle', vehicleId, { year: 2020 }));
  await expect(edit).rejects.toMatchObject({ reason: 'invalid' });
});

it('makes one row of two creates with the same id', async () => {
  await store.edit((editor) => editor.create('driver', null, { name: 'A' }, DRIVER_ROW_ID));
  await store.edit((editor) => editor.create('driver', null, { phone: '555-0100' }, DRIVER_ROW_ID));
  expect(await store.list('driver')).toMatchObject([{ name: 'A', phone: '555-0100' }]);
});

it('derives the odometer from readings and records', async () => {
  const vehicle = await store.get('vehicle', vehicleId);
  const id = await store.edit((editor) => editor.create('record', vehicleId, { ...oilChange, odometer: 100_000 }));
  expect((await readOdometer(store, vehicle)).value).toBe(100_000);
  await store.edit((editor) => editor.remove(id));
  expect((await readOdometer(store, vehicle)).value).toBe(29_700);
  await store.edit((editor) => saveReading(editor, vehicle, 29_000, new Date()));
  expect((await readOdometer(store, vehicle)).value).toBe(29_000);
});

it('deletes a vehicle with its rows, files and cached values', async () => {
  const recordId = await store.edit((editor) => editor.create('record', vehicleId, { ...oilChange, notes: 'secret' }));
  await store.addPhoto('receiptPhoto', recordId, Uint8Array.of(1, 2), photo);
  await store.files.write(`${vehicleId}.manual.pdf`, Uint8Array.of(3));
  await store.keep(vehicleId, 'recalls', []);
  await store.sweepFiles();
  expect(await store.files.list()).toHaveLength(2);

  await store.edit((editor) => editor.remove(vehicleId));
  await store.keep(vehicleId, 'late reply', []);
  await store.sweepFiles();
  const db = await store.db();
  expect(await db.selectFrom('rows').selectAll().where('fields', 'is not', null).execute()).toEqual([]);
  expect(await store.kept(vehicleId, 'recalls', z.unknown())).toBeNull();
  expect(await store.kept(vehicleId, 'late reply', z.unknown())).toBeNull();
  expect(await store.files.list()).toEqual([]);
  expect(await outbox()).toMatchObject([{ action: 'delete', rowId: vehicleId, fields: '{}' }]);
});

it('keeps a report without a vehicle on the phone until it is attached', async () => {
  const id = await store.edit((editor) => editor.create('accidentReport', null, { occurredAt: photo.takenAt }));
  await store.addPhoto('accidentPhoto', id, Uint8Array.of(1), photo);
  await store.edit((editor) => editor.update('accidentReport', id, { description: 'Rear bumper' }));
  expect(await outbox()).toEqual([]);

  await store.edit((editor) => editor.attach(id, vehicleId));
  backend.behave('answer');
  await phone.syncRows();
  const account = backend.world.identify(token);
  expect(account.list('accidentReport', vehicleId)).toMatchObject([{ id, description: 'Rear bumper' }]);
  await expect.poll(() => account.files.size).toBe(1);
});

it('refuses a file from a later release instead of touching it', async () => {
  await phone.close();
  device.databases.get(phone.id).exec('pragma user_version = 999');
  phone = testPhone(backend.transport, token, device);
  await expect(phone.store.list('vehicle')).rejects.toThrow('newer version');
});
