import { endpoints, type EndpointRequest } from '@companion/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { describeAccount } from './addresses.ts';
import { eraseAccount } from './deletion.ts';
import { beginProof, CONFIRM_PAGE_PATH, newTicket } from './email-proofs.ts';
import { admitGuest } from './guests.ts';
import { countTryFrom, isLocalTrial } from './rate-limits.ts';
import { createRequestMeter } from './request-meter.ts';
import { closeSession, identify, issueToken } from './sessions.ts';
import { redeemCode } from './sign-in-codes.ts';
import { openTokens } from './tokens.ts';

type Grant = EndpointRequest<typeof endpoints.startSession>['body'];

export async function serveAccountCalls(app: FastifyInstance, context: ServerContext): Promise<void> {
  const { db } = context;
  const tokens = await openTokens(context);
  const meter = createRequestMeter(context);

  app.decorate('identifyOwner', async (request: FastifyRequest) => {
    const owner = await identify(db, tokens, request.headers.authorization);
    if (!isLocalTrial(context, request)) await meter(owner.accountId);
    return owner;
  });

  async function sessionFor(grant: Grant, request: FastifyRequest): Promise<string> {
    if (grant && 'guest' in grant) return admitGuest(context, request);
    if (!grant || !('code' in grant)) return (await app.identifyOwner(request)).sessionId;
    await countTryFrom(context, 'codesPerAddress', request);
    return redeemCode(context, grant.code, grant.codeVerifier);
  }

  serveEndpoint(
    app,
    endpoints.startSession,
    async ({ body, request }) => ({ token: await issueToken(context, tokens, await sessionFor(body, request)) }),
    { bodyLimit: 4096 },
  );
  serveEndpoint(app, endpoints.endSession, ({ sessionId }) => closeSession(db, sessionId));
  serveEndpoint(app, endpoints.getAccount, ({ accountId }) => describeAccount(context, accountId));
  serveEndpoint(app, endpoints.beginEmailConfirmation, async ({ accountId, sessionId }) => {
    const { email, emailConfirmed } = await describeAccount(context, accountId);
    if (!email || emailConfirmed !== false) return { pagePath: null };
    const ticket = newTicket();
    await beginProof(context, ticket, { sessionId, email });
    return { pagePath: `${CONFIRM_PAGE_PATH}?ticket=${ticket}` };
  });
  serveEndpoint(app, endpoints.deleteAccount, ({ accountId }) => eraseAccount(context, accountId));
}
