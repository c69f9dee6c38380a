import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { openContext } from '../../context.ts';
import { engineOf, sqliteFileIn } from '../../db/connect.ts';
import { refuseIfInUse } from '../../db/in-use.ts';
import type { Db } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { OperatorError } from '../../operator-error.ts';
import { carryAccounts, type Carried } from '../accounts/index.ts';
import { startEpoch } from '../sync/index.ts';
import { copyTables, planTables } from './copy-tables.ts';

/** A private folder beside the result, since a temporary file system may be too small for a database. */
async function withWorkFolder<Result>(parent: string, work: (folder: string) => Promise<Result>): Promise<Result> {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(parent, '.unfinished-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Opens the SQLite database in a folder, in this installation's mode and brought up to today's tables. */
async function withSqlite<Result>(
  { settings, now }: ServerContext,
  DATA_DIR: string,
  work: (sqlite: Db) => Promise<Result>,
): Promise<Result> {
  const { db } = await openContext({ ...settings, DATA_DIR, DATABASE_URL: undefined }, now);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** A backup is one SQLite file, whichever engine made it. It shows one moment, though the server goes on writing. */
export async function takeBackup(context: ServerContext, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  await withWorkFolder(dirname(file), async (folder) => {
    const draft = join(folder, 'backup');
    const writeDraft = (sqlite: Db): Promise<unknown> => sql`vacuum into ${draft}`.execute(sqlite);
    if (engineOf(context.settings) === 'sqlite') await writeDraft(context.db);
    else {
      await withSqlite(context, folder, async (copy) => {
        const tables = await planTables(copy);
        const snapshot = context.db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
        await snapshot.execute((trx) => copyTables(tables, trx, 'postgres', copy));
        await writeDraft(copy);
      });
    }
    await chmod(draft, 0o600);
    await using written = await open(draft, 'r+');
    await written.sync();
    await rename(draft, file);
  });
}

/** Refuses what is no whole backup. Migrating an empty or foreign file would make it look like an empty installation. */
function checkBackup(copy: string, file: string): void {
  let database: Sqlite.Database | undefined;
  try {
    database = new Sqlite(copy);
    const health = database.pragma('quick_check', { simple: true });
    if (health !== 'ok') throw new Error(String(health));
    database.prepare('select value from installation, kysely_migration').get();
  } catch (error) {
    throw new OperatorError(`${file} is damaged, or is not a backup (${(error as Error).message}). Nothing changed.`);
  } finally {
    database?.close();
  }
}

/** All is prepared in a copy, so no moment shows the old rows under the old epoch, or a deleted account alive. */
export async function restoreBackup(context: ServerContext, file: string): Promise<Carried> {
  const { db, settings, now } = context;
  return withWorkFolder(settings.DATA_DIR, async (folder) => {
    await copyFile(file, sqliteFileIn(folder)).catch((error: Error) => {
      throw new OperatorError(`Cannot read ${file}: ${error.message}`);
    });
    await chmod(sqliteFileIn(folder), 0o600);
    checkBackup(sqliteFileIn(folder), file);
    return withSqlite(context, folder, async (restored) => {
      await startEpoch(restored, db, now());
      const carried = await carryAccounts(context, restored);
      await copyTables(await planTables(restored), restored, 'sqlite', db);
      return carried;
    });
  });
}

/** Keeps the epoch and the sessions, so phones notice nothing. Returns the old database's new name. */
export async function moveToPostgres(context: ServerContext): Promise<string> {
  const { db, settings } = context;
  const file = sqliteFileIn(settings.DATA_DIR);
  if (engineOf(settings) !== 'postgres') throw new OperatorError('Set DATABASE_URL to the new PostgreSQL database.');
  if (!existsSync(file)) throw new OperatorError(`There is no database at ${file}. Check DATA_DIR.`);
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new OperatorError('The database at DATABASE_URL has accounts already. Use an empty one.');
  }
  await withSqlite(context, settings.DATA_DIR, async (sqlite) => {
    await refuseIfInUse(sqlite, 'sqlite');
    await copyTables(await planTables(sqlite), sqlite, 'sqlite', db);
  });
  await rename(file, `${file}.moved`);
  return `${file}.moved`;
}
