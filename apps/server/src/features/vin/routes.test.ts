import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
const owner = await server.signInAsGuest();
afterAll(() => server.close());

test.each(['1C4RJFBGXGC300123', '%201c4rjfbgxgc300123%20', '1C4-RJFBGX-GC300123'])('decodes %s', async (vin) => {
  const reply = await owner.call('GET', `/vin/${vin}/decode`);
  expect(reply.json()).toMatchObject({ year: 2016, make: 'Jeep', model: 'Grand Cherokee', supported: true });
});

test.each([
  ['1C4RJFBG1GC300123', 'check digit'],
  ['1C4RJFBGXGC3OO123', 'A VIN has no letter O'],
])('refuses %s', async (vin, cause) => {
  const reply = await owner.call('GET', `/vin/${vin}/decode`);
  expect(reply.statusCode).toBe(400);
  expect(reply.json().detail).toContain(cause);
});

test('names a vehicle that is not supported', async () => {
  const reply = await owner.call('GET', '/vin/1B3LC56B99N561809/decode');
  expect(reply.json()).toMatchObject({ year: 2009, make: 'Dodge', supported: false });
});
