/** What may stand between the cells of a file that a spreadsheet saved. */
export const CSV_SEPARATORS = [',', ';', '\t', '|'];

export const DIGITS_LOST =
  'A spreadsheet has shortened it, so digits may be lost. Format the column as Number and save the file again.';

// A code such as 1E5 is left alone: a spreadsheet writes a fraction or a sign.
const WITH_EXPONENT = /^([-−]?)(\d)(?:[.,](\d{1,30})|(?=e[-+]))e([-+]?\d{1,2})$/i;

/**
 * Writes 4.1237E+04 out as 41237, and leaves other text as it is. A narrow column saves that number as 4.12E+04, so
 * this gives null unless the digits reach the units, and `decimals` places past them.
 */
export function withoutExponent(text: string, decimals = 0): string | null {
  const [, sign, first, rest = '', exponent] = WITH_EXPONENT.exec(text) ?? [];
  if (!first) return text;
  const places = rest.length - Number(exponent);
  if (places < decimals) return null;
  const digits = (first + rest).padStart(places + 1, '0');
  const point = digits.length - places;
  return `${sign}${digits.slice(0, point)}.${digits.slice(point)}`.replace(/\.?0*$/, '');
}
