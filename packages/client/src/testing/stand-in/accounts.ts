import { sampleProfile, type accountEndpoints } from '@companion/domain';
import type { StandInCalls } from './calls.ts';
import { StandInAccount } from './world.ts';

export const accountCalls: StandInCalls<typeof accountEndpoints> = {
  checkHealth: () => ({ status: 'ok' }),
  getProfile: () => sampleProfile,
  startSession({ world, body, token }) {
    if (body && 'code' in body) return { token: world.issueToken(world.owner) };
    return { token: world.issueToken(body && 'guest' in body ? new StandInAccount() : world.identify(token)) };
  },
  endSession({ world, account }) {
    for (const [token, holder] of world.sessions) if (holder === account) world.sessions.delete(token);
  },
  getAccount: ({ world, account }) => ({
    id: account.id,
    ...(account === world.owner
      ? { displayName: 'Owner', email: 'owner@example.com' }
      : { displayName: 'Guest', email: null }),
    emailConfirmed: account.emailConfirmed,
    createdAt: '2026-01-01T00:00:00.000Z',
  }),
  beginEmailConfirmation: ({ account }) => ({
    pagePath: account.emailConfirmed === false ? '/auth/confirm-email?ticket=stand-in' : null,
  }),
  deleteAccount({ world, account }) {
    account.deleted = true;
    account.rows.clear();
    account.files.clear();
    if (account === world.owner) world.owner = new StandInAccount();
  },
};
