import type { CalendarDay } from '../basics/calendar-day.ts';
import { WEEKDAYS, type Dealer, type Shift, type Weekday, type ZoneClock } from './dealer.ts';
import {
  formatClockTime,
  formatTimeInZone,
  instantOfWallTime,
  MINUTE_MS,
  wallClock,
  wallTimeAt,
} from './zone-clock.ts';

const DAY_MS = 24 * 60 * MINUTE_MS;
const WEEK_DAYS = WEEKDAYS.length;
const CLOSING_SOON_MS = 60 * MINUTE_MS;

type Timetable = Pick<Dealer, 'hours' | 'clock'>;

export interface OpeningPeriod {
  opensAt: Date;
  closesAt: Date;
}

function sinceMidnight(time: string): number {
  return (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE_MS;
}

/** Days are counted from 1 January 1970, a Thursday. */
function dayNumberAt(clock: ZoneClock, instant: Date): number {
  return Math.floor(wallTimeAt(clock, instant) / DAY_MS);
}

function weekdayOf(dayNumber: number): Weekday {
  return WEEKDAYS[(dayNumber + 3) % WEEK_DAYS] as Weekday;
}

export function weekdayInZone(clock: ZoneClock, instant: Date): Weekday {
  return weekdayOf(dayNumberAt(clock, instant));
}

function periodsFrom({ hours, clock }: Timetable, firstDayNumber: number, days: number): OpeningPeriod[] {
  const periods: OpeningPeriod[] = [];
  for (let day = firstDayNumber; day < firstDayNumber + days; day += 1) {
    for (const { opens, closes } of hours?.[weekdayOf(day)] ?? []) {
      const closingDay = closes <= opens ? day + 1 : day;
      const opensAt = instantOfWallTime(clock, day * DAY_MS + sinceMidnight(opens));
      const closesAt = instantOfWallTime(clock, closingDay * DAY_MS + sinceMidnight(closes));
      const last = periods[periods.length - 1];
      if (last && opensAt <= last.closesAt) last.closesAt = closesAt > last.closesAt ? closesAt : last.closesAt;
      else if (opensAt < closesAt) periods.push({ opensAt, closesAt });
    }
  }
  return periods;
}

/** The periods that start on a run of the dealer's own days, in order. Shifts that touch are one period. */
export function openingPeriods(dealer: Timetable, firstDay: CalendarDay, days: number): OpeningPeriod[] {
  return periodsFrom(dealer, Date.parse(firstDay) / DAY_MS, days);
}

/** The period in progress or the next one. It looks back a day, for a shift that runs past midnight. */
function comingPeriod(dealer: Timetable, now: Date, daysAhead: number): OpeningPeriod | undefined {
  return periodsFrom(dealer, dayNumberAt(dealer.clock, now) - 1, daysAhead + 2).find(({ closesAt }) => closesAt > now);
}

export function isOpenAt(dealer: Timetable, now: Date): boolean {
  const period = comingPeriod(dealer, now, 0);
  return period !== undefined && period.opensAt <= now;
}

export interface OpeningStatus {
  state: 'open' | 'closingSoon' | 'closed' | 'unknown';
  text: string;
}

function describeOpen(clock: ZoneClock, closesAt: Date, now: Date): OpeningStatus {
  const left = closesAt.getTime() - now.getTime();
  if (left > WEEK_DAYS * DAY_MS) return { state: 'open', text: 'Open 24 hours' };
  const time = formatTimeInZone(clock, closesAt);
  if (left <= CLOSING_SOON_MS) return { state: 'closingSoon', text: `Closes soon, at ${time}` };
  const day = left < DAY_MS ? '' : wallClock(clock, closesAt).format('dddd ');
  return { state: 'open', text: `Open until ${day}${time}` };
}

/** "Open until 6 PM" or "Opens Monday 7 AM", on the dealer's clock. */
export function openingStatus(dealer: Timetable, now: Date): OpeningStatus {
  const { clock } = dealer;
  const period = comingPeriod(dealer, now, WEEK_DAYS + 1);
  if (!period) return { state: 'unknown', text: 'Hours not listed' };
  if (now.getTime() >= Date.parse(clock.knownUntil)) return { state: 'unknown', text: 'Call to check the hours' };
  if (period.opensAt <= now) return describeOpen(clock, period.closesAt, now);

  const daysAway = dayNumberAt(clock, period.opensAt) - dayNumberAt(clock, now);
  const weekday = wallClock(clock, period.opensAt).format('dddd');
  const day = daysAway === 0 ? 'today' : daysAway === WEEK_DAYS ? `next ${weekday}` : weekday;
  return { state: 'closed', text: `Opens ${day} ${formatTimeInZone(clock, period.opensAt)}` };
}

/** One line for each shift of a day. */
export function describeShifts(shifts: Shift[]): string[] {
  if (shifts.length === 0) return ['Closed'];
  return shifts.map(({ opens, closes }) =>
    opens === closes && opens === '00:00' ? 'Open 24 hours' : `${formatClockTime(opens)} – ${formatClockTime(closes)}`,
  );
}
