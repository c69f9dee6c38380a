import { z } from 'zod';
import { rowIdSchema } from '../basics/fields.ts';
import { bytesSchema, idParamsSchema, type Endpoint } from '../contract/endpoint.ts';

export const MAX_MANUAL_BYTES = 500_000_000;

/** The SHA-256 of the PDF, so that parts of two editions can never be mixed. */
const manualIdSchema = z.string().regex(/^[0-9a-f]{64}$/, "This is not a manual's id.");
const byteCountSchema = z.coerce.number<number>().int().max(MAX_MANUAL_BYTES);

export const manualSchema = z.object({
  id: manualIdSchema,
  vehicleId: rowIdSchema,
  title: z.string(),
  /** The PDF's path on the server. It needs the owner's token. */
  url: z.string(),
  sizeBytes: z.int().positive().max(MAX_MANUAL_BYTES),
  sample: z.boolean(),
});
export type Manual = z.infer<typeof manualSchema>;

export const manualListSchema = z.object({ manuals: z.array(manualSchema) });

export const manualEndpoints = {
  listManuals: {
    method: 'GET',
    path: '/vehicles/:id/manuals',
    summary: "The manuals for a vehicle's make, model and year",
    params: idParamsSchema,
    reply: manualListSchema,
  },
  readManual: {
    method: 'GET',
    path: '/manuals/:id/file',
    summary: "A manual's PDF, or up to `length` bytes of it from `offset`",
    params: z.object({ id: manualIdSchema }),
    query: z.object({
      offset: byteCountSchema.min(0).default(0),
      length: byteCountSchema.min(1).default(MAX_MANUAL_BYTES),
    }),
    reply: bytesSchema,
  },
} satisfies Record<string, Endpoint>;

export function manualUrl(id: string): string {
  return `/api${manualEndpoints.readManual.path.replace(':id', id)}`;
}
