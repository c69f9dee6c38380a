import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { currentOdometer, overridesFor, typedOdometerSchema } from './odometer.ts';

const entry = (id, odometer, more = {}) => ({ id, odometer, odometerUnit: 'mi', date: '2026-03-01', ...more });
const miles = (...entries) => currentOdometer(entries, 'mi').value;

describe('the odometer', () => {
  const first = entry('first', 29_700);

  it('follows a higher record, and its correction', () => {
    expect(miles(first, entry('record', 301_000))).toBe(301_000);
    expect(miles(first, entry('record', 30_100))).toBe(30_100);
  });

  it('stays for an old receipt', () => {
    expect(miles(first, entry('receipt', 20_000))).toBe(29_700);
  });

  it('takes a confirmed lower reading, and then a record above that', () => {
    const before = [first, entry('record', 30_100)];
    const lower = entry('lower', 30_000, { overrides: overridesFor(30_000, 'mi', before) });
    expect(lower.overrides).toEqual([{ id: 'record', odometer: 30_100 }]);
    expect(miles(...before, lower)).toBe(30_000);
    expect(miles(...before, lower, entry('later', 30_050))).toBe(30_050);
  });

  it('counts an overridden record again once its figure is changed', () => {
    const lower = entry('lower', 30_000, { overrides: [{ id: 'record', odometer: 301_000 }] });
    expect(miles(lower, entry('record', 30_100))).toBe(30_100);
  });

  it('compares entries in different units', () => {
    expect(currentOdometer([entry('a', 10_000), entry('b', 15_000, { odometerUnit: 'km' })], 'km').value).toBe(16_093);
  });

  it('is any confirmed reading, in whatever order the entries arrive', () => {
    const entries = fc
      .array(fc.record({ odometer: fc.nat(20), odometerUnit: fc.constantFrom('mi', 'km') }))
      .map((figures) => figures.map((figure, index) => entry(`e${index}`, 0, figure)));
    fc.assert(
      fc.property(entries, fc.nat(20), fc.nat(), (earlier, value, place) => {
        const reading = entry('new', value, { overrides: overridesFor(value, 'mi', earlier) });
        expect(miles(...earlier.toSpliced(place % (earlier.length + 1), 0, reading))).toBe(value);
      }),
      { seed: 3 },
    );
  });
});

describe('a new figure', () => {
  it.each([
    ['29,700', 29_700],
    ['29.700', 29_700],
    ['29700.6', 29_700],
    ['0', 0],
    ['999999', 999_999],
  ])('typed as %s is %i', (text, value) => expect(typedOdometerSchema.parse(text)).toBe(value));

  it.each(['1000000', '-5', '29k', '1e5'])('typed as %s is refused with the range', (text) => {
    expect(typedOdometerSchema.safeParse(text).error.issues[0].message).toBe('Enter a number from 0 to 999,999.');
  });
});
