import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { countTryFrom } from './rate-limits.ts';
import { openSession } from './sessions.ts';

/** Makes a guest account and returns the id of its session. */
export async function admitGuest(context: ServerContext, request: FastifyRequest): Promise<string> {
  const { db, now, profile } = context;
  if (!profile.sample) throw new HttpProblem(403, 'This service has no guest accounts. Sign in or create an account.');
  await countTryFrom(context, 'newAccountsPerAddress', request);
  const [id, createdAt] = [randomUUID(), now().toISOString()];
  return db.transaction().execute(async (trx) => {
    await trx.insertInto('users').values({ id, name: 'Guest', email: null, createdAt, updatedAt: createdAt }).execute();
    return openSession(trx, id, now());
  });
}
