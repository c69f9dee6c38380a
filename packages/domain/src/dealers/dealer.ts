import { z } from 'zod';
import { instantSchema } from '../basics/calendar-day.ts';
import { coordinatesSchema } from '../basics/fields.ts';

export const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const clockTimeSchema = z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/);

/** On the dealer's wall clock. A `closes` that is not after `opens` is on the next day. */
const shiftSchema = z.object({ opens: clockTimeSchema, closes: clockTimeSchema });
export type Shift = z.infer<typeof shiftSchema>;

/** Each day's shifts, in order. A day with none is closed. */
const weekHoursSchema = z.record(z.enum(WEEKDAYS), z.array(shiftSchema));
export type WeekHours = z.infer<typeof weekHoursSchema>;

/** A time zone worked out in advance by the server, because a phone's JavaScript engine may know none. */
export const zoneClockSchema = z.object({
  /** In order. The first also stands for any earlier time. */
  offsets: z.array(z.object({ from: instantSchema, minutesEast: z.int(), label: z.string() })).min(1),
  knownUntil: instantSchema,
});
export type ZoneClock = z.infer<typeof zoneClockSchema>;

export const dealerIdSchema = z.string().min(1).max(64);

export const dealerSchema = z.object({
  id: dealerIdSchema,
  name: z.string(),
  address: z.string(),
  ...coordinatesSchema.shape,
  phone: z.string(),
  /** Null when the hours are missing, or closed all week. */
  hours: weekHoursSchema.nullable(),
  timeZone: z.string(),
  clock: zoneClockSchema,
  certifiedRepair: z.boolean(),
  sample: z.boolean(),
});
export type Dealer = z.infer<typeof dealerSchema>;

export function weekOf(shiftsOn: (day: Weekday) => Shift[]): WeekHours {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, shiftsOn(day)])) as WeekHours;
}
