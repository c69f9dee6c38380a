import { phone } from '@/testing/phone';
import { isOnline, watchConnectivity } from './connectivity';

test('only our own server is probed', async () => {
  expect(await isOnline()).toBe(true);
  expect(phone.network.probeUrl).toBe('http://127.0.0.1:4000/api/health');
});

test('a watcher hears the present state and each real change, until it stops', async () => {
  const heard = [];
  const stop = watchConnectivity((online) => heard.push(online));
  phone.network.setAirplaneMode(false);
  phone.network.setAirplaneMode(true);
  expect(await isOnline()).toBe(false);
  phone.network.report({ isConnected: true, isInternetReachable: null });
  phone.network.report({ isConnected: true, isInternetReachable: false });
  phone.network.setAirplaneMode(false);
  stop();
  phone.network.setAirplaneMode(true);
  expect(heard).toEqual([true, false, true]);
});

test('nothing waits for the first probe', async () => {
  phone.network.report({ isConnected: true, isInternetReachable: null });
  const heard = [];
  watchConnectivity((online) => heard.push(online));
  expect([await isOnline(), ...heard]).toEqual([true, true]);
});
