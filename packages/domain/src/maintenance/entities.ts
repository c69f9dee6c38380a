import { z } from 'zod';
import { calendarDaySchema } from '../basics/calendar-day.ts';
import { distanceUnitSchema, formatCount, type DistanceUnit } from '../basics/distance.ts';
import { photoFields, textOfAtMost } from '../basics/fields.ts';
import { formatCents } from '../basics/typed-number.ts';
import { defineEntity } from '../sync/define-entity.ts';
import { labelled, unshown } from '../sync/field-labels.ts';
import { MAX_ODOMETER, odometerSchema } from '../vehicles/odometer.ts';
import { formatRecordDate, formatRecordMileage } from './estimates.ts';
import { formatServices, serviceKey, serviceListSchema, serviceTypeLabel, serviceTypeSchema } from './service-types.ts';

export const recordEntity = defineEntity({
  label: 'Maintenance record',
  parent: 'vehicle',
  schema: z.object({
    date: labelled('Date', calendarDaySchema, (date, row) => formatRecordDate({ ...row, date })),
    odometer: labelled('Odometer', odometerSchema, (odometer, row) => {
      const odometerUnit = row.odometerUnit as DistanceUnit;
      return formatRecordMileage({ ...row, odometer, odometerUnit }, odometerUnit);
    }),
    odometerUnit: unshown(distanceUnitSchema),
    /** See `EstimateMarks`. */
    estimatedOdometer: unshown(odometerSchema.nullable().default(null)),
    estimatedDate: unshown(calendarDaySchema.nullable().default(null)),
    monthOnlyDate: unshown(calendarDaySchema.nullable().default(null)),
    serviceTypes: labelled('Services', serviceListSchema, formatServices),
    notes: labelled('Notes', textOfAtMost(1_000).default('')),
    /** 0 is free, as a recall repair is; null is not recorded. */
    costCents: labelled(
      'Cost',
      z.int().min(0).max(99_999_999, 'Enter a cost under $1,000,000.').nullable().default(null),
      formatCents,
    ),
    performedBy: labelled('Where it was done', textOfAtMost(100).default('')),
    source: unshown(z.enum(['user', 'dealer']).default('user')),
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
  maxPerParent: 10,
});

export const MAX_INTERVAL_MONTHS = 360;

/** The owner's change to one item of the schedule, or an item of their own. */
export const scheduleChoiceEntity = defineEntity({
  label: 'Schedule item',
  parent: 'vehicle',
  schema: z.object({
    serviceType: labelled('Service', serviceTypeSchema, serviceTypeLabel),
    intervalDistance: labelled(
      'Due every',
      z.int().min(1).max(MAX_ODOMETER).nullable().default(null),
      (distance, row) => `${formatCount(distance)} ${row.intervalUnit}`,
    ),
    intervalUnit: unshown(distanceUnitSchema.default('mi')),
    intervalMonths: labelled('Due every', z.int().min(1).max(MAX_INTERVAL_MONTHS).nullable().default(null), (months) =>
      months === 1 ? '1 month' : `${months} months`,
    ),
    enabled: labelled('Tracked', z.boolean().default(true)),
  }),
  together: [['intervalDistance', 'intervalUnit', 'intervalMonths']],
  subjectOf: ({ serviceType }) => serviceKey(serviceType),
  maxPerParent: 200,
});
