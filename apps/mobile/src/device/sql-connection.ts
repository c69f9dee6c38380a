import type { SqlConnection } from '@companion/client';
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

export const MOST_KEPT_STATEMENTS = 80;

export function databaseFileName(accountId: string): string {
  return `account-${encodeURIComponent(accountId)}.db`;
}

/** Preparing and finalizing are each a trip to SQLite's thread, so recent statements are kept. Closing frees them. */
function withKeptStatements(database: SQLiteDatabase): SqlConnection['all'] {
  const kept = new Map<string, SQLiteStatement>();
  // Finalizing a statement that failed only repeats its error.
  const free = (statement: SQLiteStatement): Promise<void> => statement.finalizeAsync().catch(() => undefined);

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    kept.set(sql, statement);
    const [oldest] = kept;
    if (!oldest || kept.size <= MOST_KEPT_STATEMENTS) return;
    kept.delete(oldest[0]);
    await free(oldest[1]);
  }

  return async (sql, parameters) => {
    const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
    kept.delete(sql);
    try {
      const rows = await (await statement.executeAsync(parameters as SQLiteBindValue[])).getAllAsync();
      await keep(sql, statement);
      return rows;
    } catch (error) {
      await free(statement);
      throw error;
    }
  };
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
  return { all: withKeptStatements(database), close: () => database.closeAsync() };
}
