import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { testVehicle } from '@companion/client/testing';
import { sql } from 'kysely';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { beginSignIn, newTestAccount, postForm } from '../../../testing/index.ts';
import { realProfile, serverForTest } from '../../../testing/server-for-test.ts';
import { COMMAND } from '../../sync/testing/server-process.ts';
import { digest } from '../digest.ts';

const SLOW = { timeout: 20_000 };
const RIGHT = 'right@example.com';
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const detailsOf = async (owner) => (await owner.call('GET', '/account')).json();

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

async function setUp() {
  const server = await serverForTest({ profile: realProfile });
  const { app, mailbox, context } = server;
  const account = newTestAccount();
  const rowsOf = async (table) => (await sql`select * from ${sql.table(table)}`.execute(context.db)).rows;

  function visitAt(address, codeVerifier) {
    const query = address.slice(address.indexOf('?'));
    return {
      address,
      read: async () => (await app.inject(address)).body,
      type: (code) => postForm(app, `/auth/email-code${query}`, { code }),
      sendTo: (email) => postForm(app, `/auth/confirm-email${query}`, { email }),
      putOff: () => postForm(app, `/auth/confirm-later${query}`),
      async enter({ headers }) {
        const body = { code: new URL(headers.location).searchParams.get('code'), codeVerifier };
        return server.withToken((await app.inject({ method: 'POST', url: '/api/auth/session', body })).json().token);
      },
    };
  }
  async function begin(page, fields = account) {
    const { query, codeVerifier } = beginSignIn();
    return visitAt((await postForm(app, `/auth/${page}${query}`, fields)).headers.location, codeVerifier);
  }
  /** As release 0.2.0 made it, and still signed in on a phone. */
  async function unconfirmedOwner() {
    const owner = await server.signUp(account);
    await context.db.updateTable('users').set({ emailVerified: 0 }).execute();
    mailbox.mails.length = 0;
    return owner;
  }
  const fromApp = async (owner) => visitAt((await owner.call('POST', '/account/email-confirmation')).json().pagePath);
  async function askForReset(email) {
    const earlier = mailbox.mails.length;
    await postForm(app, '/auth/forgot-password', { email });
    await expect.poll(() => mailbox.mails.length, SLOW).toBe(earlier + 1);
    return /\/auth\/reset-password\?token=\w+/.exec(mailbox.mails.at(-1).content)?.[0];
  }
  return { server, app, mailbox, account, rowsOf, visitAt, begin, unconfirmedOwner, fromApp, askForReset };
}

describe('sign-up', () => {
  test('makes no account or session until the mailed code is typed, and stores neither code nor password', async () => {
    const { server, mailbox, account, rowsOf, begin } = await setUp();
    const visit = await begin('create-account');
    const code = mailbox.codeFor(account.email);
    expect(await visit.read()).toContain(account.email);
    expect(mailbox.mails[0].content).toContain('You can ignore this email');
    expect(mailbox.mails[0].content).not.toContain(account.name);
    expect([await rowsOf('users'), await rowsOf('sessions')]).toEqual([[], []]);
    const stored = Object.values((await rowsOf('emailProofs'))[0]);
    const ticket = new URLSearchParams(visit.address).get('ticket');
    for (const secret of [code, digest(code), ticket, account.password]) expect(stored).not.toContain(secret);
    await expect(server.signIn(account)).rejects.toThrow('400');
    expect((await visit.putOff()).statusCode).toBe(400);

    const owner = await visit.enter(await visit.type(` ${code.slice(0, 3)} ${code.slice(3)}`));
    expect(await detailsOf(owner)).toMatchObject({ email: account.email, emailConfirmed: true });
    expect(await detailsOf(await server.signIn(account))).toEqual(await detailsOf(owner));
  });

  test("takes a corrected address, and the stranger's code no longer works", async () => {
    const { mailbox, account, begin } = await setUp();
    const visit = await begin('create-account');
    expect((await visit.sendTo('right@')).body).toContain('Enter an email address');
    await visit.sendTo(RIGHT);
    expect(await visit.read()).toContain(RIGHT);
    expect((await visit.type(mailbox.codeFor(account.email))).body).toContain('That code is not right');
    expect(await detailsOf(await visit.enter(await visit.type(mailbox.codeFor(RIGHT))))).toMatchObject({
      email: RIGHT,
    });
  });

  test('sends a live code again, and a new one after 15 minutes; the page lasts an hour', async () => {
    const { server, app, mailbox, account, begin } = await setUp();
    const visit = await begin('create-account');
    const first = mailbox.codeFor(account.email);
    const { location } = (await visit.sendTo(account.email)).headers;
    expect((await app.inject(location)).body).toContain('We sent another email');
    expect([mailbox.mails.length, mailbox.codeFor(account.email)]).toEqual([2, first]);
    server.skipMinutes(15);
    expect((await visit.type(first)).body).toContain('That code has expired');
    await visit.sendTo(account.email);
    expect((await visit.type(first)).body).toContain('That code is not right');
    server.skipMinutes(60);
    expect((await visit.type(mailbox.codeFor(account.email))).body).toContain('This page has expired');
  });

  test('allows five tries of a code, also when they come at once or after sending it again', async () => {
    const { mailbox, account, begin } = await setUp();
    const visit = await begin('create-account');
    const code = mailbox.codeFor(account.email);
    expect((await visit.type('12345')).body).toContain('Enter the 6 digits');
    await visit.type(otherThan(code));
    await visit.sendTo(account.email);
    const tries = await Promise.all(Array.from({ length: 8 }, () => visit.type(otherThan(code))));
    expect(tries.filter(({ body }) => body.includes('That code is not right'))).toHaveLength(3);
    expect((await visit.type(code)).body).toContain('too many wrong codes');
    await visit.sendTo(account.email);
    expect((await visit.type(mailbox.codeFor(account.email))).statusCode).toBe(303);
  });

  test('gives one code and one account for double taps, and the code is then spent', async () => {
    const { server, app, mailbox, account, rowsOf, visitAt } = await setUp();
    const { query, codeVerifier } = beginSignIn();
    const page = `/auth/create-account${query}`;
    const ticket = /name="ticket" value="([^"]+)"/.exec((await app.inject(page)).body)[1];
    const posts = await Promise.all([1, 2].map(() => postForm(app, page, { ...account, ticket })));
    expect(new Set(mailbox.mails.map(({ content }) => /code is \d+/.exec(content)[0])).size).toBe(1);
    const [visit, code] = [visitAt(posts[1].headers.location, codeVerifier), mailbox.codeFor(account.email)];
    for (const reply of await Promise.all([visit.type(code), visit.type(code)])) {
      expect(await detailsOf(await visit.enter(reply))).toMatchObject({ email: account.email });
    }
    expect(await rowsOf('users')).toHaveLength(1);

    const inAnotherApp = visitAt(`${beginSignIn().query}&ticket=${ticket}`);
    expect((await inAnotherApp.type(code)).body).toContain('This page has expired');
    expect((await visit.sendTo(RIGHT)).body).toContain('This page has expired');
    server.skipMinutes(1);
    expect((await visit.type(code)).body).toContain('This page has expired');
  });

  test("that was abandoned does not hold up the address's owner, even after all its mails", async () => {
    const { server, mailbox, account, begin } = await setUp();
    const abandoned = await begin('create-account');
    const statuses = [];
    for (let n = 0; n < 6; n++) statuses.push((await abandoned.sendTo(account.email)).statusCode);
    expect(statuses).toEqual([303, 303, 303, 303, 429, 429]);
    const itsCode = mailbox.codeFor(account.email);
    const owner = await server.signUp({ ...account, name: 'Holder', password: 'their own password' });
    expect((await abandoned.type(itsCode)).body).toContain('Another account has this email');
    await expect(server.signIn(account)).rejects.toThrow('400');
    expect(await detailsOf(owner)).toMatchObject({ displayName: 'Holder' });
  });

  test('mails one address ten codes an hour at most', async () => {
    const { server, mailbox, account, begin } = await setUp();
    for (const visit of [await begin('create-account'), await begin('create-account')]) {
      for (let n = 0; n < 4; n++) await visit.sendTo(account.email);
    }
    await expect(server.signUp(account)).rejects.toThrow('429');
    expect(mailbox.mails).toHaveLength(10);
  });

  test('says on the page when the mail was not sent', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    const { app, mailbox, account, begin } = await setUp();
    const visit = await begin('create-account');
    mailbox.refusing = true;
    const replies = [
      await postForm(app, `/auth/create-account${beginSignIn().query}`, account),
      await visit.sendTo(RIGHT),
    ];
    for (const { statusCode, body } of replies)
      expect([statusCode, /couldn&#39;t send the email/.test(body)]).toEqual([503, true]);
    expect(replies[0].body).toContain(account.email);
    expect(await visit.read()).toContain("wasn't sent");
    expect(log.mock.calls.join()).not.toContain(account.email);
    mailbox.refusing = false;
    await visit.sendTo(RIGHT);
    expect((await visit.type(mailbox.codeFor(RIGHT))).statusCode).toBe(303);
  });

  test('mails nothing to an address that an account has confirmed', async () => {
    const { server, app, mailbox, account, begin } = await setUp();
    await server.signUp(account);
    const again = { ...account, password: 'another password' };
    expect((await postForm(app, `/auth/create-account${beginSignIn().query}`, again)).body).toContain('already has');
    const visit = await begin('create-account', newTestAccount());
    expect((await visit.sendTo(account.email)).body).toContain('Another account has this email');
    expect(mailbox.mails.filter(({ to }) => to.includes(account.email))).toHaveLength(1);
  });

  test('that is left unfinished is erased by the sweep', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { server, rowsOf, begin } = await setUp();
    await begin('create-account');
    server.skipMinutes(60);
    vi.advanceTimersByTime(5 * 60_000);
    await expect.poll(() => rowsOf('emailProofs'), SLOW).toEqual([]);
  });

  test('needs no code in sample mode, where the app is asked for none', async () => {
    const owner = await (await serverForTest()).signUp();
    expect(await detailsOf(owner)).toMatchObject({ emailConfirmed: null });
    expect((await owner.call('POST', '/account/email-confirmation')).json()).toEqual({ pagePath: null });
  });
});

describe('an account whose address was never confirmed', () => {
  test('is asked at each sign-in, can put it off, and is mailed nothing until its owner says so', async () => {
    const { server, mailbox, account, rowsOf, begin, unconfirmedOwner } = await setUp();
    await unconfirmedOwner();
    const first = await begin('sign-in');
    expect(await first.read()).toContain(`value="${account.email}"`);
    await first.putOff();
    const owner = await first.enter(await first.putOff());
    expect([await detailsOf(owner), mailbox.mails]).toMatchObject([{ emailConfirmed: false }, []]);

    const second = await begin('sign-in');
    server.skipMinutes(30);
    const expiries = (await rowsOf('sessions')).map(({ expiresAt }) => new Date(expiresAt));
    expect(expiries.filter((expiry) => expiry <= server.context.now())).toEqual([]);
    await second.sendTo(account.email);
    await second.enter(await second.type(mailbox.codeFor(account.email)));
    expect(await detailsOf(await server.signIn(account))).toEqual({
      ...(await detailsOf(owner)),
      emailConfirmed: true,
    });
  });

  test('still gives release 0.2.0 the details that it reads', async () => {
    const released = z.object({
      id: z.string(),
      displayName: z.string(),
      email: z.string().nullable(),
      createdAt: z.iso.datetime(),
    });
    const { account, unconfirmedOwner } = await setUp();
    expect(released.parse(await detailsOf(await unconfirmedOwner()))).toMatchObject({ email: account.email });
  });

  test('is not opened by its mailbox, and is once its owner has corrected the address from a phone', async () => {
    const { server, app, mailbox, account, unconfirmedOwner, fromApp, askForReset } = await setUp();
    const phone = await server.signUp(account);
    const linkFromBeforeTheUpgrade = await askForReset(account.email);
    await unconfirmedOwner();
    const reset = async (link) => (await postForm(app, link, { password: 'a new password' })).body;
    expect(await reset(linkFromBeforeTheUpgrade)).toContain('This link has expired');
    expect(await askForReset(account.email)).toBeUndefined();
    expect(mailbox.mails.at(-1).content).toContain('never confirmed');

    const [visit, leftOpen] = [await fromApp(phone), await fromApp(phone)];
    await visit.sendTo(RIGHT);
    expect(await detailsOf(phone)).toMatchObject({ email: account.email, emailConfirmed: false });
    expect((await visit.type(mailbox.codeFor(RIGHT))).body).toContain('Email confirmed');
    expect(await detailsOf(phone)).toMatchObject({ email: RIGHT, emailConfirmed: true });
    expect((await leftOpen.sendTo('third@example.com')).body).toContain('This page has expired');
    expect((await phone.call('POST', '/account/email-confirmation')).json()).toEqual({ pagePath: null });
    expect(await reset(linkFromBeforeTheUpgrade)).toContain('This link has expired');
    expect(await reset(await askForReset(RIGHT))).toContain('Password changed');
    await expect(server.signIn({ email: RIGHT, password: 'a new password' })).resolves.toHaveProperty('token');
  });

  test('cannot be readdressed from a page that a phone opened before signing out', async () => {
    const { unconfirmedOwner, fromApp } = await setUp();
    const phone = await unconfirmedOwner();
    const visit = await fromApp(phone);
    await phone.call('DELETE', '/auth/session');
    expect((await visit.sendTo(RIGHT)).body).toContain('This page has expired');
  });

  test("gives the address up to its holder's new account, and keeps its data and its password", async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { server, mailbox, account, rowsOf, begin, unconfirmedOwner } = await setUp();
    const phone = await unconfirmedOwner();
    const { id } = await detailsOf(phone);
    await phone.call('POST', '/vehicles', testVehicle());
    const signUp = await begin('create-account', { ...account, password: "the holder's password" });
    expect(await signUp.read()).toContain('An earlier account gave this address');
    const holder = await signUp.enter(await signUp.type(mailbox.codeFor(account.email)));
    expect((await holder.call('POST', '/sync', {})).json().rows).toEqual([]);
    expect(await detailsOf(phone)).toMatchObject({ id, email: account.email, emailConfirmed: false });

    await phone.call('DELETE', '/auth/session');
    server.skipMinutes(60);
    vi.advanceTimersByTime(5 * 60_000);
    await expect.poll(() => rowsOf('rateCounts'), SLOW).toEqual([]);
    await expect(server.signIn({ ...account, password: 'neither of the two' })).rejects.toThrow('400');
    const visit = await begin('sign-in');
    expect((await visit.sendTo(account.email)).body).toContain('Another account has this email');
    await visit.sendTo(RIGHT);
    const owner = await visit.enter(await visit.type(mailbox.codeFor(RIGHT)));
    expect(await detailsOf(owner)).toMatchObject({ id, email: RIGHT, emailConfirmed: true });
    expect((await owner.call('POST', '/sync', {})).json().rows[0]).toMatchObject({ entity: 'vehicle' });
  });

  test('can be found and readdressed by the operator, for an owner with no password and no phone', async () => {
    const { server, account, unconfirmedOwner, askForReset } = await setUp();
    const taken = newTestAccount();
    const phone = await unconfirmedOwner();
    await server.signUp(taken);
    const { vin } = (await phone.call('POST', '/vehicles', testVehicle())).json();
    const command = (...args) =>
      promisify(execFile)(process.execPath, [COMMAND, 'account', ...args], { env: server.environment });
    const { stdout } = await command('find', account.email.toUpperCase());
    expect(stdout).toMatch(new RegExp(`^\\S+  Test Owner, since \\S+, email not confirmed\\n  ${vin}  2016 Jeep`));
    const [id] = stdout.split(' ');
    await expect(command('find', RIGHT)).rejects.toThrow('No account has the email');
    await expect(command('set-email', 'no-such-id', RIGHT)).rejects.toThrow('No account with an email has the id');
    await expect(command('set-email', id, taken.email)).rejects.toThrow('Another account has confirmed');
    await command('set-email', id, RIGHT);
    expect(await askForReset(RIGHT)).toBeDefined();
  });
});

test("signing in to the account that took an address buys no more guesses at the earlier one's password", async () => {
  const { server, account, unconfirmedOwner } = await setUp();
  await unconfirmedOwner();
  const taker = { ...account, password: 'the mailbox holder' };
  await server.signUp(taker);
  const guess = () => server.signIn({ ...account, password: 'a wrong guess' });
  for (let count = 0; count < 8; count++) await expect(guess()).rejects.toThrow('400');
  await server.signIn(taker);
  await expect(guess()).rejects.toThrow('429');
});
