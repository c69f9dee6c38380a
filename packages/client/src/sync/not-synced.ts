import {
  describeVehicle,
  editBetween,
  hasFile,
  isKnownInFull,
  joinEdits,
  judgeFields,
  memberPathOf,
  missingMemberOf,
  readFields,
  removedMemberRefusal,
  rulesOf,
  stepsOf,
  toOwnerRows,
  valueAt,
  withEdit,
  writableFields,
  type EntityName,
  type EntityRules,
  type FieldValues,
  type Refusal,
  type RowChange,
} from '@companion/domain';
import type { DevicePorts } from '../ports.ts';
import { EditRefused } from '../store/edit-refused.ts';
import { findRow, type LiveRow } from '../store/local-rows.ts';
import type { LocalStore } from '../store/local-store.ts';
import { apartByMember, type RowEditor } from '../store/row-editor.ts';
import type { LocalDb } from '../store/tables.ts';
import { subjectRowId } from '../vehicles/derived-row-id.ts';

/** Work that the server would not take. It stays until the owner retries or discards it. */
export interface NotSyncedItem extends Refusal {
  id: string;
  /** `create` also stands for a row that no longer exists on the server, so that retrying makes a copy. */
  action: RowChange['action'];
  rowId: string;
  parentId: string | null;
  /** What an update changed. */
  fields: FieldValues;
  /** The row as the owner last saw it, then its children. */
  rows: LiveRow[];
  refusedAt: string;
  /** The vehicle that it was entered for, which may be gone by now. */
  vehicleName: string | null;
}

async function vehicleNameAbove(db: LocalDb, id: string | null): Promise<string | null> {
  const row = await findRow(db, id);
  if (!row) return null;
  const [vehicle] = toOwnerRows('vehicle', [row]);
  return vehicle ? `${vehicle.nickname} (${describeVehicle(vehicle)})` : vehicleNameAbove(db, row.parentId);
}

/** Call it while the rows above are still there. */
export async function holdBack(
  db: LocalDb,
  device: DevicePorts,
  item: Omit<NotSyncedItem, 'id' | 'refusedAt' | 'vehicleName'>,
): Promise<void> {
  const rules = rulesOf(item.rows[0]?.entity ?? '');
  const membersOf = (edit: FieldValues): string[] =>
    Object.keys(edit).flatMap((path) => (rules && memberPathOf(rules, path)) ?? []);
  // Typing queues a change at every pause. Refused for one cause, or about one member, they are one thing to the owner.
  const updates = db.selectFrom('notSynced').selectAll().where('rowId', '=', item.rowId).where('action', '=', 'update');
  const earlier = (item.action === 'update' ? await updates.execute() : []).find(
    ({ detail, fields }) =>
      detail === item.detail || membersOf(JSON.parse(fields)).some((it) => membersOf(item.fields).includes(it)),
  );
  if (earlier) {
    const fields = JSON.stringify(joinEdits(JSON.parse(earlier.fields), item.fields));
    await db.updateTable('notSynced').set({ fields }).where('id', '=', earlier.id).execute();
    return;
  }
  const stored = { ...item, fields: JSON.stringify(item.fields), rows: JSON.stringify(item.rows) };
  const vehicleName = await vehicleNameAbove(db, item.rowId);
  await db
    .insertInto('notSynced')
    .values({ ...stored, vehicleName, id: device.newId(), refusedAt: device.now().toISOString() })
    .execute();
}

/**
 * For an edit that was typed a while ago, with no form left to show a refusal. What no longer fits the row, such as a
 * value of a member that another phone has removed, is held for the owner, and the rest is saved.
 */
export async function updateOrHold(
  editor: RowEditor,
  device: DevicePorts,
  entity: EntityName,
  id: string,
  edit: FieldValues,
): Promise<void> {
  const rules = rulesOf(entity);
  for (const fields of apartByMember(rules, edit)) {
    const row = await findRow(editor.db, id);
    const before = readFields(rules, row?.fields);
    if (!row?.fields || !before) return editor.update(entity, id, fields);
    const wanted = withEdit(rules, before, fields);
    const orphan = Object.keys(fields).find((path) => fields[path] && missingMemberOf(rules, wanted, path));
    const refusal = orphan
      ? removedMemberRefusal(rules, orphan)
      : judgeFields(rules, editBetween(rules, before, wanted), row.fields).refusal;
    const held = { action: 'update', rowId: id, parentId: row.parentId, fields } as const;
    if (refusal) await holdBack(editor.db, device, { ...refusal, ...held, rows: [{ ...row, fields: row.fields }] });
    else await editor.update(entity, id, fields);
  }
}

/** Splits a family into what the owner would keep or discard as one: a vehicle alone, or a row with its children. */
export function groupForOwner(family: LiveRow[]): [LiveRow, ...LiveRow[]][] {
  const groupOf = new Map<string | null, [LiveRow, ...LiveRow[]]>();
  const groups: [LiveRow, ...LiveRow[]][] = [];
  for (const row of family) {
    const group = groupOf.get(row.parentId) ?? [row];
    if (group[0] === row) groups.push(group);
    else group.push(row);
    if (row.entity !== 'vehicle') groupOf.set(row.id, group);
  }
  return groups;
}

/** Holds rows that the server does not have, so that retrying makes them again. */
export function holdRows(
  db: LocalDb,
  device: DevicePorts,
  rows: [LiveRow, ...LiveRow[]],
  refusal: Refusal,
): Promise<void> {
  const [{ id: rowId, parentId }] = rows;
  return holdBack(db, device, { ...refusal, action: 'create', rowId, parentId, fields: {}, rows });
}

export async function listNotSynced(store: LocalStore): Promise<NotSyncedItem[]> {
  const db = await store.db();
  const stored = await db.selectFrom('notSynced').selectAll().orderBy('refusedAt', 'desc').execute();
  return stored.map((item) => ({ ...item, fields: JSON.parse(item.fields), rows: JSON.parse(item.rows) }));
}

export function discardNotSynced(store: LocalStore, item: NotSyncedItem): Promise<unknown> {
  return store.edit((editor) => {
    editor.touched.add('erased');
    return editor.db.deleteFrom('notSynced').where('id', '=', item.id).execute();
  });
}

/** A list member that another phone has removed comes back with the edit to it, as this phone last had it. */
async function editAgain(editor: RowEditor, rules: EntityRules, { rowId, rows, fields }: NotSyncedItem): Promise<void> {
  const [before, now] = [
    readFields(rules, rows[0]?.fields),
    readFields(rules, (await findRow(editor.db, rowId))?.fields),
  ];
  const members = Object.keys(fields).flatMap((path) => memberPathOf(rules, path) ?? []);
  const removed = members.filter((path) => valueAt(now, stepsOf(path)) === undefined);
  const back = removed.map((path) => [path, valueAt(before, stepsOf(path)) ?? { id: stepsOf(path).at(-1) }]);
  await editor.update(rows[0]?.entity as EntityName, rowId, { ...Object.fromEntries(back), ...fields });
}

/** Under a new parent, a row whose id comes from its subject must not pass for the one that is there. */
async function idOfCopy(store: LocalStore, row: LiveRow, parentId: string | null): Promise<string> {
  const rules = rulesOf(row.entity);
  if (!rules?.subjectOf || row.parentId === parentId) return store.device.newId();
  const id = await subjectRowId(store.device, row.entity as EntityName, parentId, row.fields);
  const known = await findRow(await store.db(), id);
  if (!known?.fields) return known ? store.device.newId() : id;
  throw new EditRefused({ reason: 'limit', detail: `That vehicle has its own ${rules.label.toLowerCase()} already.` });
}

/** Queues the work again, under another parent if its own is gone. */
export async function retryNotSynced(store: LocalStore, item: NotSyncedItem, parentId = item.parentId): Promise<void> {
  const remade = item.action === 'create' ? item.rows : [];
  if (!remade.every(({ entity, fields }) => isKnownInFull(rulesOf(entity), fields))) {
    const detail = 'Part of this was entered with a newer version of the app. Update the app, then retry.';
    throw new EditRefused({ reason: 'invalid', detail });
  }
  // A deleted id stays deleted, so those rows come back as copies. Others keep their ids, which may be fixed ones.
  const isCopy = parentId !== item.parentId || (await findRow(await store.db(), item.rowId))?.fields === null;
  const ids = new Map<string | null, string>();
  const parentOf = (row: LiveRow): string | null =>
    row.id === item.rowId ? parentId : (ids.get(row.parentId) ?? null);
  const files = new Map<string, Uint8Array>();
  for (const row of remade) {
    const bytes = hasFile(row) && (await store.files.read(row.id));
    // A photo that never reached this phone would be a row that no phone can ever show.
    if (bytes === null) continue;
    const newId = isCopy ? await idOfCopy(store, row, parentOf(row)) : row.id;
    ids.set(row.id, newId);
    if (bytes && isCopy) files.set(newId, bytes);
  }
  await store.withNewFiles(files, async (editor) => {
    editor.touched.add('erased');
    const taken = await editor.db.deleteFrom('notSynced').where('id', '=', item.id).returning('id').execute();
    if (taken.length === 0) return;
    if (item.action === 'delete') await editor.remove(item.rowId);
    if (item.action === 'update') await editAgain(editor, rulesOf(item.rows[0]?.entity as EntityName), item);
    for (const row of remade.filter(({ id }) => ids.has(id))) {
      await editor.create(row.entity as EntityName, parentOf(row), writableFields(row), ids.get(row.id));
    }
  });
}
