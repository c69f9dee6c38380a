import { sql } from 'kysely';
import type { Api } from '../api/api.ts';
import { isFailure, unreadableFailure } from '../api/call-failure.ts';
import type { LocalStore } from '../store/local-store.ts';

async function upload(api: Api, store: LocalStore, id: string): Promise<void> {
  const body = await store.files.read(id);
  if (body) await api.uploadFile({ params: { id }, body });
}

async function download(api: Api, store: LocalStore, id: string, sha256: string): Promise<void> {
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
    .select(['rows.id', 'direction', sql<string>`fields ->> 'sha256'`.as('sha256')])
    .where('version', 'is not', null)
    .orderBy('direction', 'desc')
    .execute();
  let trouble: unknown;
  for (const { id, direction, sha256 } of queue) {
    try {
      await (direction === 'upload' ? upload(api, store, id) : download(api, store, id, sha256));
      await db.deleteFrom('fileQueue').where('rowId', '=', id).execute();
      store.announce(['files', 'sync']);
    } catch (error) {
      if (!isFailure(error, 'notFound', 'refused', 'server')) throw error;
      trouble = error;
    }
  }
  if (trouble) throw trouble;
}
