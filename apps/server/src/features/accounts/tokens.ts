import { randomBytes, subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { installationValue } from '../../db/installation.ts';
import type { Db } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import type { Owner } from '../../http/serve-endpoint.ts';
import { digest } from './digest.ts';

const KEPT_KEY = 'kept-signing-key ';

export interface Tokens {
  sign(owner: Owner, expiresAt: Date): Promise<string>;
  /** Nothing, unless this installation signed the token. */
  read(token: string): Promise<(Owner & { expired: boolean }) | undefined>;
}

function ownerNamedIn({ sub, sid }: JWTPayload): Owner {
  return { accountId: String(sub), sessionId: String(sid) };
}

/** The key that signs, then any that a restore kept for the tokens of the database that it replaced. */
async function secretsOf(db: Db): Promise<string[]> {
  const signing = await installationValue(db, 'signing-key', () => randomBytes(32).toString('base64url'));
  const kept = await db.selectFrom('installation').select('value').where('key', 'like', `${KEPT_KEY}%`).execute();
  return [signing, ...kept.map(({ value }) => value)];
}

/** A server that ran on an empty database, before its backup was restored, signed with a key of its own. */
export async function keepSigningKeys(replaced: Db, restored: Db): Promise<void> {
  const known = await secretsOf(restored);
  for (const value of await secretsOf(replaced)) {
    if (known.includes(value)) continue;
    await restored
      .insertInto('installation')
      .values({ key: KEPT_KEY + digest(value), value })
      .execute();
  }
}

export async function openTokens({ db, now }: ServerContext): Promise<Tokens> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const keys = await Promise.all(
    (await secretsOf(db)).map((secret) =>
      subtle.importKey('raw', Buffer.from(secret, 'base64url'), algorithm, false, ['sign', 'verify']),
    ),
  );
  return {
    sign: ({ accountId, sessionId }, expiresAt) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(accountId)
        .setIssuedAt(now())
        .setExpirationTime(expiresAt)
        .sign(keys[0]!),
    async read(token) {
      for (const key of keys) {
        try {
          const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: now() });
          return { ...ownerNamedIn(payload), expired: false };
        } catch (error) {
          // jose checks the signature before the expiry, so these claims are ours.
          if (error instanceof errors.JWTExpired) return { ...ownerNamedIn(error.payload), expired: true };
          if (!(error instanceof errors.JOSEError)) throw error;
        }
      }
      return undefined;
    },
  };
}
