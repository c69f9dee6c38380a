import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { countTryFrom } from './rate-limits.ts';
import { openSession } from './sessions.ts';

export function selectGuests(db: Db): SelectQueryBuilder<Tables, 'users', object> {
  return db.selectFrom('users').where('email', 'is', null).where('lostEmail', 'is', null);
}

export async function deleteDepartedGuests(db: Db): Promise<void> {
  const departed = selectGuests(db)
    .select('id')
    .where((eb) =>
      eb.exists(eb.selectFrom('departedGuests as gone').select('id').whereRef('gone.id', '=', 'users.id')),
    );
  await db.deleteFrom('users').where('id', 'in', departed).execute();
}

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
