import { depthOf, entities, inBatches, type OfferedRow, type OfferOutcome } from '@companion/domain';
import { sql } from 'kysely';
import type { Api } from '../api/api.ts';
import { unreadableFailure } from '../api/call-failure.ts';
import type { DevicePorts } from '../ports.ts';
import { anyOf, forgetRows, liveFamilies, queueFiles } from '../store/local-rows.ts';
import type { LocalStore } from '../store/local-store.ts';
import type { LocalDb } from '../store/tables.ts';
import { BatchSize, TOO_LARGE } from './batches.ts';
import { groupForOwner, holdRows } from './not-synced.ts';

/**
 * Moves to the epoch that a restore began, deleting nothing, and queues every row that the server ever had.
 * Parents go first. Among equals deletes do, since they free a VIN or a place under a limit.
 */
export function startOffering(db: LocalDb, epoch: string): Promise<void> {
  const depths = JSON.stringify(Object.fromEntries(Object.keys(entities).map((name) => [name, depthOf(name)])));
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('syncState').set({ epoch, cursor: 0, latest: 0 }).execute();
    await trx.deleteFrom('offerQueue').execute();
    await sql`insert into offerQueue (rowId) select id from rows where version is not null
      order by ${depths} ->> entity nulls last, fields is not null, version`.execute(trx);
  });
}

/** A batch ends where the depth changes, because a vehicle's outcome can give its children another parent. */
async function nextOffers(db: LocalDb, size: BatchSize): Promise<{ epoch: string; offers: OfferedRow[] }> {
  const queued = await db
    .selectFrom('offerQueue')
    .innerJoin('rows', 'rows.id', 'offerQueue.rowId')
    .crossJoin('syncState')
    .select(['epoch', 'id', 'entity', 'parentId', 'fields', 'stamps'])
    .orderBy('position')
    .limit(size.most)
    .execute();
  const offers = size
    .fit(queued.filter(({ entity }) => depthOf(entity) === depthOf(queued[0]?.entity ?? entity)))
    .map(({ epoch: _epoch, ...row }) => ({
      ...row,
      fields: JSON.parse(row.fields ?? 'null'),
      stamps: row.stamps ?? '{}',
    }));
  return { epoch: queued[0]?.epoch ?? '', offers };
}

/** The same VIN was added again after the restore. This phone's rows and unsent work move to that vehicle. */
async function adoptId(db: LocalDb, oldId: string, newId: string): Promise<void> {
  await sql`update or replace rows set id = ${newId} where id = ${oldId}`.execute(db);
  // Taken out and put back, so that the tables derived from `rows` follow.
  const children = await db.deleteFrom('rows').where('parentId', '=', oldId).returningAll().execute();
  for (const batch of inBatches(children.map((row) => ({ ...row, parentId: newId })))) {
    await db.insertInto('rows').values(batch).execute();
  }
  for (const table of ['outbox', 'notSynced'] as const) {
    await db.updateTable(table).set({ parentId: newId }).where('parentId', '=', oldId).execute();
    await db.updateTable(table).set({ rowId: newId }).where('rowId', '=', oldId).execute();
  }
  await db.deleteFrom('deviceValues').where('ownerId', '=', oldId).execute();
}

async function takeOutcomes(db: LocalDb, device: DevicePorts, outcomes: OfferOutcome[]): Promise<void> {
  const offered = outcomes.map(({ rowId }) => rowId);
  await db.deleteFrom('offerQueue').where('rowId', 'in', anyOf(offered)).execute();
  const wanted = outcomes.flatMap(({ rowId, wantsFile }) => (wantsFile ? rowId : []));
  const stillHere = (await liveFamilies(db, wanted)).map(({ id }) => id);
  await queueFiles(db, stillHere, 'upload');
  for (const { rowId, refusal, sameAs } of outcomes) {
    if (sameAs) await adoptId(db, rowId, sameAs);
    if (!refusal) continue;
    const family = await liveFamilies(db, [rowId]);
    for (const group of groupForOwner(family)) await holdRows(db, device, group, refusal);
    const held = family.map(({ id }) => id);
    await forgetRows(db, held);
  }
}

/** Gives the queued rows back to the server. It goes on where it stopped, after a failure or a restart. */
export async function offerRows(api: Api, store: LocalStore): Promise<void> {
  const db = await store.db();
  const size = new BatchSize();
  for (;;) {
    const { epoch, offers } = await nextOffers(db, size);
    if (offers.length === 0) return;
    const { sent, reply } = await size.send(offers, (rows) => api.offerRows({ body: { epoch, rows } }));
    if (reply && reply.epoch !== epoch) {
      await startOffering(db, reply.epoch);
      continue;
    }
    const outcomes = reply?.outcomes ?? sent.map(({ id }) => ({ rowId: id, refusal: TOO_LARGE }));
    if (outcomes.length !== sent.length) throw unreadableFailure(200);
    await db.transaction().execute((trx) => takeOutcomes(trx, store.device, outcomes));
    store.announce([...Object.keys(entities), 'erased', 'sync']);
  }
}
