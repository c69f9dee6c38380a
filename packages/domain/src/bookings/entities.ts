import { z } from 'zod';
import { instantSchema } from '../basics/calendar-day.ts';
import { textOfAtMost } from '../basics/fields.ts';
import { serviceTypeSchema } from '../maintenance/service-types.ts';
import { defineEntity } from '../sync/define-entity.ts';

export const bookingEntity = defineEntity({
  label: 'Service booking',
  parent: 'vehicle',
  schema: z.object({
    dealerId: z.string(),
    slotStart: instantSchema,
    serviceTypes: z.array(serviceTypeSchema),
    recallId: z.string().nullable().default(null),
    comment: textOfAtMost(1_000).default(''),
    status: z.enum(['requested', 'confirmed', 'declined', 'cancelled', 'completed']),
  }),
  createdOnline: true,
  isReadOnly: () => true,
  maxPerParent: 1_000,
});
