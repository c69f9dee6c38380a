import {
  daysBetween,
  forecastDay,
  formatCents,
  formatDay,
  formatMileage,
  type CalendarDay,
  type DistanceUnit,
  type DrivingPace,
  type ScheduleItem,
  type ScheduleState,
  type ServiceInterval,
} from '@companion/domain';
import type { Tone } from '@companion/ui';
import { counted } from '@/shared/wording';

export const STATE_LOOKS: Record<ScheduleState, { label: string; tone: Tone }> = {
  ok: { label: 'On track', tone: 'good' },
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

export function describeDue({ dueOdometer, dueDate, unit }: ScheduleItem): string {
  const atDistance = dueOdometer !== null && `at ${formatMileage(dueOdometer, unit)}`;
  return `Due ${either(atDistance, dueDate !== null && `on ${formatDay(dueDate)}`)}`;
}

const DAYS_PER_MONTH = 30.44;
const MOST_DAYS_SPELLED_OUT = 60;
const MOST_MONTHS_SPELLED_OUT = 24;

function describeDays(days: number): string {
  if (days <= MOST_DAYS_SPELLED_OUT) return counted(days, 'day');
  const months = Math.round(days / DAYS_PER_MONTH);
  return months <= MOST_MONTHS_SPELLED_OUT ? counted(months, 'month') : counted(Math.floor(months / 12), 'year');
}

/** Reads on from the service's name: "in 300 mi", "due now", "12 days overdue". */
export function describeGap({ leadingLimit, distanceLeft, daysLeft, unit }: ScheduleItem): string {
  const left = (leadingLimit === 'distance' ? distanceLeft : daysLeft) ?? 0;
  const gap = leadingLimit === 'distance' ? formatMileage(Math.abs(left), unit) : describeDays(Math.abs(left));
  if (left === 0) return 'due now';
  return left > 0 ? `in ${gap}` : `${gap} overdue`;
}

export function gapHeadline(item: ScheduleItem): string {
  return describeGap(item).replace(/^./, (letter) => letter.toUpperCase());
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
