import { randomBytes } from 'node:crypto';
import { OLDEST_SYNC_PROTOCOL, SYNC_PROTOCOL, type PhoneStanding, type ServerStanding } from '@companion/domain';
import type { Db } from '../../db/tables.ts';
import { HttpProblem } from '../../http/problem.ts';
import { currentEpoch } from './epochs.ts';

/** A phone that has been away for more than this many changes offers its rows, which is slower but as safe. */
export const MARKS_KEPT = 100_000;

/** The mark of an account that has never been written to. */
const BEGINNING = '0';

/** A later instance may be serving beside this one, or soon will, so nothing is refused. */
export function needsLaterServer(): HttpProblem {
  const detail = 'The server is being updated. Your changes are saved on this phone, and will be sent later.';
  return new HttpProblem(503, detail, { 'retry-after': '60' });
}

export function checkProtocol({ protocol }: PhoneStanding): void {
  if (protocol > SYNC_PROTOCOL) throw needsLaterServer();
  if (protocol < OLDEST_SYNC_PROTOCOL) {
    throw new HttpProblem(426, 'Update the app to sync. Your changes are saved on this phone until then.');
  }
}

/** Gives a write a random name, which a database that is rolled back and written again cannot come upon twice. */
export async function leaveMark(trx: Db, accountId: string, version: number): Promise<string> {
  const mark = `${version}.${randomBytes(6).toString('hex')}`;
  await trx.insertInto('syncMarks').values({ accountId, version, mark }).execute();
  if (version > MARKS_KEPT) {
    const own = trx.deleteFrom('syncMarks').where('accountId', '=', accountId);
    await own.where('version', '<=', version - MARKS_KEPT).execute();
  }
  return mark;
}

/** Where the account stands, and whether what a phone has seen is still part of its past. One moment's reading. */
export async function readStanding(
  db: Db,
  accountId: string,
  seen: Pick<PhoneStanding, 'epoch' | 'mark'>,
): Promise<ServerStanding & { latest: number }> {
  const marks = db.selectFrom('syncMarks').select('mark').where('accountId', '=', accountId);
  const version = Number(/^\d{1,15}/.exec(seen.mark ?? '')?.[0] ?? 0);
  const found = await db
    .selectFrom('installation')
    .where('key', '=', 'epoch')
    .select([
      'value as epoch',
      db.selectFrom('syncCounters').select('counter').where('accountId', '=', accountId).as('latest'),
      marks.orderBy('version', 'desc').limit(1).as('newest'),
      marks.where('version', '=', version).as('asSeen'),
    ])
    .executeTakeFirst();
  if (!found) return currentEpoch(db).then(() => readStanding(db, accountId, seen));
  const { epoch, latest, newest, asSeen } = found;
  const isMarkKnown = [null, BEGINNING, asSeen].includes(seen.mark);
  const restored = (seen.epoch ?? epoch) !== epoch || !isMarkKnown;
  return { protocol: SYNC_PROTOCOL, epoch, mark: newest ?? BEGINNING, restored, latest: latest ?? 0 };
}
