import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';

test('a guest gets a token for an account of their own', async () => {
  const server = await startTestServer();
  const guest = await server.signInAsGuest();
  expect((await guest.call('GET', '/account')).json()).toMatchObject({ displayName: 'Guest', email: null });
  expect((await server.withToken('nonsense').call('GET', '/account')).statusCode).toBe(401);
  await server.close();
});
