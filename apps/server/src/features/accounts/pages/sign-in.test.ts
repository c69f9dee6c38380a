import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { beginSignIn, newTestAccount, postForm } from '../../../testing/index.ts';
import { realProfile, serverForTest } from '../../../testing/server-for-test.ts';

const CREATE_PAGE = `/auth/create-account${beginSignIn().query}`;
const SIGN_IN_PAGE = `/auth/sign-in${beginSignIn().query}`;

const errorsIn = (page: string) =>
  Object.fromEntries([...page.matchAll(/id="(\w+)-remark" class="error">([^<]*)/g)].map((match) => match.slice(1)));

test('an account made on the page signs in again, however its email is spaced or capitalised', async () => {
  const server = await serverForTest({ profile: realProfile });
  const password = ' pässword & more ';
  const made = await server.signUp({ name: " Zoë O'Neil ", email: 'Zoe@Example.com ', password });
  const account = (await made.call('GET', '/account')).json();
  expect(account).toMatchObject({ displayName: "Zoë O'Neil", email: 'zoe@example.com' });
  const again = await server.signIn({ email: ' ZOE@example.com', password });
  expect((await again.call('GET', '/account')).json()).toEqual(account);
});

test('only sample mode offers a guest account', async () => {
  const [sample, real] = [await serverForTest(), await serverForTest({ profile: realProfile })];
  expect((await sample.app.inject(SIGN_IN_PAGE)).body).toContain('Continue as guest');
  expect((await real.app.inject(SIGN_IN_PAGE)).body).not.toMatch(/guest|sample/i);
});

test('the page returns the state as it came, sets no cookie, and allows no script', async () => {
  const { app } = await serverForTest();
  const state = 'a&b=c #"é\n';
  const page = `/auth/create-account${beginSignIn({ state, client_id: 'ignored' }).query}`;
  const { headers } = await app.inject(page);
  expect(headers['content-security-policy']).toMatch(/^default-src 'none';.*form-action 'self' vehiclecompanion:;/);
  expect(headers['content-security-policy']).not.toContain('script-src');
  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
  const reply = await postForm(app, page, newTestAccount());
  expect(reply.headers.location).toMatch(/^vehiclecompanion:\/\/signed-in\?code=/);
  expect(new URL(reply.headers.location!).searchParams.get('state')).toBe(state);
  expect(reply.cookies).toEqual([]);
});

test.each<[Record<string, string>, number]>([
  [{ redirect_uri: 'http://localhost:4000/signed-in' }, 303],
  [{ redirect_uri: 'http://localhost:4001/signed-in' }, 400],
  [{ redirect_uri: 'http://localhost:4000/signed-in/more' }, 400],
  [{ redirect_uri: 'http://localhost:4000@other.example/signed-in' }, 400],
  [{ redirect_uri: 'https://other.example/signed-in' }, 400],
  [{ redirect_uri: 'vehiclecompanion://signed-in.other' }, 400],
  [{ code_challenge: '' }, 400],
  [{ code_challenge_method: 'plain' }, 400],
  [{ state: '' }, 400],
])('a sign-in begun with %o gets a %i', async (overrides, status) => {
  const { app } = await serverForTest();
  const reply = await postForm(
    app,
    `/auth/guest${beginSignIn(overrides).query}`,
    {},
    { headers: { host: 'localhost:4000' } },
  );
  expect(reply.statusCode).toBe(status);
});

test('with PUBLIC_URL set, the Host header chooses no redirect', async () => {
  const { app } = await serverForTest({ environment: { PUBLIC_URL: 'https://owners.example/' } });
  const statusFor = async (host: string) => {
    const url = `/auth/sign-in${beginSignIn({ redirect_uri: `https://${host}/signed-in` }).query}`;
    return (await app.inject({ url, headers: { host } })).statusCode;
  };
  expect([await statusFor('owners.example'), await statusFor('other.example')]).toEqual([200, 400]);
});

test('each error stands beside its field, and typed text comes back as text, without the password', async () => {
  const { app } = await serverForTest();
  const { statusCode, body } = await postForm(app, CREATE_PAGE, { name: '"><b>Al', email: 'al@', password: 'tiny1' });
  expect(statusCode).toBe(400);
  expect(errorsIn(body)).toEqual({
    email: 'Enter an email address, such as name@example.com.',
    password: 'Use at least 8 characters.',
  });
  expect(body).toContain('value="&quot;&gt;&lt;b&gt;Al"');
  expect(body).toContain('value="al@"');
  expect(body).not.toContain('tiny1');
});

test('a wrong password and an unknown email get the same answer', async () => {
  const server = await serverForTest();
  await server.signUp({ ...newTestAccount(), email: 'known@example.com' });
  const answerFor = async (email: string) =>
    (await postForm(server.app, SIGN_IN_PAGE, { email, password: 'not the one' })).body.replace(email, '');
  expect(errorsIn(await answerFor('known@example.com'))).toHaveProperty('password');
  expect(await answerFor('known@example.com')).toBe(await answerFor('unknown@example.com'));
});

test('a repeated tap on Create account makes one account and signs in each time', async () => {
  const server = await serverForTest();
  const account = newTestAccount();
  const owners = await Promise.all(Array.from({ length: 5 }, () => server.signUp(account)));
  const ids = await Promise.all(owners.map(async (owner) => (await owner.call('GET', '/account')).json().id));
  expect(new Set(ids)).toEqual(new Set([expect.any(String)]));
});

test('an email that is taken is refused beside its field', async () => {
  const server = await serverForTest();
  const account = newTestAccount();
  await server.signUp(account);
  const { body } = await postForm(server.app, CREATE_PAGE, { ...account, password: 'another password' });
  expect(errorsIn(body)).toEqual({ email: 'This email already has an account. Sign in instead.' });
});

test('a sign-up that meets a database fault keeps the form and leaves no half-made account', async () => {
  const { app, context } = await serverForTest();
  const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  await sql`alter table credentials rename column "providerId" to elsewhere`.execute(context.db);
  const account = newTestAccount();
  const { statusCode, body } = await postForm(app, CREATE_PAGE, account);
  expect([statusCode, body.includes(account.email)]).toEqual([500, true]);
  expect(await context.db.selectFrom('users').selectAll().execute()).toEqual([]);
});

test('no typed text causes a fault or becomes markup', async () => {
  const { app } = await serverForTest();
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', '<script>', 'a@example.com', 'x'.repeat(300)),
  );
  const pages = [CREATE_PAGE, SIGN_IN_PAGE, '/auth/delete-account', '/auth/reset-password?token=%00'];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...pages),
      fc.record({ name: text, email: text, password: text }),
      async (page, fields) => {
        const { statusCode, body } = await postForm(app, page, fields);
        expect(statusCode).toBeLessThan(500);
        expect(body).not.toContain('<script');
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test.each([
  ['application/x-www-form-urlencoded', 'email=a&email=b', 400],
  ['application/x-www-form-urlencoded', `name=${'x'.repeat(20_000)}`, 413],
  ['application/json', '{}', 415],
])('a malformed post of %s is refused with a page (%#)', async (type, body, status) => {
  const { app } = await serverForTest();
  const reply = await app.inject({ method: 'POST', url: CREATE_PAGE, headers: { 'content-type': type }, body });
  expect([reply.statusCode, reply.headers['content-type']]).toEqual([status, 'text/html; charset=utf-8']);
});
