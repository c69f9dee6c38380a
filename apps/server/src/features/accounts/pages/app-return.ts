import { PHONE_SIGN_IN_REDIRECT, WEB_SIGN_IN_REDIRECT_PATH } from '@companion/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../../feature.ts';
import { HttpProblem } from '../../../http/problem.ts';
import { issueCode } from '../sign-in-codes.ts';

const appReturnSchema = z.object({
  redirect_uri: z.string(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256').default('S256'),
  state: z.string().min(1).max(512),
});

/** The way back to the app that began a sign-in. It travels in the query from page to page. */
export type AppReturn = z.infer<typeof appReturnSchema>;

export function findAppReturn({ settings }: ServerContext, request: FastifyRequest): AppReturn | undefined {
  const { protocol, host } = request;
  // A browser names the host that it is really on, so the code stays with the server that got the password.
  const origins = settings.PUBLIC_URL ? [settings.PUBLIC_URL] : [`${protocol}://${host}`, `https://${host}`];
  const allowed = [PHONE_SIGN_IN_REDIRECT, ...origins.map((origin) => origin + WEB_SIGN_IN_REDIRECT_PATH)];
  const { data } = appReturnSchema.safeParse(request.query);
  return data && allowed.includes(data.redirect_uri) ? data : undefined;
}

export function requireAppReturn(context: ServerContext, request: FastifyRequest): AppReturn {
  const found = findAppReturn(context, request);
  if (found) return found;
  const app = context.settings.PUBLIC_URL ? `the app, or ${context.settings.PUBLIC_URL},` : 'the app';
  throw new HttpProblem(400, `Sign-in starts in the app. Open ${app} and try again from there.`);
}

export function addressWith(path: string, appReturn: AppReturn | undefined): string {
  return appReturn ? `${path}?${new URLSearchParams(appReturn)}` : path;
}

export async function addressWithCode(
  context: ServerContext,
  appReturn: AppReturn,
  sessionId: string,
): Promise<string> {
  const code = await issueCode(context, sessionId, appReturn.code_challenge);
  return `${appReturn.redirect_uri}?${new URLSearchParams({ code, state: appReturn.state })}`;
}
