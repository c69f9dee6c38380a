import { hash, randomBytes } from 'node:crypto';
import type { Db } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { OperatorError } from '../../operator-error.ts';
import { findDealer } from '../dealers/index.ts';
import { currentEpoch } from '../sync/index.ts';

const hashOf = (key: string): string => hash('sha256', key);

/** A key works only in the epoch that issued it, or restoring a backup would bring revoked keys back. */
async function findLiveKey(db: Db, column: 'dealerId' | 'keyHash', value: string): Promise<string | undefined> {
  const epoch = await currentEpoch(db);
  const live = db.selectFrom('deskKeys').select('dealerId').where('epoch', '=', epoch);
  return (await live.where(column, '=', value).executeTakeFirst())?.dealerId;
}

export async function hasDeskKey(db: Db, dealerId: string): Promise<boolean> {
  return (await findLiveKey(db, 'dealerId', dealerId)) !== undefined;
}

/** The id of the dealer whose key a request carries. */
export async function identifyDesk(context: ServerContext, authorization = ''): Promise<string> {
  const dealerId = await findLiveKey(context.db, 'keyHash', hashOf(authorization.replace(/^bearer +/i, '')));
  if (dealerId !== undefined && (await findDealer(context, dealerId))) return dealerId;
  throw new HttpProblem(401, 'Send a live desk key of a dealer in the network, as a Bearer token.', {
    'www-authenticate': 'Bearer',
  });
}

/** Takes the place of the dealer's earlier key. */
export async function issueDeskKey(context: ServerContext, dealerId: string): Promise<string> {
  if (!(await findDealer(context, dealerId))) throw new OperatorError(`No dealer has the id "${dealerId}".`);
  const key = `desk_${randomBytes(32).toString('base64url')}`;
  const stored = { keyHash: hashOf(key), epoch: await currentEpoch(context.db) };
  await context.db
    .insertInto('deskKeys')
    .values({ dealerId, ...stored })
    .onConflict((conflict) => conflict.column('dealerId').doUpdateSet(stored))
    .execute();
  return key;
}

export async function revokeDeskKey(db: Db, dealerId: string): Promise<void> {
  const { numDeletedRows } = await db.deleteFrom('deskKeys').where('dealerId', '=', dealerId).executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new OperatorError(`The dealer "${dealerId}" has no key.`);
}
