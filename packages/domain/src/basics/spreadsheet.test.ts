import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { withoutExponent } from './spreadsheet.ts';

it.each([
  ['1.0000E+04', 0, '10000'],
  ['1,200000e+01', 0, '12'],
  ['4.1237e4', 0, '41237'],
  ['0.00E+00', 0, '0'],
  ['2E+00', 0, '2'],
  ['-7.113010E+01', 3, '-71.1301'],
  ['5.25E-02', 3, '0.0525'],
  ['4.12E+04', 0, null],
  ['1E+04', 0, null],
  ['4.24E+01', 3, null],
  ['1E5', 0, '1E5'],
  ['12.50', 0, '12.50'],
])('reads %s, to %d decimals, as %s', (text, decimals, expected) => {
  expect(withoutExponent(text, decimals)).toBe(expected);
});

it('gives a whole number back exactly or not at all, however many digits were saved', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9_999_999_999 }), fc.nat(14), (number, saved) => {
      const isWhole = Number(number.toExponential(saved).split('e')[1]) <= saved;
      expect(withoutExponent(number.toExponential(saved))).toBe(isWhole ? String(number) : null);
    }),
    { seed: 10 },
  );
});
