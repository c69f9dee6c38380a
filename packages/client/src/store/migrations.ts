import { sql } from 'kysely';
import type { LocalDb } from './tables.ts';

/** The statements of each format version. A released one never changes; a new one goes at the end. */
const MIGRATIONS: string[][] = [
  [
    'create table rows (id text primary key, entity text not null, parentId text, version integer, fields text)',
    'create index liveRowsByParent on rows (parentId, entity) where fields is not null',
    'create index liveRowsByEntity on rows (entity, parentId) where fields is not null',
    `create table outbox (position integer primary key autoincrement, id text not null unique, action text not null,
      entity text not null, rowId text not null, parentId text, fields text not null)`,
    'create index outboxByRow on outbox (rowId)',
    'create table fileQueue (rowId text primary key, direction text not null)',
    `create table notSynced (id text primary key, action text not null, rowId text not null, parentId text,
      fields text not null, rows text not null, reason text not null, detail text not null, refusedAt text not null)`,
    'create table syncState (epoch text, cursor integer not null, latest integer not null, syncedAt text)',
    'insert into syncState values (null, 0, 0, null)',
    `create table deviceValues (ownerId text not null, key text not null, value text not null, savedAt text not null,
      primary key (ownerId, key))`,
  ],
];

/** An up-to-date file costs one query, which matters because the first screen waits for it. */
export async function migrateLocal(db: LocalDb): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const stored = rows[0]?.user_version ?? 0;
  if (stored > MIGRATIONS.length) throw new Error('Your data was saved by a newer version. Update the app to open it.');
  if (stored === MIGRATIONS.length) return;
  await db.transaction().execute(async (trx) => {
    for (const statement of MIGRATIONS.slice(stored).flat()) await sql.raw(statement).execute(trx);
    await sql.raw(`pragma user_version = ${MIGRATIONS.length}`).execute(trx);
  });
}
