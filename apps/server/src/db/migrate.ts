import { sql, type Kysely } from 'kysely';
import { Migrator } from 'kysely/migration';
import { OperatorError } from '../operator-error.ts';
import type { Engine } from './connect.ts';
import type { Db } from './tables.ts';

/**
 * One schema serves both engines: booleans are 0 or 1, JSON and times are text, and floats are double precision.
 * Only bytes need a type for each.
 */
export type SchemaChange = (db: Kysely<unknown>, types: { bytes: 'blob' | 'bytea' }) => Promise<void>;

/** By name, such as `0001-installation`. Names run in order across all features. */
export type SchemaChanges = Record<string, SchemaChange>;

export async function migrate(db: Db, engine: Engine, changes: SchemaChanges): Promise<void> {
  const types = { bytes: engine === 'sqlite' ? 'blob' : 'bytea' } as const;
  const migrations = Object.fromEntries(
    Object.entries(changes).map(([name, change]) => [name, { up: (target: Kysely<unknown>) => change(target, types) }]),
  );
  // With foreign keys on, rebuilding a SQLite table would delete its child rows.
  if (engine === 'sqlite') await sql`pragma foreign_keys = off`.execute(db);
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError('This database was made by a newer release. Update the server to use it.');
  }
  if (error) throw error;
  if (engine === 'sqlite') await sql`pragma foreign_keys = on`.execute(db);
}
