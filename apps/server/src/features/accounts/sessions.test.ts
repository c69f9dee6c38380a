import { decodeJwt } from 'jose';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  grantFromPage,
  newTestAccount,
  startTestServer,
  type TestOwner,
  type TestServer,
} from '../../testing/index.ts';
import { realProfile, serverForTest } from '../../testing/server-for-test.ts';

const DAY = 24 * 60;
const statusOf = async (owner: TestOwner) => (await owner.call('GET', '/account')).statusCode;
const exchange = (server: TestServer, body: object) =>
  server.app.inject({ method: 'POST', url: '/api/auth/session', body });

test('a guest gets a 90-day token whose subject is the account', async () => {
  const server = await serverForTest();
  const guest = await server.signInAsGuest();
  const { sub, iat, exp } = decodeJwt(guest.token);
  expect((await guest.call('GET', '/account')).json()).toEqual({
    id: sub,
    displayName: 'Guest',
    email: null,
    emailConfirmed: null,
    createdAt: server.context.now().toISOString(),
  });
  expect(exp! - iat!).toBe(90 * DAY * 60);
});

test('real mode has no guests', async () => {
  const server = await serverForTest({ profile: realProfile });
  expect((await exchange(server, { guest: true })).statusCode).toBe(403);
  await expect(grantFromPage(server.app, '/auth/guest')).rejects.toThrow('403');
});

test('a code works once, also when it is sent many times at once', async () => {
  const server = await serverForTest();
  const grant = await grantFromPage(server.app, '/auth/guest');
  const replies = await Promise.all(Array.from({ length: 8 }, () => exchange(server, grant)));
  expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, ...Array(7).fill(400)]);
});

test('a wrong verifier spends the code', async () => {
  const server = await serverForTest();
  const grant = await grantFromPage(server.app, '/auth/guest');
  expect((await exchange(server, { ...grant, codeVerifier: 'x'.repeat(43) })).statusCode).toBe(400);
  expect((await exchange(server, grant)).statusCode).toBe(400);
});

test.each([
  [59, 200],
  [60, 400],
])('a code that is %i seconds old gets a %i', async (seconds, status) => {
  const server = await serverForTest();
  const grant = await grantFromPage(server.app, '/auth/guest');
  server.skipMinutes(seconds / 60);
  expect((await exchange(server, grant)).statusCode).toBe(status);
});

test('renewal can be repeated after a lost reply, and outlives the first token', async () => {
  const server = await serverForTest();
  const first = await server.signInAsGuest();
  server.skipMinutes(89 * DAY);
  await first.call('POST', '/auth/session');
  const renewed = server.withToken((await first.call('POST', '/auth/session', {})).json().token);
  server.skipMinutes(2 * DAY);
  expect([await statusOf(first), await statusOf(renewed)]).toEqual([401, 200]);
  expect((await first.call('POST', '/auth/session')).statusCode).toBe(401);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])('renewal takes an empty %s body', async (type) => {
  const server = await serverForTest();
  const { token } = await server.signInAsGuest();
  const headers = { authorization: `Bearer ${token}`, 'content-type': type, 'content-length': '0' };
  expect((await server.app.inject({ method: 'POST', url: '/api/auth/session', headers })).statusCode).toBe(200);
});

test("signing out ends every token of that session, and no other phone's", async () => {
  const server = await serverForTest({ profile: realProfile });
  const account = newTestAccount();
  const [phone, otherPhone] = [await server.signUp(account), await server.signIn(account)];
  server.skipMinutes(1);
  const renewed = server.withToken((await phone.call('POST', '/auth/session')).json().token);
  expect((await renewed.call('DELETE', '/auth/session')).statusCode).toBe(204);
  expect(await Promise.all([phone, renewed, otherPhone].map(statusOf))).toEqual([401, 401, 200]);
});

test("a token works on the installation's other instances, and on no other installation", async () => {
  const server = await serverForTest();
  const { token } = await server.signInAsGuest();
  const [sibling, stranger] = [await serverForTest({ environment: server.environment }), await serverForTest()];
  expect(await statusOf(sibling.withToken(token))).toBe(200);
  await server.withToken(token).call('DELETE', '/account');
  await stranger.context.db
    .insertInto('deletedAccounts')
    .values({ id: decodeJwt(token).sub! })
    .execute();
  expect([await statusOf(sibling.withToken(token)), await statusOf(stranger.withToken(token))]).toEqual([410, 401]);
});

test('a database fault is a 500, so the app keeps its token', async () => {
  const server = await serverForTest();
  const guest = await server.signInAsGuest();
  await sql`alter table sessions rename to elsewhere`.execute(server.context.db);
  onTestFinished(() => sql`alter table elsewhere rename to sessions`.execute(server.context.db));
  const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  expect(await statusOf(guest)).toBe(500);
  expect(log.mock.calls.join()).toContain('/api/account');
});

test('expired sessions and codes are cleared, with the guests who cannot return', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  let time = Date.now();
  const server = await startTestServer({ now: () => new Date(time) });
  onTestFinished(() => server.close());
  const [lapsedGuest] = [await server.signInAsGuest(), await server.signUp()];
  time += 91 * DAY * 60_000;
  await server.signInAsGuest();
  await grantFromPage(server.app, '/auth/guest');
  time += 2 * 60_000;
  vi.advanceTimersByTime(5 * 60_000);

  const count = async (table: string) =>
    (await sql`select * from ${sql.table(table)}`.execute(server.context.db)).rows.length;
  await expect
    .poll(() => Promise.all(['users', 'sessions', 'signInCodes'].map(count)), { timeout: 20_000 })
    .toEqual([3, 2, 0]);
  expect(await statusOf(lapsedGuest)).toBe(401);
});
