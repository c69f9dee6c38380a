import { vpic, type Description, type Prefix } from './vpic.ts';

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_CODED_YEAR = 1980;
const YEARS_SOLD_AHEAD = 2;

/** Whether position 7 has the digit that marks a model year before 2010. */
export function looksOld(vin: string, prefix: Prefix): boolean {
  return prefix.positionSeven !== 'free' && /\d/.test(vin.charAt(6));
}

/** The model years that position 10 can mean, the likelier first. Its codes come round every 30 years. */
function candidateYears(vin: string, prefix: Prefix, thisYear: number): number[] {
  const place = YEAR_CODES.indexOf(vin.charAt(9));
  if (place < 0) return [];
  const older = FIRST_CODED_YEAR + place;
  const newer = older + YEAR_CODES.length;
  if (newer > thisYear + YEARS_SOLD_AHEAD) return [older];
  return looksOld(vin, prefix) ? [older, newer] : [newer, older];
}

export interface Reading {
  year: number;
  description?: Description;
}

/** The model year of a VIN, with what the patterns of that year say of it. */
export function readModelYear(vin: string, prefix: Prefix, thisYear: number): Reading | undefined {
  const { isInUse, describe } = vpic();
  const [likely, other] = candidateYears(vin, prefix, thisYear);
  if (likely === undefined) return undefined;
  const first = { year: likely, description: describe(vin, prefix, likely) };
  if (first.description || other === undefined) return first;

  // Old patterns are loose, so a light vehicle that the data lacks would often pass for one 30 years apart.
  const isPossible = isInUse(prefix, likely);
  if (isPossible && prefix.positionSeven === 'binding') return first;
  const description = describe(vin, prefix, other);
  return description || (!isPossible && isInUse(prefix, other)) ? { year: other, description } : first;
}
