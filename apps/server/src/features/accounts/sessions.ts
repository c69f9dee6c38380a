import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import type { Owner } from '../../http/serve-endpoint.ts';
import type { Tokens } from './tokens.ts';

const TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

function signedOut(): HttpProblem {
  return new HttpProblem(401, 'You are signed out. Sign in again.');
}

export async function identify({ db }: ServerContext, tokens: Tokens, authorization = ''): Promise<Owner> {
  const claims = await tokens.read(/^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '');
  if (!claims) throw signedOut();
  const { accountId, sessionId, expired } = claims;
  const session = db.selectFrom('sessions').select('id').where('id', '=', sessionId).where('userId', '=', accountId);
  if (!expired && (await session.executeTakeFirst())) return { accountId, sessionId };
  const deleted = await db.selectFrom('deleted_accounts').select('id').where('id', '=', accountId).executeTakeFirst();
  throw deleted ? new HttpProblem(410, 'This account was deleted.') : signedOut();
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

/** Makes a guest account and returns the id of its session. */
export async function admitGuest({ db, now, profile }: ServerContext): Promise<string> {
  if (!profile.sample) throw new HttpProblem(403, 'This service has no guest accounts. Sign in or create an account.');
  const [userId, id, createdAt] = [randomUUID(), randomUUID(), now().toISOString()];
  const stamps = { createdAt, updatedAt: createdAt };
  const expiresAt = new Date(now().getTime() + 60 * 60 * 1000).toISOString();
  await db.transaction().execute(async (trx) => {
    await trx
      .insertInto('users')
      .values({ id: userId, name: 'Guest', email: null, ...stamps })
      .execute();
    await trx
      .insertInto('sessions')
      .values({ id, userId, token: randomUUID(), expiresAt, ...stamps })
      .execute();
  });
  return id;
}
