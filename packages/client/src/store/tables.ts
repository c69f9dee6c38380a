import type { Refusal, RowChange } from '@companion/domain';
import type { Generated, Kysely } from 'kysely';

/** Columns named `fields`, `rows` and `value` hold JSON. */
export interface LocalTables {
  /** What the screens see: the server's rows with this phone's pending changes laid over them. */
  rows: {
    id: string;
    entity: string;
    parentId: string | null;
    /** Null until the server has the row. */
    version: number | null;
    /** Null once deleted. */
    fields: string | null;
    /** The server's, kept only to hand back after a restore. */
    stamps: string | null;
  };
  outbox: Omit<RowChange, 'fields'> & { position: Generated<number>; fields: string };
  fileQueue: { rowId: string; direction: 'upload' | 'download' };
  /** The rows still to offer after a restore. While it has any, nothing else is sent or pulled. */
  offerQueue: { position: Generated<number>; rowId: string };
  notSynced: Refusal & {
    id: string;
    action: RowChange['action'];
    rowId: string;
    parentId: string | null;
    fields: string;
    rows: string;
    refusedAt: string;
  };
  syncState: { epoch: string | null; cursor: number; latest: number; syncedAt: string | null };
  /** Cached replies, paths and event ids: never synced, and deleted with the row that owns them. */
  deviceValues: { ownerId: string; key: string; value: string; savedAt: string };
}

export type LocalDb = Kysely<LocalTables>;
