import type { SqlConnection } from '@companion/client';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { connectToAccountFile, databaseFileName } from './sql-connection';

export function openAccountDatabase(accountId: string): Promise<SqlConnection> {
  return connectToAccountFile(
    accountId,
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;',
  );
}

/** Close the connection first. An account with no file is left as it is. */
export async function deleteAccountDatabase(accountId: string): Promise<void> {
  try {
    await deleteDatabaseAsync(databaseFileName(accountId));
  } catch (error) {
    // iOS and Android give a missing file different codes, but the same words.
    if (!String(error).includes('not found')) throw error;
  }
}
