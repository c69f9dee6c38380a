import { preferences } from '@/device/preferences';

/** The preference that links an account's bookings to their calendar events. */
export function calendarKeyOf(accountId: string): string {
  return `calendar-events:${accountId}`;
}

/** For an account that has left this phone for good. Its events stay, and a failure leaves only a few unused ids. */
export function forgetCalendarEvents(accountId: string): Promise<void> {
  return preferences.remove(calendarKeyOf(accountId)).catch(() => undefined);
}
