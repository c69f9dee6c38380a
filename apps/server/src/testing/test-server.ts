import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SIGN_IN_PAGE_PATH, type MakerProfile } from '@companion/domain';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { buildServer } from '../app.ts';
import { openContext } from '../context.ts';
import { engineOf } from '../db/connect.ts';
import type { ServerContext } from '../feature.ts';
import { issueToken, openSession } from '../features/accounts/sessions.ts';
import { openTokens } from '../features/accounts/tokens.ts';
import { readSettings } from '../settings.ts';
import { openMailbox, type TestMailbox } from './mailbox.ts';
import { watchPlans, type PlanWatch } from './query-plans.ts';
import { scratchInstallation, type ScratchInstallation } from './scratch-installation.ts';
import { grantFromPage, newTestAccount, type TestAccount } from './sign-in-pages.ts';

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
  /** Watches the statements of the server's own work, and not those that a test makes through `context`. */
  plans: PlanWatch;
  /** In real mode, what the server has mailed. */
  mailbox?: TestMailbox;
  withToken(token: string): TestOwner;
  signInAsGuest(): Promise<TestOwner>;
  /** Through the real pages, so it works in real mode too. */
  signUp(account?: TestAccount): Promise<TestOwner>;
  signIn(account: Omit<TestAccount, 'name'>): Promise<TestOwner>;
  /** One more session for any account, a guest's too, without the cost of checking a password. */
  addSession(accountId: string): Promise<TestOwner>;
  /** Fails if the server has read a large table whole, so every test of a call also guards its query plans. */
  stop(): Promise<void>;
  /** Stops, and deletes the data. */
  close(): Promise<void>;
}

export interface TestServerOptions {
  /** Real mode. Without it the server is in sample mode. */
  profile?: MakerProfile;
  environment?: Record<string, string>;
  now?: () => Date;
}

async function serveFrom(
  scratch: ScratchInstallation,
  options: TestServerOptions,
  mailbox?: TestMailbox,
): Promise<TestServer> {
  const environment: Record<string, string> = {
    ...scratch.environment,
    ...mailbox?.environment,
    ...options.environment,
  };
  if (options.profile) {
    environment.MAKER_PROFILE = join(readSettings(environment).DATA_DIR, 'profile.json');
    await writeFile(environment.MAKER_PROFILE, JSON.stringify(options.profile));
  }
  const context = await openContext(readSettings(environment), options.now);
  const plans = watchPlans(context.db, engineOf(context.settings));
  const app = await buildServer({ ...context, db: plans.db });

  let stopped: Promise<void> | undefined;
  async function checkAndDisconnect(): Promise<void> {
    const scans = await plans.findScans().finally(() => context.db.destroy());
    if (scans.length > 0) throw new Error(`A statement lacks an index.\n${scans.join('\n')}`);
  }
  const stop = (): Promise<void> => (stopped ??= app.close().then(checkAndDisconnect));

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
    plans,
    mailbox,
    withToken,
    signInAsGuest: () => exchange({ guest: true }),
    signUp: async (account = newTestAccount()) =>
      exchange(await grantFromPage(app, '/auth/create-account', account, mailbox)),
    signIn: async (account) => exchange(await grantFromPage(app, SIGN_IN_PAGE_PATH, account)),
    async addSession(accountId) {
      const sessionId = await openSession(context.db, accountId, context.now());
      return withToken(await issueToken(context, await openTokens(context), sessionId));
    },
    stop,
    close: () => stop().finally(scratch.remove),
  };
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const scratch = await scratchInstallation();
  const mailbox = options.profile && (await openMailbox());
  const remove = (): Promise<void> => scratch.remove().finally(() => mailbox?.close());
  // A server that fails to start is never closed by its test.
  return serveFrom({ ...scratch, remove }, options, mailbox).catch((error: unknown) =>
    remove().then(() => Promise.reject(error)),
  );
}
