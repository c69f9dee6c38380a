import { z } from 'zod';
import type { CalendarDay } from '../basics/calendar-day.ts';
import { formatCount, type DistanceUnit } from '../basics/distance.ts';
import { readCents, readWholeDistance } from '../basics/typed-number.ts';
import { MAX_ODOMETER, typedOdometerSchema } from '../vehicles/odometer.ts';
import { MAX_INTERVAL_MONTHS, recordEntity } from './entities.ts';
import { whyTooShort } from './schedule.ts';
import { serviceTypeSchema } from './service-types.ts';

/** A field that may be left empty, which gives null. */
function optionalNumber(read: (text: string) => number | null, unreadable: string): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const value = read(text);
    if (value === null && text.trim() !== '') context.addIssue({ code: 'custom', message: unreadable });
    return value;
  });
}

const record = recordEntity.schema.shape;

const typedRecordSchema = z.object({
  date: z.string().min(1, 'Choose the date.').pipe(record.date),
  odometer: typedOdometerSchema,
  serviceTypes: record.serviceTypes,
  costCents: optionalNumber(readCents, 'Enter an amount, such as 64.99.').pipe(record.costCents.unwrap()),
  performedBy: record.performedBy.unwrap().trim(),
  notes: record.notes.unwrap().trim(),
});

export type TypedRecord = z.input<typeof typedRecordSchema>;
export type RecordFormValues = z.output<typeof typedRecordSchema>;

/** Only the phone knows which day it is for the owner, so only the form refuses a future date. */
export function recordFormSchema(latestDay: CalendarDay): typeof typedRecordSchema {
  const date = typedRecordSchema.shape.date.refine((day) => day <= latestDay, 'Choose today or an earlier date.');
  return typedRecordSchema.extend({ date });
}

function intervalPart(most: number, read: (text: string) => number | null): z.ZodType<number | null, string> {
  const range = `Enter a whole number up to ${formatCount(most)}.`;
  return optionalNumber(read, range).pipe(z.number().max(most, range).nullable());
}

const typedIntervalSchema = z
  .object({
    name: serviceTypeSchema,
    distance: intervalPart(MAX_ODOMETER, readWholeDistance),
    months: intervalPart(MAX_INTERVAL_MONTHS, (text) => (/^\d+$/.test(text.trim()) ? Number(text) : null)),
  })
  .refine(({ distance, months }) => distance !== null || months !== null, {
    path: ['distance'],
    message: 'Enter a distance, a number of months, or both.',
  });

export function intervalFormSchema(unit: DistanceUnit): typeof typedIntervalSchema {
  return typedIntervalSchema.superRefine((interval, context) => {
    for (const [half, message] of Object.entries(whyTooShort(interval, unit))) {
      context.addIssue({ code: 'custom', path: [half], message });
    }
  });
}
