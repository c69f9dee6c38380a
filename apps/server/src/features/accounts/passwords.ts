import { randomBytes, randomUUID } from 'node:crypto';
import { betterAuth } from 'better-auth';
import { isAPIError } from 'better-auth/api';
import { hashPassword, verifyPassword } from 'better-auth/crypto';
import type { ServerContext } from '../../feature.ts';
import type { Owner } from '../../http/serve-endpoint.ts';
import { confirmationOf, describeAccount } from './addresses.ts';
import { RESET_LINK_MINUTES, type Mailer } from './mail.ts';
import { countTry, forgetCounts } from './rate-limits.ts';
import { closeSession, openSession, UNCLAIMED_SESSION_SECONDS } from './sessions.ts';

/** Emails arrive in lower case. A method resolves to nothing, or false, where the owner's input is refused. */
export interface Passwords {
  hash(password: string): Promise<string>;
  signIn(details: { email: string; password: string }): Promise<Owner | undefined>;
  /** After a sign-in: a session for each other account that once had the email, and has the same password. */
  signInToOthers(details: { email: string; password: string }, accountId: string): Promise<Owner[]>;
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
export function createPasswords(context: ServerContext, mailer: Mailer): Passwords {
  const { db } = context;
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
      resetPasswordTokenExpiresIn: RESET_LINK_MINUTES * 60,
      revokeSessionsOnPasswordReset: true,
      sendResetPassword: async ({ user, token }) => {
        // The mailbox may be a stranger's, so by itself it opens nothing.
        if (confirmationOf(context, { emailVerified: Number(user.emailVerified) }) === false)
          mailer.sendResetRefusal(user.email);
        else mailer.sendResetLink(user.email, token);
      },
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

  function earlierHolders(email: string): Promise<{ accountId: string; hash: string | null }[]> {
    return db
      .selectFrom('users')
      .innerJoin('credentials', 'credentials.userId', 'users.id')
      .select(['users.id as accountId', 'password as hash'])
      .where('lostEmail', '=', email)
      .execute();
  }

  async function* signInsByLostEmail(email: string, password: string, exceptId?: string): AsyncGenerator<Owner, void> {
    for (const { accountId, hash } of await earlierHolders(email)) {
      if (accountId === exceptId || !hash || !(await verifyPassword({ hash, password }))) continue;
      yield { accountId, sessionId: await openSession(db, accountId, context.now()) };
    }
  }

  return {
    hash: hashPassword,
    async signIn(body) {
      await countTry(context, 'passwordsPerEmail', body.email);
      const checkedHash = await storedHash(body.email);
      const signedIn = await unless('INVALID_EMAIL_OR_PASSWORD', auth.api.signInEmail({ body }));
      const owner = signedIn && (await ownerOf(signedIn.token));
      if (!owner) return (await signInsByLostEmail(body.email, body.password).next()).value ?? undefined;
      // A reset that finished during the slow check of the old password could not end this session.
      if ((await storedHash(body.email)) !== checkedHash)
        return closeSession(db, owner.sessionId).then(() => undefined);
      // Where accounts share the address, one's password must not buy more guesses at another's.
      if ((await earlierHolders(body.email)).length === 0) await forgetCounts(db, [body.email], 'passwordsPerEmail');
      return owner;
    },
    async signInToOthers({ email, password }, accountId) {
      const owners = [];
      for await (const owner of signInsByLostEmail(email, password, accountId)) owners.push(owner);
      return owners;
    },
    async requestReset(email) {
      await countTry(context, 'resetMailsPerEmail', email);
      await auth.api.requestPasswordReset({ body: { email } });
    },
    async emailToReset(token) {
      const { internalAdapter } = await auth.$context;
      const link = await internalAdapter.findVerificationValue(`reset-password:${token}`);
      if (!link || link.expiresAt < context.now()) return undefined;
      const { email, emailConfirmed } = await describeAccount(context, link.value);
      return email && emailConfirmed !== false ? email : undefined;
    },
    async reset(token, newPassword) {
      return Boolean(await unless('INVALID_TOKEN', auth.api.resetPassword({ body: { token, newPassword } })));
    },
  };
}
