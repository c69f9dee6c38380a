import { randomUUID } from 'node:crypto';
import { appendFile, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { beginSignIn, newTestAccount, postForm, type TestOwner, type TestServer } from '../../testing/index.ts';
import { serverForTest } from '../../testing/server-for-test.ts';
import { repeatDeletions } from './deletion.ts';

const statusOf = async (owner: TestOwner) => (await owner.call('GET', '/account')).statusCode;
const idOf = async (owner: TestOwner) => (await owner.call('GET', '/account')).json<{ id: string }>().id;

async function allRows({ context: { db } }: TestServer) {
  const rows: Record<string, unknown[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    rows[name] = (await sql`select * from ${sql.table(name)}`.execute(db)).rows;
  }
  return rows;
}

test('deletion leaves the bare id and nothing else, in the tables and in the files', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  const server = await serverForTest();
  const before = await allRows(server);
  const account = { ...newTestAccount(), name: 'Name To Be Erased' };
  const owner = await server.signUp(account);
  const id = await idOf(owner);
  const signInPage = `/auth/sign-in${beginSignIn().query}`;
  await postForm(server.app, signInPage, account);
  await postForm(server.app, signInPage, { ...account, password: 'not the one' });
  await postForm(server.app, '/auth/forgot-password', account);
  const { rateCounts, resetLinks, signInCodes } = await allRows(server);
  expect([rateCounts, resetLinks, signInCodes].map((rows) => rows?.length)).toEqual([2, 1, 1]);

  expect((await owner.call('DELETE', '/account')).statusCode).toBe(204);

  expect(await allRows(server)).toEqual({ ...before, deletedAccounts: [{ id }] });
  const { DATA_DIR } = server.context.settings;
  for (const file of await readdir(DATA_DIR)) {
    const content = await readFile(join(DATA_DIR, file));
    expect([file, content.includes(account.email), content.includes(account.name)]).toEqual([file, false, false]);
  }
});

test('every table that names an account is erased with it', async () => {
  const { context } = await serverForTest();
  const { rows } = await (
    context.settings.DATABASE_URL
      ? sql<{ name: string }>`select relname as name from pg_constraint join pg_class on pg_class.oid = conrelid
          where confrelid = 'users'::regclass and confdeltype = 'c'`
      : sql<{ name: string }>`select m.name from sqlite_schema m, pragma_foreign_key_list(m.name) k
          where k."table" = 'users' and k.on_delete = 'CASCADE'`
  ).execute(context.db);
  const tables = await context.db.introspection.getTables();
  const owned = tables.filter(({ columns }) => columns.some(({ name }) => /^(user|account)_?id$/i.test(name)));
  expect(rows.map(({ name }) => name)).toEqual(expect.arrayContaining(owned.map(({ name }) => name)));
});

test("every token of a deleted account gets a 410, even an expired one, and the email's next account is new", async () => {
  const server = await serverForTest();
  const account = newTestAccount();
  const [phone, otherPhone] = [await server.signUp(account), await server.signIn(account)];
  const bystander = await server.signInAsGuest();
  await phone.call('DELETE', '/account');
  const successor = await server.signUp(account);
  expect(await Promise.all([phone, otherPhone, bystander, successor].map(statusOf))).toEqual([410, 410, 200, 200]);
  server.skipMinutes(91 * 24 * 60);
  expect([await statusOf(otherPhone), await statusOf(bystander)]).toEqual([410, 401]);
  expect((await otherPhone.call('POST', '/auth/session')).statusCode).toBe(410);
});

test('an account that is merely unknown gets a 401', async () => {
  const server = await serverForTest();
  const guest = await server.signInAsGuest();
  await server.context.db.deleteFrom('users').execute();
  expect(await statusOf(guest)).toBe(401);
});

test('accounts that a restore brings back are deleted again, past a line that a crash cut short', async () => {
  const server = await serverForTest();
  const { db, settings } = server.context;
  expect(await repeatDeletions(server.context)).toBe(0);
  const [backedUp, kept] = [await server.signInAsGuest(), await server.signInAsGuest()];
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', await idOf(backedUp))
    .executeTakeFirstOrThrow();
  const newerThanBackup = await server.signInAsGuest();
  await newerThanBackup.call('DELETE', '/account');
  await appendFile(join(settings.DATA_DIR, 'deleted-accounts.txt'), `\n${randomUUID().slice(0, 11)}`);
  await backedUp.call('DELETE', '/account');
  await db.deleteFrom('deletedAccounts').execute();
  await db.insertInto('users').values(row).execute();

  expect(await repeatDeletions(server.context)).toBe(1);
  expect(await Promise.all([backedUp, newerThanBackup, kept].map(statusOf))).toEqual([410, 410, 200]);
});

test('the web page deletes only with the password and a confirmation', async () => {
  const server = await serverForTest();
  const account = newTestAccount();
  const owner = await server.signUp(account);
  const post = (fields: object) => postForm(server.app, '/auth/delete-account', { ...account, ...fields });
  expect((await post({})).body).toContain('Check the box');
  expect((await post({ understood: 'on', password: 'not the one' })).body).toContain('is not right');
  expect(await statusOf(owner)).toBe(200);
  expect((await post({ understood: 'on' })).body).toContain('Account deleted');
  expect(await statusOf(owner)).toBe(410);
});
