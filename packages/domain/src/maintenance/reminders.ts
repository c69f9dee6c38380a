import { addDays, daysBetween, type CalendarDay } from '../basics/calendar-day.ts';
import type { DistanceUnit } from '../basics/distance.ts';
import { dayOfReaching, type DrivingPace } from './forecast.ts';
import { DUE_SOON_DAYS, dueSoonDistance, type ScheduleItem } from './schedule.ts';

/** The day on which an item will enter a state. */
export interface ServiceReminder {
  item: ScheduleItem;
  /** `stillOverdue` follows up on an item that is overdue already. */
  state: 'due_soon' | 'overdue' | 'stillOverdue';
  day: CalendarDay;
  /** The day comes from the owner's pace, so it is an estimate. */
  byForecast: boolean;
}

const FOLLOW_UP_DAYS = 14;
const A_SATURDAY = '2000-01-01';

/** Every other Saturday. A fixed rhythm, since planning again must neither repeat nor put off a reminder. */
function nextFollowUp(today: CalendarDay): CalendarDay {
  return addDays(A_SATURDAY, Math.ceil(daysBetween(A_SATURDAY, today) / FOLLOW_UP_DAYS) * FOLLOW_UP_DAYS);
}

/** Soonest first. A forecast that has passed with no new reading leaves the reminder to the item's date. */
export function serviceReminders(
  items: readonly ScheduleItem[],
  pace: DrivingPace | null,
  unit: DistanceUnit,
  today: CalendarDay,
): ServiceReminder[] {
  function entering(item: ScheduleItem, state: 'due_soon' | 'overdue'): ServiceReminder[] {
    const { dueDate, dueOdometer } = item.atLatest ?? item;
    const [daysBefore, distanceBefore] = state === 'due_soon' ? [DUE_SOON_DAYS, dueSoonDistance(unit)] : [0, 0];
    const byDate = dueDate && addDays(dueDate, -daysBefore);
    const byPace = pace && dueOdometer !== null ? dayOfReaching(dueOdometer - distanceBefore, pace) : null;
    if (byPace && byPace >= today && (!byDate || byPace < byDate)) {
      return [{ item, state, day: byPace, byForecast: true }];
    }
    return byDate && byDate >= today ? [{ item, state, day: byDate, byForecast: false }] : [];
  }

  const reminders = items.flatMap((item): ServiceReminder[] => {
    if (!item.enabled) return [];
    const { state, daysLeft, distanceLeft } = item.atLatest ?? item;
    // An item that turns today keeps its reminder, which may be set for later in the day.
    const isPast = state === 'overdue' && (daysLeft !== 0 || (distanceLeft ?? 1) <= 0);
    if (isPast) return [{ item, state: 'stillOverdue', day: nextFollowUp(today), byForecast: false }];
    const isNearAlready = distanceLeft !== null && distanceLeft <= dueSoonDistance(unit);
    const due = entering(item, 'overdue');
    const soon = isNearAlready ? [] : entering(item, 'due_soon');
    return [...soon.filter(({ day }) => due.every((later) => day < later.day)), ...due];
  });
  return reminders.sort((a, b) => a.day.localeCompare(b.day));
}
