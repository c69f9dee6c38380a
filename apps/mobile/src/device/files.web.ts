import type { FileShelf } from '@companion/client';
import { plainFileName } from './file-name';

const STORE = 'files';

/** Object URLs by path. Each lasts until its file changes. */
const uris = new Map<string, string>();

function folderOf(accountId: string): string {
  return `${plainFileName(accountId)}/`;
}

function pathOf(accountId: string, name: string): string {
  return folderOf(accountId) + plainFileName(name);
}

function everythingIn(accountId: string): IDBKeyRange {
  return IDBKeyRange.bound(folderOf(accountId), `${folderOf(accountId)}\uffff`);
}

/** Resolves once the transaction is on disk, which a request's own success does not promise. */
function transact<Result>(
  mode: IDBTransactionMode,
  ask: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('account-files');
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, mode, { durability: 'strict' });
      const request = ask(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

async function change(keys: IDBKeyRange, ask: (store: IDBObjectStore) => IDBRequest): Promise<void> {
  await transact('readwrite', ask);
  for (const [path, uri] of uris) {
    if (!keys.includes(path)) continue;
    URL.revokeObjectURL(uri);
    uris.delete(path);
  }
}

function readBlob(path: string): Promise<Blob | undefined> {
  return transact('readonly', (store) => store.get(path));
}

export function accountFiles(accountId: string): FileShelf {
  const erase = (keys: IDBKeyRange): Promise<void> => change(keys, (store) => store.delete(keys));
  return {
    async write(name, bytes) {
      const path = pathOf(accountId, name);
      const blob = new Blob([bytes as Uint8Array<ArrayBuffer>]);
      await change(IDBKeyRange.only(path), (store) => store.put(blob, path));
    },
    async read(name) {
      const blob = await readBlob(pathOf(accountId, name));
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    remove: async (name) => erase(IDBKeyRange.only(pathOf(accountId, name))),
    async list() {
      const keys = everythingIn(accountId);
      const paths = await transact('readonly', (store) => store.getAllKeys(keys));
      return paths.map((path) => String(path).slice(folderOf(accountId).length));
    },
    removeAll: async () => erase(everythingIn(accountId)),
  };
}

export async function accountFileUri(accountId: string, name: string): Promise<string | null> {
  const path = pathOf(accountId, name);
  const blob = await readBlob(path);
  if (!blob) return null;
  const uri = uris.get(path) ?? URL.createObjectURL(blob);
  uris.set(path, uri);
  return uri;
}
