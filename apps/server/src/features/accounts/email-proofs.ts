// A proof follows one owner from giving an address to typing the code that was mailed there. It is stored under the
// hash of a secret that only that owner's browser holds.
import { hash, randomBytes } from 'node:crypto';
import type { Db, Tables } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { createAccount, freeAddress, settleAddress, type NewAccount } from './addresses.ts';
import { digest } from './digest.ts';
import { openSession } from './sessions.ts';

export const CONFIRM_PAGE_PATH = '/auth/confirm-email';
export const CODE_MINUTES = 15;
export const CODE_DIGITS = 6;
const TRIES_PER_CODE = 5;
const PROOF_MINUTES = 60;
/** A finished proof answers a double tap's second post, which is the one that the browser follows. */
const REPEAT_MINUTES = 1;

export type EmailProof = Tables['emailProofs'];

export type CodeRefusal = 'wrong' | 'late' | 'tooManyTries' | 'taken' | 'gone';

const minutesAfter = (now: Date, minutes: number): string => new Date(now.getTime() + minutes * 60_000).toISOString();

export const newTicket = (): string => randomBytes(32).toString('base64url');

/** The code is never stored. The database lacks the secret and the browser the seed, so neither can work it out. */
function codeOf(secret: string, { seed, email }: EmailProof): string {
  const number = hash('sha256', `${secret} ${seed} ${email}`, 'buffer').readUIntBE(0, 6);
  return String(number % 10 ** CODE_DIGITS).padStart(CODE_DIGITS, '0');
}

export function findProof({ db, now }: ServerContext, secret: string): Promise<EmailProof | undefined> {
  const live = db.selectFrom('emailProofs').selectAll().where('expiresAt', '>', now().toISOString());
  return live.where('secretHash', '=', digest(secret)).executeTakeFirst();
}

async function changeProof(db: Db, secret: string, changes: Partial<EmailProof>): Promise<void> {
  await db.updateTable('emailProofs').set(changes).where('secretHash', '=', digest(secret)).execute();
}

/** A session for which no token has been issued yet would end long before the mail is read. */
async function keepSessionUntil(db: Db, sessionId: string | null, expiresAt: string): Promise<void> {
  const session = db.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId);
  await session.where('expiresAt', '<', expiresAt).execute();
}

/** For a sign-up, which makes no account yet, or for the session of an account whose address is not confirmed. */
export async function beginProof(
  { db, now }: ServerContext,
  secret: string,
  subject: NewAccount | { sessionId: string; email: string },
): Promise<void> {
  const { email, ...owner } = subject;
  const expiresAt = minutesAfter(now(), PROOF_MINUTES);
  const blank = { sessionId: null, name: null, passwordHash: null, codeExpiresAt: null, tries: 0, finished: 0 };
  await db
    .insertInto('emailProofs')
    .values({ ...blank, ...owner, secretHash: digest(secret), email, seed: newTicket(), expiresAt })
    // A form that is posted again keeps its code, and the newer name and password count.
    .onConflict((conflict) =>
      conflict
        .column('secretHash')
        .doUpdateSet({ ...owner, expiresAt })
        .where('emailProofs.finished', '=', 0),
    )
    .execute();
  if ('sessionId' in owner) await keepSessionUntil(db, owner.sessionId, expiresAt);
}

/**
 * Has `send` mail a code to the address, and resolves to whether it went. A code that is still good is sent again, so
 * it does not matter which of two mails arrives first.
 */
export async function mailCode(
  { db, now }: ServerContext,
  secret: string,
  email: string,
  send: (code: string) => Promise<boolean>,
): Promise<boolean> {
  const open = db.updateTable('emailProofs').where('secretHash', '=', digest(secret)).where('finished', '=', 0);
  await open
    .set({ email, seed: newTicket(), tries: 0, codeExpiresAt: null })
    .where((eb) =>
      eb.or([
        eb('email', '<>', email),
        eb('tries', '>=', TRIES_PER_CODE),
        eb('codeExpiresAt', '<=', now().toISOString()),
      ]),
    )
    .execute();
  const expiresAt = minutesAfter(now(), PROOF_MINUTES);
  const proof = await open.set({ expiresAt }).where('email', '=', email).returningAll().executeTakeFirst();
  if (!proof || !(await send(codeOf(secret, proof)))) return false;
  await keepSessionUntil(db, proof.sessionId, expiresAt);
  await open
    .set({ codeExpiresAt: minutesAfter(now(), CODE_MINUTES) })
    .where('seed', '=', proof.seed)
    .execute();
  return true;
}

/** Ends a proof, with or without its code. */
export function finishProof(db: Db, secret: string, sessionId: string, now: Date): Promise<void> {
  const expiresAt = minutesAfter(now, REPEAT_MINUTES);
  return changeProof(db, secret, { finished: 1, sessionId, name: null, passwordHash: null, tries: 0, expiresAt });
}

/** Keeps a session for the secret's holder to take, with no way to change its account's address. */
export async function holdSession(context: ServerContext, secret: string, sessionId: string): Promise<void> {
  await beginProof(context, secret, { sessionId, email: '' });
  await changeProof(context.db, secret, { finished: 1 });
}

/** Gives the address to the proof's account, which a sign-up only now gets. */
async function grantAddress(trx: Db, secret: string, proof: EmailProof, now: Date): Promise<string | undefined> {
  const { email, name, passwordHash } = proof;
  if (!(await freeAddress(trx, email, now))) return undefined;
  const accountId =
    name !== null && passwordHash !== null
      ? await createAccount(trx, { name, email, passwordHash }, now)
      : (await trx.selectFrom('sessions').select('userId').where('id', '=', proof.sessionId).executeTakeFirst())
          ?.userId;
  if (!accountId) return undefined;
  const sessionId = proof.sessionId ?? (await openSession(trx, accountId, now));
  await finishProof(trx, secret, sessionId, now);
  await settleAddress(trx, accountId, email, now);
  return sessionId;
}

export function checkCode(
  { db, now }: ServerContext,
  secret: string,
  code: string,
): Promise<{ sessionId: string } | { refusal: CodeRefusal }> {
  return db.transaction().execute(async (trx) => {
    // Counting the try locks the row, so tries that arrive together take turns.
    const proof = await trx
      .updateTable('emailProofs')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('secretHash', '=', digest(secret))
      .returningAll()
      .executeTakeFirst();
    if (!proof) return { refusal: 'gone' };
    if (proof.finished && proof.sessionId) return { sessionId: proof.sessionId };
    if ((proof.codeExpiresAt ?? '') <= now().toISOString()) return { refusal: 'late' };
    if (proof.tries > TRIES_PER_CODE) return { refusal: 'tooManyTries' };
    if (code !== codeOf(secret, proof)) return { refusal: proof.tries < TRIES_PER_CODE ? 'wrong' : 'tooManyTries' };
    const sessionId = await grantAddress(trx, secret, proof, now());
    return sessionId ? { sessionId } : { refusal: 'taken' };
  });
}
