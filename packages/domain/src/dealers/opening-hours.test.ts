import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { weekOf } from './dealer.ts';
import { describeShifts, isOpenAt, openingPeriods, openingStatus } from './opening-hours.ts';

const knownUntil = '2028-01-01T00:00:00Z';
const denver = {
  knownUntil,
  offsets: [
    { from: '2027-01-01T00:00:00Z', minutesEast: -420, label: 'MST' },
    { from: '2027-03-14T09:00:00Z', minutesEast: -360, label: 'MDT' },
    { from: '2027-11-07T08:00:00Z', minutesEast: -420, label: 'MST' },
  ],
};
const arizona = { knownUntil, offsets: denver.offsets.slice(0, 1) };

const shift = (text) => ({ opens: text.slice(0, 5), closes: text.slice(6) });
const on = (days, ...shifts) => weekOf((day) => (days.test(day) ? shifts.map(shift) : []));
const weekdays = on(/^[mtwf]/, '07:00-18:00');
const statusAt = (instant, hours = weekdays, clock = denver) => openingStatus({ hours, clock }, new Date(instant));

beforeEach(() => void vi.stubEnv('TZ', 'America/Denver'));
afterEach(() => void vi.unstubAllEnvs());

describe('the opening status', () => {
  it.each([
    ['2027-01-06T06:59:59-07:00', 'closed', 'Opens today 7 AM'],
    ['2027-01-06T07:00:00-07:00', 'open', 'Open until 6 PM'],
    ['2027-01-06T17:00:00-07:00', 'closingSoon', 'Closes soon, at 6 PM'],
    ['2027-01-06T18:00:00-07:00', 'closed', 'Opens Thursday 7 AM'],
    ['2027-01-09T12:00:00-07:00', 'closed', 'Opens Monday 7 AM'],
    ['2027-03-13T12:00:00-07:00', 'closed', 'Opens Monday 7 AM'],
    ['2027-03-15T07:00:00-06:00', 'open', 'Open until 6 PM'],
    ['2027-11-08T06:30:00-07:00', 'closed', 'Opens today 7 AM'],
  ])('at %s is %s: %s', (instant, state, text) => {
    expect(statusAt(instant)).toEqual({ state, text });
  });

  it("names the zone only while the phone's clock differs, as Arizona's does in summer", () => {
    expect(statusAt('2027-01-06T12:00:00-07:00', weekdays, arizona).text).toBe('Open until 6 PM');
    expect(statusAt('2027-07-07T12:00:00-07:00', weekdays, arizona).text).toBe('Open until 6 PM MST');
    expect(statusAt('2027-07-07T07:30:00-06:00', weekdays, arizona).text).toBe('Opens today 7 AM MST');
  });

  it.each([[null], [on(/none/)]])('does not count missing or always-closed hours as open', (hours) => {
    expect(statusAt('2027-01-06T12:00:00-07:00', hours)).toEqual({ state: 'unknown', text: 'Hours not listed' });
    expect(isOpenAt({ hours, clock: denver }, new Date('2027-01-06T12:00:00-07:00'))).toBe(false);
  });

  it.each([
    ['a lunch break', on(/./, '08:00-12:00', '13:30-17:00'), '2027-01-06T12:15', 'Opens today 1:30 PM'],
    ['a night shift', on(/tue/, '18:00-03:00'), '2027-01-06T01:00', 'Open until 3 AM'],
    ['one day a week', on(/wed/, '08:00-12:00'), '2027-01-06T13:00', 'Opens next Wednesday 8 AM'],
    ['whole weekdays', on(/^[mtwf]/, '00:00-00:00'), '2027-01-06T23:30', 'Open until Saturday 12 AM'],
    ['never closing', on(/./, '00:00-00:00'), '2027-01-06T23:30', 'Open 24 hours'],
  ])('understands %s', (_case, hours, time, text) => {
    expect(statusAt(`${time}:00-07:00`, hours).text).toBe(text);
  });

  it('claims nothing once the saved clock has run out', () => {
    expect(statusAt('2028-01-05T12:00:00-07:00')).toEqual({ state: 'unknown', text: 'Call to check the hours' });
  });

  it('agrees with the open-now filter', () => {
    const time = fc.constantFrom('00:00', '01:30', '02:30', '07:00', '18:00');
    const day = fc.array(fc.record({ opens: time, closes: time }), { maxLength: 1 });
    const instant = fc.integer({ min: 0, max: 400 }).map((step) => new Date(Date.UTC(2027, 2, 10, 0, step * 30)));
    return fc.assert(
      fc.property(fc.array(day, { minLength: 7, maxLength: 7 }), instant, (days, now) => {
        const left = [...days];
        const dealer = { hours: weekOf(() => left.pop()), clock: denver };
        expect(isOpenAt(dealer, now)).toBe(['open', 'closingSoon'].includes(openingStatus(dealer, now).state));
      }),
      { seed: 6 },
    );
  });
});

describe('opening periods', () => {
  const periods = (hours, clock, day, days) =>
    openingPeriods({ hours, clock }, day, days).map(({ opensAt, closesAt }) =>
      [opensAt, closesAt].map((instant) => instant.toISOString().slice(5, 16)).join(' '),
    );

  it('move with daylight saving, except in Arizona', () => {
    expect(periods(weekdays, denver, '2027-03-12', 4)).toEqual(['03-12T14:00 03-13T01:00', '03-15T13:00 03-16T00:00']);
    expect(periods(weekdays, arizona, '2027-03-12', 4)).toEqual(['03-12T14:00 03-13T01:00', '03-15T14:00 03-16T01:00']);
  });

  it('start when the clock first reaches a time that is skipped or repeated', () => {
    expect(periods(on(/sun/, '02:30-05:00'), denver, '2027-03-14', 1)).toEqual(['03-14T09:00 03-14T11:00']);
    expect(periods(on(/sun/, '01:30-05:00'), denver, '2027-11-07', 1)).toEqual(['11-07T07:30 11-07T12:00']);
  });
});

it("describes a day's shifts", () => {
  expect(describeShifts([])).toEqual(['Closed']);
  expect(describeShifts([shift('00:00-00:00')])).toEqual(['Open 24 hours']);
  expect(describeShifts(['08:30-12:00', '13:00-00:00'].map(shift))).toEqual(['8:30 AM – 12 PM', '1 PM – 12 AM']);
});
