import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { engineOf } from '../../db/connect.ts';
import type { Db } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { forgetCounts } from './rate-limits.ts';

type Installation = Pick<ServerContext, 'db' | 'settings'>;

const LIST_FILE = 'deleted-accounts.txt';
const IDS_PER_TRANSACTION = 200;

/** Returns how many of the accounts existed. */
async function erase(trx: Db, ids: string[]): Promise<number> {
  await trx
    .insertInto('deletedAccounts')
    .values(ids.map((id) => ({ id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const erased = await trx.deleteFrom('users').where('id', 'in', ids).returning('email').execute();
  await forgetCounts(trx, [...ids, ...erased.flatMap(({ email }) => email ?? [])]);
  return erased.length;
}

/**
 * SQLite's write-ahead log still holds erased rows. Waiting for another process's reader would freeze the server,
 * so this gives up at once, and the next sweep tries again.
 */
export async function emptyWriteAheadLog({ db, settings }: Installation): Promise<void> {
  if (engineOf(settings) !== 'sqlite') return;
  await db.connection().execute(async (connection) => {
    const { rows } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(connection);
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      await sql`pragma wal_checkpoint(truncate)`.execute(connection);
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(rows[0]?.timeout)}`.execute(connection);
    }
  });
}

export async function eraseAccount(installation: Installation, accountId: string): Promise<void> {
  const { DATA_DIR } = installation.settings;
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  await installation.db.transaction().execute(async (trx) => {
    await erase(trx, [accountId]);
    // Listed last, so that a failed deletion lists nothing. The line break comes first, to end a line cut by a crash.
    await appendFile(join(DATA_DIR, LIST_FILE), `\n${accountId}`, { flush: true, mode: 0o600 });
  });
  await emptyWriteAheadLog(installation);
}

/** For after a restore: deletes the accounts on the list that is kept outside the database. Returns how many were back. */
export async function repeatDeletions(installation: Installation): Promise<number> {
  const list = await readFile(join(installation.settings.DATA_DIR, LIST_FILE), 'utf8').catch(
    (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? '' : Promise.reject(error)),
  );
  const ids = list.match(/\S+/g) ?? [];
  let erased = 0;
  for (let start = 0; start < ids.length; start += IDS_PER_TRANSACTION) {
    const batch = ids.slice(start, start + IDS_PER_TRANSACTION);
    erased += await installation.db.transaction().execute((trx) => erase(trx, batch));
  }
  await emptyWriteAheadLog(installation);
  return erased;
}
