import type { ServerContext } from '../../feature.ts';
import { addToCount, RATE_LIMITS, tooManyRequests } from './rate-limits.ts';

const BATCH = 50;
const WINDOW_MS = RATE_LIMITS.requestsPerAccount.minutes * 60_000;

/**
 * Limits an account's API requests. They are tallied in memory and added to the shared count in batches, so that
 * ordinary use writes nothing and a refusal needs no query.
 */
export function createRequestMeter(context: ServerContext): (accountId: string) => Promise<void> {
  const tallies = new Map<string, { requests: number; refusedUntil?: Date }>();
  let clearAt = 0;
  return async (accountId) => {
    const now = context.now();
    if (now.getTime() >= clearAt) {
      tallies.clear();
      clearAt = now.getTime() + WINDOW_MS;
    }
    const tally = tallies.get(accountId) ?? { requests: 0 };
    tallies.set(accountId, tally);
    if (tally.refusedUntil && tally.refusedUntil > now) throw tooManyRequests(now, tally.refusedUntil);
    tally.requests += 1;
    if (tally.requests % BATCH > 0) return;
    tally.refusedUntil = await addToCount(context, 'requestsPerAccount', accountId, BATCH);
  };
}
