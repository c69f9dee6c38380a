import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createApi } from '@companion/client';
import { memoryDevice, steppedPhone, testVehicle } from '@companion/client/testing';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { beginSignIn, newTestAccount, postForm } from '../../testing/index.ts';
import { realProfile, serverForTest } from '../../testing/server-for-test.ts';
import { restoreBackup, takeBackup } from '../backup/backups.ts';
import { COMMAND } from '../sync/testing/server-process.ts';
import { startSyncServer } from '../sync/testing/sync-server.ts';
import { setEmail } from './commands.ts';

const SLOW = { timeout: 20_000 };
const NOTHING = { accounts: 0, guests: 0, passwords: 0, emails: 0, lostEmails: 0, deletions: 0 };
const statusOf = async (owner) => (await owner.call('GET', '/account')).statusCode;
const detailsOf = async (owner) => (await owner.call('GET', '/account')).json();
const realServer = () => serverForTest({ profile: realProfile });
const countUsers = async ({ context }) => (await context.db.selectFrom('users').select('id').execute()).length;

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

async function backUp({ context }) {
  const file = join(context.settings.DATA_DIR, randomUUID());
  await takeBackup(context, file);
  return file;
}

/** A server that starts on the restored database, and so reads its signing keys. */
const restarted = ({ environment, context }) => serverForTest({ environment, now: context.now });

async function changePassword({ app, mailbox }, account) {
  const earlier = mailbox.mails.length;
  await postForm(app, '/auth/forgot-password', account);
  await expect.poll(() => mailbox.mails.length, SLOW).toBe(earlier + 1);
  const password = randomUUID();
  await postForm(app, /\/auth\/reset-password\?token=\w+/.exec(mailbox.mails.at(-1).content)[0], { password });
  return { ...account, password };
}

async function readdress(server, owner, email) {
  vi.spyOn(console, 'log').mockImplementation(() => undefined);
  server.skipMinutes(1);
  await setEmail(server.context, (await detailsOf(owner)).id, email);
}

describe('a restore', () => {
  it('keeps newer accounts and passwords, revives no deleted account, and says so', async () => {
    const server = await realServer();
    const [old, newer, deleted] = [newTestAccount(), newTestAccount(), newTestAccount()];
    const [phone, leaver] = [await server.signUp(old), await server.signUp(deleted)];
    const file = await backUp(server);
    const changed = await changePassword(server, old);
    const details = await detailsOf(await server.signUp(newer));
    await leaver.call('DELETE', '/account');
    const successor = await detailsOf(await server.signUp({ ...deleted, password: 'the next password' }));
    await server.stop();

    const env = { ...server.environment, SMTP_URL: '' };
    const { stdout } = await promisify(execFile)(process.execPath, [COMMAND, 'restore', file], { env });
    expect(stdout).toMatch(/Accounts made since the backup: 2\n.*Changed passwords: 1\n.*deleted again: 1\n/s);
    const after = await restarted(server);
    expect(await Promise.all([phone, leaver].map(({ token }) => statusOf(after.withToken(token))))).toEqual([401, 410]);
    for (const stale of [old, deleted]) await expect(after.signIn(stale)).rejects.toThrow('400');
    expect(await detailsOf(await after.signIn(changed))).toMatchObject({ email: old.email });
    expect(await detailsOf(await after.signIn(newer))).toEqual(details);
    expect(await detailsOf(await after.signIn({ ...deleted, password: 'the next password' }))).toEqual(successor);
  });

  it("lets a newer account's phone give its rows back", async () => {
    const server = await startSyncServer();
    try {
      const file = await server.backUp();
      const accountId = await server.newAccount();
      const api = createApi(server.transportFor(accountId), { token: () => null });
      const phone = steppedPhone(accountId, memoryDevice());
      const { id } = await api.addVehicle({ body: testVehicle() });
      await phone.exchangeRows(api);
      await server.restore(file);
      expect(await server.rowsOf(accountId)).toEqual([]);
      await phone.exchangeRows(api);
      expect(await server.rowsOf(accountId)).toContainEqual(expect.objectContaining({ id, entity: 'vehicle' }));
    } finally {
      await server.close();
    }
  });

  it('keeps confirmed and changed emails, also two that were swapped', async () => {
    const server = await realServer();
    const accounts = [newTestAccount(), newTestAccount(), newTestAccount()];
    const owners = await Promise.all(accounts.map((account) => server.signUp(account)));
    await server.context.db.updateTable('users').set({ emailVerified: 0 }).execute();
    const file = await backUp(server);
    const emails = [accounts[1].email, accounts[0].email, accounts[2].email];
    for (const [n, owner] of owners.entries()) await readdress(server, owner, emails[n]);
    const before = await Promise.all(owners.map(detailsOf));

    expect((await restoreBackup(server.context, file)).counts).toEqual({ ...NOTHING, emails: 3 });
    const signedIn = await Promise.all(
      accounts.map(({ password }, n) => server.signIn({ email: emails[n], password })),
    );
    expect(await Promise.all(signedIn.map(detailsOf))).toEqual(before);
  });

  it('leaves an address with the account that has it now, and the earlier one keeps its data and password', async () => {
    const [lost, fresh] = [await realServer(), await realServer()];
    const account = newTestAccount();
    const original = await lost.signUp(account);
    await original.call('POST', '/vehicles', testVehicle());
    const again = { ...account, password: 'another password' };
    const successor = await detailsOf(await fresh.signUp(again));

    const { counts } = await restoreBackup(fresh.context, await backUp(lost));
    expect(counts).toEqual({ ...NOTHING, accounts: 1, lostEmails: 1 });
    expect(await detailsOf(await fresh.signIn(again))).toEqual(successor);
    const owner = await fresh.signIn(account);
    expect(await detailsOf(owner)).toEqual({ ...(await detailsOf(original)), emailConfirmed: false });
    expect((await owner.call('POST', '/sync', {})).json().rows[0]).toMatchObject({ entity: 'vehicle' });
  });

  it('asks which account, when the same email and password open the earlier one too', async () => {
    const [lost, fresh] = [await realServer(), await realServer()];
    const account = newTestAccount();
    const original = await lost.signUp(account);
    await original.call('POST', '/vehicles', testVehicle());
    const successor = await fresh.signUp(account);
    const ids = [(await detailsOf(successor)).id, (await detailsOf(original)).id];
    await restoreBackup(fresh.context, await backUp(lost));

    const { query, codeVerifier } = beginSignIn();
    const { body: page } = await postForm(fresh.app, `/auth/sign-in${query}`, account);
    expect(page).toMatch(/0 vehicles.*1 vehicle/s);
    fresh.skipMinutes(10);
    const opened = [];
    for (const [, action] of page.replaceAll('&amp;', '&').matchAll(/action="([^"]+)"/g)) {
      const readdressing = await postForm(fresh.app, action.replace('confirm-later', 'confirm-email'), account);
      expect(readdressing.body).toContain('This page has expired');
      const code = new URL((await postForm(fresh.app, action)).headers.location).searchParams.get('code');
      const reply = await fresh.app.inject({ method: 'POST', url: '/api/auth/session', body: { code, codeVerifier } });
      opened.push((await detailsOf(fresh.withToken(reply.json().token))).id);
    }
    expect(opened).toEqual(ids);
  });

  it('knows the tokens of accounts that were made or deleted on an empty database', async () => {
    const [lost, fresh] = [await realServer(), await realServer()];
    const [owner, leaver] = [await fresh.signUp(newTestAccount()), await fresh.signUp(newTestAccount())];
    await leaver.call('DELETE', '/account');
    await restoreBackup(fresh.context, await backUp(lost));
    const after = await restarted(fresh);
    const answers = await Promise.all([owner, leaver].map(({ token }) => detailsOf(after.withToken(token))));
    expect(answers).toMatchObject([{ status: 401, type: 'about:blank' }, { status: 410 }]);
  });

  it('goes ahead on an empty database, and takes nothing from one that is older than the backup', async () => {
    const [lost, fresh] = [await realServer(), await realServer()];
    const [account, deleted] = [newTestAccount(), newTestAccount()];
    const [owner, leaver] = [await lost.signUp(account), await lost.signUp(deleted)];
    const older = await backUp(lost);
    await leaver.call('DELETE', '/account');
    await readdress(lost, owner, deleted.email);
    const current = await changePassword(lost, { ...account, email: deleted.email });

    expect(await restoreBackup(fresh.context, older)).toEqual({ hadAccounts: false, counts: NOTHING });
    expect(await restoreBackup(fresh.context, await backUp(lost))).toEqual({ hadAccounts: true, counts: NOTHING });
    expect(await detailsOf(await fresh.signIn(current))).toMatchObject({ email: deleted.email, emailConfirmed: true });
    expect(await countUsers(fresh)).toBe(1);
  });

  it('carries more accounts than travel at once', async () => {
    const server = await realServer();
    const file = await backUp(server);
    const time = server.context.now().toISOString();
    const user = (_, n) => ({
      id: `id-${n}`,
      name: 'Owner',
      email: `${n}@example.com`,
      createdAt: time,
      updatedAt: time,
    });
    await server.context.db
      .insertInto('users')
      .values(Array.from({ length: 1_201 }, user))
      .execute();
    expect((await restoreBackup(server.context, file)).counts.accounts).toBe(1_201);
    expect(await countUsers(server)).toBe(1_201);
  });
});

describe('guests', () => {
  async function serverWithSweep() {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const server = await serverForTest();
    /** Returns once the sweep has removed a guest who was made for it to remove. */
    async function sweep() {
      const marker = await server.signInAsGuest();
      const { id } = await detailsOf(marker);
      await marker.call('DELETE', '/auth/session');
      vi.advanceTimersByTime(5 * 60_000);
      await expect
        .poll(() => server.context.db.selectFrom('users').select('id').where('id', '=', id).execute(), SLOW)
        .toEqual([]);
    }
    return { ...server, sweep };
  }

  it('stay signed in through a restore and the sweep, unless they had signed out', async () => {
    const server = await serverWithSweep();
    const [backedUp, swept, justLeft] = await Promise.all([1, 2, 3].map(() => server.signInAsGuest()));
    await backedUp.call('POST', '/vehicles', testVehicle());
    const file = await backUp(server);
    await swept.call('DELETE', '/auth/session');
    await server.sweep();
    await justLeft.call('DELETE', '/auth/session');
    const newer = await server.signInAsGuest();

    expect((await restoreBackup(server.context, file)).counts).toEqual({ ...NOTHING, guests: 1 });
    const statuses = () => Promise.all([backedUp, newer, swept, justLeft].map(statusOf));
    expect(await statuses()).toEqual([200, 200, 401, 401]);
    await server.sweep();
    expect(await countUsers(server)).toBe(2);
    await restoreBackup(server.context, file);
    expect(await statuses()).toEqual([200, 200, 401, 401]);
    expect((await backedUp.call('POST', '/sync', {})).json().rows[0]).toMatchObject({ entity: 'vehicle' });
  });

  it('stay when only the backup is left, with a token renewed since', async () => {
    const lost = await serverForTest();
    const guest = await lost.signInAsGuest();
    const file = await backUp(lost);
    lost.skipMinutes(80 * 24 * 60);
    const { token } = (await guest.call('POST', '/auth/session')).json();
    const fresh = await serverWithSweep();
    fresh.skipMinutes(100 * 24 * 60);

    await restoreBackup(fresh.context, file);
    await fresh.sweep();
    const after = await restarted(fresh);
    expect([await statusOf(after.withToken(token)), await statusOf(after.withToken(guest.token))]).toEqual([200, 401]);
  });

  it('stay when they were made on an empty database that served before the restore', async () => {
    const [lost, fresh] = [await serverForTest(), await serverForTest()];
    const guests = [await lost.signInAsGuest(), await fresh.signInAsGuest()];
    await restoreBackup(fresh.context, await backUp(lost));
    const after = await restarted(fresh);
    expect(await Promise.all(guests.map(({ token }) => statusOf(after.withToken(token))))).toEqual([200, 200]);
  });
});
