import {
  capitalized,
  datePrecision,
  daysBetween,
  forecastDay,
  formatCents,
  formatDay,
  formatMileage,
  formatMonth,
  isEstimated,
  type CalendarDay,
  type DistanceUnit,
  type DrivingPace,
  type ScheduleItem,
  type ScheduleStanding,
  type ServiceInterval,
} from '@companion/domain';
import type { Tone } from '@companion/ui';
import { counted } from '@/shared/wording';

export const STATE_LOOKS: Record<ScheduleStanding, { label: string; tone: Tone }> = {
  ok: { label: 'On track', tone: 'good' },
  unknown: { label: 'Not known', tone: 'neutral' },
  due_soon: { label: 'Due soon', tone: 'caution' },
  overdue: { label: 'Overdue', tone: 'danger' },
};

export const WHEN_LAST_DONE = 'When was this last done?';

export const SOURCE_NOTES = {
  general: "General guidance for any vehicle. Check your owner's manual, and change any interval to match.",
  maker: "The maker's schedule for this model and year.",
};

function either(...limits: (string | false)[]): string {
  return limits.filter(Boolean).join(' or ');
}

export function describeInterval({ distance, months }: ServiceInterval, unit: DistanceUnit): string {
  const limits = either(
    distance !== null && formatMileage(distance, unit),
    months !== null && counted(months, 'month'),
  );
  return `Every ${limits}`;
}

/** "about ", for a limit that is counted from an estimate. */
function roughly({ lastDone, byAge }: ScheduleItem, limit: ScheduleItem['leadingLimit']): string {
  if (byAge) return limit === 'time' ? 'about ' : '';
  const isRough = lastDone && (limit === 'distance' ? isEstimated(lastDone) : datePrecision(lastDone) !== 'day');
  return isRough ? 'about ' : '';
}

export function describeDue(item: ScheduleItem): string {
  const { unit, atLatest } = item;
  const { dueOdometer, dueDate } = item.byAge ?? item;
  if (atLatest?.state === 'overdue') return 'It has come due since you added the vehicle';
  if (atLatest) return 'It may be overdue already';
  const atDistance = dueOdometer !== null && `at ${roughly(item, 'distance')}${formatMileage(dueOdometer, unit)}`;
  const onDate =
    dueDate !== null && (roughly(item, 'time') ? `about ${formatMonth(dueDate)}` : `on ${formatDay(dueDate)}`);
  return `Due ${either(atDistance, onDate)}`;
}

const DAYS_PER_MONTH = 30.44;
const MOST_DAYS_SPELLED_OUT = 60;
const MOST_MONTHS_SPELLED_OUT = 24;

function describeDays(days: number): string {
  if (days <= MOST_DAYS_SPELLED_OUT) return counted(days, 'day');
  const months = Math.round(days / DAYS_PER_MONTH);
  return months <= MOST_MONTHS_SPELLED_OUT ? counted(months, 'month') : counted(Math.floor(months / 12), 'year');
}

const GAPS_NOT_KNOWN = { ok: 'not known', due_soon: 'due soon, if not already', overdue: 'overdue' };

/** Reads on from the service's name: "in 300 mi", "due now", "12 days overdue". */
export function describeGap(item: ScheduleItem): string {
  const { unit, atLatest } = item;
  const { leadingLimit, distanceLeft, daysLeft } = item.byAge ?? item;
  if (atLatest) return GAPS_NOT_KNOWN[atLatest.state];
  // Several intervals without a record more likely mean services that nobody entered.
  if (!item.lastDone && item.usedShare > 2) return 'overdue';
  const left = (leadingLimit === 'distance' ? distanceLeft : daysLeft) ?? 0;
  const gap = leadingLimit === 'distance' ? formatMileage(Math.abs(left), unit) : describeDays(Math.abs(left));
  const about = roughly(item, leadingLimit);
  if (left === 0) return `due ${about}now`;
  return left > 0 ? `in ${about}${gap}` : `${about}${gap} overdue`;
}

export function gapHeadline(item: ScheduleItem): string {
  return capitalized(describeGap(item));
}

export function describeForecast(item: ScheduleItem, pace: DrivingPace | null, today: CalendarDay): string | undefined {
  const day = forecastDay(item, pace);
  if (day === null) return undefined;
  if (daysBetween(today, day) <= 0) return 'At your pace it may be due by now. Update the odometer to check.';
  return `Around ${formatDay(day)} at your pace`;
}

export function describeCost(cents: number | null): string | undefined {
  if (cents === null) return undefined;
  return cents === 0 ? 'Free' : formatCents(cents);
}
