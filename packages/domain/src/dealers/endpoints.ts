import { z } from 'zod';
import { coordinatesSchema } from '../basics/fields.ts';
import type { Endpoint } from '../contract/endpoint.ts';
import { dealerIdSchema, dealerSchema } from './dealer.ts';

/** Five digits, from a ZIP code as people type it, with or without its last four. */
export const zipSchema = z
  .string()
  .trim()
  .regex(/^\d{5}(?:[ -]?\d{4})?$/, 'Enter a five-digit ZIP code.')
  .transform((zip) => zip.slice(0, 5));

export function unknownZipMessage(zip: string): string {
  return `We don't know the ZIP code ${zip}. Check it, or try one nearby.`;
}

export const LEFT_NETWORK_MESSAGE = 'This dealer is no longer in the network.';

// A query string holds only text, and an empty value must not pass for zero.
const queryNumber = z.union([z.number(), z.string().trim().min(1).transform(Number)], 'Give a number.');
const queryFlag = z.union([z.boolean(), z.stringbool()], 'Give true or false.').default(false);

const dealerQuerySchema = z
  .object({
    zip: zipSchema.optional(),
    lat: queryNumber.pipe(coordinatesSchema.shape.lat).optional(),
    lng: queryNumber.pipe(coordinatesSchema.shape.lng).optional(),
    openNow: queryFlag,
    certified: queryFlag,
    limit: queryNumber.pipe(z.int().min(1).max(100)).default(20),
  })
  .refine(
    ({ zip, lat, lng }) => [lat, lng].every((part) => (part === undefined) === (zip !== undefined)),
    'Give either a ZIP code, or both lat and lng.',
  );
export type DealerQuery = z.output<typeof dealerQuerySchema>;

const dealerSearchSchema = z.object({
  origin: coordinatesSchema,
  /** The town of the ZIP code, where it is known. */
  place: z.string().nullable(),
  dealers: z.array(dealerSchema),
});
export type DealerSearch = z.infer<typeof dealerSearchSchema>;

export const dealerEndpoints = {
  searchDealers: {
    method: 'GET',
    path: '/dealers',
    summary: 'The dealers nearest to a ZIP code or a position, however far away. Filters apply before the limit.',
    query: dealerQuerySchema,
    reply: dealerSearchSchema,
  },
  getDealer: {
    method: 'GET',
    path: '/dealers/:id',
    summary: 'One dealer, or 404 once it has left the network',
    params: z.object({ id: dealerIdSchema }),
    reply: dealerSchema,
  },
} satisfies Record<string, Endpoint>;
