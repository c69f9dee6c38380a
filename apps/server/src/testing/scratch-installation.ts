import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface ScratchInstallation {
  environment: Record<string, string>;
  remove: () => Promise<void>;
}

/** Gives the address of an empty database on a PostgreSQL server. */
export async function newDatabaseOn(server: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(server);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return Object.assign(new URL(server), { pathname: name }).href;
}

/** Settings for an empty database: SQLite in a temporary folder or, under `TEST_DATABASE_URL`, PostgreSQL. */
export async function scratchInstallation(): Promise<ScratchInstallation> {
  const DATABASE_URL = process.env.TEST_DATABASE_URL && (await newDatabaseOn(process.env.TEST_DATABASE_URL));
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'companion-'));
  return {
    environment: { DATA_DIR, ...(DATABASE_URL && { DATABASE_URL }) },
    remove: () => rm(DATA_DIR, { recursive: true, force: true }),
  };
}
