import { MAX_CHANGES_PER_SYNC, type RowChange } from '@companion/domain';
import type { Api } from '../api/api.ts';
import { CallFailure, unreadableFailure } from '../api/call-failure.ts';
import { toChange } from '../store/local-rows.ts';
import type { LocalStore } from '../store/local-store.ts';
import type { LocalDb } from '../store/tables.ts';
import { takeReply } from './take-reply.ts';

// Small enough to get through a weak signal before the call times out.
const BATCH_CHARACTERS = 64 * 1024;

async function oldestChanges(db: LocalDb, most: number): Promise<RowChange[]> {
  const queued = await db.selectFrom('outbox').selectAll().orderBy('position').limit(most).execute();
  let size = 0;
  return queued.filter(({ fields }, index) => (size += fields.length) <= BATCH_CHARACTERS || index === 0).map(toChange);
}

/** Sends the outbox and pulls newer rows, until neither side has more. A failure leaves the outbox as it is. */
export async function exchangeRows(api: Api, store: LocalStore): Promise<void> {
  const db = await store.db();
  let most = MAX_CHANGES_PER_SYNC;
  for (let isFirst = true; ; isFirst = false) {
    const { epoch, cursor, latest } = await db.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
    const changes = await oldestChanges(db, most);
    if (!isFirst && changes.length === 0 && cursor >= latest) return;
    try {
      const reply = await api.sync({ body: { epoch, cursor, changes } });
      if (reply.outcomes.length !== changes.length) throw unreadableFailure(200);
      const touched = await db.transaction().execute((trx) => takeReply(trx, changes, reply, store.device));
      store.announce([...touched, 'sync']);
    } catch (error) {
      if (!(error instanceof CallFailure && error.status === 413 && changes.length > 1)) throw error;
      most = Math.ceil(changes.length / 2);
    }
  }
}
