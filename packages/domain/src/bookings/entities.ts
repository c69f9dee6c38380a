import { z } from 'zod';
import { formatInstant, instantSchema } from '../basics/calendar-day.ts';
import { textOfAtMost } from '../basics/fields.ts';
import { dealerIdSchema, dealerSchema } from '../dealers/dealer.ts';
import { formatServices, serviceListSchema } from '../maintenance/service-types.ts';
import { recallSchema } from '../recalls/endpoints.ts';
import { defineEntity } from '../sync/define-entity.ts';
import { capitalized, labelled, unshown } from '../sync/field-labels.ts';

export const bookingStatusSchema = z.enum(['requested', 'confirmed', 'declined', 'cancelled', 'completed']);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const bookingEntity = defineEntity({
  label: 'Service booking',
  parent: 'vehicle',
  schema: z.object({
    dealerId: unshown(dealerIdSchema),
    /** A copy, like `recall`, so that the booking reads right offline and after the dealer list changes. */
    dealer: labelled(
      'Dealer',
      dealerSchema.pick({ name: true, address: true, phone: true, timeZone: true, clock: true, sample: true }),
      ({ name, address, phone }) => [name, address, phone].join(', '),
    ),
    slotStart: labelled('Appointment', instantSchema, formatInstant),
    serviceTypes: labelled('Services', serviceListSchema, formatServices),
    recallId: unshown(z.string().max(200).nullable().default(null)),
    recall: labelled(
      'Recall',
      recallSchema.pick({ campaignCode: true, title: true }).nullable().default(null),
      ({ campaignCode, title }) => `${campaignCode}: ${title}`,
    ),
    comment: labelled('Comment', textOfAtMost(1_000).default('')),
    status: labelled('Status', bookingStatusSchema, capitalized),
    /** Sample mode's own desk answers it, and no dealer sees it. */
    sampleDesk: unshown(z.boolean().default(false)),
    createdAt: labelled('Requested', instantSchema, formatInstant),
  }),
  createdOnline: true,
  isReadOnly: () => true,
  maxPerParent: 1_000,
});
export type BookingFields = z.infer<typeof bookingEntity.schema>;
