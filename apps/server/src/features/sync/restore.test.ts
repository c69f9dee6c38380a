import { createApi, listNotSynced, readOdometer, readSyncProgress, retryNotSynced } from '@companion/client';
import { CANNED_VINS, memoryDevice, steppedPhone, testVehicle } from '@companion/client/testing';
import { DRIVER_ROW_ID } from '@companion/domain';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { writeAccount } from './index.ts';
import { OIL_CHANGE, PHOTO, startSyncServer } from './testing/sync-server.ts';
import { MARKS_KEPT } from './timeline.ts';

let server, accountId, api, first, second, jeepId, backup;

beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());

async function sync(...phones) {
  for (const phone of phones) await phone.exchangeRows(api).then(() => phone.moveFiles(api));
}

async function edit(phone, work) {
  const result = await phone.store.edit(work);
  await sync(phone);
  return result;
}

async function addVehicle(phone, changes) {
  const { id } = await api.addVehicle({ body: testVehicle(changes) });
  await sync(phone);
  return id;
}

const addRecord = (phone, vehicleId) => edit(phone, (editor) => editor.create('record', vehicleId, OIL_CHANGE));
const editJeep = (phone, fields) => edit(phone, (editor) => editor.update('vehicle', jeepId, fields));
const newPhone = () => steppedPhone(accountId, memoryDevice());

async function onServer(entity, parentId) {
  const phone = newPhone();
  await phone.exchangeRows(api);
  return phone.store.list(entity, parentId);
}

beforeEach(async () => {
  accountId = await server.newAccount();
  api = createApi(server.transportFor(accountId), { token: () => null });
  [first, second] = [newPhone(), newPhone()];
  jeepId = await addVehicle(first);
  await sync(second);
  backup = await server.backUp();
});

it('gets back the vehicles, rows, photos and deletes that came after the backup', async () => {
  const ramId = await addVehicle(first, { vin: CANNED_VINS.ram2011 });
  const photoId = await first.store.addPhoto('receiptPhoto', await addRecord(first, ramId), Uint8Array.of(7), PHOTO);
  await edit(first, (editor) => editor.remove(jeepId));
  const before = await first.store.list('vehicle');
  await server.restore(backup);
  await sync(second, first, second);
  expect(await second.store.list('vehicle')).toEqual(before);
  expect(await second.store.files.read(photoId)).toEqual(Uint8Array.of(7));
});

it.each([
  ['the newer phone returns first', () => [second, first]],
  ['the older phone returns first', () => [first, second]],
])('keeps the latest edit of each field when %s', async (_name, order) => {
  await editJeep(first, { nickname: 'Older', plate: 'LOST', color: 'Red' });
  await editJeep(second, { nickname: 'Newer' });
  await server.restore(backup);
  const third = newPhone();
  await sync(third);
  await editJeep(third, { plate: 'SINCE' });
  await sync(...order());
  expect(await onServer('vehicle')).toMatchObject([{ nickname: 'Newer', plate: 'SINCE', color: 'Red' }]);
});

it('merges a row with a fixed id that was made before the restore and again after it', async () => {
  await edit(first, (editor) => editor.create('driver', null, { name: 'Before' }, DRIVER_ROW_ID));
  await server.restore(backup);
  await edit(second, (editor) => editor.create('driver', null, { phone: '555-0100' }, DRIVER_ROW_ID));
  await sync(first);
  expect(await onServer('driver')).toMatchObject([{ name: 'Before', phone: '555-0100' }]);
});

it('gets the bytes of a photo whose row was in the backup without them', async () => {
  const photoId = await first.store.addPhoto('receiptPhoto', await addRecord(first, jeepId), Uint8Array.of(7), PHOTO);
  await first.exchangeRows(api);
  const withoutBytes = await server.backUp();
  await sync(first, second);
  await server.restore(withoutBytes);
  await sync(second);
  expect(await api.downloadFile({ params: { id: photoId } })).toEqual(Uint8Array.of(7));
});

it('moves rows and unsent work to the vehicle that has the same VIN now', async () => {
  const lostId = await addVehicle(first, { vin: CANNED_VINS.ram2011, nickname: 'Lost' });
  await edit(first, (editor) => editor.update('vehicle', lostId, { plate: 'KEPT' }));
  await addRecord(first, lostId);
  await server.restore(backup);
  const againId = await addVehicle(second, { vin: CANNED_VINS.ram2011, nickname: 'Again' });
  await edit(first, (editor) => editor.create('record', lostId, { ...OIL_CHANGE, odometer: 40_000 }));
  await sync(second);
  for (const { store } of [first, second]) {
    const vehicle = await store.get('vehicle', againId);
    expect(vehicle).toMatchObject({ nickname: 'Again', plate: 'KEPT' });
    expect([(await store.list('vehicle')).length, (await store.list('record', againId)).length]).toEqual([2, 2]);
    expect((await readOdometer(store, vehicle)).value).toBe(40_000);
    expect(await readSyncProgress(store)).toMatchObject({ unsent: 0, notSynced: 0 });
  }
});

it('loses nothing in two restores in a row, with one phone away for both', async () => {
  await editJeep(first, { nickname: 'First epoch', color: 'Red' });
  await server.restore(backup);
  await editJeep(second, { nickname: 'Second epoch' });
  await server.restore(backup);
  await sync(first, second);
  expect(await onServer('vehicle')).toMatchObject([{ nickname: 'Second epoch', color: 'Red' }]);
});

it('asks for offers when a cursor is past the counter, as after a restore by another tool', async () => {
  const { epoch } = await api.sync({ body: {} });
  const recordId = await addRecord(first, jeepId);
  await server.restore(backup);
  await server.context.db.updateTable('installation').set({ value: epoch }).where('key', '=', 'epoch').execute();
  await sync(first);
  expect(await onServer('record')).toMatchObject([{ id: recordId }]);
});

it("holds a dealer's record that the server lost, and the owner can keep it as their own", async () => {
  const record = { id: crypto.randomUUID(), entity: 'record', parentId: jeepId };
  const fields = { ...OIL_CHANGE, source: 'dealer' };
  await writeAccount(server.context, accountId, (writer) => writer.put({ ...record, fields }));
  await sync(first);
  await server.restore(backup);
  await sync(first);
  const held = await listNotSynced(first.store);
  expect([held, await onServer('record')]).toMatchObject([[{ reason: 'readOnly', rows: [{ fields }] }], []]);
  await retryNotSynced(first.store, held[0]);
  await sync(first);
  expect(await onServer('record')).toMatchObject([{ ...OIL_CHANGE, source: 'user' }]);
});

it('takes no unsupported vehicle, false model, booking or changed VIN from an offer', async () => {
  const { epoch } = await api.sync({ body: {} });
  const jeep = await first.store.get('vehicle', jeepId);
  const offer = (entity, parentId, fields, id = crypto.randomUUID()) => ({ id, entity, parentId, fields });
  const booking = { dealerId: 'd', slotStart: PHOTO.takenAt, serviceTypes: [], status: 'confirmed' };
  const rows = [
    offer('vehicle', null, { ...jeep, vin: CANNED_VINS.dodge2009 }),
    offer('vehicle', null, { ...jeep, vin: 'not a VIN' }),
    offer('booking', jeepId, booking),
    offer('vehicle', null, { ...jeep, vin: CANNED_VINS.ram2011, model: 'Viper' }),
    { ...offer('vehicle', null, { ...jeep, vin: CANNED_VINS.dodge2009 }, jeepId), stamps: '{"vin":999999999999999}' },
    { ...offer('vehicle', null, { ...jeep, nickname: 'Spoiled' }, jeepId), stamps: '[' },
  ];
  const { outcomes } = await api.offerRows({ body: { epoch, rows } });
  expect(outcomes.flatMap(({ refusal }) => refusal?.reason ?? [])).toEqual(['invalid', 'invalid', 'readOnly']);
  const vehicles = (await onServer('vehicle')).sort((a, b) => b.year - a.year);
  expect(vehicles).toMatchObject([jeep, { year: 2011, make: 'Ram', model: '1500' }]);
});

it('notices a rollback by another tool even when the counter has passed the cursor again', async () => {
  const rollBack = await server.savePoint();
  const lostId = await addRecord(first, jeepId);
  await rollBack();
  const ids = [lostId, await addRecord(second, jeepId), await addRecord(second, jeepId)];
  await sync(first, second);
  for (const { store } of [first, second]) {
    expect((await store.list('record')).map(({ id }) => id).sort()).toEqual(ids.sort());
  }
});

it('notices a second rollback that comes while the phone is offering its rows', async () => {
  const rollBack = await server.savePoint();
  const recordId = await addRecord(first, jeepId);
  await editJeep(first, { color: 'Red' });
  await rollBack();
  let offers = 0;
  const offerRows = (input) => api.offerRows(input).then((reply) => (offers++ ? reply : rollBack().then(() => reply)));
  await first.exchangeRows({ ...api, offerRows });
  expect([await onServer('vehicle'), await onServer('record')]).toMatchObject([[{ color: 'Red' }], [{ id: recordId }]]);
});

it('sends a photo again when a rollback took only its bytes', async () => {
  const photoId = await first.store.addPhoto('receiptPhoto', await addRecord(first, jeepId), Uint8Array.of(7), PHOTO);
  await first.exchangeRows(api);
  const rollBack = await server.savePoint();
  await first.moveFiles(api);
  await rollBack();
  await sync(first, second);
  expect(await second.store.files.read(photoId)).toEqual(Uint8Array.of(7));
});

it('merges nested edits from before and after a restore, and holds the witness for whom there is no room', async () => {
  const witnesses = Array.from({ length: 9 }, (_, at) => ({ id: `w${at}` }));
  const id = await edit(first, (it) => it.create('accidentReport', jeepId, { occurredAt: PHOTO.takenAt, witnesses }));
  const withReport = await server.backUp();
  const editReport = (phone, fields) => edit(phone, (editor) => editor.update('accidentReport', id, fields));
  await editReport(first, { 'police/badge': '41', 'witnesses/lost': { id: 'lost', name: 'Cyclist' } });
  await server.restore(withReport);
  await sync(second);
  await editReport(second, { 'police/officer': 'On duty', 'witnesses/since': { id: 'since' } });
  await sync(first);
  const [report] = await onServer('accidentReport');
  expect([report.police, report.witnesses.at(-1).id]).toMatchObject([{ badge: '41', officer: 'On duty' }, 'since']);
  expect(await listNotSynced(first.store)).toMatchObject([{ fields: { 'witnesses/lost': { name: 'Cyclist' } } }]);
});

it('takes the rows of a phone that has been away for longer than marks are kept', async () => {
  const counters = server.context.db.updateTable('syncCounters').where('accountId', '=', accountId);
  await counters.set({ counter: MARKS_KEPT + 10 }).execute();
  await addRecord(second, jeepId);
  const marks = server.context.db.selectFrom('syncMarks').select('version').where('accountId', '=', accountId);
  expect(await marks.execute()).toEqual([{ version: MARKS_KEPT + 11 }]);
  await addRecord(first, jeepId);
  expect([await first.store.list('record'), await listNotSynced(first.store)]).toMatchObject([{ length: 2 }, []]);
});
