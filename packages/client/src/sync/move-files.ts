import { sql } from 'kysely';
import type { Api } from '../api/api.ts';
import { isFailure, unreadableFailure } from '../api/call-failure.ts';
import type { LocalStore } from '../store/local-store.ts';
import { findRow } from '../store/local-rows.ts';

interface QueuedFile {
  id: string;
  direction: 'upload' | 'download';
  sha256: string;
}

/** Bytes that are here go up whichever way they were queued, since a restored server may have lost them. */
async function moveFile(api: Api, store: LocalStore, { id, direction, sha256 }: QueuedFile): Promise<void> {
  const body = await store.files.read(id);
  if (body) return api.uploadFile({ params: { id }, body });
  if (direction === 'upload') return;
  const bytes = await api.downloadFile({ params: { id } });
  if ((await store.device.sha256Hex(bytes)) !== sha256) throw unreadableFailure(200);
  await store.files.write(id, bytes);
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
    .crossJoin('syncState')
    .select(['rows.id', 'direction', 'epoch', sql<string>`fields ->> 'sha256'`.as('sha256')])
    .where('version', 'is not', null)
    .orderBy('direction', 'desc')
    .execute();
  let trouble: unknown;
  for (const file of queue) {
    try {
      await moveFile(api, store, file);
      // What was moved before a restore may be gone from the server, so it stays queued.
      const isSameEpoch = sql<boolean>`(select epoch from syncState) = ${file.epoch}`;
      await db.deleteFrom('fileQueue').where('rowId', '=', file.id).where(isSameEpoch).execute();
      const isDeleted = !(await findRow(db, file.id))?.fields;
      store.announce(['files', 'sync', ...(isDeleted ? ['erased'] : [])]);
    } catch (error) {
      if (!isFailure(error, 'notFound', 'refused', 'server') || error.status === 429) throw error;
      trouble = error;
    }
  }
  if (trouble) throw trouble;
}
