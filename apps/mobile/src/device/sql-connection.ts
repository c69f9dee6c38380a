import type { SqlConnection } from '@companion/client';
import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

export function databaseFileName(accountId: string): string {
  return `account-${encodeURIComponent(accountId)}.db`;
}

export async function connectToAccountFile(accountId: string, pragmas: string): Promise<SqlConnection> {
  // A shared connection would mix this caller's transactions with those of an earlier one.
  const database = await openDatabaseAsync(databaseFileName(accountId), { useNewConnection: true });
  try {
    await database.execAsync(pragmas);
  } catch (error) {
    // A damaged file fails here, and cannot be deleted while it is open.
    await database.closeAsync();
    throw error;
  }
  return {
    all: (sql, parameters) => database.getAllAsync(sql, parameters as SQLiteBindValue[]),
    close: () => database.closeAsync(),
  };
}
