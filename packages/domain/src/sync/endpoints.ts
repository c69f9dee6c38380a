import { z } from 'zod';
import { rowIdSchema } from '../basics/fields.ts';
import { bytesSchema, idParamsSchema, noContentSchema, type Endpoint } from '../contract/endpoint.ts';

/** Raise it with any change to an entity's schema or to these messages. A server makes a later phone wait. */
export const SYNC_PROTOCOL = 2;
/** A phone below this is told to update. Raise it only when such a phone would do harm. */
export const OLDEST_SYNC_PROTOCOL = 1;

export const MAX_CHANGES_PER_SYNC = 500;
export const MAX_SYNC_BYTES = 4 * 1024 * 1024;
export const SYNC_PAGE_ROWS = 500;
/** A page ends with the row that takes its fields past this. */
export const SYNC_PAGE_BYTES = 256 * 1024;

const fieldValuesSchema = z.record(z.string(), z.unknown());
export type FieldValues = z.infer<typeof fieldValuesSchema>;

/** The envelope only. A change with bad content gets its own refusal, so that it cannot block the queue. */
const rowChangeSchema = z.object({
  id: rowIdSchema,
  action: z.enum(['create', 'update', 'delete']),
  entity: z.string().regex(/^\w{1,40}$/),
  rowId: rowIdSchema,
  parentId: rowIdSchema.nullable().default(null),
  fields: fieldValuesSchema.default({}),
});
export type RowChange = z.infer<typeof rowChangeSchema>;

const syncedRowSchema = z.object({
  id: z.string(),
  entity: z.string(),
  parentId: z.string().nullable(),
  /** The account's counter when the row last changed. */
  version: z.int(),
  /** Null once deleted. */
  fields: fieldValuesSchema.nullable(),
  /** Says which edit last set each field. A phone only keeps it, to hand it back after a restore. */
  stamps: z.string().optional(),
});
export type SyncedRow = z.infer<typeof syncedRowSchema>;

export type RefusalReason = 'invalid' | 'readOnly' | 'deleted' | 'missing' | 'limit';

const refusalSchema = z.object({
  /** A `RefusalReason`, or one that a later release added. */
  reason: z.string(),
  detail: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** What the phone speaks, and how much of the server's past it has seen. Both texts are from the last reply. */
const phoneStandingSchema = z.object({
  protocol: z.int().min(1).max(10_000).default(1),
  epoch: z.string().max(64).nullable().default(null),
  mark: z.string().max(64).nullable().default(null),
});
export type PhoneStanding = z.infer<typeof phoneStandingSchema>;

const serverStandingSchema = z.object({
  protocol: z.int(),
  epoch: z.string(),
  /** Names the account's latest write. A database that has lost that write does not know the name. */
  mark: z.string(),
  /** The server has lost some of what the phone saw. The reply holds nothing else, and the phone offers its rows. */
  restored: z.boolean(),
});
export type ServerStanding = z.infer<typeof serverStandingSchema>;

const syncRequestSchema = phoneStandingSchema.extend({
  cursor: z.int().min(0).default(0),
  changes: z.array(rowChangeSchema).max(MAX_CHANGES_PER_SYNC).default([]),
  /** Photos that the phone has sent or fetched since its last sync. */
  movedFiles: z.array(rowIdSchema).max(MAX_CHANGES_PER_SYNC).default([]),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const syncReplySchema = serverStandingSchema.extend({
  cursor: z.int(),
  /** The account's counter. The phone has everything once its cursor reaches it. */
  latest: z.int(),
  outcomes: z.array(z.object({ changeId: z.string(), refusal: refusalSchema.nullable() })),
  /** A page of newer rows, the rows that the changes named, and the parents of both. */
  rows: z.array(syncedRowSchema),
  /** Those of `movedFiles` whose bytes the server does not have. */
  lackedFiles: z.array(z.string()),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

/** A row that the server had before a restore, as one phone knows it. */
const offeredRowSchema = rowChangeSchema.pick({ id: true, entity: true, parentId: true }).extend({
  fields: fieldValuesSchema.nullable(),
  stamps: z.string().max(100_000).default('{}'),
});
export type OfferedRow = z.infer<typeof offeredRowSchema>;

const offerOutcomeSchema = z.object({
  rowId: z.string(),
  /** Why the server neither has the row nor takes it. */
  refusal: refusalSchema.optional(),
  /** The vehicle that has this VIN now. The offered one was merged into it, and its rows belong there. */
  sameAs: z.string().optional(),
  /** The server has the photo's row without its bytes. */
  wantsFile: z.boolean().optional(),
  /** The newer values that would not fit into the server's row. */
  leftOut: refusalSchema.extend({ fields: fieldValuesSchema }).optional(),
});
export type OfferOutcome = z.infer<typeof offerOutcomeSchema>;

export const syncEndpoints = {
  sync: {
    method: 'POST',
    path: '/sync',
    summary: "Send a phone's changes and get newer rows",
    body: syncRequestSchema,
    reply: syncReplySchema,
  },
  offerRows: {
    method: 'POST',
    path: '/sync/offers',
    summary: "Give a phone's rows back after a restore, parents first; nothing is taken if there has been another",
    body: phoneStandingSchema.extend({ rows: z.array(offeredRowSchema).max(MAX_CHANGES_PER_SYNC) }),
    reply: serverStandingSchema.extend({ outcomes: z.array(offerOutcomeSchema) }),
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
