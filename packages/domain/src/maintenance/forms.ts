import { z } from 'zod';
import type { CalendarDay } from '../basics/calendar-day.ts';
import { formatCount, type DistanceUnit } from '../basics/distance.ts';
import { readCents, readWholeDistance } from '../basics/typed-number.ts';
import { MAX_ODOMETER, typedOdometerSchema } from '../vehicles/odometer.ts';
import { MAX_INTERVAL_MONTHS, recordEntity } from './entities.ts';
import { whyTooShort } from './schedule.ts';
import type { Remembered } from './service-moment.ts';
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

export interface TypedMoment {
  dateKind: 'day' | 'month' | 'unknown';
  date: string;
  /** Apart from `date`, so that the first of a month never becomes an exact day. */
  month: string;
  odometer: string;
}

export interface MomentFormValues {
  remembered: Remembered;
}

/** Only the phone knows which day it is for the owner, so only the form refuses a future date. */
export function momentFormSchema(latestDay: CalendarDay, mayBeEmpty = false): z.ZodType<MomentFormValues, TypedMoment> {
  const pastDay = record.date.refine((day) => day <= latestDay, 'Choose today or an earlier date.');
  return z.custom<TypedMoment>().transform((typed, context) => {
    function read<Value>(name: keyof TypedMoment, schema: z.ZodType<Value, string>): Value | null {
      if (typed[name].trim() === '') return null;
      const { data, error } = schema.safeParse(typed[name]);
      if (error) context.addIssue({ code: 'custom', path: [name], message: error.issues[0]?.message });
      return data ?? null;
    }
    const isByMonth = typed.dateKind === 'month';
    const date = typed.dateKind === 'unknown' ? null : read(isByMonth ? 'month' : 'date', pastDay);
    const odometer = read('odometer', typedOdometerSchema);
    if (date === null && odometer === null && !mayBeEmpty && context.issues.length === 0) {
      context.addIssue({ code: 'custom', path: ['odometer'], message: 'Give the odometer or a date. One is enough.' });
    }
    return { remembered: { date, isMonthOnly: isByMonth && date !== null, odometer } };
  });
}

const typedWorkSchema = z.object({
  serviceTypes: record.serviceTypes,
  costCents: optionalNumber(readCents, 'Enter an amount, such as 64.99.').pipe(record.costCents.unwrap()),
  performedBy: record.performedBy.unwrap().trim(),
  notes: record.notes.unwrap().trim(),
});

export type TypedRecord = TypedMoment & z.input<typeof typedWorkSchema>;
export type RecordFormValues = MomentFormValues & z.output<typeof typedWorkSchema>;

/** `hasRoughDay` is for a record that was saved with neither an exact date nor an exact figure. */
export function recordFormSchema(
  latestDay: CalendarDay,
  hasRoughDay = false,
): z.ZodType<RecordFormValues, TypedRecord> {
  return z.intersection(momentFormSchema(latestDay, hasRoughDay), typedWorkSchema);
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
