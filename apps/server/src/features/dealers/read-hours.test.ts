import { describeShifts } from '@companion/domain';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { joinHours, readDayHours } from './read-hours.ts';

const read = (text) =>
  readDayHours(text)
    .map(({ opens, closes }) => `${opens}-${closes}`)
    .join(' ');

it.each([
  ['8:30 AM - 6:00 PM', '08:30-18:00'],
  ['8:30\u202fAM–6\u00a0PM', '08:30-18:00'],
  ['8.30 a.m. to 6 p.m.', '08:30-18:00'],
  ['8:30:00 AM-6:00:00 PM', '08:30-18:00'],
  ['0830-1800', '08:30-18:00'],
  ['7:00-21:00', '07:00-21:00'],
  ['8-5', '08:00-17:00'],
  ['08:00-5:00', '08:00-17:00'],
  ['8-5pm', '08:00-17:00'],
  ['9:00-12:00', '09:00-12:00'],
  ['noon - midnight', '12:00-00:00'],
  ['1pm-5pm, 8am-12pm', '08:00-12:00 13:00-17:00'],
  ['7 AM - 2 AM', '07:00-02:00'],
  ['22:00-06:00', '22:00-06:00'],
  ['00:00-24:00', '00:00-00:00'],
  ['Open 24 hours', '00:00-00:00'],
  ['CLOSED', ''],
  ['', ''],
])('reads %j', (text, shifts) => {
  expect(read(text)).toBe(shifts);
});

it.each([
  ['8-9', 'morning or afternoon'],
  ['1:00-5:00', 'morning or afternoon'],
  ['8-9 PM', 'morning or afternoon'],
  ['08:00-06:00', 'does not close after it opens'],
  ['8 AM - 6 AM', 'does not close after it opens'],
  ['00:00-00:00', 'Closed or 24 hours'],
  ['8:30 AM', 'Write hours such as'],
  ['8:00-25:00', 'Write hours such as'],
  ['14 PM - 6 PM', 'Write hours such as'],
  ['By appointment', 'Write hours such as'],
])('refuses %j', (text, cause) => {
  expect(() => readDayHours(text)).toThrow(cause);
});

it.each([
  ['8:30 AM', '6:00 PM', '08:30-18:00'],
  ['Closed', 'Closed', ''],
  ['Closed', '', ''],
  ['24 hours', '', '00:00-00:00'],
])('reads the two columns %j and %j', (opens, closes, shifts) => {
  expect(read(joinHours(opens, closes))).toBe(shifts);
});

it('reads back any day shift as the app shows it, and in 24-hour form', () => {
  const time = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);
  const minutes = fc.uniqueArray(fc.integer({ min: 0, max: 1439 }), { minLength: 2, maxLength: 2 });
  return fc.assert(
    fc.property(minutes, (pair) => {
      const shift = { opens: time(Math.min(...pair)), closes: time(Math.max(...pair)) };
      expect(readDayHours(describeShifts([shift])[0])).toEqual([shift]);
      // 10:00-11:00 could end at night.
      fc.pre(shift.opens < '10' || shift.closes >= '12');
      expect(readDayHours(`${shift.opens}-${shift.closes}`)).toEqual([shift]);
    }),
    { seed: 6, numRuns: 500 },
  );
});
