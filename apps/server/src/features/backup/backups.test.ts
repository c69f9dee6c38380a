import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createApi } from '@companion/client';
import { testVehicle } from '@companion/client/testing';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { scratchInstallation, startTestServer } from '../../testing/index.ts';
import { realProfile, serverForTest } from '../../testing/server-for-test.ts';
import { COMMAND, spawnServer } from '../sync/testing/server-process.ts';
import { newChange, OIL_CHANGE, PHOTO } from '../sync/testing/sync-server.ts';
import { restoreBackup, takeBackup } from './backups.ts';

const companion = (env, ...args) => promisify(execFile)(process.execPath, [COMMAND, ...args], { env });
const fileIn = (server, name) => join(server.context.settings.DATA_DIR, name);
const statusOf = async (owner) => (await owner.call('GET', '/account')).statusCode;
const BYTES = Buffer.of(0, 255, 0, 1);

async function ownerWithPhoto(server) {
  const owner = await server.signUp();
  const parentId = (await owner.call('POST', '/vehicles', testVehicle())).json().id;
  const record = newChange('create', 'record', { parentId, fields: { ...OIL_CHANGE, notes: 'Öl \0 🚗' } });
  const fields = { ...PHOTO, sha256: createHash('sha256').update(BYTES).digest('hex'), sizeBytes: BYTES.length };
  const photo = newChange('create', 'receiptPhoto', { parentId: record.rowId, fields });
  const synced = (await owner.call('POST', '/sync', { changes: [record, photo] })).json();
  await owner.call('PUT', `/files/${photo.rowId}`, BYTES);
  return { owner, synced, photoId: photo.rowId };
}

/** Every table but those that a restore changes on purpose. */
async function contents({ context: { db } }) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    if (name !== 'sessions' && name !== 'rateCounts')
      tables[name] = rows
        .filter(({ key }) => key !== 'epoch' && !key?.startsWith('kept-signing-key'))
        .map((row) => JSON.stringify(row))
        .sort();
  }
  return tables;
}

it('restores every table as it was backed up while serving, with a new epoch and its owners signed out', async () => {
  const server = await serverForTest();
  const { owner, synced } = await ownerWithPhoto(server);
  const { id } = (await owner.call('GET', '/account')).json();
  const [file, before] = [fileIn(server, 'backups/one'), await contents(server)];
  await companion(server.environment, 'backup', file);
  expect([await readdir(fileIn(server, 'backups')), (await stat(file)).mode & 0o777]).toEqual([['one'], 0o600]);
  await owner.call('POST', '/sync', { changes: [newChange('delete', 'vehicle', { rowId: synced.rows[0].id })] });
  expect(await contents(server)).not.toEqual(before);

  await expect(companion(server.environment, 'restore', file)).rejects.toThrow('Stop the server first');
  expect(await statusOf(owner)).toBe(200);
  await restoreBackup(server.context, file);
  expect(await contents(server)).toEqual(before);
  expect(await statusOf(owner)).toBe(401);
  const reply = await (await server.addSession(id)).call('POST', '/sync', { epoch: synced.epoch });
  expect(reply.json()).toMatchObject({ restored: true, rows: [] });
});

it('restores from the command line when no server is running', async () => {
  const { environment, remove } = await scratchInstallation();
  onTestFinished(remove);
  const file = join(environment.DATA_DIR, 'backup');
  await companion(environment, 'backup', file);
  expect((await companion(environment, 'restore', file)).stdout).toMatch(/^Restored .*had no accounts to carry over/s);
});

it.each(['the list', 'the database'])('deletes again an account that only %s knows to be deleted', async (knows) => {
  const server = await serverForTest();
  const { owner } = await ownerWithPhoto(server);
  await takeBackup(server.context, fileIn(server, 'backup'));
  await owner.call('DELETE', '/account');
  if (knows === 'the list') await server.context.db.deleteFrom('deletedAccounts').execute();
  else await rm(fileIn(server, 'deleted-accounts.txt'));
  await restoreBackup(server.context, fileIn(server, 'backup'));
  expect(await contents(server)).toMatchObject({ users: [], ownerRows: [], ownerFiles: [] });
  expect(await statusOf(owner)).toBe(410);
});

it('changes nothing for a file that is missing, foreign, cut short, too new or from the other mode', async () => {
  const [server, real] = [await serverForTest(), await serverForTest({ profile: realProfile })];
  const { owner } = await ownerWithPhoto(server);
  await takeBackup(server.context, fileIn(server, 'whole'));
  await takeBackup(real.context, fileIn(server, 'real'));
  await takeBackup(server.context, fileIn(server, 'later'));
  new Sqlite(fileIn(server, 'later')).exec("insert into kysely_migration values ('9999-later', '9999-01-01')").close();
  const whole = await readFile(fileIn(server, 'whole'));
  const files = { empty: '', text: 'vin,make\n'.repeat(200), cut: whole.subarray(0, whole.length / 2) };
  const restore = (name) => restoreBackup(server.context, fileIn(server, name));
  for (const [name, content] of Object.entries(files)) {
    await writeFile(fileIn(server, name), content);
    await expect(restore(name)).rejects.toThrow('is damaged, or is not a backup');
  }
  await expect(restore('missing')).rejects.toThrow('Cannot read');
  await expect(restore('later')).rejects.toThrow('made by a newer release');
  await expect(restore('real')).rejects.toThrow('made in real mode');
  await expect(takeBackup(server.context, fileIn(server, 'whole'))).rejects.toThrow('exists already');
  expect(await statusOf(owner)).toBe(200);
});

describe.runIf(process.env.TEST_DATABASE_URL)('between the engines', () => {
  const onSqlite = { environment: { DATABASE_URL: '' } };

  it("restores PostgreSQL's backup on SQLite", async () => {
    const [postgres, sqlite] = [await serverForTest(), await serverForTest(onSqlite)];
    await ownerWithPhoto(postgres);
    await takeBackup(postgres.context, fileIn(sqlite, 'backup'));
    await restoreBackup(sqlite.context, fileIn(sqlite, 'backup'));
    expect(await contents(sqlite)).toEqual(await contents(postgres));
  });

  it('moves to PostgreSQL once the server has stopped, and phones notice nothing', async () => {
    const [server, empty] = [await startTestServer(onSqlite), await scratchInstallation()];
    onTestFinished(() => Promise.all([server.close(), empty.remove()]));
    const { owner, synced, photoId } = await ownerWithPhoto(server);
    const environment = { ...server.environment, DATABASE_URL: empty.environment.DATABASE_URL };
    await expect(companion(environment, 'move-to-postgres')).rejects.toThrow('Stop the server first');
    await server.stop();
    await companion(environment, 'move-to-postgres');

    const api = createApi((await spawnServer(environment)).transport, { token: () => owner.token });
    const reply = await api.sync({ body: { epoch: synced.epoch } });
    expect(reply).toMatchObject({ restored: false, rows: synced.rows });
    expect(await api.downloadFile({ params: { id: photoId } })).toEqual(new Uint8Array(BYTES));
  });
});
