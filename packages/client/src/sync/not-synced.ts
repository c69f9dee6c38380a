import type { EntityName, FieldValues, Refusal, RowChange } from '@companion/domain';
import type { LiveRow } from '../store/local-rows.ts';
import type { LocalStore } from '../store/local-store.ts';
import { writableFields } from '../store/row-editor.ts';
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

export async function holdBack(db: LocalDb, item: NotSyncedItem): Promise<void> {
  const stored = { ...item, fields: JSON.stringify(item.fields), rows: JSON.stringify(item.rows) };
  await db.insertInto('notSynced').values(stored).execute();
}

export async function listNotSynced(store: LocalStore): Promise<NotSyncedItem[]> {
  const db = await store.db();
  const stored = await db.selectFrom('notSynced').selectAll().orderBy('refusedAt', 'desc').execute();
  return stored.map((item) => ({ ...item, fields: JSON.parse(item.fields), rows: JSON.parse(item.rows) }));
}

export function discardNotSynced(store: LocalStore, item: NotSyncedItem): Promise<unknown> {
  return store.edit((editor) => editor.db.deleteFrom('notSynced').where('id', '=', item.id).execute());
}

/** Queues the work again, under another parent if its own is gone. Copies get new ids: a deleted id stays deleted. */
export async function retryNotSynced(store: LocalStore, item: NotSyncedItem, parentId = item.parentId): Promise<void> {
  const copied = item.action === 'create' ? item.rows : [];
  const newIds = new Map<string | null, string>(copied.map(({ id }) => [id, store.device.newId()]));
  const files = new Map<string, Uint8Array>();
  for (const [id, newId] of newIds) {
    const bytes = id && (await store.files.read(id));
    if (bytes) files.set(newId, bytes);
  }
  await store.withNewFiles(files, async (editor) => {
    const taken = await editor.db.deleteFrom('notSynced').where('id', '=', item.id).returning('id').execute();
    if (taken.length === 0) return;
    if (item.action === 'delete') await editor.remove(item.rowId);
    if (item.action === 'update') await editor.update(item.rows[0]?.entity as EntityName, item.rowId, item.fields);
    for (const row of copied) {
      const copyParentId = row.id === item.rowId ? parentId : (newIds.get(row.parentId) ?? null);
      await editor.create(row.entity as EntityName, copyParentId, writableFields(row), newIds.get(row.id));
    }
  });
}
