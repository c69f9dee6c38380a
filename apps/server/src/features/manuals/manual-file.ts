import { z } from 'zod';
import { nameKey } from '../vin/index.ts';

export const ANY_MODEL = '';
const LAST_YEAR = 9999;

/** "Ram 1500" is "1500", and "Town and Country" is "Town & Country". A similar model is another model. */
export function manualModelKey(make: string, model: string): string {
  return nameKey(model.replace(/\band\b/gi, '')).replace(new RegExp(`^(ALL(MODELS)?$|${nameKey(make)})`), ANY_MODEL);
}

function readYears(text: string): { firstYear: number; lastYear: number } | null {
  const plain = text.toLowerCase().replace(/\s/g, '');
  if (plain === '' || plain === 'all') return { firstYear: 0, lastYear: LAST_YEAR };
  if (!/^\d{4}(\+|([-–—]|to)\d{4})?$/.test(plain)) return null;
  const firstYear = Number(plain.slice(0, 4));
  const lastYear = plain.endsWith('+') ? LAST_YEAR : Number(plain.slice(-4));
  return firstYear <= lastYear ? { firstYear, lastYear } : null;
}

const columns = z.object({
  make: z.string(),
  model: z.string().max(100, 'Use 100 characters or fewer.'),
  years: z
    .string()
    .transform(readYears)
    .pipe(z.object({ firstYear: z.int(), lastYear: z.int() }, 'Write model years as 2016, 2011-2020 or 2021+.')),
  title: z
    .string()
    .min(1, 'Write the name that owners will see.')
    .max(120, 'Use 120 characters or fewer.')
    .transform((title) => title.replace(/\s+/g, ' ')),
  // A list made on Windows separates folders with backslashes.
  file: z
    .string()
    .min(1, "Write the PDF's path.")
    .transform((path) => path.replaceAll('\\', '/')),
});
export type ManualRow = z.output<typeof columns>;

export const manualFile = {
  row: columns,
  aliases: {
    years: ['year', 'model year', 'model years'],
    title: ['name', 'manual'],
    file: ['pdf', 'path', 'pdf path', 'pdf file', 'file name', 'file path'],
  },
};
