import { sql } from 'kysely';
import type { LocalStore } from '../store/local-store.ts';

export interface SyncProgress {
  /** Rows with an edit or a photo that the server has not acknowledged, drafts with no vehicle included. */
  unsent: number;
  notSynced: number;
  /** When this phone last had all of the server's rows. Null until the first full pull. */
  syncedAt: string | null;
  /** From 0 to 1. */
  pulledShare: number;
}

export async function readSyncProgress(store: LocalStore): Promise<SyncProgress> {
  const db = await store.db();
  const { cursor, latest, ...counts } = await db
    .selectFrom('syncState')
    .select([
      'cursor',
      'latest',
      'syncedAt',
      sql<number>`(select count(*) from notSynced)`.as('notSynced'),
      sql<number>`(select count(*) from (
        select rowId from outbox union select rowId from offerQueue
        union select rowId from fileQueue where direction = 'upload'
        union select id from rows where version is null and fields is not null))`.as('unsent'),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, pulledShare: latest > 0 ? Math.min(1, cursor / latest) : 0 };
}
