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
    /** For a row that this release could not read in full, the protocol of one that can. */
    neededProtocol: number | null;
  };
  outbox: Omit<RowChange, 'fields'> & { position: Generated<number>; fields: string };
  /** A photo that has moved stays as `confirm` until a sync says that the server has it. */
  fileQueue: { rowId: string; direction: 'upload' | 'download' | 'confirm' };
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
    vehicleName: string | null;
  };
  syncState: {
    epoch: string | null;
    mark: string | null;
    cursor: number;
    latest: number;
    syncedAt: string | null;
    /** What the app spoke when the server last said that it is too old. */
    refusedProtocol: number | null;
  };
  /** Cached replies, paths and event ids: never synced, and deleted with the row that owns them. */
  deviceValues: { ownerId: string; key: string; value: string; savedAt: string };
}

export type LocalDb = Kysely<LocalTables>;
