import { z } from 'zod';
import { calendarDaySchema, formatDay } from '../basics/calendar-day.ts';
import { photoFields, textOfAtMost } from '../basics/fields.ts';
import { defineEntity } from '../sync/define-entity.ts';
import { labelled } from '../sync/field-labels.ts';

export const insurancePolicyEntity = defineEntity({
  label: 'Insurance policy',
  parent: 'vehicle',
  schema: z
    .object({
      insurer: labelled('Insurer', textOfAtMost(100).default('')),
      policyNumber: labelled('Policy number', textOfAtMost(60).default('')),
      startDate: labelled('Start date', calendarDaySchema.nullable().default(null), formatDay),
      endDate: labelled('End date', calendarDaySchema.nullable().default(null), formatDay),
    })
    .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
      path: ['endDate'],
      message: "The end date can't be before the start date.",
    }),
  subjectOf: () => 'insurance',
  maxPerParent: 1,
});

export const insuranceCardEntity = defineEntity({
  label: 'Insurance card photo',
  parent: 'insurancePolicy',
  schema: z.object(photoFields),
  maxPerParent: 4,
});
