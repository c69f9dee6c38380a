import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SIGN_IN_PAGE_PATH, type MakerProfile } from '@companion/domain';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import pg from 'pg';
import { buildServer } from '../app.ts';
import { openContext } from '../context.ts';
import type { ServerContext } from '../feature.ts';
import { issueToken, openSession } from '../features/accounts/sessions.ts';
import { openTokens } from '../features/accounts/tokens.ts';
import { readSettings } from '../settings.ts';
import { grantFromPage, newTestAccount, type TestAccount } from './sign-in-pages.ts';

/** Settings for an empty database: SQLite in a temporary folder or, under `TEST_DATABASE_URL`, PostgreSQL. */
export async function scratchInstallation(): Promise<{
  environment: Record<string, string>;
  remove: () => Promise<void>;
}> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'companion-'));
  const remove = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (!process.env.TEST_DATABASE_URL) return { environment: { DATA_DIR }, remove };

  const address = new URL(process.env.TEST_DATABASE_URL);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(address.href);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  address.pathname = name;
  return { environment: { DATA_DIR, DATABASE_URL: address.href }, remove };
}

export interface TestOwner {
  token: string;
  /** The path is below `/api`. */
  call(method: 'GET' | 'POST' | 'PUT' | 'DELETE', path: string, body?: object): Promise<LightMyRequestResponse>;
}

export interface TestServer {
  app: FastifyInstance;
  context: ServerContext;
  /** For running a command, or a second server, on the same database. */
  environment: Record<string, string>;
  withToken(token: string): TestOwner;
  signInAsGuest(): Promise<TestOwner>;
  /** Through the real page, so it works in real mode too. */
  signUp(account?: TestAccount): Promise<TestOwner>;
  signIn(account: Omit<TestAccount, 'name'>): Promise<TestOwner>;
  /** One more session for any account, a guest's too, without the cost of checking a password. */
  addSession(accountId: string): Promise<TestOwner>;
  close(): Promise<void>;
}

export interface TestServerOptions {
  /** Real mode. Without it the server is in sample mode. */
  profile?: MakerProfile;
  environment?: Record<string, string>;
  now?: () => Date;
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const scratch = await scratchInstallation();
  const environment = { ...scratch.environment, ...options.environment };
  if (options.profile) {
    environment.MAKER_PROFILE = join(readSettings(environment).DATA_DIR, 'profile.json');
    await writeFile(environment.MAKER_PROFILE, JSON.stringify(options.profile));
  }
  const context = await openContext(readSettings(environment), options.now);
  const app = await buildServer(context);
  const withToken = (token: string): TestOwner => ({
    token,
    call: (method, path, body) =>
      app.inject({
        method,
        url: `/api${path}`,
        body,
        headers: {
          authorization: `Bearer ${token}`,
          ...(Buffer.isBuffer(body) && { 'content-type': 'application/octet-stream' }),
        },
      }),
  });
  const exchange = async (body: object): Promise<TestOwner> => {
    const reply = await app.inject({ method: 'POST', url: '/api/auth/session', body });
    if (reply.statusCode !== 200) throw new Error(`No token was given: ${reply.body}`);
    return withToken(reply.json<{ token: string }>().token);
  };
  return {
    app,
    context,
    environment,
    withToken,
    signInAsGuest: () => exchange({ guest: true }),
    signUp: async (account = newTestAccount()) => exchange(await grantFromPage(app, '/auth/create-account', account)),
    signIn: async (account) => exchange(await grantFromPage(app, SIGN_IN_PAGE_PATH, account)),
    async addSession(accountId) {
      const sessionId = await openSession(context.db, accountId, context.now());
      return withToken(await issueToken(context, await openTokens(context), sessionId));
    },
    async close() {
      await app.close();
      await context.db.destroy();
      await scratch.remove();
    },
  };
}
