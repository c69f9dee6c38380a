import { openingPeriods, wallClock, weekOf } from '@companion/domain';
import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, it } from 'vitest';
import { zoneClock } from './zone-clock.ts';

const today = new Date('2027-01-06T12:00:00Z');
const zone = fc.constantFrom(
  ...['New_York', 'Chicago', 'Phoenix', 'Denver', 'Adak', 'Puerto_Rico'].map((city) => `America/${city}`),
  'Pacific/Guam',
  'Pacific/Pago_Pago',
);

it("gives a year's clock changes, and none for Arizona", () => {
  expect(zoneClock('America/Denver', today).offsets.slice(1)).toEqual([
    { from: '2027-03-14T09:00:00Z', minutesEast: -360, label: 'MDT' },
    { from: '2027-11-07T08:00:00Z', minutesEast: -420, label: 'MST' },
  ]);
  expect(zoneClock('America/Phoenix', today).offsets).toMatchObject([{ minutesEast: -420, label: 'MST' }]);
});

it('lets a phone agree with the time zone database for a year', () => {
  const hours = weekOf(() => [{ opens: '07:30', closes: '18:00' }]);
  const aroundChanges = fc.constantFrom(66, 67, 68, 304, 305, 306);
  return fc.assert(
    fc.property(zone, fc.oneof(aroundChanges, fc.integer({ min: 0, max: 395 })), (timeZone, daysLater) => {
      const day = Temporal.PlainDate.from('2027-01-06').add({ days: daysLater });
      const at = (plainTime) => new Date(day.toZonedDateTime({ timeZone, plainTime }).epochMilliseconds);
      const clock = zoneClock(timeZone, today);
      expect(openingPeriods({ hours, clock }, day.toString(), 1)).toEqual([
        { opensAt: at('07:30'), closesAt: at('18:00') },
      ]);
      expect(wallClock(clock, at('23:45')).format('YYYY-MM-DD HH:mm')).toBe(`${day} 23:45`);
    }),
    { seed: 6, numRuns: 300 },
  );
});
