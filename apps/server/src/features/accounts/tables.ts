import type { CreateTableBuilder, Kysely } from 'kysely';
import type { SchemaChanges } from '../../db/migrate.ts';

interface Stamped {
  id: string;
  createdAt: string;
  updatedAt: string;
}

// better-auth dictates the columns of the first four tables. Only those that our own queries use are typed.
declare module '../../db/tables.ts' {
  interface Tables {
    /** A guest has no email. Deleting a row erases the account, since all its data cascades from here. */
    users: Stamped & { name: string; email: string | null };
    credentials: Stamped & { userId: string; password: string | null };
    sessions: Stamped & { userId: string; token: string; expiresAt: string };
    /** `value` is the account's id. */
    resetLinks: Stamped & { identifier: string; value: string; expiresAt: string };
    signInCodes: { codeHash: string; sessionId: string; challenge: string; expiresAt: string };
    rateCounts: { key: string; count: number; expiresAt: string };
    deletedAccounts: { id: string };
  }
}

function stampedTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
  return db.schema
    .createTable(name)
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('createdAt', 'text', (column) => column.notNull())
    .addColumn('updatedAt', 'text', (column) => column.notNull());
}

async function createAccountTables(db: Kysely<unknown>): Promise<void> {
  await stampedTable(db, 'users')
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('emailVerified', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('image', 'text')
    .execute();
  await stampedTable(db, 'credentials')
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('accountId', 'text', (column) => column.notNull())
    .addColumn('providerId', 'text', (column) => column.notNull())
    .addColumn('password', 'text')
    .execute();
  await stampedTable(db, 'sessions')
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', 'text', (column) => column.notNull())
    .addColumn('ipAddress', 'text')
    .addColumn('userAgent', 'text')
    .execute();
  await stampedTable(db, 'resetLinks')
    .addColumn('identifier', 'text', (column) => column.notNull().unique())
    .addColumn('value', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('expiresAt', 'text', (column) => column.notNull())
    .execute();
  await db.schema
    .createTable('signInCodes')
    .addColumn('codeHash', 'text', (column) => column.primaryKey())
    .addColumn('sessionId', 'text', (column) => column.notNull().references('sessions.id').onDelete('cascade'))
    .addColumn('challenge', 'text', (column) => column.notNull())
    .addColumn('expiresAt', 'text', (column) => column.notNull())
    .execute();
  await db.schema
    .createTable('rateCounts')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', 'text', (column) => column.notNull())
    .execute();
  await db.schema
    .createTable('deletedAccounts')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .execute();

  const indexes = [
    ['credentials', 'userId'],
    ['sessions', 'userId'],
    ['sessions', 'expiresAt'],
    ['resetLinks', 'value'],
    ['signInCodes', 'sessionId'],
  ] as const;
  for (const [table, column] of indexes) {
    await db.schema.createIndex(`${table}_by_${column}`).on(table).column(column).execute();
  }
}

/** For the sweep, which otherwise reads these tables whole. */
async function indexExpiries(db: Kysely<unknown>): Promise<void> {
  for (const table of ['signInCodes', 'resetLinks', 'rateCounts']) {
    await db.schema.createIndex(`${table}_by_expiresAt`).on(table).column('expiresAt').execute();
  }
}

export const accountMigrations: SchemaChanges = {
  '0002-accounts': createAccountTables,
  '0009-expiry-indexes': indexExpiries,
};
