import { z } from 'zod';
import { rowIdSchema } from '../basics/fields.ts';
import { bytesSchema, idParamsSchema, noContentSchema, type Endpoint } from '../contract/endpoint.ts';

export const MAX_CHANGES_PER_SYNC = 500;
export const MAX_SYNC_BYTES = 4 * 1024 * 1024;
export const SYNC_PAGE_ROWS = 500;

const fieldValuesSchema = z.record(z.string(), z.unknown());
export type FieldValues = z.infer<typeof fieldValuesSchema>;

/** The envelope only. A change with bad content gets its own refusal, so that it cannot block the queue. */
export const rowChangeSchema = z.object({
  id: rowIdSchema,
  action: z.enum(['create', 'update', 'delete']),
  entity: z.string().regex(/^\w{1,40}$/),
  rowId: rowIdSchema,
  parentId: rowIdSchema.nullable().default(null),
  fields: fieldValuesSchema.default({}),
});
export type RowChange = z.infer<typeof rowChangeSchema>;

export const syncedRowSchema = z.object({
  id: z.string(),
  entity: z.string(),
  parentId: z.string().nullable(),
  /** The account's counter when the row last changed. */
  version: z.int(),
  /** Null once deleted. */
  fields: fieldValuesSchema.nullable(),
});
export type SyncedRow = z.infer<typeof syncedRowSchema>;

export const refusalSchema = z.object({
  reason: z.enum(['invalid', 'readOnly', 'deleted', 'missing', 'limit']),
  detail: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const syncRequestSchema = z.object({
  /** Null before the first reply. */
  epoch: z.string().max(64).nullable().default(null),
  cursor: z.int().min(0).default(0),
  changes: z.array(rowChangeSchema).max(MAX_CHANGES_PER_SYNC).default([]),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncReplySchema = z.object({
  epoch: z.string(),
  cursor: z.int(),
  /** The account's counter. The phone has everything once its cursor reaches it. */
  latest: z.int(),
  outcomes: z.array(z.object({ changeId: z.string(), refusal: refusalSchema.nullable() })),
  /** A page of newer rows, the rows that the changes named, and the parents of both. */
  rows: z.array(syncedRowSchema),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

export const syncEndpoints = {
  sync: {
    method: 'POST',
    path: '/sync',
    summary: "Send a phone's changes and get newer rows",
    body: syncRequestSchema,
    reply: syncReplySchema,
  },
  uploadFile: {
    method: 'PUT',
    path: '/files/:id',
    summary: "Store a photo's bytes, which must have the hash in its row",
    params: idParamsSchema,
    body: bytesSchema,
    reply: noContentSchema,
  },
  downloadFile: {
    method: 'GET',
    path: '/files/:id',
    summary: "A photo's bytes; 404 until its phone has uploaded them",
    params: idParamsSchema,
    reply: bytesSchema,
  },
} satisfies Record<string, Endpoint>;
