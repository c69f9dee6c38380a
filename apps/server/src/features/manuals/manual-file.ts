import { z } from 'zod';
import { modelCell, YEARS_HEADINGS, yearsCell, type CsvLayout } from '../../imports/index.ts';
import { makeCell, type WithMake } from '../vin/index.ts';

const cells = {
  model: modelCell,
  years: yearsCell,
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
};
export type ManualRow = z.output<WithMake<typeof cells>>;

export function manualFile(makes: readonly string[]): CsvLayout<WithMake<typeof cells>> {
  return {
    row: z.object({ make: makeCell(makes), ...cells }),
    aliases: {
      years: YEARS_HEADINGS,
      title: ['name', 'manual'],
      file: ['pdf', 'path', 'pdf path', 'pdf file', 'file name', 'file path'],
    },
  };
}
