import { afterAll } from '@jest/globals';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { DatabaseSync, SQLInputValue } from 'node:sqlite';
import { fakeModule, fitPart, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    database: { failsToOpen: boolean; statements: { prepared: number; freed: number }; fileNames(): string[] };
  }
}

const connections = new Map<DatabaseSync, string>();
let folder: string | undefined;

function fileAt(name: string): string {
  folder ??= mkdtempSync(path.join(tmpdir(), 'phone-'));
  return path.join(folder, name);
}

function close(connection: DatabaseSync): void {
  if (connections.delete(connection)) connection.close();
}

function eraseFiles(): void {
  if (folder) rmSync(folder, { recursive: true, force: true });
  folder = undefined;
}

function bindable(value: unknown): SQLInputValue {
  if (typeof value === 'boolean') return BigInt(value);
  // Node binds every number as a float, where a phone binds a whole one as an integer.
  return Number.isSafeInteger(value) ? BigInt(value as number) : ((value ?? null) as SQLInputValue);
}

async function openDatabaseAsync(name: string): Promise<object> {
  if (phone.database.failsToOpen) throw new Error('unable to open database file');
  const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
  const connection = new DatabaseSync(fileAt(name), { enableForeignKeyConstraints: false });
  connections.set(connection, name);
  return {
    execAsync: async (sql: string) => connection.exec(sql),
    async prepareAsync(sql: string) {
      const statement = connection.prepare(sql);
      phone.database.statements.prepared += 1;
      return {
        async executeAsync(parameters: unknown[]) {
          if (phone.disk.full && /^\s*(insert|update|delete)\b/i.test(sql)) throw new Error('database or disk is full');
          // Node's own objects come from outside Jest's sandbox, and would equal none made in a test.
          const rows = Array.from(statement.all(...parameters.map(bindable)), (row) => ({ ...row }));
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void (phone.database.statements.freed += 1),
      };
    },
    closeAsync: async () => close(connection),
  };
}

async function deleteDatabaseAsync(name: string): Promise<void> {
  if ([...connections.values()].includes(name)) throw new Error(`Unable to delete database ${name}: it is open`);
  if (!existsSync(fileAt(name))) throw new Error(`Database ${name} not found`);
  for (const suffix of ['', '-wal', '-shm']) rmSync(fileAt(name + suffix), { force: true });
}

fitPart(
  'database',
  () => {
    eraseFiles();
    return {
      failsToOpen: false,
      statements: { prepared: 0, freed: 0 },
      fileNames: () => (folder ? [...readdirSync(folder)] : []),
    };
  },
  () => [...connections.keys()].forEach(close),
);
afterAll(eraseFiles);
fakeModule('expo-sqlite', { openDatabaseAsync, deleteDatabaseAsync });
