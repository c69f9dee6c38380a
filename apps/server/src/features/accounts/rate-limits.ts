import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Db } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { digest } from './digest.ts';

// An address may be a whole carrier's or dealership's, so its limits are far above one person's.
export const RATE_LIMITS = {
  passwordsPerEmail: { most: 10, minutes: 15 },
  resetMailsPerEmail: { most: 5, minutes: 60 },
  // Above one visit's share, so that someone who mistyped does not use up the mails of the address's owner.
  codeMailsPerEmail: { most: 10, minutes: 60 },
  codeMailsPerVisit: { most: 5, minutes: 60 },
  requestsPerAccount: { most: 3000, minutes: 1 },
  passwordsPerAddress: { most: 300, minutes: 15 },
  resetMailsPerAddress: { most: 60, minutes: 60 },
  codeMailsPerAddress: { most: 200, minutes: 60 },
  newAccountsPerAddress: { most: 100, minutes: 60 },
  codesPerAddress: { most: 600, minutes: 15 },
};
type RateLimit = keyof typeof RATE_LIMITS;

function keyOf(limit: RateLimit, subject: string): string {
  return digest(`${limit} ${subject}`);
}

export function tooManyRequests(now: Date, until: Date): HttpProblem {
  const seconds = Math.ceil((until.getTime() - now.getTime()) / 1000);
  const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
  return new HttpProblem(429, `That was too many requests. Wait ${wait}, then try again.`, {
    'retry-after': String(seconds),
  });
}

/** Adds to a count in one statement, so instances share it exactly. Past the limit, returns when the count ends. */
export async function addToCount(
  { db, now, settings }: ServerContext,
  limit: RateLimit,
  subject: string,
  amount: number,
): Promise<Date | undefined> {
  const { most, minutes } = RATE_LIMITS[limit];
  const start = now();
  const end = new Date(start.getTime() + minutes * 60_000).toISOString();
  const { count, expiresAt } = await db
    .insertInto('rateCounts')
    .values({ key: keyOf(limit, subject), count: amount, expiresAt: end })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const running = eb('rateCounts.expiresAt', '>', start.toISOString());
        return {
          count: eb
            .case()
            .when(running)
            .then(eb('rateCounts.count', '+', amount))
            .else(amount)
            .end(),
          expiresAt: eb.case().when(running).then(eb.ref('rateCounts.expiresAt')).else(end).end(),
        };
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return count > Math.max(1, most * settings.RATE_LIMIT_SCALE) ? new Date(expiresAt) : undefined;
}

/** Throws a 429 past the limit. */
export async function countTry(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  const until = await addToCount(context, limit, subject, 1);
  if (until) throw tooManyRequests(context.now(), until);
}

/** Tests and benchmarks, which drive a sample server from its own machine. */
export function isLocalTrial({ profile }: ServerContext, { ip, headers }: FastifyRequest): boolean {
  return profile.sample && !headers['x-forwarded-for'] && ['127.0.0.1', '::1', '::ffff:127.0.0.1'].includes(ip);
}

/** One IPv6 subscriber holds a whole /64. */
function subscriberOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export async function countTryFrom(
  context: ServerContext,
  limit: RateLimit & `${string}PerAddress`,
  request: FastifyRequest,
): Promise<void> {
  if (!isLocalTrial(context, request)) await countTry(context, limit, subscriberOf(request.ip));
}

/** Forgets what was counted for these emails or account ids, under the given limit or else all. */
export async function forgetCounts(db: Db, subjects: string[], only?: RateLimit): Promise<void> {
  const limits = only ? [only] : (Object.keys(RATE_LIMITS) as RateLimit[]);
  const keys = subjects.flatMap((subject) => limits.map((limit) => keyOf(limit, subject)));
  await db.deleteFrom('rateCounts').where('key', 'in', keys).execute();
}
