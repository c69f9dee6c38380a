import { phone } from '@/testing/phone';
import { act, renderHook } from '@testing-library/react-native';
import { useLocation, watchLocation } from './location';

async function statusesOver(milliseconds) {
  const statuses = [];
  watchLocation(({ status }) => statuses.push(status));
  await jest.advanceTimersByTimeAsync(milliseconds);
  return statuses;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-01T12:00:00Z') }));

test('the last known position shows with its age, until a fresh one replaces it', async () => {
  phone.location.position = null;
  phone.location.lastKnown = { lat: 1, lng: 2, accuracyMeters: 90, ageMs: 120_000 };
  const { result, unmount } = await renderHook(() => useLocation());
  expect(result.current).toEqual({
    status: 'last-known',
    fix: { lat: 1, lng: 2, accuracyMeters: 90, takenAt: '2026-03-01T11:58:00.000Z' },
  });

  await act(() => phone.location.moveTo({ lat: 3, lng: 4 }));
  expect(result.current).toMatchObject({ status: 'found', fix: { lat: 3, lng: 4 } });
  await unmount();
  expect(phone.location.watchers).toBe(0);
});

test.each([
  ['denied', { permission: 'denied' }],
  ['unavailable', { switchedOn: false }],
  ['slow', { position: null }],
  ['slow', { permission: 'unanswered' }],
  ['slow', { position: null, lastKnown: { lat: 1, lng: 2, ageMs: 86_400_000 } }],
  ['last-known', { switchedOn: false, lastKnown: { lat: 1, lng: 2 } }],
])('it is %s, and stays so, with %j', async (status, conditions) => {
  Object.assign(phone.location, conditions);
  expect(await statusesOver(60_000)).toEqual([status]);
});

test('a slow search still ends in a position', async () => {
  phone.location.position = null;
  const statuses = await statusesOver(60_000);
  phone.location.moveTo({ lat: 3, lng: 4 });
  expect(statuses).toEqual(['slow', 'found']);
});

test('stopping at once leaves the receiver off and the listener unheard', async () => {
  const listener = jest.fn();
  watchLocation(listener)();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(listener).not.toHaveBeenCalled();
  expect(phone.location.watchers).toBe(0);
});

test('a permission given in Settings takes effect on return, with no second question', async () => {
  phone.location.permission = 'denied';
  const { result } = await renderHook(() => useLocation());
  await act(() => phone.app.bringToFront());
  expect(result.current.status).toBe('denied');

  phone.location.permission = 'granted';
  await act(() => phone.app.bringToFront());
  expect(result.current.status).toBe('found');
  expect(phone.location.timesAsked).toBe(1);
});

test('nothing is asked until it is enabled', async () => {
  await renderHook(() => useLocation({ enabled: false }));
  expect(phone.location.timesAsked).toBe(0);
});
