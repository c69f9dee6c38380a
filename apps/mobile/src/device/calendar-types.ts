export interface CalendarEntry {
  /** Stays the same for one appointment, so that a calendar file opened twice gives one event. */
  uid: string;
  title: string;
  location: string;
  notes: string;
  start: Date;
  end: Date;
}

/** A browser can only save a file, and so has no event to remove later. */
export type CalendarOutcome = { status: 'added'; eventId: string } | { status: 'downloaded' | 'denied' };
