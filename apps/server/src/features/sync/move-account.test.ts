import {
  adjustScheduleItem,
  confirmSynced,
  createApi,
  fetchAccountDetails,
  httpTransport,
  listNotSynced,
  offlineFailure,
  readSyncProgress,
  retryNotSynced,
  SessionKeeper,
  subjectRowId,
} from '@companion/client';
import { addTestVehicle, CANNED_VINS, memoryDevice, steppedPhone } from '@companion/client/testing';
import { DRIVER_ROW_ID, SIGN_IN_PAGE_PATH } from '@companion/domain';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { grantFromPage, newTestAccount, startTestServer } from '../../testing/index.ts';
import { writeAccount } from './index.ts';
import { OIL_CHANGE, PHOTO } from './testing/sync-server.ts';

let server, http, device, keeper, view, blocked, oldId, oldOwner, jeepId;

beforeAll(async () => {
  server = await startTestServer({ environment: { RATE_LIMIT_SCALE: '1000' } });
  http = httpTransport(await server.app.listen({ host: '127.0.0.1', port: 0 }));
});
afterAll(() => server.close());

async function launch() {
  await keeper?.close();
  const transport = async (name, ...rest) =>
    (await blocked(name)) ? Promise.reject(offlineFailure()) : http(name, ...rest);
  keeper = new SessionKeeper({ ...device, device, transport, onChange: (next) => (view = next) });
  await keeper.restore();
}

async function signIn(path, owner) {
  await keeper.signIn(await grantFromPage(server.app, path, owner));
  await fetchAccountDetails(view.account);
  await view.account.syncRows();
}

const signUp = (owner = newTestAccount()) => signIn('/auth/create-account', owner);
const edit = (work) => view.account.store.edit(work);
const addRecord = (vehicleId, notes) => edit((editor) => editor.create('record', vehicleId, { ...OIL_CHANGE, notes }));
const addReceipt = (recordId, byte) =>
  view.account.store.addPhoto('receiptPhoto', recordId, Uint8Array.of(byte), PHOTO);
const saveDriver = (fields) => edit((editor) => editor.create('driver', null, fields, DRIVER_ROW_ID));
const notesOn = async (store, id) => (await store.list('record', id)).map(({ notes }) => notes).sort();

async function savePolicy(vehicleId, fields) {
  const id = await subjectRowId(device, 'insurancePolicy', vehicleId, {});
  return edit((editor) => editor.create('insurancePolicy', vehicleId, fields, id));
}

async function settle(unsent = 0) {
  expect(await confirmSynced(view.account, 20_000)).toBe(true);
  await expect.poll(async () => (await readSyncProgress(view.account.store)).unsent).toBe(unsent);
}

/** What a restore from an older backup does to an account, when the replaced database is lost. */
async function loseAccount() {
  await server.context.db.deleteFrom('users').where('id', '=', oldId).execute();
  // A call that was under way just then gets a plain 401, and only the next catch-up learns why.
  await expect.poll(() => keeper.catchUp().then(() => view.unknownAccountIds)).toEqual([oldId]);
}

async function onNewPhone() {
  const token = await device.tokenSlot.read();
  const api = createApi(http, { token: () => token });
  const phone = steppedPhone(view.account.id, memoryDevice());
  await phone.exchangeRows(api);
  await phone.moveFiles(api);
  return phone.store;
}

beforeEach(async () => {
  [device, blocked, oldOwner] = [memoryDevice(), () => false, newTestAccount()];
  await launch();
  await signUp(oldOwner);
  oldId = view.account.id;
  jeepId = await addTestVehicle(view.account);
});
afterEach(() => keeper.close());

it('moves rows, photos, unsent edits, drafts, downloads and Not synced items, and then wipes the old account', async () => {
  const syncedPhoto = await addReceipt(await addRecord(jeepId, 'Synced'), 1);
  const ramId = await addTestVehicle(view.account, { vin: CANNED_VINS.ram2011, nickname: 'Truck' });
  const deletedId = await addRecord(jeepId, 'Deleted with no signal');
  await settle();
  blocked = () => true;
  const heldPhoto = await addReceipt(await addRecord(ramId, 'Held'), 2);
  await writeAccount(server.context, oldId, (writer) => writer.erase({ id: ramId, entity: 'vehicle', parentId: null }));
  blocked = () => false;
  await settle();
  await loseAccount();
  const unsentPhoto = await addReceipt(await addRecord(jeepId, 'Unsent'), 3);
  await edit((editor) => editor.remove(deletedId));
  await edit((editor) => editor.update('vehicle', jeepId, { plate: 'UNSENT' }));
  await saveDriver({ name: 'Driver' });
  const draftId = await edit((editor) => editor.create('accidentReport', null, { occurredAt: PHOTO.takenAt }));
  const draftPhoto = await view.account.store.addPhoto('accidentPhoto', draftId, Uint8Array.of(4), PHOTO);
  await view.account.store.keep(draftId, 'typing', 'Half a sentence');
  await view.account.store.files.write(`${jeepId}.manual.pdf`, Uint8Array.of(5));

  await signUp();
  const details = { email: oldOwner.email };
  expect(await keeper.otherAccounts()).toMatchObject([{ id: oldId, garage: { details, nicknames: ['Daily'] } }]);
  await keeper.moveOtherAccount(oldId);
  await view.account.syncRows();
  const { store } = view.account;
  await expect.poll(async () => (await readSyncProgress(store)).unsent).toBe(2);
  expect([device.databases.has(oldId), device.shelves.get(oldId).size]).toEqual([false, 0]);
  expect(await keeper.otherAccounts()).toEqual([]);
  expect((await store.kept(draftId, 'typing', z.string())).value).toBe('Half a sentence');
  expect(await store.files.read(`${jeepId}.manual.pdf`)).toEqual(Uint8Array.of(5));
  const held = await listNotSynced(store);
  expect(held).toMatchObject([{ rows: [{ fields: { notes: 'Held' } }, { id: heldPhoto }] }]);
  expect(await store.files.read(heldPhoto)).toEqual(Uint8Array.of(2));

  await edit((editor) => editor.attach(draftId, jeepId));
  await settle();
  const other = await onNewPhone();
  expect(await other.list('vehicle')).toMatchObject([{ id: jeepId, plate: 'UNSENT' }]);
  expect(await notesOn(other, jeepId)).toEqual(['Synced', 'Unsent']);
  expect(await other.list('driver')).toMatchObject([{ name: 'Driver' }]);
  const photos = await Promise.all([syncedPhoto, unsentPhoto, draftPhoto].map((id) => other.files.read(id)));
  expect(photos.map(([byte]) => byte)).toEqual([1, 3, 4]);
});

it('ends with one vehicle, policy, schedule item and driver where both accounts had one, and loses no value', async () => {
  await addRecord(jeepId, 'Old account');
  await edit((editor) => editor.update('vehicle', jeepId, { plate: 'OLD' }));
  const policyId = await savePolicy(jeepId, { insurer: 'Old insurer', policyNumber: '1' });
  const cardId = await view.account.store.addPhoto('insuranceCard', policyId, Uint8Array.of(6), PHOTO);
  await adjustScheduleItem(view.account.store, { id: jeepId }, 'oil_change', { enabled: false });
  await saveDriver({ phone: '313-555-0142' });
  await loseAccount();
  await signUp();
  const twinId = await addTestVehicle(view.account, { nickname: 'Twin' });
  await addRecord(twinId, 'New account');
  await savePolicy(twinId, { insurer: 'New insurer' });
  await saveDriver({ name: 'Driver' });

  await keeper.moveOtherAccount(oldId);
  await settle();
  const { store } = view.account;
  await adjustScheduleItem(store, { id: twinId }, 'oil_change', { enabled: true });
  await settle();
  const other = await onNewPhone();
  expect(await other.list('vehicle')).toMatchObject([{ id: twinId, nickname: 'Twin', plate: 'OLD' }]);
  expect(await notesOn(other, twinId)).toEqual(['New account', 'Old account']);
  expect(await other.list('insurancePolicy')).toMatchObject([{ insurer: 'New insurer', policyNumber: '' }]);
  expect(await other.files.read(cardId)).toEqual(Uint8Array.of(6));
  expect(await other.list('scheduleChoice')).toMatchObject([{ parentId: twinId, enabled: true }]);
  expect(await other.list('driver')).toMatchObject([{ name: 'Driver', phone: '313-555-0142' }]);

  const held = await listNotSynced(store);
  expect(held).toHaveLength(2);
  for (const item of held) await retryNotSynced(store, item);
  await settle();
  const after = await onNewPhone();
  expect(await after.list('vehicle')).toMatchObject([{ nickname: 'Daily' }]);
  expect(await after.list('insurancePolicy')).toMatchObject([{ insurer: 'Old insurer', policyNumber: '1' }]);
});

it("keeps a guest's garage for the account that they create, and ends the guest's session", async () => {
  await keeper.signOut();
  await signIn('/auth/guest');
  const [guestId, guestToken] = [view.account.id, await device.tokenSlot.read()];
  const photoId = await addReceipt(await addRecord(await addTestVehicle(view.account), 'As a guest'), 7);
  await signUp();
  await keeper.moveOtherAccount(guestId);
  await settle();
  const other = await onNewPhone();
  expect([await notesOn(other), await other.files.read(photoId)]).toEqual([['As a guest'], Uint8Array.of(7)]);
  expect((await server.withToken(guestToken).call('GET', '/account')).statusCode).toBe(401);
});

it("keeps a guest signed in when the new account's token could not be saved", async () => {
  await keeper.signOut();
  await signIn('/auth/guest');
  const guest = server.withToken(await device.tokenSlot.read());
  vi.spyOn(device.tokenSlot, 'write').mockRejectedValueOnce(new Error('Locked'));
  await expect(signUp()).rejects.toThrow('Locked');
  await keeper.catchUp();
  expect((await guest.call('GET', '/account')).statusCode).toBe(200);
});

it('shows and moves nothing of an account that someone can still sign in to', async () => {
  await server.context.db.deleteFrom('sessions').where('userId', '=', oldId).execute();
  await addRecord(jeepId, 'Unsent');
  await expect.poll(() => view.signedIn).toBe(false);
  await signUp();
  await keeper.catchUp();
  expect(await keeper.otherAccounts()).toMatchObject([{ id: oldId, isStranded: false, garage: null }]);
  await expect(keeper.moveOtherAccount(oldId)).rejects.toThrow('The server has that account');
  expect(await view.account.store.list('vehicle')).toEqual([]);

  await signIn(SIGN_IN_PAGE_PATH, oldOwner);
  expect(await notesOn(await onNewPhone())).toEqual(['Unsent']);
});

it('takes the same email as the sign that an account is lost, when the phone has no token to ask with', async () => {
  await server.context.db.deleteFrom('users').where('id', '=', oldId).execute();
  await device.tokenSlot.write(null);
  await launch();
  await signUp();
  expect(await keeper.otherAccounts()).toMatchObject([{ garage: null }]);
  await keeper.signOut();
  await signUp(oldOwner);
  expect(await keeper.otherAccounts()).toMatchObject([{ garage: { nicknames: ['Daily'] } }]);
});

it('stays on offer after a restart with no signal, and moves nothing without one', async () => {
  await loseAccount();
  await signUp();
  blocked = () => true;
  await launch();
  await expect(keeper.moveOtherAccount(oldId)).rejects.toMatchObject({ kind: 'offline' });
  expect(await keeper.otherAccounts()).toMatchObject([{ garage: { nicknames: ['Daily'] } }]);
});

it("counts the photos that never reached this phone and the dealer's entries, and makes no row for a missing photo", async () => {
  const photoId = await addReceipt(await addRecord(jeepId, 'Mine'), 8);
  const fields = { ...OIL_CHANGE, notes: 'Dealer', costCents: null, performedBy: '', source: 'dealer' };
  const dealers = { id: crypto.randomUUID(), entity: 'record', parentId: jeepId, fields };
  await writeAccount(server.context, oldId, (writer) => writer.put(dealers));
  await settle();
  await view.account.store.files.remove(photoId);
  await loseAccount();
  await signUp();
  expect(await keeper.otherAccounts()).toMatchObject([{ garage: { missingPhotos: 1, dealersEntries: 1 } }]);
  await keeper.moveOtherAccount(oldId);
  await settle();
  expect(await listNotSynced(view.account.store)).toMatchObject([{ rowId: dealers.id }]);
  const other = await onNewPhone();
  expect([await notesOn(other), await other.list('receiptPhoto')]).toEqual([['Mine'], []]);
});

const killed = () => Promise.reject(new Error('Killed'));

it.each([
  ['a double tap', () => Promise.all([keeper.moveOtherAccount(oldId), keeper.moveOtherAccount(oldId)])],
  [
    'a restart among the files',
    async () => {
      const { files } = view.account.store;
      vi.spyOn(files, 'write').mockImplementationOnce(files.write.bind({})).mockImplementationOnce(killed);
      await expect(keeper.moveOtherAccount(oldId)).rejects.toThrow('Killed');
      expect(device.shelves.get(oldId).size).toBe(2);
    },
  ],
  [
    'a restart just after the copy',
    async () => {
      const { store } = view.account;
      const save = store.edit.bind(store);
      vi.spyOn(store, 'edit').mockImplementationOnce((work) => save(work).then(killed));
      await expect(keeper.moveOtherAccount(oldId)).rejects.toThrow('Killed');
    },
  ],
  [
    'a restart during the wipe',
    async () => {
      vi.spyOn(device, 'deleteDatabase').mockImplementationOnce(killed);
      await expect(keeper.moveOtherAccount(oldId)).rejects.toThrow('Killed');
    },
  ],
  [
    'a signal lost before the offers',
    async () => {
      blocked = (name) => name === 'offerRows';
      await keeper.moveOtherAccount(oldId);
      expect(await confirmSynced(view.account)).toBe(false);
      expect(await notesOn(view.account.store)).toEqual(['Once']);
    },
  ],
])('moves everything once, through %s', async (_case, interrupt) => {
  const recordId = await addRecord(jeepId, 'Once');
  const photoIds = [await addReceipt(recordId, 1), await addReceipt(recordId, 2)];
  await loseAccount();
  await signUp();
  await addTestVehicle(view.account, { nickname: 'Twin' });
  await interrupt();
  blocked = () => false;
  await launch();
  await keeper.catchUp();
  await keeper.moveOtherAccount(oldId);
  await settle();
  expect(await listNotSynced(view.account.store)).toMatchObject([{ fields: { nickname: 'Daily' } }]);
  const other = await onNewPhone();
  expect([await notesOn(other), (await other.files.list()).sort()]).toEqual([['Once'], photoIds.sort()]);
  expect([await keeper.otherAccounts(), device.databases.has(oldId)]).toEqual([[], false]);
});

it('holds moved records whose vehicle another phone deleted before they were sent', async () => {
  await addRecord(jeepId, 'Only copy');
  await loseAccount();
  await signUp();
  const twinId = await addTestVehicle(view.account, { nickname: 'Twin' });
  blocked = (name) => name === 'offerRows';
  await keeper.moveOtherAccount(oldId);
  const twin = { id: twinId, entity: 'vehicle', parentId: null };
  await writeAccount(server.context, view.account.id, (writer) => writer.erase(twin));
  blocked = () => false;
  await settle();
  const held = (await listNotSynced(view.account.store)).flatMap(({ rows }) => rows);
  expect(held.map(({ fields }) => fields.notes)).toContain('Only copy');
});

it('offers a moved vehicle before an edit to it, though a slow sync was already under way', async () => {
  await addReceipt(await addRecord(jeepId, 'Moved'), 1);
  await loseAccount();
  await signUp();
  const { store, requestSync } = view.account;
  const { write } = store.files;
  const [sent, answered] = [Promise.withResolvers(), Promise.withResolvers()];
  vi.spyOn(store.files, 'write').mockImplementationOnce(async (...file) => {
    blocked = (name) => name === 'sync' && (sent.resolve(), answered.promise);
    requestSync();
    await sent.promise;
    return write(...file);
  });
  await keeper.moveOtherAccount(oldId);
  await edit((editor) => editor.update('vehicle', jeepId, { plate: 'AT ONCE' }));
  answered.resolve(false);
  await settle();
  expect(await listNotSynced(store)).toEqual([]);
  expect(await (await onNewPhone()).list('vehicle')).toMatchObject([{ plate: 'AT ONCE' }]);
});

it("adds only a second phone's own work, when both of the lost account's phones move", async () => {
  await addRecord(jeepId, 'On both');
  await settle();
  const [first, second] = [device, (device = memoryDevice())];
  await launch();
  await signIn(SIGN_IN_PAGE_PATH, oldOwner);
  await loseAccount();
  await addRecord(jeepId, 'Second only');
  const owner = newTestAccount();
  for (const phone of [first, second]) {
    device = phone;
    await launch();
    await signIn(phone === first ? '/auth/create-account' : SIGN_IN_PAGE_PATH, owner);
    await keeper.moveOtherAccount(oldId);
    await settle();
  }
  const other = await onNewPhone();
  expect([await notesOn(other), await listNotSynced(view.account.store)]).toEqual([['On both', 'Second only'], []]);
  expect(await other.list('reading')).toHaveLength(1);
});

it("keeps both phones' edits to one report, and unsent work under a record that was deleted after the first move", async () => {
  const recordId = await addRecord(jeepId, 'Deleted later');
  const reportId = await edit((editor) => editor.create('accidentReport', jeepId, { occurredAt: PHOTO.takenAt }));
  const editReport = (fields) => edit((editor) => editor.update('accidentReport', reportId, fields));
  await settle();
  const [first, second] = [device, (device = memoryDevice())];
  await launch();
  await signIn(SIGN_IN_PAGE_PATH, oldOwner);
  await loseAccount();
  await editReport({ witnesses: [{ name: 'Second' }] });
  const photoId = await addReceipt(recordId, 9);

  const owner = newTestAccount();
  device = first;
  await launch();
  await editReport({ witnesses: [{ name: 'First' }] });
  await signUp(owner);
  await keeper.moveOtherAccount(oldId);
  await settle();
  await edit((editor) => editor.remove(recordId));
  await settle();
  device = second;
  await launch();
  await signIn(SIGN_IN_PAGE_PATH, owner);
  await keeper.moveOtherAccount(oldId);
  await settle();
  const other = await onNewPhone();
  const { witnesses } = await other.get('accidentReport', reportId);
  expect(witnesses.map(({ name }) => name).sort()).toEqual(['First', 'Second']);
  expect([await notesOn(other), await other.files.read(photoId)]).toEqual([['Deleted later'], Uint8Array.of(9)]);
});

it("lets an edit made after the move win a later restore, though the old account's counter was far ahead", async () => {
  for (let count = 0; count < 30; count++)
    await edit((editor) => editor.update('vehicle', jeepId, { plate: `${count}` }));
  await settle();
  await loseAccount();
  await signUp();
  await keeper.moveOtherAccount(oldId);
  await settle();
  const { db } = server.context;
  const backedUp = await db
    .selectFrom('ownerRows')
    .selectAll()
    .where('accountId', '=', view.account.id)
    .where('id', '=', jeepId)
    .executeTakeFirst();
  await edit((editor) => editor.update('vehicle', jeepId, { plate: 'LATER' }));
  await settle();
  await db
    .updateTable('ownerRows')
    .set(backedUp)
    .where('accountId', '=', view.account.id)
    .where('id', '=', jeepId)
    .execute();
  await db
    .updateTable('installation')
    .set({ value: `1.${crypto.randomUUID()}` })
    .where('key', '=', 'epoch')
    .execute();
  await settle();
  expect(await (await onNewPhone()).list('vehicle')).toMatchObject([{ plate: 'LATER' }]);
});

it('ends a session that was left with no signal, and not the one that the same account began since', async () => {
  const earlier = server.withToken(await device.tokenSlot.read());
  blocked = (name) => name === 'endSession';
  await keeper.signOut();
  await signIn(SIGN_IN_PAGE_PATH, oldOwner);
  expect((await earlier.call('GET', '/account')).statusCode).toBe(200);
  blocked = () => false;
  await launch();
  await keeper.catchUp();
  expect((await earlier.call('GET', '/account')).statusCode).toBe(401);
  await settle();
});

it('tells an unknown account from an ended session only by the type of its 401', async () => {
  const { call } = server.withToken(await device.tokenSlot.read());
  await call('DELETE', '/auth/session');
  const ended = (await call('GET', '/account')).json();
  await server.context.db.deleteFrom('users').where('id', '=', oldId).execute();
  expect(ended).toMatchObject({ status: 401, type: 'about:blank' });
  expect((await call('GET', '/account')).json()).toEqual({ ...ended, type: '/problems/unknown-account' });
});
