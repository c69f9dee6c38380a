import { randomBytes, subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { installationValue } from '../../db/installation.ts';
import type { ServerContext } from '../../feature.ts';
import type { Owner } from '../../http/serve-endpoint.ts';

export interface Tokens {
  sign(owner: Owner, expiresAt: Date): Promise<string>;
  /** Nothing, unless this installation signed the token. */
  read(token: string): Promise<(Owner & { expired: boolean }) | undefined>;
}

function ownerNamedIn({ sub, sid }: JWTPayload): Owner {
  return { accountId: String(sub), sessionId: String(sid) };
}

export async function openTokens({ db, now }: ServerContext): Promise<Tokens> {
  const secret = await installationValue(db, 'signing-key', () => randomBytes(32).toString('base64url'));
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret, 'base64url'), algorithm, false, ['sign', 'verify']);
  return {
    sign: ({ accountId, sessionId }, expiresAt) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(accountId)
        .setIssuedAt(now())
        .setExpirationTime(expiresAt)
        .sign(key),
    async read(token) {
      try {
        const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: now() });
        return { ...ownerNamedIn(payload), expired: false };
      } catch (error) {
        // jose checks the signature before the expiry, so these claims are ours.
        if (error instanceof errors.JWTExpired) return { ...ownerNamedIn(error.payload), expired: true };
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
