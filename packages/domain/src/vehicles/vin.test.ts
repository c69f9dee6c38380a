import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isValidVin, readScannedVin, readTypedVin, vinGroups, vinSchema, withCheckDigit } from './vin.ts';

const JEEP = '1C4RJFBGXGC300123';
const vinCharacter = fc.constantFrom(...'ABCDEFGHJKLMNPRSTUVWXYZ0123456789');
const anyVin = fc.string({ unit: vinCharacter, minLength: 17, maxLength: 17 }).map(withCheckDigit);

describe('a typed VIN', () => {
  it.each([' 1c4rjfbgxgc300123 ', '1C4-RJFBGX-GC300123', '1C4 RJFBG XGC 300123\n', '1C4–RJFBGX–GC300123'])(
    'reads %j',
    (text) => expect(readTypedVin(text)).toEqual({ vin: JEEP }),
  );

  it('offers zeros for the letter O, without applying them', () => {
    expect(readTypedVin('1C4RJFBGXGC3OO123')).toEqual({
      fault: 'letter',
      message: 'A VIN has no letter O.',
      suggestion: JEEP,
    });
  });

  it('offers nothing when the corrected reading is no VIN either', () => {
    expect(readTypedVin('1C4RJFBG1GC3OO123')).toEqual({ fault: 'letter', message: 'A VIN has no letter O.' });
  });

  it.each([
    ['1C4RJFBG1GC300123', 'checkDigit'],
    ['1C4RJFBGXGC30012', 'short'],
    ['1C4RJFBGXGC3001234', 'long'],
    ['1C4RJFBGXGC30012*', 'character'],
    ['1D7RB1GP5Bſ500100', 'character'],
  ])('refuses %s as %s', (text, fault) => {
    expect(readTypedVin(text).fault).toBe(fault);
    expect(vinSchema.safeParse(text).success).toBe(false);
  });

  it('reads any VIN back from its groups, in lower case', () => {
    fc.assert(
      fc.property(anyVin, (vin) => vinSchema.parse(vinGroups(vin).join(' ').toLowerCase()) === vin),
      { seed: 1 },
    );
  });

  it('catches any one wrong digit', () => {
    const wrongDigit = (vin, at, step) => vin.slice(0, at) + ((Number(vin[at]) + step) % 10) + vin.slice(at + 1);
    fc.assert(
      fc.property(fc.integer({ min: 11, max: 16 }), fc.integer({ min: 1, max: 9 }), (at, step) => {
        return !isValidVin(wrongDigit(JEEP, at, step));
      }),
      { seed: 2 },
    );
  });
});

describe('a scanned barcode', () => {
  it.each([JEEP, ` ${JEEP.toLowerCase()} `, `I${JEEP}`, `${JEEP}3`, `I${JEEP}L`, `${JEEP},2016,WKJP74,03,16`])(
    'gives the VIN in %j',
    (text) => expect(readScannedVin(text)).toBe(JEEP),
  );

  it.each(['E00397409', `${JEEP}4`, `00${JEEP}`, `${JEEP}2016WKJP74`, '1C4RJFBG1GC300123', ''])(
    'gives nothing for %j',
    (text) => expect(readScannedVin(text)).toBeNull(),
  );
});
