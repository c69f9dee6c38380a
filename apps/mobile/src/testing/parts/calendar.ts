import { Platform } from 'react-native';
import { fakeModule, fitPart, phone } from '../phone';

interface EventDetails {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

declare module '../phone' {
  interface Phone {
    calendar: {
      allowed: boolean;
      events: (EventDetails & { id: string; calendar: string })[];
    };
  }
}

fitPart('calendar', () => ({ allowed: true, events: [] }));

let lastId = 0;

function calendarNamed(calendar: string, traits: object): object {
  return {
    ...traits,
    async createEvent(details: EventDetails) {
      const event = { ...details, calendar, id: String(++lastId) };
      phone.calendar.events.push(event);
      return event;
    },
  };
}

async function deleteEvent(id: string): Promise<void> {
  phone.calendar.events = phone.calendar.events.filter((event) => event.id !== id);
}

async function getEvent(id: string): Promise<object> {
  const { allowed, events } = phone.calendar;
  if (!allowed || !events.some((event) => event.id === id)) throw new Error('Event not found');
  return { delete: () => deleteEvent(id) };
}

const personal = calendarNamed('Personal', { allowsModifications: true, isPrimary: true });
const permission = async (): Promise<object> => ({ granted: phone.calendar.allowed });

fakeModule('expo-calendar', {
  getCalendarPermissions: permission,
  requestCalendarPermissions: permission,
  getDefaultCalendarSync: () => personal,
  getCalendars: async () => [
    calendarNamed('Holidays', { allowsModifications: false, isPrimary: true }),
    calendarNamed('Family', { allowsModifications: true }),
    personal,
  ],
  ExpoCalendarEvent: {
    // As in the library's Swift, which looks for another kind of id than it gives out.
    get: (id: string) => getEvent(Platform.OS === 'ios' ? '' : id),
  },
});

fakeModule('expo-calendar/legacy', { getEventAsync: getEvent, deleteEventAsync: deleteEvent });
