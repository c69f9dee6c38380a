import { sql } from 'kysely';
import { OperatorError } from '../operator-error.ts';
import { CLIENT_NAME, type Engine } from './connect.ts';
import type { Db } from './tables.ts';

async function isInUse(db: Db, engine: Engine): Promise<boolean> {
  if (engine === 'sqlite') {
    // SQLite leaves WAL mode only when no one else has the file open. The next connection turns it on again.
    return sql`pragma journal_mode = delete`.execute(db).then(
      () => false,
      () => true,
    );
  }
  const { rows } = await sql`
    select 1 from pg_stat_activity
    where datname = current_database() and starts_with(application_name, ${CLIENT_NAME})
      and application_name <> current_setting('application_name')`.execute(db);
  return rows.length > 0;
}

/** For work that would lose an edit taken meanwhile. A pooler in front of PostgreSQL can hide a server from it. */
export async function refuseIfInUse(db: Db, engine: Engine): Promise<void> {
  if (await isInUse(db, engine)) throw new OperatorError('The database is in use. Stop the server first.');
}
