import { z } from 'zod';
import { calendarDaySchema } from '../basics/calendar-day.ts';
import { distanceUnitSchema } from '../basics/distance.ts';
import { photoFields, textOfAtMost } from '../basics/fields.ts';
import { defineEntity } from '../sync/define-entity.ts';
import { MAX_ODOMETER, odometerSchema } from '../vehicles/odometer.ts';
import { serviceListSchema, serviceTypeSchema } from './service-types.ts';

export const recordEntity = defineEntity({
  label: 'Maintenance record',
  parent: 'vehicle',
  schema: z.object({
    date: calendarDaySchema,
    odometer: odometerSchema,
    odometerUnit: distanceUnitSchema,
    serviceTypes: serviceListSchema,
    notes: textOfAtMost(1_000).default(''),
    /** 0 is free, as a recall repair is; null is not recorded. */
    costCents: z.int().min(0).max(99_999_999, 'Enter a cost under $1,000,000.').nullable().default(null),
    performedBy: textOfAtMost(100).default(''),
    source: z.enum(['user', 'dealer']).default('user'),
  }),
  serverFields: ['source'],
  together: [['odometer', 'odometerUnit']],
  isReadOnly: (record) => record.source === 'dealer',
  maxPerParent: 10_000,
});

export const receiptPhotoEntity = defineEntity({
  label: 'Receipt photo',
  parent: 'record',
  schema: z.object(photoFields),
  hasFile: true,
  maxPerParent: 10,
});

export const MAX_INTERVAL_MONTHS = 360;

/** The owner's change to one item of the schedule, or an item of their own. */
export const scheduleChoiceEntity = defineEntity({
  label: 'Schedule item',
  parent: 'vehicle',
  schema: z.object({
    serviceType: serviceTypeSchema,
    intervalDistance: z.int().min(1).max(MAX_ODOMETER).nullable().default(null),
    intervalUnit: distanceUnitSchema.default('mi'),
    intervalMonths: z.int().min(1).max(MAX_INTERVAL_MONTHS).nullable().default(null),
    enabled: z.boolean().default(true),
  }),
  together: [['intervalDistance', 'intervalUnit', 'intervalMonths']],
  maxPerParent: 200,
});
