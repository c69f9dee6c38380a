import type { RowChange, SyncReply } from '@companion/domain';
import type { Api } from '../api/api.ts';
import { unreadableFailure } from '../api/call-failure.ts';
import { toChange } from '../store/local-rows.ts';
import type { LocalStore } from '../store/local-store.ts';
import { BatchSize, TOO_LARGE } from './batches.ts';
import { offerRows, startOffering } from './offer-rows.ts';
import { takeReply } from './take-reply.ts';

type Send = (changes: RowChange[]) => Promise<SyncReply>;

/** An empty edit goes in the change's place. It brings the server's row, with which the phone rolls back. */
async function refuseTooLarge(send: Send, changes: RowChange[]): Promise<SyncReply> {
  const reply = await send(changes.map((change) => ({ ...change, action: 'update', fields: {} })));
  return { ...reply, outcomes: reply.outcomes.map(({ changeId }) => ({ changeId, refusal: TOO_LARGE })) };
}

/** Sends the outbox and pulls newer rows, until neither side has more. A failure leaves the outbox as it is. */
export async function exchangeRows(api: Api, store: LocalStore): Promise<void> {
  const db = await store.db();
  const size = new BatchSize();
  await offerRows(api, store);
  for (let hasAsked = false; ;) {
    const { epoch, cursor, latest } = await db.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
    const oldest = await db.selectFrom('outbox').selectAll().orderBy('position').limit(size.most).execute();
    if (hasAsked && oldest.length === 0 && cursor >= latest) return;

    const send: Send = (changes) => api.sync({ body: { epoch, cursor, changes } });
    const { sent, reply = await refuseTooLarge(send, sent) } = await size.send(size.fit(oldest).map(toChange), send);
    hasAsked = !reply.restored;
    if (reply.restored) {
      await startOffering(db, reply.epoch);
      await offerRows(api, store);
      continue;
    }
    if (reply.outcomes.length !== sent.length) throw unreadableFailure(200);
    const touched = await db.transaction().execute((trx) => takeReply(trx, sent, reply, store.device));
    store.announce([...touched, 'sync']);
  }
}
