import { randomBytes } from 'node:crypto';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { digest } from './digest.ts';

const CODE_LIFETIME_MS = 60_000;

/** The code belongs to the session, so whatever ends the session voids it. */
export async function issueCode({ db, now }: ServerContext, sessionId: string, challenge: string): Promise<string> {
  const code = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now().getTime() + CODE_LIFETIME_MS).toISOString();
  await db
    .insertInto('signInCodes')
    .values({ codeHash: digest(code), sessionId, challenge, expiresAt })
    .execute();
  return code;
}

/** Returns the session's id. The first try spends the code, right or wrong. */
export async function redeemCode({ db, now }: ServerContext, code: string, verifier: string): Promise<string> {
  const spent = await db
    .deleteFrom('signInCodes')
    .where('codeHash', '=', digest(code))
    .returningAll()
    .executeTakeFirst();
  if (spent && spent.expiresAt > now().toISOString() && spent.challenge === digest(verifier)) return spent.sessionId;
  // Not a 401, on which the app would drop a token that may still be good.
  throw new HttpProblem(400, 'This sign-in has expired. Sign in again.');
}
