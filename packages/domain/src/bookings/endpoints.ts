import { z } from 'zod';
import { instantSchema } from '../basics/calendar-day.ts';
import { rowIdSchema } from '../basics/fields.ts';
import { idParamsSchema, type Endpoint } from '../contract/endpoint.ts';
import { dealerIdSchema, zoneClockSchema } from '../dealers/dealer.ts';
import { bookingEntity } from './entities.ts';

export const BOOKINGS_LISTED = 200;

/** One spelling for each instant, so that slots compare and sort as text. */
export const slotStartSchema = instantSchema.transform((instant) => new Date(instant).toISOString());

export const bookingFormSchema = bookingEntity.schema
  .pick({ serviceTypes: true, recallId: true, comment: true })
  .extend({
    dealerId: z.string().min(1, 'Choose a dealer.').pipe(dealerIdSchema),
    slotStart: z.string().min(1, 'Choose a time.').pipe(slotStartSchema),
  });

const newBookingSchema = bookingFormSchema.extend({ id: rowIdSchema, vehicleId: rowIdSchema });
export type NewBooking = z.output<typeof newBookingSchema>;

const bookingSchema = bookingEntity.schema.extend({ id: rowIdSchema, vehicleId: rowIdSchema });
export type Booking = z.infer<typeof bookingSchema>;

const freeSlotsSchema = z.object({ clock: zoneClockSchema, slots: z.array(instantSchema) });
export type FreeSlots = z.infer<typeof freeSlotsSchema>;

export const bookingEndpoints = {
  listSlots: {
    method: 'GET',
    path: '/dealers/:id/slots',
    summary: "The starts of a dealer's slots that can still be booked, in order, and the clock to read them by",
    params: z.object({ id: dealerIdSchema }),
    reply: freeSlotsSchema,
  },
  requestBooking: {
    method: 'POST',
    path: '/bookings',
    summary: 'Ask for a slot: 201, or 200 for a repeat, or 409 if it is full, or 422 if it cannot be booked',
    body: newBookingSchema,
    reply: bookingSchema,
  },
  listBookings: {
    method: 'GET',
    path: '/bookings',
    summary: `The account's ${BOOKINGS_LISTED} latest bookings by slot. Sync carries all of them.`,
    reply: z.object({ bookings: z.array(bookingSchema) }),
  },
  cancelBooking: {
    method: 'DELETE',
    path: '/bookings/:id',
    summary: 'Cancel a booking, which stays in the list; 409 from an hour before its slot',
    params: idParamsSchema,
    reply: bookingSchema,
  },
} satisfies Record<string, Endpoint>;
