import {
  editStored,
  hasFile,
  rulesOf,
  SYNC_PROTOCOL,
  type Refusal,
  type RowChange,
  type SyncedRow,
  type SyncReply,
} from '@companion/domain';
import type { DevicePorts } from '../ports.ts';
import {
  anyOf,
  eraseRows,
  forgetRows,
  liveFamilies,
  putRows,
  queueFiles,
  toChange,
  type LiveRow,
} from '../store/local-rows.ts';
import type { LocalDb } from '../store/tables.ts';
import { groupForOwner, holdBack, holdRows } from './not-synced.ts';

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** A delete beats any edit, but unsent work under it is held for the owner instead of vanishing. */
async function takeDeletions(db: LocalDb, device: DevicePorts, rows: SyncedRow[]): Promise<LiveRow[]> {
  const deleted = idsOf(rows.filter((row) => !row.fields));
  const family = deleted.length > 0 ? await liveFamilies(db, deleted) : [];
  if (family.length === 0) return [];
  const members = anyOf(idsOf(family));
  const uploads = db.selectFrom('fileQueue').select('rowId').where('direction', '=', 'upload');
  const waiting = await db.selectFrom('outbox').select('rowId').where('rowId', 'in', members).union(uploads).execute();
  const unsent = new Set(waiting.map(({ rowId }) => rowId));
  for (const group of groupForOwner(family)) {
    const [root] = group;
    if (!group.some(({ id }) => unsent.has(id))) continue;
    const gone = deleted.includes(root.parentId ?? '') ? rulesOf(root.entity)?.parent : root.entity;
    const detail = `The ${rulesOf(gone ?? '')?.label.toLowerCase() ?? 'entry'} was deleted on another device.`;
    await holdRows(db, device, group, { reason: 'deleted', detail });
  }
  await eraseRows(db, idsOf(family));
  return family;
}

/** Moves a refused change out of the queue. The server's row, taken afterwards, rolls it back. */
async function takeRefusal(
  db: LocalDb,
  device: DevicePorts,
  change: RowChange,
  refusal: Refusal,
  isOnServer: boolean,
): Promise<LiveRow[]> {
  const stillQueued = await db.deleteFrom('outbox').where('id', '=', change.id).returning('id').execute();
  if (stillQueued.length === 0) return [];
  const { rowId, parentId, fields } = change;
  const family = await liveFamilies(db, [rowId]);
  if (isOnServer) {
    const action = change.action === 'delete' ? 'delete' : 'update';
    await holdBack(db, device, { ...refusal, action, rowId, parentId, fields, rows: family.slice(0, 1) });
    return [];
  }
  for (const group of groupForOwner(family)) await holdRows(db, device, group, refusal);
  await forgetRows(db, idsOf(family));
  return family;
}

/** Stores the server's rows with this phone's pending changes laid over them. */
async function takeRows(db: LocalDb, { rows, protocol }: SyncReply): Promise<void> {
  if (rows.length === 0) return;
  const ids = anyOf(idsOf(rows));
  const queued = await db.selectFrom('outbox').selectAll().where('rowId', 'in', ids).orderBy('position').execute();
  const laterProtocol = Math.max(protocol, SYNC_PROTOCOL + 1);
  const shown = new Map<string | null, SyncedRow & { neededProtocol: number }>();
  for (const row of rows) {
    const isUnderstood = !row.fields || rulesOf(row.entity)?.schema.safeParse(row.fields).success;
    shown.set(row.id, { ...row, neededProtocol: isUnderstood ? 0 : laterProtocol });
  }
  for (const change of queued.map(toChange)) {
    const [row, rules] = [shown.get(change.rowId), rulesOf(change.entity)];
    if (row?.fields && rules)
      row.fields = change.action === 'delete' ? null : editStored(rules, row.fields, change.fields);
  }
  // Every row's parents are in the reply, so a pending delete above a row is seen here.
  const isGone = (row?: SyncedRow): boolean => row !== undefined && (!row.fields || isGone(shown.get(row.parentId)));
  for (const row of shown.values()) if (isGone(row)) row.fields = null;

  const photos = idsOf([...shown.values()].filter(hasFile));
  if (photos.length > 0) {
    const here = new Set(idsOf(await liveFamilies(db, photos)));
    const arriving = photos.filter((id) => !here.has(id));
    await queueFiles(db, arriving, 'download');
  }
  await putRows(db, [...shown.values()]);
}

/** Stores outcomes, rows and cursor within the caller's transaction, and names the topics that changed. */
export async function takeReply(
  db: LocalDb,
  sent: RowChange[],
  reply: SyncReply,
  device: DevicePorts,
): Promise<string[]> {
  const now = device.now().toISOString();
  const refusals = new Map(reply.outcomes.map(({ changeId, refusal }) => [changeId, refusal]));
  const applied = idsOf(sent.filter(({ id }) => refusals.get(id) === null));
  if (applied.length > 0) await db.deleteFrom('outbox').where('id', 'in', anyOf(applied)).execute();

  const removed = [await takeDeletions(db, device, reply.rows)];
  const onServer = new Set(idsOf(reply.rows));
  let { cursor } = reply;
  for (const change of sent) {
    const refusal = refusals.get(change.id);
    if (!refusal) continue;
    removed.push(await takeRefusal(db, device, change, refusal, onServer.has(change.rowId)));
    // The row's children were erased here with it, and only a full pull brings them back.
    if (change.action === 'delete') cursor = 0;
  }
  await takeRows(db, reply);
  const { epoch, mark, latest } = reply;
  await db
    .updateTable('syncState')
    .set({ epoch, mark, cursor, latest, refusedProtocol: null, ...(cursor >= latest && { syncedAt: now }) })
    .execute();
  const erased = removed.flat();
  return [...[...reply.rows, ...erased].map(({ entity }) => entity), ...(erased.length > 0 ? ['erased'] : [])];
}
