import dayjs from 'dayjs';
import { z } from 'zod';
import { inUtc } from './utc.ts';

/** A day on the calendar, as YYYY-MM-DD. It is never an instant, so no time zone can shift it, and it sorts as text. */
export type CalendarDay = string;

const DAY_FORMAT = 'YYYY-MM-DD';

export const calendarDaySchema = z.iso
  .date('Enter a real date.')
  .refine((day) => day >= '1900', 'Enter a date after 1900.');

export const instantSchema = z.iso.datetime({ offset: true }).max(40);

/** The day that this device's wall clock shows at an instant. */
export function localDay(instant: Date | string): CalendarDay {
  return dayjs(instant).format(DAY_FORMAT);
}

/** A month with too few days gives its last one. */
export function addMonths(day: CalendarDay, months: number): CalendarDay {
  return inUtc(day).add(months, 'month').format(DAY_FORMAT);
}

export function addDays(day: CalendarDay, days: number): CalendarDay {
  return inUtc(day).add(days, 'day').format(DAY_FORMAT);
}

/** Negative when `to` comes first. */
export function daysBetween(from: CalendarDay, to: CalendarDay): number {
  return inUtc(to).diff(inUtc(from), 'day');
}

export function formatDay(day: CalendarDay): string {
  return inUtc(day).format('MMM D, YYYY');
}

export function formatMonth(day: CalendarDay): string {
  return inUtc(day).format('MMM YYYY');
}

/** An instant as this device's wall clock shows it. */
export function formatInstant(instant: Date | string): string {
  return dayjs(instant).format('MMM D, YYYY [at] h:mm A');
}
