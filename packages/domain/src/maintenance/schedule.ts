import { addMonths, daysBetween, type CalendarDay } from '../basics/calendar-day.ts';
import { convertDistance, formatMileage, type DistanceUnit } from '../basics/distance.ts';
import type { CurrentOdometer } from '../vehicles/odometer.ts';
import { USUAL_MILES_PER_DAY, type EstimateMarks } from './estimates.ts';
import type { ScheduleRule, ServiceInterval } from './schedule-rules.ts';

export const DUE_SOON_DAYS = 30;
const DUE_SOON_MILES = 500;

export function dueSoonDistance(unit: DistanceUnit): number {
  return convertDistance(DUE_SOON_MILES, 'mi', unit);
}

/** Why an interval is too short to track, if it is: such an item would be "Due soon" the moment it is done. */
export function whyTooShort(
  { distance, months }: ServiceInterval,
  unit: DistanceUnit,
): Partial<Record<keyof ServiceInterval, string>> {
  const soon = formatMileage(dueSoonDistance(unit), unit);
  const reason = 'so it would never be on track.';
  return {
    ...(distance !== null &&
      distance <= dueSoonDistance(unit) && {
        distance: `Use more than ${soon}. A service is due soon from ${soon} ahead, ${reason}`,
      }),
    ...(months !== null &&
      months < 2 && {
        months: `Use 2 months or more. A service is due soon from ${DUE_SOON_DAYS} days ahead, ${reason}`,
      }),
  };
}

export type ScheduleState = 'ok' | 'due_soon' | 'overdue';

/** What the owner is told. `unknown` is worth having checked: the service may be long overdue, or recently done. */
export type ScheduleStanding = ScheduleState | 'unknown';

/** Where an interval ends, and how near that is. The figures of a half that the interval lacks are null. */
export interface ScheduleLimits {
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

export interface LastDone extends EstimateMarks {
  recordId: string;
  date: CalendarDay;
  /** In the vehicle's unit. */
  odometer: number;
}

/** Its own limits are the schedule formula's. Screens go by `standing`. */
export interface ScheduleItem extends ScheduleRule, ScheduleLimits {
  /** The vehicle's, in which all of the distances are. */
  unit: DistanceUnit;
  lastDone: LastDone | null;
  /**
   * Set when there is no record and the vehicle has passed an interval that the app did not see. The service is then due
   * by these limits whenever it was last done, so they may warn, but must never be shown as reassurance.
   */
  atLatest: ScheduleLimits | null;
  /** For a used vehicle with no record that is still younger than the interval: the limits counted from when it was new. */
  byAge: ScheduleLimits | null;
  standing: ScheduleStanding;
}

export interface ScheduleMoment {
  odometer: CurrentOdometer;
  modelYear: number;
  /** When the app began to track the vehicle, and the first reading that it was given. */
  added: { date: CalendarDay; odometer: number };
  today: CalendarDay;
}

export const STANDING_RANK: Record<ScheduleStanding, number> = { ok: 0, unknown: 1, due_soon: 2, overdue: 3 };

type Progress = Pick<ScheduleLimits, 'state' | 'usedShare'>;

function progressOf(left: number | null, whole: number | null, soonWithin: number): Progress {
  if (left === null || whole === null) return { state: 'ok', usedShare: -1 };
  const state = left <= 0 ? 'overdue' : left <= soonWithin ? 'due_soon' : 'ok';
  return { state, usedShare: Math.max(0, 1 - left / whole) };
}

function mostUrgentFirst(a: Progress, b: Progress): number {
  return STANDING_RANK[b.state] - STANDING_RANK[a.state] || b.usedShare - a.usedShare;
}

function limitsSince(
  since: ScheduleMoment['added'],
  { distance, months }: ServiceInterval,
  { odometer, today }: ScheduleMoment,
): ScheduleLimits {
  const dueOdometer = distance === null ? null : since.odometer + distance;
  const dueDate = months === null ? null : addMonths(since.date, months);
  const distanceLeft = dueOdometer === null ? null : dueOdometer - odometer.value;
  const daysLeft = dueDate === null ? null : daysBetween(today, dueDate);

  const byDistance = progressOf(distanceLeft, distance, dueSoonDistance(odometer.unit));
  const byTime = progressOf(daysLeft, dueDate === null ? null : daysBetween(since.date, dueDate), DUE_SOON_DAYS);
  const leadingLimit = mostUrgentFirst(byDistance, byTime) <= 0 ? 'distance' : 'time';
  const progress = leadingLimit === 'distance' ? byDistance : byTime;
  return { dueOdometer, dueDate, distanceLeft, daysLeft, leadingLimit, ...progress };
}

const DELIVERY_MILES = 500;

function cameNew({ modelYear, added, odometer }: ScheduleMoment): boolean {
  return added.odometer <= convertDistance(DELIVERY_MILES, 'mi', odometer.unit) && added.date < `${modelYear + 2}`;
}

type WithoutRecord = Pick<ScheduleItem, 'atLatest' | 'byAge'>;

/** The day of its first sale is not known, so a vehicle ages from the start of its model year, unless it came new. */
function limitsWithoutRecord(interval: ServiceInterval, moment: ScheduleMoment): WithoutRecord {
  const { added, modelYear } = moment;
  const sinceNew = cameNew(moment) ? null : limitsSince({ date: `${modelYear}-01-01`, odometer: 0 }, interval, moment);
  const wasOlder = Boolean(sinceNew?.dueDate && added.date >= sinceNew.dueDate);
  const wasFurtherOn = interval.distance !== null && added.odometer >= interval.distance;
  // Within its model year, the day that it was added is as good a guess at its first sale.
  const byAge = sinceNew?.dueDate && added.date >= `${modelYear + 1}` ? sinceNew : null;
  const isOldEnough = (byAge?.daysLeft ?? Infinity) <= DUE_SOON_DAYS;
  if (!wasOlder && !wasFurtherOn && !isOldEnough) return { atLatest: null, byAge };
  const start = { date: added.date, odometer: wasFurtherOn ? added.odometer : 0 };
  return { atLatest: limitsSince(start, interval, moment), byAge: null };
}

/** The schedule formula. `lastDone` is the matching record with the newest date, then the highest odometer. */
export function scheduleItem(rule: ScheduleRule, lastDone: LastDone | null, moment: ScheduleMoment): ScheduleItem {
  const limits = limitsSince(lastDone ?? { date: moment.added.date, odometer: 0 }, rule.interval, moment);
  const { atLatest, byAge } = lastDone ? { atLatest: null, byAge: null } : limitsWithoutRecord(rule.interval, moment);
  const { state } = atLatest ?? limits;
  const standing = atLatest && state === 'ok' ? 'unknown' : state;
  return { ...rule, ...limits, unit: moment.odometer.unit, lastDone, atLatest, byAge, standing };
}

/** Only for ordering: the last tenth of a coolant's life is still longer than a whole oil change's. */
function roughDaysLeft({ unit, ...item }: ScheduleItem): number {
  const { distanceLeft, daysLeft } = item.byAge ?? item;
  const milesLeft = distanceLeft === null ? Infinity : convertDistance(distanceLeft, unit, 'mi');
  return Math.min(milesLeft / USUAL_MILES_PER_DAY, daysLeft ?? Infinity);
}

/** Among equally urgent items, what a record proves comes before what is assumed. */
function mostPressingFirst(a: ScheduleItem, b: ScheduleItem): number {
  const byStanding = STANDING_RANK[b.standing] - STANDING_RANK[a.standing];
  return byStanding || Number(!a.lastDone) - Number(!b.lastDone) || mostUrgentFirst(a.atLatest ?? a, b.atLatest ?? b);
}

export type ScheduleGroups = Record<'attention' | 'unknown' | 'later' | 'off', ScheduleItem[]>;

/** Unknown items keep the template's order. */
export function groupSchedule(items: readonly ScheduleItem[]): ScheduleGroups {
  const standing = (...wanted: ScheduleStanding[]): ScheduleItem[] =>
    items.filter((item) => item.enabled && wanted.includes(item.standing));
  return {
    attention: standing('overdue', 'due_soon').sort(mostPressingFirst),
    unknown: standing('unknown'),
    later: standing('ok').sort((a, b) => roughDaysLeft(a) - roughDaysLeft(b)),
    off: items.filter(({ enabled }) => !enabled),
  };
}
