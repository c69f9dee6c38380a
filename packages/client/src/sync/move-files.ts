import type { Api } from '../api/api.ts';
import { isFailure, unreadableFailure } from '../api/call-failure.ts';
import type { LocalStore } from '../store/local-store.ts';
import { anyOf, fieldOf, findRow } from '../store/local-rows.ts';
import type { LocalDb, LocalTables } from '../store/tables.ts';

type QueuedFile = LocalTables['fileQueue'] & { sha256: string };

async function moveFile(api: Api, store: LocalStore, { rowId, sha256 }: QueuedFile): Promise<void> {
  const params = { id: rowId };
  const body = await store.files.read(rowId);
  if (body) return api.uploadFile({ params, body });
  const bytes = await api.downloadFile({ params });
  if ((await store.device.sha256Hex(bytes)) !== sha256) throw unreadableFailure(200);
  await store.files.write(rowId, bytes);
}

function awaitConfirmation(db: LocalDb, files: QueuedFile[]): Promise<unknown> {
  const ids = anyOf(files.map(({ rowId }) => rowId));
  return db.updateTable('fileQueue').set({ direction: 'confirm' }).where('rowId', 'in', ids).execute();
}

/** A server that was rolled back may have lost a photo that it had, so a move ends only with a later sync's word. */
export async function takeFileNews(db: LocalDb, asked: string[], lacked: string[]): Promise<void> {
  if (asked.length === 0) return;
  await db.updateTable('fileQueue').set({ direction: 'upload' }).where('rowId', 'in', anyOf(lacked)).execute();
  await db.deleteFrom('fileQueue').where('rowId', 'in', anyOf(asked)).where('direction', '=', 'confirm').execute();
}

/**
 * Uploads this phone's photos, then fetches other phones'. A file waits until the server has its row.
 * One file's trouble does not hold up the rest, but is thrown at the end so that it is tried again.
 */
export async function moveFiles(api: Api, store: LocalStore): Promise<void> {
  const db = await store.db();
  const queue = await db
    .selectFrom('fileQueue')
    .innerJoin('rows', 'rows.id', 'fileQueue.rowId')
    .select(['rowId', 'direction', fieldOf('receiptPhoto', 'sha256').as('sha256')])
    .where('version', 'is not', null)
    .where('direction', '!=', 'confirm')
    .orderBy('direction', 'desc')
    .execute();
  if (queue.length === 0) return;
  const here = new Set(await store.files.list());
  const isFetched = ({ rowId, direction }: QueuedFile): boolean => direction === 'download' && here.has(rowId);
  await awaitConfirmation(db, queue.filter(isFetched));
  let trouble: unknown;
  for (const file of queue.filter((queued) => !isFetched(queued))) {
    try {
      await moveFile(api, store, file);
      await awaitConfirmation(db, [file]);
      const isDeleted = !(await findRow(db, file.rowId))?.fields;
      store.announce(['files', 'sync', ...(isDeleted ? ['erased'] : [])]);
    } catch (error) {
      if (!isFailure(error, 'notFound', 'refused', 'server') || error.status === 429) throw error;
      trouble = error;
    }
  }
  if (trouble) throw trouble;
}
