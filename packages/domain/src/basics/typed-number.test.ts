import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCents, readCents } from './typed-number.ts';

it.each([
  ['15,65', 1565],
  ['15.65', 1565],
  ['$1,200.50', 120050],
  ['1 200,50', 120050],
  ['1.018,00 €', 101800],
  ['1,200', 120000],
  ['.5', 50],
  ['0', 0],
])('reads %s as %i cents', (text, cents) => expect(readCents(text)).toBe(cents));

it.each(['', '$', 'free', '-3', '1,2,3', '1,200,50', '0.125', '12.3456'])('reads %j as no amount', (text) => {
  expect(readCents(text)).toBeNull();
});

it('reads back any amount as the app and as Europeans write it', () => {
  fc.assert(
    fc.property(fc.nat(99_999_999), fc.constantFrom('de-DE', 'fr-FR', 'de-CH'), (cents, locale) => {
      expect(readCents(formatCents(cents))).toBe(cents);
      expect(readCents((cents / 100).toLocaleString(locale))).toBe(cents);
    }),
    { seed: 4 },
  );
});
