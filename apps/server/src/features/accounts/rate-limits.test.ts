import { expect, test } from 'vitest';
import { beginSignIn, newTestAccount, postForm, type TestServer } from '../../testing/index.ts';
import { realProfile, serverForTest } from '../../testing/server-for-test.ts';
import { RATE_LIMITS } from './rate-limits.ts';

// The addresses are only labels on injected requests, from the ranges set aside for documentation.
const TWO_ACCOUNTS = { RATE_LIMIT_SCALE: String(2 / RATE_LIMITS.newAccountsPerAddress.most) };

async function guestStatuses({ app }: TestServer, callers: { remoteAddress?: string; forwardedFor?: string }[]) {
  const statuses = [];
  for (const { remoteAddress, forwardedFor } of callers) {
    const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
    const reply = await app.inject({
      method: 'POST',
      url: '/api/auth/session',
      body: { guest: true },
      remoteAddress,
      headers,
    });
    statuses.push(reply.statusCode);
  }
  return statuses;
}

test('password guesses at one account are limited across addresses and instances, until the time is up', async () => {
  const server = await serverForTest();
  const sibling = await serverForTest({ environment: server.environment, now: server.context.now });
  const account = newTestAccount();
  await server.signUp(account);
  const page = `/auth/sign-in${beginSignIn().query}`;
  const guesses = await Promise.all(
    Array.from({ length: 13 }, (_, n) =>
      postForm(
        (n % 2 ? server : sibling).app,
        page,
        { email: account.email.toUpperCase(), password: `guess ${n}` },
        { remoteAddress: `192.0.2.${n}` },
      ),
    ),
  );
  expect(guesses.map((reply) => reply.statusCode).sort()).toEqual([...Array(10).fill(400), 429, 429, 429]);

  const refused = await postForm(server.app, page, account);
  expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '900']);
  expect(refused.body).toContain('Wait 15 minutes');
  expect(refused.body).toContain(account.email);
  server.skipMinutes(15);
  expect((await postForm(server.app, page, account)).statusCode).toBe(303);
});

test('right passwords do not add up to a lock-out', async () => {
  const server = await serverForTest({ environment: { RATE_LIMIT_SCALE: '0.1' } });
  const account = newTestAccount();
  await server.signUp(account);
  await server.signIn(account);
  expect((await (await server.signIn(account)).call('GET', '/account')).statusCode).toBe(200);
});

test('an address is an IPv4 address or an IPv6 /64', async () => {
  const server = await serverForTest({ environment: TWO_ACCOUNTS });
  const from = (...addresses: string[]) =>
    guestStatuses(
      server,
      addresses.map((remoteAddress) => ({ remoteAddress })),
    );
  expect(await from('192.0.2.1', '::ffff:192.0.2.1', '192.0.2.1', '192.0.2.2')).toEqual([200, 200, 429, 200]);
  expect(await from('2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:0:1::1')).toEqual([200, 200, 429, 200]);
});

test.each([
  [{}, [200, 200, 429]],
  [{ TRUST_PROXY: '192.0.2.0/24' }, [200, 200, 200]],
])('X-Forwarded-For counts only from a trusted proxy: %o', async (environment, statuses) => {
  const server = await serverForTest({ environment: { ...TWO_ACCOUNTS, ...environment } });
  const callers = [1, 2, 3].map((n) => ({ remoteAddress: '192.0.2.1', forwardedFor: `198.51.100.${n}` }));
  expect(await guestStatuses(server, callers)).toEqual(statuses);
});

test("a sample server's own machine is not limited, unless it is passing on someone's request", async () => {
  const server = await serverForTest({ environment: TWO_ACCOUNTS });
  expect(await guestStatuses(server, [{}, {}, {}])).toEqual([200, 200, 200]);
  expect(await guestStatuses(server, Array(3).fill({ forwardedFor: '198.51.100.1' }))).toEqual([200, 200, 429]);
});

test('a real server limits its own machine too', async () => {
  const server = await serverForTest({ profile: realProfile, environment: TWO_ACCOUNTS });
  await server.signUp();
  await server.signUp();
  await expect(server.signUp()).rejects.toThrow('429');
});

test("an account's requests are limited across instances, and no other account's", async () => {
  const server = await serverForTest({ profile: realProfile, environment: { RATE_LIMIT_SCALE: '0.02' } });
  const sibling = await serverForTest({ environment: server.environment, now: server.context.now });
  const [busy, quiet] = [await server.signUp(), await server.signUp()];
  for (const instance of [sibling, server]) {
    for (let n = 0; n < 50; n++)
      expect((await instance.withToken(busy.token).call('GET', '/account')).statusCode).toBe(200);
  }
  const refused = await busy.call('GET', '/account');
  expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '60']);
  expect((await quiet.call('GET', '/account')).statusCode).toBe(200);
  server.skipMinutes(1);
  expect((await busy.call('GET', '/account')).statusCode).toBe(200);
});
