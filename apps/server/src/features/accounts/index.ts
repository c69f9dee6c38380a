import { endpoints } from '@companion/domain';
import type { FastifyRequest } from 'fastify';
import type { ServerFeature } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { admitGuest, identify, issueToken } from './sessions.ts';
import { accountMigrations } from './tables.ts';
import { openTokens } from './tokens.ts';

export const accountsFeature: ServerFeature = {
  migrations: accountMigrations,
  async routes(app, context): Promise<void> {
    const tokens = await openTokens(context);
    app.decorate('identifyOwner', (request: FastifyRequest) =>
      identify(context, tokens, request.headers.authorization),
    );
    serveEndpoint(app, endpoints.startSession, async ({ body, request }) => {
      const sessionId =
        body && 'guest' in body ? await admitGuest(context) : (await app.identifyOwner(request)).sessionId;
      return { token: await issueToken(context, tokens, sessionId) };
    });
    serveEndpoint(app, endpoints.endSession, async ({ sessionId }) => {
      await context.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    });
    serveEndpoint(app, endpoints.getAccount, ({ accountId }) =>
      context.db
        .selectFrom('users')
        .select(['id', 'name as displayName', 'email', 'createdAt'])
        .where('id', '=', accountId)
        .executeTakeFirstOrThrow(),
    );
    serveEndpoint(app, endpoints.deleteAccount, ({ accountId }) =>
      context.db.transaction().execute(async (trx) => {
        await trx.insertInto('deleted_accounts').values({ id: accountId }).execute();
        await trx.deleteFrom('users').where('id', '=', accountId).execute();
      }),
    );
  },
};
