import type { Dayjs } from 'dayjs';
import type { CalendarDay } from '../basics/calendar-day.ts';
import { inUtc } from '../basics/utc.ts';
import type { ZoneClock } from './dealer.ts';

export const MINUTE_MS = 60_000;

type Offset = ZoneClock['offsets'][number];

function offsetAt({ offsets }: ZoneClock, instant: Date): Offset {
  return offsets.reduce((found, offset) => (Date.parse(offset.from) <= instant.getTime() ? offset : found));
}

/** What the zone's wall clock shows, as milliseconds since it showed 1970. */
export function wallTimeAt(clock: ZoneClock, instant: Date): number {
  return instant.getTime() + offsetAt(clock, instant).minutesEast * MINUTE_MS;
}

/** The first instant at which the wall clock has reached a time, which a clock change may skip or repeat. */
export function instantOfWallTime({ offsets }: ZoneClock, wallTime: number): Date {
  let instant = Infinity;
  for (const [index, { from, minutesEast }] of offsets.entries()) {
    const starts = index === 0 ? -Infinity : Date.parse(from);
    if (instant < starts) break;
    instant = Math.max(starts, wallTime - minutesEast * MINUTE_MS);
  }
  return new Date(instant);
}

/** For formatting only: its fields read as the zone's wall clock. */
export function wallClock(clock: ZoneClock, instant: Date): Dayjs {
  return inUtc(wallTimeAt(clock, instant));
}

export function dayInZone(clock: ZoneClock, instant: Date): CalendarDay {
  return wallClock(clock, instant).format('YYYY-MM-DD');
}

/** Such as "MST", or null when this device's clock shows the same time. */
export function foreignZoneLabel(clock: ZoneClock, instant: Date): string | null {
  const { minutesEast, label } = offsetAt(clock, instant);
  return minutesEast === -instant.getTimezoneOffset() ? null : label;
}

/** "7 AM" or "7:30 AM", for a time such as 07:30. */
export function formatClockTime(time: string): string {
  return inUtc(`1970-01-01T${time}`).format('h:mm A').replace(':00', '');
}

/** "6 PM" on the zone's clock, or "6 PM MST" when this device's differs. */
export function formatTimeInZone(clock: ZoneClock, instant: Date): string {
  const time = formatClockTime(wallClock(clock, instant).format('HH:mm'));
  const label = foreignZoneLabel(clock, instant);
  return label ? `${time} ${label}` : time;
}
