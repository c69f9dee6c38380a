import type { SqlConnection } from '@companion/client';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { DatabaseInUseError } from './database-error';
import { connectToAccountFile, databaseFileName } from './sql-connection';

/** Long enough for the page before a reload to let go. */
const HANDOVER_MS = 3_000;
const RETRY_MS = 50;
const POOL_FOLDER = 'expo-sqlite';
const POOL_FILES = 6;

let storageClaim: Promise<void> | undefined;

/** SQLite's worker keeps every account's file until the page closes, so the lock is held as long. */
function claimStorage(): Promise<void> {
  storageClaim ??= new Promise((claimed, refused) => {
    navigator.locks
      .request('account-databases', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        claimed();
        return new Promise(() => {});
      })
      .catch(() => {
        storageClaim = undefined;
        refused(new DatabaseInUseError());
      });
  });
  return storageClaim;
}

/**
 * SQLite's worker fills its pool of files only when it finds none. A page closed partway through that would leave no
 * file for a journal, and no write could ever succeed. It takes an empty file for a free one.
 */
async function fillPool(): Promise<void> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER, { create: true });
  let count = 0;
  for await (const _name of pool.keys()) count += 1;
  for (; count < POOL_FILES; count += 1) await pool.getFileHandle(crypto.randomUUID(), { create: true });
}

async function withStorage<Result>(work: () => Promise<Result>): Promise<Result> {
  if (!window.isSecureContext) throw new Error('This browser saves data only for an https address or localhost.');
  await claimStorage();
  await fillPool();
  // A closed page's worker gives up the files a moment after the page gives up the lock.
  for (let waited = 0; ; waited += RETRY_MS) {
    try {
      return await work();
    } catch (error) {
      if (waited >= HANDOVER_MS) throw error;
      await new Promise((resume) => setTimeout(resume, RETRY_MS));
    }
  }
}

export function openAccountDatabase(accountId: string): Promise<SqlConnection> {
  // The worker has room for six files in all, so none is spent on temporary tables.
  return withStorage(() => connectToAccountFile(accountId, 'PRAGMA temp_store = MEMORY; PRAGMA secure_delete = ON;'));
}

export function deleteAccountDatabase(accountId: string): Promise<void> {
  return withStorage(() => deleteDatabaseAsync(databaseFileName(accountId)));
}
