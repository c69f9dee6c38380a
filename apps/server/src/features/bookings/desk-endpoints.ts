import {
  bookingEntity,
  bookingStatusSchema,
  idParamsSchema,
  recordEntity,
  slotStartSchema,
  vehicleEntity,
  type Endpoint,
} from '@companion/domain';
import { z } from 'zod';

const deskBookingSchema = z.object({
  id: z.string(),
  slotStart: z.string(),
  status: bookingStatusSchema,
  /** Null once the owner has deleted the vehicle. */
  details: bookingEntity.schema
    .pick({ serviceTypes: true, recall: true, comment: true })
    .extend({
      vehicle: vehicleEntity.schema.pick({ vin: true, year: true, make: true, model: true }),
      owner: z.object({ name: z.string(), email: z.string().nullable(), phone: z.string().nullable() }),
    })
    .nullable(),
});
export type DeskBooking = z.infer<typeof deskBookingSchema>;

const deskQuerySchema = z.strictObject({
  status: bookingStatusSchema.optional(),
  from: slotStartSchema.optional(),
  after: z
    .string()
    .regex(/^[\dT:.-]{23}Z_[\da-f-]{36}$/, 'Give the "next" of the page before.')
    .optional(),
  limit: z.coerce.number().int().min(1).max(500).default(100),
});
export type DeskQuery = z.output<typeof deskQuerySchema>;

// Strict, so that a misspelt field is refused: the owner cannot edit a dealer's record.
const recordFromDeskSchema = z.strictObject({
  record: recordEntity.schema
    .pick({ date: true, odometer: true, odometerUnit: true, serviceTypes: true, costCents: true, notes: true })
    .partial({ date: true, serviceTypes: true })
    .strict(),
  /** Someone has checked a date or figure that was refused as doubtful. */
  confirmed: z.boolean().optional(),
});
export type RecordFromDesk = z.output<typeof recordFromDeskSchema>;

// They are open only in that they take no owner's token. Their routes ask for a desk key.
const answer = { method: 'POST', open: true, params: idParamsSchema, reply: deskBookingSchema } as const;

/** For dealers' own systems. The app calls none of these. */
export const deskEndpoints = {
  list: {
    method: 'GET',
    path: '/desk/bookings',
    summary: "The dealer's bookings, earliest first",
    open: true,
    query: deskQuerySchema,
    reply: z.object({ bookings: z.array(deskBookingSchema), next: z.string().nullable() }),
  },
  confirm: { ...answer, path: '/desk/bookings/:id/confirm', summary: 'Accept a request' },
  decline: { ...answer, path: '/desk/bookings/:id/decline', summary: 'Turn a booking down, and free its place' },
  complete: {
    ...answer,
    path: '/desk/bookings/:id/complete',
    summary: "Mark a booking done, and perhaps add a record to the vehicle's history",
    body: recordFromDeskSchema.partial().nullish(),
  },
  correctRecord: {
    ...answer,
    method: 'PUT',
    path: '/desk/bookings/:id/record',
    summary: 'Replace the record that completing a booking added',
    body: recordFromDeskSchema,
  },
} satisfies Record<string, Endpoint>;
