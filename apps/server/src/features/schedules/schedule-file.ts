import {
  formatCount,
  MAX_INTERVAL_MONTHS,
  MAX_ODOMETER,
  readWholeDistance,
  serviceTypeNamed,
  serviceTypeSchema,
} from '@companion/domain';
import { z } from 'zod';
import { optionalCell } from '../../imports/index.ts';

const YEARS = /^(\d{4})\s*(?:(\+)|(?:[-–—]|to)\s*(\d{4}))?$/i;
const EVERY_YEAR = { firstYear: 0, lastYear: 9999 };
const SHORTEST_INTERVAL_MILES = 100;

const yearsCell = z.string().transform((text, context) => {
  if (/^(all)?$/i.test(text)) return EVERY_YEAR;
  const [, first, onward, last = first] = YEARS.exec(text) ?? [];
  const years = { firstYear: Number(first), lastYear: onward ? EVERY_YEAR.lastYear : Number(last) };
  if (years.firstYear <= years.lastYear) return years;
  context.addIssue({ code: 'custom', message: 'Write model years as 2016, 2011-2020 or 2021+.' });
  return z.NEVER;
});

/** A spreadsheet may group thousands, or add the unit or empty decimals. A real fraction is a mistake. */
function intervalCell(unit: RegExp, least: number, most: number): z.ZodType<number | null, string> {
  const range = `Write a whole number from ${least} to ${formatCount(most)}, or nothing.`;
  const whole = (text: string): number | null => {
    const figure = text.replace(unit, '').replace(/[.,]0{1,2}$/, '');
    return /[.,]\d{0,2}$/.test(figure) ? null : readWholeDistance(figure);
  };
  return optionalCell(z.string().transform(whole).pipe(z.number(range).min(least, range).max(most, range)));
}

export const scheduleFile = {
  row: z
    .object({
      make: z.string(),
      model: z
        .string()
        .max(100, 'Use 100 characters or fewer.')
        .regex(/^$|[a-z\d]/i, 'Write a model, or nothing for every model.'),
      years: yearsCell,
      serviceType: serviceTypeSchema.transform((name) => serviceTypeNamed(name.replace(/\s+/g, ' '), [])),
      intervalMiles: intervalCell(/\s*(mi|miles)$/i, SHORTEST_INTERVAL_MILES, MAX_ODOMETER),
      intervalMonths: intervalCell(/\s*(mo|months?)$/i, 1, MAX_INTERVAL_MONTHS),
    })
    .refine((row) => row.intervalMiles !== null || row.intervalMonths !== null, 'It needs miles, months or both.'),
  aliases: {
    years: ['year', 'model year', 'model years'],
    serviceType: ['service', 'item'],
    intervalMiles: ['miles', 'every miles'],
    intervalMonths: ['months', 'every months'],
  },
};
