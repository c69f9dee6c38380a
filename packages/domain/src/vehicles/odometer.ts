import { z } from 'zod';
import { addMonths, type CalendarDay } from '../basics/calendar-day.ts';
import { convertDistance, formatCount, type DistanceUnit } from '../basics/distance.ts';
import { readWholeDistance } from '../basics/typed-number.ts';
import type { EstimateMarks } from '../maintenance/estimates.ts';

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
export interface OdometerEntry extends EstimateMarks {
  id: string;
  date: CalendarDay;
  odometer: number;
  odometerUnit: DistanceUnit;
  overrides?: readonly OdometerOverride[];
}

/** An estimate is no reading: it neither sets the odometer nor needs overriding. */
export function isEstimated(entry: Pick<OdometerEntry, 'odometer' | 'estimatedOdometer'>): boolean {
  return entry.odometer === entry.estimatedOdometer;
}

export function odometerIn(unit: DistanceUnit, entry: Pick<OdometerEntry, 'odometer' | 'odometerUnit'>): number {
  return convertDistance(entry.odometer, entry.odometerUnit, unit);
}

export interface CurrentOdometer extends Omit<EstimateMarks, 'estimatedOdometer'> {
  value: number;
  unit: DistanceUnit;
  /** When that value was read; null with no reading at all. */
  date: CalendarDay | null;
}

/** Those that are no estimate, and that no reading overrides. */
export function countingEntries<Entry extends OdometerEntry>(entries: readonly Entry[]): Entry[] {
  const keyOf = ({ id, odometer }: OdometerOverride): string => `${id} ${odometer}`;
  const overridden = new Set(entries.flatMap((entry) => entry.overrides ?? []).map(keyOf));
  return entries.filter((entry) => !isEstimated(entry) && !overridden.has(keyOf(entry)));
}

/** The highest entry that no lower reading overrides. The order of the entries never matters. */
export function currentOdometer(entries: readonly OdometerEntry[], unit: DistanceUnit): CurrentOdometer {
  let current: CurrentOdometer = { value: 0, unit, date: null };
  for (const entry of countingEntries(entries)) {
    const value = odometerIn(unit, entry);
    const leads = value > current.value || (value === current.value && entry.date > (current.date ?? ''));
    if (!leads) continue;
    const { date, estimatedDate, monthOnlyDate } = entry;
    current = { value, unit, date, ...(estimatedDate && { estimatedDate }), ...(monthOnlyDate && { monthOnlyDate }) };
  }
  return current;
}

export function isReadingStale({ date }: CurrentOdometer, today: CalendarDay): boolean {
  return date === null || addMonths(date, 1) < today;
}

/** What a reading must override to become the odometer. */
export function overridesFor(value: number, unit: DistanceUnit, entries: readonly OdometerEntry[]): OdometerOverride[] {
  return entries.filter((entry) => odometerIn(unit, entry) > value).map(({ id, odometer }) => ({ id, odometer }));
}
