import { z } from 'zod';

export const distanceUnitSchema = z.enum(['mi', 'km']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

export const KM_PER_MILE = 1.609344;

/** To the nearest whole unit, as an odometer shows it. */
export function convertDistance(value: number, from: DistanceUnit, to: DistanceUnit): number {
  if (from === to) return value;
  return Math.round(to === 'km' ? value * KM_PER_MILE : value / KM_PER_MILE);
}

/** A whole number with commas. `Intl` would do it, but takes a twentieth of the app's start to load. */
export function formatCount(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatMileage(value: number, unit: DistanceUnit): string {
  return `${formatCount(value)} ${unit}`;
}
