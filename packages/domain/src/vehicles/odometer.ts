import { z } from 'zod';
import { daysBetween, type CalendarDay } from '../basics/calendar-day.ts';
import { convertDistance, formatCount, type DistanceUnit } from '../basics/distance.ts';
import { readWholeDistance } from '../basics/typed-number.ts';

export const MAX_ODOMETER = 999_999;

const OUT_OF_RANGE = `Enter a number from 0 to ${formatCount(MAX_ODOMETER)}.`;

export const odometerSchema = z.int(OUT_OF_RANGE).min(0, OUT_OF_RANGE).max(MAX_ODOMETER, OUT_OF_RANGE);

/** For a form's field. */
export const typedOdometerSchema = z
  .string()
  .trim()
  .min(1, 'Enter the odometer reading.')
  .transform(readWholeDistance)
  .pipe(odometerSchema);

/** Naming the value too means that a figure corrected later counts again. */
export interface OdometerOverride {
  id: string;
  odometer: number;
}

/** An owner's reading, or the one in a maintenance record. */
export interface OdometerEntry {
  id: string;
  date: CalendarDay;
  odometer: number;
  odometerUnit: DistanceUnit;
  overrides?: readonly OdometerOverride[];
  estimatedOdometer?: number | null;
}

/** An estimate is no reading: it neither sets the odometer nor needs overriding. */
export function isEstimated(entry: Pick<OdometerEntry, 'odometer' | 'estimatedOdometer'>): boolean {
  return entry.odometer === entry.estimatedOdometer;
}

export function odometerIn(unit: DistanceUnit, entry: Pick<OdometerEntry, 'odometer' | 'odometerUnit'>): number {
  return convertDistance(entry.odometer, entry.odometerUnit, unit);
}

export interface CurrentOdometer {
  value: number;
  unit: DistanceUnit;
  /** When that value was read; null with no reading at all. */
  date: CalendarDay | null;
}

/** The highest entry that no lower reading overrides. The order of the entries never matters. */
export function currentOdometer(entries: readonly OdometerEntry[], unit: DistanceUnit): CurrentOdometer {
  const keyOf = ({ id, odometer }: OdometerOverride): string => `${id} ${odometer}`;
  const overridden = new Set(entries.flatMap((entry) => entry.overrides ?? []).map(keyOf));
  let current: CurrentOdometer = { value: 0, unit, date: null };
  for (const entry of entries) {
    const value = odometerIn(unit, entry);
    const leads = value > current.value || (value === current.value && entry.date > (current.date ?? ''));
    if (leads && !isEstimated(entry) && !overridden.has(keyOf(entry))) current = { value, unit, date: entry.date };
  }
  return current;
}

/** What a reading must override to become the odometer. */
export function overridesFor(value: number, unit: DistanceUnit, entries: readonly OdometerEntry[]): OdometerOverride[] {
  return entries.filter((entry) => odometerIn(unit, entry) > value).map(({ id, odometer }) => ({ id, odometer }));
}

const LIKELY_RISE_MILES = 1_000;
const LIKELY_MILES_PER_DAY = 200;

/** Whether a new figure, read on `day`, deserves a question. Both kinds are allowed once the owner confirms. */
export function odometerDoubt(current: CurrentOdometer, value: number, day: CalendarDay): 'lower' | 'leap' | null {
  if (value < current.value) return 'lower';
  if (current.date === null) return null;
  const days = Math.max(0, daysBetween(current.date, day));
  const likelyRise = convertDistance(LIKELY_RISE_MILES + LIKELY_MILES_PER_DAY * days, 'mi', current.unit);
  return value - current.value > likelyRise ? 'leap' : null;
}
