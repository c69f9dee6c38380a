import { phone } from '@/testing/phone';
import { openAppSettings, openWebAddress } from './links';

test('only a web address is opened, and a missing browser is reported', async () => {
  expect(await openWebAddress('https://owners.example/')).toBe(true);
  expect(await openWebAddress('vehiclecompanion://signed-in')).toBe(false);
  phone.links.canOpen = false;
  expect(await openWebAddress('https://owners.example/')).toBe(false);
  expect(phone.links.opened).toEqual(['https://owners.example/']);
});

test("the app's settings open", async () => {
  expect(await openAppSettings()).toBe(true);
  expect(phone.links.settingsOpened).toBe(1);
});
