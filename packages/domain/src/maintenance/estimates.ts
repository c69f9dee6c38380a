import { addDays, daysBetween, formatDay, formatMonth, type CalendarDay } from '../basics/calendar-day.ts';
import { convertDistance, formatMileage, type DistanceUnit } from '../basics/distance.ts';
import { isEstimated, odometerIn, type OdometerEntry } from '../vehicles/odometer.ts';

export const USUAL_MILES_PER_DAY = 35;

const ESTIMATE_STEP = 100;

/** A record says which of its values the app made up by naming them, so a value that is typed over counts as exact. */
export interface EstimateMarks {
  estimatedOdometer?: number | null;
  estimatedDate?: CalendarDay | null;
  /** The first of the month that the owner gave. */
  monthOnlyDate?: CalendarDay | null;
}

type MarkedEntry = Omit<OdometerEntry, 'id'> & EstimateMarks;

export function datePrecision(record: Pick<MarkedEntry, 'date'> & EstimateMarks): 'day' | 'month' | 'estimate' {
  if (record.date === record.estimatedDate) return 'estimate';
  return record.date === record.monthOnlyDate ? 'month' : 'day';
}

/** "Mar 3, 2026", "Mar 2026" or "about Mar 2026". */
export function formatRecordDate(record: Pick<MarkedEntry, 'date'> & EstimateMarks): string {
  const precision = datePrecision(record);
  if (precision === 'day') return formatDay(record.date);
  return `${precision === 'estimate' ? 'about ' : ''}${formatMonth(record.date)}`;
}

export interface OverrideMark {
  /** A reading overrides the record's figure, or the owner has set it aside. */
  isOverridden?: boolean;
}

/** "93,040 mi", "about 93,000 mi" or "930,400 mi, not counted". */
export function formatRecordMileage(record: Omit<MarkedEntry, 'date'> & OverrideMark, unit: DistanceUnit): string {
  const mileage = formatMileage(odometerIn(unit, record), unit);
  if (isEstimated(record)) return `about ${mileage}`;
  return record.isOverridden ? `${mileage}, not counted` : mileage;
}

/** What an estimate goes by: entries whose day and figure are both exact, and that no reading overrides. */
export interface KnownPast {
  entries: readonly Omit<OdometerEntry, 'id'>[];
  unit: DistanceUnit;
  modelYear: number;
}

interface Point {
  date: CalendarDay;
  figure: number;
}

/** Lowest first, then earliest. */
function pointsOf({ entries, unit }: KnownPast): Point[] {
  const points = entries.map((entry) => ({ date: entry.date, figure: odometerIn(unit, entry) }));
  return points.sort((a, b) => a.figure - b.figure || a.date.localeCompare(b.date));
}

/** The vehicle's own average up to a point, and that of a usual one. */
function pacesUpTo({ date, figure }: Point, { unit, modelYear }: KnownPast): number[] {
  const usual = convertDistance(USUAL_MILES_PER_DAY, 'mi', unit);
  const age = daysBetween(`${modelYear}-01-01`, date);
  return age > 0 && figure > 0 ? [usual, figure / age] : [usual];
}

/** What the odometer showed on a day. It leans low, which makes the next service due earlier, and passes no reading. */
export function estimateOdometer(day: CalendarDay, past: KnownPast): number {
  const points = pointsOf(past);
  const before = points.filter(({ date }) => date <= day).at(-1);
  const after = points.find(({ date }) => date > day);
  if (!after) return before?.figure ?? 0;
  const floor = Math.min(before?.figure ?? 0, after.figure);
  const pace = before
    ? (after.figure - floor) / daysBetween(before.date, after.date)
    : Math.max(...pacesUpTo(after, past));
  const figure = after.figure - pace * daysBetween(day, after.date);
  return Math.max(floor, Math.floor(figure / ESTIMATE_STEP) * ESTIMATE_STEP);
}

/** When the odometer showed a figure. It leans early, and is never after the latest entry. */
export function estimateDay(figure: number, past: KnownPast): CalendarDay {
  // A model year's first vehicles are sold in the year before.
  const earliest = `${past.modelYear - 1}-07-01`;
  const points = pointsOf(past);
  const before = points.filter((point) => point.figure < figure).at(-1);
  const after = points.find((point) => point.figure >= figure);
  if (!after) return before?.date ?? earliest;
  const pace = before
    ? (after.figure - before.figure) / Math.max(0, daysBetween(before.date, after.date))
    : Math.min(...pacesUpTo(after, past));
  const daysBack = Math.min(Math.ceil((after.figure - figure) / pace), daysBetween(earliest, after.date));
  return addDays(after.date, -Math.max(0, daysBack));
}
