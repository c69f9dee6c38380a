import { phone } from '@/testing/phone';
import { serverAddress } from './server-address';

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test.each(['', '/', '/api', '/api/'])('the configured address may end in "%s"', (ending) => {
  process.env.EXPO_PUBLIC_API_URL = `https://owners.example${ending}`;
  expect(serverAddress()).toBe('https://owners.example');
});

test("a development build uses Metro's computer", () => {
  phone.build.metroHost = 'laptop.example:8081';
  expect(serverAddress()).toBe('http://laptop.example:4000');
});

test('a build with no address names the setting', () => {
  phone.build.metroHost = undefined;
  expect(serverAddress).toThrow('EXPO_PUBLIC_API_URL');
});
