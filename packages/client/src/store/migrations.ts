import { sql } from 'kysely';
import { FORMAT_1 } from './format-1.ts';
import { FORMAT_2 } from './format-2.ts';
import { MAINTENANCE_TABLES } from './maintenance-tables.ts';
import type { LocalDb } from './tables.ts';

/** The statements of each format version. A released one never changes; a new one goes at the end. */
const MIGRATIONS: string[][] = [[...FORMAT_1, ...MAINTENANCE_TABLES], FORMAT_2];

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
