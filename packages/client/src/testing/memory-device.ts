/// <reference types="node" />
import { createHash, randomUUID } from 'node:crypto';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import type { DevicePorts, FileShelf, TextSlot } from '../ports.ts';

export interface MemoryDevice extends DevicePorts {
  databases: Map<string, DatabaseSync>;
  shelves: Map<string, Map<string, Uint8Array>>;
  tokenSlot: TextSlot;
  accountIdSlot: TextSlot;
}

function memorySlot(): TextSlot {
  let text: string | null = null;
  return { read: async () => text, write: async (next) => void (text = next) };
}

function memoryShelf(files: Map<string, Uint8Array>): FileShelf {
  return {
    write: async (name, bytes) => void files.set(name, bytes),
    read: async (name) => files.get(name) ?? null,
    remove: async (name) => void files.delete(name),
    list: async () => [...files.keys()],
    removeAll: async () => files.clear(),
  };
}

/** A phone for tests in Node. What it stores outlives any store or session opened on it, as across a restart. */
export function memoryDevice(now = (): Date => new Date()): MemoryDevice {
  const databases = new Map<string, DatabaseSync>();
  const shelves = new Map<string, Map<string, Uint8Array>>();
  return {
    databases,
    shelves,
    tokenSlot: memorySlot(),
    accountIdSlot: memorySlot(),
    now,
    newId: () => randomUUID(),
    sha256Hex: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    async openDatabase(accountId) {
      const database = databases.get(accountId) ?? new DatabaseSync(':memory:');
      databases.set(accountId, database);
      let isOpen = true;
      return {
        async all(sql, parameters) {
          if (!isOpen) throw new Error('The database is closed.');
          return database.prepare(sql).all(...(parameters as SQLInputValue[]));
        },
        async close() {
          isOpen = false;
          if (database.isTransaction) database.exec('rollback');
        },
      };
    },
    deleteDatabase: async (accountId) => void databases.delete(accountId),
    files(accountId) {
      const files = shelves.get(accountId) ?? new Map<string, Uint8Array>();
      shelves.set(accountId, files);
      return memoryShelf(files);
    },
  };
}
