import { formatMileage, KM_PER_MILE, type DistanceUnit } from '../basics/distance.ts';
import type { Coordinates } from '../basics/fields.ts';

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** A stranded driver gains nothing from an open dealer that is this much farther than the nearest one. */
const WORTHWHILE_DETOUR_KM = 100 * KM_PER_MILE;

/** As the crow flies. */
export function kmBetween(from: Coordinates, to: Coordinates): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2;
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  const haversine = northward + eastward * Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function nearestFirst<Place extends Coordinates>(origin: Coordinates, places: readonly Place[]): Place[] {
  return [...places].sort((a, b) => kmBetween(origin, a) - kmBetween(origin, b));
}

export function isWithinReach(origin: Coordinates, nearest: Coordinates, place: Coordinates): boolean {
  return kmBetween(origin, place) <= kmBetween(origin, nearest) + WORTHWHILE_DETOUR_KM;
}

/** "3.2 mi", and whole units from ten up. */
export function formatNearness(km: number, unit: DistanceUnit): string {
  const value = Math.max(0.1, unit === 'km' ? km : km / KM_PER_MILE);
  return value < 9.95 ? `${value.toFixed(1)} ${unit}` : formatMileage(Math.round(value), unit);
}
