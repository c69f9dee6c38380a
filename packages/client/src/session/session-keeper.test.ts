import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { addTestVehicle, createStandIn, memoryDevice } from '../testing/index.ts';
import { readSyncProgress } from '../sync/sync-progress.ts';
import { confirmSynced } from './confirm-synced.ts';
import { SessionKeeper } from './session-keeper.ts';

const DAY = 24 * 60 * 60 * 1000;
const code = { code: 'code', codeVerifier: 'v'.repeat(43) };
let time, backend, device, keeper, view, vehicleId;

async function launch() {
  await keeper?.close();
  keeper = new SessionKeeper({ ...device, device, transport: backend.transport, onChange: (next) => (view = next) });
  await keeper.restore();
}

const rename = (nickname) => view.account.store.edit((editor) => editor.update('vehicle', vehicleId, { nickname }));

beforeEach(async () => {
  time = Date.parse('2026-03-01T12:00:00Z');
  backend = createStandIn(() => new Date(time));
  device = memoryDevice(() => new Date(time));
  await launch();
  await keeper.signIn(code);
  vehicleId = await addTestVehicle(view.account);
});
afterEach(() => keeper.close());

it.each(['offline', 'timeOut', 'refuse'])('stays signed in when calls fail with %s', async (behavior) => {
  backend.behave(behavior);
  time += 2 * DAY;
  await launch();
  await keeper.catchUp();
  await expect(view.account.syncRows()).rejects.toThrow();
  expect(view.signedIn).toBe(true);
});

it('shows a sign-in only once it is saved', async () => {
  await keeper.signOut();
  const { write } = device.tokenSlot;
  const shownWhileSaving = [];
  device.tokenSlot.write = (token) => (shownWhileSaving.push(view.signedIn), write(token));
  await keeper.signIn(code);
  expect([...shownWhileSaving, view.signedIn]).toEqual([false, true]);
});

it('renews the token while online', async () => {
  time += 80 * DAY;
  await keeper.catchUp();
  time += 80 * DAY;
  await launch();
  expect(view.signedIn).toBe(true);
});

it('asks for a sign-in once the token has expired, and keeps the vehicles', async () => {
  backend.behave('offline');
  time += 91 * DAY;
  await keeper.catchUp();
  expect(view.signedIn).toBe(false);
  expect(await view.account.store.list('vehicle')).toHaveLength(1);
});

it('clears only the token on a 401, and sends the outbox after the same account signs in', async () => {
  backend.world.sessions.clear();
  await rename('Renamed');
  await expect.poll(() => device.tokenSlot.read()).toBeNull();
  expect(view.signedIn).toBe(false);

  await keeper.signIn(code);
  await view.account.syncRows();
  expect(backend.world.owner.vehicle(vehicleId).nickname).toBe('Renamed');
});

it("shows another account nothing, and never sends it the first one's edits", async () => {
  backend.world.sessions.clear();
  await rename('Unsent');
  await keeper.signIn({ guest: true });
  await view.account.syncRows();
  expect(await view.account.store.list('vehicle')).toEqual([]);
  expect(backend.world.identify(await device.tokenSlot.read()).receipts.size).toBe(0);

  await keeper.signIn(code);
  await view.account.syncRows();
  expect(backend.world.owner.vehicle(vehicleId).nickname).toBe('Unsent');
});

it('wipes the phone on a 410, even with an expired token', async () => {
  backend.world.owner.deleted = true;
  time += 91 * DAY;
  await launch();
  await keeper.catchUp();
  await expect.poll(() => device.accountIdSlot.read()).toBeNull();
  expect(view).toMatchObject({ signedIn: false, account: null });
  expect(device.databases.size).toBe(0);
});

it('deletes the account from the phone only after the server confirms', async () => {
  backend.behave('offline');
  await expect(keeper.deleteAccount()).rejects.toMatchObject({ kind: 'offline' });
  expect(device.databases.size).toBe(1);
  backend.behave('answer');
  await keeper.deleteAccount();
  expect(device.databases.size).toBe(0);
});

it('signs out at once while the connection hangs', async () => {
  backend.behave('hang');
  await keeper.signOut();
  expect([device.databases.size, await device.tokenSlot.read(), view.account]).toEqual([0, null, null]);
});

it('ends the session on reconnection after a sign-out with no signal, across a restart, and then keeps no token', async () => {
  backend.behave('offline');
  await keeper.signOut();
  await launch();
  await keeper.catchUp();
  expect([device.databases.size, backend.world.sessions.size]).toEqual([0, 1]);
  backend.behave('answer');
  await keeper.catchUp();
  expect(backend.world.sessions.size).toBe(0);
  expect([...device.shelves.values()].flatMap((files) => [...files.keys()])).toEqual([]);
});

it('ends the session of an account that stayed behind and was removed with no signal', async () => {
  const [{ id }, token] = [view.account, await device.tokenSlot.read()];
  backend.behave('offline', 'endSession');
  await keeper.signIn({ guest: true });
  await keeper.removeOtherAccount(id);
  expect(backend.world.sessions.has(token)).toBe(true);
  backend.behave('answer');
  await keeper.catchUp();
  expect([backend.world.sessions.has(token), view.signedIn]).toEqual([false, true]);
});

it('asks for a sign-in, and not for a signal, once the token is gone', async () => {
  backend.world.sessions.clear();
  await rename('Renamed');
  await expect.poll(() => view.signedIn).toBe(false);
  backend.behave('offline');
  await expect(addTestVehicle(view.account)).rejects.toMatchObject({ kind: 'signedOut' });
});

it.each([
  ['there is no signal', () => backend.behave('offline')],
  ['the signal hangs', () => backend.behave('hang')],
  ['the server refuses', () => backend.behave('refuse', 'sync')],
  ['the session has ended', () => backend.world.sessions.clear()],
])('does not confirm a sync when %s', async (_case, cause) => {
  expect(await confirmSynced(view.account)).toBe(true);
  cause();
  expect([await confirmSynced(view.account, 50), await confirmSynced(view.account, 50)]).toEqual([false, false]);
});

it.each([
  ['answer', 0, undefined],
  ['refuse', 1, 300],
])('waits for a photo before confirming, and when uploads %s counts %i unsent', async (behavior, unsent, patience) => {
  const { store } = view.account;
  backend.behave(behavior, 'uploadFile');
  const policyId = await store.edit((editor) => editor.create('insurancePolicy', vehicleId, {}));
  await store.addPhoto('insuranceCard', policyId, Uint8Array.of(1), {
    width: 4,
    height: 3,
    takenAt: '2026-03-01T10:00:00Z',
  });
  await view.account.syncRows();
  expect(await confirmSynced(view.account, patience)).toBe(true);
  expect(await readSyncProgress(store)).toMatchObject({ unsent });
});

async function leaveForGuest() {
  const { id } = view.account;
  backend.behave('offline', 'sync');
  await rename('Unsent');
  await keeper.signIn({ guest: true });
  await launch();
  return id;
}

it('lists an account that stayed behind, with its unsent work, and removes it', async () => {
  const id = await leaveForGuest();
  await keeper.catchUp();
  expect(await keeper.otherAccounts()).toMatchObject([{ id, unsent: 1 }]);
  await keeper.removeOtherAccount(id);
  expect([await keeper.otherAccounts(), device.databases.has(id), view.signedIn]).toEqual([[], false, true]);
});

it('wipes an account that stayed behind once the server says that it is gone', async () => {
  const token = await device.tokenSlot.read();
  const id = await leaveForGuest();
  backend.world.sessions.set(token, backend.world.owner);
  backend.world.owner.deleted = true;
  await keeper.catchUp();
  expect([device.databases.has(id), view.signedIn]).toEqual([false, true]);
});

it('wipes an account that was deleted after a 401 had cleared its token', async () => {
  const token = await device.tokenSlot.read();
  backend.world.sessions.clear();
  await rename('Renamed');
  await expect.poll(() => device.tokenSlot.read()).toBeNull();
  await keeper.catchUp();
  expect(device.databases.size).toBe(1);

  backend.world.sessions.set(token, backend.world.owner);
  backend.world.owner.deleted = true;
  await keeper.catchUp();
  expect([device.databases.size, view.account]).toEqual([0, null]);
});

it('finishes an interrupted wipe at the next launch, with no signal', async () => {
  await view.account.store.files.write(`${vehicleId}.manual.pdf`, Uint8Array.of(1));
  vi.spyOn(device, 'deleteDatabase').mockRejectedValueOnce(new Error('Killed'));
  await expect(keeper.signOut()).rejects.toThrow('Killed');
  backend.behave('offline');
  await launch();
  await keeper.catchUp();
  expect([device.databases.size, view.account, await device.accountIdSlot.read()]).toEqual([0, null, null]);
  expect([...device.shelves.values()].flatMap((files) => [...files.keys()])).toEqual([]);
});

it('saves no file that arrives after sign-out', async () => {
  const { id, store } = view.account;
  await keeper.signOut();
  await expect(store.files.write(vehicleId, Uint8Array.of(1))).rejects.toThrow('no longer open');
  expect(device.shelves.get(id).size).toBe(0);
});
