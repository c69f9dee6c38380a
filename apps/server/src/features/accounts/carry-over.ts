import type { Selectable } from 'kysely';
import type { Db, Tables } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { repeatDeletions } from './deletion.ts';
import { deleteDepartedGuests, selectGuests } from './guests.ts';
import { TOKEN_LIFETIME_MS } from './sessions.ts';
import { keepSigningKeys } from './tokens.ts';

const BATCH = 500;

type User = Selectable<Tables['users']>;
type Counts = Record<'accounts' | 'guests' | 'passwords' | 'emails' | 'lostEmails' | 'deletions', number>;

export interface Carried {
  /** False when the replaced database was new or empty. */
  hadAccounts: boolean;
  counts: Counts;
}

async function* inBatches<Name extends 'users' | 'credentials' | 'deletedAccounts' | 'departedGuests'>(
  db: Db,
  table: Name,
): AsyncGenerator<Selectable<Tables[Name]>[]> {
  // Every one of these tables has an id, which is all that the query relies on.
  const ordered = db
    .selectFrom(table as 'deletedAccounts')
    .selectAll()
    .orderBy('id')
    .limit(BATCH);
  for (let rows = await ordered.execute(); rows.length > 0;) {
    yield rows as Selectable<Tables[Name]>[];
    rows = await ordered.where('id', '>', rows.at(-1)!.id).execute();
  }
}

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> => new Map(rows.map((row) => [row.id, row]));

/** Each instance lists only the deletions that it carried out, but the database being replaced knows them all. */
async function carryDepartures(replaced: Db, restored: Db): Promise<number> {
  for (const table of ['deletedAccounts', 'departedGuests'] as const) {
    for await (const ids of inBatches(replaced, table)) {
      const insert = restored.insertInto(table).values(ids);
      await insert.onConflict((conflict) => conflict.doNothing()).execute();
    }
  }
  await deleteDepartedGuests(restored);
  const deleted = restored.deleteFrom('users').where('id', 'in', restored.selectFrom('deletedAccounts').select('id'));
  return Number((await deleted.executeTakeFirstOrThrow()).numDeletedRows);
}

/** Returns those that are neither deleted nor departed. */
async function withoutTheGone(restored: Db, users: User[]): Promise<User[]> {
  const listed = (table: 'deletedAccounts' | 'departedGuests'): Promise<{ id: string }[]> =>
    restored.selectFrom(table).select('id').where('id', 'in', idsOf(users)).execute();
  const gone = byId([...(await listed('deletedAccounts')), ...(await listed('departedGuests'))]);
  return users.filter(({ id }) => !gone.has(id));
}

/** The replaced database is not always the newer one, as when it came from an older backup. */
async function carryUsers(trx: Db, users: User[], counts: Counts, losers: Set<string>): Promise<void> {
  const backedUp = byId(await trx.selectFrom('users').selectAll().where('id', 'in', idsOf(users)).execute());
  for (const user of await withoutTheGone(trx, users)) {
    const { id, email, lostEmail, emailVerified, updatedAt } = user;
    const old = backedUp.get(id);
    const isSame = old?.email === email && old.lostEmail === lostEmail && old.emailVerified === emailVerified;
    if (old && (isSame || old.updatedAt > updatedAt)) continue;
    // An account that has the address in the backup gives way. If it has a newer address, that is carried in its turn.
    const rival = trx.updateTable('users').where('email', '=', email).where('id', '<>', id);
    const loser = await rival
      .set({ email: null, lostEmail: email, emailVerified: 0 })
      .returning('id')
      .executeTakeFirst();
    if (loser) losers.add(loser.id);
    if (lostEmail) losers.add(id);
    else losers.delete(id);
    const insert = trx.insertInto('users').values(user);
    await insert.onConflict((conflict) => conflict.column('id').doUpdateSet(user)).execute();
    if (!old) counts[(email ?? lostEmail) ? 'accounts' : 'guests'] += 1;
    else if (email) counts.emails += 1;
  }
}

async function carryPasswords(trx: Db, credentials: Tables['credentials'][], counts: Counts): Promise<void> {
  const userIds = credentials.map(({ userId }) => userId);
  const living = byId(await trx.selectFrom('users').select('id').where('id', 'in', userIds).execute());
  const backedUp = byId(await trx.selectFrom('credentials').selectAll().where('userId', 'in', userIds).execute());
  for (const credential of credentials.filter(({ userId }) => living.has(userId))) {
    const old = backedUp.get(credential.id);
    if (old && (old.password === credential.password || old.updatedAt > credential.updatedAt)) continue;
    const insert = trx.insertInto('credentials').values(credential);
    await insert.onConflict((conflict) => conflict.column('id').doUpdateSet(credential)).execute();
    if (old) counts.passwords += 1;
  }
}

/** A guest has no way to sign in again, so the session stays, unless the replaced database saw it end. */
async function carryGuestSessions(replaced: Db, trx: Db, users: User[]): Promise<void> {
  const guestIds = idsOf(await selectGuests(trx).select('id').where('id', 'in', idsOf(users)).execute());
  if (guestIds.length === 0) return;
  await trx.deleteFrom('sessions').where('userId', 'in', guestIds).execute();
  const sessions = await replaced.selectFrom('sessions').selectAll().where('userId', 'in', guestIds).execute();
  if (sessions.length > 0) await trx.insertInto('sessions').values(sessions).execute();
}

/** Ends all but guests' sessions, and voids every code and link, which a backup could bring back. */
async function endSignIns(restored: Db, now: Date): Promise<void> {
  await restored.deleteFrom('sessions').where('userId', 'not in', selectGuests(restored).select('id')).execute();
  for (const table of ['signInCodes', 'resetLinks', 'emailProofs'] as const) await restored.deleteFrom(table).execute();
  // A phone may have renewed its token since the backup. The token's own expiry still holds.
  const expiresAt = new Date(now.getTime() + TOKEN_LIFETIME_MS).toISOString();
  await restored.updateTable('sessions').set({ expiresAt }).execute();
}

/** Brings the accounts in a backup's SQLite copy up to date from the database that it is about to replace. */
export async function carryAccounts({ db: replaced, settings, now }: ServerContext, restored: Db): Promise<Carried> {
  const counts: Counts = { accounts: 0, guests: 0, passwords: 0, emails: 0, lostEmails: 0, deletions: 0 };
  // Deletions come first, since they free addresses.
  counts.deletions += await carryDepartures(replaced, restored);
  counts.deletions += await repeatDeletions({ db: restored, settings: { ...settings, DATABASE_URL: undefined } });
  await endSignIns(restored, now());
  const losers = new Set<string>();
  let hadAccounts = false;
  await restored.transaction().execute(async (trx) => {
    for await (const users of inBatches(replaced, 'users')) {
      hadAccounts = true;
      await carryUsers(trx, users, counts, losers);
      await carryGuestSessions(replaced, trx, users);
    }
    for await (const credentials of inBatches(replaced, 'credentials')) await carryPasswords(trx, credentials, counts);
  });
  await keepSigningKeys(replaced, restored);
  return { hadAccounts, counts: { ...counts, lostEmails: losers.size } };
}
