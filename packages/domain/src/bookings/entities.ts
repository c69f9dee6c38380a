import { z } from 'zod';
import { instantSchema } from '../basics/calendar-day.ts';
import { textOfAtMost } from '../basics/fields.ts';
import { dealerIdSchema, dealerSchema } from '../dealers/dealer.ts';
import { serviceListSchema } from '../maintenance/service-types.ts';
import { recallSchema } from '../recalls/endpoints.ts';
import { defineEntity } from '../sync/define-entity.ts';

export const bookingStatusSchema = z.enum(['requested', 'confirmed', 'declined', 'cancelled', 'completed']);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const bookingEntity = defineEntity({
  label: 'Service booking',
  parent: 'vehicle',
  schema: z.object({
    dealerId: dealerIdSchema,
    /** A copy, like `recall`, so that the booking reads right offline and after the dealer list changes. */
    dealer: dealerSchema.pick({ name: true, address: true, phone: true, timeZone: true, clock: true, sample: true }),
    slotStart: instantSchema,
    serviceTypes: serviceListSchema,
    recallId: z.string().max(200).nullable().default(null),
    recall: recallSchema.pick({ campaignCode: true, title: true }).nullable().default(null),
    comment: textOfAtMost(1_000).default(''),
    status: bookingStatusSchema,
    /** Sample mode's own desk answers it, and no dealer sees it. */
    sampleDesk: z.boolean().default(false),
    createdAt: instantSchema,
  }),
  createdOnline: true,
  isReadOnly: () => true,
  maxPerParent: 1_000,
});
export type BookingFields = z.infer<typeof bookingEntity.schema>;
