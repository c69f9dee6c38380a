import { sql, type CreateTableBuilder, type Generated, type Kysely } from 'kysely';
import type { SchemaChanges } from '../../db/migrate.ts';

interface Stamped {
  id: string;
  createdAt: string;
  updatedAt: string;
}

// better-auth dictates the columns of the first four tables. Only those that our own queries use are typed.
declare module '../../db/tables.ts' {
  interface Tables {
    /** Deleting a row erases the account, since all its data cascades from here. */
    users: Stamped & {
      name: string;
      email: string | null;
      emailVerified: Generated<number>;
      /** Stands in for `email` once that belongs to another account. A guest has neither. */
      lostEmail: string | null;
    };
    credentials: Stamped & { userId: string; accountId: string; providerId: string; password: string | null };
    sessions: Stamped & { userId: string; token: string; expiresAt: string };
    /** `value` is the account's id. */
    resetLinks: Stamped & { identifier: string; value: string; expiresAt: string };
    signInCodes: { codeHash: string; sessionId: string; challenge: string; expiresAt: string };
    rateCounts: { key: string; count: number; expiresAt: string };
    deletedAccounts: { id: string };
    /** Guests whom the sweep removed, so that a restore does not bring them back. */
    departedGuests: { id: string };
    /** An unfinished sign-up has a name and a password hash. Any other proof has a session. */
    emailProofs: {
      secretHash: string;
      sessionId: string | null;
      name: string | null;
      passwordHash: string | null;
      email: string;
      seed: string;
      /** Null until a code has been mailed to `email`. */
      codeExpiresAt: string | null;
      tries: number;
      finished: number;
      expiresAt: string;
    };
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

async function addEmailProofs(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('users').addColumn('lostEmail', 'text').execute();
  const byLostEmail = db.schema.createIndex('users_by_lostEmail').on('users').column('lostEmail');
  await byLostEmail.where(sql.ref('lostEmail'), 'is not', null).execute();
  await db.schema
    .createTable('emailProofs')
    .addColumn('secretHash', 'text', (column) => column.primaryKey())
    .addColumn('sessionId', 'text', (column) => column.references('sessions.id').onDelete('cascade'))
    .addColumn('name', 'text')
    .addColumn('passwordHash', 'text')
    .addColumn('email', 'text', (column) => column.notNull())
    .addColumn('seed', 'text', (column) => column.notNull())
    .addColumn('codeExpiresAt', 'text')
    .addColumn('tries', 'integer', (column) => column.notNull())
    .addColumn('finished', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', 'text', (column) => column.notNull())
    .execute();
  for (const column of ['sessionId', 'expiresAt']) {
    await db.schema.createIndex(`emailProofs_by_${column}`).on('emailProofs').column(column).execute();
  }
  await db.schema
    .createTable('departedGuests')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .execute();
}

export const accountMigrations: SchemaChanges = {
  '0002-accounts': createAccountTables,
  '0009-expiry-indexes': indexExpiries,
  '0011-email-proofs': addEmailProofs,
};
