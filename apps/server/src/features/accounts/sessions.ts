import { randomUUID } from 'node:crypto';
import { UNKNOWN_ACCOUNT_PROBLEM } from '@companion/domain';
import type { Db } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import type { Owner } from '../../http/serve-endpoint.ts';
import type { Tokens } from './tokens.ts';

export const TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

/** How long a new session is kept while no token has been issued for it. */
export const UNCLAIMED_SESSION_SECONDS = 5 * 60;

function signedOut(): HttpProblem {
  return new HttpProblem(401, 'You are signed out. Sign in again.', { 'www-authenticate': 'Bearer' });
}

/** No one can sign in to it, so its phone may offer to move the saved data into another account. */
function accountUnknown(): HttpProblem {
  return Object.assign(signedOut(), { type: UNKNOWN_ACCOUNT_PROBLEM });
}

export function accountGone(): HttpProblem {
  return new HttpProblem(410, 'This account was deleted.');
}

export async function identify(db: Db, tokens: Tokens, authorization = ''): Promise<Owner> {
  const claims = await tokens.read(/^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '');
  if (!claims) throw authorization ? accountUnknown() : signedOut();
  const { accountId, sessionId, expired } = claims;
  const session = db.selectFrom('sessions').select('id').where('id', '=', sessionId).where('userId', '=', accountId);
  if (!expired && (await session.executeTakeFirst())) return { accountId, sessionId };
  const deleted = await db.selectFrom('deletedAccounts').select('id').where('id', '=', accountId).executeTakeFirst();
  if (deleted) throw accountGone();
  const user = await db.selectFrom('users').select('id').where('id', '=', accountId).executeTakeFirst();
  throw user ? signedOut() : accountUnknown();
}

/** Extends the session and signs for it. Its earlier tokens stay good, so a lost reply costs nothing. */
export async function issueToken({ db, now }: ServerContext, tokens: Tokens, sessionId: string): Promise<string> {
  const expiresAt = new Date(now().getTime() + TOKEN_LIFETIME_MS);
  const session = await db
    .updateTable('sessions')
    .set({ expiresAt: expiresAt.toISOString(), updatedAt: now().toISOString() })
    .where('id', '=', sessionId)
    .returning('userId')
    .executeTakeFirst();
  if (!session) throw signedOut();
  return tokens.sign({ accountId: session.userId, sessionId }, expiresAt);
}

/** Returns the new session's id. */
export async function openSession(db: Db, userId: string, now: Date): Promise<string> {
  const [id, createdAt] = [randomUUID(), now.toISOString()];
  const expiresAt = new Date(now.getTime() + UNCLAIMED_SESSION_SECONDS * 1000).toISOString();
  await db
    .insertInto('sessions')
    .values({ id, userId, token: randomUUID(), expiresAt, createdAt, updatedAt: createdAt })
    .execute();
  return id;
}

export async function closeSession(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
