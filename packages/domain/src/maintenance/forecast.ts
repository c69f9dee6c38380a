import { addDays, daysBetween, type CalendarDay } from '../basics/calendar-day.ts';
import { MAX_ODOMETER, odometerIn, type CurrentOdometer, type OdometerEntry } from '../vehicles/odometer.ts';
import type { ScheduleItem } from './schedule.ts';

/** How many of the newest entries the pace needs at most. */
export const PACE_ENTRIES = 60;

const FEWEST_DAYS_READ = 3;
const SHORTEST_SPAN_DAYS = 30;
const OLDEST_ENTRY_DAYS = 730;
const OLDEST_ODOMETER_DAYS = 365;
const FARTHEST_FORECAST_DAYS = 730;

/** The owner's usual distance a day, counted on from the odometer's last reading. */
export interface DrivingPace {
  perDay: number;
  from: { date: CalendarDay; odometer: number };
}

/** Null without enough recent data. It is the median pace between any two days, so one typo cannot bend it. */
export function drivingPace(
  entries: readonly OdometerEntry[],
  { value, unit, date }: CurrentOdometer,
  today: CalendarDay,
): DrivingPace | null {
  if (date === null || daysBetween(date, today) > OLDEST_ODOMETER_DAYS) return null;
  const highestByAge = new Map<number, number>();
  for (const entry of entries) {
    const age = daysBetween(entry.date, today);
    if (age <= OLDEST_ENTRY_DAYS) highestByAge.set(age, Math.max(highestByAge.get(age) ?? 0, odometerIn(unit, entry)));
  }
  const ages = [...highestByAge.keys()];
  if (ages.length < FEWEST_DAYS_READ || Math.max(...ages) - Math.min(...ages) < SHORTEST_SPAN_DAYS) return null;

  const points = [...highestByAge];
  const paces = points
    .flatMap(([age, figure], at) => points.slice(at + 1).map(([other, its]) => (its - figure) / (age - other)))
    .sort((a, b) => a - b);
  const perDay = paces[Math.floor(paces.length / 2)] ?? 0;
  return perDay > 0 ? { perDay, from: { date, odometer: value } } : null;
}

/** What the odometer should show on a day, to the hundred below. */
export function forecastOdometer({ perDay, from }: DrivingPace, day: CalendarDay): number {
  const figure = Math.floor((from.odometer + perDay * daysBetween(from.date, day)) / 100) * 100;
  return Math.min(MAX_ODOMETER, Math.max(from.odometer, figure));
}

/** Null when that is too far off to tell. */
export function dayOfReaching(odometer: number, { perDay, from }: DrivingPace): CalendarDay | null {
  const days = Math.ceil((odometer - from.odometer) / perDay);
  return days > FARTHEST_FORECAST_DAYS ? null : addDays(from.date, Math.max(0, days));
}

/** The day on which the item's distance should run out, if that comes before its date. It never changes the state. */
export function forecastDay(item: ScheduleItem, pace: DrivingPace | null): CalendarDay | null {
  if (!pace || item.atLatest || item.dueOdometer === null || item.state === 'overdue') return null;
  const day = dayOfReaching(item.dueOdometer, pace);
  return day !== null && (item.dueDate === null || day < item.dueDate) ? day : null;
}
