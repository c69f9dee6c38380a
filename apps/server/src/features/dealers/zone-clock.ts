import type { ZoneClock } from '@companion/domain';
import { Temporal } from 'temporal-polyfill';

const DAY_MS = 24 * 60 * 60 * 1000;
/** How long a phone can go on telling the dealer's time with no signal. */
const DAYS_AHEAD = 400;

const clocks = new Map<string, { day: number; clock: ZoneClock }>();

function workOutClock(timeZone: string, day: number): ZoneClock {
  const names = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' });
  const until = (day + DAYS_AHEAD) * DAY_MS;
  const offsets: ZoneClock['offsets'] = [];
  let at: Temporal.ZonedDateTime | null = Temporal.Instant.fromEpochMilliseconds((day - 3) * DAY_MS).toZonedDateTimeISO(
    timeZone,
  );
  for (; at && at.epochMilliseconds < until; at = at.getTimeZoneTransition('next')) {
    offsets.push({
      from: at.toInstant().toString(),
      minutesEast: at.offsetNanoseconds / 60e9,
      label: names.formatToParts(at.epochMilliseconds).find(({ type }) => type === 'timeZoneName')?.value ?? timeZone,
    });
  }
  return { offsets, knownUntil: new Date(until).toISOString() };
}

/** A zone's offsets from a few days ago to over a year ahead. */
export function zoneClock(timeZone: string, now: Date): ZoneClock {
  const day = Math.floor(now.getTime() / DAY_MS);
  const known = clocks.get(timeZone);
  if (known?.day === day) return known.clock;
  const clock = workOutClock(timeZone, day);
  clocks.set(timeZone, { day, clock });
  return clock;
}
