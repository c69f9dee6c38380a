import { addDays, type CalendarDay } from '../basics/calendar-day.ts';
import type { DistanceUnit } from '../basics/distance.ts';
import { dayOfReaching, type DrivingPace } from './forecast.ts';
import { DUE_SOON_DAYS, dueSoonDistance, type ScheduleItem } from './schedule.ts';

/** The day on which an item will enter a state. */
export interface ServiceReminder {
  item: ScheduleItem;
  state: 'due_soon' | 'overdue';
  day: CalendarDay;
  /** The day comes from the owner's pace, so it is an estimate. */
  byForecast: boolean;
}

/** Soonest first. A forecast that has passed with no new reading leaves the reminder to the item's date. */
export function serviceReminders(
  items: readonly ScheduleItem[],
  pace: DrivingPace | null,
  unit: DistanceUnit,
  today: CalendarDay,
): ServiceReminder[] {
  function entering(item: ScheduleItem, state: ServiceReminder['state']): ServiceReminder[] {
    const [daysBefore, distanceBefore] = state === 'due_soon' ? [DUE_SOON_DAYS, dueSoonDistance(unit)] : [0, 0];
    const byDate = item.dueDate && addDays(item.dueDate, -daysBefore);
    const byPace = pace && item.dueOdometer !== null ? dayOfReaching(item.dueOdometer - distanceBefore, pace) : null;
    if (byPace && byPace >= today && (!byDate || byPace < byDate)) {
      return [{ item, state, day: byPace, byForecast: true }];
    }
    return byDate && byDate >= today ? [{ item, state, day: byDate, byForecast: false }] : [];
  }

  const reminders = items.flatMap((item) => {
    // An item that turns today keeps its reminder, which may be set for later in the day.
    const isPast = item.state === 'overdue' && (item.daysLeft !== 0 || (item.distanceLeft ?? 1) <= 0);
    if (!item.enabled || isPast) return [];
    const isNearAlready = item.distanceLeft !== null && item.distanceLeft <= dueSoonDistance(unit);
    const due = entering(item, 'overdue');
    const soon = isNearAlready ? [] : entering(item, 'due_soon');
    return [...soon.filter(({ day }) => due.every((later) => day < later.day)), ...due];
  });
  return reminders.sort((a, b) => a.day.localeCompare(b.day));
}
