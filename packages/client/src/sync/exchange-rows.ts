import { MAX_CHANGES_PER_SYNC, SYNC_PROTOCOL, type RowChange, type SyncReply } from '@companion/domain';
import type { Api } from '../api/api.ts';
import { CallFailure, unreadableFailure } from '../api/call-failure.ts';
import { toChange } from '../store/local-rows.ts';
import type { LocalStore } from '../store/local-store.ts';
import { BatchSize, TOO_LARGE } from './batches.ts';
import { offerRows, startOffering } from './offer-rows.ts';
import { takeFileNews } from './move-files.ts';
import { takeReply } from './take-reply.ts';

const UPGRADE_REQUIRED = 426;

type Send = (changes: RowChange[]) => Promise<SyncReply>;

/** An empty edit goes in the change's place. It brings the server's row, with which the phone rolls back. */
async function refuseTooLarge(send: Send, changes: RowChange[]): Promise<SyncReply> {
  const reply = await send(changes.map((change) => ({ ...change, action: 'update', fields: {} })));
  return { ...reply, outcomes: reply.outcomes.map(({ changeId }) => ({ changeId, refusal: TOO_LARGE })) };
}

async function storeReply(store: LocalStore, sent: RowChange[], reply: SyncReply): Promise<void> {
  if (reply.outcomes.length !== sent.length) throw unreadableFailure(200);
  const db = await store.db();
  const touched = await db.transaction().execute((trx) => takeReply(trx, sent, reply, store.device));
  store.announce([...touched, 'sync']);
}

/** Stores pages while more follow, each as the next one travels, and returns the last. */
async function pullAhead(api: Api, store: LocalStore, first: SyncReply): Promise<SyncReply> {
  let page = first;
  while (page.cursor < page.latest) {
    const { epoch, mark, cursor } = page;
    const next = api.sync({ body: { protocol: SYNC_PROTOCOL, epoch, mark, cursor } });
    // Its failure is thrown below, once this page is safe.
    next.catch(() => undefined);
    await storeReply(store, [], page);
    page = await next;
  }
  return page;
}

async function exchange(api: Api, store: LocalStore): Promise<void> {
  const db = await store.db();
  const size = new BatchSize();
  for (let hasAsked = false; ;) {
    // In every round, since a garage can move in meanwhile, and an edit to it must not overtake it.
    await offerRows(api, store);
    const { epoch, mark, cursor, latest, syncedAt } = await db
      .selectFrom('syncState')
      .selectAll()
      .executeTakeFirstOrThrow();
    const oldest = await db.selectFrom('outbox').selectAll().orderBy('position').limit(size.most).execute();
    if (hasAsked && oldest.length === 0 && cursor >= latest) return;

    const moved = db.selectFrom('fileQueue').select('rowId').where('direction', '=', 'confirm');
    const movedFiles = (await moved.limit(MAX_CHANGES_PER_SYNC).execute()).map(({ rowId }) => rowId);
    const send: Send = (changes) =>
      api.sync({ body: { protocol: SYNC_PROTOCOL, epoch, mark, cursor, changes, movedFiles } });
    // Changes wait for a first mark, which shows that the server can take them.
    const batch = mark === null ? [] : size.fit(oldest).map(toChange);
    const { sent, reply = await refuseTooLarge(send, sent) } = await size.send(batch, send);
    const last = sent.length === 0 ? await pullAhead(api, store, reply) : reply;
    hasAsked = !last.restored;
    if (last.restored) await startOffering(db, last);
    else await storeReply(store, sent, last).then(() => takeFileNews(db, movedFiles, reply.lackedFiles));
    if (syncedAt === null) store.announce(['firstPull']);
  }
}

/** Sends the outbox and pulls newer rows, until neither side has more. A failure leaves the outbox as it is. */
export async function exchangeRows(api: Api, store: LocalStore): Promise<void> {
  try {
    await exchange(api, store);
  } catch (error) {
    if (error instanceof CallFailure && error.status === UPGRADE_REQUIRED) {
      await (await store.db()).updateTable('syncState').set({ refusedProtocol: SYNC_PROTOCOL }).execute();
      store.announce(['sync']);
    }
    throw error;
  }
}
