import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOpenAt, wallClock, weekOf } from '../dealers/index.ts';
import { bookingStatusSchema, ONE_HOUR_RULE, SLOT_MS, slotStarts, statusRefusal } from './index.ts';

const knownUntil = '2028-01-01T00:00:00Z';
const arizona = { offsets: [{ from: '2027-01-01T00:00:00Z', minutesEast: -420, label: 'MST' }], knownUntil };
const newYork = {
  offsets: [
    { from: '2027-01-01T00:00:00Z', minutesEast: -300, label: 'EST' },
    { from: '2027-03-14T07:00:00Z', minutesEast: -240, label: 'EDT' },
    { from: '2027-11-07T06:00:00Z', minutesEast: -300, label: 'EST' },
  ],
  knownUntil,
};
const daily = (opens, closes, clock = arizona) => ({ clock, hours: weekOf(() => [{ opens, closes }]) });

test('a slot exactly 2 hours ahead is offered, and a moment later is not', () => {
  const first = (now) => slotStarts(daily('07:00', '18:00'), new Date(now))[0];
  expect(first('2027-01-06T15:00:00.000Z')).toBe('2027-01-06T17:00:00.000Z');
  expect(first('2027-01-06T15:00:00.001Z')).toBe('2027-01-06T18:00:00.000Z');
});

test.each([
  ['spring in New York', newYork, '2027-03-13', ['2027-03-13T14', '2027-03-14T13']],
  ['fall in New York', newYork, '2027-11-06', ['2027-11-06T13', '2027-11-07T14']],
  ['spring in Arizona', arizona, '2027-03-13', ['2027-03-13T16', '2027-03-14T16']],
])('9 AM stays 9 AM across %s', (_name, clock, day, hours) => {
  const slots = slotStarts(daily('09:00', '10:00', clock), new Date(`${day}T10:00:00Z`));
  expect(slots.slice(0, 2)).toEqual(hours.map((hour) => `${hour}:00:00.000Z`));
  expect(slots.map((slot) => wallClock(clock, new Date(slot)).hour())).toEqual(Array(28).fill(9));
});

test('a dealer with no hours has no slots', () => {
  expect(slotStarts({ clock: arizona, hours: null }, new Date('2027-01-06'))).toEqual([]);
});

test('whatever the hours, slots are in order, never overlap, and lie wholly within them', () => {
  const time = fc.nat(95).map((quarter) => new Date(quarter * 900_000).toISOString().slice(11, 16));
  const moment = fc.date({ min: new Date('2027-02-20'), max: new Date('2027-11-20'), noInvalidDate: true });
  fc.assert(
    fc.property(time, time, moment, (opens, closes, now) => {
      const dealer = daily(opens, closes, newYork);
      const starts = slotStarts(dealer, now).map(Date.parse);
      const isSound = (start, at) =>
        start >= (starts[at - 1] ?? now.getTime() + SLOT_MS) + SLOT_MS &&
        [start, start + SLOT_MS - 1].every((instant) => isOpenAt(dealer, new Date(instant)));
      expect(starts.every(isSound)).toBe(true);
    }),
    { seed: 7, numRuns: 40 },
  );
});

const slotStart = '2027-01-06T17:00:00.000Z';
const refusalAt = (now, status, next) => statusRefusal({ status, slotStart }, next, new Date(now));

test('a booking can be cancelled exactly 1 hour before, and not a moment later', () => {
  expect(refusalAt('2027-01-06T16:00:00.000Z', 'confirmed', 'cancelled')).toBeNull();
  expect(refusalAt('2027-01-06T16:00:00.001Z', 'confirmed', 'cancelled')).toBe(ONE_HOUR_RULE);
});

test.each([
  [
    '2027-01-05',
    'requested confirmed, requested declined, requested cancelled, confirmed declined, confirmed cancelled',
  ],
  [slotStart, 'requested confirmed, requested declined, confirmed declined, confirmed completed'],
])('at %s the only changes are: %s', (now, changes) => {
  const { options } = bookingStatusSchema;
  const allowed = options.flatMap((from) =>
    options.filter((to) => to !== from && !refusalAt(now, from, to)).map((to) => `${from} ${to}`),
  );
  expect(allowed.join(', ')).toBe(changes);
});
