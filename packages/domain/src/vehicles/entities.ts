import { z } from 'zod';
import { calendarDaySchema, instantSchema } from '../basics/calendar-day.ts';
import { distanceUnitSchema } from '../basics/distance.ts';
import { rowIdSchema, textOfAtMost } from '../basics/fields.ts';
import { dealerIdSchema } from '../dealers/dealer.ts';
import { defineEntity } from '../sync/define-entity.ts';
import { odometerSchema } from './odometer.ts';

export const vehicleEntity = defineEntity({
  label: 'Vehicle',
  parent: null,
  schema: z.object({
    vin: z.string(),
    year: z.int(),
    make: z.string(),
    model: z.string(),
    /** The VIN data gave no model, so recalls cannot be matched with certainty. */
    modelFromOwner: z.boolean().default(false),
    trim: textOfAtMost(100).nullable().default(null),
    nickname: textOfAtMost(60).trim().min(1, 'Enter a nickname.'),
    odometerUnit: distanceUnitSchema,
    plate: textOfAtMost(15).default(''),
    color: textOfAtMost(30).default(''),
    preferredDealerId: dealerIdSchema.nullable().default(null),
    createdAt: instantSchema,
  }),
  serverFields: ['vin', 'year', 'make', 'model', 'modelFromOwner', 'createdAt'],
  createdOnline: true,
  maxPerParent: 100,
});

export const readingEntity = defineEntity({
  label: 'Odometer reading',
  parent: 'vehicle',
  schema: z.object({
    date: calendarDaySchema,
    odometer: odometerSchema,
    odometerUnit: distanceUnitSchema,
    overrides: z
      .array(z.object({ id: rowIdSchema, odometer: odometerSchema }))
      .max(20_000)
      .default([]),
  }),
  together: [['odometer', 'odometerUnit']],
  maxPerParent: 10_000,
});
