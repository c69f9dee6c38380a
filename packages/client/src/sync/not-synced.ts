import {
  rulesOf,
  writableFields,
  type EntityName,
  type FieldValues,
  type Refusal,
  type RowChange,
} from '@companion/domain';
import type { DevicePorts } from '../ports.ts';
import { findRow, type LiveRow } from '../store/local-rows.ts';
import type { LocalStore } from '../store/local-store.ts';
import type { LocalDb } from '../store/tables.ts';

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
}

export async function holdBack(
  db: LocalDb,
  device: DevicePorts,
  item: Omit<NotSyncedItem, 'id' | 'refusedAt'>,
): Promise<void> {
  const stored = { ...item, fields: JSON.stringify(item.fields), rows: JSON.stringify(item.rows) };
  await db
    .insertInto('notSynced')
    .values({ ...stored, id: device.newId(), refusedAt: device.now().toISOString() })
    .execute();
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

/** Queues the work again, under another parent if its own is gone. */
export async function retryNotSynced(store: LocalStore, item: NotSyncedItem, parentId = item.parentId): Promise<void> {
  // A deleted id stays deleted, so those rows come back as copies. Others keep their ids, which may be fixed ones.
  const isCopy = parentId !== item.parentId || (await findRow(await store.db(), item.rowId))?.fields === null;
  const ids = new Map<string | null, string>();
  const files = new Map<string, Uint8Array>();
  for (const { id, entity } of item.action === 'create' ? item.rows : []) {
    const bytes = rulesOf(entity)?.hasFile && (await store.files.read(id));
    // A photo that never reached this phone would be a row that no phone can ever show.
    if (bytes === null) continue;
    const newId = isCopy ? store.device.newId() : id;
    ids.set(id, newId);
    if (bytes && isCopy) files.set(newId, bytes);
  }
  await store.withNewFiles(files, async (editor) => {
    editor.touched.add('erased');
    const taken = await editor.db.deleteFrom('notSynced').where('id', '=', item.id).returning('id').execute();
    if (taken.length === 0) return;
    if (item.action === 'delete') await editor.remove(item.rowId);
    if (item.action === 'update') await editor.update(item.rows[0]?.entity as EntityName, item.rowId, item.fields);
    for (const row of item.rows.filter(({ id }) => ids.has(id))) {
      const newParentId = row.id === item.rowId ? parentId : (ids.get(row.parentId) ?? null);
      await editor.create(row.entity as EntityName, newParentId, writableFields(row), ids.get(row.id));
    }
  });
}
