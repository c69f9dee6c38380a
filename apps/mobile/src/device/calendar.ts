import {
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';
import { deleteEventAsync, getEventAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEntry, CalendarOutcome } from './calendar-types';

/** Android has no default calendar, and hidden or read-only ones may come first. */
async function ownersCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const usable = (await getCalendars()).filter((one) => one.allowsModifications && one.isVisible !== false);
  const calendar = usable.find(({ isPrimary }) => isPrimary) ?? usable[0];
  if (!calendar) throw new Error('This phone has no calendar to add to. Set one up in its calendar app.');
  return calendar;
}

type FoundEvent = Pick<ExpoCalendarEvent, 'delete'>;

/**
 * On iOS an event's `id` is EventKit's `calendarItemIdentifier`, but `ExpoCalendarEvent.get` looks for an
 * `eventIdentifier`, and so finds nothing. The older functions look for the right one.
 */
async function findOnIos(eventId: string): Promise<FoundEvent> {
  await getEventAsync(eventId);
  return { delete: () => deleteEventAsync(eventId) };
}

/** Both systems fail for an event that the owner has deleted. */
function findEvent(eventId: string): Promise<FoundEvent | null> {
  return (Platform.OS === 'ios' ? findOnIos(eventId) : ExpoCalendarEvent.get(eventId)).catch(() => null);
}

/** Adds nothing while the event `earlierId` is still there. */
export async function addToCalendar(entry: CalendarEntry, earlierId?: string): Promise<CalendarOutcome> {
  if (!(await requestCalendarPermissions()).granted) return { status: 'denied' };
  if (earlierId && (await findEvent(earlierId))) return { status: 'added', eventId: earlierId };
  const { title, location, notes, start, end } = entry;
  const calendar = await ownersCalendar();
  const { id } = await calendar.createEvent({ title, location, notes, startDate: start, endDate: end });
  return { status: 'added', eventId: id };
}

/** Never asks for the permission. Without it the event stays, and this gives false. */
export async function removeFromCalendar(eventId: string): Promise<boolean> {
  if (!(await getCalendarPermissions()).granted) return false;
  await (await findEvent(eventId))?.delete();
  return true;
}
