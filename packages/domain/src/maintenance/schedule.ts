import { addMonths, daysBetween, type CalendarDay } from '../basics/calendar-day.ts';
import { convertDistance, type DistanceUnit } from '../basics/distance.ts';
import { odometerIn, type CurrentOdometer, type OdometerEntry } from '../vehicles/odometer.ts';
import type { ScheduleRule } from './schedule-rules.ts';

export const DUE_SOON_DAYS = 30;
const DUE_SOON_MILES = 500;

export function dueSoonDistance(unit: DistanceUnit): number {
  return convertDistance(DUE_SOON_MILES, 'mi', unit);
}

export type ScheduleState = 'ok' | 'due_soon' | 'overdue';

/** The figures of a half that the interval lacks are null. */
export interface ScheduleItem extends ScheduleRule {
  /** The vehicle's, in which all of the distances are. */
  unit: DistanceUnit;
  lastDone: { recordId: string; date: CalendarDay; odometer: number } | null;
  dueOdometer: number | null;
  dueDate: CalendarDay | null;
  /** Zero or less once it is due. */
  distanceLeft: number | null;
  daysLeft: number | null;
  state: ScheduleState;
  /** The half of the interval that decides the state, or else the one more used up. */
  leadingLimit: 'distance' | 'time';
  /** 1 or more once it is overdue. */
  usedShare: number;
}

export interface ScheduleMoment {
  odometer: CurrentOdometer;
  /** Where time counts from for an item with no record. */
  addedOn: CalendarDay;
  today: CalendarDay;
}

const STATE_RANK: Record<ScheduleState, number> = { ok: 0, due_soon: 1, overdue: 2 };

type Progress = Pick<ScheduleItem, 'state' | 'usedShare'>;

function progressOf(left: number | null, whole: number | null, soonWithin: number): Progress {
  if (left === null || whole === null) return { state: 'ok', usedShare: -1 };
  const state = left <= 0 ? 'overdue' : left <= soonWithin ? 'due_soon' : 'ok';
  return { state, usedShare: Math.max(0, 1 - left / whole) };
}

function mostUrgentFirst(a: Progress, b: Progress): number {
  return STATE_RANK[b.state] - STATE_RANK[a.state] || b.usedShare - a.usedShare;
}

/** The schedule formula. `record` is the matching record with the newest date, then the highest odometer. */
export function scheduleItem(rule: ScheduleRule, record: OdometerEntry | null, moment: ScheduleMoment): ScheduleItem {
  const { odometer, today } = moment;
  const { distance, months } = rule.interval;
  const lastDone = record && {
    recordId: record.id,
    date: record.date,
    // Only a record that the owner has overridden can lie above the odometer.
    odometer: Math.min(odometerIn(odometer.unit, record), odometer.value),
  };
  const since = lastDone?.date ?? moment.addedOn;
  const dueOdometer = distance === null ? null : (lastDone?.odometer ?? 0) + distance;
  const dueDate = months === null ? null : addMonths(since, months);
  const distanceLeft = dueOdometer === null ? null : dueOdometer - odometer.value;
  const daysLeft = dueDate === null ? null : daysBetween(today, dueDate);

  const byDistance = progressOf(distanceLeft, distance, dueSoonDistance(odometer.unit));
  const byTime = progressOf(daysLeft, dueDate === null ? null : daysBetween(since, dueDate), DUE_SOON_DAYS);
  const leadingLimit = mostUrgentFirst(byDistance, byTime) <= 0 ? 'distance' : 'time';
  const progress = leadingLimit === 'distance' ? byDistance : byTime;
  return {
    ...rule,
    unit: odometer.unit,
    lastDone,
    dueOdometer,
    dueDate,
    distanceLeft,
    daysLeft,
    leadingLimit,
    ...progress,
  };
}

export type ScheduleGroup = 'attention' | 'later' | 'unrecorded' | 'off';

/**
 * With no record the formula counts from zero, which makes nearly all of a used car overdue, so such an item asks for
 * its record instead. One that is about to reach its very first interval does deserve attention.
 */
export function scheduleGroup({ enabled, lastDone, state }: ScheduleItem): ScheduleGroup {
  if (!enabled) return 'off';
  if (!lastDone && state !== 'due_soon') return 'unrecorded';
  return state === 'ok' ? 'later' : 'attention';
}

const USUAL_MILES_PER_DAY = 35;

/** Only for ordering: the last tenth of a coolant's life is still longer than a whole oil change's. */
function roughDaysLeft({ distanceLeft, daysLeft, unit }: ScheduleItem): number {
  const milesLeft = distanceLeft === null ? Infinity : convertDistance(distanceLeft, unit, 'mi');
  return Math.min(milesLeft / USUAL_MILES_PER_DAY, daysLeft ?? Infinity);
}

/** What a record proves comes before what is assumed. Items with no record keep the template's order. */
export function groupSchedule(items: readonly ScheduleItem[]): Record<ScheduleGroup, ScheduleItem[]> {
  const within = (group: ScheduleGroup): ScheduleItem[] => items.filter((item) => scheduleGroup(item) === group);
  return {
    attention: within('attention').sort((a, b) => Number(!a.lastDone) - Number(!b.lastDone) || mostUrgentFirst(a, b)),
    later: within('later').sort((a, b) => roughDaysLeft(a) - roughDaysLeft(b)),
    unrecorded: within('unrecorded'),
    off: within('off'),
  };
}
