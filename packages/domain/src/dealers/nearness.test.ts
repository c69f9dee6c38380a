import { expect, it } from 'vitest';
import { formatNearness, isWithinReach, kmBetween } from './nearness.ts';

it('measures along the globe, also across the date line', () => {
  expect(kmBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
  expect(kmBetween({ lat: 40.7128, lng: -74.006 }, { lat: 34.0522, lng: -118.2437 })).toBeCloseTo(3936, 0);
});

it.each([
  [0, 'mi', '0.1 mi'],
  [5.15, 'mi', '3.2 mi'],
  [5.16, 'km', '5.2 km'],
  [9.96, 'km', '10 km'],
  [3936, 'mi', '2,446 mi'],
] as const)('shows %d km in %s as %s', (km, unit, text) => {
  expect(formatNearness(km, unit)).toBe(text);
});

it('reaches 100 miles past the nearest dealer', () => {
  const north = (lat) => ({ lat, lng: 0 });
  expect(isWithinReach(north(0), north(3), north(4.4))).toBe(true);
  expect(isWithinReach(north(0), north(3), north(4.5))).toBe(false);
});
