import { randomUUID } from 'node:crypto';
import { endpoints, type Endpoint } from '@companion/domain';
import type { InjectOptions } from 'fastify';
import { expect, test } from 'vitest';
import { serverWithRouteTable } from '../testing/server-for-test.ts';

// Opening one more route to everyone takes an edit here, or `open` in the contract.
const OPEN_ROUTES = [
  ...Object.values<Endpoint>(endpoints).flatMap(({ open, method, path }) => (open ? `${method} /api${path}` : [])),
  ...[
    'sign-in',
    'create-account',
    'forgot-password',
    'reset-password',
    'delete-account',
    'confirm-email',
    'email-code',
  ].flatMap((page) => [`GET /auth/${page}`, `POST /auth/${page}`]),
  'POST /auth/guest',
  'POST /auth/confirm-later',
  'GET /api/openapi.json',
  'GET /*',
];

test('every route that is not open refuses a missing, garbled, altered, expired or revoked token', async () => {
  const { server, routes } = await serverWithRouteTable();
  const expired = await server.signInAsGuest();
  server.skipMinutes(91 * 24 * 60);
  const [revoked, live] = [await server.signInAsGuest(), await server.signInAsGuest()];
  await revoked.call('DELETE', '/auth/session');
  const claims = live.token.split('.')[1];
  const tokens = {
    missing: undefined,
    garbled: 'not.a.token',
    unsigned: `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`,
    altered: revoked.token.replace(/\.[^.]+\./, `.${claims}.`),
    expired: expired.token,
    revoked: revoked.token,
  };

  const guarded = routes.filter(({ method, url }) => !OPEN_ROUTES.includes(`${method.replace('HEAD', 'GET')} ${url}`));
  expect(guarded).toContainEqual({ method: 'DELETE', url: '/api/account' });
  const admitted = [];
  for (const { method, url } of guarded) {
    for (const [kind, token] of Object.entries(tokens)) {
      const { statusCode } = await server.app.inject({
        method: method as InjectOptions['method'],
        url: url.replaceAll(/:\w+/g, randomUUID()),
        headers: token ? { authorization: `Bearer ${token}` } : {},
      });
      if (statusCode !== 401) admitted.push(`${method} ${url} answered ${statusCode} to a token that is ${kind}`);
    }
  }
  expect(admitted).toEqual([]);
});
