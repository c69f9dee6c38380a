import { isOpenAt, kmBetween, weekOf } from '@companion/domain';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { DealerIndex } from './dealer-index.ts';
import { zoneClock } from './zone-clock.ts';

const between = (min, max) => fc.noBias(fc.integer({ min: min * 1e4, max: max * 1e4 })).map((value) => value / 1e4);
const position = fc.oneof(
  { weight: 8, arbitrary: fc.record({ lat: between(25, 49), lng: between(-125, -67) }) },
  { weight: 1, arbitrary: fc.record({ lat: between(-90, 90), lng: between(-180, 180) }) },
  { weight: 1, arbitrary: fc.record({ lat: between(50, 54), lng: fc.oneof(between(178, 180), between(-180, -178)) }) },
);
const daily = (opens, closes) => weekOf(() => [{ opens, closes }]);
const weeks = [null, daily('07:00', '18:00'), daily('08:30', '21:00')];
const zones = ['America/New_York', 'America/Phoenix', 'America/Los_Angeles', 'Pacific/Guam'];

const listings = (await fc.sample(position, { seed: 6, numRuns: 30_000 })).map((place, number) => ({
  ...place,
  id: String(number),
  hours: weeks[number % 3],
  timeZone: zones[number % 4],
  certifiedRepair: number % 7 === 0,
}));

it('agrees with a brute-force sort of 30,000 dealers, with every filter', { timeout: 60_000 }, () => {
  const index = new DealerIndex(listings);
  const now = fc.constantFrom(...['02:30', '09:00', '15:00'].map((time) => new Date(`2027-01-06T${time}Z`)));
  const filters = fc.record({ certified: fc.boolean(), openNow: fc.boolean(), limit: fc.constantFrom(1, 20, 100) });
  return fc.assert(
    fc.property(position, filters, now, (origin, query, now) => {
      const expected = listings
        .filter((dealer) => !query.certified || dealer.certifiedRepair)
        .filter(({ hours, timeZone }) => !query.openNow || isOpenAt({ hours, clock: zoneClock(timeZone, now) }, now))
        .map((dealer) => ({ id: dealer.id, km: kmBetween(origin, dealer) }))
        .sort((a, b) => a.km - b.km)
        .slice(0, query.limit);
      expect(index.nearest(origin, query, now).map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
    }),
    { seed: 6, numRuns: 60 },
  );
});

it('stops offering a dealer in the minute that it closes', () => {
  const index = new DealerIndex([{ id: 'a', lat: 33, lng: -112, hours: weeks[1], timeZone: 'America/Phoenix' }]);
  const openAt = (time) => index.nearest({ lat: 0, lng: 0 }, { openNow: true, limit: 5 }, new Date(time));
  expect(openAt('2027-01-06T17:59:59-07:00')).toHaveLength(1);
  expect(openAt('2027-01-06T18:00:00-07:00')).toEqual([]);
});
