import { addDays } from '../basics/calendar-day.ts';
import type { Dealer, ZoneClock } from '../dealers/dealer.ts';
import { openingPeriods } from '../dealers/opening-hours.ts';
import { dayInZone, formatTimeInZone, MINUTE_MS, wallClock } from '../dealers/zone-clock.ts';

export const SLOT_MS = 60 * MINUTE_MS;
export const BOOKABLE_DAYS = 28;
const NOTICE_MS = 120 * MINUTE_MS;

export function isFarEnoughAhead(slotStart: string, now: Date): boolean {
  return Date.parse(slotStart) - now.getTime() >= NOTICE_MS;
}

/**
 * Every whole hour that the dealer is open, from two hours ahead. Slots start on the hour, and not at opening time,
 * so that new opening hours cannot lay a second slot across a full one.
 */
export function slotStarts(dealer: Pick<Dealer, 'hours' | 'clock'>, now: Date): string[] {
  // Yesterday's shift may run past midnight.
  const periods = openingPeriods(dealer, addDays(dayInZone(dealer.clock, now), -1), BOOKABLE_DAYS + 1);
  const starts = periods.flatMap(({ opensAt, closesAt }) => {
    const first = Math.ceil(opensAt.getTime() / SLOT_MS);
    const length = Math.floor(closesAt.getTime() / SLOT_MS) - first;
    return Array.from({ length }, (_, hour) => new Date((first + hour) * SLOT_MS).toISOString());
  });
  return starts.filter((start) => isFarEnoughAhead(start, now));
}

/** "Thu, Jan 7", on the dealer's calendar. */
export function formatSlotDay(clock: ZoneClock, slotStart: string): string {
  return wallClock(clock, new Date(slotStart)).format('ddd, MMM D');
}

/** "Thu, Jan 7 at 9 AM", and the dealer's zone when this device's differs. */
export function formatSlot(clock: ZoneClock, slotStart: string): string {
  return `${formatSlotDay(clock, slotStart)} at ${formatTimeInZone(clock, new Date(slotStart))}`;
}
