import {
  entities,
  hasFile,
  inBatches,
  SYNC_PROTOCOL,
  type OfferedRow,
  type OfferOutcome,
  type ServerStanding,
} from '@companion/domain';
import { sql } from 'kysely';
import type { Api } from '../api/api.ts';
import { unreadableFailure } from '../api/call-failure.ts';
import type { DevicePorts } from '../ports.ts';
import { anyOf, forgetRows, liveFamilies, queueFiles } from '../store/local-rows.ts';
import type { LocalStore } from '../store/local-store.ts';
import type { LocalDb } from '../store/tables.ts';
import { BatchSize, TOO_LARGE } from './batches.ts';
import { groupForOwner, holdBack, holdRows } from './not-synced.ts';

/**
 * Starts again from where a restored server stands, deleting nothing, and queues every row that it ever had.
 * Parents go first. Among equals deletes do, since they free a VIN or a place under a limit.
 */
export function startOffering(db: LocalDb, { epoch, mark }: ServerStanding): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('syncState').set({ epoch, mark, cursor: 0, latest: 0 }).execute();
    await trx.deleteFrom('offerQueue').execute();
    await sql`with recursive above(id, parentId) as (
        select id, parentId from rows where version is not null
        union select above.id, rows.parentId from above join rows on rows.id = above.parentId
      ) insert into offerQueue (rowId) select id from above cross join rows using (id) group by id
      order by count(above.parentId), fields is not null, version`.execute(trx);
  });
}

/** Vehicles go apart from what lies below them, because a vehicle's outcome can give its children another parent. */
async function nextOffers(db: LocalDb, size: BatchSize): Promise<OfferedRow[]> {
  const queued = await db
    .selectFrom('offerQueue')
    .innerJoin('rows', 'rows.id', 'offerQueue.rowId')
    .select(['id', 'entity', 'parentId', 'fields', 'stamps'])
    .orderBy('position')
    .limit(size.most)
    .execute();
  const areAtTop = queued[0]?.parentId === null;
  return size
    .fit(queued.filter(({ parentId }) => (parentId === null) === areAtTop))
    .map((row) => ({ ...row, fields: JSON.parse(row.fields ?? 'null'), stamps: row.stamps ?? '{}' }));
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

async function takeOutcomes(
  db: LocalDb,
  device: DevicePorts,
  outcomes: OfferOutcome[],
  fileNames: Set<string>,
): Promise<void> {
  const offered = outcomes.map(({ rowId }) => rowId);
  await db.deleteFrom('offerQueue').where('rowId', 'in', anyOf(offered)).execute();
  const wanted = outcomes.flatMap(({ rowId, wantsFile }) => (wantsFile && fileNames.has(rowId) ? rowId : []));
  const uploads = (await liveFamilies(db, wanted)).filter(hasFile).map(({ id }) => id);
  await db.deleteFrom('fileQueue').where('rowId', 'in', anyOf(uploads)).execute();
  await queueFiles(db, uploads, 'upload');
  for (const { rowId, refusal, sameAs, leftOut } of outcomes) {
    if (sameAs) await adoptId(db, rowId, sameAs);
    const [row] = leftOut ? await liveFamilies(db, [sameAs ?? rowId]) : [];
    if (leftOut && row) {
      await holdBack(db, device, { ...leftOut, action: 'update', rowId: row.id, parentId: row.parentId, rows: [row] });
    }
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
    const offers = await nextOffers(db, size);
    if (offers.length === 0) return;
    const { epoch, mark } = await db.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
    const standing = { protocol: SYNC_PROTOCOL, epoch, mark };
    const { sent, reply } = await size.send(offers, (rows) => api.offerRows({ body: { ...standing, rows } }));
    if (reply?.restored) {
      await startOffering(db, reply);
      continue;
    }
    const outcomes: OfferOutcome[] = reply?.outcomes ?? sent.map(({ id }) => ({ rowId: id, refusal: TOO_LARGE }));
    if (outcomes.length !== sent.length) throw unreadableFailure(200);
    const fileNames = new Set(outcomes.some((outcome) => outcome.wantsFile) ? await store.files.list() : []);
    await db.transaction().execute(async (trx) => {
      await takeOutcomes(trx, store.device, outcomes, fileNames);
      if (reply) await trx.updateTable('syncState').set({ mark: reply.mark }).execute();
    });
    store.announce([...Object.keys(entities), 'erased', 'sync']);
  }
}
