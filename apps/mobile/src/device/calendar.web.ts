import type { CalendarEntry, CalendarOutcome } from './calendar-types';
import { shareFile } from './share';

export async function addToCalendar(entry: CalendarEntry, _earlierId?: string): Promise<CalendarOutcome> {
  const { uid, title, notes, ...timeAndPlace } = entry;
  const { default: ical } = await import('ical-generator');
  const text = ical({ events: [{ id: uid, summary: title, description: notes, ...timeAndPlace }] }).toString();
  await shareFile({ name: 'service-booking.ics', type: 'text/calendar', bytes: new TextEncoder().encode(text) });
  return { status: 'downloaded' };
}

export async function removeFromCalendar(_eventId: string): Promise<boolean> {
  return false;
}
