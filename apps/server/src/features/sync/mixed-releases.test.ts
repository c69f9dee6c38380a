import { listNotSynced, readHistoryPage, readOdometer, readSyncProgress, retryNotSynced } from '@companion/client';
import { memoryDevice, testVehicle } from '@companion/client/testing';
import { SYNC_PROTOCOL } from '@companion/domain';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { apiOf, loadLaterRelease, TODAY } from './testing/releases.ts';
import { OIL_CHANGE, PHOTO, startSyncServer } from './testing/sync-server.ts';

const REPORT = { occurredAt: PHOTO.takenAt };
let server, later, instances, accountId, older, newer, vehicleId;

beforeAll(async () => {
  server = await startSyncServer();
  const strict = await loadLaterRelease({ OLDEST_SYNC_PROTOCOL: SYNC_PROTOCOL + 1 });
  later = await loadLaterRelease();
  instances = {
    today: server.app,
    later: await later.buildServer(server.context),
    strict: await strict.buildServer(server.context),
  };
});
afterAll(() => Promise.all([instances.later.close(), instances.strict.close()]).then(() => server.close()));

function phoneOf(release, device = memoryDevice()) {
  const { store, exchangeRows, moveFiles } = release.testing.steppedPhone(accountId, device);
  async function sync(instance = 'later') {
    const api = apiOf(release, server.transportFor(accountId, instances[instance]));
    await exchangeRows(api);
    await moveFiles(api);
  }
  const create = (entity, fields, parentId = vehicleId) => store.edit((it) => it.create(entity, parentId, fields));
  const update = (entity, id, fields) => store.edit((it) => it.update(entity, id, fields));
  return { store, device, sync, create, update };
}

const stored = async (id) => (await server.rowsOf(accountId)).find((row) => row.id === id)?.fields;

beforeEach(async () => {
  accountId = await server.newAccount();
  vehicleId = (await apiOf(TODAY, server.transportFor(accountId)).addVehicle({ body: testVehicle() })).id;
  [older, newer] = [phoneOf(TODAY), phoneOf(later)];
  await older.sync();
  await newer.sync();
});

it('lists all that an older phone can read, and counts the rest', async () => {
  await newer.create('roadsideRequest', { type: 'tow', createdAt: PHOTO.takenAt });
  await newer.create('roadsideRequest', { type: 'charge', createdAt: PHOTO.takenAt });
  await newer.create('record', { ...OIL_CHANGE, notes: 'n'.repeat(2_000) });
  await newer.create('record', { ...OIL_CHANGE, date: '2026-04-01', odometer: null });
  await newer.create('paper', { title: 'Registration' });
  await newer.sync();
  await older.sync();
  expect(await older.store.list('roadsideRequest', vehicleId)).toMatchObject([{ type: 'tow' }]);
  expect((await readHistoryPage(older.store, vehicleId)).records).toMatchObject([{ notes: 'n'.repeat(2_000) }]);
  expect((await readOdometer(older.store, { id: vehicleId, odometerUnit: 'mi' })).value).toBe(30_100);
  expect(await readSyncProgress(older.store)).toMatchObject({ notUnderstood: 4, mustUpdate: false });

  const updated = phoneOf(later, older.device);
  expect(await updated.store.list('roadsideRequest', vehicleId)).toHaveLength(2);
  expect((await later.client.readSyncProgress(updated.store)).notUnderstood).toBe(0);
});

it.each(['later', 'today'])("keeps a later release's values through an older phone and the %s server", async (via) => {
  const witnesses = [{ id: 'w', name: 'First', email: 'w@example.com' }];
  const given = { ...REPORT, status: 'settled', otherParty: { email: 'o@example.com' }, witnesses };
  const id = await newer.create('accidentReport', given);
  await newer.update('vehicle', vehicleId, { engine: 'V6' });
  await newer.sync();
  await older.sync(via);
  const seen = await older.store.get('accidentReport', id);
  const otherParty = { ...seen.otherParty, phone: '555-0100' };
  await older.update('accidentReport', id, { otherParty, witnesses: [{ ...seen.witnesses[0], phone: '555-0101' }] });
  await older.update('vehicle', vehicleId, { color: 'Red' });
  const expected = {
    status: 'settled',
    otherParty: { email: 'o@example.com', phone: '555-0100' },
    witnesses: [{ ...witnesses[0], phone: '555-0101' }],
  };
  expect(await phoneOf(later, older.device).store.get('accidentReport', id)).toMatchObject(expected);
  await older.sync(via);
  expect([await stored(id), await stored(vehicleId)]).toMatchObject([expected, { engine: 'V6', color: 'Red' }]);
});

it('goes on after a refusal whose reason it does not know', async () => {
  await older.update('vehicle', vehicleId, { color: 'Red' });
  await older.update('vehicle', vehicleId, { plate: 'NEXT' });
  const refused = await (
    await older.store.db()
  )
    .selectFrom('outbox')
    .select('id')
    .orderBy('position')
    .executeTakeFirst();
  const refusal = JSON.stringify({ reason: 'sold', detail: 'This vehicle was sold.' });
  const receipt = { accountId, changeId: refused.id, place: 1, refusal };
  await server.context.db.insertInto('changeReceipts').values(receipt).execute();
  await older.sync('today');
  expect(await listNotSynced(older.store)).toMatchObject([{ reason: 'sold', fields: { color: 'Red' } }]);
  expect(await stored(vehicleId)).toMatchObject({ color: '', plate: 'NEXT' });
});

it('has the photos of an entity that it did not know, once it is updated', async () => {
  const paperId = await newer.create('paper', { title: 'Registration' });
  const photoId = await newer.store.addPhoto('paperPhoto', paperId, Uint8Array.of(7), PHOTO);
  await newer.sync();
  await older.sync();
  await older.store.sweepFiles();
  expect(await phoneOf(later, older.device).store.files.read(photoId)).toEqual(Uint8Array.of(7));
});

it("erases a later release's children and files with their parent, on an older server too", async () => {
  const recordId = await newer.create('record', OIL_CHANGE);
  await newer.create('photoNote', {}, await newer.store.addPhoto('receiptPhoto', recordId, Uint8Array.of(7), PHOTO));
  await newer.store.addPhoto('paperPhoto', await newer.create('paper', {}), Uint8Array.of(8), PHOTO);
  await newer.sync();
  await older.store.edit((editor) => editor.remove(vehicleId));
  await older.sync('today');
  expect((await server.rowsOf(accountId)).filter(({ fields }) => fields)).toEqual([]);
  const files = server.context.db.selectFrom('ownerFiles').select('rowId').where('accountId', '=', accountId);
  expect(await files.execute()).toEqual([]);
});

it('makes a later phone wait for the server, and refuses nothing', async () => {
  const id = await newer.create('roadsideRequest', { type: 'charge', createdAt: PHOTO.takenAt });
  await expect(newer.sync('today')).rejects.toMatchObject({ kind: 'server', status: 503 });
  expect(await later.client.readSyncProgress(newer.store)).toMatchObject({ unsent: 1, notSynced: 0 });
  await newer.sync();
  expect(await stored(id)).toMatchObject({ type: 'charge' });
});

it('sends no change to a server that gives no mark, as that of 0.2.0 does not', async () => {
  const { store, exchangeRows } = TODAY.testing.steppedPhone(accountId, memoryDevice());
  await store.edit((editor) => editor.create('driver', null, { ownRoadsideName: 'Motor club' }));
  const sent = [];
  const api = apiOf(TODAY, async (_name, { body }) => {
    sent.push(...body.changes);
    return { epoch: '0.a', restored: false, cursor: 0, latest: 0, outcomes: [], rows: [] };
  });
  await expect(exchangeRows(api)).rejects.toThrow('mark');
  expect([sent, await readSyncProgress(store)]).toMatchObject([[], { unsent: 1, notSynced: 0 }]);
});

it('tells a phone that is too old to update, and sends its whole outbox afterwards', async () => {
  const first = await older.create('record', OIL_CHANGE);
  await expect(older.sync('strict')).rejects.toMatchObject({ status: 426 });
  const second = await older.create('accidentReport', { ...REPORT, description: 'Still works' });
  expect(await readSyncProgress(older.store)).toMatchObject({ mustUpdate: true, unsent: 2, notSynced: 0 });

  const updated = phoneOf(later, older.device);
  expect((await later.client.readSyncProgress(updated.store)).mustUpdate).toBe(false);
  await updated.sync('strict');
  expect([await stored(first), await stored(second)]).toMatchObject([OIL_CHANGE, { description: 'Still works' }]);
});

it("lets an older phone give a later release's rows back, but not to an older server", async () => {
  const rollBack = await server.savePoint();
  const paperId = await newer.create('paper', { title: 'Registration' });
  const photoId = await newer.store.addPhoto('paperPhoto', paperId, Uint8Array.of(7), PHOTO);
  await newer.update('vehicle', vehicleId, { engine: 'V6' });
  await newer.sync();
  await older.sync();
  await rollBack();
  await expect(older.sync('today')).rejects.toMatchObject({ status: 503 });
  await older.sync();
  const third = phoneOf(later);
  await third.sync();
  expect([await stored(paperId), await stored(vehicleId)]).toMatchObject([{ title: 'Registration' }, { engine: 'V6' }]);
  expect(await third.store.files.read(photoId)).toEqual(Uint8Array.of(7));
});

it('makes no copy on an older phone that would leave part of a row behind', async () => {
  const id = await newer.create('record', { ...OIL_CHANGE, mechanic: 'Night shift' });
  await newer.sync();
  await older.sync();
  await older.update('record', id, { notes: 'Synthetic' });
  await newer.store.edit((editor) => editor.remove(id));
  await newer.sync();
  await older.sync();
  const [held] = await listNotSynced(older.store);
  await expect(retryNotSynced(older.store, held)).rejects.toThrow('Update the app, then retry.');
  const updated = phoneOf(later, older.device);
  await later.client.retryNotSynced(updated.store, held);
  expect(await updated.store.list('record')).toMatchObject([{ mechanic: 'Night shift', notes: 'Synthetic' }]);
});
