import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import { OperatorError } from '../operator-error.ts';
import type { Settings } from '../settings.ts';
import type { Db } from './tables.ts';

export type Engine = 'sqlite' | 'postgres';

/** How PostgreSQL lists our connections, before each process's own suffix. */
export const CLIENT_NAME = 'vehicle-companion';

export function engineOf(settings: Settings): Engine {
  return settings.DATABASE_URL ? 'postgres' : 'sqlite';
}

/** Takes the write lock at once, since SQLite fails a reader that turns writer after another process has written. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'companion.sqlite');
}

function sqliteDialect(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(sqliteFileIn(dataDir), { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver({ database }),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}

async function postgresDialect(connectionString: string): Promise<Dialect> {
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    application_name: `${CLIENT_NAME} ${randomUUID()}`,
    // An idle server keeps a connection, by which a restore sees that it is running.
    min: 1,
  });
  // A dropped connection is reported by the query that meets it. Unheard, its event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  const first = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`DATABASE_URL: cannot connect (${error.message || error.code}).`);
  });
  first.release();
  return new PostgresDialect({ pool });
}

export async function connect({ DATABASE_URL, DATA_DIR }: Settings): Promise<Db> {
  return new Kysely({ dialect: DATABASE_URL ? await postgresDialect(DATABASE_URL) : sqliteDialect(DATA_DIR) });
}
