import {
  changedFields,
  hasFile,
  inBatches,
  pickFields,
  readFields,
  rulesOf,
  stepsOf,
  valueAt,
  withCompanionFields,
  writableFields,
  type EntityName,
  type FieldValues,
  type OwnerAccount,
} from '@companion/domain';
import { z } from 'zod';
import {
  liveFamilies,
  putRows,
  queueChanges,
  queueFiles,
  ROW_COLUMNS,
  toLocalRow,
  type LiveRow,
  type LocalRow,
} from '../store/local-rows.ts';
import { keptBy, WHOLE_ACCOUNT, type LocalStore } from '../store/local-store.ts';
import type { RowEditor } from '../store/row-editor.ts';
import type { LocalDb } from '../store/tables.ts';
import { holdBack } from '../sync/not-synced.ts';
import { subjectRowId } from '../vehicles/derived-row-id.ts';
import { readAccountDetails } from './saved-details.ts';

const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;
const BOTH_HAD_ONE = 'This account already had other values here. Retry to use these from the moved garage instead.';

/** What the owner is told before an account's saved data moves. */
export interface MovableGarage {
  /** Null if this phone never learned them. */
  details: OwnerAccount | null;
  nicknames: string[];
  /** They never reached this phone, so they cannot move. */
  missingPhotos: number;
  /** Bookings and dealers' records, which the server takes from no phone. */
  dealersEntries: number;
}

async function allRows(db: LocalDb): Promise<LocalRow[]> {
  return (await db.selectFrom('rows').select(ROW_COLUMNS).execute()).map(toLocalRow);
}

/** Its rows come parents first. */
async function readGarage(store: LocalStore): Promise<{ rows: LiveRow[]; fileNames: string[]; missingPhotos: number }> {
  const db = await store.db();
  const ids = (await db.selectFrom('rows').select('id').execute()).map(({ id }) => id);
  const live = await liveFamilies(db, ids);
  const fileNames = await store.files.list();
  const here = new Set(fileNames);
  const rows = live.filter((row) => !hasFile(row) || here.has(row.id));
  return { rows, fileNames, missingPhotos: live.length - rows.length };
}

/** Null when the account holds nothing that could move. */
export async function describeGarage(store: LocalStore): Promise<MovableGarage | null> {
  const { rows, missingPhotos } = await readGarage(store);
  const held = await (await store.db()).selectFrom('notSynced').select('id').executeTakeFirst();
  if (rows.length === 0 && !held) return null;
  return {
    details: await readAccountDetails(store),
    nicknames: rows.filter(({ entity }) => entity === 'vehicle').map(({ fields }) => String(fields.nickname)),
    missingPhotos,
    dealersEntries: rows.filter(({ entity, fields }) => rulesOf(entity)?.isReadOnly?.(fields)).length,
  };
}

/** What makes two rows under one parent the same thing, for an entity that has such a thing. */
function subjectOf({ entity, fields }: LocalRow): unknown {
  const rules = rulesOf(entity);
  if (entity === 'vehicle') return fields?.vin;
  const read = rules?.subjectOf && fields && readFields(rules, fields);
  return read ? rules.subjectOf?.(read) : undefined;
}

/** The ids that change: a vehicle whose VIN the target has, what is derived from its id, and what the target deleted. */
async function planIds(rows: LiveRow[], target: LocalStore): Promise<Map<string, string>> {
  const { device } = target;
  const theirs = await allRows(await target.db());
  const spent = new Set(theirs.filter(({ fields }) => !fields).map(({ id }) => id));
  const placeOf = (row: LocalRow, parentId: string | null): string => `${parentId} ${row.entity} ${subjectOf(row)}`;
  const taken = new Map(theirs.filter(subjectOf).map((row) => [placeOf(row, row.parentId), row.id]));
  const newIds = new Map<string, string>();

  async function idFor(row: LiveRow): Promise<string> {
    if (!subjectOf(row)) return row.id;
    const parentId = newIds.get(row.parentId ?? '') ?? row.parentId;
    const twinId = taken.get(placeOf(row, parentId));
    if (twinId || parentId === row.parentId) return twinId ?? row.id;
    return subjectRowId(device, row.entity as EntityName, parentId, row.fields);
  }
  for (const row of rows) {
    const id = await idFor(row);
    // What another phone moved earlier may have been deleted since. It comes as a copy, as it may hold unsent work.
    const usable = spent.has(id) ? device.newId() : id;
    spent.add(usable);
    if (usable !== row.id) newIds.set(row.id, usable);
  }
  return newIds;
}

/** Fills what the target left blank. Where both have a value the target's stays, and the other waits in "Not synced". */
async function mergeRow(editor: RowEditor, target: LocalStore, twin: LiveRow, row: LiveRow): Promise<void> {
  const { id, parentId, entity } = twin;
  const rules = rulesOf(entity);
  const [theirs, moved] = [twin, row].map(({ fields }) => rules && readFields(rules, fields));
  if (!rules || !theirs || !moved || rules.isReadOnly?.(theirs)) return;
  const defaults = Object.fromEntries(
    Object.entries(rules.schema.shape).map(([name, field]) => [name, field.safeParse(undefined).data]),
  );
  const textAt = (fields: FieldValues, path: string): string => JSON.stringify(valueAt(fields, stepsOf(path)) ?? '');
  const isGiven = (fields: FieldValues, path: string): boolean => textAt(fields, path) !== textAt(defaults, path);
  const differing = Object.keys(changedFields(theirs, writableFields({ entity, fields: moved })));
  const brought = withCompanionFields(
    rules,
    differing.filter((path) => isGiven(moved, path)),
  );
  const clashing = brought.filter((path) => differing.includes(path) && isGiven(theirs, path));
  // Half of one policy and half of another would be neither, but a vehicle's details stand each alone.
  const held = clashing.length === 0 || entity === 'vehicle' ? withCompanionFields(rules, clashing) : brought;
  const filled = brought.filter((path) => !held.includes(path));
  if (filled.length > 0) await editor.update(entity as EntityName, id, pickFields(moved, filled));
  if (held.length === 0) return;
  const change = { action: 'update', rowId: id, parentId, fields: pickFields(moved, held) } as const;
  await holdBack(editor.db, target.device, { ...change, rows: [row], reason: 'invalid', detail: BOTH_HAD_ONE });
}

/**
 * Rows go to the server as offers, with their unsent edits already laid over them, so no outbox is copied. Versions and
 * stamps stay behind: they count another account's edits, and would outrank later ones after a restore.
 */
async function addRows(editor: RowEditor, rows: LiveRow[]): Promise<void> {
  const drafts = new Set<string | null>();
  for (const { id, entity, parentId } of rows) {
    if (parentId === null ? rulesOf(entity)?.parent : drafts.has(parentId)) drafts.add(id);
  }
  await putRows(
    editor.db,
    rows.map((row) => ({ ...row, version: drafts.has(row.id) ? null : 0 })),
  );
  const offers = rows.filter(({ id }) => !drafts.has(id)).map(({ id }) => ({ rowId: id }));
  for (const batch of inBatches(offers)) await editor.db.insertInto('offerQueue').orIgnore().values(batch).execute();
  const photoIds = rows.filter(hasFile).map(({ id }) => id);
  await queueFiles(editor.db, photoIds, 'upload');
}

/**
 * Another phone may delete a parent that the target already had, and the server then drops the offers under it. An empty
 * edit marks those rows as unsent work, which waits in "Not synced" instead.
 */
function markAsUnsent(editor: RowEditor, target: LocalStore, rows: LiveRow[]): Promise<void> {
  const edits = rows.map(({ id, entity, parentId }) => ({ id: target.device.newId(), entity, rowId: id, parentId }));
  return queueChanges(
    editor.db,
    edits.map((edit) => ({ ...edit, action: 'update', fields: {} })),
  );
}

const receiptKey = (sourceId: string): string => `moved from ${sourceId}`;

/** True from the moment that the target holds everything, so that a restart before the wipe copies nothing twice. */
export async function hasMoved(sourceId: string, target: LocalStore): Promise<boolean> {
  return (await target.kept(WHOLE_ACCOUNT, receiptKey(sourceId), z.boolean())) !== null;
}

export function forgetMove(sourceId: string, target: LocalStore): Promise<void> {
  return target.keep(WHOLE_ACCOUNT, receiptKey(sourceId), undefined);
}

/** Copies the files, then everything else in one transaction, and changes nothing in the source. */
export async function copyGarage(sourceId: string, source: LocalStore, target: LocalStore): Promise<void> {
  const { rows, fileNames } = await readGarage(source);
  const newIds = await planIds(rows, target);
  // Ids also stand inside fields, held items, cached replies and file names.
  const renamed = <Value>(value: Value): Value =>
    JSON.parse(JSON.stringify(value).replace(ANY_ID, (id) => newIds.get(id) ?? id));
  const from = await source.db();
  const held = renamed(await from.selectFrom('notSynced').selectAll().execute());
  const kept = await from.selectFrom('deviceValues').selectAll().where('ownerId', '!=', WHOLE_ACCOUNT).execute();
  const savedAt = target.device.now().toISOString();
  const values = [...renamed(kept), { ownerId: WHOLE_ACCOUNT, key: receiptKey(sourceId), value: 'true', savedAt }];

  async function bytesOf(name: string): Promise<Uint8Array> {
    const bytes = await source.files.read(name);
    if (!bytes) throw new Error("A saved file couldn't be read. Try again.");
    return bytes;
  }
  const files = new Map(fileNames.map((name) => [renamed(name), () => bytesOf(name)]));
  await target.withNewFiles(files, async (editor) => {
    const { db, touched } = editor;
    const theirs = new Map((await allRows(db)).map((row) => [row.id, row]));
    const added: LiveRow[] = [];
    for (const row of renamed(rows)) {
      const twin = theirs.get(row.id);
      if (twin?.fields) await mergeRow(editor, target, twin as LiveRow, row);
      else added.push(row);
      touched.add(row.entity);
    }
    await addRows(editor, added);
    const adopted = added.filter(({ parentId }) => theirs.get(parentId ?? '')?.version);
    await markAsUnsent(editor, target, adopted);
    for (const batch of inBatches(held)) await db.insertInto('notSynced').orIgnore().values(batch).execute();
    for (const batch of inBatches(values)) await db.insertInto('deviceValues').orIgnore().values(batch).execute();
    for (const topic of ['files', 'scheduleTemplate', ...values.map(({ ownerId }) => keptBy(ownerId))])
      touched.add(topic);
  });
}
