import {
  formatCount,
  MAX_INTERVAL_MONTHS,
  MAX_ODOMETER,
  readWholeDistance,
  serviceTypeNamed,
  serviceTypeSchema,
} from '@companion/domain';
import { z } from 'zod';
import { modelCell, numberCell, optionalCell, YEARS_HEADINGS, yearsCell, type CsvLayout } from '../../imports/index.ts';
import { makeCell, type WithMake } from '../vin/index.ts';

const SHORTEST_INTERVAL_MILES = 100;

/** A spreadsheet may group thousands, or add the unit or empty decimals. A real fraction is a mistake. */
function intervalCell(unit: RegExp, least: number, most: number): z.ZodType<number | null, string> {
  const range = `Write a whole number from ${least} to ${formatCount(most)}, or nothing.`;
  const whole = (text: string): number | null => {
    const figure = text.replace(unit, '').replace(/[.,]0{1,2}$/, '');
    return /[.,]\d{0,2}$/.test(figure) ? null : readWholeDistance(figure);
  };
  return optionalCell(numberCell(z.string().transform(whole).pipe(z.number(range).min(least, range).max(most, range))));
}

const cells = {
  model: modelCell,
  years: yearsCell,
  serviceType: serviceTypeSchema.transform((name) => serviceTypeNamed(name.replace(/\s+/g, ' '), [])),
  intervalMiles: intervalCell(/\s*(mi|miles)$/i, SHORTEST_INTERVAL_MILES, MAX_ODOMETER),
  intervalMonths: intervalCell(/\s*(mo|months?)$/i, 1, MAX_INTERVAL_MONTHS),
};

export function scheduleFile(makes: readonly string[]): CsvLayout<WithMake<typeof cells>> {
  return {
    row: z
      .object({ make: makeCell(makes), ...cells })
      .refine((row) => row.intervalMiles !== null || row.intervalMonths !== null, 'It needs miles, months or both.'),
    aliases: {
      years: YEARS_HEADINGS,
      serviceType: ['service', 'item'],
      intervalMiles: ['miles', 'every miles'],
      intervalMonths: ['months', 'every months'],
    },
  };
}
