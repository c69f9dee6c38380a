import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../feature.ts';
import { problemOf } from '../../../http/problem.ts';
import { createMailer } from '../mail.ts';
import type { Passwords } from '../passwords.ts';
import { serveConfirmationPages } from './confirm-email.ts';
import { serveDeletionPage } from './delete-account.ts';
import type { PageTools } from './form.ts';
import { DeadEnd, sendPage, WEB_APP_LINK } from './layout.ts';
import { serveResetPages } from './reset-password.ts';
import { serveSignInPages } from './sign-in.ts';

/** Forms that need no script and no cookie. `pages` is a scope of its own, which takes forms and answers in HTML. */
export async function serveAccountPages(pages: FastifyInstance, context: ServerContext): Promise<void> {
  pages.removeAllContentTypeParsers();
  await pages.register(formBody, { bodyLimit: 16 * 1024 });
  pages.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  pages.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode, headers, message } = problemOf(error, request);
    const page =
      error instanceof DeadEnd ? error.page : { title: "That didn't work", lead: message, body: WEB_APP_LINK };
    return sendPage(reply.code(statusCode).headers(headers), context.profile, page);
  });

  const mailer = createMailer(pages, context);
  let loading: Promise<Passwords> | undefined;
  // better-auth is slow to import, so it waits for the first password.
  const passwords = (): Promise<Passwords> =>
    (loading ??= import('../passwords.ts').then(({ createPasswords }) => createPasswords(context, mailer)));

  const tools: PageTools = { pages, context, mailer, passwords };
  serveSignInPages(tools);
  serveConfirmationPages(tools);
  serveResetPages(tools);
  serveDeletionPage(tools);
}
