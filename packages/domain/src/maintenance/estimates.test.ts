import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../basics/calendar-day.ts';
import { currentOdometer } from '../vehicles/odometer.ts';
import { estimateDay, estimateOdometer, formatRecordDate, formatRecordMileage } from './estimates.ts';

const entry = (date, odometer, odometerUnit = 'mi') => ({ id: date, date, odometer, odometerUnit });
const pastOf = (...entries) => ({ entries, unit: 'mi', modelYear: 2016 });
const usedCar = pastOf(entry('2027-01-10', 96_000));
const tracked = pastOf(entry('2026-01-01', 10_000), entry('2026-04-11', 14_000));

it.each([
  ['between two readings', '2026-01-26', tracked, 11_000],
  ['on the day of a reading', '2026-01-01', tracked, 10_000],
  ['after the last reading', '2026-09-01', tracked, 14_000],
  ['before the first, at the usual pace', '2026-10-10', usedCar, 92_700],
  ['before the first, at its own faster pace', '2026-10-10', pastOf(entry('2027-01-10', 250_000)), 244_200],
  ['long before the first', '2016-01-01', usedCar, 0],
])('estimates the odometer %s', (_name, day, past, figure) => expect(estimateOdometer(day, past)).toBe(figure));

it.each([
  ['between two readings', 11_000, tracked, '2026-01-26'],
  ['above the last reading', 15_000, tracked, '2026-04-11'],
  ['below the first, at its own slower pace', 93_000, usedCar, '2026-09-06'],
  ['of a car that is hardly driven', 0, pastOf(entry('2027-01-10', 1)), '2016-01-01'],
])('estimates the day %s', (_name, figure, past, day) => expect(estimateDay(figure, past)).toBe(day));

it('never estimates past the odometer or the latest entry, whatever typos the entries hold', () => {
  const day = fc.nat(4_000).map((days) => addDays('2016-01-01', days));
  const entries = fc.array(fc.tuple(day, fc.nat(200_000), fc.constantFrom('mi', 'km')), { minLength: 1 });
  const property = fc.property(entries, day, fc.nat(200_000), (given, asked, figure) => {
    const past = pastOf(...given.map((values) => entry(...values)));
    const estimate = estimateOdometer(asked, past);
    expect(Number.isInteger(estimate) && estimate >= 0).toBe(true);
    expect(estimate).toBeLessThanOrEqual(currentOdometer(past.entries, 'mi').value);
    expect(past.entries.some(({ date }) => date >= estimateDay(figure, past))).toBe(true);
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});

it('says "about" of an estimate, until the value is typed over', () => {
  const record = { ...entry('2026-03-01', 93_000), estimatedOdometer: 93_000, estimatedDate: '2026-03-01' };
  expect([formatRecordDate(record), formatRecordMileage(record, 'mi')]).toEqual(['about Mar 2026', 'about 93,000 mi']);
  expect(currentOdometer([record], 'mi').value).toBe(0);
  const corrected = { ...record, date: '2026-03-04', odometer: 93_040 };
  expect([formatRecordDate(corrected), formatRecordMileage(corrected, 'mi')]).toEqual(['Mar 4, 2026', '93,040 mi']);
  expect(formatRecordDate({ date: '2026-03-01', monthOnlyDate: '2026-03-01' })).toBe('Mar 2026');
});
