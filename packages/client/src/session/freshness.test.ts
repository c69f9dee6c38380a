import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createApi } from '../api/api.ts';
import { problemFailure } from '../api/call-failure.ts';
import { addTestVehicle, createStandIn, memoryDevice } from '../testing/index.ts';
import { OLD_AFTER_MS, PULL_EVERY_MS } from './freshness.ts';
import { openAccount } from './open-account.ts';

let backend, phone, calls, failure, hasToken;

const pulls = () => calls.filter((name) => name === 'sync').length;
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
  [backend, calls, failure, hasToken] = [createStandIn(), [], undefined, true];
  const token = backend.world.issueToken(backend.world.owner);
  const transport = (name, ...rest) => {
    calls.push(name);
    return failure ? Promise.reject(failure) : backend.transport(name, ...rest);
  };
  phone = openAccount('owner', createApi(transport, { token: () => token }), memoryDevice(), () => hasToken);
  phone.freshness.setInFront(true);
});

afterEach(async () => {
  await phone.close();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function synced() {
  await phone.syncRows();
  await pass(0);
  calls = [];
}

test('nothing is pulled, and nothing is fresh, before the launch has synced', async () => {
  phone.freshness.screenOpened();
  await pass(10 * PULL_EVERY_MS);
  expect([calls, phone.freshness.isFresh()]).toEqual([[], false]);
});

test('in front it pulls once an interval, and tells no one while it stays fresh', async () => {
  await synced();
  const listener = vi.fn();
  phone.freshness.subscribe(listener);
  await pass(10 * PULL_EVERY_MS);
  expect([pulls(), phone.freshness.isFresh()]).toEqual([10, true]);
  expect(listener).not.toHaveBeenCalled();
});

test('a screen pulls only when the data is old, and several screens share the pull', async () => {
  await synced();
  await pass(OLD_AFTER_MS - 1);
  phone.freshness.screenOpened();
  await pass(1);
  expect(pulls()).toBe(0);
  phone.freshness.screenOpened();
  phone.freshness.screenOpened();
  await pass(0);
  expect(pulls()).toBe(1);
});

test('a clock that was set back does not make old data new', async () => {
  await synced();
  vi.setSystemTime(Date.now() - 3_600_000);
  phone.freshness.screenOpened();
  await pass(0);
  expect(pulls()).toBe(1);
});

test('in the background it pulls nothing, and comes back stale until it has', async () => {
  await synced();
  phone.freshness.setInFront(false);
  await pass(60 * PULL_EVERY_MS);
  phone.freshness.setInFront(true);
  expect([pulls(), phone.freshness.isFresh()]).toEqual([0, false]);
  await synced();
  await pass(PULL_EVERY_MS);
  expect([pulls(), phone.freshness.isFresh()]).toEqual([1, true]);
});

test.each([429, 503])('after a %i neither the interval nor a screen cuts the pause short', async (status) => {
  await synced();
  failure = problemFailure({ status, detail: 'Try later.' });
  await pass(PULL_EVERY_MS);
  expect([pulls(), phone.freshness.isFresh()]).toEqual([1, false]);
  for (let second = 0; second < 510; second++) {
    phone.freshness.screenOpened();
    await pass(1_000);
  }
  // Pauses of 2, 4, 8 … 256 seconds.
  expect(pulls()).toBe(9);
  failure = undefined;
  await pass(5 * 60_000);
  expect(phone.freshness.isFresh()).toBe(true);
});

test('in the background a failed pull is not tried again, but an unsent edit is', async () => {
  const id = await addTestVehicle(phone);
  await synced();
  failure = problemFailure({ status: 503, detail: 'Try later.' });
  await pass(PULL_EVERY_MS);
  phone.freshness.setInFront(false);
  await pass(60 * PULL_EVERY_MS);
  expect(pulls()).toBe(1);

  await phone.store.edit((editor) => editor.update('vehicle', id, { nickname: 'Weekend' }));
  await pass(10_000);
  failure = undefined;
  await pass(PULL_EVERY_MS);
  expect(backend.world.owner.vehicle(id).nickname).toBe('Weekend');
});

test('idle pulls do not hurry a photo that keeps failing', async () => {
  const id = await addTestVehicle(phone);
  const takenAt = new Date().toISOString();
  const reportId = await phone.store.edit((editor) => editor.create('accidentReport', id, { occurredAt: takenAt }));
  backend.behave('refuse', 'uploadFile');
  await phone.store.addPhoto('accidentPhoto', reportId, Uint8Array.of(1), { width: 1, height: 1, takenAt });
  await pass(20 * PULL_EVERY_MS);
  calls = [];
  await pass(10 * PULL_EVERY_MS);
  expect([pulls(), calls.filter((name) => name === 'uploadFile').length]).toEqual([10, 2]);
});

test('with no sign-in nothing is fresh, and a pull that the owner asks for says why', async () => {
  await synced();
  hasToken = false;
  await expect(phone.pullNow()).rejects.toThrow('Sign in to sync.');
  await pass(10 * PULL_EVERY_MS);
  expect([pulls(), phone.freshness.isFresh()]).toEqual([0, false]);
});

test('a pull with a short wait gives up on a signal that never answers', async () => {
  backend.behave('hang');
  const outcome = phone.pullNow(3_000).catch((error) => error.kind);
  await pass(3_000);
  expect(await outcome).toBe('timeout');
});
