import type { CalendarDay } from '../basics/calendar-day.ts';
import type { DistanceUnit } from '../basics/distance.ts';
import { capitalized } from '../sync/field-labels.ts';
import { isEstimated, odometerIn } from '../vehicles/odometer.ts';
import {
  datePrecision,
  estimateDay,
  estimateOdometer,
  formatRecordDate,
  formatRecordMileage,
  type EstimateMarks,
  type KnownPast,
  type OverrideMark,
} from './estimates.ts';

/** When a service was done, as a record stores it. */
export interface ServiceMoment extends Required<EstimateMarks> {
  date: CalendarDay;
  odometer: number;
  odometerUnit: DistanceUnit;
}

/** What the owner can say of that, with the odometer in the vehicle's unit. */
export interface Remembered {
  /** The first of the month when `isMonthOnly`. */
  date: CalendarDay | null;
  isMonthOnly: boolean;
  odometer: number | null;
}

/** "Mar 3, 2026 · 93,040 mi" or "About Mar 2026 · about 93,000 mi". */
export function describeMoment(moment: ServiceMoment & OverrideMark, unit: DistanceUnit): string {
  return `${capitalized(formatRecordDate(moment))} · ${formatRecordMileage(moment, unit)}`;
}

/** A record without its estimates. */
export function rememberedOf(moment: ServiceMoment, unit: DistanceUnit): Remembered {
  const precision = datePrecision(moment);
  return {
    date: precision === 'estimate' ? null : moment.date,
    isMonthOnly: precision === 'month',
    odometer: isEstimated(moment) ? null : odometerIn(unit, moment),
  };
}

/** The day of a record that has only a rough time, such as "about a year ago". */
export function roughDayOf(moment: ServiceMoment): CalendarDay | undefined {
  return datePrecision(moment) === 'estimate' && isEstimated(moment) ? moment.date : undefined;
}

/** Estimates what the owner left out. A rough day stands unless the odometer points earlier. Null with nothing to go by. */
export function completeMoment(given: Remembered, past: KnownPast, roughDay?: CalendarDay): ServiceMoment | null {
  const byOdometer = given.odometer === null ? undefined : estimateDay(given.odometer, past);
  const date = given.date ?? [roughDay, byOdometer].sort()[0];
  if (date === undefined) return null;
  const odometer = given.odometer ?? estimateOdometer(date, past);
  return {
    date,
    estimatedDate: given.date === null ? date : null,
    monthOnlyDate: given.isMonthOnly ? given.date : null,
    odometer,
    odometerUnit: past.unit,
    estimatedOdometer: given.odometer === null ? odometer : null,
  };
}

/** A saved record after an edit. It keeps its estimates while what they came from is unchanged, and an exact figure its unit. */
export function revisedMoment(saved: ServiceMoment, given: Remembered, past: KnownPast): ServiceMoment | null {
  const { date, estimatedDate, monthOnlyDate, odometer, odometerUnit, estimatedOdometer } = saved;
  const figure = { odometer, odometerUnit, estimatedOdometer };
  const before = rememberedOf(saved, past.unit);
  const isSameFigure = given.odometer === before.odometer;
  if (isSameFigure && given.date === before.date && given.isMonthOnly === before.isMonthOnly) {
    return { date, estimatedDate, monthOnlyDate, ...figure };
  }
  const moment = completeMoment(given, past, roughDayOf(saved));
  return moment && isSameFigure && given.odometer !== null ? { ...moment, ...figure } : moment;
}
