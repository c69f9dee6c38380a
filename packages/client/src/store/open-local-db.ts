import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { SqlConnection } from '../ports.ts';
import { explainFullDisk } from './edit-refused.ts';
import { migrateLocal } from './migrations.ts';
import type { LocalDb } from './tables.ts';

/** Kysely queues work on SQLite's one connection, so transactions never overlap. */
function driverFor(sqlite: SqlConnection): Driver {
  const run = async (statement: string): Promise<void> => void (await sqlite.all(statement, []).catch(explainFullDisk));
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: { sql: string; parameters: readonly unknown[] }) => ({
      rows: (await sqlite.all(sql, parameters).catch(explainFullDisk)) as Row[],
    }),
    streamQuery: () => {
      throw new Error('The local store does not stream.');
    },
  };
  return {
    init: async () => undefined,
    acquireConnection: async () => connection,
    releaseConnection: async () => undefined,
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has rolled back already, and its complaint about that would hide the cause.
    rollbackTransaction: () => run('rollback').catch(() => undefined),
    destroy: () => sqlite.close(),
  };
}

export async function openLocalDb(sqlite: SqlConnection): Promise<LocalDb> {
  const db: LocalDb = new Kysely({
    dialect: {
      createDriver: () => driverFor(sqlite),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (target) => new SqliteIntrospector(target),
    },
  });
  try {
    await migrateLocal(db);
  } catch (error) {
    await sqlite.close();
    throw error;
  }
  return db;
}
