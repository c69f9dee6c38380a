import { afterEach, expect, test, vi } from 'vitest';
import { beginSignIn, grantFromPage, newTestAccount, postForm } from '../../../testing/index.ts';
import { realProfile, serverForTest } from '../../../testing/server-for-test.ts';

const SLOW = { timeout: 20_000 };
const NEW_PASSWORD = 'a new password';
const gate = vi.hoisted(() => ({ afterPasswordCheck: async () => {} }));

// Lets a test hold a sign-in between the check of its password and the making of its session.
vi.mock('better-auth', async (original) => {
  const { betterAuth } = await original<typeof import('better-auth')>();
  const databaseHooks = { session: { create: { before: () => gate.afterPasswordCheck() } } };
  return { betterAuth: (options: object) => betterAuth({ ...options, databaseHooks }) };
});

afterEach(() => {
  vi.restoreAllMocks();
});

async function setUp({ refuseMail = false } = {}) {
  const server = await serverForTest({ profile: realProfile });
  const account = newTestAccount();
  const owner = await server.signUp(account);
  const { mails } = Object.assign(server.mailbox!, { mails: [], refusing: refuseMail });
  const ask = (email = account.email) =>
    postForm(server.app, '/auth/forgot-password', { email }, { headers: { host: 'other.example' } });
  async function askForLink() {
    const earlier = mails.length;
    await ask();
    await expect.poll(() => mails.length, SLOW).toBe(earlier + 1);
    return /^https:\/\/owners\.example(\/auth\/reset-password\?token=\w+)/m.exec(mails.at(-1)!.content)![1]!;
  }
  const reset = (link: string, password = NEW_PASSWORD) => postForm(server.app, link, { password });
  return { server, account, owner, mails, ask, askForLink, reset };
}

test('the mailed link points at PUBLIC_URL, and replaces the password', async () => {
  const { server, account, mails, askForLink, reset } = await setUp();
  const link = await askForLink();
  expect(mails[0]).toEqual({ to: [account.email], content: expect.stringContaining('From: Example Motors <help@') });
  expect((await server.app.inject(link)).body).toContain(account.email);
  expect(JSON.stringify(await server.context.db.selectFrom('resetLinks').selectAll().execute())).not.toContain(
    link.split('=')[1],
  );
  expect((await reset(link, 'short')).body).toContain('Use at least 8 characters.');
  expect((await reset(link)).body).toContain('Password changed');
  await expect(server.signIn(account)).rejects.toThrow('400');
  const owner = await server.signIn({ ...account, password: NEW_PASSWORD });
  expect((await owner.call('GET', '/account')).json().email).toBe(account.email);
});

test('a reset ends sessions, unspent codes, its own link and older links', async () => {
  const { server, account, owner, askForLink, reset } = await setUp();
  const grant = await grantFromPage(server.app, '/auth/sign-in', account);
  const [older, newer] = [await askForLink(), await askForLink()];
  await reset(newer);
  expect((await owner.call('GET', '/account')).statusCode).toBe(401);
  expect((await server.app.inject({ method: 'POST', url: '/api/auth/session', body: grant })).statusCode).toBe(400);
  for (const link of [older, newer]) expect((await reset(link, 'yet another')).body).toContain('This link has expired');
});

test('a reset ends a sign-in whose old password was already accepted', async () => {
  const { server, account, askForLink, reset } = await setUp();
  const link = await askForLink();
  vi.spyOn(gate, 'afterPasswordCheck').mockImplementationOnce(async () => {
    expect((await reset(link)).body).toContain('Password changed');
  });
  await expect(server.signIn(account)).rejects.toThrow('400');
  expect(await server.context.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
});

test('a link lasts an hour', async () => {
  const { server, askForLink, reset } = await setUp();
  const link = await askForLink();
  server.skipMinutes(59);
  expect((await server.app.inject(link)).statusCode).toBe(200);
  server.skipMinutes(3);
  expect((await reset(link)).body).toContain('This link has expired');
});

test("a reset lifts the lock that someone else's guesses caused", async () => {
  const { server, account, askForLink, reset } = await setUp();
  const guess = () => postForm(server.app, `/auth/sign-in${beginSignIn().query}`, { ...account, password: 'a guess' });
  await Promise.all(Array.from({ length: 10 }, guess));
  await expect(server.signIn(account)).rejects.toThrow('429');
  await reset(await askForLink());
  await expect(server.signIn({ ...account, password: NEW_PASSWORD })).resolves.toHaveProperty('token');
});

test('an unknown email gets the same page and no mail, and a known one at most five mails an hour', async () => {
  const { server, account, mails, ask } = await setUp();
  const unknownPage = (await ask('unknown@example.com')).body.replace('unknown@example.com', account.email);
  for (let n = 0; n < 5; n++) expect((await ask()).body).toBe(unknownPage);
  expect((await ask()).statusCode).toBe(429);
  await server.app.close();
  expect(mails.flatMap(({ to }) => to)).toEqual(Array(5).fill(account.email));
});

test('a refused mail is logged without its address', async () => {
  const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const { account, ask } = await setUp({ refuseMail: true });
  await ask();
  await expect.poll(() => log.mock.calls.join(), SLOW).toContain('an email was not sent');
  expect(log.mock.calls.join()).not.toContain(account.email);
});

test('with no mail server, sample mode prints the link', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const sample = await serverForTest();
  const account = newTestAccount();
  await sample.signUp(account);
  await postForm(sample.app, '/auth/forgot-password', account);
  const link = /http:\/\/localhost:4000(\S+)/.exec(log.mock.calls.join())![1]!;
  expect((await sample.app.inject(link)).body).toContain(account.email);
});
