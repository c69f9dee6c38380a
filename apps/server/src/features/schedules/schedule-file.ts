import {
  dueSoonDistance,
  formatCount,
  MAX_INTERVAL_MONTHS,
  MAX_ODOMETER,
  mayNeed,
  nameKey,
  powertrainSchema,
  readWholeDistance,
  serviceTypeNamed,
  serviceTypeSchema,
  type Powertrain,
} from '@companion/domain';
import { z } from 'zod';
import { modelCell, numberCell, optionalCell, YEARS_HEADINGS, yearsCell, type CsvLayout } from '../../imports/index.ts';
import { makeCell, type WithMake } from '../vin/index.ts';

const TOO_SHORT = 'A shorter one would be "Due soon" the moment it is done.';

const POWERTRAIN_SPELLINGS: [RegExp, Powertrain | null][] = [
  [/^(ALL|ANY)?$/, null],
  [/^(GAS(OLINE)?|PETROL)$/, 'gasoline'],
  [/^DIESEL$/, 'diesel'],
  [/^((PLUGIN)?HYBRID|P?HEV)$/, 'hybrid'],
  [/^(ELECTRIC|B?EV)$/, 'electric'],
];

const powertrainCell = z
  .string()
  .transform((text) => POWERTRAIN_SPELLINGS.find(([spelling]) => spelling.test(nameKey(text) || text))?.[1])
  .pipe(z.enum(powertrainSchema.options, 'Write gasoline, diesel, hybrid or electric, or nothing for all.').nullable())
  .default(null);

/** A spreadsheet may group thousands, or add the unit or empty decimals. A real fraction is a mistake. */
function intervalCell(unit: RegExp, least: number, most: number): z.ZodType<number | null, string> {
  const range = `Write a whole number from ${least} to ${formatCount(most)}, or nothing.`;
  const whole = (text: string): number | null => {
    const figure = text.replace(unit, '').replace(/[.,]0{1,2}$/, '');
    return /[.,]\d{0,2}$/.test(figure) ? null : readWholeDistance(figure);
  };
  return optionalCell(
    numberCell(
      z
        .string()
        .transform(whole)
        .pipe(z.number(range).min(least, `${range} ${TOO_SHORT}`).max(most, range)),
    ),
  );
}

const cells = {
  model: modelCell,
  years: yearsCell,
  powertrain: powertrainCell,
  serviceType: serviceTypeSchema.transform((name) => serviceTypeNamed(name.replace(/\s+/g, ' '), [])),
  intervalMiles: intervalCell(/\s*(mi|miles)$/i, dueSoonDistance('mi') + 1, MAX_ODOMETER),
  intervalMonths: intervalCell(/\s*(mo|months?)$/i, 2, MAX_INTERVAL_MONTHS),
};

export function scheduleFile(makes: readonly string[]): CsvLayout<WithMake<typeof cells>> {
  return {
    row: z
      .object({ make: makeCell(makes), ...cells })
      .refine((row) => row.intervalMiles !== null || row.intervalMonths !== null, 'It needs miles, months or both.')
      .refine(
        ({ powertrain, serviceType }) => mayNeed({ powertrain, drive: null }, serviceType),
        'That powertrain has no such service.',
      ),
    aliases: {
      years: YEARS_HEADINGS,
      powertrain: ['powertrains', 'fuel', 'fuel type'],
      serviceType: ['service', 'item'],
      intervalMiles: ['miles', 'every miles'],
      intervalMonths: ['months', 'every months'],
    },
  };
}
