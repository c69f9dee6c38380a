import { localDay, type CalendarDay } from '@companion/domain';
import { useSyncExternalStore } from 'react';
import { onForeground } from '@/device/foreground';

const LOOK_EVERY_MS = 30_000;

// Looking often covers midnight, a changed clock and a new time zone alike.
function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, LOOK_EVERY_MS);
  const stopListening = onForeground(onChange);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

/** Follows the new day while the app stays open. */
export function useToday(): CalendarDay {
  return useSyncExternalStore(watchClock, () => localDay(new Date()));
}

/** The time to the half minute, for words such as "3 min ago" or "Open until 6 PM". */
export function useNow(): Date {
  return new Date(useSyncExternalStore(watchClock, () => Math.floor(Date.now() / LOOK_EVERY_MS) * LOOK_EVERY_MS));
}
