import { z } from 'zod';
import { calendarDaySchema } from '../basics/calendar-day.ts';
import { photoFields, textOfAtMost } from '../basics/fields.ts';
import { defineEntity } from '../sync/define-entity.ts';

export const insurancePolicyEntity = defineEntity({
  label: 'Insurance policy',
  parent: 'vehicle',
  schema: z
    .object({
      insurer: textOfAtMost(100).default(''),
      policyNumber: textOfAtMost(60).default(''),
      startDate: calendarDaySchema.nullable().default(null),
      endDate: calendarDaySchema.nullable().default(null),
    })
    .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
      path: ['endDate'],
      message: "The end date can't be before the start date.",
    }),
  together: [['startDate', 'endDate']],
  maxPerParent: 1,
});

export const insuranceCardEntity = defineEntity({
  label: 'Insurance card photo',
  parent: 'insurancePolicy',
  schema: z.object(photoFields),
  hasFile: true,
  maxPerParent: 4,
});
