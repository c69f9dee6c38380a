import { AsyncLocalStorage } from 'node:async_hooks';
import { randomBytes, randomUUID } from 'node:crypto';
import { betterAuth } from 'better-auth';
import { isAPIError } from 'better-auth/api';
import { hashPassword } from 'better-auth/crypto';
import type { ServerContext } from '../../feature.ts';
import type { Owner } from '../../http/serve-endpoint.ts';
import { countTry, forgetCounts } from './rate-limits.ts';
import { RESET_LINK_MINUTES, type SendResetLink } from './reset-mail.ts';
import { closeSession, UNCLAIMED_SESSION_SECONDS } from './sessions.ts';

/** Emails arrive in lower case. A method resolves to nothing, or false, where the owner's input is refused. */
export interface Passwords {
  signUp(details: { name: string; email: string; password: string }): Promise<Owner | undefined>;
  signIn(details: { email: string; password: string }): Promise<Owner | undefined>;
  requestReset(email: string): Promise<void>;
  emailToReset(token: string): Promise<string | undefined>;
  reset(token: string, newPassword: string): Promise<boolean>;
}

/** Resolves to nothing on the one expected refusal. Any other error is a fault. */
async function unless<Result>(code: string, call: Promise<Result>): Promise<Result | undefined> {
  try {
    return await call;
  } catch (error) {
    if (isAPIError(error) && error.body?.code === code) return undefined;
    throw error;
  }
}

/** better-auth, behind our own pages and rate limits. None of its HTTP routes is served. */
export function createPasswords(context: ServerContext, sendResetLink: SendResetLink): Passwords {
  const { db } = context;
  const readyHash = new AsyncLocalStorage<string>();
  const auth = betterAuth({
    // 'sqlite' selects text times and 0/1 booleans, which our one schema has on both engines.
    database: { db, type: 'sqlite', transaction: true },
    // These two serve only cookies and links that we never send.
    secret: randomBytes(32).toString('base64url'),
    baseURL: 'http://localhost',
    telemetry: { enabled: false },
    // Its messages quote emails.
    logger: { disabled: true },
    advanced: { database: { generateId: () => randomUUID(), validateSchema: false } },
    user: { modelName: 'users' },
    account: { modelName: 'credentials' },
    session: { modelName: 'sessions', expiresIn: UNCLAIMED_SESSION_SECONDS },
    verification: { modelName: 'resetLinks', storeIdentifier: 'hashed', disableCleanup: true },
    emailAndPassword: {
      enabled: true,
      password: { hash: async (password) => readyHash.getStore() ?? hashPassword(password) },
      resetPasswordTokenExpiresIn: RESET_LINK_MINUTES * 60,
      revokeSessionsOnPasswordReset: true,
      sendResetPassword: async ({ user, token }) => sendResetLink(user.email, token),
      async onPasswordReset({ user }) {
        // Again, after the commit: a sign-in may have added a session while the old password was still visible to it.
        await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
        await db.deleteFrom('resetLinks').where('value', '=', user.id).execute();
        await forgetCounts(db, [user.email], 'passwordsPerEmail');
      },
    },
  });

  async function storedHash(email: string): Promise<string | null | undefined> {
    const credential = await db
      .selectFrom('users')
      .innerJoin('credentials', 'credentials.userId', 'users.id')
      .select('password')
      .where('email', '=', email)
      .executeTakeFirst();
    return credential?.password;
  }

  function ownerOf(token: string | null): Promise<Owner | undefined> {
    return db
      .selectFrom('sessions')
      .select(['userId as accountId', 'id as sessionId'])
      .where('token', '=', token)
      .executeTakeFirst();
  }

  return {
    async signUp(body) {
      // Sign-up would hash inside its transaction, and hold SQLite's lock for all that time.
      const hash = await hashPassword(body.password);
      try {
        const { token } = await readyHash.run(hash, () => auth.api.signUpEmail({ body }));
        return await ownerOf(token);
      } catch (error) {
        // Losing a race for the email has the same error code as a database fault.
        if (isAPIError(error) && (await storedHash(body.email))) return undefined;
        throw isAPIError(error) ? new Error(error.message) : error;
      }
    },
    async signIn(body) {
      await countTry(context, 'passwordsPerEmail', body.email);
      const checkedHash = await storedHash(body.email);
      const signedIn = await unless('INVALID_EMAIL_OR_PASSWORD', auth.api.signInEmail({ body }));
      const owner = signedIn && (await ownerOf(signedIn.token));
      if (!owner) return undefined;
      // A reset that finished during the slow check of the old password could not end this session.
      if ((await storedHash(body.email)) !== checkedHash)
        return closeSession(db, owner.sessionId).then(() => undefined);
      await forgetCounts(db, [body.email], 'passwordsPerEmail');
      return owner;
    },
    async requestReset(email) {
      await countTry(context, 'resetMailsPerEmail', email);
      await auth.api.requestPasswordReset({ body: { email } });
    },
    async emailToReset(token) {
      const { internalAdapter } = await auth.$context;
      const link = await internalAdapter.findVerificationValue(`reset-password:${token}`);
      if (!link || link.expiresAt < context.now()) return undefined;
      return (await internalAdapter.findUserById(link.value))?.email;
    },
    async reset(token, newPassword) {
      return Boolean(await unless('INVALID_TOKEN', auth.api.resetPassword({ body: { token, newPassword } })));
    },
  };
}
