import { randomBytes, randomUUID } from 'node:crypto';
import { PHONE_SIGN_IN_REDIRECT } from '@companion/domain';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { digest } from '../features/accounts/digest.ts';
import type { TestMailbox } from './mailbox.ts';

export type TestAccount = Record<'name' | 'email' | 'password', string>;

export function newTestAccount(): TestAccount {
  return { name: 'Test Owner', email: `owner-${randomUUID()}@example.com`, password: randomUUID() };
}

/** What the app makes before it opens a sign-in page. */
export function beginSignIn(overrides: Record<string, string> = {}): { query: string; codeVerifier: string } {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = { redirect_uri: PHONE_SIGN_IN_REDIRECT, code_challenge: digest(codeVerifier), state: 'begun' };
  return { query: `?${new URLSearchParams({ ...query, ...overrides })}`, codeVerifier };
}

export function postForm(
  app: FastifyInstance,
  url: string,
  fields: Record<string, string> = {},
  options: Pick<InjectOptions, 'headers' | 'remoteAddress'> = {},
): Promise<LightMyRequestResponse> {
  const headers = { 'content-type': 'application/x-www-form-urlencoded', ...options.headers };
  return app.inject({ ...options, method: 'POST', url, headers, body: new URLSearchParams(fields).toString() });
}

/**
 * Posts a page's form, and returns what the app would exchange for a token. It types a sign-up's mailed code, and puts
 * off confirming an older account's address.
 */
export async function grantFromPage(
  app: FastifyInstance,
  path: string,
  fields?: Record<string, string>,
  mailbox?: TestMailbox,
): Promise<{ code: string; codeVerifier: string }> {
  const { query, codeVerifier } = beginSignIn();
  let reply = await postForm(app, path + query, fields);
  if (mailbox && fields?.email && reply.headers.location?.startsWith('/auth/email-code')) {
    reply = await postForm(app, reply.headers.location, { code: mailbox.codeFor(fields.email) });
  }
  if (reply.headers.location?.startsWith('/auth/confirm-email')) {
    reply = await postForm(app, reply.headers.location.replace('confirm-email', 'confirm-later'));
  }
  const { headers, statusCode } = reply;
  const code = headers.location && URL.parse(headers.location)?.searchParams.get('code');
  if (!code) throw new Error(`${path} answered ${statusCode} and gave no code.`);
  return { code, codeVerifier };
}
