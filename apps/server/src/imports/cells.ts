import { DIGITS_LOST, withoutExponent } from '@companion/domain';
import { z } from 'zod';

/** A cell that gives null when it is blank. Add `.default(null)` if its column may be absent too. */
export function optionalCell<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

/** A cell that a spreadsheet may take for a number, and then save with an exponent. `decimals` must survive that. */
export function numberCell<Output>(schema: z.ZodType<Output, string>, decimals = 0): z.ZodType<Output, string> {
  return z
    .string()
    .transform((text) => withoutExponent(text, decimals))
    .pipe(z.string(DIGITS_LOST))
    .pipe(schema);
}

export const yesNoCell = z.stringbool({
  truthy: ['true', 'yes', 'y', 't', '1'],
  falsy: ['false', 'no', 'n', 'f', '0'],
  error: 'Write true or false.',
});

const YEARS = /^(\d{4})\s*(?:(\+)|(?:[-–—]|to)\s*(\d{4}))?$/i;
const EVERY_YEAR = { firstYear: 0, lastYear: 9999 };

const yearsSchema = z.string().transform((text, context) => {
  if (/^(all)?$/i.test(text)) return EVERY_YEAR;
  const [, first, onward, last = first] = YEARS.exec(text) ?? [];
  const years = { firstYear: Number(first), lastYear: onward ? EVERY_YEAR.lastYear : Number(last) };
  if (years.firstYear <= years.lastYear) return years;
  context.addIssue({ code: 'custom', message: 'Write model years as 2016, 2011-2020 or 2021+.' });
  return z.NEVER;
});

export const YEARS_HEADINGS = ['year', 'model year', 'model years'];
export const yearsCell = numberCell(yearsSchema);

export const modelCell = z
  .string()
  .max(100, 'Use 100 characters or fewer.')
  .regex(/^$|[a-z\d]/i, 'Write a model, or nothing for every model.');
