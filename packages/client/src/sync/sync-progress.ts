import { SYNC_PROTOCOL } from '@companion/domain';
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
  /** The server takes nothing from this release until the app is updated. */
  mustUpdate: boolean;
  /** Rows of a later release, which this one leaves out or shows in part. */
  notUnderstood: number;
}

export async function readSyncProgress(store: LocalStore): Promise<SyncProgress> {
  const db = await store.db();
  const { cursor, latest, refusedProtocol, ...counts } = await db
    .selectFrom('syncState')
    .select([
      'cursor',
      'latest',
      'syncedAt',
      'refusedProtocol',
      sql<number>`(select count(*) from rows
        where neededProtocol > 0 and neededProtocol > ${SYNC_PROTOCOL} and fields is not null)`.as('notUnderstood'),
      sql<number>`(select count(*) from notSynced)`.as('notSynced'),
      sql<number>`(select count(*) from (
        select rowId from outbox union select rowId from offerQueue
        union select rowId from fileQueue where direction = 'upload'
        union select id from rows where version is null and fields is not null))`.as('unsent'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...counts,
    mustUpdate: refusedProtocol === SYNC_PROTOCOL,
    pulledShare: latest > 0 ? Math.min(1, cursor / latest) : 0,
  };
}
