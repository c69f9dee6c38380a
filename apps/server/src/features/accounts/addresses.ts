import { randomUUID } from 'node:crypto';
import type { OwnerAccount } from '@companion/domain';
import type { Db } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { accountGone } from './sessions.ts';

export interface NewAccount {
  name: string;
  email: string;
  passwordHash: string;
}

/** Null where there is nothing to confirm: sample mode takes any address on trust. */
export function confirmationOf(
  { profile }: ServerContext,
  { emailVerified }: { emailVerified: number },
): boolean | null {
  return profile.sample ? null : emailVerified === 1;
}

export async function describeAccount(context: ServerContext, id: string): Promise<OwnerAccount> {
  const user = await context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(accountGone);
  const [email, emailConfirmed] = [user.email ?? user.lostEmail, confirmationOf(context, user)];
  return { id, displayName: user.name, email, emailConfirmed, createdAt: user.createdAt };
}

export function holderOf(db: Db, email: string): Promise<{ id: string; emailVerified: number } | undefined> {
  return db.selectFrom('users').select(['id', 'emailVerified']).where('email', '=', email).executeTakeFirst();
}

/** Returns the new account's id, or nothing if the email is taken. */
export async function createAccount(
  trx: Db,
  { name, email, passwordHash: password }: NewAccount,
  now: Date,
): Promise<string | undefined> {
  const id = randomUUID();
  const times = { createdAt: now.toISOString(), updatedAt: now.toISOString() };
  const insert = trx.insertInto('users').values({ id, name, email, ...times });
  const made = insert.onConflict((conflict) => conflict.column('email').doNothing()).returning('id');
  if (!(await made.executeTakeFirst())) return undefined;
  // As better-auth writes it.
  const credential = { id: randomUUID(), userId: id, accountId: id, providerId: 'credential', password, ...times };
  await trx.insertInto('credentials').values(credential).execute();
  return id;
}

/**
 * Takes an address from an account that never confirmed it, for someone who has shown that it is theirs. That account
 * keeps its data, its sessions and its password. Returns whether the address is now free.
 */
export async function freeAddress(trx: Db, email: string, now: Date): Promise<boolean> {
  await trx
    .updateTable('users')
    .set({ email: null, lostEmail: email, updatedAt: now.toISOString() })
    .where('email', '=', email)
    .where('emailVerified', '=', 0)
    .execute();
  return !(await holderOf(trx, email));
}

/** Makes a free address the account's confirmed one, and voids whatever was under way for the earlier address. */
export async function settleAddress(trx: Db, accountId: string, email: string, now: Date): Promise<void> {
  await trx
    .updateTable('users')
    .set({ email, lostEmail: null, emailVerified: 1, updatedAt: now.toISOString() })
    .where('id', '=', accountId)
    .execute();
  await trx.deleteFrom('resetLinks').where('value', '=', accountId).execute();
  const sessions = trx.selectFrom('sessions').select('id').where('userId', '=', accountId);
  await trx.deleteFrom('emailProofs').where('sessionId', 'in', sessions).where('finished', '=', 0).execute();
}
